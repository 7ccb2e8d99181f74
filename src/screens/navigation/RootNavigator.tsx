import {
    DarkTheme,
    DefaultTheme,
    Redirect,
    Stack,
    ThemeProvider,
} from 'expo-router'
import type { ReactNode } from 'react'
import { ModalHost } from '../../context/ModalHost'
import { PeakHoldProvider } from '../../context/PeakHoldProvider'
import { SnackbarProvider } from '../../context/SnackbarProvider'
import { useAppSelector } from '../../store/hooks'
import { useAppTheme } from '../../theme/theme'
import { useWriteFailureMessage } from './useWriteFailureMessage'

export function RootNavigator(): ReactNode {
    const { dark, colors } = useAppTheme()
    const baseTheme = dark ? DarkTheme : DefaultTheme

    return (
        <ThemeProvider
            value={{
                ...baseTheme,
                colors: { ...baseTheme.colors, background: colors.background },
            }}
        >
            {/* Dialogs and menus render in this host: inside the app's providers and above the snackbar. */}
            <ModalHost>
                <SnackbarProvider>
                    <PeakHoldProvider>
                        <RootStack />
                    </PeakHoldProvider>
                </SnackbarProvider>
            </ModalHost>
        </ThemeProvider>
    )
}

function RootStack(): ReactNode {
    useWriteFailureMessage()
    return (
        <Stack
            screenOptions={({ route }) => ({
                headerShown: false,
                animation:
                    route.name === 'paywall' ? 'slide_from_bottom' : 'default',
            })}
            screenLayout={({ route, children }) => (
                <SafetyGate routeName={route.name}>{children}</SafetyGate>
            )}
        />
    )
}

interface SafetyGateProps {
    readonly routeName: string
    readonly children: ReactNode
}

/** Redirects every route, including one opened by a link, to the notice until it is acknowledged. */
function SafetyGate({ routeName, children }: SafetyGateProps): ReactNode {
    const isAcknowledged = useAppSelector(
        (state) => state.settings.safetyAcknowledged,
    )
    return isAcknowledged || routeName === 'safety-notice' ? (
        children
    ) : (
        <Redirect href="/safety-notice" />
    )
}
