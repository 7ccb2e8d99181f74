import { readFile } from 'node:fs/promises'
import type { Page } from '@playwright/test'
import type { TFunction } from 'i18next'

/** Presses Share on the backup screen and returns the downloaded file. */
export async function downloadBackup(page: Page, t: TFunction) {
    const download = page.waitForEvent('download')
    await page.getByRole('button', { name: t('backup.create.share') }).click()
    return readFile(await (await download).path())
}

/** Picks a file with the content `buffer` on the backup screen. */
export async function chooseBackup(page: Page, t: TFunction, buffer: Buffer) {
    const fileChooser = page.waitForEvent('filechooser')
    await page.getByRole('button', { name: t('backup.restore.choose') }).click()
    await (
        await fileChooser
    ).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer })
}
