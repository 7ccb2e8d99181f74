import { useRouter } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Disclaimer } from '../../components/Disclaimer'
import { IconAction } from '../../components/IconAction'
import { Panel } from '../../components/Panel'
import { PoweredLineLabel } from '../../components/PoweredLineLabel'
import { SCAN_NOTICE_MIN_HEIGHT, ScanNotice } from '../../components/ScanNotice'
import { getBand } from '../../domain/signal/strength'
import { useScanner } from '../../hooks/useScanner'
import { useScanNoticeType } from '../../hooks/useScanNoticeType'
import { useAppTheme } from '../../theme/theme'
import { ArcGauge } from './ArcGauge'
import { ModeSelector } from './ModeSelector'
import { ScanActions } from './ScanActions'
import { ScanChips } from './ScanChips'
import { ScanFigures } from './ScanFigures'
import { StrengthGraph } from './StrengthGraph'

/** The label replaces the chips and a notice replaces the figures, so that neither moves the layout. */
export function LiveScanner(): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const router = useRouter()
    const scanner = useScanner()
    const noticeType = useScanNoticeType(scanner)
    const { readout, level, trace, pulseCount, clearPeak } = scanner
    const strength = readout?.live.strength ?? null
    const isPulsing = readout?.live.pulsing ?? false
    const heldPeak = readout?.heldPeak ?? null

    return (
        <>
            <ScrollView
                alwaysBounceVertical={false}
                contentContainerStyle={styles.content}
            >
                <ModeSelector />
                <View style={styles.gauge}>
                    <ArcGauge
                        level={level}
                        pulseCount={pulseCount}
                        strength={strength}
                        peakStrength={heldPeak?.strength ?? null}
                        isPulsing={isPulsing}
                    />
                    <View style={styles.tipsButton}>
                        <IconAction
                            icon="help-circle-outline"
                            iconColor={colors.onSurfaceVariant}
                            label={t('tips.title')}
                            onPress={() => {
                                router.navigate('/tips')
                            }}
                        />
                    </View>
                </View>
                <View style={styles.chips}>
                    {isPulsing ? (
                        <PoweredLineLabel />
                    ) : (
                        <ScanChips
                            heldPeak={heldPeak}
                            onDismissPeak={clearPeak}
                        />
                    )}
                </View>
                <Panel style={styles.card}>
                    <View style={styles.figures}>
                        {noticeType ? (
                            <ScanNotice type={noticeType} />
                        ) : (
                            <ScanFigures readout={readout} />
                        )}
                    </View>
                    <StrengthGraph
                        level={level}
                        trace={trace}
                        band={strength === null ? null : getBand(strength)}
                    />
                </Panel>
            </ScrollView>
            <View style={styles.footer}>
                <ScanActions scanner={scanner} />
                <Disclaimer />
            </View>
        </>
    )
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, paddingHorizontal: 16 },
    gauge: { flexGrow: 2, paddingTop: 8 },
    tipsButton: { position: 'absolute', top: 4, right: -12 },
    chips: {
        minHeight: 52,
        paddingVertical: 2,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
    },
    card: { flexGrow: 1, padding: 6 },
    figures: { minHeight: SCAN_NOTICE_MIN_HEIGHT, justifyContent: 'center' },
    footer: { gap: 8, paddingHorizontal: 16, paddingBottom: 8 },
})
