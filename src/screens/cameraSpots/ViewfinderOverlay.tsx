import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { InlineMessage } from '../../components/InlineMessage'
import { PoweredLineLabel } from '../../components/PoweredLineLabel'
import { ScanNotice } from '../../components/ScanNotice'
import type { Scanner } from '../../hooks/useScanner'
import { useScanNoticeType } from '../../hooks/useScanNoticeType'
import { ReadingCard } from './ReadingCard'
import type { SpotDraft } from './useSpotDraft'

/** How far the viewfinder extends behind the rounded corners of the panel below it. */
export const PANEL_OVERLAP = 28

function selectHint(
    draft: SpotDraft,
): 'framing' | 'capturing' | 'distances' | null {
    if (!draft.snapshot) {
        return draft.isBusy ? 'capturing' : 'framing'
    }
    return draft.wallStartCornerId === undefined ? null : 'distances'
}

interface Props {
    readonly scanner: Scanner
    readonly draft: SpotDraft
    readonly shutterButton: ReactNode
}

/** The gauge at one edge of the viewfinder, and the hints at the other. A tap on the gauge swaps them. */
export function ViewfinderOverlay({
    scanner,
    draft,
    shutterButton,
}: Props): ReactNode {
    const { t } = useTranslation()
    const noticeType = useScanNoticeType(scanner)
    const [isReversed, setIsReversed] = useState(false)
    const { readout } = scanner
    const hint = selectHint(draft)

    return (
        <View style={[styles.overlay, isReversed && styles.reversed]}>
            <Pressable
                accessible={false}
                tabIndex={-1}
                onPress={() => {
                    setIsReversed(!isReversed)
                }}
                style={styles.readings}
            >
                <ReadingCard
                    scanner={scanner}
                    isFrozen={draft.snapshot !== null}
                />
                {(readout?.live.pulsing || readout?.tapReading.pulsing) && (
                    <PoweredLineLabel />
                )}
                {noticeType !== null && noticeType !== 'wireIdle' && (
                    <ScanNotice type={noticeType} />
                )}
            </Pressable>
            <View style={styles.hintRow}>
                <View style={styles.message}>
                    {draft.errorMessage !== null && (
                        <InlineMessage text={draft.errorMessage} />
                    )}
                    {draft.errorMessage === null && hint !== null && (
                        <Text
                            variant="labelMedium"
                            maxFontSizeMultiplier={1.3}
                            style={styles.hint}
                        >
                            {t(`camera.hints.${hint}`)}
                        </Text>
                    )}
                </View>
                {shutterButton}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    overlay: {
        ...StyleSheet.absoluteFill,
        bottom: PANEL_OVERLAP,
        justifyContent: 'space-between',
        paddingHorizontal: 16,
        paddingVertical: 12,
        pointerEvents: 'box-none',
    },
    reversed: { flexDirection: 'column-reverse' },
    readings: { gap: 8 },
    hintRow: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        pointerEvents: 'box-none',
    },
    message: { flex: 1, pointerEvents: 'none' },
    hint: {
        overflow: 'hidden',
        borderRadius: 16,
        padding: 12,
        backgroundColor: 'rgba(0, 0, 0, 0.65)',
        color: 'white',
    },
})
