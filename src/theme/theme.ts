import {
    MD3DarkTheme,
    MD3LightTheme,
    useTheme,
    type MD3Theme,
} from 'react-native-paper'
import type { ColorScheme, Palettes } from './palettes'
import { SIGNAL_COLORS } from './signalColors'
import { FONTS } from './typography'

export type AppTheme = MD3Theme &
    (typeof SIGNAL_COLORS)[ColorScheme] & { colors: Palettes[ColorScheme] }

/** Builds the Paper theme of `colorScheme` from `palettes`. */
export function createTheme(
    colorScheme: ColorScheme,
    palettes: Palettes,
): AppTheme {
    const baseTheme = colorScheme === 'dark' ? MD3DarkTheme : MD3LightTheme
    const palette = palettes[colorScheme]
    return {
        ...baseTheme,
        ...SIGNAL_COLORS[colorScheme],
        fonts: FONTS,
        colors: {
            ...baseTheme.colors,
            ...palette,
            backdrop: 'rgba(0, 0, 0, 0.5)',
            elevation: {
                level0: 'transparent',
                level1: palette.surfaceContainerLow,
                level2: palette.surfaceContainer,
                level3: palette.surfaceContainerHigh,
                level4: palette.surfaceContainerHigh,
                level5: palette.surfaceContainerHighest,
            },
        },
    }
}

export function useAppTheme(): AppTheme {
    return useTheme<AppTheme>()
}
