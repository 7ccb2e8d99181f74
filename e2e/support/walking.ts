import type { Page } from '@playwright/test'
import type { TFunction } from 'i18next'
import {
    type SimulatedWall,
    simulateWalk,
} from '../../dev/simulator/walkSimulator'

const PAUSE_OFFSET_MS = 60_000

/**
 * Starts the simulated walk of `walls` on a paused clock, so that a slow machine misses no corner.
 * The clock must have been installed before the app was launched.
 */
export async function startWalk(
    page: Page,
    t: TFunction,
    walls: readonly SimulatedWall[],
) {
    const { cornerTimesMs } = simulateWalk(walls)
    let wallIndex = 0

    await page.clock.pauseAt(Date.now() + PAUSE_OFFSET_MS)
    await page.getByRole('button', { name: t('walking.start') }).click()
    const markButton = page.getByRole('button', {
        name: t('walking.markCorner'),
    })
    await markButton.waitFor()

    async function walkToNextCorner() {
        await page.clock.runFor(
            cornerTimesMs[wallIndex] - (cornerTimesMs[wallIndex - 1] ?? 0),
        )
        wallIndex += 1
    }

    async function markCorners(cornerCount: number) {
        for (let index = 0; index < cornerCount; index++) {
            await walkToNextCorner()
            await markButton.click()
        }
    }

    return { walkToNextCorner, markCorners }
}
