import type { Sample } from './sample'
import { addVectors, scaleVector, type Vector3, ZERO_VECTOR } from './vector'

export const BIN_DURATION_MS = 20

export interface Bin {
    /** The end of the bin, on the sensor's clock. */
    timestampMs: number
    /** The mean of the bin's samples. An empty bin repeats the previous one. */
    field: Vector3
}

interface Binner {
    /** Returns the bins that `sample` completes. Timestamps must increase. */
    addSample(sample: Sample): Bin[]
    /** Returns the mean of the incomplete bin, or null if it is empty. */
    getPendingField(): Vector3 | null
}

/** Averages samples into 20 ms bins, from `startMs` on. */
export function createBinner(startMs: number): Binner {
    let binEndMs = (Math.floor(startMs / BIN_DURATION_MS) + 1) * BIN_DURATION_MS
    let previousMs = startMs
    let sum = ZERO_VECTOR
    let sampleCount = 0
    let field = ZERO_VECTOR

    function getPendingField(): Vector3 | null {
        return sampleCount > 0 ? scaleVector(sum, 1 / sampleCount) : null
    }

    function closeBin(): Bin {
        field = getPendingField() ?? field
        const bin = { timestampMs: binEndMs, field }
        binEndMs += BIN_DURATION_MS
        sum = ZERO_VECTOR
        sampleCount = 0
        return bin
    }

    function addSample(sample: Sample): Bin[] {
        const bins: Bin[] = []
        while (sample.t >= binEndMs) {
            bins.push(closeBin())
        }
        sum = addVectors(sum, sample)
        sampleCount += 1

        // Waiting for the next sample to close the bin would delay feedback by one sample interval.
        const expectedNextMs = sample.t + (sample.t - previousMs)
        if (expectedNextMs >= binEndMs) {
            bins.push(closeBin())
        }
        previousMs = sample.t
        return bins
    }

    return { addSample, getPendingField }
}
