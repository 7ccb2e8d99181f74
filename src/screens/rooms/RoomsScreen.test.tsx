import { describe, expect, it } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { createDemoRooms } from '../../../dev/demo/demoRooms'
import { renderApp, type RenderedApp } from '../../test/renderApp'
import { queryRoomRow, runRowAction } from '../../test/roomList'

function renderRooms(subscription = 'active') {
    return renderApp({
        url: '/rooms',
        rooms: createDemoRooms(),
        controls: { subscription },
    })
}

async function renameKitchen(app: RenderedApp, name: string) {
    await runRowAction('Kitchen', 'rename')
    await app.user.paste(screen.getByLabelText('Name'), name)
    await app.pressButton('Save')
}

async function searchRooms(app: RenderedApp, query: string) {
    await app.pressButton('Search rooms')
    await app.user.paste(screen.getByPlaceholderText('Search rooms'), query)
}

describe('list', () => {
    it('shows the empty state', async () => {
        await renderApp({ url: '/rooms' })

        expect(screen.getByText('No rooms yet')).toBeOnTheScreen()
    })

    it.each([
        /^Attic bedroom, No points ·/,
        /^Hallway, 1 point ·/,
        /^Kitchen, 2 points ·/,
    ])('shows the row %s', async (name) => {
        await renderRooms()

        expect(screen.getByRole('button', { name })).toBeOnTheScreen()
    })

    it('opens a room for a lapsed user', async () => {
        const app = await renderRooms('lapsed')

        await app.pressButton(/^Kitchen/)

        expect(app.getPathname()).toBe('/room/kitchen')
    })

    it('loads the rooms on Retry after a failed read', async () => {
        const app = await renderApp({
            url: '/settings',
            rooms: createDemoRooms(),
        })
        await app.setControls({ databaseRead: 'fails' })
        await app.openTab('Rooms')
        await app.setControls({ databaseRead: 'ok' })

        await app.pressButton('Retry')

        expect(queryRoomRow('Kitchen')).toBeOnTheScreen()
    })
})

describe('search', () => {
    it('shows only the matching rooms', async () => {
        const app = await renderRooms()

        await searchRooms(app, 'KITCH')

        expect(screen.getAllByRole('button', { name: /Updated/ })).toEqual([
            queryRoomRow('Kitchen'),
        ])
    })

    it('names a query without results', async () => {
        const app = await renderRooms()

        await searchRooms(app, 'Garage')

        expect(
            screen.getByText('No name or note contains “Garage”.'),
        ).toBeOnTheScreen()
    })

    it("closes on Android's back button", async () => {
        const app = await renderRooms()
        await searchRooms(app, 'Garage')

        await app.pressBackButton()

        expect(queryRoomRow('Kitchen')).toBeOnTheScreen()
    })
})

describe('rename', () => {
    it('shows the trimmed name in the list', async () => {
        const app = await renderRooms()

        await renameKitchen(app, ' Küche & Bad ')

        expect(queryRoomRow('Küche & Bad')).toBeOnTheScreen()
    })

    it.each([
        [' ', 'Enter a name'],
        ['a'.repeat(61), 'Use at most 60 characters'],
    ])('rejects the name "%s"', async (name, expectedText) => {
        const app = await renderRooms()

        await renameKitchen(app, name)

        expect(screen.getByText(expectedText)).toBeOnTheScreen()
    })

    it('keeps the typed name after a failed write', async () => {
        const app = await renderRooms()
        await app.setControls({ databaseWrite: 'fails' })

        await renameKitchen(app, 'Pantry')

        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pantry')
    })

    it('opens the Paywall for a lapsed user', async () => {
        await renderRooms('lapsed')

        await runRowAction('Kitchen', 'rename')

        expect(await screen.findByText('Keep what you find')).toBeOnTheScreen()
    })
})

describe('delete', () => {
    it('keeps the room when cancelled', async () => {
        const app = await renderRooms()
        await runRowAction('Kitchen', 'delete')

        await app.pressButton('Cancel')

        expect(queryRoomRow('Kitchen')).toBeOnTheScreen()
    })

    it('shows an error after a failed write', async () => {
        const app = await renderRooms()
        await app.setControls({ databaseWrite: 'fails' })
        await runRowAction('Kitchen', 'delete')

        await app.pressButton('Delete')

        expect(
            screen.getByText('Could not delete. Try again.'),
        ).toBeOnTheScreen()
    })
})
