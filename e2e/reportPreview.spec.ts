import { expect } from '@playwright/test'
import { generateRooms } from '../dev/demo/generateRooms'
import { downloadFile } from './support/download'
import { spreadFingers } from './support/pinch'
import { getRelativePosition } from './support/relativePosition'
import { test } from './support/test'

const PINCH_CENTER = { x: 250, y: 400 }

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

    const { fileName, bytes } = await downloadFile(page, 'Share')

    expect(fileName).toMatch(/^Wallgauss Room 1 [\d-]{10}\.pdf$/)
    expect(bytes.toString('latin1')).toMatch(/^%PDF-/)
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

    await spreadFingers(page, PINCH_CENTER, 20, 125)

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

    await spreadFingers(page, PINCH_CENTER, 20, 125)

    expect((await sheet.boundingBox())?.width).toBeGreaterThan(800)
    expect(await getRelativePosition(sheet, PINCH_CENTER)).toEqual({
        x: expect.closeTo(x, 1),
        y: expect.closeTo(y, 1),
    })
})
