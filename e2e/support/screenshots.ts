import type { Page } from '@playwright/test'

const TRANSITION_MS = 350
const LARGE_TEXT_SCALE = 1.5
const INTER_X_HEIGHT = 0.546

/** The states of a store listing, in their order. The tests that capture them have the tag `@store`. */
const STORE_STATES = [
    'scan-strong',
    'pinpoint-centre',
    'camera-frozen',
    'map-point-selected',
    'map-wall-studs',
    'report-pages',
]

async function saveScreenshot(page: Page, path: string) {
    await page.waitForTimeout(TRANSITION_MS)
    await page.screenshot({ path: `${path}.png`, animations: 'disabled' })
}

/**
 * Approximates the system text size, which react-native-web ignores. It is stricter than a phone,
 * where `maxFontSizeMultiplier` and layouts that depend on `fontScale` apply.
 */
function addLargeTextStyle(page: Page) {
    return page.addStyleTag({
        content: `div[dir]:not([style*="MaterialDesignIcons"]), h1[dir], input, textarea {
            font-size-adjust: ${INTER_X_HEIGHT * LARGE_TEXT_SCALE} !important;
            line-height: ${1.35 * LARGE_TEXT_SCALE} !important;
        }`,
    })
}

/** Saves the variants of the state `name` that the Playwright project `projectName` produces. */
export async function saveScreenshots(
    page: Page,
    projectName: string,
    name: string,
) {
    const saveVariant = (variant: string) =>
        saveScreenshot(page, `build/screenshots/${variant}/${name}`)

    if (projectName === 'english') {
        await saveVariant('light')
        await page.emulateMedia({ colorScheme: 'dark' })
        await saveVariant('dark')
        await page.emulateMedia({ colorScheme: 'light' })
    } else if (projectName === 'german') {
        await saveVariant('german')
        const style = await addLargeTextStyle(page)
        await saveVariant('large-text')
        await style.evaluate((element) =>
            element.parentNode?.removeChild(element),
        )
    } else if (STORE_STATES.includes(name)) {
        await saveScreenshot(
            page,
            `${projectName}/${STORE_STATES.indexOf(name) + 1}`,
        )
    }
}
