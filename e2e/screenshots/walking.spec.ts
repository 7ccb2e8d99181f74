import { expect } from '@playwright/test'
import { WALK_SCENARIOS } from '../../dev/motion.fake'
import { test } from '../support/test'
import { startWalk } from '../support/walking'

test('walking a room', async ({
    page,
    t,
    launchApp,
    pressButton,
    setControls,
    captureScreen,
}) => {
    const walkScenario = 'l-shape-with-compass-errors'
    const walkTab = page.getByRole('radio', { name: t('editor.method.walk') })
    await page.clock.install()
    await launchApp({
        url: '/room/new',
        controls: { subscription: 'active', walkScenario },
    })
    await walkTab.click()
    await captureScreen('walk-instructions')

    const walk = await startWalk(page, t, WALK_SCENARIOS[walkScenario])
    await walk.markCorners(5)
    await walk.walkToNextCorner()
    await page.clock.resume()
    await captureScreen('walk-in-progress')

    await setControls({ accelerometer: 'stalled' })
    await expect(page.getByText(t('walking.stalled'))).toBeVisible()
    await captureScreen('walk-stalled')

    await pressButton(t('walking.finish'))
    await expect(
        page.getByText(t('measure.sides.west'), { exact: true }),
    ).toBeVisible()
    await captureScreen('walk-result')

    await setControls({ accelerometer: 'missing' })
    await walkTab.click()
    await captureScreen('walk-no-motion-sensors')
})
