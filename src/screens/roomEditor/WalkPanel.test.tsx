import { describe, expect, it } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { WALK_SCENARIOS } from '../../../dev/motion.fake'
import { simulateWalk } from '../../../dev/simulator/walkSimulator'
import { advanceTime, renderApp, type RenderedApp } from '../../test/renderApp'
import { fillFields } from '../../test/roomEditor'

const { cornerTimesMs } = simulateWalk(WALK_SCENARIOS.rectangle)
const WALL_NAMES = ['North wall', 'East wall', 'South wall', 'West wall']

async function openWalkTab(controls: Record<string, string> = {}) {
    const app = await renderApp({
        url: '/room/new',
        controls: { subscription: 'active', ...controls },
    })
    await app.pressRadio('Walk the room')
    return app
}

async function walkWalls(app: RenderedApp, wallCount: number) {
    const startMs = Date.now()
    await app.pressButton('Start walking')
    for (const cornerTimeMs of cornerTimesMs.slice(0, wallCount)) {
        await advanceTime(startMs + cornerTimeMs - Date.now())
        await app.pressButton('Mark corner')
    }
}

function getWallLengths() {
    return WALL_NAMES.map(
        (name) => screen.getByLabelText(name).props.value as string,
    )
}

describe('walking a room', () => {
    it.each(['immediate', 'late', 'silent'])(
        'fills the typed list with a pedometer that is %s',
        async (pedometer) => {
            const app = await openWalkTab({ pedometer })
            await walkWalls(app, 4)

            await app.pressButton('Finish')

            expect(getWallLengths()).toEqual(['420', '280', '420', '280'])
        },
    )

    it.each(['denied', 'fails'])(
        'counts steps with the pedometer state %s',
        async (pedometer) => {
            await walkWalls(await openWalkTab({ pedometer }), 0)

            await advanceTime(cornerTimesMs[0])

            expect(screen.getByLabelText('Steps: 6')).toBeOnTheScreen()
        },
    )

    it('cannot finish with two walls', async () => {
        await walkWalls(await openWalkTab(), 2)

        expect(screen.getByRole('button', { name: 'Finish' })).toBeDisabled()
    })

    it('removes the last corner on Undo', async () => {
        const app = await openWalkTab()
        await walkWalls(app, 1)

        await app.pressButton('Undo')

        expect(screen.getByLabelText(/Corners marked: 1/)).toBeOnTheScreen()
    })

    it('asks before a tab change discards marked corners', async () => {
        const app = await openWalkTab()
        await walkWalls(app, 1)

        await app.pressRadio('Type lengths')

        expect(screen.getByText('Stop walking?')).toBeOnTheScreen()
    })

    it('stops the sensors in the background', async () => {
        const app = await openWalkTab()
        await walkWalls(app, 0)

        await app.setControls({ appState: 'background' })

        expect(app.services.magnetometer.getListenerCount()).toBe(0)
    })

    it('keeps the corners after a trip to the background', async () => {
        const app = await openWalkTab()
        await walkWalls(app, 1)

        await app.setControls({ appState: 'background' })
        await app.setControls({ appState: 'active' })

        expect(screen.getByLabelText(/Corners marked: 2/)).toBeOnTheScreen()
    })

    it('reports a stalled accelerometer', async () => {
        await walkWalls(await openWalkTab({ accelerometer: 'stalled' }), 0)

        await advanceTime(2000)

        expect(
            screen.getByText(/Steps are not being counted/),
        ).toBeOnTheScreen()
    })

    it.each(['accelerometer', 'sensorAvailability'])(
        'explains that walking is unavailable when %s is missing',
        async (control) => {
            await openWalkTab({ [control]: 'missing' })

            expect(
                await screen.findByText('This device has no motion sensors'),
            ).toBeOnTheScreen()
        },
    )
})

describe('step length', () => {
    it('is stored when the walk starts', async () => {
        const app = await openWalkTab()
        await fillFields({ 'Step length': '62,5' })

        await app.pressButton('Start walking')

        expect(app.getState().settings.stepLengthCm).toBe(62.5)
    })

    it.each([
        ['', 'Enter a length'],
        ['7', 'Enter 30 cm to 120 cm'],
    ])('rejects "%s" with "%s"', async (text, expectedMessage) => {
        const app = await openWalkTab()
        await fillFields({ 'Step length': text })

        await app.pressButton('Start walking')

        expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
    })
})
