import { StatusBar } from 'expo-status-bar'
import { useEffect, type ReactNode } from 'react'
import { useColorScheme } from 'react-native'
import { PaperProvider } from 'react-native-paper'
import type { Palettes } from '../theme/palettes'
import { createTheme } from '../theme/theme'
import { useServices } from './ServicesContext'

interface Props {
    readonly palettes: Palettes
    readonly children: ReactNode
}

export function AppThemeProvider({ palettes, children }: Props): ReactNode {
    const { appearance } = useServices()
    const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light'
    const windowColor = palettes[colorScheme].background

    useEffect(() => {
        void appearance.setWindowColor(windowColor)
    }, [appearance, windowColor])

    return (
        <PaperProvider theme={createTheme(colorScheme, palettes)}>
            <StatusBar style="auto" />
            {children}
        </PaperProvider>
    )
}
