import { range } from 'd3-array'
import { useEffect, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
    cancelAnimation,
    Easing,
    ReduceMotion,
    useAnimatedProps,
    useAnimatedStyle,
    useDerivedValue,
    useSharedValue,
    withRepeat,
    withTiming,
} from 'react-native-reanimated'
import Svg, { Circle, Polygon } from 'react-native-svg'
import { READOUT_INTERVAL_MS } from '../../operations/scanSession'
import { useAppTheme } from '../../theme/theme'

/** The side of the square view box, whose origin is the ring's centre. */
const VIEW_SIZE = 268
const RING_WIDTH = 12
const RING_RADIUS = (VIEW_SIZE - RING_WIDTH) / 2
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS
const LOOP_DURATION_MS = 5000
/** The position on the figure-eight at which the phone starts, and stays with reduced motion. */
const START_ANGLE = 0.8

const AnimatedCircle = Animated.createAnimatedComponent(Circle)

function computeFigureEightPoint(angle: number): [x: number, y: number] {
    'worklet'
    return [76 * Math.sin(angle), -18 - 32 * Math.sin(2 * angle)]
}

const FIGURE_EIGHT_POINTS = range(0, 2 * Math.PI, 0.05)
    .map(computeFigureEightPoint)
    .join(' ')

interface Props {
    readonly size: number
    /** From 0 to 1. */
    readonly progress: number
    /** The text below the figure-eight. */
    readonly children: ReactNode
}

/** A progress ring around a phone that travels a figure-eight. */
export function CalibrationRing({
    size,
    progress,
    children,
}: Props): ReactNode {
    const { colors } = useAppTheme()
    const angle = useSharedValue(START_ANGLE)
    const easedProgress = useDerivedValue(() =>
        withTiming(progress, {
            duration: READOUT_INTERVAL_MS,
            easing: Easing.linear,
            reduceMotion: ReduceMotion.Never,
        }),
    )
    const ringProps = useAnimatedProps(() => ({
        strokeDashoffset: CIRCUMFERENCE * (1 - easedProgress.get()),
    }))
    const phoneStyle = useAnimatedStyle(() => {
        const [translateX, translateY] = computeFigureEightPoint(angle.get())
        return {
            transform: [
                { scale: size / VIEW_SIZE },
                { translateX },
                { translateY },
                { rotate: `${translateX / 3}deg` },
            ],
        }
    })

    useEffect(() => {
        angle.set(
            withRepeat(
                withTiming(START_ANGLE + 2 * Math.PI, {
                    duration: LOOP_DURATION_MS,
                    easing: Easing.linear,
                }),
                -1,
            ),
        )
        return () => {
            cancelAnimation(angle)
        }
    }, [angle])

    return (
        <View style={[styles.ring, { width: size, height: size }]}>
            <Svg
                width={size}
                height={size}
                viewBox={[
                    -VIEW_SIZE / 2,
                    -VIEW_SIZE / 2,
                    VIEW_SIZE,
                    VIEW_SIZE,
                ].join(' ')}
                style={StyleSheet.absoluteFill}
            >
                <Circle
                    r={RING_RADIUS}
                    fill={colors.surfaceContainerLow}
                    stroke={colors.surfaceContainerHighest}
                    strokeWidth={RING_WIDTH}
                />
                <AnimatedCircle
                    animatedProps={ringProps}
                    r={RING_RADIUS}
                    transform="rotate(-90)"
                    fill="none"
                    stroke={colors.primary}
                    strokeWidth={RING_WIDTH}
                    strokeLinecap="round"
                    strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
                />
                <Polygon
                    points={FIGURE_EIGHT_POINTS}
                    fill="none"
                    stroke={colors.outline}
                    strokeWidth={3}
                    strokeLinecap="round"
                    strokeDasharray={[1, 8]}
                />
            </Svg>
            <Animated.View
                style={[
                    styles.phone,
                    {
                        backgroundColor: colors.primaryContainer,
                        borderColor: colors.primary,
                    },
                    phoneStyle,
                ]}
            >
                <View
                    style={[
                        styles.speaker,
                        { backgroundColor: colors.primary },
                    ]}
                />
            </Animated.View>
            <View style={styles.caption}>{children}</View>
        </View>
    )
}

const styles = StyleSheet.create({
    ring: { alignItems: 'center', justifyContent: 'center' },
    phone: {
        width: 38,
        height: 62,
        alignItems: 'center',
        borderRadius: 10,
        borderWidth: 2.5,
    },
    speaker: { width: 10, height: 3, marginTop: 4, borderRadius: 2 },
    caption: { position: 'absolute', top: '66%' },
})
