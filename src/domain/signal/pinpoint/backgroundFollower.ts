import { BIN_DURATION_MS } from '../binning'
import { computeDistance, interpolateVectors, type Vector3 } from '../vector'
import type { Zero } from './fieldFilter'

/** 1 µT/s keeps up with the building's field during a sweep, but not with the slope of a screw. */
const MAX_STEP_UT = BIN_DURATION_MS / 1000
/** The background is held while the rate-limited field lags by more than this, plus the noise. */
const MAX_LAG_UT = 0.7
/** A time constant of 1.5 s keeps the start of a screw's slope out of the background. */
const EMA_ALPHA = BIN_DURATION_MS / 1500

/** Follows gradual changes of the field, and holds its value during an anomaly. */
interface BackgroundFollower {
    addField(field: Vector3): void
    getField(): Vector3
    /** Returns the background without the lag of its moving average. */
    getLatestField(): Vector3
    isHeld(): boolean
}

export function createBackgroundFollower(zero: Zero): BackgroundFollower {
    let rateLimited = zero.field
    let background = zero.field
    let isHeld = false

    return {
        addField: (field) => {
            const lagUt = computeDistance(field, rateLimited)
            isHeld = lagUt > MAX_LAG_UT + zero.noiseUt
            if (isHeld) return
            rateLimited = interpolateVectors(
                rateLimited,
                field,
                Math.min(MAX_STEP_UT / lagUt, 1),
            )
            background = interpolateVectors(background, rateLimited, EMA_ALPHA)
        },
        getField: () => background,
        getLatestField: () => rateLimited,
        isHeld: () => isHeld,
    }
}
