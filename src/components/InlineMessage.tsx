import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text } from 'react-native-paper'
import { useAnnouncement } from '../hooks/useAnnouncement'
import { useAppTheme } from '../theme/theme'

interface Props {
    readonly text: string
    readonly tone?: 'error' | 'info'
    readonly icon?: string
    /** A trailing text button. */
    readonly children?: ReactNode
}

/** A banner inside a screen's content. */
export function InlineMessage({
    text,
    tone = 'error',
    icon,
    children,
}: Props): ReactNode {
    const { colors } = useAppTheme()
    const [backgroundColor, color, defaultIcon] = {
        error: [
            colors.errorContainer,
            colors.onErrorContainer,
            'alert-circle-outline',
        ],
        info: [
            colors.secondaryContainer,
            colors.onSecondaryContainer,
            'information-outline',
        ],
    }[tone]
    useAnnouncement(text)

    return (
        <View style={[styles.banner, { backgroundColor }]}>
            <Icon source={icon ?? defaultIcon} size={20} color={color} />
            <Text
                role="alert"
                variant="bodyMedium"
                style={[styles.text, { color }]}
            >
                {text}
            </Text>
            {children}
        </View>
    )
}

const styles = StyleSheet.create({
    banner: {
        minHeight: 48,
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: 16,
        paddingLeft: 16,
    },
    text: { flex: 1, paddingHorizontal: 12, paddingVertical: 10 },
})
