import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text } from 'react-native-paper'
import { SecondaryText } from '../../components/SecondaryText'
import { useAppTheme } from '../../theme/theme'

export interface SettingsRowProps {
    readonly icon: string
    readonly title: string
    readonly description?: string
    readonly isDestructive?: boolean
}

interface Props extends SettingsRowProps {
    /** Moves `children` to a line of their own if they do not fit beside the title. */
    readonly canWrap?: boolean
    readonly children?: ReactNode
}

/** The layout of a settings row: an icon, a title and a trailing control. */
export function SettingsRow({
    icon,
    title,
    description,
    isDestructive,
    canWrap,
    children,
}: Props): ReactNode {
    const { colors } = useAppTheme()
    return (
        <View style={[styles.row, canWrap && styles.wrapping]}>
            <Icon
                source={icon}
                size={24}
                color={isDestructive ? colors.error : colors.onSurfaceVariant}
            />
            <View style={styles.text}>
                <Text
                    variant="titleMedium"
                    style={isDestructive && { color: colors.error }}
                >
                    {title}
                </Text>
                {description !== undefined && (
                    <SecondaryText>{description}</SecondaryText>
                )}
            </View>
            {children}
        </View>
    )
}

const styles = StyleSheet.create({
    row: {
        minHeight: 52,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'flex-end',
        columnGap: 16,
        rowGap: 8,
        paddingHorizontal: 16,
        paddingVertical: 8,
    },
    wrapping: { flexWrap: 'wrap' },
    // The text takes the free space, so a growing control fills only a line of its own.
    text: { flexGrow: 1000, flexShrink: 1 },
})
