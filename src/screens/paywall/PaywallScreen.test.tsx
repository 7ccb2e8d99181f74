import { describe, expect, it, jest } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { advanceTime, renderApp } from '../../test/renderApp'

const UNREACHABLE_MESSAGE = 'Store unreachable, try again'

function renderPaywall(controls: Record<string, string> = {}) {
    return renderApp({ url: '/paywall', controls })
}

/** Opens the Paywall from Settings, and applies `storeResponse` after the plans have loaded. */
async function openPaywall(storeResponse: string) {
    const app = await renderApp({ url: '/settings' })
    await app.pressButton(/Free plan/)
    await advanceTime(100)
    await app.setControls({ storeResponse })
    return app
}

describe('plans', () => {
    it.each([
        'Yearly, $19.99 a year, 7 days free',
        'Monthly, $4.99 a month, Billed every month',
        'Weekly, $1.99 a week, Billed every week',
    ])('lists "%s"', async (name) => {
        await renderPaywall()

        expect(screen.getByRole('radio', { name })).toBeOnTheScreen()
    })

    it('states the trial length and the price that follows it', async () => {
        await renderPaywall()

        expect(
            screen.getByText(/^Free for 7 days, then \$19.99 a year. Renews/),
        ).toBeOnTheScreen()
    })

    it('states only the price to a user who is not eligible for the trial', async () => {
        await renderPaywall({ subscription: 'lapsed' })

        expect(screen.getByText(/^\$19.99 a year. Renews/)).toBeOnTheScreen()
    })

    it('shows a spinner while they load', async () => {
        await renderPaywall({ storeResponse: 'slow' })

        expect(screen.getByLabelText('Loading plans')).toBeOnTheScreen()
    })

    it('reports an unreachable store when loading takes 15 s', async () => {
        await renderPaywall({ storeResponse: 'successAfterTimeout' })

        await advanceTime(15_000)

        expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen()
    })

    it('loads them again on Retry', async () => {
        const { pressButton, setControls } = await renderPaywall({
            storeResponse: 'unreachable',
        })
        await setControls({ storeResponse: 'ok' })

        await pressButton('Retry')

        expect(screen.getAllByRole('radio')).toHaveLength(3)
    })

    it('warns a device without a magnetometer before payment', async () => {
        await renderPaywall({ sensorAvailability: 'missing' })

        expect(
            screen.getByText(/This device has no magnetometer/),
        ).toBeOnTheScreen()
    })

    it('offers none to a user who has premium', async () => {
        const { services } = await renderApp({
            url: '/terms',
            controls: { subscription: 'active' },
        })
        await screen.unmount()

        await renderApp({ url: '/paywall', services })

        expect(screen.getByText('You have Premium')).toBeOnTheScreen()
    })
})

describe('purchase', () => {
    it('stores the entitlement of the selected plan', async () => {
        const app = await openPaywall('ok')
        await app.pressRadio(/^Monthly/)

        await app.pressButton('Subscribe')

        expect(app.getState().entitlement).toMatchObject({
            active: true,
            plan: 'monthly',
            inTrial: false,
        })
    })

    it('closes the Paywall', async () => {
        const app = await openPaywall('ok')

        await app.pressButton('Start free trial')

        expect(app.getPathname()).toBe('/settings')
    })

    it('buys once on a double tap', async () => {
        const app = await openPaywall('slow')
        const purchase = jest.spyOn(app.services.billing, 'purchase')

        await app.pressButton('Start free trial')
        await app.pressButton('Start free trial')

        expect(purchase).toHaveBeenCalledTimes(1)
    })

    it('disables the controls until the store answers', async () => {
        const app = await openPaywall('slow')

        await app.pressButton('Start free trial')

        expect(
            screen.getByRole('button', {
                name: 'Start free trial',
                busy: true,
            }),
        ).toBeDisabled()
        expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled()
        expect(screen.getByRole('radio', { name: /^Weekly/ })).toBeDisabled()
    })

    it('reports an unreachable store after 15 s', async () => {
        const app = await openPaywall('successAfterTimeout')
        await app.pressButton('Start free trial')

        await advanceTime(15_000)

        expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen()
    })

    it('grants premium on an answer after the timeout, with the Paywall closed', async () => {
        const app = await openPaywall('successAfterTimeout')
        await app.pressButton('Start free trial')
        await advanceTime(15_000)
        await app.pressButton('Close')

        await advanceTime(5000)

        expect(app.getState().entitlement.active).toBe(true)
    })

    it('grants premium when a pending payment completes, with the Paywall closed', async () => {
        const app = await openPaywall('pending')
        await app.pressButton('Start free trial')
        await app.pressButton('Close')

        await app.setControls({ subscription: 'active' })

        expect(app.getState().entitlement.active).toBe(true)
    })

    it('links to the store when the subscription is suspended', async () => {
        const app = await openPaywall('suspended')
        await app.pressButton('Start free trial')

        await app.pressButton('Manage subscription')

        expect(app.services.system.openedUrls).toEqual([
            'https://store.example/subscriptions',
        ])
    })

    it('leaves the Terms open when premium starts behind them', async () => {
        const app = await openPaywall('pending')
        await app.pressButton('Terms')

        await app.setControls({ subscription: 'active' })
        await advanceTime(200)

        expect(app.getPathname()).toBe('/terms')
    })
})

describe.each([
    ['Start free trial', 'unreachable', UNREACHABLE_MESSAGE],
    ['Start free trial', 'refused', /^The store refused the request/],
    ['Start free trial', 'cancelled', /^Cancelled/],
    ['Start free trial', 'pending', /^Your payment is waiting for approval/],
    ['Start free trial', 'suspended', /^Your subscription is paused/],
    ['Restore', 'unreachable', UNREACHABLE_MESSAGE],
])('"%s" when storeResponse is %s', (buttonName, storeResponse, message) => {
    it('shows the reason inline', async () => {
        const app = await openPaywall(storeResponse)

        await app.pressButton(buttonName)

        expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen()
    })

    it('leaves the entitlement unchanged', async () => {
        const app = await openPaywall(storeResponse)
        const { entitlement } = app.getState()

        await app.pressButton(buttonName)

        expect(app.getState().entitlement).toEqual(entitlement)
    })
})

describe('restore', () => {
    it('stores the subscription of the store account', async () => {
        const app = await openPaywall('unreachable')
        await app.setControls({ subscription: 'active' })
        await app.setControls({ storeResponse: 'ok' })

        await app.pressButton('Restore')

        expect(app.getState().entitlement.active).toBe(true)
    })

    it('reports an account without a subscription', async () => {
        const app = await openPaywall('ok')

        await app.pressButton('Restore')

        expect(
            screen.getByText(/no active subscription to restore/),
        ).toBeOnTheScreen()
    })
})
