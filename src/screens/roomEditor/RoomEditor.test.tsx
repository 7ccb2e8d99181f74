import { describe, expect, it, jest } from '@jest/globals'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { buildRoom } from '../../../dev/demo/buildRoom'
import type { LaunchOptions } from '../../../dev/launchOptions'
import * as lengthFieldModule from '../../components/LengthField'
import { getRoom, listRooms } from '../../operations/rooms'
import { advanceTime, renderApp } from '../../test/renderApp'
import { fillFields, fillRectangle } from '../../test/roomEditor'

const STUDY = buildRoom({
    id: 'study',
    ceilingHeightCm: 250,
    points: [
        { wallIndex: 0, offsetCm: 100 },
        { wallIndex: 0, offsetCm: 350, pulsing: true },
    ],
})

async function openEditor(url: string, options?: LaunchOptions) {
    const app = await renderApp({
        url: '/rooms',
        controls: { subscription: 'active' },
        ...options,
    })
    await act(() => {
        router.push(url)
    })
    await advanceTime(100)
    return app
}

async function enterNewRoom(url = '/room/new') {
    const app = await openEditor(url)
    await fillRectangle('Attic')
    return app
}

async function failSaving() {
    const app = await enterNewRoom()
    await app.setControls({ databaseWrite: 'fails' })
    await app.pressButton('Save')
    return app
}

async function saveNarrowedStudy() {
    const app = await openEditor('/room/study/edit', { rooms: [STUDY] })
    await fillFields({ 'South wall': '300', 'North wall': '300' })
    await app.pressButton('Save')
    return app
}

describe('typed walls', () => {
    it('names the walls that still need a length', async () => {
        await openEditor('/room/new')

        await fillFields({ 'North wall': '400', 'South wall': '400' })

        expect(screen.getByText('Next: East, West')).toBeOnTheScreen()
    })

    it('gives the length of the closing wall after a wall is deleted', async () => {
        const app = await enterNewRoom()

        await app.pressButton('Delete West wall')

        expect(
            screen.getByText('Saving adds the dashed wall of 400 cm.'),
        ).toBeOnTheScreen()
    })

    it('retains the directions of the other walls when the first is deleted', async () => {
        const app = await enterNewRoom()

        await app.pressButton('Delete North wall')

        expect(screen.getByLabelText('East wall')).toHaveDisplayValue('400')
    })

    it('restores the lengths that a preset replaced on Undo', async () => {
        const app = await enterNewRoom()
        await app.pressButton('L-shape')

        await app.pressButton('Undo')

        expect(screen.getByText('Walls meet')).toBeOnTheScreen()
    })

    it('inserts a wall after the focused wall', async () => {
        const app = await enterNewRoom()
        await fireEvent(screen.getByLabelText('North wall'), 'focus')

        await app.pressButton('Insert a wall after North wall')

        expect(screen.getByLabelText('East wall')).toHaveDisplayValue('')
    })

    it('does not render another wall on a keystroke', async () => {
        const renderSpy = jest.spyOn(lengthFieldModule, 'LengthField')
        await enterNewRoom()
        renderSpy.mockClear()

        await fillFields({ 'North wall': '301' })

        const labels = renderSpy.mock.calls.map(([{ label }]) => label)
        expect(labels).toContain('North wall')
        expect(labels).not.toContain('East wall')
    })

    it('shows no error while a length is being typed', async () => {
        const app = await openEditor('/room/new')

        await app.user.type(screen.getByLabelText('North wall'), '4', {
            skipBlur: true,
        })

        expect(screen.queryByRole('alert')).not.toBeOnTheScreen()
    })

    it('names the limits when a length that is too short loses the focus', async () => {
        const app = await openEditor('/room/new')

        await app.user.type(screen.getByLabelText('North wall'), '4')

        expect(screen.getByRole('alert')).toHaveTextContent(
            'Walls must be 10 cm to 5000 cm',
        )
    })
})

describe('saving', () => {
    it('resets isApproximate once the user has measured every wall', async () => {
        const rooms = [buildRoom({ id: 'hallway', isApproximate: true })]
        const app = await openEditor('/room/hallway/edit', { rooms })
        await app.pressButton('I have measured every wall')

        await app.pressButton('Save')

        const [{ room }] = await listRooms(app.getStorage())
        expect(room.isApproximate).toBe(false)
    })

    it('asks for a missing name', async () => {
        const app = await openEditor('/room/new')

        await app.pressButton('Save')

        expect(screen.getByText('Enter a name')).toBeOnTheScreen()
    })

    it('selects the new room for the room picker', async () => {
        const app = await enterNewRoom('/room/new?origin=picker')

        await app.pressButton('Save')

        const [{ room }] = await listRooms(app.getStorage())
        expect(app.getState().settings.lastRoomId).toBe(room.id)
    })

    it('stores one room after a double tap', async () => {
        const app = await enterNewRoom()
        await app.setControls({ databaseWrite: 'slow' })

        await app.pressButton('Save')
        await app.pressButton('Save')
        await app.setControls({ databaseWrite: 'ok' })
        await advanceTime(200)

        expect(await listRooms(app.getStorage())).toHaveLength(1)
    })

    it('shows an error when the write fails', async () => {
        await failSaving()

        expect(screen.getByText('Could not save the room')).toBeOnTheScreen()
    })

    it('retains the input when the write fails', async () => {
        const app = await failSaving()

        await app.pressButton('Keep editing')

        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Attic')
    })

    it('stores the room on Retry', async () => {
        const app = await failSaving()
        await app.setControls({ databaseWrite: 'ok' })

        await app.pressButton('Retry')

        expect(await listRooms(app.getStorage())).toHaveLength(1)
    })

    it('opens the Paywall when the subscription lapsed during editing', async () => {
        const app = await enterNewRoom()
        await app.setControls({ subscription: 'lapsed' })
        await advanceTime(100)

        await app.pressButton('Save')

        expect(app.getPathname()).toBe('/paywall')
    })

    it('changes nothing when a room is opened and saved in inches', async () => {
        const app = await openEditor('/room/study/edit', {
            rooms: [STUDY],
            settings: { units: 'in' },
        })

        await app.pressButton('Save')

        expect(await getRoom(app.getStorage(), 'study')).toMatchObject({
            ...STUDY,
        })
    })
})

describe('points that no longer fit', () => {
    it.each([
        'Point 2 is past the end of its wall.',
        'Point 2 marks a possible powered line.',
    ])('shows "%s"', async (text) => {
        await saveNarrowedStudy()

        expect(screen.getByText(text)).toBeOnTheScreen()
    })

    it.each([
        ['Move point and save', [100, 300]],
        ['Delete point and save', [100]],
        ['Keep editing', [100, 350]],
    ])('after "%s" stores the offsets %j', async (label, expected) => {
        const app = await saveNarrowedStudy()

        await app.pressButton(label)

        const detail = await getRoom(app.getStorage(), 'study')
        expect(detail?.points.map((point) => point.xCm)).toEqual(expected)
    })
})

describe('links', () => {
    it.each(['/room/new', '/room/study/edit'])(
        'opens the Paywall instead of %s for a lapsed user',
        async (url) => {
            const app = await openEditor(url, {
                rooms: [STUDY],
                controls: { subscription: 'lapsed' },
            })

            expect(app.getPathname()).toBe('/paywall')
        },
    )
})

describe('leaving', () => {
    it('closes an unchanged form at once', async () => {
        const app = await openEditor('/room/new')

        await app.pressButton('Close')

        expect(app.getPathname()).toBe('/rooms')
    })

    it('asks before a back navigation discards changes', async () => {
        await enterNewRoom()

        await act(() => {
            router.back()
        })

        expect(await screen.findByText('Discard changes?')).toBeOnTheScreen()
    })

    it('closes after the user confirms', async () => {
        const app = await enterNewRoom()
        await app.pressButton('Close')

        await app.pressButton('Discard')

        expect(app.getPathname()).toBe('/rooms')
    })
})
