import type { Reading } from '../pipeline'
import { computeDistance } from '../vector'
import { computeLevel } from './centering'
import { createFieldFilter, type Zero } from './fieldFilter'

/** Keeps sensor noise silent until a screw has come near. */
const MIN_FULL_SCALE_UT = 10

export interface SensorSignal {
    /** From 0 to 100, where 100 is the largest change so far. */
    level: number
    /** Null until the phone has rested. */
    changeUt: number | null
}

/** Returns a function that measures a screw that moves over a resting phone. It zeroes only once. */
export function createSensorSignalMeter(): (reading: Reading) => SensorSignal {
    const filter = createFieldFilter()
    let zero: Zero | null = null
    let fullScaleUt = MIN_FULL_SCALE_UT

    return (reading) => {
        const field = filter.addReading(reading)
        zero ??= filter.measureZero()
        if (!zero) {
            return { level: 0, changeUt: null }
        }

        const changeUt = computeDistance(field, zero.field)
        fullScaleUt = Math.max(fullScaleUt, changeUt)
        return { level: computeLevel(changeUt, fullScaleUt), changeUt }
    }
}
