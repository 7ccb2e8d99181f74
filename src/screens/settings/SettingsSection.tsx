import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { List } from 'react-native-paper'
import { useAppTheme } from '../../theme/theme'

interface Props {
    readonly title: string
    readonly children: ReactNode
}

export function SettingsSection({ title, children }: Props): ReactNode {
    const { colors, fonts } = useAppTheme()
    return (
        <List.Section style={styles.section}>
            <List.Subheader
                role="heading"
                style={[
                    fonts.labelLarge,
                    styles.title,
                    { color: colors.primary },
                ]}
            >
                {title}
            </List.Subheader>
            {children}
        </List.Section>
    )
}

const styles = StyleSheet.create({
    // The rows' ripples extend over the screen's margins.
    section: { marginHorizontal: -16, marginVertical: 0 },
    title: { paddingVertical: 4 },
})
