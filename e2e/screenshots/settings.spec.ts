import { expect } from '@playwright/test'
import { test } from '../support/test'

test('settings', async ({ page, t, launchApp, pressButton, captureScreen }) => {
    await launchApp({ url: '/settings', controls: { subscription: 'active' } })
    await expect(
        page.getByRole('switch', { name: t('settings.sound') }),
    ).toBeVisible()
    await captureScreen('settings')

    await pressButton(t('tips.title'))
    await captureScreen('tips')
    await page
        .getByText(t('tips.sounds.fault.description'))
        .scrollIntoViewIfNeeded()
    await captureScreen('tips-sounds')
    await pressButton(t('common.back'))

    await pressButton(t('safety.title'))
    await captureScreen('safety-notice-from-settings')
    await pressButton(t('common.back'))

    await pressButton(new RegExp(t('settings.language.title')))
    await captureScreen('settings-language')
    await pressButton(t('common.cancel'))

    await pressButton(t('settings.deleteAll.action'))
    await captureScreen('settings-delete-all')
})
