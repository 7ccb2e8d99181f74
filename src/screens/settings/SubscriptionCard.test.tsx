import { describe, expect, it, jest } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import {
    createFreeEntitlement,
    type Entitlement,
} from '../../domain/entitlement'
import { advanceTime, renderApp } from '../../test/renderApp'

const EXPIRES_AT = '2099-01-08T12:00:00.000Z'

/** Opens Settings offline, so that the card shows the cached entitlement. */
function openSettings(overrides: Partial<Entitlement> = {}) {
    return renderApp({
        url: '/settings',
        controls: { storeResponse: 'unreachable' },
        entitlement: {
            ...createFreeEntitlement(0),
            active: true,
            plan: 'yearly',
            expiresAt: EXPIRES_AT,
            ...overrides,
        },
    })
}

describe('SubscriptionCard', () => {
    it.each([
        ['Free plan', { active: false, plan: null }],
        ['Free trial until 8 Jan 2099', { inTrial: true }],
        ['Active until 8 Jan 2099', { isExpiryEstimated: false }],
        ['Active', { isExpiryEstimated: true }],
        ['Premium has ended', { active: false }],
    ])('shows "%s" with %j', async (expected, overrides) => {
        await openSettings(overrides)

        expect(screen.getByText(expected)).toBeOnTheScreen()
    })

    it('shows an expiry that occurs while it is open', async () => {
        await openSettings()

        jest.setSystemTime(new Date(EXPIRES_AT))
        await advanceTime(5000)

        expect(screen.getByText('Premium has ended')).toBeOnTheScreen()
    })

    it('opens the management page of the store', async () => {
        const app = await openSettings()

        await app.user.press(screen.getByRole('link', { name: /Manage/ }))

        expect(app.services.system.openedUrls).toEqual([
            'https://store.example/subscriptions',
        ])
    })

    it('reports a management page that cannot be opened', async () => {
        const app = await openSettings()
        jest.spyOn(app.services.system, 'openUrl').mockRejectedValue(
            new Error('No handler for url'),
        )

        await app.user.press(screen.getByRole('link', { name: /Manage/ }))

        expect(
            await screen.findByText('Could not open the link. Try again.'),
        ).toBeOnTheScreen()
    })
})
