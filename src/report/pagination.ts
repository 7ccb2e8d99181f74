import { sum } from 'd3-array'
import { html, type Markup } from './html'

/** Content that is never split across pages. */
export interface Block {
    heightPx: number
    markup: Markup
}

export interface Section {
    blocks: Block[]
    /** The height that `render` adds to the blocks. */
    headerHeightPx: number
    /** Adds the heading or table header. Called once for each page that has blocks of the section. */
    render: (content: Markup[]) => Markup
}

interface SectionFragment {
    section: Section
    content: Markup[]
}

/** Returns one block that keeps `blocks` on the same page. */
export function joinBlocks(blocks: Block[]): Block {
    return {
        heightPx: sum(blocks, (block) => block.heightPx),
        markup: html`${blocks.map((block) => block.markup)}`,
    }
}

/** Distributes the blocks over pages of `bodyHeightPx` in order, and returns each page's content. */
export function paginateSections(
    sections: Section[],
    bodyHeightPx: number,
): Markup[][] {
    const pages: SectionFragment[][] = []
    let remainingHeightPx = 0

    for (const section of sections) {
        let fragment: SectionFragment | null = null
        for (const { heightPx, markup } of section.blocks) {
            if (!fragment || heightPx > remainingHeightPx) {
                if (section.headerHeightPx + heightPx > remainingHeightPx) {
                    pages.push([])
                    remainingHeightPx = bodyHeightPx
                }
                fragment = { section, content: [] }
                pages[pages.length - 1].push(fragment)
                remainingHeightPx -= section.headerHeightPx
            }
            fragment.content.push(markup)
            remainingHeightPx -= heightPx
        }
    }

    return pages.map((fragments) =>
        fragments.map(({ section, content }) => section.render(content)),
    )
}
