import type { Page } from '@playwright/test'

/** Returns the bounds of the element with `testId` once it has stopped moving. */
export async function getSettledBox(page: Page, testId: string) {
    const locator = page.getByTestId(testId).filter({ visible: true }).last()
    const element = await locator.elementHandle()
    await element.waitForElementState('stable')
    const box = await locator.boundingBox()
    if (!box) {
        throw new Error(`Element with testId ${testId} is not visible`)
    }
    return box
}

/** Clicks at fractions of the bounds of an SVG element, whose canvas receives the pointer events. */
export async function clickCanvasElement(
    page: Page,
    testId: string,
    xFraction = 0.5,
    yFraction = 0.5,
) {
    const { x, y, width, height } = await getSettledBox(page, testId)
    await page.mouse.click(x + xFraction * width, y + yFraction * height)
}
