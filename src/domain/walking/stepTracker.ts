import { isValidSample, type Sample } from '../signal/sample'
import type { Vector3 } from '../signal/vector'
import { computeHeadingDeg } from './heading'
import { createLowPassFilter } from './lowPass'
import { createStepDetector } from './stepDetector'

const FIELD_TIME_CONSTANT_MS = 100
const GRAVITY_TIME_CONSTANT_MS = 600

export interface StepTracker {
    addField(field: Sample): void
    /** Returns the heading in degrees if `acceleration` completes a step, or else null. */
    addAcceleration(acceleration: Sample): number | null
}

function createVectorFilter(
    timeConstantMs: number,
): (sample: Sample) => Vector3 {
    const filterX = createLowPassFilter(timeConstantMs)
    const filterY = createLowPassFilter(timeConstantMs)
    const filterZ = createLowPassFilter(timeConstantMs)
    return ({ t, x, y, z }) => ({
        x: filterX(x, t),
        y: filterY(y, t),
        z: filterZ(z, t),
    })
}

/** Combines the unfiltered magnetometer and accelerometer streams into steps with a heading. */
export function createStepTracker(): StepTracker {
    const detectStep = createStepDetector()
    const filterField = createVectorFilter(FIELD_TIME_CONSTANT_MS)
    const filterGravity = createVectorFilter(GRAVITY_TIME_CONSTANT_MS)
    let smoothedField: Vector3 | null = null

    return {
        addField: (field) => {
            if (isValidSample(field)) {
                smoothedField = filterField(field)
            }
        },
        addAcceleration: (acceleration) => {
            if (!isValidSample(acceleration)) {
                return null
            }
            const gravity = filterGravity(acceleration)
            return detectStep(acceleration) && smoothedField
                ? computeHeadingDeg(smoothedField, gravity)
                : null
        },
    }
}
