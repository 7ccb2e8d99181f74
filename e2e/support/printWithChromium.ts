import type { Page } from '@playwright/test'
import type { PaperSize } from '../../src/services/printer'

const PT_PER_INCH = 72

/** Prints `html` with the engine that Android's printer also uses, and returns the PDF. */
export async function printWithChromium(
    page: Page,
    html: string,
    { widthPt, heightPt }: PaperSize,
): Promise<Buffer> {
    await page.setContent(html)
    return page.pdf({
        width: `${widthPt / PT_PER_INCH}in`,
        height: `${heightPt / PT_PER_INCH}in`,
    })
}
