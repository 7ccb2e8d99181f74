import { range } from 'd3-array'
import { html } from './html'
import type { Block, Section } from './pagination'
import { PAGE_WIDTH_PX } from './paper'
import { wrapText } from './wrapText'

const LINE_HEIGHT_EM = 1.4
const BOLD_WIDTH_FACTOR = 1.12
/** Longer text is split into several blocks, so that it can continue on the next page. */
const MAX_BLOCK_LINE_COUNT = 8
const HEADING_HEIGHT_PX = 44

interface TextOptions {
    widthPx?: number
    fontSizePx?: number
    isBold?: boolean
}

/** Wraps `text` and returns its lines in blocks, or no block if it is blank. */
export function createTextBlocks(
    text: string,
    {
        widthPx = PAGE_WIDTH_PX,
        fontSizePx = 11,
        isBold = false,
    }: TextOptions = {},
): Block[] {
    const emWidthPx = fontSizePx * (isBold ? BOLD_WIDTH_FACTOR : 1)
    const lines = wrapText(text, widthPx / emWidthPx)
    const lineHeightPx = Math.ceil(fontSizePx * LINE_HEIGHT_EM)
    const style = `font-size: ${fontSizePx}px; line-height: ${lineHeightPx}px; font-weight: ${isBold ? 'bold' : 'normal'}`

    return range(0, lines.length, MAX_BLOCK_LINE_COUNT).map((startIndex) => {
        // A fallback font can make a line box taller, so each line has a fixed height.
        const blockLines = lines
            .slice(startIndex, startIndex + MAX_BLOCK_LINE_COUNT)
            .map(
                (line) =>
                    html`<div style="height: ${lineHeightPx}px">${line}</div>`,
            )
        return {
            heightPx: blockLines.length * lineHeightPx,
            markup: html`<div style="${style}">${blockLines}</div>`,
        }
    })
}

/** Returns a section whose heading shows `title` on the left and `caption` on the right. */
export function createTitledSection(
    title: string,
    blocks: Block[],
    caption = '',
): Section {
    return {
        blocks,
        headerHeightPx: HEADING_HEIGHT_PX,
        render: (content) => html`
            <div class="heading" style="height: ${HEADING_HEIGHT_PX}px">
                <h2>${title}</h2>
                <div class="muted">${caption}</div>
            </div>
            ${content}
        `,
    }
}
