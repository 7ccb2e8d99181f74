/** Returns the text of the report's `html`, with one space in place of tags and white space. */
export function extractReportText(html: string) {
    return html.replace(/<[^<>]*>/g, ' ').replace(/\s+/g, ' ')
}
