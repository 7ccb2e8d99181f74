import { buildRoom } from '../../dev/demo/buildRoom'
import { createDemoRooms } from '../../dev/demo/demoRooms'
import { createBackupBytes } from '../../src/test/storageHarness'
import { chooseBackup } from '../support/backup'
import { test } from '../support/test'

test('backing up', async ({
    t,
    launchApp,
    setControls,
    pressButton,
    captureScreen,
}) => {
    await launchApp({ url: '/backup', rooms: createDemoRooms() })
    await captureScreen('backup-overview')

    await setControls({ fileWrite: 'slow' })
    await pressButton(t('common.save'))
    await captureScreen('backup-progress')

    await setControls({ fileWrite: 'fails' })
    await captureScreen('backup-failed')
})

test('backup without rooms', async ({ launchApp, captureScreen }) => {
    await launchApp({ url: '/backup' })
    await captureScreen('backup-empty')
})

test('restoring', async ({
    page,
    t,
    launchApp,
    pressButton,
    captureScreen,
}) => {
    const rooms = createDemoRooms()
    const backup = Buffer.from(
        await createBackupBytes([
            buildRoom({ id: 'bathroom', name: 'Bathroom' }),
            buildRoom({ id: 'garage', name: 'Garage' }),
            buildRoom({
                id: 'kitchen',
                name: 'Kitchen',
                updatedAt: new Date().toISOString(),
            }),
            buildRoom({
                id: 'study',
                name: 'Study',
                updatedAt: new Date(0).toISOString(),
            }),
            rooms[0],
        ]),
    )
    await launchApp({ url: '/backup', rooms })

    await chooseBackup(page, t, backup.subarray(0, 500))
    await page.getByText(t('storage.truncatedBackup')).waitFor()
    await captureScreen('backup-restore-truncated')
    await pressButton(t('common.close'))

    await chooseBackup(page, t, backup)
    await page.getByText(t('backup.plan.title')).waitFor()
    await captureScreen('backup-restore-confirm')

    await pressButton(t('backup.plan.confirm'))
    await page.getByText(t('backup.restore.restored', { count: 3 })).waitFor()
    await captureScreen('backup-restore-done')

    await page.reload()
    await chooseBackup(page, t, backup)
    await page.getByText(t('backup.plan.emptyTitle')).waitFor()
    await captureScreen('backup-restore-up-to-date')
})
