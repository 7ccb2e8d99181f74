import type { Page } from '@playwright/test'
import type { TFunction } from 'i18next'

/** Picks a file with the content `buffer` on the backup screen. */
export async function chooseBackup(page: Page, t: TFunction, buffer: Buffer) {
    const fileChooser = page.waitForEvent('filechooser')
    await page.getByRole('button', { name: t('backup.restore.choose') }).click()
    await (
        await fileChooser
    ).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer })
}
