import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { ActionButton } from '../../components/ActionButton'
import { LevelBar } from '../../components/LevelBar'
import { Panel } from '../../components/Panel'
import { ScanNotice } from '../../components/ScanNotice'
import { SecondaryText } from '../../components/SecondaryText'
import type { SensorSignal } from '../../domain/signal/pinpoint/sensorSignal'
import { useFormatters } from '../../hooks/useFormatters'
import type { Scanner } from '../../hooks/useScanner'
import { useAppTheme } from '../../theme/theme'
import { TABULAR_FIGURES } from '../../theme/typography'

interface Props {
    readonly scanner: Scanner<SensorSignal>
    readonly onZero: () => void
}

export function SensorSignalPanel({ scanner, onZero }: Props): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const { formatMicrotesla } = useFormatters()
    if (scanner.fault) {
        return <ScanNotice type={scanner.fault} />
    }

    const { level = 0, changeUt = null } = scanner.readout?.output ?? {}
    return (
        <Panel style={styles.panel}>
            <View style={styles.meter}>
                <View accessible style={styles.texts}>
                    <SecondaryText>
                        {t('pinpoint.sensorPosition.signal')}
                    </SecondaryText>
                    <Text variant="titleMedium" style={TABULAR_FIGURES}>
                        {changeUt === null
                            ? t('pinpoint.phases.zeroing.title')
                            : formatMicrotesla(changeUt)}
                    </Text>
                </View>
                <LevelBar
                    level={scanner.level}
                    value={level}
                    label={t('pinpoint.level')}
                    color={colors.primary}
                />
            </View>
            <ActionButton
                variant="text"
                label={t('pinpoint.zero')}
                accessibilityHint={t('pinpoint.zeroHint')}
                onPress={onZero}
            />
        </Panel>
    )
}

const styles = StyleSheet.create({
    panel: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingVertical: 12,
        paddingRight: 8,
    },
    meter: { flex: 1, gap: 8 },
    texts: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
    },
})
