import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { IconCircle, type IconTone } from './IconCircle'
import { SecondaryText } from './SecondaryText'

interface Props {
    readonly icon: string
    readonly tone?: IconTone
    readonly title: string
    readonly description: string
    /** The buttons for the next action. */
    readonly children?: ReactNode
}

/** Fills its parent with an empty or error state: an icon, what happened and the next action. */
export function StatusMessage({
    icon,
    tone = 'neutral',
    title,
    description,
    children,
}: Props): ReactNode {
    return (
        <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
        >
            <IconCircle icon={icon} tone={tone} size={104} />
            <Text role="heading" variant="headlineSmall" style={styles.title}>
                {title}
            </Text>
            <SecondaryText isCentered style={styles.description}>
                {description}
            </SecondaryText>
            <View style={styles.actions}>{children}</View>
        </ScrollView>
    )
}

const styles = StyleSheet.create({
    content: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        padding: 24,
    },
    title: { marginTop: 20, textAlign: 'center' },
    description: { maxWidth: 320, marginTop: 8 },
    actions: { minWidth: 144, maxWidth: '100%', gap: 8, marginTop: 24 },
})
