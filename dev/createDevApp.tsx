import type { ComponentType } from 'react'
import { createApp } from '../src/createApp'
import { setControls, type DevServices } from './devServices'
import { applyLaunchOptions, type LaunchOptions } from './launchOptions'
import { DevPanel } from './panel/DevPanel'

const SUBSCRIPTION_KEY = 'dev:subscription'

// The interface between the browser tests and the dev entry.
declare global {
    var launchOptions: LaunchOptions | undefined
    var isDevPanelHidden: boolean | undefined
    var setDevControls: (options: Record<string, string>) => void
}

/** Keeps the fake store's subscription across restarts, as a real store account does. */
async function persistSubscription(services: DevServices): Promise<void> {
    const subscription =
        await services.keyValueStorage.getItem(SUBSCRIPTION_KEY)
    if (subscription !== null) {
        setControls(services, { subscription })
    }
    services.billing.controls.subscription.subscribe((option) => {
        void services.keyValueStorage.setItem(SUBSCRIPTION_KEY, option)
    })
}

export async function createDevApp(
    services: DevServices,
): Promise<ComponentType> {
    await persistSubscription(services)
    if (globalThis.launchOptions) {
        await applyLaunchOptions(services, globalThis.launchOptions)
    }
    globalThis.setDevControls = (options): void => {
        setControls(services, options)
    }
    return createApp(
        services,
        !globalThis.isDevPanelHidden && <DevPanel services={services} />,
    )
}
