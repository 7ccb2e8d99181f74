import { describe, expect, it } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { pairs } from 'd3-array'
import { createDemoRooms } from '../../../dev/demo/demoRooms'
import { roomsApi } from '../../store/roomsApi'
import { advanceTime, renderApp, setLayoutSize } from '../renderApp'
import {
    countFeedbackEvents,
    getGaugeStrength,
    playScenario,
    POWERED_LINE_LABEL,
    renderScan,
} from '../scanScreen'

describe('First calibration', () => {
    async function calibrateFreshInstall() {
        const app = await renderApp({ isFirstLaunch: true })
        await app.pressButton('I understand')
        await app.pressButton('Start calibration')
        await advanceTime(7500)
        return app
    }

    it('saves a calibration as the active one', async () => {
        const app = await calibrateFreshInstall()

        const { calibration, settings } = app.getState()
        expect(calibration.current).toMatchObject({
            id: settings.activeCalibrationId,
            baselineMag: expect.closeTo(48, -1),
            noiseStd: expect.closeTo(0.2, 1),
        })
    })

    it('returns to Scan with a live strength near 0', async () => {
        await calibrateFreshInstall()

        expect(getGaugeStrength()).toBeLessThanOrEqual(2)
    })
})

describe('Noisy calibration', () => {
    async function calibrateOnSteel() {
        const app = await renderApp({
            url: '/calibration',
            calibration: null,
            controls: { sensorScenario: 'interference' },
        })
        await app.pressButton('Start calibration')
        await advanceTime(5200)
        return app
    }

    it('shows the interference error', async () => {
        await calibrateOnSteel()

        expect(
            screen.getByText('Too much interference, move away from metal'),
        ).toBeOnTheScreen()
    })

    it('saves no calibration', async () => {
        const app = await calibrateOnSteel()

        expect(app.getState().calibration.current).toBeNull()
    })
})

describe('Live detection', () => {
    async function approachSteel() {
        const app = await renderScan()
        await playScenario(app, 'steel-approach', 5000)
        return app.services
    }

    function computeIntervalsMs(events: { requestedAtMs: number }[]) {
        return pairs(
            events,
            (previous, next) => next.requestedAtMs - previous.requestedAtMs,
        )
    }

    it('raises the strength above 60', async () => {
        await approachSteel()

        expect(getGaugeStrength()).toBeGreaterThan(60)
    })

    it('turns the band red', async () => {
        await approachSteel()

        expect(screen.getByText('Strong')).toBeOnTheScreen()
        expect(screen.getAllByTestId('gauge-ring')[0]).toHaveStyle({
            backgroundColor: '#C62828',
        })
    })

    it('speeds the beeps up', async () => {
        const { audio } = await approachSteel()

        const intervalsMs = computeIntervalsMs(audio.beeps)
        expect(intervalsMs[0]).toBeGreaterThan(700)
        expect(intervalsMs.at(-1)).toBeLessThan(300)
    })

    it('vibrates with each beep', async () => {
        const { audio, haptics } = await approachSteel()

        expect(computeIntervalsMs(haptics.vibrations)).toEqual(
            computeIntervalsMs(audio.beeps),
        )
    })
})

describe('Mute', () => {
    it('plays no sound and no vibration near steel', async () => {
        const app = await renderScan()
        await app.pressButton('Mute')

        await playScenario(app, 'offset-20-ut', 2000)

        expect(countFeedbackEvents(app)).toBe(0)
    })

    it('keeps the graph updating', async () => {
        const app = await renderScan()
        await setLayoutSize(screen.getByTestId('graph-plot'), 300, 100)
        await app.pressButton('Mute')

        await playScenario(app, 'offset-20-ut', 2000)

        expect(screen.getByTestId('graph-dot').props).toHaveProperty(
            'jestAnimatedStyle.value.transform',
            [{ translateY: expect.closeTo(-77, -1) }],
        )
    })
})

describe('Wire mode estimate', () => {
    it.each(['cable-50-hz', 'cable-60-hz'] as const)(
        'labels %s as a possible powered line',
        async (scenario) => {
            const app = await renderScan({ settings: { mode: 'wire' } })

            await playScenario(app, scenario, 2000)

            expect(screen.getByText(POWERED_LINE_LABEL)).toBeOnTheScreen()
        },
    )

    it('stores pulsing on a saved point', async () => {
        const [roomDetail] = createDemoRooms()
        const app = await renderScan({
            rooms: [{ ...roomDetail, points: [] }],
            settings: { mode: 'wire' },
            controls: { subscription: 'active' },
        })
        await playScenario(app, 'cable-60-hz', 2000)

        await app.pressButton('Save point to room')
        await app.pressButton(/^Position/)
        await app.pressRadio('North wall')
        await app.user.type(screen.getByLabelText('From left corner'), '120')
        await app.pressButton('Save point')

        const savedDetail = await app
            .getStore()
            .dispatch(roomsApi.endpoints.getRoom.initiate(roomDetail.room.id))
            .unwrap()
        expect(savedDetail?.points).toMatchObject([
            { mode: 'wire', pulsing: true },
        ])
    })
})
