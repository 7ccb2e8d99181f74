import { useId, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import Animated, {
    Easing,
    useAnimatedProps,
    useAnimatedReaction,
    useAnimatedStyle,
    useDerivedValue,
    useReducedMotion,
    useSharedValue,
    withTiming,
    type DerivedValue,
} from 'react-native-reanimated'
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg'
import {
    createMarkerPath,
    createTracePaths,
    TRACE_DURATION_MS,
    type TracePoint,
} from '../domain/signal/trace'
import { useLayoutSize } from '../hooks/useLayoutSize'
import { useAppTheme } from '../theme/theme'

/** The space above and below the plot, which keeps the line's width from being clipped. */
export const GRAPH_INSET = 2
const MARKER_ROW_HEIGHT = 16

const AnimatedPath = Animated.createAnimatedComponent(Path)

interface Props {
    readonly trace: DerivedValue<TracePoint[]>
    /** The value at the top edge, unless the trace has a higher one. */
    readonly minRange: number
    /** The line's colour, from the bottom (`offset` 0) to the top (`offset` 1). */
    readonly colorStops: readonly { offset: number; color: string }[]
    /** The times, on the sensor's clock, to mark with a triangle above the line. */
    readonly markerTimestampsMs?: readonly number[]
    readonly style?: StyleProp<ViewStyle>
}

// Inside a component, React Compiler would outline the `map` callback as a non-worklet function.
function computeMaxValue(points: readonly TracePoint[]): number {
    'worklet'
    return Math.max(...points.map(({ value }) => value))
}

/** Returns the time since the trace's last point, updated at the display's frame rate. */
function useTraceAgeMs(trace: Props['trace']): DerivedValue<number> {
    const isMotionReduced = useReducedMotion()
    const clockMs = useSharedValue(0)
    const endMs = useDerivedValue(() => trace.get().at(-1)?.timestampMs ?? 0)

    useAnimatedReaction(
        () => endMs.get(),
        (timestampMs) => {
            clockMs.set(timestampMs)
            if (isMotionReduced) {
                return
            }
            clockMs.set(
                withTiming(timestampMs + TRACE_DURATION_MS, {
                    duration: TRACE_DURATION_MS,
                    easing: Easing.linear,
                }),
            )
        },
    )
    return useDerivedValue(() => Math.max(0, clockMs.get() - endMs.get()))
}

/** Plots the last 10 s. The paths are redrawn for each new point, and translated between points. */
export function SignalGraph({
    trace,
    minRange,
    colorStops,
    markerTimestampsMs,
    style,
}: Props): ReactNode {
    const { t } = useTranslation()
    const { signal } = useAppTheme()
    const { width, height, onLayout } = useLayoutSize()
    const gradientId = useId()
    const paint = `url(#${gradientId})`
    const topY = markerTimestampsMs ? MARKER_ROW_HEIGHT : GRAPH_INSET
    const bottomY = height - GRAPH_INSET

    const ageMs = useTraceAgeMs(trace)
    const paths = useDerivedValue(() => {
        const points = trace.get()
        const maxValue = Math.max(minRange, computeMaxValue(points))
        const scale = { width, topY, bottomY, maxValue }
        return {
            ...createTracePaths(points, scale),
            markers: createMarkerPath(points, markerTimestampsMs ?? [], scale),
        }
    })
    const areaProps = useAnimatedProps(() => ({ d: paths.get().area }))
    const lineProps = useAnimatedProps(() => ({ d: paths.get().line }))
    const markerProps = useAnimatedProps(() => ({ d: paths.get().markers }))
    const scrollStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: (-width * ageMs.get()) / TRACE_DURATION_MS }],
    }))

    return (
        <View
            accessible
            role="img"
            aria-label={t('scan.graph')}
            onLayout={onLayout}
            style={[styles.graph, style]}
        >
            <Animated.View style={[StyleSheet.absoluteFill, scrollStyle]}>
                <Svg width={width} height={height}>
                    <Defs>
                        <LinearGradient
                            id={gradientId}
                            gradientUnits="userSpaceOnUse"
                            x1={0}
                            x2={0}
                            y1={bottomY}
                            y2={topY}
                        >
                            {colorStops.map(({ offset, color }) => (
                                <Stop
                                    key={`${offset}${color}`}
                                    offset={offset}
                                    stopColor={color}
                                />
                            ))}
                        </LinearGradient>
                    </Defs>
                    <AnimatedPath
                        animatedProps={areaProps}
                        fill={paint}
                        fillOpacity={0.18}
                    />
                    <AnimatedPath
                        testID="graph-line"
                        animatedProps={lineProps}
                        fill="none"
                        stroke={paint}
                        strokeWidth={2.5}
                        strokeLinecap="round"
                        strokeLinejoin="round"
                    />
                    <AnimatedPath
                        animatedProps={markerProps}
                        fill={signal.strong}
                    />
                </Svg>
            </Animated.View>
        </View>
    )
}

const styles = StyleSheet.create({
    graph: { overflow: 'hidden' },
})
