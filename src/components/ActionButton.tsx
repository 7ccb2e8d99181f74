import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import {
    ActivityIndicator,
    Icon,
    Text,
    TouchableRipple,
} from 'react-native-paper'
import { useAppTheme } from '../theme/theme'

interface Props {
    readonly label: string
    readonly onPress: () => void
    readonly variant?: 'filled' | 'tonal' | 'text' | 'destructive'
    readonly icon?: string
    /** Shows a lock instead of `icon`, for a premium action that a free user sees. */
    readonly isLocked?: boolean
    readonly isDisabled?: boolean
    /** Shows a spinner and ignores presses. */
    readonly isBusy?: boolean
    readonly accessibilityHint?: string
    readonly style?: StyleProp<ViewStyle>
}

/** A 48 pt Material button whose label wraps. Paper's `Button` truncates long and scaled labels. */
export function ActionButton({
    label,
    onPress,
    variant = 'filled',
    icon,
    isLocked,
    isDisabled,
    isBusy,
    accessibilityHint,
    style,
}: Props): ReactNode {
    const { colors } = useAppTheme()
    const hasContainer = variant === 'filled' || variant === 'tonal'
    const [backgroundColor, color] = {
        filled: [colors.primary, colors.onPrimary],
        tonal: [colors.secondaryContainer, colors.onSecondaryContainer],
        text: ['transparent', colors.primary],
        destructive: ['transparent', colors.error],
        disabled: [colors.surfaceVariant, colors.onSurface],
    }[isDisabled && hasContainer ? 'disabled' : variant]
    const iconName = isLocked ? 'lock-outline' : icon

    return (
        <TouchableRipple
            borderless
            role="button"
            aria-label={label}
            aria-busy={isBusy}
            accessibilityHint={accessibilityHint}
            disabled={isDisabled || isBusy}
            onPress={() => {
                onPress()
            }}
            style={[
                styles.button,
                { backgroundColor },
                isDisabled && styles.disabled,
                style,
            ]}
        >
            <View style={styles.content}>
                {isBusy && <ActivityIndicator size={18} color={color} />}
                {!isBusy && iconName !== undefined && (
                    <Icon source={iconName} size={18} color={color} />
                )}
                <Text
                    variant="labelLarge"
                    maxFontSizeMultiplier={1.5}
                    style={[styles.label, { color }]}
                >
                    {label}
                </Text>
            </View>
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    button: {
        minHeight: 48,
        minWidth: 64,
        justifyContent: 'center',
        borderRadius: 24,
        paddingHorizontal: 16,
        paddingVertical: 4,
    },
    disabled: { opacity: 0.38 },
    content: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
    },
    label: { flexShrink: 1, textAlign: 'center' },
})
