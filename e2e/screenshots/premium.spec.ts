import { expect } from '@playwright/test'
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
    await expect(
        page.getByText(t('premium.messages.unreachable')),
    ).toBeVisible()
    await captureScreen('paywall-plans-unreachable')

    await setControls({ storeResponse: 'slow' })
    await pressButton(t('common.retry'))
    await captureScreen('paywall-loading')

    await expect(page.getByRole('radiogroup')).toBeVisible()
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
    await expect(page.getByRole('radiogroup')).toBeVisible()
    await captureScreen('paywall-no-trial')

    await pressButton(t('premium.restore'))
    await expect(
        page.getByText(t('premium.messages.nothingToRestore')),
    ).toBeVisible()
    await captureScreen('paywall-nothing-to-restore')

    for (const storeResponse of [
        'pending',
        'suspended',
        'refused',
        'cancelled',
        'unreachable',
    ] as const) {
        await setControls({ storeResponse })
        await pressButton(t('premium.subscribe'))
        await expect(
            page.getByText(t(`premium.messages.${storeResponse}`)),
        ).toBeVisible()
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
    await expect(page.getByText(t('premium.noMagnetometer'))).toBeVisible()
    await captureScreen('paywall-no-magnetometer')

    await pressButton(t('common.close'))
    await captureScreen('paywall-locked-route')
})

test('Paywall: already premium', async ({
    page,
    t,
    launchApp,
    captureScreen,
}) => {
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
    await expect(page.getByText(t('premium.alreadyPremium'))).toBeVisible()
    await captureScreen('paywall-already-premium')
})

test('Settings: subscription status', async ({
    page,
    t,
    launchApp,
    setControls,
    captureScreen,
}) => {
    const titles = {
        free: t('premium.status.freeTitle'),
        trial: t('premium.plans.yearly.title'),
        lapsed: t('premium.status.lapsedTitle'),
        active: t('premium.plans.yearly.title'),
    }
    await launchApp({ url: '/settings' })
    for (const [subscription, title] of Object.entries(titles)) {
        await setControls({ subscription })
        await expect(page.getByText(title)).toBeVisible()
        await captureScreen(`subscription-${subscription}`)
    }
})

test('Settings: legal screens', async ({
    page,
    t,
    launchApp,
    pressButton,
    captureScreen,
}) => {
    await launchApp({ url: '/settings' })
    for (const name of ['privacy', 'terms', 'licenses'] as const) {
        await pressButton(new RegExp(t(`settings.${name}`)))
        await expect(page.getByText(t(`legal.${name}.summary`))).toBeVisible()
        await captureScreen(`legal-${name}`)
        await pressButton(t('common.back'))
    }
})
