import { readFileSync } from 'node:fs'
import { expect } from '@playwright/test'
import { generateRooms } from '../dev/demo/generateRooms'
import { test } from './support/test'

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

test('redraws a zoomed page at a higher resolution', async ({
    page,
    context,
    pressButton,
}) => {
    const canvas = page.locator('canvas').first()
    await pressButton('Export PDF')
    await canvas.waitFor()

    const session = await context.newCDPSession(page)
    await session.send('Emulation.setPageScaleFactor', { pageScaleFactor: 3 })

    await expect(canvas).toHaveAttribute('width', '1170')
})
