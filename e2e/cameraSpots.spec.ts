import { expect, type Locator, type Page } from '@playwright/test'
import { mean, quantile } from 'd3-array'
import { buildRoom } from '../dev/demo/buildRoom'
import { test } from './support/test'

/** The picture frame on the fake camera's wall. */
const FEATURE_COLOR = [74, 58, 42]
const PRINTED_MARKER_COLOR = [198, 40, 40]
const MAX_ERROR_PX = 3

interface Position {
    x: number
    y: number
}

function computeDistance(first: Position, second: Position) {
    return Math.hypot(first.x - second.x, first.y - second.y)
}

/** Returns the centre of the pixels' bounding box, without outliers. */
function computeCenter(pixels: Position[]): Position {
    const [x, y] = (['x', 'y'] as const).map((axis) => {
        const values = pixels.map((pixel) => pixel[axis])
        return mean([0.02, 0.98], (level) => quantile(values, level)) ?? NaN
    })
    return { x, y }
}

/** Returns the pixels of the screen that have `color` while the heat spots are hidden. */
async function findPixels(page: Page, color: number[]) {
    const png = await page.screenshot({
        style: '[data-testid=heat-spot] * { visibility: hidden }',
    })
    return page.evaluate(
        async ({ src, expectedColor }) => {
            const image = Object.assign(new Image(), { src })
            await image.decode()
            const { width, height } = image
            const context = new OffscreenCanvas(width, height).getContext('2d')
            context?.drawImage(image, 0, 0)
            const data = context?.getImageData(0, 0, width, height).data ?? []
            return Array.from({ length: width * height }, (_, index) => index)
                .filter((index) =>
                    expectedColor.every(
                        (value, channel) =>
                            Math.abs(data[4 * index + channel] - value) <= 10,
                    ),
                )
                .map((index) => ({
                    x: index % width,
                    y: Math.floor(index / width),
                }))
        },
        {
            src: `data:image/png;base64,${png.toString('base64')}`,
            expectedColor: color,
        },
    )
}

async function locateFeature(page: Page) {
    return computeCenter(await findPixels(page, FEATURE_COLOR))
}

async function measureSpotErrorPx(spot: Locator) {
    const center = await spot.evaluate((element) => {
        const { x, y, width, height } = element.getBoundingClientRect()
        return { x: x + width / 2, y: y + height / 2 }
    })
    return computeDistance(center, await locateFeature(spot.page()))
}

async function measurePrintedErrorPx(page: Page) {
    const feature = await locateFeature(page)
    const redPixels = await findPixels(page, PRINTED_MARKER_COLOR)
    // The elevation has a marker of the same colour.
    const markerPixels = redPixels.filter(
        (pixel) => computeDistance(pixel, feature) < 50,
    )
    return computeDistance(computeCenter(markerPixels), feature)
}

// The first crops the sides of the photo, and the second its top and bottom.
for (const viewport of [
    { width: 390, height: 844 },
    { width: 430, height: 740 },
]) {
    test(`a spot stays on the tapped feature on a ${viewport.width} × ${viewport.height} screen`, async ({
        page,
        launchApp,
        pressButton,
    }) => {
        const spot = page.getByTestId('heat-spot').last()
        await page.setViewportSize(viewport)
        await launchApp({
            url: '/camera-spots',
            rooms: [buildRoom({ id: 'office', points: [] })],
            controls: {
                subscription: 'active',
                sensorScenario: 'offset-20-ut',
            },
        })

        await test.step('in the frozen frame', async () => {
            await page.getByText(/^Reading 7\d/).waitFor()
            const { x, y } = await locateFeature(page)
            await page.mouse.click(x, y)
            await page.getByTestId('frozen-frame').waitFor()
            await expect
                .poll(() => measureSpotErrorPx(spot))
                .toBeLessThan(MAX_ERROR_PX)
        })

        await test.step("in the stored photo on the point's sheet", async () => {
            await page.getByRole('radio', { name: 'North' }).click()
            await pressButton('Save spot to room')
            await pressButton('Show map')
            await page.getByRole('radio', { name: 'Points' }).click()
            await pressButton(/^Point 1,/)
            await pressButton('Enlarge photo')
            await expect
                .poll(() => measureSpotErrorPx(spot))
                .toBeLessThan(MAX_ERROR_PX)
        })

        await test.step('in the PDF', async () => {
            await pressButton('Close')
            await expect(page.getByTestId('heat-spot')).toHaveCount(1)
            await pressButton('Close')
            await pressButton('Export PDF')
            await page.getByTestId('pdf-page').last().hover()
            await expect
                .poll(() => measurePrintedErrorPx(page))
                .toBeLessThan(MAX_ERROR_PX)
        })
    })
}

test('a tap on the gauge uncovers the photo behind it', async ({
    page,
    launchApp,
}) => {
    await launchApp({
        url: '/camera-spots',
        controls: { subscription: 'active', sensorScenario: 'offset-20-ut' },
    })
    await page.getByText(/^Reading 7\d/).click()

    await page
        .getByRole('button', { name: 'Drop a spot on the photo' })
        .click({ position: { x: 200, y: 40 } })

    await expect(page.getByTestId('heat-spot')).toBeVisible()
})

test('the confirmation of a save leaves the shutter uncovered', async ({
    page,
    launchApp,
    pressButton,
}) => {
    await launchApp({
        url: '/camera-spots',
        rooms: [buildRoom({ id: 'office', points: [] })],
        controls: { subscription: 'active', sensorScenario: 'offset-20-ut' },
    })
    await page.getByText(/^Reading 7\d/).waitFor()
    await pressButton('Drop a spot on the photo')
    await page.getByTestId('frozen-frame').waitFor()
    await page.getByRole('radio', { name: 'North' }).click()
    await pressButton('Save spot to room')
    await page.getByText(/^Spot saved/).waitFor()

    await page
        .getByRole('button', { name: 'Take photo' })
        .click({ timeout: 4000 })

    await expect(page.getByTestId('frozen-frame')).toBeVisible()
})
