import '@expo/metro-runtime'
import { registerRootComponent } from 'expo'
import { lazy } from 'react'
import { Platform } from 'react-native'
import { createExpoServices } from '../src/services/expo/createExpoServices'
import { createFakeBilling } from './billing.fake'
import { createDevApp } from './createDevApp'
import type { DevServices } from './devServices'

async function createDevServices(): Promise<DevServices> {
    if (Platform.OS === 'web') {
        // The stand-ins use browser APIs, so a phone must not evaluate them.
        const { createBrowserServices } =
            await import('./browser/createBrowserServices')
        return createBrowserServices()
    }
    return { ...createExpoServices(), billing: createFakeBilling() }
}

registerRootComponent(
    lazy(async () => ({
        default: await createDevApp(await createDevServices()),
    })),
)
