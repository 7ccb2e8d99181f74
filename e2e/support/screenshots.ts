import type { Page } from '@playwright/test'

const TRANSITION_MS = 350
const LARGE_TEXT_SCALE = 1.5

async function saveScreenshot(page: Page, variant: string, name: string) {
    await page.waitForTimeout(TRANSITION_MS)
    await page.screenshot({
        path: `build/screenshots/${variant}/${name}.png`,
        animations: 'disabled',
    })
}

/**
 * Approximates the system text size, which react-native-web ignores. It is stricter than a phone,
 * where `maxFontSizeMultiplier` and layouts that depend on `fontScale` apply.
 */
function addLargeTextStyle(page: Page) {
    return page.addStyleTag({
        content: `div[dir]:not([style*="MaterialDesignIcons"]), h1[dir], input, textarea { font-size-adjust: ${0.546 * LARGE_TEXT_SCALE} !important; line-height: ${1.35 * LARGE_TEXT_SCALE} !important }`,
    })
}

/** Saves the English project in light and dark, and the German project in normal and large text. */
export async function saveScreenshots(
    page: Page,
    projectName: string,
    name: string,
) {
    if (projectName === 'german') {
        await saveScreenshot(page, 'german', name)
        const style = await addLargeTextStyle(page)
        await saveScreenshot(page, 'large-text', name)
        await style.evaluate((element) =>
            element.parentNode?.removeChild(element),
        )
        return
    }
    await saveScreenshot(page, 'light', name)
    await page.emulateMedia({ colorScheme: 'dark' })
    await saveScreenshot(page, 'dark', name)
    await page.emulateMedia({ colorScheme: 'light' })
}
