import { expect } from '@playwright/test'
import { createDemoRooms } from '../../dev/demo/demoRooms'
import { startSwipe } from '../support/swipe'
import { test } from '../support/test'

test('no rooms', async ({
    page,
    t,
    launchApp,
    setControls,
    pressButton,
    captureScreen,
}) => {
    await launchApp({ url: '/settings' })
    await setControls({ databaseRead: 'slow' })
    await page.getByRole('tab', { name: t('common.tabs.rooms') }).click()
    await captureScreen('rooms-loading')

    await setControls({ databaseRead: 'fails' })
    await expect(page.getByText(t('rooms.loadFailed.title'))).toBeVisible()
    await captureScreen('rooms-load-failed')

    await setControls({ databaseRead: 'ok' })
    await pressButton(t('common.retry'))
    await expect(page.getByText(t('rooms.empty.title'))).toBeVisible()
    await captureScreen('rooms-empty')
})

test('room list', async ({
    page,
    t,
    launchApp,
    setControls,
    pressButton,
    captureScreen,
}) => {
    await launchApp({
        url: '/rooms',
        rooms: createDemoRooms(),
        controls: { subscription: 'active' },
    })
    const row = page.getByRole('button', { name: /^Hallway/ })
    await expect(row).toBeVisible()
    await captureScreen('rooms-list')

    await startSwipe(row, -150)
    await captureScreen('rooms-swipe')
    await page.mouse.up()
    await expect(page.getByText(t('rooms.delete.description'))).toBeVisible()
    await captureScreen('rooms-confirm-delete')
    await pressButton(t('common.cancel'))

    await startSwipe(row, 150)
    await page.mouse.up()
    await expect(page.getByText(t('rooms.rename.title'))).toBeVisible()
    await captureScreen('rooms-rename')
    await pressButton(t('common.cancel'))

    await pressButton(t('rooms.search.label'))
    await page.getByPlaceholder(t('rooms.search.label')).fill('Garage')
    await captureScreen('rooms-no-search-result')
    await pressButton(t('rooms.showAll'))

    await setControls({ subscription: 'lapsed' })
    await captureScreen('rooms-lapsed')
})
