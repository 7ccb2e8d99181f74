import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'
import { loadAsync } from 'expo-font'
import { hide, preventAutoHideAsync } from 'expo-splash-screen'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { Platform } from 'react-native'
import type { Palettes } from '../../theme/palettes'
import { FONT_FAMILIES } from '../../theme/typography'
import type { AppearanceService } from '../appearance'

async function loadSystemPalettes(): Promise<Palettes | null> {
    if (Platform.OS !== 'android') {
        return null
    }
    // This module requires its native counterpart at import, so it cannot be imported statically.
    const { getMaterialColors, isDynamicColorAvailable } =
        await import('@expo/ui/jetpack-compose')
    if (!isDynamicColorAvailable) {
        return null
    }
    return {
        light: getMaterialColors({ scheme: 'light' }),
        dark: getMaterialColors({ scheme: 'dark' }),
    }
}

/** Creates the service, and keeps the splash screen visible until `hideSplashScreen` is called. */
export function createAppearanceService(): AppearanceService {
    void preventAutoHideAsync()
    return {
        loadFonts: () =>
            loadAsync({
                [FONT_FAMILIES.regular]: Inter_400Regular,
                [FONT_FAMILIES.medium]: Inter_500Medium,
                [FONT_FAMILIES.semiBold]: Inter_600SemiBold,
                MaterialDesignIcons,
            }),
        loadSystemPalettes,
        setWindowColor: setBackgroundColorAsync,
        hideSplashScreen: hide,
    }
}
