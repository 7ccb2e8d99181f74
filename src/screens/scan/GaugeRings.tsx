import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
    Easing,
    useAnimatedReaction,
    useAnimatedStyle,
    useSharedValue,
    withSequence,
    withTiming,
    type DerivedValue,
} from 'react-native-reanimated'

const RING_SCALES = [1, 0.81, 0.62]
const PULSE_SCALE = 1.06

interface Props {
    readonly pulseCount: DerivedValue<number>
    readonly color: string
}

/** Concentric discs that fill their parent and pulse with each beep. */
export function GaugeRings({ pulseCount, color }: Props): ReactNode {
    const pulseScale = useSharedValue(1)
    const pulseStyle = useAnimatedStyle(() => ({
        transform: [{ scale: pulseScale.get() }],
    }))

    useAnimatedReaction(
        () => pulseCount.get(),
        (_count, previousCount) => {
            if (previousCount === null) {
                return
            }
            pulseScale.set(
                withSequence(
                    withTiming(PULSE_SCALE, { duration: 40 }),
                    withTiming(1, {
                        duration: 320,
                        easing: Easing.out(Easing.cubic),
                    }),
                ),
            )
        },
    )

    return (
        <Animated.View style={[StyleSheet.absoluteFill, pulseStyle]}>
            {RING_SCALES.map((scale) => (
                <View
                    key={scale}
                    testID="gauge-ring"
                    style={[
                        styles.ring,
                        { backgroundColor: color, transform: [{ scale }] },
                    ]}
                />
            ))}
        </Animated.View>
    )
}

const styles = StyleSheet.create({
    ring: {
        position: 'absolute',
        inset: 0,
        borderRadius: '50%',
        opacity: 0.06,
    },
})
