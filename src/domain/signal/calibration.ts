import { z } from 'zod'
import { isFieldSaturated, isValidSample, type Sample } from './sample'
import { computeMean, computeVariance } from './statistics'

export const CALIBRATION_DURATION_MS = 5000
export const MAX_NOISE_STD_UT = 3
const MAX_CALIBRATION_AGE_MS = 30 * 60 * 1000
const MIN_NOISE_STD_UT = 0.1
const MIN_SAMPLE_COUNT = 20
const MIN_SAMPLED_DURATION_MS = 2000

export const calibrationSchema = z.object({
    id: z.string(),
    createdAt: z.iso.datetime(),
    baselineX: z.number(),
    baselineY: z.number(),
    baselineZ: z.number(),
    baselineMag: z.number().positive(),
    noiseStd: z.number().positive(),
})

export type Calibration = z.infer<typeof calibrationSchema>
export type Baseline = Omit<Calibration, 'id' | 'createdAt'>

export type CalibrationResult =
    | { status: 'success'; baseline: Baseline }
    | { status: 'tooFewSamples' | 'interference' }

/** Returns the mean field and the magnitude's standard deviation. `samples` must be valid and not empty. */
export function computeBaseline(samples: readonly Sample[]): Baseline {
    const magnitudes = samples.map(({ mag }) => mag)
    return {
        baselineX: computeMean(samples.map((sample) => sample.x)),
        baselineY: computeMean(samples.map((sample) => sample.y)),
        baselineZ: computeMean(samples.map((sample) => sample.z)),
        baselineMag: computeMean(magnitudes),
        noiseStd: Math.max(
            Math.sqrt(computeVariance(magnitudes)),
            MIN_NOISE_STD_UT,
        ),
    }
}

function hasEnoughSamples(samples: readonly Sample[]): boolean {
    const timestampsMs = new Set(samples.map(({ t }) => t))
    const durationMs = Math.max(...timestampsMs) - Math.min(...timestampsMs)
    return (
        timestampsMs.size >= MIN_SAMPLE_COUNT &&
        durationMs >= MIN_SAMPLED_DURATION_MS
    )
}

/** Evaluates the unfiltered samples of one calibration run. */
export function evaluateCalibration(
    samples: readonly Sample[],
): CalibrationResult {
    const validSamples = samples.filter(isValidSample)
    if (!hasEnoughSamples(validSamples)) {
        return { status: 'tooFewSamples' }
    }

    const baseline = computeBaseline(validSamples)
    // A saturated sensor repeats one value, so its noiseStd is low.
    if (
        baseline.noiseStd > MAX_NOISE_STD_UT ||
        validSamples.some(isFieldSaturated)
    ) {
        return { status: 'interference' }
    }
    return { status: 'success', baseline }
}

/** Returns true if `createdAt` is more than 30 minutes from `nowMs`, also after a backward clock change. */
export function isCalibrationStale(
    { createdAt }: Pick<Calibration, 'createdAt'>,
    nowMs: number,
): boolean {
    return Math.abs(nowMs - Date.parse(createdAt)) > MAX_CALIBRATION_AGE_MS
}
