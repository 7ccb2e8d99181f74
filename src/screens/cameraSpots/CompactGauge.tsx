import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Text } from 'react-native-paper'
import type { DerivedValue } from 'react-native-reanimated'
import Svg from 'react-native-svg'
import { GaugeArc } from '../../components/GaugeArc'
import {
    GAUGE_CENTER,
    GAUGE_HEIGHT,
    GAUGE_VIEW_BOX,
    GAUGE_WIDTH,
} from '../../components/gaugeGeometry'
import { StrengthMeter } from '../../components/StrengthMeter'
import { getBand } from '../../domain/signal/strength'
import { useEasedLevel } from '../../hooks/useEasedLevel'
import { useAppTheme } from '../../theme/theme'
import { TABULAR_FIGURES } from '../../theme/typography'

const SCALE = 0.22

interface Props {
    readonly level: DerivedValue<number>
    /** Null when there is no live reading. */
    readonly strength: number | null
}

export function CompactGauge({ level, strength }: Props): ReactNode {
    const { signal } = useAppTheme()
    const easedLevel = useEasedLevel(level)
    const color = strength === null ? 'transparent' : signal[getBand(strength)]

    return (
        <StrengthMeter strength={strength}>
            <Svg
                width={GAUGE_WIDTH * SCALE}
                height={GAUGE_HEIGHT * SCALE}
                viewBox={GAUGE_VIEW_BOX}
            >
                <GaugeArc level={easedLevel} color={color} strokeWidth={28} />
            </Svg>
            <Text
                variant="headlineSmall"
                allowFontScaling={false}
                style={styles.value}
            >
                {strength ?? '–'}
            </Text>
        </StrengthMeter>
    )
}

const styles = StyleSheet.create({
    value: {
        ...TABULAR_FIGURES,
        position: 'absolute',
        top: GAUGE_CENTER * SCALE - 14,
        width: GAUGE_WIDTH * SCALE,
        fontSize: 20,
        textAlign: 'center',
    },
})
