import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Icon, Text } from 'react-native-paper'
import { ActionButton } from '../../components/ActionButton'
import { usePremiumGate } from '../../context/PremiumProvider'
import { useSavePoint } from '../../hooks/useSavePoint'
import type { Scanner } from '../../hooks/useScanner'
import { useAppTheme } from '../../theme/theme'
import { TABULAR_FIGURES } from '../../theme/typography'

/** The window width, at a font scale of 1, that both full labels need to stay on one line. */
const MIN_WIDTH_FOR_FULL_LABELS = 355

interface Props {
    readonly scanner: Scanner
}

/** The premium actions. A badge on the save button shows the reading that a tap takes. */
export function ScanActions({ scanner: { readout } }: Props): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const savePoint = useSavePoint()
    const { isPremium, openPremiumRoute } = usePremiumGate()
    const { width, fontScale } = useWindowDimensions()
    const isCompact = width / fontScale < MIN_WIDTH_FOR_FULL_LABELS
    const premiumHint = isPremium ? undefined : t('scan.premiumHint')
    const tapLabelKey =
        readout?.tapReading === readout?.live ? 'scan.live' : 'scan.peak'
    const tapLabel = readout
        ? t(tapLabelKey, { strength: readout.tapReading.strength })
        : t('scan.noReading')

    function openCameraSpots(): void {
        openPremiumRoute('/camera-spots')
    }

    function saveTapReading(): void {
        if (readout) {
            savePoint(readout.tapReading)
        }
    }

    return (
        <View style={styles.row}>
            <ActionButton
                variant="tonal"
                icon="camera-outline"
                label={t(
                    isCompact ? 'scan.cameraSpotsShort' : 'scan.cameraSpots',
                )}
                isLocked={!isPremium}
                accessibilityHint={premiumHint}
                onPress={openCameraSpots}
                style={styles.button}
            />
            <ActionButton
                icon="map-marker-plus-outline"
                label={t(isCompact ? 'scan.savePointShort' : 'scan.savePoint')}
                isLocked={!isPremium}
                isDisabled={!readout}
                accessibilityHint={premiumHint ?? tapLabel}
                onPress={saveTapReading}
                style={styles.button}
            />
            {isPremium && readout && (
                <View
                    aria-hidden
                    style={[
                        styles.badge,
                        {
                            backgroundColor: colors.inverseSurface,
                            borderColor: colors.background,
                        },
                    ]}
                >
                    {readout.tapReading.pulsing && (
                        <Icon
                            source="flash"
                            size={12}
                            color={colors.inverseOnSurface}
                        />
                    )}
                    <Text
                        variant="labelSmall"
                        maxFontSizeMultiplier={1.2}
                        style={[
                            TABULAR_FIGURES,
                            { color: colors.inverseOnSurface },
                        ]}
                    >
                        {tapLabel}
                    </Text>
                </View>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 8, marginTop: 14 },
    // The vertical padding keeps a wrapped label below the badge.
    button: {
        flexGrow: 1,
        flexShrink: 1,
        paddingHorizontal: 12,
        paddingVertical: 8,
    },
    badge: {
        position: 'absolute',
        bottom: '100%',
        marginBottom: -9,
        right: 14,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 2,
        borderRadius: 12,
        borderWidth: 2,
        paddingHorizontal: 7,
        pointerEvents: 'none',
    },
})
