import type { ComponentType, ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { Provider as ReduxProvider } from 'react-redux'
import type { Services } from '../services/services'
import { useAppSelector } from '../store/hooks'
import { AppThemeProvider } from './AppThemeProvider'
import { LanguageProvider } from './LanguageProvider'
import { PremiumProvider } from './PremiumProvider'
import { ServicesContext } from './ServicesContext'

import { useStartup } from './useStartup'

interface Props {
    readonly services: Services
    /** Rendered instead of `children` if the stored data cannot be opened. */
    readonly StorageErrorFallback: ComponentType<{
        onRetry: () => Promise<void>
    }>
    readonly children: ReactNode
}

export function AppProviders({
    services,
    StorageErrorFallback,
    children,
}: Props): ReactNode {
    const { result, retry } = useStartup(services)
    if (result === null) {
        return null
    }

    return (
        <ServicesContext value={services}>
            <GestureHandlerRootView>
                <KeyboardProvider>
                    <AppThemeProvider palettes={result.palettes}>
                        {result.store === null ? (
                            <LanguageProvider setting="auto">
                                <StorageErrorFallback onRetry={retry} />
                            </LanguageProvider>
                        ) : (
                            <ReduxProvider store={result.store}>
                                <StoreDependentProviders>
                                    {children}
                                </StoreDependentProviders>
                            </ReduxProvider>
                        )}
                    </AppThemeProvider>
                </KeyboardProvider>
            </GestureHandlerRootView>
        </ServicesContext>
    )
}

function StoreDependentProviders({
    children,
}: Pick<Props, 'children'>): ReactNode {
    const language = useAppSelector((state) => state.settings.language)
    return (
        <LanguageProvider setting={language}>
            <PremiumProvider>{children}</PremiumProvider>
        </LanguageProvider>
    )
}
