import type { Page } from '@playwright/test'
import type { TFunction } from 'i18next'

/** Types a room's name and wall lengths, moving between the fields with the return key. */
export async function typeRoom(
    page: Page,
    t: TFunction,
    name: string,
    lengths: string[],
) {
    await page
        .getByRole('textbox', { name: t('editor.name'), exact: true })
        .fill(name)
    for (const length of lengths) {
        await page.keyboard.press('Enter')
        await page.locator('input:focus').fill(length)
    }
}
