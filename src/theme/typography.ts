import type { TextStyle } from 'react-native'
import { configureFonts, type MD3Theme } from 'react-native-paper'

/** Each weight is a family of its own. Android falls back to the system font if `fontWeight` is set as well. */
export const FONT_FAMILIES = {
    regular: 'Inter_400Regular',
    medium: 'Inter_500Medium',
    semiBold: 'Inter_600SemiBold',
}

/** Gives all digits one width, so that a live number does not shift. */
export const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] }

function createVariant(
    weight: keyof typeof FONT_FAMILIES,
    fontSize: number,
    lineHeight: number,
): MD3Theme['fonts']['bodyMedium'] {
    return {
        fontFamily: FONT_FAMILIES[weight],
        fontWeight: '400',
        letterSpacing: 0,
        fontSize,
        lineHeight,
    }
}

export const FONTS: MD3Theme['fonts'] = {
    ...configureFonts({
        config: {
            fontFamily: FONT_FAMILIES.regular,
            fontWeight: '400',
            letterSpacing: 0,
        },
    }),
    displayLarge: createVariant('semiBold', 64, 72),
    displayMedium: createVariant('semiBold', 44, 52),
    displaySmall: createVariant('semiBold', 32, 40),
    headlineLarge: createVariant('semiBold', 30, 38),
    headlineMedium: createVariant('semiBold', 26, 34),
    headlineSmall: createVariant('semiBold', 22, 28),
    titleLarge: createVariant('medium', 22, 28),
    titleMedium: createVariant('medium', 16, 22),
    titleSmall: createVariant('medium', 14, 20),
    labelLarge: createVariant('semiBold', 14, 20),
    labelMedium: createVariant('medium', 12, 16),
    labelSmall: createVariant('medium', 11, 16),
}
