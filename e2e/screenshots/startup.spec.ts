import { expect } from '@playwright/test'
import { test } from '../support/test'

test('storage error and first launch', async ({
    page,
    t,
    launchApp,
    setControls,
    pressButton,
    captureScreen,
}) => {
    await launchApp({
        isFirstLaunch: true,
        controls: { databaseOpen: 'fails' },
    })
    await expect(page.getByText(t('startup.storageError.title'))).toBeVisible()
    await captureScreen('start-storage-error')

    await setControls({ databaseOpen: 'ok' })
    await pressButton(t('common.retry'))
    await expect(page.getByText(t('safety.heading'))).toBeVisible()
    await captureScreen('safety-notice-first-launch')
})

test('unknown link', async ({ page, t, launchApp, captureScreen }) => {
    await launchApp({ url: '/unknown' })
    await expect(page.getByText(t('startup.unknownLink.title'))).toBeVisible()
    await captureScreen('start-unknown-link')
})

test('unexpected error', async ({
    page,
    t,
    launchApp,
    captureScreen,
    consoleMessages,
}) => {
    await launchApp({ controls: { wakeLock: 'throws' } })
    await expect(
        page.getByText(t('startup.unexpectedError.title')),
    ).toBeVisible()
    await captureScreen('start-unexpected-error')

    // React logs the error that the boundary catches.
    expect(consoleMessages.splice(0)).toEqual([
        expect.stringContaining('wakeLock is set to throws'),
    ])
})
