import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text } from 'react-native-paper'
import { IconCircle } from '../../components/IconCircle'
import { Panel } from '../../components/Panel'
import { Screen } from '../../components/Screen'
import { SecondaryText } from '../../components/SecondaryText'
import { useAppTheme } from '../../theme/theme'

interface Props {
    readonly title: string
    readonly icon: string
    readonly headline: string
    readonly summary: string
    readonly sections: { icon: string; title: string; body: string }[]
    /** Follows the last section. */
    readonly children?: ReactNode
}

export function LegalDocument({
    title,
    icon,
    headline,
    summary,
    sections,
    children,
}: Props): ReactNode {
    const { colors } = useAppTheme()

    return (
        <Screen isScrollable title={title} contentStyle={styles.content}>
            <View style={styles.introduction}>
                <IconCircle icon={icon} size={72} />
                <Text
                    role="heading"
                    variant="titleLarge"
                    style={styles.headline}
                >
                    {headline}
                </Text>
                <SecondaryText isCentered>{summary}</SecondaryText>
            </View>
            {sections.map((section) => (
                <Panel key={section.title} style={styles.section}>
                    <View style={styles.sectionHeader}>
                        <Icon
                            source={section.icon}
                            size={20}
                            color={colors.primary}
                        />
                        <Text
                            role="heading"
                            variant="titleMedium"
                            style={styles.sectionTitle}
                        >
                            {section.title}
                        </Text>
                    </View>
                    <SecondaryText>{section.body}</SecondaryText>
                </Panel>
            ))}
            {children}
        </Screen>
    )
}

const styles = StyleSheet.create({
    content: { gap: 12 },
    introduction: { alignItems: 'center', gap: 8, paddingVertical: 12 },
    headline: { marginTop: 8, textAlign: 'center' },
    section: { gap: 8 },
    sectionHeader: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    sectionTitle: { flex: 1 },
})
