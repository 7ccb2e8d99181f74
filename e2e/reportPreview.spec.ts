import { readFileSync } from 'node:fs'
import { expect, type Page } from '@playwright/test'
import { range } from 'd3-array'
import { generateRooms } from '../dev/demo/generateRooms'
import { getRelativePosition } from './support/relativePosition'
import { test } from './support/test'

const PINCH_CENTER = { x: 250, y: 400 }

/** Moves two fingers apart on both sides of `PINCH_CENTER`. */
async function performPinch(page: Page) {
    const session = await page.context().newCDPSession(page)
    for (const [index, offsetPx] of range(20, 130, 5).entries()) {
        await session.send('Input.dispatchTouchEvent', {
            type: index === 0 ? 'touchStart' : 'touchMove',
            touchPoints: [-offsetPx, offsetPx].map((offset, id) => ({
                id,
                x: PINCH_CENTER.x,
                y: PINCH_CENTER.y + offset,
            })),
        })
    }
    await session.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
    })
}

test.beforeEach(async ({ launchApp }) => {
    await launchApp({
        url: '/room/room-1',
        rooms: generateRooms({ roomCount: 1, pointCount: 30, photoCount: 1 }),
        controls: { subscription: 'active' },
    })
})

test('draws only the pages near the viewport', async ({
    page,
    pressButton,
}) => {
    const sheets = page.getByTestId('pdf-page')
    await pressButton('Export PDF')
    await sheets.first().locator('canvas').waitFor()

    await sheets.last().scrollIntoViewIfNeeded()

    await expect(sheets.last().locator('canvas')).toBeVisible()
    await expect(sheets.first().locator('canvas')).toHaveCount(0)
})

test('shares a PDF file with a readable name', async ({
    page,
    pressButton,
}) => {
    await pressButton('Export PDF')

    const [download] = await Promise.all([
        page.waitForEvent('download'),
        pressButton('Share'),
    ])

    expect(download.suggestedFilename()).toMatch(
        /^Wallgauss Room 1 [\d-]{10}\.pdf$/,
    )
    expect(readFileSync(await download.path(), 'latin1')).toMatch(/^%PDF-/)
})

test('creates and shows the report without a network request', async ({
    page,
    pressButton,
}) => {
    await page.getByRole('button', { name: 'Export PDF' }).waitFor()
    const requestUrls: string[] = []
    page.on('request', (request) => requestUrls.push(request.url()))

    await pressButton('Export PDF')
    await page.locator('canvas').first().waitFor()
    await page.getByText('Creating the report…').waitFor({ state: 'hidden' })

    expect(requestUrls.filter((url) => !url.startsWith('blob:'))).toEqual([])
})

test('redraws a pinched page at a higher resolution', async ({
    page,
    pressButton,
}) => {
    await pressButton('Export PDF')
    await page.getByTestId('pdf-page').first().hover()

    await performPinch(page)

    await expect(page.locator('canvas').first()).toHaveAttribute(
        'width',
        '1800',
    )
})

test('zooms around the centre of a pinch', async ({ page, pressButton }) => {
    const sheet = page.getByTestId('pdf-page').first()
    await pressButton('Export PDF')
    await sheet.hover()
    const { x, y } = await getRelativePosition(sheet, PINCH_CENTER)

    await performPinch(page)

    expect((await sheet.boundingBox())?.width).toBeGreaterThan(800)
    expect(await getRelativePosition(sheet, PINCH_CENTER)).toEqual({
        x: expect.closeTo(x, 1),
        y: expect.closeTo(y, 1),
    })
})
