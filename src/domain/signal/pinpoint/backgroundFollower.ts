import { BIN_DURATION_MS } from '../binning'
import { computeDistance, interpolateVectors, type Vector3 } from '../vector'
import type { Zero } from './fieldFilter'

/** 1 µT/s keeps up with the building's field during a sweep, but not with the slope of a screw. */
const MAX_STEP_UT = BIN_DURATION_MS / 1000
/** The background is held while it lags the field by more than this, plus the noise. */
const MAX_LAG_UT = 0.7

/** Follows gradual changes of the field, and holds its value during an anomaly. */
interface BackgroundFollower {
    addField(field: Vector3): void
    getField(): Vector3
    isHeld(): boolean
}

export function createBackgroundFollower(zero: Zero): BackgroundFollower {
    let background = zero.field
    let isHeld = false

    return {
        addField: (field) => {
            const lagUt = computeDistance(field, background)
            isHeld = lagUt > MAX_LAG_UT + zero.noiseUt
            if (!isHeld) {
                const fraction = Math.min(MAX_STEP_UT / lagUt, 1)
                background = interpolateVectors(background, field, fraction)
            }
        },
        getField: () => background,
        isHeld: () => isHeld,
    }
}
