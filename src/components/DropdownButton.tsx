import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { Icon, Text, TouchableRipple } from 'react-native-paper'
import { SecondaryText } from './SecondaryText'

interface Props {
    readonly leading: ReactNode
    readonly title: string
    readonly description?: string
    readonly accessibilityLabel: string
    readonly onPress: () => void
    readonly style?: StyleProp<ViewStyle>
}

/** Shows the current choice and opens the list of options. */
export function DropdownButton({
    leading,
    title,
    description,
    accessibilityLabel,
    onPress,
    style,
}: Props): ReactNode {
    return (
        <TouchableRipple
            borderless
            role="button"
            aria-label={accessibilityLabel}
            accessibilityHint={description}
            onPress={onPress}
            style={[styles.button, style]}
        >
            <View style={[styles.row, styles.content]}>
                {leading}
                <View style={styles.shrink}>
                    <View style={styles.row}>
                        <Text
                            variant="titleMedium"
                            numberOfLines={1}
                            maxFontSizeMultiplier={1.5}
                            style={styles.shrink}
                        >
                            {title}
                        </Text>
                        <Icon source="menu-down" size={24} />
                    </View>
                    {description !== undefined && (
                        <SecondaryText>{description}</SecondaryText>
                    )}
                </View>
            </View>
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    button: { minHeight: 48, justifyContent: 'center', borderRadius: 12 },
    row: { flexDirection: 'row', alignItems: 'center' },
    content: { gap: 12 },
    shrink: { flexShrink: 1 },
})
