import { expect } from '@playwright/test'
import { createDemoRooms } from '../../dev/demo/demoRooms'
import { typeRoom } from '../support/roomEditor'
import { test } from '../support/test'

const PREMIUM_CONTROLS = { subscription: 'active' }

test('new room', async ({
    page,
    t,
    launchApp,
    pressButton,
    setControls,
    captureScreen,
}) => {
    await launchApp({ url: '/rooms', controls: PREMIUM_CONTROLS })
    await pressButton(t('rooms.newRoom'))
    await expect(
        page.getByText(t('editor.status.incomplete.title')),
    ).toBeVisible()
    await captureScreen('editor-empty')

    await typeRoom(page, t, 'Study', ['400', '300', '400', '300'])
    await page.getByLabel(t('measure.walls.east'), { exact: true }).focus()
    await captureScreen('editor-typed')

    await setControls({ databaseWrite: 'fails' })
    await pressButton(t('common.save'))
    await captureScreen('editor-save-failed')

    await pressButton(t('common.discard.cancel'))
    await pressButton(t('common.close'))
    await captureScreen('editor-discard')
})

test('invalid outline', async ({
    page,
    t,
    launchApp,
    pressButton,
    captureScreen,
}) => {
    await launchApp({ url: '/room/new', controls: PREMIUM_CONTROLS })
    await typeRoom(page, t, 'Study', ['400', '300', '520', '180'])
    await captureScreen('editor-walls-do-not-meet')

    await typeRoom(page, t, 'Study', ['400', '300', '250', '420'])
    await expect(
        page.getByText(t('editor.status.wallsCross.title')),
    ).toBeVisible()
    await captureScreen('editor-walls-cross')

    await typeRoom(page, t, '', ['1,200', '4', '400', '300'])
    await pressButton(t('common.save'))
    await captureScreen('editor-invalid-field')
})

test('room with points', async ({
    page,
    t,
    launchApp,
    pressButton,
    captureScreen,
}) => {
    await launchApp({
        url: '/room/living-room/edit',
        rooms: createDemoRooms(),
        settings: { units: 'in' },
        controls: PREMIUM_CONTROLS,
    })
    await page
        .getByLabel(
            t('editor.cornerAfter', {
                wallName: `${t('measure.walls.south')} 1`,
            }),
        )
        .focus()
    await captureScreen('editor-inches')

    await typeRoom(page, t, 'Living room', ['350 cm', '290 cm', '50 cm'])
    await pressButton(t('common.save'))
    await expect(
        page.getByText(t('editor.conflicts.explanation')),
    ).toBeVisible()
    await captureScreen('editor-points-do-not-fit')
})

test('walked room', async ({ page, t, launchApp, captureScreen }) => {
    await launchApp({
        url: '/room/hallway/edit',
        rooms: createDemoRooms(),
        controls: PREMIUM_CONTROLS,
    })
    await expect(page.getByText(t('editor.approximate'))).toBeVisible()
    await captureScreen('editor-approximate')
})
