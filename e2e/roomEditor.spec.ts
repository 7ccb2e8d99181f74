import { expect } from '@playwright/test'
import { typeRoom } from './support/roomEditor'
import { test } from './support/test'

test('saves an L-shaped room that is typed in feet and inches', async ({
    page,
    t,
    launchApp,
    pressButton,
}) => {
    await launchApp({
        url: '/room/new',
        settings: { units: 'in' },
        controls: { subscription: 'active' },
    })
    await pressButton('L-shape')
    await typeRoom(page, t, 'Den', [
        "15'",
        '9’ 10½”',
        '60',
        '6 ft',
        '10 ft',
        '190 1/2',
    ])
    await expect(page.getByText('Walls meet')).toBeVisible()

    await page.getByRole('button', { name: 'Save' }).dblclick()

    await expect(page.getByRole('heading', { name: 'Den' })).toBeVisible()
})

test('keeps the preview visible while the last wall is typed on a small screen', async ({
    page,
    launchApp,
    pressButton,
}) => {
    await page.setViewportSize({ width: 360, height: 640 })
    await launchApp({ url: '/room/new', controls: { subscription: 'active' } })
    await pressButton('L-shape')

    await page.getByLabel('Ceiling height (optional)').scrollIntoViewIfNeeded()
    await page.getByLabel('West wall', { exact: true }).fill('480')

    await expect(
        page.getByRole('img', { name: 'Outline of the room' }),
    ).toBeInViewport({ ratio: 1 })
})

test('scrolls an invalid field out from under the preview on Save', async ({
    page,
    t,
    launchApp,
    pressButton,
}) => {
    await page.setViewportSize({ width: 360, height: 640 })
    await launchApp({ url: '/room/new', controls: { subscription: 'active' } })
    await typeRoom(page, t, 'Den', ['', '300', '400', '300'])
    await page.getByLabel('Ceiling height (optional)').fill('250')

    await pressButton('Save')

    const isUncovered = await page
        .getByLabel('North wall', { exact: true })
        .evaluate((field) => {
            const { x, y } = field.getBoundingClientRect()
            return document.elementFromPoint(x + 8, y + 8) === field
        })
    expect(isUncovered).toBe(true)
})
