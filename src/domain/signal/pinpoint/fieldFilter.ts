import { type Bin, BIN_DURATION_MS } from '../binning'
import type { Reading } from '../pipeline'
import { interpolateVectors, type Vector3 } from '../vector'
import {
    computeMedianField,
    estimateNoiseUt,
    isFieldAtRest,
} from './fieldWindow'

const EMA_ALPHA = 0.25
/** The phone must rest for this long to be zeroed. */
const WINDOW_LENGTH = 1500 / BIN_DURATION_MS
/** Longer than any vibration. At a low sample rate, repeated pulses can disturb every bin. */
const MAX_SKIPPED_MS = 300

export interface Zero {
    field: Vector3
    noiseUt: number
}

/** Smooths the field and keeps its recent bins, all without the effect of twisting the phone. */
export interface FieldFilter {
    /** Returns the smoothed field. Bins that overlap a vibration are skipped. */
    addReading(reading: Reading): Vector3
    getBins(): readonly Bin[]
    /** Returns null unless the phone has rested for the whole window. */
    measureZero(): Zero | null
}

/**
 * Rotates `field` about the screen's normal onto the x axis. A hand twists the phone against the
 * wall by about 3°, which would change the field as much as a faint screw does.
 */
function removeTwist({ x, y, z }: Vector3): Vector3 {
    return { x: Math.hypot(x, y), y: 0, z }
}

export function createFieldFilter(): FieldFilter {
    const bins: Bin[] = []
    let smoothed: Vector3 | undefined

    return {
        addReading: ({ timestampMs, field: phoneField, isDisturbed }) => {
            const skippedMs = timestampMs - (bins.at(-1)?.timestampMs ?? 0)
            if (smoothed && isDisturbed && skippedMs < MAX_SKIPPED_MS) {
                return smoothed
            }

            const field = removeTwist(phoneField)
            bins.push({ timestampMs, field })
            if (bins.length > WINDOW_LENGTH) {
                bins.shift()
            }
            smoothed = interpolateVectors(smoothed ?? field, field, EMA_ALPHA)
            return smoothed
        },
        getBins: () => bins,
        measureZero: () =>
            bins.length === WINDOW_LENGTH && isFieldAtRest(bins)
                ? {
                      field: computeMedianField(bins),
                      noiseUt: estimateNoiseUt(bins),
                  }
                : null,
    }
}
