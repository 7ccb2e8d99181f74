import { BIN_DURATION_MS } from '../binning'
import type { Sample } from '../sample'
import {
    addVectors,
    interpolateVectors,
    scaleVector,
    type Vector3,
    ZERO_VECTOR,
} from '../vector'

interface WeightedSum {
    sum: Vector3
    weight: number
}

const EMPTY_SUM: WeightedSum = { sum: ZERO_VECTOR, weight: 0 }

function addWeighted(
    total: WeightedSum,
    field: Vector3,
    weight: number,
): WeightedSum {
    return {
        sum: addVectors(total.sum, scaleVector(field, weight)),
        weight: total.weight + weight,
    }
}

/**
 * Returns a function that takes samples from `startMs` on and returns the field at each completed
 * point of a 20 ms grid. Each sample is shared linearly between its two nearest points. That
 * triangular window removes 50 and 60 Hz, which the mean of a 20 ms bin passes as spikes.
 */
export function createResampler(
    startMs: number,
): (sample: Sample) => Vector3[] {
    let pointMs = startMs
    let current = EMPTY_SUM
    let next = EMPTY_SUM
    let field = ZERO_VECTOR

    return (sample) => {
        const fields: Vector3[] = []
        while (sample.t >= pointMs + BIN_DURATION_MS) {
            const remainingStepCount =
                (sample.t - pointMs) / BIN_DURATION_MS + 1
            field =
                current.weight > 0
                    ? scaleVector(current.sum, 1 / current.weight)
                    : interpolateVectors(field, sample, 1 / remainingStepCount)
            fields.push(field)
            current = next
            next = EMPTY_SUM
            pointMs += BIN_DURATION_MS
        }
        const fraction = (sample.t - pointMs) / BIN_DURATION_MS
        current = addWeighted(current, sample, 1 - fraction)
        next = addWeighted(next, sample, fraction)
        return fields
    }
}
