/**
 * Reduces a typed or pasted measurement to lower-case text with single spaces, ASCII quotes,
 * dashes and fractions, and no "approximately" prefix.
 */
export function normalizeInput(text: string): string {
    return (
        text
            // NFKC would join "118½" into "1181⁄2".
            .replace(/[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+/g, ' $&')
            .replace(/[‘’‚′´`]/g, "'")
            .replace(/[“”„″]|''/g, '"')
            .replace(/[º˚]/g, '°')
            .normalize('NFKC')
            .toLowerCase()
            .replace(/[‐-―−]/g, '-')
            .replace(/[⁄∕]/g, '/')
            .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
            .replace(/\s+/g, ' ')
            .replace(/(\d) ?([.,/]) ?(?=\d)/g, '$1$2')
            .replace(/^ ?(?:[≈~]|ca\.?|circa|etwa|about|approx\.?)/, '')
            .trim()
    )
}
