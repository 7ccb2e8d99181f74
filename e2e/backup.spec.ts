import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect } from '@playwright/test'
import { unzipSync } from 'fflate'
import { createDemoRooms } from '../dev/demo/demoRooms'
import { chooseBackup } from './support/backup'
import { downloadFile } from './support/download'
import { test } from './support/test'

const BACKUP = readFileSync(
    join(__dirname, '../src/test/fixtures/backup-v1.zip'),
)

function readPhotos(backup: Uint8Array) {
    return Object.values(
        unzipSync(backup, { filter: ({ name }) => name.startsWith('photos/') }),
    )
}

test('lists restored rooms beside the existing ones', async ({
    page,
    t,
    launchApp,
    pressButton,
}) => {
    await launchApp({ url: '/settings', rooms: createDemoRooms() })
    await page.getByText('Back up and restore').click()
    await chooseBackup(page, t, BACKUP)
    await pressButton('Restore')
    await pressButton('View')

    await expect(page.getByText('Küche & Bad 🔩')).toBeVisible()
    await expect(page.getByText('Living room')).toBeVisible()
})

test('backs up a restored photo unchanged after a restart', async ({
    page,
    t,
    launchApp,
    pressButton,
}) => {
    await launchApp({ url: '/backup' })
    await chooseBackup(page, t, BACKUP)
    await pressButton('Restore')
    await page.getByText('2 rooms restored').waitFor()
    await page.reload()
    const { bytes } = await downloadFile(page, 'Share')

    expect(readPhotos(bytes)).toEqual(readPhotos(BACKUP))
})
