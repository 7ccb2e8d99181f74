import { range } from 'd3-array'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, {
    useAnimatedProps,
    type DerivedValue,
} from 'react-native-reanimated'
import Svg, { Circle, Path } from 'react-native-svg'
import { ARC_RADIUS, GaugeArc } from '../../components/GaugeArc'
import {
    computeGaugePoint,
    createArcPath,
    GAUGE_VIEW_BOX,
} from '../../components/gaugeGeometry'
import { useEasedLevel } from '../../hooks/useEasedLevel'
import { useAppTheme } from '../../theme/theme'
import { BAND_RANGES } from './bandRanges'

const BAND_RADIUS = 146
const BAND_GAP = 0.6
const TICK_STEP = 2
const TICK_PATHS = range(0, 101, TICK_STEP).map((level) => {
    const start = computeGaugePoint(level, 114)
    const end = computeGaugePoint(level, level % 10 === 0 ? 104 : 109)
    return `M${start.x.toFixed(1)} ${start.y.toFixed(1)}L${end.x.toFixed(1)} ${end.y.toFixed(1)}`
})

const AnimatedPath = Animated.createAnimatedComponent(Path)

interface Props {
    readonly level: DerivedValue<number>
    readonly color: string
    readonly peakStrength: number | null
}

/** The gauge's arcs and ticks. A change redraws a whole `Svg`, so the static parts have their own. */
export function GaugeScale({ level, color, peakStrength }: Props): ReactNode {
    const { colors, signal } = useAppTheme()
    const easedLevel = useEasedLevel(level)
    const activeTickProps = useAnimatedProps(() => ({
        d: TICK_PATHS.slice(
            0,
            Math.floor(easedLevel.get() / TICK_STEP) + 1,
        ).join(''),
    }))
    const peakPoint = peakStrength
        ? computeGaugePoint(peakStrength, ARC_RADIUS)
        : null

    return (
        <>
            <Svg viewBox={GAUGE_VIEW_BOX} style={styles.layer}>
                {BAND_RANGES.map(({ band, min, max }) => (
                    <Path
                        key={band}
                        d={createArcPath(
                            min + BAND_GAP,
                            max - BAND_GAP,
                            BAND_RADIUS,
                        )}
                        fill="none"
                        stroke={signal[band]}
                        strokeWidth={3}
                        strokeLinecap="round"
                    />
                ))}
                <Path
                    d={TICK_PATHS.join('')}
                    stroke={colors.outlineVariant}
                    strokeWidth={1.5}
                    strokeLinecap="round"
                />
            </Svg>
            <Svg viewBox={GAUGE_VIEW_BOX} style={styles.layer}>
                <GaugeArc level={easedLevel} color={color} strokeWidth={14} />
                <AnimatedPath
                    animatedProps={activeTickProps}
                    stroke={color}
                    strokeWidth={1.5}
                    strokeLinecap="round"
                />
                {peakPoint && (
                    <Circle
                        cx={peakPoint.x}
                        cy={peakPoint.y}
                        r={4}
                        fill={colors.onSurface}
                    />
                )}
            </Svg>
        </>
    )
}

const styles = StyleSheet.create({
    layer: { position: 'absolute', width: '100%', height: '100%' },
})
