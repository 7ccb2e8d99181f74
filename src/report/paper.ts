import type { PaperSize } from '../services/printer'

const A4: PaperSize = { widthPt: 595, heightPt: 842 }
const LETTER: PaperSize = { widthPt: 612, heightPt: 792 }
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(
    ' ',
)

/** WebKit prints at 1.25 px per pt and Chromium at 1.33, so WebKit's page is the smaller one. */
export const WEBKIT_PX_PER_PT = 1.25
const MIN_VERTICAL_MARGIN_PX = 40

export const PAGE_WIDTH_PX = 660

/** Returns the paper that is usual in the region with the ISO 3166 code `regionCode`. */
export function getPaperSize(regionCode: string | null): PaperSize {
    return LETTER_REGION_CODES.includes(regionCode ?? '') ? LETTER : A4
}

/** Returns the height between the margins, which fits `paperSize` on both platforms. */
export function computePageHeightPx({ heightPt }: PaperSize): number {
    return Math.floor(heightPt * WEBKIT_PX_PER_PT) - 2 * MIN_VERTICAL_MARGIN_PX
}
