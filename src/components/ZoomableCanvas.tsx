import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import {
    GestureDetector,
    useCompetingGestures,
    useTapGesture,
} from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import Svg from 'react-native-svg'
import { scheduleOnRN } from 'react-native-worklets'
import type {
    CanvasPosition,
    CanvasSize,
} from '../domain/geometry/canvasLayout'
import { TOUCH_RADIUS } from '../domain/geometry/markerLayout'
import { computeRenderRect } from '../domain/geometry/zoomLayout'
import type { Zoom } from '../hooks/useZoom'

interface Props {
    readonly zoom: Zoom
    readonly size: CanvasSize
    /** Receives a position in the coordinates of `children`. */
    readonly onTap: (position: CanvasPosition) => void
    /** SVG elements, laid out for a canvas of `size` times the rendered scale. */
    readonly children: ReactNode
}

/**
 * react-native-svg draws into a bitmap, which blurs when it is scaled. The outer view therefore
 * applies the live transform and the inner view undoes the rendered one: at rest they cancel, and
 * during a gesture the bitmap is scaled only by the change since the last render.
 */
export function ZoomableCanvas({
    zoom,
    size,
    onTap,
    children,
}: Props): ReactNode {
    const { liveTransform, renderedTransform } = zoom
    const renderedScale = renderedTransform.scale
    const { x, y, width, height } = computeRenderRect(renderedTransform, size)

    const tap = useTapGesture({
        testID: 'plan-tap',
        maxDistance: TOUCH_RADIUS,
        onActivate: (event) => {
            'worklet'
            const live = liveTransform.get()
            scheduleOnRN(onTap, {
                x: ((event.x - live.x) / live.scale) * renderedScale,
                y: ((event.y - live.y) / live.scale) * renderedScale,
            })
        },
    })
    const gesture = useCompetingGestures(zoom.gesture, tap)
    const liveStyle = useAnimatedStyle(() => {
        const live = liveTransform.get()
        return {
            transform: [
                { translateX: live.x },
                { translateY: live.y },
                { scale: live.scale },
            ],
        }
    })
    const inverseStyle = {
        width,
        height,
        transform: [
            { scale: 1 / renderedScale },
            { translateX: x },
            { translateY: y },
        ],
    }

    return (
        <GestureDetector gesture={gesture}>
            <View collapsable={false} style={styles.viewport}>
                <Animated.View style={[styles.layer, size, liveStyle]}>
                    <View style={[styles.layer, inverseStyle]}>
                        <Svg
                            width={width}
                            height={height}
                            viewBox={`${x} ${y} ${width} ${height}`}
                        >
                            {children}
                        </Svg>
                    </View>
                </Animated.View>
            </View>
        </GestureDetector>
    )
}

const styles = StyleSheet.create({
    viewport: { flex: 1, overflow: 'hidden' },
    layer: {
        position: 'absolute',
        transformOrigin: 'left top',
        pointerEvents: 'none',
    },
})
