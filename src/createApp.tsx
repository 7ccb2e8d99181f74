import { ExpoRoot } from 'expo-router'
import type { ComponentType, ReactNode } from 'react'
import { AppProviders } from './context/AppProviders'
import { StorageErrorScreen } from './screens/startup/StorageErrorScreen'
import type { Services } from './services/services'

const routes = require.context('./app', true, /\.tsx$/)

/**
 * Returns the root component of an app that reaches the device only through `services`.
 * `footer` renders below the screens, inside the providers.
 */
export function createApp(
    services: Services,
    footer?: ReactNode,
): ComponentType {
    return function App() {
        return (
            <AppProviders
                services={services}
                StorageErrorFallback={StorageErrorScreen}
            >
                <ExpoRoot context={routes} />
                {footer}
            </AppProviders>
        )
    }
}
