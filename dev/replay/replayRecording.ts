import {
    type Baseline,
    computeBaseline,
} from '../../src/domain/signal/calibration'
import {
    createSignalPipeline,
    type Reading,
} from '../../src/domain/signal/pipeline'
import { isValidSample, type Sample } from '../../src/domain/signal/sample'
import { createStepDetector } from '../../src/domain/walking/stepDetector'
import type { Recording } from './parseRecording'

const BASELINE_DURATION_MS = 1000

export interface ReplayResult {
    readings: {
        timestampMs: number
        strength: number
        wireStrength: number
        pulsing: boolean
    }[]
    peaks: { timestampMs: number; detectedAtMs: number }[]
    /** Null if the recording has no acceleration values. */
    stepCount: number | null
}

/** Returns the baseline of the first second of valid samples, which stands in for a calibration. */
export function computeInitialBaseline(samples: readonly Sample[]): Baseline {
    const validSamples = samples.filter(isValidSample)
    const endIndex = validSamples.findIndex(
        ({ t }) => Math.abs(t - validSamples[0].t) >= BASELINE_DURATION_MS,
    )
    return computeBaseline(
        endIndex === -1 ? validSamples : validSamples.slice(0, endIndex),
    )
}

/** Runs `samples` through the app's pipeline at medium sensitivity. */
export function computeReadings(
    samples: readonly Sample[],
    noiseStd?: number,
): Reading[] {
    const baseline = computeInitialBaseline(samples)
    const pipeline = createSignalPipeline({
        baseline: { ...baseline, noiseStd: noiseStd ?? baseline.noiseStd },
        sensitivity: 'med',
    })
    return samples.flatMap((sample) => pipeline.addSample(sample))
}

export function replayRecording(
    { samples, accelerations }: Recording,
    noiseStd?: number,
): ReplayResult {
    const readings = computeReadings(samples, noiseStd)
    const detectStep = createStepDetector()
    return {
        readings: readings.map(({ timestampMs, metal, wire }) => ({
            timestampMs,
            strength: metal.strength,
            wireStrength: wire.strength,
            pulsing: wire.pulsing,
        })),
        peaks: readings.flatMap(({ peak }) =>
            peak
                ? [
                      {
                          timestampMs: peak.timestampMs,
                          detectedAtMs: peak.detectedAtMs,
                      },
                  ]
                : [],
        ),
        stepCount:
            accelerations.length > 0
                ? accelerations.filter((sample) => detectStep(sample)).length
                : null,
    }
}
