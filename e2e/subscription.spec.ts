import { expect } from '@playwright/test'
import { test } from './support/test'

test('a purchase continues the action that opened the Paywall', async ({
    page,
    launchApp,
    pressButton,
}) => {
    await launchApp({ url: '/rooms' })

    await pressButton('New room')
    await pressButton('Start free trial')

    await expect(page.getByRole('textbox', { name: 'Name' })).toBeVisible()
})

test('a refused purchase can be repeated', async ({
    page,
    launchApp,
    pressButton,
    setControls,
}) => {
    await launchApp({
        url: '/settings',
        controls: { storeResponse: 'refused' },
    })
    await pressButton(/Free plan/)
    await page.getByRole('radio', { name: /^Monthly/ }).click()
    await pressButton('Subscribe')
    await page.getByText('The store refused the request').waitFor()

    await setControls({ storeResponse: 'ok' })
    await pressButton('Subscribe')

    await expect(page.getByText('Premium, monthly')).toBeVisible()
})
