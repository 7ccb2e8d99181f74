import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { Disclaimer } from '../../components/Disclaimer'
import { MuteButton } from '../../components/MuteButton'

interface Props {
    readonly canSave: boolean
    readonly onZero: () => void
    readonly onSave: () => void
}

export function PinpointActions({ canSave, onZero, onSave }: Props): ReactNode {
    const { t } = useTranslation()

    return (
        <>
            <View style={styles.row}>
                <MuteButton isTonal />
                <ActionButton
                    variant="tonal"
                    label={t('pinpoint.zero')}
                    accessibilityHint={t('pinpoint.zeroHint')}
                    onPress={onZero}
                />
                <ActionButton
                    icon="map-marker-plus-outline"
                    label={t('scan.savePoint')}
                    isDisabled={!canSave}
                    onPress={onSave}
                    style={styles.saveButton}
                />
            </View>
            <Disclaimer />
        </>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    saveButton: { flex: 1 },
})
