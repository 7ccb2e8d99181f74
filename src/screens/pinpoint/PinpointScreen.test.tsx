import { describe, expect, it } from '@jest/globals'
import { fireEvent, screen } from '@testing-library/react-native'
import {
    advanceTime,
    renderApp,
    type RenderOptions,
} from '../../test/renderApp'
import { playScenario, POWERED_LINE_LABEL } from '../../test/scanScreen'

const SENSOR_POSITION = { x: 0.5, y: 0.5 }
const FIRST_USE = { settings: { sensorPosition: null } }

function renderPinpoint({ controls, ...options }: RenderOptions = {}) {
    return renderApp({
        url: '/pinpoint',
        settings: { sensorPosition: SENSOR_POSITION },
        controls: {
            subscription: 'active',
            sensorScenario: 'rest',
            ...controls,
        },
        ...options,
    })
}

function moveTarget(actionName: string) {
    return fireEvent(
        screen.getByRole('adjustable', { name: 'Sensor position' }),
        'accessibilityAction',
        {
            nativeEvent: { actionName },
        },
    )
}

describe('PinpointScreen', () => {
    it('opens the Paywall for a free user', async () => {
        const app = await renderApp({ url: '/pinpoint' })

        expect(app.getPathname()).toBe('/paywall')
    })

    it('shows the disclaimer', async () => {
        await renderPinpoint()

        expect(screen.getByText(/^Estimate only/)).toBeOnTheScreen()
    })

    it('disables saving while it zeroes', async () => {
        await renderPinpoint({ controls: { sensorScenario: 'interference' } })

        expect(
            screen.getByRole('button', { name: 'Save point to room' }),
        ).toBeDisabled()
    })

    it('zeroes itself without a calibration', async () => {
        await renderPinpoint({ calibration: null })

        await advanceTime(2000)

        expect(screen.getByText('Searching')).toBeOnTheScreen()
    })

    it('tells the user to move back after a peak', async () => {
        const app = await renderPinpoint()

        await playScenario(app, 'faint-screw-pass', 7000)

        expect(screen.getByText(/^Move back slowly/)).toBeOnTheScreen()
    })

    it('plays one peak cue for each screw, while vibrations disturb the sensor', async () => {
        const app = await renderPinpoint({
            controls: { hapticDisturbance: 'on' },
        })

        await playScenario(app, 'faint-screw-return', 11_000)

        expect(app.services.audio.cues).toEqual(['peak', 'peak'])
    })

    it('shows Centre on the return to a faint screw', async () => {
        const app = await renderPinpoint()

        await playScenario(app, 'faint-screw-return', 10_500)

        expect(screen.getByText('Centre')).toBeOnTheScreen()
    })

    it('beeps at the highest pitch over a faint screw', async () => {
        const app = await renderPinpoint()

        await playScenario(app, 'faint-screw-return', 10_500)

        expect(app.services.audio.beeps.at(-1)?.pitchHz).toBe(1200)
    })

    it('discards the peaks on Zero', async () => {
        const app = await renderPinpoint()
        await playScenario(app, 'faint-screw-pass', 7000)

        await app.pressButton('Zero')
        await advanceTime(250)

        expect(screen.getByLabelText('Peaks: 0')).toBeOnTheScreen()
    })

    it('passes the last peak to the form that saves a point', async () => {
        const app = await renderPinpoint()
        await playScenario(app, 'faint-screw-pass', 7000)

        await app.pressButton('Save point to room')

        expect(app.getState().session.pendingReading?.deltaUt).toBeCloseTo(
            3.2,
            0,
        )
    })

    it.each([
        ['cable-60-hz', POWERED_LINE_LABEL],
        ['stalled', 'The sensor stopped responding'],
        ['saturated', 'The field is too strong to measure'],
    ] as const)(
        'in the %s scenario shows "%s"',
        async (scenario, expectedText) => {
            const app = await renderPinpoint()

            await playScenario(app, scenario, 2500)

            expect(screen.getByText(expectedText)).toBeOnTheScreen()
        },
    )

    it.each(['/pinpoint', '/sensor-position'])(
        'explains a missing magnetometer on %s',
        async (url) => {
            await renderPinpoint({
                url,
                controls: { sensorAvailability: 'missing' },
            })

            expect(
                screen.getByText('This device has no magnetometer'),
            ).toBeOnTheScreen()
        },
    )
})

describe('the sensor position step', () => {
    it('precedes the first use of Pinpoint', async () => {
        await renderPinpoint(FIRST_USE)

        expect(screen.getByText('Find your phone’s sensor')).toBeOnTheScreen()
    })

    it.each(['Skip', 'Save position'])(
        'continues to Pinpoint on "%s"',
        async (label) => {
            const app = await renderPinpoint(FIRST_USE)

            await app.pressButton(label)

            expect(app.getPathname()).toBe('/pinpoint')
        },
    )

    it.each([
        ['Skip', 0],
        ['Save position', 1],
    ])(
        'after "%s" leaves %d crosshairs on Pinpoint',
        async (label, expectedCount) => {
            const app = await renderPinpoint(FIRST_USE)

            await app.pressButton(label)

            expect(screen.queryAllByTestId('crosshair')).toHaveLength(
                expectedCount,
            )
        },
    )

    it.each([
        ['increment', { x: 0.5, y: 0.47 }],
        ['moveRight', { x: 0.55, y: 0.5 }],
    ])(
        'saves the position after the screen reader action %s',
        async (actionName, expectedPosition) => {
            const app = await renderPinpoint()
            await app.pressButton('Set sensor position')

            await moveTarget(actionName)
            await app.pressButton('Save position')

            expect(app.getState().settings.sensorPosition).toEqual(
                expectedPosition,
            )
        },
    )

    it('keeps the target on the screen', async () => {
        await renderPinpoint({
            url: '/sensor-position',
            settings: { sensorPosition: { x: 0.02, y: 0.5 } },
        })

        await moveTarget('moveLeft')

        expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
            text: '0% from the left, 50% from the top',
        })
    })

    it('keeps the saved position on Cancel', async () => {
        const app = await renderPinpoint({ url: '/sensor-position' })
        await moveTarget('moveLeft')

        await app.pressButton('Cancel')

        expect(app.getState().settings.sensorPosition).toEqual(SENSOR_POSITION)
    })
})
