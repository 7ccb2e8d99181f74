import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { InlineMessage } from '../../components/InlineMessage'
import { PoweredLineLabel } from '../../components/PoweredLineLabel'
import { ScanNotice } from '../../components/ScanNotice'
import type { Scanner } from '../../hooks/useScanner'
import { useScanNoticeType } from '../../hooks/useScanNoticeType'
import { ReadingCard } from './ReadingCard'

/** How far the viewfinder extends behind the rounded corners of the panel below it. */
export const PANEL_OVERLAP = 28

interface Props {
    readonly scanner: Scanner
    readonly errorMessage: string | null
    readonly isFrozen: boolean
}

export function ViewfinderOverlay({
    scanner,
    errorMessage,
    isFrozen,
}: Props): ReactNode {
    const { t } = useTranslation()
    const noticeType = useScanNoticeType(scanner)
    const { readout } = scanner

    return (
        <>
            <View style={[styles.overlay, styles.top]}>
                <ReadingCard scanner={scanner} />
                {(readout?.live.pulsing || readout?.tapReading.pulsing) && (
                    <PoweredLineLabel />
                )}
                {noticeType !== null && noticeType !== 'wireIdle' && (
                    <ScanNotice type={noticeType} />
                )}
            </View>
            <View style={[styles.overlay, styles.bottom]}>
                {errorMessage !== null && <InlineMessage text={errorMessage} />}
                {errorMessage === null && !isFrozen && (
                    <Text variant="labelMedium" style={styles.hint}>
                        {t('camera.framingHint')}
                    </Text>
                )}
            </View>
        </>
    )
}

const styles = StyleSheet.create({
    overlay: { position: 'absolute', left: 16, right: 16, gap: 8 },
    top: { top: 16, pointerEvents: 'box-none' },
    bottom: { bottom: PANEL_OVERLAP + 12, pointerEvents: 'none' },
    hint: {
        alignSelf: 'center',
        overflow: 'hidden',
        borderRadius: 16,
        paddingHorizontal: 12,
        paddingVertical: 8,
        backgroundColor: 'rgba(0, 0, 0, 0.65)',
        color: 'white',
        textAlign: 'center',
    },
})
