import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import {
    GAUGE_CENTER,
    GAUGE_HEIGHT,
    GAUGE_WIDTH,
} from '../../components/gaugeGeometry'
import { SecondaryText } from '../../components/SecondaryText'
import { StrengthMeter } from '../../components/StrengthMeter'
import { getBand, MAX_STRENGTH } from '../../domain/signal/strength'
import { useLayoutSize } from '../../hooks/useLayoutSize'
import type { ScanSharedValues } from '../../hooks/useScanSharedValues'
import { useAppTheme } from '../../theme/theme'
import { TABULAR_FIGURES } from '../../theme/typography'
import { GaugeRings } from './GaugeRings'
import { GaugeScale } from './GaugeScale'

const MIN_SCALE = 0.48
const MAX_SCALE = 1.1
const RING_RADIUS = 94

interface Props extends Pick<ScanSharedValues, 'level' | 'pulseCount'> {
    /** Null when there is no live reading. */
    readonly strength: number | null
    readonly peakStrength: number | null
    readonly isPulsing: boolean
}

/** The main gauge, scaled to the space that the rest of the screen leaves. */
export function ArcGauge({
    level,
    pulseCount,
    strength,
    peakStrength,
    isPulsing,
}: Props): ReactNode {
    const { t } = useTranslation()
    const { colors, signal, signalText, dark } = useAppTheme()
    const { width, height, onLayout } = useLayoutSize()
    const scale = Math.max(
        MIN_SCALE,
        Math.min(width / GAUGE_WIDTH, height / GAUGE_HEIGHT, MAX_SCALE),
    )
    const band = strength === null ? null : getBand(strength)
    // In Metal mode, a possible powered line can have a strength of 0, and must not appear green.
    const colorKey = isPulsing && band === 'low' ? 'wire' : band
    // In light mode, the signal colours have a contrast below 4.5 on the tinted rings.
    const bandTextColor =
        colorKey && dark ? signalText[colorKey] : colors.onSurface

    return (
        <View onLayout={onLayout} style={styles.container}>
            <StrengthMeter
                strength={strength}
                style={[
                    styles.gauge,
                    {
                        width: GAUGE_WIDTH * scale,
                        height: GAUGE_HEIGHT * scale,
                    },
                ]}
            >
                <GaugeScale
                    level={level}
                    color={colorKey ? signal[colorKey] : 'transparent'}
                    peakStrength={peakStrength}
                />
                <View
                    style={[
                        styles.center,
                        {
                            width: 2 * RING_RADIUS * scale,
                            marginTop: (GAUGE_CENTER - RING_RADIUS) * scale,
                        },
                    ]}
                >
                    <GaugeRings
                        pulseCount={pulseCount}
                        color={
                            colorKey && colorKey !== 'low'
                                ? signal[colorKey]
                                : colors.outline
                        }
                    />
                    <Text
                        variant="displayLarge"
                        allowFontScaling={false}
                        style={[
                            TABULAR_FIGURES,
                            { fontSize: 66 * scale, lineHeight: 72 * scale },
                        ]}
                    >
                        {strength ?? '–'}
                    </Text>
                    <Text
                        variant="labelLarge"
                        allowFontScaling={false}
                        style={{ color: bandTextColor }}
                    >
                        {band ? t(`scan.bands.${band}`) : t('scan.noReading')}
                    </Text>
                </View>
                <View style={styles.limits}>
                    {[0, MAX_STRENGTH].map((limit) => (
                        <SecondaryText
                            key={limit}
                            isCentered
                            variant="bodySmall"
                            allowFontScaling={false}
                            style={styles.limit}
                        >
                            {limit}
                        </SecondaryText>
                    ))}
                </View>
            </StrengthMeter>
        </View>
    )
}

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        minHeight: GAUGE_HEIGHT * MIN_SCALE,
        alignItems: 'center',
        justifyContent: 'center',
    },
    gauge: { position: 'absolute', alignItems: 'center' },
    center: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
    limits: {
        position: 'absolute',
        bottom: -4,
        width: '100%',
        flexDirection: 'row',
        justifyContent: 'space-between',
    },
    limit: { width: '25%' },
})
