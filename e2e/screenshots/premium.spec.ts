import {
    addBillingPeriod,
    createFreeEntitlement,
} from '../../src/domain/entitlement'
import { test } from '../support/test'

test('Paywall: plans', async ({
    page,
    t,
    launchApp,
    setControls,
    pressButton,
    captureScreen,
}) => {
    await launchApp({
        url: '/paywall',
        controls: { storeResponse: 'unreachable' },
    })
    await page.getByText(t('premium.messages.unreachable')).waitFor()
    await captureScreen('paywall-plans-unreachable')

    await setControls({ storeResponse: 'slow' })
    await pressButton(t('common.retry'))
    await captureScreen('paywall-loading')

    await page.getByRole('radiogroup').waitFor()
    await captureScreen('paywall-trial')
})

test('Paywall: checkout', async ({
    page,
    t,
    launchApp,
    setControls,
    pressButton,
    captureScreen,
}) => {
    await launchApp({ url: '/paywall', controls: { subscription: 'lapsed' } })
    await page.getByRole('radiogroup').waitFor()
    await captureScreen('paywall-no-trial')

    await pressButton(t('premium.restore'))
    await page.getByText(t('premium.messages.nothingToRestore')).waitFor()
    await captureScreen('paywall-nothing-to-restore')

    for (const storeResponse of [
        'pending',
        'refused',
        'cancelled',
        'unreachable',
    ] as const) {
        await setControls({ storeResponse })
        await pressButton(t('premium.subscribe'))
        await page.getByText(t(`premium.messages.${storeResponse}`)).waitFor()
        await captureScreen(`paywall-${storeResponse}`)
    }

    await setControls({ storeResponse: 'successAfterTimeout' })
    await pressButton(t('premium.subscribe'))
    await captureScreen('paywall-busy')
})

test('Paywall: opened by a link on a device without a magnetometer', async ({
    page,
    t,
    launchApp,
    pressButton,
    captureScreen,
}) => {
    await launchApp({
        url: '/room/new',
        controls: { sensorAvailability: 'missing' },
    })
    await page.getByText(t('premium.noMagnetometer')).waitFor()
    await captureScreen('paywall-no-magnetometer')

    await pressButton(t('common.close'))
    await captureScreen('paywall-locked-route')
})

test('Paywall: already premium', async ({ launchApp, captureScreen }) => {
    await launchApp({
        url: '/paywall',
        controls: { subscription: 'active' },
        entitlement: {
            ...createFreeEntitlement(0),
            active: true,
            plan: 'yearly',
            expiresAt: addBillingPeriod(Date.now(), 'yearly'),
        },
    })
    await captureScreen('paywall-already-premium')
})

test('Settings: subscription status', async ({
    launchApp,
    setControls,
    captureScreen,
}) => {
    await launchApp({ url: '/settings' })
    for (const subscription of ['free', 'trial', 'active', 'lapsed']) {
        await setControls({ subscription })
        await captureScreen(`subscription-${subscription}`)
    }
})

test('Settings: legal screens', async ({
    t,
    launchApp,
    pressButton,
    captureScreen,
}) => {
    await launchApp({ url: '/settings' })
    for (const name of ['privacy', 'terms', 'licenses'] as const) {
        await pressButton(new RegExp(t(`settings.${name}`)))
        await captureScreen(`legal-${name}`)
        await pressButton(t('common.back'))
    }
})
