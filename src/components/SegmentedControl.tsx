import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { Icon, Text, TouchableRipple } from 'react-native-paper'
import { useAppTheme } from '../theme/theme'

interface Props<Value extends string> {
    /** The name of the group for screen readers. */
    readonly label: string
    readonly options: readonly { value: Value; label: string; icon?: string }[]
    readonly value: Value
    readonly onChange: (value: Value) => void
    readonly style?: StyleProp<ViewStyle>
}

/** Material segmented buttons with radio semantics. Paper's are 40 pt high and truncate their labels. */
export function SegmentedControl<Value extends string>({
    label,
    options,
    value,
    onChange,
    style,
}: Props<Value>): ReactNode {
    const { colors } = useAppTheme()
    const borderColor = colors.outline

    return (
        <View
            role="radiogroup"
            aria-label={label}
            style={[styles.group, { borderColor }, style]}
        >
            {options.map((option, index) => {
                const isSelected = option.value === value
                const color = isSelected
                    ? colors.onSecondaryContainer
                    : colors.onSurface
                return (
                    <TouchableRipple
                        key={option.value}
                        role="radio"
                        aria-label={option.label}
                        aria-checked={isSelected}
                        onPress={() => {
                            onChange(option.value)
                        }}
                        style={[
                            styles.segment,
                            index > 0 && { borderLeftWidth: 1, borderColor },
                            isSelected && {
                                backgroundColor: colors.secondaryContainer,
                            },
                        ]}
                    >
                        <View style={styles.content}>
                            {option.icon !== undefined && (
                                <Icon
                                    source={option.icon}
                                    size={18}
                                    color={color}
                                />
                            )}
                            <Text
                                variant="titleSmall"
                                maxFontSizeMultiplier={1.5}
                                style={[styles.label, { color }]}
                            >
                                {option.label}
                            </Text>
                        </View>
                    </TouchableRipple>
                )
            })}
        </View>
    )
}

const styles = StyleSheet.create({
    group: {
        minHeight: 48,
        flexDirection: 'row',
        borderWidth: 1,
        borderRadius: 24,
        overflow: 'hidden',
    },
    segment: { flex: 1, justifyContent: 'center', paddingHorizontal: 6 },
    content: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
    },
    label: { flexShrink: 1, textAlign: 'center' },
})
