import type { ReactNode } from 'react'
import { FlatList, Pressable, StyleSheet, View } from 'react-native'
import { Icon, Text } from 'react-native-paper'
import { useAppTheme } from '../theme/theme'

interface ChipOption {
    value: string
    label: string
    /** Replaces `label` for screen readers. */
    accessibilityLabel?: string
    icon?: string
}

interface Props {
    /** The name of the group for screen readers. */
    readonly label: string
    readonly options: readonly ChipOption[]
    readonly value: string | undefined
    readonly onChange: (value: string) => void
}

/** A scrolling row of chips with radio semantics. It extends over its parent's 16 pt margins. */
export function ChoiceChips({
    label,
    options,
    value,
    onChange,
}: Props): ReactNode {
    return (
        <FlatList
            horizontal
            role="radiogroup"
            aria-label={label}
            showsHorizontalScrollIndicator={false}
            data={options}
            keyExtractor={(option) => option.value}
            renderItem={({ item }) => (
                <ChoiceChip
                    option={item}
                    isSelected={item.value === value}
                    onSelect={onChange}
                />
            )}
            style={styles.list}
            contentContainerStyle={styles.content}
        />
    )
}

interface ChoiceChipProps {
    readonly option: ChipOption
    readonly isSelected: boolean
    readonly onSelect: (value: string) => void
}

/** Paper's `Chip` is a 32 pt touch target. */
function ChoiceChip({
    option,
    isSelected,
    onSelect,
}: ChoiceChipProps): ReactNode {
    const { colors } = useAppTheme()
    const color = isSelected ? colors.onSecondaryContainer : colors.onSurface
    const chipColors = isSelected
        ? {
              backgroundColor: colors.secondaryContainer,
              borderColor: colors.onSecondaryContainer,
          }
        : { borderColor: colors.outlineVariant }

    return (
        <Pressable
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => {
                onSelect(option.value)
            }}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
        >
            <View style={[styles.chip, chipColors]}>
                {option.icon !== undefined && (
                    <Icon source={option.icon} size={16} color={color} />
                )}
                <Text
                    variant="titleSmall"
                    maxFontSizeMultiplier={1.5}
                    style={{ color }}
                >
                    {option.label}
                </Text>
            </View>
        </Pressable>
    )
}

const styles = StyleSheet.create({
    list: { flexGrow: 0, flexShrink: 0, marginHorizontal: -16 },
    content: { paddingHorizontal: 12 },
    target: { minHeight: 48, justifyContent: 'center', paddingHorizontal: 4 },
    pressed: { opacity: 0.6 },
    chip: {
        minWidth: 48,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 4,
        borderWidth: 1,
        borderRadius: 8,
        paddingHorizontal: 12,
        paddingVertical: 5,
    },
})
