import { expect } from '@playwright/test'
import { WALK_SCENARIOS } from '../dev/motion.fake'
import { test } from './support/test'
import { startWalk } from './support/walking'

test('saves an L-shaped room that was walked with compass errors and a late pedometer', async ({
    page,
    t,
    launchApp,
    pressButton,
}) => {
    const walkScenario = 'l-shape-with-compass-errors'
    await page.clock.install()
    await launchApp({
        url: '/room/new',
        controls: { subscription: 'active', pedometer: 'late', walkScenario },
    })
    await page.getByRole('radio', { name: 'Walk the room' }).click()

    const walk = await startWalk(page, t, WALK_SCENARIOS[walkScenario])
    await walk.markCorners(6)
    await page.clock.resume()
    await pressButton('Finish')
    await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Hall')
    await pressButton('Save')

    await expect(page.getByText(/North.*≈\s490\scm/)).toBeVisible()
})
