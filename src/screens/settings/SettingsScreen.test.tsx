import { describe, expect, it } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { createDemoRooms } from '../../../dev/demo/demoRooms'
import { listRooms } from '../../operations/rooms'
import {
    advanceTime,
    renderApp,
    restartApp,
    type RenderedApp,
} from '../../test/renderApp'

const url = '/settings'

describe('SettingsScreen', () => {
    it.each([
        ['Sound', 'soundOn'],
        ['Haptics', 'hapticsOn'],
    ] as const)('turns %s off', async (name, key) => {
        const app = await renderApp({ url })

        await app.user.press(screen.getByRole('switch', { name }))

        expect(app.getState().settings[key]).toBe(false)
    })

    it.each([
        ['High', { sensitivity: 'high' }],
        ['in', { units: 'in' }],
    ])('selects %s', async (name, expectedSettings) => {
        const app = await renderApp({ url })

        await app.user.press(screen.getByRole('radio', { name }))

        expect(app.getState().settings).toMatchObject(expectedSettings)
    })

    it('keeps a changed setting after a restart', async () => {
        const app = await renderApp({ url })
        await app.pressRadio('Low')

        await restartApp(app, url)

        expect(screen.getByRole('radio', { name: 'Low' })).toBeChecked()
    })

    it('shows a message when a setting cannot be written', async () => {
        const app = await renderApp({ url })
        await app.setControls({ keyValueWrite: 'fails' })

        await app.user.press(screen.getByRole('switch', { name: 'Sound' }))
        await advanceTime(200)

        expect(
            screen.getByText(/Could not save your settings/),
        ).toBeOnTheScreen()
    })

    it('switches the language', async () => {
        const app = await renderApp({ url })
        await app.pressButton(/^Language/)

        await app.pressRadio('Deutsch')

        expect(
            screen.getByRole('heading', { name: 'Einstellungen' }),
        ).toBeOnTheScreen()
    })

    it.each([
        [/^Recalibrate/, '/calibration'],
        ['Scanning tips', '/tips'],
        ['Safety notice', '/safety-notice'],
        ['Back up and restore', '/backup'],
        ['Privacy', '/privacy'],
        ['Terms', '/terms'],
        ['Open-source licences', '/licenses'],
        [/^Sensor position/, '/paywall'],
    ])(
        'navigates a free user from %s to %s',
        async (name, expectedPathname) => {
            const app = await renderApp({ url })

            await app.pressButton(name)

            expect(app.getPathname()).toBe(expectedPathname)
        },
    )
})

describe('Delete all data', () => {
    const options = {
        url,
        rooms: createDemoRooms(),
        controls: { subscription: 'active' },
    }

    async function deleteAllData(app: RenderedApp) {
        await app.pressButton('Delete all data')
        await app.pressButton('Delete everything')
    }

    it('returns to the safety notice', async () => {
        const app = await renderApp(options)

        await deleteAllData(app)

        expect(app.getPathname()).toBe('/safety-notice')
    })

    it('deletes the rooms', async () => {
        const app = await renderApp(options)

        await deleteAllData(app)

        expect(await listRooms(app.getStorage())).toEqual([])
    })

    it('deletes the stored calibration', async () => {
        const app = await renderApp(options)
        await deleteAllData(app)

        const restartedApp = await restartApp(app)

        expect(restartedApp.getState().calibration.current).toBeNull()
    })

    it('keeps the entitlement for an offline restart', async () => {
        const app = await renderApp(options)
        await app.setControls({ storeResponse: 'unreachable' })
        await deleteAllData(app)

        const restartedApp = await restartApp(app)

        expect(restartedApp.getState().entitlement.active).toBe(true)
    })

    it('keeps the rooms when cancelled', async () => {
        const app = await renderApp(options)
        await app.pressButton('Delete all data')

        await app.pressButton('Cancel')

        expect(await listRooms(app.getStorage())).toHaveLength(5)
    })

    it('shows an error when the database cannot be written', async () => {
        const app = await renderApp(options)
        await app.setControls({ databaseWrite: 'fails' })

        await deleteAllData(app)

        expect(
            screen.getByText('Could not delete. Try again.'),
        ).toBeOnTheScreen()
    })
})
