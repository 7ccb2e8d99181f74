import { describe, expect, it, jest } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { advanceTime } from '../../test/renderApp'
import {
    countFeedbackEvents,
    getGauge,
    getGaugeStrength,
    playScenario,
    POWERED_LINE_LABEL,
    renderScan,
} from '../../test/scanScreen'

describe('gauge', () => {
    it.each([
        ['offset-4-ut', /^1\d of 100, Low$/],
        ['offset-10-ut', /^3\d of 100, Medium$/],
        ['offset-20-ut', /^7\d of 100, Strong$/],
    ] as const)('describes %s as %s', async (scenario, text) => {
        const app = await renderScan()

        await playScenario(app, scenario, 1000)

        expect(getGauge()).toHaveAccessibilityValue({ text })
    })

    it('reads 100 for 20 µT at high sensitivity', async () => {
        const app = await renderScan({ settings: { sensitivity: 'high' } })

        await playScenario(app, 'offset-20-ut', 1000)

        expect(getGaugeStrength()).toBe(100)
    })

    it('leaves the Redux state unchanged while samples arrive', async () => {
        const app = await renderScan()
        const initialState = app.getState()

        await playScenario(app, 'screw-pass', 2000)

        expect(app.getState()).toBe(initialState)
    })
})

describe('feedback', () => {
    it('beeps at 1200 Hz for a strength of 100', async () => {
        const app = await renderScan({ settings: { sensitivity: 'high' } })

        await playScenario(app, 'offset-20-ut', 1000)

        expect(app.services.audio.beeps.at(-1)?.pitchHz).toBe(1200)
    })

    it.each([
        { soundOn: true, hapticsOn: false },
        { soundOn: false, hapticsOn: true },
    ])('follows the settings %j', async (settings) => {
        const app = await renderScan({ settings })

        await playScenario(app, 'offset-20-ut', 500)

        const { audio, haptics } = app.services
        expect({
            soundOn: audio.beeps.length > 0,
            hapticsOn: haptics.vibrations.length > 0,
        }).toEqual(settings)
    })

    it('resumes after unmuting', async () => {
        const app = await renderScan()
        await app.pressButton('Mute')
        await app.pressButton('Unmute')

        await playScenario(app, 'offset-20-ut', 500)

        expect(app.services.audio.beeps).not.toHaveLength(0)
    })
})

describe('powered lines', () => {
    it('shows the label in Metal mode', async () => {
        const app = await renderScan()

        await playScenario(app, 'cable-60-hz', 2000)

        expect(screen.getByText(POWERED_LINE_LABEL)).toBeOnTheScreen()
    })

    it('gives the gauge the powered line colour at a Metal strength of 0', async () => {
        const app = await renderScan()

        await playScenario(app, 'cable-60-hz', 1000)

        expect(screen.getAllByTestId('gauge-ring')[0]).toHaveStyle({
            backgroundColor: '#6D3FC9',
        })
    })

    it('plays one warning in Metal mode', async () => {
        const app = await renderScan()

        await playScenario(app, 'cable-60-hz', 4000)

        expect(app.services.audio.cues).toEqual(['warning'])
    })

    it('stays silent over steel in Wire mode', async () => {
        const app = await renderScan({ settings: { mode: 'wire' } })

        await playScenario(app, 'screw-pass', 5000)

        expect(countFeedbackEvents(app)).toBe(0)
    })

    it('asks for a load after a switch to Wire mode', async () => {
        const app = await renderScan()

        await app.pressRadio('Wire')
        await advanceTime(200)

        expect(
            screen.getByText('Switch on a load, such as a kettle'),
        ).toBeOnTheScreen()
    })

    it('warns that a 49.65 Hz sensor may miss them', async () => {
        await renderScan({
            settings: { mode: 'wire' },
            controls: { sensorPhone: 'lowRate' },
        })

        await advanceTime(3000)

        expect(
            screen.getByText('This phone may miss powered lines'),
        ).toBeOnTheScreen()
    })
})

describe('peak hold', () => {
    async function passSteel() {
        const app = await renderScan({
            settings: { sensitivity: 'high' },
            controls: { subscription: 'active' },
        })
        await playScenario(app, 'offset-20-ut', 500)
        await playScenario(app, 'rest', 1000)
        return app
    }

    function queryPeakButton() {
        return screen.queryByRole('button', { name: 'Dismiss peak 100' })
    }

    it('saves the peak once the live strength has fallen', async () => {
        const app = await passSteel()

        await app.pressButton('Save point to room')

        expect(app.getState().session.pendingReading).toMatchObject({
            strength: 100,
            mode: 'metal',
        })
    })

    it('shows that a tap saves the peak', async () => {
        await passSteel()

        expect(screen.getByHintText('Peak 100')).toHaveTextContent(
            /Save point to room/,
        )
    })

    it('keeps the peak in Camera spots', async () => {
        const app = await passSteel()

        await app.pressButton('Camera spots')
        await advanceTime(500)

        expect(app.getPathname()).toBe('/camera-spots')
        expect(queryPeakButton()).toBeOnTheScreen()
    })

    it.each([
        [20_000, true],
        [31_000, false],
    ])(
        'after %d ms in the background, holds the peak: %s',
        async (durationMs, expected) => {
            const app = await passSteel()
            await app.setControls({ appState: 'background' })

            jest.setSystemTime(Date.now() + durationMs)
            await app.setControls({ appState: 'active' })
            await advanceTime(500)

            expect(queryPeakButton() !== null).toBe(expected)
        },
    )

    it('discards the peak when the sensitivity changes', async () => {
        const app = await passSteel()

        await app.openTab('Settings')
        await app.pressRadio('Low')
        await app.openTab('Scan')
        await advanceTime(500)

        expect(
            screen.getByText('Now 0', { includeHiddenElements: true }),
        ).toBeOnTheScreen()
    })

    it('shows that a tap saves the live reading after the peak is dismissed', async () => {
        const app = await passSteel()

        await app.pressButton('Dismiss peak 100')
        await advanceTime(200)

        expect(screen.getByHintText('Now 0')).toHaveTextContent(
            /Save point to room/,
        )
    })
})

describe('calibration prompts', () => {
    it('links to Calibration when there is none', async () => {
        const app = await renderScan({ calibration: null })

        await app.user.press(
            screen.getByRole('link', { name: /Calibrate to start scanning/ }),
        )

        expect(app.getPathname()).toBe('/calibration')
    })

    async function scanWithStaleCalibration() {
        const app = await renderScan()
        jest.setSystemTime(Date.now() + 31 * 60_000)
        await playScenario(app, 'offset-20-ut', 1000)
    }

    it('prompts once the calibration is 30 minutes old', async () => {
        await scanWithStaleCalibration()

        expect(
            screen.getByRole('link', { name: /over 30 minutes old/ }),
        ).toBeOnTheScreen()
    })

    it('keeps scanning with a stale calibration', async () => {
        await scanWithStaleCalibration()

        expect(getGaugeStrength()).toBeGreaterThan(60)
    })

    it('prompts after 10 s at rest 20 µT from the baseline', async () => {
        const app = await renderScan()

        await playScenario(app, 'offset-20-ut', 11_000)

        expect(
            screen.getByRole('link', { name: /background has changed/ }),
        ).toBeOnTheScreen()
    })
})

describe('premium actions', () => {
    it('marks three actions as locked for a free user', async () => {
        await renderScan()

        expect(screen.getAllByHintText('Needs Premium')).toHaveLength(3)
    })

    it.each(['Pinpoint', 'Camera spots', 'Save point to room'])(
        'opens the Paywall from %s for a free user',
        async (name) => {
            const app = await renderScan()

            await app.pressButton(name)

            expect(app.getPathname()).toBe('/paywall')
        },
    )

    it.each([
        ['Pinpoint', '/pinpoint'],
        ['Camera spots', '/camera-spots'],
        ['Save point to room', '/save-point'],
    ])('opens %s for a premium user', async (name, expectedPathname) => {
        const app = await renderScan({
            settings: { isSensorPositionSkipped: true },
            controls: { subscription: 'active' },
        })

        await app.pressButton(name)

        expect(app.getPathname()).toBe(expectedPathname)
    })
})
