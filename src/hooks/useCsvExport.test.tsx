import { describe, expect, it } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { strFromU8 } from 'fflate'
import { buildRoom } from '../../dev/demo/buildRoom'
import { advanceTime, renderApp } from '../test/renderApp'

async function exportCsv(controls: Record<string, string> = {}) {
    const app = await renderApp({
        url: '/room/study',
        rooms: [
            buildRoom({
                id: 'study',
                points: [{ wallIndex: 0, offsetCm: 91 }],
            }),
        ],
        controls: { subscription: 'active', ...controls },
    })
    await app.pressButton('More options')
    await app.user.press(await screen.findByText('Export CSV'))
    await advanceTime(200)
    return app
}

describe('useCsvExport', () => {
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

    it('opens the Paywall instead for a lapsed subscription', async () => {
        const app = await exportCsv({ subscription: 'lapsed' })

        expect(app.getPathname()).toBe('/paywall')
        expect(app.services.sharing.sharedFiles).toEqual([])
    })
})
