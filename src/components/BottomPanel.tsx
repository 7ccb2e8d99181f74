import type { ReactNode } from 'react'
import { StyleSheet, type ViewProps } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Panel } from './Panel'

/** A sheet at the bottom edge of a `Screen` that has `isEdgeToEdge`. */
export function BottomPanel({
    style,
    ...viewProps
}: Readonly<ViewProps>): ReactNode {
    const insets = useSafeAreaInsets()
    return (
        <Panel
            style={[styles.panel, { paddingBottom: insets.bottom + 12 }, style]}
            {...viewProps}
        />
    )
}

const styles = StyleSheet.create({
    panel: {
        gap: 12,
        borderRadius: 28,
        borderBottomLeftRadius: 0,
        borderBottomRightRadius: 0,
    },
})
