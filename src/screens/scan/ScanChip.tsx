import type { ReactNode } from 'react'
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native'
import { Icon, Text } from 'react-native-paper'
import { useAppTheme } from '../../theme/theme'
import { TABULAR_FIGURES } from '../../theme/typography'

interface Props extends Pick<
    PressableProps,
    'aria-label' | 'accessibilityHint' | 'disabled' | 'onPress'
> {
    readonly label: string
    readonly icon: string
    readonly iconColor?: string
    readonly trailingIcon?: string
    readonly isOutlined?: boolean
}

/** A chip with a 48 pt touch target. That of Paper's `Chip` is 32 pt. */
export function ScanChip({
    label,
    icon,
    iconColor,
    trailingIcon,
    isOutlined,
    ...pressableProps
}: Props): ReactNode {
    const { colors } = useAppTheme()
    const color = isOutlined ? colors.onSurface : colors.onSecondaryContainer
    const fillStyle = isOutlined
        ? { borderWidth: 1, borderColor: colors.outlineVariant }
        : { backgroundColor: colors.secondaryContainer }

    return (
        <Pressable
            role="button"
            aria-label={label}
            style={({ pressed }) => [
                styles.target,
                (pressed || pressableProps.disabled) && styles.dimmed,
            ]}
            {...pressableProps}
        >
            <View style={[styles.chip, fillStyle]}>
                <Icon source={icon} size={18} color={iconColor ?? color} />
                <Text
                    variant="titleSmall"
                    maxFontSizeMultiplier={1.3}
                    style={[TABULAR_FIGURES, { color }]}
                >
                    {label}
                </Text>
                {trailingIcon !== undefined && (
                    <Icon source={trailingIcon} size={16} color={color} />
                )}
            </View>
        </Pressable>
    )
}

const styles = StyleSheet.create({
    target: { minHeight: 48, justifyContent: 'center' },
    dimmed: { opacity: 0.6 },
    chip: {
        minWidth: 144,
        minHeight: 34,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        borderRadius: 17,
        paddingHorizontal: 10,
    },
})
