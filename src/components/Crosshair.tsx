import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
    useAnimatedStyle,
    useReducedMotion,
    type DerivedValue,
} from 'react-native-reanimated'
import Svg, { Circle, Path } from 'react-native-svg'
import type {
    CanvasPosition,
    CanvasSize,
} from '../domain/geometry/canvasLayout'
import { MAX_STRENGTH } from '../domain/signal/strength'
import { useEasedLevel } from '../hooks/useEasedLevel'
import {
    createArrowPath,
    createGuidePath,
    type VerticalRange,
} from './crosshairGeometry'

const HALO_DIAMETER = 360
const HALO_SCALES = [1, 0.75, 0.5, 0.25]
const MIN_HALO_SCALE = 0.45

interface Props {
    readonly size: CanvasSize
    readonly center: CanvasPosition
    /** The rows without content, in which the guide lines are drawn. */
    readonly guideRange: VerticalRange
    /** From 0 to 100. The halo grows with it. */
    readonly level: DerivedValue<number>
    readonly color: string
}

/** A target over the sensor, and arrows in line with it at the screen's four edges. */
export function Crosshair({
    size,
    center,
    guideRange,
    level,
    color,
}: Props): ReactNode {
    const isMotionReduced = useReducedMotion()
    const easedLevel = useEasedLevel(level)
    const haloStyle = useAnimatedStyle(() => {
        const growth = isMotionReduced ? 0 : easedLevel.get() / MAX_STRENGTH
        return {
            transform: [
                { scale: MIN_HALO_SCALE + (1 - MIN_HALO_SCALE) * growth },
            ],
        }
    })

    return (
        <View testID="crosshair" style={styles.overlay}>
            <Animated.View
                style={[
                    styles.halo,
                    { left: center.x, top: center.y },
                    haloStyle,
                ]}
            >
                {HALO_SCALES.map((scale) => (
                    <View
                        key={scale}
                        style={[
                            styles.disc,
                            { backgroundColor: color, transform: [{ scale }] },
                        ]}
                    />
                ))}
            </Animated.View>
            <Svg {...size} style={StyleSheet.absoluteFill}>
                <Path
                    d={createGuidePath(size, center, guideRange)}
                    stroke={color}
                    strokeWidth={1.5}
                />
                <Path d={createArrowPath(size, center)} fill={color} />
                <Circle
                    cx={center.x}
                    cy={center.y}
                    r={22}
                    fill="none"
                    stroke={color}
                    strokeWidth={4}
                />
                <Circle cx={center.x} cy={center.y} r={6} fill={color} />
            </Svg>
        </View>
    )
}

const styles = StyleSheet.create({
    overlay: {
        position: 'absolute',
        inset: 0,
        overflow: 'hidden',
        pointerEvents: 'none',
    },
    halo: {
        position: 'absolute',
        width: HALO_DIAMETER,
        height: HALO_DIAMETER,
        margin: -HALO_DIAMETER / 2,
    },
    disc: {
        position: 'absolute',
        inset: 0,
        borderRadius: HALO_DIAMETER / 2,
        opacity: 0.07,
    },
})
