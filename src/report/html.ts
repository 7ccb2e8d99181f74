import escapeHtml from 'escape-html'

/** HTML or SVG source whose text has been escaped. */
export interface Markup {
    source: string
}

type Content = Markup | string | number | null | Content[]

function serializeContent(content: Content): string {
    if (content === null) {
        return ''
    }
    if (typeof content === 'string') {
        return escapeHtml(content)
    }
    if (typeof content === 'number') {
        return String(Math.round(content * 100) / 100)
    }
    return Array.isArray(content)
        ? content.map(serializeContent).join('')
        : content.source
}

/** A template tag that escapes strings, rounds numbers to two decimals, joins arrays and omits null. */
export function html(
    literals: TemplateStringsArray,
    ...contents: Content[]
): Markup {
    return {
        source: String.raw(
            { raw: literals },
            ...contents.map(serializeContent),
        ),
    }
}
