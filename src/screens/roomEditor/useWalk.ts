import { type Dispatch, useEffect, useReducer, useState } from 'react'
import { useServices } from '../../context/ServicesContext'
import { isValidSample, STALL_TIMEOUT_MS } from '../../domain/signal/sample'
import { createStepTracker } from '../../domain/walking/stepTracker'
import {
    EMPTY_WALK,
    reduceWalk,
    type Walk,
    type WalkAction,
} from '../../domain/walking/walk'
import { useIsScreenActive } from '../../hooks/useIsScreenActive'

interface WalkRecording {
    walk: Walk
    dispatchWalk: Dispatch<WalkAction>
    /** True while the magnetometer or the accelerometer delivers no valid samples. */
    isStalled: boolean
}

/** Records steps and headings while the screen is active. The walk survives a trip to the background. */
export function useWalk(hasPedometer: boolean): WalkRecording {
    const { magnetometer, motion, keepAwake } = useServices()
    const isScreenActive = useIsScreenActive()
    const [walk, dispatchWalk] = useReducer(reduceWalk, EMPTY_WALK)
    const [isStalled, setIsStalled] = useState(false)

    useEffect(() => {
        if (!isScreenActive) {
            return
        }
        const tracker = createStepTracker()
        let hasField = false
        let hasAcceleration = false

        const releaseLock = keepAwake.acquireLock()
        const unsubscribeField = magnetometer.subscribe((field) => {
            if (isValidSample(field)) {
                hasField = true
            }
            tracker.addField(field)
        })
        const unsubscribeAcceleration = motion.subscribeToAcceleration(
            (acceleration) => {
                if (isValidSample(acceleration)) {
                    hasAcceleration = true
                }
                const headingDeg = tracker.addAcceleration(acceleration)
                if (headingDeg !== null) {
                    dispatchWalk({ type: 'addStep', headingDeg })
                }
            },
        )
        const stallTimer = setInterval(() => {
            setIsStalled(!hasField || !hasAcceleration)
            hasField = false
            hasAcceleration = false
        }, STALL_TIMEOUT_MS)

        return () => {
            clearInterval(stallTimer)
            unsubscribeAcceleration()
            unsubscribeField()
            releaseLock()
        }
    }, [isScreenActive, keepAwake, magnetometer, motion])

    useEffect(() => {
        if (!isScreenActive || !hasPedometer) {
            return
        }
        let previousCount = 0
        return motion.subscribeToStepCount((totalCount) => {
            if (totalCount <= previousCount) {
                return
            }
            dispatchWalk({
                type: 'addPedometerSteps',
                stepCount: totalCount - previousCount,
            })
            previousCount = totalCount
        })
    }, [hasPedometer, isScreenActive, motion])

    return { walk, dispatchWalk, isStalled }
}
