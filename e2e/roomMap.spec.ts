import { expect, type Locator, type Page } from '@playwright/test'
import { createDemoRooms } from '../dev/demo/demoRooms'
import { spreadFingers } from './support/pinch'
import { clickCanvasElement, getSettledBox } from './support/roomPlan'
import { test } from './support/test'

const OPTIONS = {
    rooms: createDemoRooms(),
    controls: { subscription: 'active', sensorScenario: 'offset-20-ut' },
}

test.use({ hasTouch: true })

async function dragMouse(
    page: Page,
    start: { x: number; y: number },
    changeX: number,
    changeY: number,
) {
    await page.mouse.move(start.x, start.y)
    await page.mouse.down()
    await page.mouse.move(start.x + changeX, start.y + changeY, { steps: 20 })
    await page.mouse.up()
}

async function measureDistanceToSheet(locator: Locator) {
    const sheet = await getSettledBox(locator.page(), 'sheet-handle')
    const bottom = await locator.evaluate(
        (element) => element.getBoundingClientRect().bottom,
    )
    return sheet.y - bottom
}

test('a pinch enlarges the room but not its markers', async ({
    page,
    launchApp,
}) => {
    await launchApp({ ...OPTIONS, url: '/room/living-room' })
    const outline = await getSettledBox(page, 'room-outline')
    const marker = await getSettledBox(page, 'marker-6')

    await spreadFingers(page, marker, 30, 110)

    await expect
        .poll(async () => (await getSettledBox(page, 'room-outline')).width)
        .toBeGreaterThan(1.5 * outline.width)
    await expect
        .poll(async () => (await getSettledBox(page, 'marker-6')).width)
        .toBeCloseTo(marker.width, 1)
})

test('a marker can be selected after zooming and panning', async ({
    page,
    launchApp,
    pressButton,
}) => {
    await launchApp({ ...OPTIONS, url: '/room/living-room' })
    await pressButton('Zoom in')
    const marker = await getSettledBox(page, 'marker-6')

    await dragMouse(page, marker, 150, -90)
    await expect
        .poll(async () => (await getSettledBox(page, 'marker-6')).x)
        .toBeGreaterThan(marker.x + 100)
    await clickCanvasElement(page, 'marker-6')

    await expect(
        page.getByRole('heading', { name: 'Point 6, Floor' }),
    ).toBeVisible()
})

test('dragging the sheet down closes it', async ({ page, launchApp }) => {
    await launchApp({
        ...OPTIONS,
        url: '/room/living-room?pointId=living-room-point-2',
    })

    await dragMouse(page, await getSettledBox(page, 'sheet-handle'), 0, 150)

    await expect(page.getByRole('button', { name: 'Edit point' })).toBeHidden()
})

test('a tapped and then measured point appears on the map', async ({
    page,
    launchApp,
    pressButton,
}) => {
    await launchApp({ ...OPTIONS, settings: { lastRoomId: 'living-room' } })
    await pressButton('Save point to room')

    await clickCanvasElement(page, 'room-outline', 0.03, 0.3)
    await page.getByLabel('From left corner').fill('3,25 m')
    await pressButton('Save point')
    await pressButton('Show map')

    await expect(
        page.getByRole('heading', {
            name: 'Point 7, West wall, 325 cm from the left corner',
        }),
    ).toBeVisible()
})

test.describe('on a small screen', () => {
    test.use({ viewport: { width: 360, height: 640 } })

    test('a selected row scrolls above the sheet', async ({
        page,
        launchApp,
    }) => {
        await launchApp({ ...OPTIONS, url: '/room/living-room' })
        await page.getByRole('radio', { name: 'Points' }).click()
        const row = page.getByRole('button', { name: /^Point 5/ })

        await row.click()

        await expect
            .poll(() => measureDistanceToSheet(row))
            .toBeGreaterThanOrEqual(0)
    })

    test('a selected marker of a wall scrolls above the sheet', async ({
        page,
        launchApp,
    }) => {
        await launchApp({
            ...OPTIONS,
            url: '/room/study?pointId=study-point-6',
        })

        await page.getByRole('radio', { name: 'Walls' }).click()

        await expect
            .poll(() =>
                measureDistanceToSheet(page.getByTestId('marker-6').first()),
            )
            .toBeGreaterThanOrEqual(0)
    })
})
