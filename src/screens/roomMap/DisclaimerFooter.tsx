import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Disclaimer } from '../../components/Disclaimer'

export function DisclaimerFooter(): ReactNode {
    const insets = useSafeAreaInsets()
    return (
        <View style={[styles.footer, { marginBottom: insets.bottom }]}>
            <Disclaimer />
        </View>
    )
}

const styles = StyleSheet.create({
    footer: { paddingHorizontal: 16, paddingVertical: 12 },
})
