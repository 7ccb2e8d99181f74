import { useId, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { ZoomIn } from 'react-native-reanimated'
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg'
import { getBand } from '../domain/signal/strength'
import { SIGNAL_COLORS } from '../theme/signalColors'
import { BoltBadge } from './BoltBadge'
import { CanvasText } from './CanvasText'

const MAX_GLOW_RADIUS = 64
const MIN_GLOW_RADIUS = 32
const CORE_RADIUS = 17

/** A reading at a position on a photo, given as fractions of the photo's width and height. */
export interface Spot {
    screenX: number
    screenY: number
    strength: number
    pulsing: boolean
}

interface Props {
    readonly spot: Spot
    /** 1 suits a photo that fills the screen. */
    readonly scale?: number
}

/** A glow that grows in at `spot`. Its parent must have the bounds of the photo. */
export function HeatSpot({ spot, scale = 1 }: Props): ReactNode {
    const gradientId = useId()
    // A photo does not follow the colour scheme, and the lighter colours show better on it.
    const color = SIGNAL_COLORS.dark.signal[getBand(spot.strength)]
    const glowRadius =
        MIN_GLOW_RADIUS +
        ((MAX_GLOW_RADIUS - MIN_GLOW_RADIUS) * spot.strength) / 100
    const extent = 2 * MAX_GLOW_RADIUS
    const size = extent * scale

    return (
        <Animated.View
            testID="heat-spot"
            entering={ZoomIn}
            style={[
                styles.spot,
                {
                    left: `${spot.screenX * 100}%`,
                    top: `${spot.screenY * 100}%`,
                    marginLeft: -size / 2,
                    marginTop: -size / 2,
                },
            ]}
        >
            <Svg
                width={size}
                height={size}
                viewBox={`${-MAX_GLOW_RADIUS} ${-MAX_GLOW_RADIUS} ${extent} ${extent}`}
            >
                <Defs>
                    <RadialGradient id={gradientId}>
                        <Stop
                            offset={0.3}
                            stopColor={color}
                            stopOpacity={0.9}
                        />
                        <Stop offset={1} stopColor={color} stopOpacity={0} />
                    </RadialGradient>
                </Defs>
                <Circle r={glowRadius} fill={`url(#${gradientId})`} />
                <Circle
                    r={CORE_RADIUS}
                    fill="black"
                    fillOpacity={0.7}
                    stroke="white"
                    strokeWidth={2}
                />
                <CanvasText isBold fontSize={14} fill="white">
                    {spot.strength}
                </CanvasText>
                {spot.pulsing && <BoltBadge offset={CORE_RADIUS - 3} />}
            </Svg>
        </Animated.View>
    )
}

const styles = StyleSheet.create({
    spot: { position: 'absolute', pointerEvents: 'none' },
})
