import { describe, expect, it } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { buildRoom } from '../../../dev/demo/buildRoom'
import type { LaunchOptions } from '../../../dev/launchOptions'
import { getRoom } from '../../operations/rooms'
import { advanceTime, renderApp, type RenderedApp } from '../../test/renderApp'
import { fillFields, fillRectangle } from '../../test/roomEditor'
import { tapPlan } from '../../test/roomPlan'

const EDIT_URL = '/room/kitchen/point/kitchen-point-1'
const OPTIONS: LaunchOptions = {
    rooms: [
        buildRoom({ id: 'study', name: 'Study', ceilingHeightCm: 250 }),
        buildRoom({
            id: 'kitchen',
            name: 'Kitchen',
            points: [
                { wallIndex: 0, offsetCm: 120.25, positionSource: 'tapped' },
            ],
        }),
    ],
    settings: { lastRoomId: 'study' },
    controls: { subscription: 'active', sensorScenario: 'offset-20-ut' },
}

async function openForm(options?: LaunchOptions) {
    const app = await renderApp({ ...OPTIONS, ...options })
    await advanceTime(500)
    await app.pressButton('Save point to room')
    await advanceTime(200)
    return app
}

async function saveTappedPoint(databaseWrite = 'ok') {
    const app = await openForm()
    await tapPlan(166, 0)
    await app.setControls({ databaseWrite })
    await app.pressButton('Save point')
    return app
}

async function readPoints(app: RenderedApp, roomId = 'study') {
    return (await getRoom(app.getStorage(), roomId))?.points
}

describe('choosing the room', () => {
    it('preselects the last room', async () => {
        await openForm()

        expect(
            screen.getByRole('button', { name: 'Room: Study' }),
        ).toBeOnTheScreen()
    })

    it('lists the rooms first when none of several was used last', async () => {
        await openForm({ settings: {} })

        expect(screen.getByText('Choose a room')).toBeOnTheScreen()
    })

    it('keeps the note when the room changes', async () => {
        const app = await openForm()
        await fillFields({ 'Note (optional)': 'Screw' })
        await app.pressButton('Room: Study')

        await app.pressRadio('Kitchen')
        await tapPlan(300, 0)
        await app.pressButton('Save point')

        expect(await readPoints(app, 'kitchen')).toMatchObject([
            {},
            { note: 'Screw' },
        ])
    })

    it('keeps the reading while the first room is created', async () => {
        const app = await openForm({ rooms: [] })
        const reading = app.getState().session.pendingReading
        await app.pressButton('New room')
        await fillRectangle('Attic')
        await app.pressButton('Save')

        await tapPlan(200, 0)
        await app.pressButton('Save point')

        expect(
            await readPoints(app, app.getState().settings.lastRoomId ?? ''),
        ).toMatchObject([{ strength: reading?.strength }])
    })
})

describe('saving a new point', () => {
    it('stores a tap near a wall as a tapped point on it', async () => {
        const app = await openForm()
        await tapPlan(166, 12)

        await app.pressButton('Save point')

        expect(await readPoints(app)).toMatchObject([
            { xCm: 166, yCm: 0, wallLabel: 'north', positionSource: 'tapped' },
        ])
    })

    it('stores typed measurements without a tap', async () => {
        const app = await openForm()
        await app.pressButton(/Choose a wall/)
        await app.pressRadio('East wall')
        await fillFields({ 'From left corner': '80' })
        await fillFields({ Height: '1.42 m' })

        await app.pressButton('Save point')

        expect(await readPoints(app)).toMatchObject([
            { xCm: 400, yCm: 80, heightCm: 142, positionSource: 'typed' },
        ])
    })

    it('returns to Scan', async () => {
        const app = await saveTappedPoint()

        expect(app.getPathname()).toBe('/')
    })

    it('names the saved point', async () => {
        await saveTappedPoint()

        expect(screen.getByText('Point 1 saved to Study')).toBeOnTheScreen()
    })

    it('stores one point on a double tap', async () => {
        const app = await openForm()
        await tapPlan(166, 0)
        await app.setControls({ databaseWrite: 'slow' })

        await app.pressButton('Save point')
        await app.pressButton('Save point')
        await app.setControls({ databaseWrite: 'ok' })
        await advanceTime(200)

        expect(await readPoints(app)).toHaveLength(1)
    })

    it('shows an error when the write fails', async () => {
        await saveTappedPoint('fails')

        expect(screen.getByText(/^Could not save the point/)).toBeOnTheScreen()
    })

    it('keeps the input when the write fails', async () => {
        await saveTappedPoint('fails')

        expect(screen.getByLabelText('From left corner')).toHaveDisplayValue(
            '166',
        )
    })

    it('saves after a purchase when the subscription lapses while the form is open', async () => {
        const app = await openForm()
        await tapPlan(166, 0)
        await app.setControls({ subscription: 'lapsed' })
        await app.pressButton('Save point')

        await app.pressButton('Subscribe')
        await advanceTime(2000)

        expect(await readPoints(app)).toHaveLength(1)
    })

    it('asks before discarding a position', async () => {
        const app = await openForm()
        await tapPlan(166, 0)

        await app.pressButton('Close')

        expect(screen.getByText('Discard changes?')).toBeOnTheScreen()
    })

    it('clears pendingReading when the form closes', async () => {
        const app = await openForm()

        await app.pressButton('Close')

        expect(app.getState().session.pendingReading).toBeNull()
    })
})

describe('validation', () => {
    it('reports a tap outside the room', async () => {
        await openForm()

        await tapPlan(200, -35)

        expect(screen.getByText('Point outside room')).toBeOnTheScreen()
    })

    it('asks for a position on saving without one', async () => {
        const app = await openForm()

        await app.pressButton('Save point')

        expect(
            screen.getByText('Tap the map or choose a wall first'),
        ).toBeOnTheScreen()
    })

    it.each([
        ['Point outside room', 'From left corner', '450'],
        ['Enter a length', 'From left corner', ''],
        ['Enter 0 cm to 250 cm', 'Height', '260'],
        ['Use at most 500 characters', 'Note (optional)', 'x'.repeat(501)],
    ])('shows "%s" for an invalid "%s"', async (message, label, text) => {
        const app = await renderApp({
            ...OPTIONS,
            url: EDIT_URL,
            rooms: [
                buildRoom({
                    id: 'kitchen',
                    ceilingHeightCm: 250,
                    points: [{ wallIndex: 0 }],
                }),
            ],
        })
        await fillFields({ [label]: text })

        await app.pressButton('Save point')

        expect(screen.getByText(message)).toBeOnTheScreen()
    })
})

describe('editing a point', () => {
    it('keeps the unrounded position when only the note changes', async () => {
        const app = await renderApp({ ...OPTIONS, url: EDIT_URL })
        await fillFields({ 'Note (optional)': 'Pipe clip' })

        await app.pressButton('Save point')

        expect(await readPoints(app, 'kitchen')).toMatchObject([
            { xCm: 120.25, positionSource: 'tapped', note: 'Pipe clip' },
        ])
    })

    it('moves the point to a tapped wall', async () => {
        const app = await renderApp({ ...OPTIONS, url: EDIT_URL })
        await tapPlan(0, 100)

        await app.pressButton('Save point')

        expect(await readPoints(app, 'kitchen')).toMatchObject([
            { pointNumber: 1, wallLabel: 'west', yCm: 100 },
        ])
    })
})

describe('links', () => {
    it.each([
        ['/save-point', 'No reading to save'],
        ['/room/kitchen/point/missing', 'Point not found'],
    ])('to %s show "%s"', async (url, title) => {
        await renderApp({ ...OPTIONS, url })

        expect(await screen.findByText(title)).toBeOnTheScreen()
    })

    it.each(['/save-point', EDIT_URL])(
        'to %s open the Paywall for a lapsed user',
        async (url) => {
            await renderApp({
                ...OPTIONS,
                url,
                controls: { subscription: 'lapsed' },
            })

            expect(
                await screen.findByText('Keep what you find'),
            ).toBeOnTheScreen()
        },
    )
})
