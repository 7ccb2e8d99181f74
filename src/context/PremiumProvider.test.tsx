import { describe, expect, it, jest } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { createFreeEntitlement, type Entitlement } from '../domain/entitlement'
import { advanceTime, renderApp, restartApp } from '../test/renderApp'

const HOUR_MS = 3_600_000

/** Returns a cached subscription that expires `remainingMs` from now. */
function createEntitlement(remainingMs: number): Entitlement {
    return {
        ...createFreeEntitlement(Date.now()),
        active: true,
        plan: 'monthly',
        expiresAt: new Date(Date.now() + remainingMs).toISOString(),
    }
}

function launchOffline(url: string, remainingMs: number) {
    return renderApp({
        url,
        entitlement: createEntitlement(remainingMs),
        controls: { storeResponse: 'unreachable' },
    })
}

function launchWithSlowStore() {
    return renderApp({ url: '/rooms', controls: { storeResponse: 'slow' } })
}

describe('the gate', () => {
    it('opens the Paywall for a free user', async () => {
        const { getPathname, pressButton } = await renderApp({ url: '/rooms' })

        await pressButton('New room')

        expect(getPathname()).toBe('/paywall')
    })

    it('continues the action after a purchase', async () => {
        const { getPathname, pressButton } = await renderApp({ url: '/rooms' })
        await pressButton('New room')

        await pressButton('Start free trial')

        expect(getPathname()).toBe('/room/new')
    })

    it('discards the action when the user closes the Paywall', async () => {
        const { getPathname, pressButton, setControls } = await renderApp({
            url: '/rooms',
        })
        await pressButton('New room')
        await pressButton('Close')

        await setControls({ subscription: 'active' })
        await advanceTime(200)

        expect(getPathname()).toBe('/rooms')
    })

    it('opens one Paywall for two taps while the store is slow', async () => {
        const { getPathname, pressButton } = await launchWithSlowStore()
        await pressButton('New room')
        await pressButton('New room')
        await advanceTime(2000)

        await pressButton('Close')

        expect(getPathname()).toBe('/rooms')
    })

    it('does not reopen a closed Paywall for an earlier second tap', async () => {
        const { getPathname, pressButton } = await launchWithSlowStore()
        await pressButton('New room')
        await advanceTime(1000)
        await pressButton('New room')
        await advanceTime(1000)
        await pressButton('Close')

        await advanceTime(2000)

        expect(getPathname()).toBe('/rooms')
    })

    it('opens no Paywall when the user leaves while the store is slow', async () => {
        const app = await launchWithSlowStore()
        await app.pressButton('New room')
        await app.openTab('Settings')

        await advanceTime(2000)

        expect(app.getPathname()).toBe('/settings')
    })

    it('trusts the cache offline until expiresAt', async () => {
        const app = await launchOffline('/rooms', HOUR_MS)

        await app.pressButton('New room')

        expect(app.getPathname()).toBe('/room/new')
    })

    it('blocks an action as soon as the clock passes expiresAt', async () => {
        const app = await launchOffline('/rooms', HOUR_MS)
        jest.setSystemTime(Date.now() + HOUR_MS)

        await app.pressButton('New room')

        expect(screen.getByText('Keep what you find')).toBeOnTheScreen()
    })

    it('keeps blocking when the clock is set back after the expiry', async () => {
        const app = await launchOffline('/rooms', -HOUR_MS)
        jest.setSystemTime(Date.now() - 2 * HOUR_MS)

        await app.pressButton('New room')

        expect(app.getPathname()).toBe('/paywall')
    })

    it('skips the Paywall when the store has renewed an expired subscription', async () => {
        const { getPathname, pressButton, services } = await renderApp({
            url: '/rooms',
            controls: { subscription: 'active' },
        })
        const getPlans = jest.spyOn(services.billing, 'getPlans')
        jest.setSystemTime(Date.now() + 400 * 24 * HOUR_MS)

        await pressButton('New room')

        expect(getPathname()).toBe('/room/new')
        expect(getPlans).not.toHaveBeenCalled()
    })
})

describe('PremiumRoute', () => {
    it.each([
        '/camera-spots',
        '/pinpoint',
        '/sensor-position',
        '/save-point',
        '/room/new',
        '/room/room-1/edit',
        '/room/room-1/report',
        '/room/room-1/point/point-1',
    ])(
        'opens the Paywall when a free user follows a link to %s',
        async (url) => {
            const { getPathname } = await renderApp({ url })

            expect(getPathname()).toBe('/paywall')
        },
    )

    it('stays locked when the user closes the Paywall', async () => {
        const { pressButton } = await renderApp({ url: '/room/new' })

        await pressButton('Close')

        expect(screen.getByText('This is part of Premium')).toBeOnTheScreen()
    })

    it('shows the screen after a purchase', async () => {
        const { pressButton } = await renderApp({ url: '/room/new' })

        await pressButton('Start free trial')

        expect(screen.getByLabelText('Name')).toBeOnTheScreen()
    })

    it('shows the screen when a payment completes after the Paywall has closed', async () => {
        const app = await renderApp({ url: '/room/new' })
        await app.pressButton('Close')

        await app.setControls({ subscription: 'active' })
        await advanceTime(200)

        expect(screen.getByLabelText('Name')).toBeOnTheScreen()
    })

    it('keeps typed text when the subscription lapses', async () => {
        const { setControls, user } = await renderApp({
            url: '/room/new',
            controls: { subscription: 'active' },
        })
        await user.paste(screen.getByLabelText('Name'), 'Kitchen')

        await setControls({ subscription: 'lapsed' })
        await advanceTime(200)

        expect(screen.getByDisplayValue('Kitchen')).toBeOnTheScreen()
    })
})

describe('the cached entitlement', () => {
    it('is refreshed at launch', async () => {
        const { getState } = await renderApp({
            url: '/terms',
            entitlement: createEntitlement(HOUR_MS),
            controls: { subscription: 'lapsed' },
        })

        expect(getState().entitlement.active).toBe(false)
    })

    it('is refreshed on foreground', async () => {
        const app = await launchOffline('/terms', HOUR_MS)
        await app.setControls({
            appState: 'background',
            storeResponse: 'ok',
        })

        await app.setControls({ appState: 'active' })
        await advanceTime(100)

        expect(app.getState().entitlement.active).toBe(false)
    })

    it('survives a restart without a connection', async () => {
        const app = await renderApp({
            url: '/terms',
            controls: { subscription: 'active' },
        })
        await app.setControls({ storeResponse: 'unreachable' })

        const { getState } = await restartApp(app, '/terms')

        expect(getState().entitlement.active).toBe(true)
    })

    it('survives "Delete all data"', async () => {
        const app = await launchOffline('/settings', HOUR_MS)
        await app.pressButton(/Delete all data/)
        await app.pressButton('Delete everything')

        const { getState } = await restartApp(app)

        expect(getState()).toMatchObject({
            settings: { safetyAcknowledged: false },
            entitlement: { active: true },
        })
    })
})
