import { expect } from '@playwright/test'
import { test } from '../support/test'

const SCENARIO_TIMEOUT_MS = 30_000

test(
    'pinpoint',
    { tag: '@store' },
    async ({ page, t, launchApp, setControls, pressButton, captureScreen }) => {
        async function captureState(text: string, name: string) {
            await expect(page.getByText(text, { exact: true })).toBeVisible({
                timeout: SCENARIO_TIMEOUT_MS,
            })
            await captureScreen(`pinpoint-${name}`)
        }

        async function restartWithScenario(
            sensorScenario: Parameters<typeof setControls>[0]['sensorScenario'],
        ) {
            await setControls({ sensorScenario: 'rest' })
            await pressButton(t('pinpoint.zero'))
            await setControls({ sensorScenario })
        }

        await launchApp({
            url: '/pinpoint',
            controls: { subscription: 'active', sensorScenario: 'rest' },
        })
        await expect(page.getByText(/µT/)).toBeVisible()
        await setControls({ sensorScenario: 'offset-10-ut' })
        await captureScreen('pinpoint-find-sensor')

        await setControls({ sensorScenario: 'interference' })
        await pressButton(t('pinpoint.sensorPosition.skip'))
        await captureState(t('pinpoint.phases.zeroing.description'), 'zeroing')

        await setControls({ sensorScenario: 'rest' })
        await pressButton(t('pinpoint.sensorPosition.open'))
        await pressButton(t('pinpoint.sensorPosition.save'))
        await captureState(t('pinpoint.phases.searching.title'), 'searching')

        await restartWithScenario('faint-screw-pass')
        await captureState('2', 'passed')

        await restartWithScenario('faint-screw-return')
        await expect(page.getByText('2', { exact: true })).toBeVisible()
        await captureState(t('pinpoint.phases.center.title'), 'centre')

        await setControls({ sensorScenario: 'cable-60-hz' })
        await captureState(t('scan.poweredLine'), 'powered-line')

        await restartWithScenario('closer-return')
        await captureState(t('pinpoint.phases.rising.title'), 'stronger')

        await setControls({ sensorScenario: 'stalled' })
        await captureState(t('scan.notices.stalled.title'), 'stalled')
    },
)

for (const [name, sensorPosition] of Object.entries({
    middle: { x: 0.15, y: 0.47 },
    bottom: { x: 0.3, y: 0.9 },
})) {
    test(`pinpoint with the sensor at the ${name}`, async ({
        page,
        t,
        launchApp,
        pressButton,
        captureScreen,
    }) => {
        await launchApp({
            url: '/pinpoint',
            controls: { subscription: 'active', sensorScenario: 'rest' },
            settings: { sensorPosition },
        })
        await expect(
            page.getByText(t('pinpoint.phases.searching.title')),
        ).toBeVisible()
        await captureScreen(`pinpoint-searching-${name}`)

        await pressButton(t('pinpoint.sensorPosition.open'))
        await captureScreen(`pinpoint-find-sensor-${name}`)
    })
}
