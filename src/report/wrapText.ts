/**
 * Upper bounds for glyph widths in Helvetica, Roboto and their fallback fonts. The first match applies.
 * The printer runs no script, so text cannot be measured.
 */
const GLYPH_WIDTHS_EM: [pattern: RegExp, widthEm: number][] = [
    [/[ \u00a0!',./:;|Iijl]/, 0.3],
    [/[()frt-]/, 0.37],
    [/[%@MWmwжмфшщыюω]/, 1.05],
    [/[\da-zß-åç-ÿα-ψа-я]/, 0.6],
    [/[!-~À-ÅÇ-Ý]/, 0.8],
    // Long dashes, Javanese ornaments, Arabic phrase ligatures and cuneiform.
    [/[\u2e3a\u2e3b\ua9c1-\ua9c5\ufdf0-\ufdfd\u{12000}-\u{1254f}]/u, 12],
    [/[\u00a1-\u06ff\u3000-\u9fff\uac00-\ud7af]/, 1.05],
]
/** Covers emoji. */
const DEFAULT_GLYPH_WIDTH_EM = 1.5

/** A flag, or a character with its accents, skin tone and up to three joined emoji. */
const GRAPHEME_PATTERN =
    /\p{Regional_Indicator}{2}|.(?:[\p{M}\p{Emoji_Modifier}]|\u200d.){0,8}/gsu
/** A word with the space that follows it. */
const WORD_PATTERN = /[^ ]+ ?/g

const glyphWidthCache = new Map<string, number>()

function getGlyphWidthEm(character: string): number {
    let widthEm = glyphWidthCache.get(character)
    if (widthEm === undefined) {
        const entry = GLYPH_WIDTHS_EM.find(([pattern]) =>
            pattern.test(character),
        )
        widthEm = entry?.[1] ?? DEFAULT_GLYPH_WIDTH_EM
        glyphWidthCache.set(character, widthEm)
    }
    return widthEm
}

function estimateWidthEm(text: string): number {
    let widthEm = 0
    for (const character of text) {
        widthEm += getGlyphWidthEm(character)
    }
    return widthEm
}

function wrapParagraph(paragraph: string, maxWidthEm: number): string[] {
    const segments = (paragraph.match(WORD_PATTERN) ?? []).flatMap((word) =>
        estimateWidthEm(word) > maxWidthEm
            ? (word.match(GRAPHEME_PATTERN) ?? [])
            : [word],
    )
    const lines = ['']
    let lineWidthEm = 0
    for (const segment of segments) {
        const widthEm = estimateWidthEm(segment)
        if (lineWidthEm > 0 && lineWidthEm + widthEm > maxWidthEm) {
            lines.push('')
            lineWidthEm = 0
        }
        lines[lines.length - 1] += segment
        lineWidthEm += widthEm
    }
    return lines.map((line) => line.trim())
}

/**
 * Breaks `text` into lines of at most `maxWidthEm`, at spaces where possible.
 * Line breaks are kept, and consecutive blank lines become one.
 */
export function wrapText(text: string, maxWidthEm: number): string[] {
    return text
        .trim()
        .split(/\r\n|[\n\v\f\r\u2028\u2029]/)
        .map((paragraph) => paragraph.replace(/\p{Control}/gu, ' '))
        .flatMap((paragraph) => wrapParagraph(paragraph, maxWidthEm))
        .filter(
            (line, index, lines) => line !== '' || Boolean(lines[index - 1]),
        )
}
