import { useState } from 'react'
import {
    usePanGesture,
    usePinchGesture,
    useSimultaneousGestures,
    type ComposedGesture,
} from 'react-native-gesture-handler'
import {
    useAnimatedReaction,
    useSharedValue,
    withTiming,
    type SharedValue,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import {
    applyPan,
    applyZoom,
    IDENTITY_TRANSFORM,
    type Viewport,
    type ZoomTransform,
} from '../domain/geometry/zoomLayout'

/** While the canvas moves, it renders again after this relative change of scale or this distance. */
const RENDER_SCALE_CHANGE = 0.1
const RENDER_DISTANCE = 60
/** The strip at the left edge that is left to the system's back gesture. */
const BACK_GESTURE_WIDTH = 20

export interface Zoom {
    gesture: ComposedGesture
    /** Follows the fingers on the UI thread. */
    liveTransform: SharedValue<ZoomTransform>
    /** The transform for which React renders the canvas. It equals `liveTransform` at rest. */
    renderedTransform: ZoomTransform
    animateTransform: (transform: ZoomTransform) => void
}

/** Pinch zoom and pan for a `ZoomableCanvas`. */
export function useZoom(viewport: Viewport): Zoom {
    const liveTransform = useSharedValue(IDENTITY_TRANSFORM)
    const requestedTransform = useSharedValue(IDENTITY_TRANSFORM)
    const [renderedTransform, setRenderedTransform] =
        useState(IDENTITY_TRANSFORM)

    const requestRender = (): void => {
        'worklet'
        const transform = liveTransform.get()
        requestedTransform.set(transform)
        scheduleOnRN(setRenderedTransform, transform)
    }

    useAnimatedReaction(
        () => {
            const live = liveTransform.get()
            const requested = requestedTransform.get()
            return (
                Math.abs(live.scale / requested.scale - 1) >
                    RENDER_SCALE_CHANGE ||
                Math.hypot(live.x - requested.x, live.y - requested.y) >
                    RENDER_DISTANCE
            )
        },
        (isOutdated) => {
            if (isOutdated) {
                requestRender()
            }
        },
    )

    const pinch = usePinchGesture({
        testID: 'plan-pinch',
        onUpdate: ({ scaleChange, focalX, focalY }) => {
            'worklet'
            liveTransform.set(
                applyZoom(
                    liveTransform.get(),
                    scaleChange,
                    { x: focalX, y: focalY },
                    viewport,
                ),
            )
        },
        onDeactivate: requestRender,
    })
    const pan = usePanGesture({
        averageTouches: true,
        hitSlop: { left: -BACK_GESTURE_WIDTH },
        onUpdate: ({ changeX, changeY }) => {
            'worklet'
            liveTransform.set(
                applyPan(
                    liveTransform.get(),
                    { x: changeX, y: changeY },
                    viewport,
                ),
            )
        },
        onDeactivate: requestRender,
    })
    const gesture = useSimultaneousGestures(pinch, pan)

    function animateTransform(transform: ZoomTransform): void {
        liveTransform.set(
            withTiming({ ...transform }, undefined, requestRender),
        )
    }

    return { gesture, liveTransform, renderedTransform, animateTransform }
}
