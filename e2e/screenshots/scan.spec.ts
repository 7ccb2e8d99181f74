import { expect, type Page } from '@playwright/test'
import type { SensorScenarioName } from '../../dev/magnetometer.fake'
import { test as baseTest } from '../support/test'

const test = baseTest.extend<{
    playScenario: (
        name: SensorScenarioName,
        durationMs: number,
    ) => Promise<void>
}>({
    playScenario: async ({ page, setControls }, provide) => {
        await provide(async (sensorScenario, durationMs) => {
            await setControls({ sensorScenario })
            await page.clock.runFor(durationMs)
        })
    },
})

/** Stops the page's clock, so that each screenshot of a state shows the same moment. */
async function pauseClock(page: Page) {
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000)
}

test.beforeEach(({ page }) => page.clock.install())

test(
    'Scan readings',
    { tag: '@store' },
    async ({
        page,
        t,
        launchApp,
        pressButton,
        playScenario,
        captureScreen,
    }) => {
        await launchApp({
            controls: { sensorScenario: 'rest', subscription: 'active' },
        })
        await pauseClock(page)
        await playScenario('offset-4-ut', 1500)
        await captureScreen('scan-low')
        await playScenario('steel-approach', 2300)
        await captureScreen('scan-medium')
        await playScenario('screw-stop', 10_000)
        await expect(page.getByText(t('scan.bands.strong'))).toBeVisible()
        await captureScreen('scan-strong')
        await playScenario('rest', 1500)
        await captureScreen('scan-peak-held')
        await pressButton(t('scan.mute'))
        await playScenario('screw-pass', 1300)
        await captureScreen('scan-muted')
        await playScenario('cable-60-hz', 2000)
        await captureScreen('scan-metal-pulsing')
    },
)

test('Scan in Wire mode', async ({
    page,
    launchApp,
    setControls,
    playScenario,
    captureScreen,
}) => {
    await launchApp({
        settings: { mode: 'wire' },
        controls: { sensorScenario: 'rest', subscription: 'active' },
    })
    await pauseClock(page)
    await playScenario('rest', 500)
    await captureScreen('scan-wire-idle')
    await playScenario('cable-60-hz', 3000)
    await captureScreen('scan-wire-pulsing')
    await setControls({ sensorPhone: 'lowRate' })
    await playScenario('rest', 3000)
    await captureScreen('scan-wire-may-miss-mains')
})

test('Scan notices', async ({
    page,
    launchApp,
    setControls,
    playScenario,
    captureScreen,
}) => {
    await launchApp({
        calibration: { createdAt: '2020-01-01T00:00:00.000Z' },
        controls: { sensorScenario: 'rest' },
    })
    await pauseClock(page)
    await playScenario('screw-pass', 2500)
    await captureScreen('scan-stale-and-locked')
    await playScenario('stalled', 2500)
    await captureScreen('scan-stalled')
    await playScenario('saturated', 500)
    await captureScreen('scan-saturated')
    await setControls({ audioPlayback: 'fails' })
    await playScenario('offset-10-ut', 1500)
    await captureScreen('scan-audio-failed')
})

test('Calibration steps', async ({
    page,
    t,
    launchApp,
    pressButton,
    captureScreen,
}) => {
    await launchApp({ calibration: null, controls: { sensorScenario: 'rest' } })
    await captureScreen('scan-not-calibrated')

    await pressButton(t('scan.recalibrate'))
    await captureScreen('calibration-ready')

    await pauseClock(page)
    await pressButton(t('calibration.start'))
    await page.clock.runFor(3200)
    await captureScreen('calibration-running')

    await page.clock.runFor(2300)
    await captureScreen('calibration-done')
})

test('Calibration errors', async ({
    page,
    t,
    launchApp,
    setControls,
    pressButton,
    captureScreen,
}) => {
    await launchApp({
        url: '/calibration',
        controls: { sensorPermission: 'denied' },
    })
    await pressButton(t('calibration.start'))
    await captureScreen('calibration-permission-denied')

    await setControls({
        sensorPermission: 'granted',
        sensorScenario: 'interference',
    })
    await pressButton(t('common.retry'))
    await page.getByText(t('calibration.errors.interference.title')).waitFor()
    await captureScreen('calibration-interference')

    await setControls({ sensorScenario: 'stalled' })
    await pressButton(t('common.retry'))
    await page.getByText(t('calibration.errors.tooFewSamples.title')).waitFor()
    await captureScreen('calibration-no-readings')
})

test('no magnetometer', async ({ page, t, launchApp, captureScreen }) => {
    await launchApp({
        url: '/calibration',
        controls: { sensorAvailability: 'missing' },
    })
    await page.getByText(t('scan.noMagnetometer.title')).waitFor()
    await captureScreen('calibration-no-magnetometer')
    await page.getByRole('button', { name: t('common.back') }).click()
    await captureScreen('scan-no-magnetometer')
})
