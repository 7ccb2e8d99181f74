import { describe, expect, it } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { advanceTime, type RenderedApp } from '../../test/renderApp'
import {
    countFeedbackEvents,
    getGauge,
    getGaugeStrength,
    playScenario,
    POWERED_LINE_LABEL,
    renderScan,
} from '../../test/scanScreen'

async function renderScanOverSteel(controls?: Record<string, string>) {
    const app = await renderScan({ controls })
    await playScenario(app, 'offset-20-ut', 1000)
    return app
}

/** Returns the number of sounds and vibrations in the next 2 s. */
async function countUpcomingFeedback(app: RenderedApp) {
    const initialCount = countFeedbackEvents(app)
    await advanceTime(2000)
    return countFeedbackEvents(app) - initialCount
}

function countOpenResources({ services }: RenderedApp) {
    return {
        listeners: services.magnetometer.getListenerCount(),
        players: services.audio.getOpenPlayerCount(),
        locks: services.keepAwake.getLockCount(),
    }
}

describe.each(['invalid-values', 'invalid-timestamps', 'gaps'] as const)(
    '%s on an empty wall',
    (scenario) => {
        it('reads 0', async () => {
            const app = await renderScan()

            await playScenario(app, scenario, 3500)

            expect(getGaugeStrength()).toBe(0)
        })

        it('gives no feedback', async () => {
            const app = await renderScan()

            await playScenario(app, scenario, 3500)

            expect(countFeedbackEvents(app)).toBe(0)
        })
    },
)

describe.each([
    ['stalled', 'The sensor stopped responding'],
    ['zero-vectors', 'The sensor stopped responding'],
    ['saturated', 'The field is too strong to measure'],
] as const)('%s sensor', (scenario, expectedMessage) => {
    it('shows a message', async () => {
        const app = await renderScanOverSteel()

        await playScenario(app, scenario, 2300)

        expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
    })

    it('plays the fault cue once', async () => {
        const app = await renderScanOverSteel()

        await playScenario(app, scenario, 2300)

        expect(app.services.audio.cues).toEqual(['fault'])
    })

    it('stops showing the last strength within 700 ms', async () => {
        const app = await renderScanOverSteel()

        await playScenario(app, scenario, 700)

        expect(getGauge()).toHaveAccessibilityValue({ text: 'No reading' })
    })

    it('stops the feedback', async () => {
        const app = await renderScanOverSteel()

        await playScenario(app, scenario, 2300)

        expect(await countUpcomingFeedback(app)).toBe(0)
    })

    it('removes the message when valid samples return', async () => {
        const app = await renderScan()
        await playScenario(app, scenario, 2300)

        await playScenario(app, 'rest', 300)

        expect(screen.queryByText(expectedMessage)).not.toBeOnTheScreen()
    })
})

describe('missing sensor', () => {
    const controls = { sensorAvailability: 'missing' }

    it('shows a message', async () => {
        await renderScan({ controls })

        expect(
            screen.getByText('This device has no magnetometer'),
        ).toBeOnTheScreen()
    })

    it('does not scan', async () => {
        const app = await renderScan({ controls })

        expect(app.services.magnetometer.getListenerCount()).toBe(0)
    })
})

describe('failing feedback', () => {
    it.each(['audioPlayback', 'hapticPlayback'])(
        'keeps scanning when %s fails',
        async (controlName) => {
            await renderScanOverSteel({ [controlName]: 'fails' })

            expect(getGaugeStrength()).toBeGreaterThan(60)
        },
    )

    it('says that sound is not working', async () => {
        await renderScanOverSteel({ audioPlayback: 'fails' })

        expect(screen.getByText('Sound is not working')).toBeOnTheScreen()
    })

    it('removes the message after a tone plays', async () => {
        const app = await renderScanOverSteel({ audioPlayback: 'fails' })

        await app.setControls({ audioPlayback: 'ok' })
        await advanceTime(500)

        expect(screen.queryByText('Sound is not working')).not.toBeOnTheScreen()
    })
})

describe('leaving the screen', () => {
    it('releases the sensor, the audio and the wake lock in the background', async () => {
        const app = await renderScanOverSteel()

        await app.setControls({ appState: 'background' })

        expect(countOpenResources(app)).toEqual({
            listeners: 0,
            players: 0,
            locks: 0,
        })
    })

    it('acquires them again in the foreground', async () => {
        const app = await renderScanOverSteel()
        await app.setControls({ appState: 'background' })

        await app.setControls({ appState: 'active' })

        expect(countOpenResources(app)).toEqual({
            listeners: 1,
            players: 1,
            locks: 1,
        })
    })

    it('does not show the strength from before the background', async () => {
        const app = await renderScanOverSteel()
        await app.setControls({ appState: 'background' })

        await app.setControls({ appState: 'active' })

        expect(getGaugeStrength()).toBeUndefined()
    })

    it('gives no feedback on another tab', async () => {
        const app = await renderScanOverSteel()

        await app.openTab('Settings')

        expect(await countUpcomingFeedback(app)).toBe(0)
    })
})

describe.each([
    ['metal', 'offset-20-ut'],
    ['wire', 'cable-50-hz'],
    ['wire', 'cable-60-hz'],
] as const)('2 µT haptic disturbance in %s mode after %s', (mode, scenario) => {
    async function removeSource() {
        const app = await renderScan({
            settings: { mode, sensitivity: 'high' },
            controls: { hapticDisturbance: 'on' },
        })
        await playScenario(app, scenario, 3000)
        expect(app.services.haptics.vibrations.length).toBeGreaterThan(2)
        await playScenario(app, 'rest', 2000)
        return app
    }

    it('does not sustain the feedback', async () => {
        const app = await removeSource()

        expect(await countUpcomingFeedback(app)).toBe(0)
    })

    it('does not sustain the powered line label', async () => {
        await removeSource()

        expect(screen.queryByText(POWERED_LINE_LABEL)).not.toBeOnTheScreen()
    })
})
