import { describe, expect, it } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { advanceTime, renderApp } from '../../test/renderApp'
import { renderScan } from '../../test/scanScreen'

const RUN_DURATION_MS = 5200

async function startRecalibration(controls?: Record<string, string>) {
    const app = await renderScan({ calibration: { id: 'previous' }, controls })
    await app.pressButton('Recalibrate')
    await app.pressButton('Start calibration')
    return app
}

describe('before a run', () => {
    it('shows the live field', async () => {
        await renderScan({ url: '/calibration' })

        expect(screen.getByLabelText(/^Field: \d\d\.\d\sµT$/)).toBeOnTheScreen()
    })

    it('offers no start without a magnetometer', async () => {
        await renderApp({
            url: '/calibration',
            controls: { sensorAvailability: 'missing' },
        })

        expect(
            screen.getByText('This device has no magnetometer'),
        ).toBeOnTheScreen()
        expect(
            screen.queryByRole('button', { name: 'Start calibration' }),
        ).not.toBeOnTheScreen()
    })
})

describe('during a run', () => {
    it('counts the seconds down', async () => {
        await startRecalibration()

        await advanceTime(3200)

        expect(screen.getByText('2 s')).toBeOnTheScreen()
    })

    it.each([
        ['rest', 'Low'],
        ['interference', 'High'],
    ])(
        'rates the %s scenario as %s interference',
        async (sensorScenario, expectedLevel) => {
            await startRecalibration({ sensorScenario })

            await advanceTime(2000)

            expect(
                screen.getByLabelText(`Interference: ${expectedLevel}`),
            ).toBeOnTheScreen()
        },
    )

    it('keeps the previous calibration after Cancel', async () => {
        const app = await startRecalibration()
        await advanceTime(1000)

        await app.pressButton('Cancel')
        await advanceTime(RUN_DURATION_MS)

        expect(app.getState().calibration.current?.id).toBe('previous')
    })

    it('aborts when the app enters the background', async () => {
        const app = await startRecalibration()

        await app.setControls({ appState: 'background' })
        await advanceTime(RUN_DURATION_MS)

        expect(
            screen.getByText('Calibration was interrupted'),
        ).toBeOnTheScreen()
    })
})

describe('after a run', () => {
    it('succeeds although zero vectors and NaN are mixed in', async () => {
        await startRecalibration({ sensorScenario: 'invalid-values' })

        await advanceTime(RUN_DURATION_MS)

        expect(
            screen.getByRole('heading', { name: 'Calibrated' }),
        ).toBeOnTheScreen()
    })

    it('opens Scan when it was started from Settings', async () => {
        const app = await renderApp({ url: '/settings' })
        await app.user.press(screen.getByText('Recalibrate'))

        await app.pressButton('Start calibration')
        await advanceTime(RUN_DURATION_MS + 1500)

        expect(app.getPathname()).toBe('/')
    })

    it.each(['stalled', 'zero-vectors'])(
        'reports no readings for a %s sensor',
        async (sensorScenario) => {
            await startRecalibration({ sensorScenario })

            await advanceTime(RUN_DURATION_MS)

            expect(
                screen.getByText('No readings from the sensor'),
            ).toBeOnTheScreen()
        },
    )

    it.each(['interference', 'saturated', 'zero-vectors'])(
        'keeps the previous calibration in the %s scenario',
        async (sensorScenario) => {
            const app = await startRecalibration({ sensorScenario })

            await advanceTime(RUN_DURATION_MS)

            expect(app.getState().calibration.current?.id).toBe('previous')
        },
    )

    it('succeeds on a retry without interference', async () => {
        const app = await startRecalibration({ sensorScenario: 'interference' })
        await advanceTime(RUN_DURATION_MS)
        await app.setControls({ sensorScenario: 'rest' })

        await app.pressButton('Retry')
        await advanceTime(RUN_DURATION_MS)

        expect(
            screen.getByRole('heading', { name: 'Calibrated' }),
        ).toBeOnTheScreen()
    })
})

describe('denied permission', () => {
    it('opens the system settings', async () => {
        const app = await startRecalibration({ sensorPermission: 'denied' })

        await app.pressButton('Open settings')

        expect(app.services.system.openedUrls).toEqual(['app-settings:'])
    })
})
