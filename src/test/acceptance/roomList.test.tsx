import { describe, expect, it } from '@jest/globals'
import { createDemoRooms } from '../../../dev/demo/demoRooms'
import { listRooms } from '../../operations/rooms'
import { renderApp } from '../renderApp'
import { queryRoomRow, runRowAction } from '../roomList'

describe('Free user gate', () => {
    it('opens the Paywall on New room', async () => {
        const app = await renderApp()
        await app.openTab('Rooms')

        await app.pressButton('New room')

        expect(app.getPathname()).toBe('/paywall')
    })

    it('creates no room', async () => {
        const app = await renderApp({ url: '/rooms' })
        await app.pressButton('New room')

        await app.pressButton('Close')

        expect(await listRooms(app.getStorage())).toEqual([])
    })
})

describe('Cascade delete', () => {
    const rooms = createDemoRooms()

    async function deleteKitchen() {
        const app = await renderApp({ url: '/rooms', rooms })
        await runRowAction('Kitchen', 'delete')
        await app.pressButton('Delete')
        return app
    }

    it('removes the room from the list', async () => {
        await deleteKitchen()

        expect(queryRoomRow('Kitchen')).not.toBeOnTheScreen()
    })

    it('leaves only the snapshot files of other rooms', async () => {
        const livingRoomPoints =
            rooms.find(({ room }) => room.id === 'living-room')?.points ?? []

        const app = await deleteKitchen()

        expect(await app.services.files.listFileNames('snapshots')).toEqual(
            livingRoomPoints.flatMap((point) => point.snapshotUri ?? []),
        )
    })
})
