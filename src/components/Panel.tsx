import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { useAppTheme } from '../theme/theme'

/** A filled card. */
export function Panel({ style, ...viewProps }: Readonly<ViewProps>): ReactNode {
    const { colors } = useAppTheme()
    return (
        <View
            style={[
                styles.panel,
                { backgroundColor: colors.surfaceContainer },
                style,
            ]}
            {...viewProps}
        />
    )
}

const styles = StyleSheet.create({
    panel: { borderRadius: 16, padding: 16 },
})
