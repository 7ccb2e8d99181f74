import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { IconCircle, type IconTone } from './IconCircle'
import { SecondaryText } from './SecondaryText'

interface Props {
    readonly icon: string
    readonly tone?: IconTone
    readonly title: string
    readonly description: string
}

/** An icon in a circle beside a title and its explanation. */
export function FeatureRow({
    icon,
    tone,
    title,
    description,
}: Props): ReactNode {
    return (
        <View accessible style={styles.row}>
            <IconCircle icon={icon} tone={tone} />
            <View style={styles.text}>
                <Text variant="titleMedium">{title}</Text>
                <SecondaryText>{description}</SecondaryText>
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
    text: { flex: 1 },
})
