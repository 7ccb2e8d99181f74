import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, Text } from 'react-native-paper'
import { useAnnouncement } from '../hooks/useAnnouncement'
import { useAppTheme } from '../theme/theme'

/** The label of a pulsing reading. A screen reader announces it when it mounts. */
export function PoweredLineLabel(): ReactNode {
    const { t } = useTranslation()
    const { signal, onSignal } = useAppTheme()
    const label = t('scan.poweredLine')
    useAnnouncement(label)

    return (
        <View style={[styles.pill, { backgroundColor: signal.wire }]}>
            <Icon source="flash" size={18} color={onSignal.wire} />
            <Text
                variant="titleSmall"
                maxFontSizeMultiplier={1.3}
                style={[styles.label, { color: onSignal.wire }]}
            >
                {label}
            </Text>
        </View>
    )
}

const styles = StyleSheet.create({
    pill: {
        minHeight: 36,
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'center',
        gap: 6,
        borderRadius: 18,
        paddingLeft: 10,
        paddingRight: 14,
        paddingVertical: 4,
    },
    label: { flexShrink: 1, lineHeight: 18 },
})
