import { describe, expect, it } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { strFromU8 } from 'fflate'
import { buildRoom } from '../../../dev/demo/buildRoom'
import { advanceTime, renderApp, type RenderedApp } from '../../test/renderApp'

function renderStudy(controls?: Record<string, string>) {
    return renderApp({
        url: '/room/study',
        rooms: [
            buildRoom({
                id: 'study',
                points: [{ wallIndex: 0, offsetCm: 91 }],
            }),
        ],
        controls: { subscription: 'active', ...controls },
    })
}

async function pressMenuItem(app: RenderedApp, name: string) {
    await app.pressButton('More options')
    await app.user.press(screen.getByRole('menuitem', { name }))
    await advanceTime(300)
}

describe('room actions', () => {
    it('opens the report', async () => {
        const app = await renderStudy()

        await app.pressButton('Export PDF')

        expect(app.getPathname()).toBe('/room/study/report')
    })

    it('opens the Room Editor', async () => {
        const app = await renderStudy()

        await pressMenuItem(app, 'Edit room')

        expect(app.getPathname()).toBe('/room/study/edit')
    })

    it('opens the Paywall for a lapsed user on Export PDF', async () => {
        const app = await renderStudy({ subscription: 'lapsed' })

        await app.pressButton('Export PDF')

        expect(app.getPathname()).toBe('/paywall')
    })

    it.each(['Edit room', 'Export CSV'])(
        'opens the Paywall for a lapsed user on the menu item "%s"',
        async (name) => {
            const app = await renderStudy({ subscription: 'lapsed' })

            await pressMenuItem(app, name)

            expect(app.getPathname()).toBe('/paywall')
        },
    )

    it('returns to the list after a lapsed user deletes the room', async () => {
        const app = await renderStudy({ subscription: 'lapsed' })
        await pressMenuItem(app, 'Delete room')

        await app.pressButton('Delete')

        expect(app.getPathname()).toBe('/rooms')
    })
})

describe('Scan this room', () => {
    async function scanEmptyRoom() {
        const app = await renderApp({
            url: '/room/attic',
            rooms: [buildRoom({ id: 'attic' })],
            controls: { subscription: 'active' },
        })
        await app.pressButton('Scan this room')
        return app
    }

    it('opens Scan', async () => {
        const app = await scanEmptyRoom()

        expect(app.getPathname()).toBe('/')
    })

    it('preselects the room', async () => {
        const app = await scanEmptyRoom()

        expect(app.getState().settings.lastRoomId).toBe('attic')
    })
})

describe('Export CSV', () => {
    async function exportCsv(controls?: Record<string, string>) {
        const app = await renderStudy(controls)
        await pressMenuItem(app, 'Export CSV')
        return app
    }

    it('shares the points of the room', async () => {
        const app = await exportCsv()

        expect(strFromU8(app.services.sharing.sharedFiles[0].bytes)).toContain(
            '\r\n1,North,91.0,',
        )
    })

    it.each(['fileWrite', 'sharingResult'])(
        'reports a failure of %s',
        async (controlName) => {
            await exportCsv({ [controlName]: 'fails' })

            expect(
                screen.getByText('Could not export the points. Try again.'),
            ).toBeOnTheScreen()
        },
    )

    it('shares nothing for a lapsed subscription', async () => {
        const app = await exportCsv({ subscription: 'lapsed' })

        expect(app.services.sharing.sharedFiles).toEqual([])
    })
})
