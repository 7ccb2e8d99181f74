import { expect, type Page } from '@playwright/test'
import { test } from './support/test'

function getGauge(page: Page, name = 'Signal strength') {
    return page.getByRole('progressbar', { name })
}

/** Returns 6 s at 50 Hz of a 30 µT field that rises by 15 µT after 2 s. */
function createRecordingCsv() {
    const rows = Array.from(
        { length: 300 },
        (_, index) => `${index * 20},0,0,${index < 100 ? 30 : 45}`,
    )
    return ['t_ms,x_ut,y_ut,z_ut', ...rows].join('\n')
}

test('a new user calibrates and finds a screw and a cable', async ({
    page,
    launchApp,
    pressButton,
}) => {
    await launchApp({ isFirstLaunch: true })

    await pressButton('I understand')
    await pressButton('Start calibration')

    await expect(
        page.getByRole('button', { name: /Dismiss peak [6-9]\d/ }),
    ).toBeVisible()
    await expect(
        page.getByText('possible powered line (estimate)'),
    ).toBeVisible()
})

test('the graph keeps drawing while muted', async ({
    page,
    launchApp,
    pressButton,
}) => {
    await launchApp({ controls: { sensorScenario: 'interference' } })
    const line = page.getByTestId('graph-line')

    await pressButton('Mute')

    await expect(line).not.toHaveAttribute(
        'd',
        String(await line.getAttribute('d')),
    )
})

test('a recording plays against its own baseline', async ({
    page,
    launchApp,
    pressButton,
}) => {
    await launchApp({ hasDevPanel: true, controls: { sensorScenario: 'rest' } })
    await pressButton(/Dev panel/)

    const fileChooser = page.waitForEvent('filechooser')
    await pressButton(/Play a recording/)
    await (
        await fileChooser
    ).setFiles({
        name: 'step.csv',
        mimeType: 'text/csv',
        buffer: Buffer.from(createRecordingCsv()),
    })

    await expect(getGauge(page)).toHaveAttribute('aria-valuenow', '59')
})

test.describe('in German at 360 × 640', () => {
    test.use({ locale: 'de-DE', viewport: { width: 360, height: 640 } })

    test('Scan fits without scrolling while a notice shows', async ({
        page,
        t,
        launchApp,
    }) => {
        await launchApp({
            settings: { mode: 'wire' },
            controls: { sensorScenario: 'rest', sensorPhone: 'lowRate' },
        })

        await page.getByText(t('scan.notices.mayMissMains.title')).waitFor()

        await expect(
            page.getByText(t('scan.graphEnd'), { exact: true }),
        ).toBeInViewport({ ratio: 1 })
        await expect(page.getByText(t('common.disclaimer'))).toBeInViewport({
            ratio: 1,
        })
    })

    for (const [sensorScenario, textKey] of [
        ['cable-60-hz', 'scan.poweredLine'],
        ['saturated', 'scan.notices.saturated.title'],
    ] as const) {
        test(`the gauge keeps its position in the ${sensorScenario} scenario`, async ({
            page,
            t,
            launchApp,
            setControls,
        }) => {
            await launchApp({ controls: { sensorScenario: 'rest' } })
            await page.getByText(t('scan.bands.low')).waitFor()
            const gauge = getGauge(page, t('scan.strength'))
            const initialBox = await gauge.boundingBox()

            await setControls({ sensorScenario })
            await page.getByText(t(textKey)).waitFor()

            expect(await gauge.boundingBox()).toEqual(initialBox)
        })
    }
})
