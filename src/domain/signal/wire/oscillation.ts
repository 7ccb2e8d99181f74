import { greatest, range } from 'd3-array'
import { computeMean, computeVariance } from '../statistics'
import type { SampleWindow } from './sampleWindow'
import { computeFourierMagnitude } from './spectrum'

const MIN_AMPLITUDE_NOISE_RATIO = 2
const MIN_CROSSING_COUNT = 4
const MIN_SAMPLE_COUNT = 8
/** Walking modulates the field at about 2 Hz. */
const MIN_FREQUENCY_HZ = 3
const MAX_FREQUENCY_HZ = 25
const FREQUENCY_STEP_HZ = 0.5
const MIN_EXPLAINED_FRACTION = 0.7
const FALSE_ALARM_PROBABILITY = 1e-5

function countMeanCrossings(values: readonly number[]): number {
    const mean = computeMean(values)
    return values.filter(
        (value, index) =>
            index > 0 && value > mean !== values[index - 1] > mean,
    ).length
}

/** Returns √(2 · variance) of `magnitudes` if it exceeds 2 · `noiseStd` with at least 4 mean crossings, or else 0. */
export function measureFluctuationUt(
    magnitudes: readonly number[],
    noiseStd: number,
): number {
    const amplitudeUt = Math.sqrt(2 * computeVariance(magnitudes))
    const isFluctuating =
        amplitudeUt > MIN_AMPLITUDE_NOISE_RATIO * noiseStd &&
        countMeanCrossings(magnitudes) >= MIN_CROSSING_COUNT
    return isFluctuating ? amplitudeUt : 0
}

/** Noise fits a sine more often when there are few samples, so the required fraction rises at low rates. */
function computeMinExplainedFraction(sampleCount: number): number {
    return Math.max(
        MIN_EXPLAINED_FRACTION,
        1 - FALSE_ALARM_PROBABILITY ** (2 / (sampleCount - 3)),
    )
}

export function measureOscillationUt(
    window: SampleWindow,
    noiseStd: number,
): number {
    const samples = window.samples.filter(({ isDisturbed }) => !isDisturbed)
    if (samples.length < MIN_SAMPLE_COUNT) return 0
    const magnitudes = samples.map(({ mag }) => mag)
    const amplitudeUt = measureFluctuationUt(magnitudes, noiseStd)
    if (amplitudeUt === 0) return 0

    const mean = computeMean(magnitudes)
    const deviations = samples.map(({ t, mag }) => ({
        t,
        x: mag - mean,
        y: 0,
        z: 0,
    }))
    const computeFraction = (hz: number): number =>
        ((2 * computeFourierMagnitude(deviations, hz)) /
            samples.length /
            amplitudeUt) **
        2
    const maxHz = Math.min(
        MAX_FREQUENCY_HZ + FREQUENCY_STEP_HZ,
        window.sampleRateHz / 2 - FREQUENCY_STEP_HZ,
        countMeanCrossings(magnitudes),
    )
    const coarseHz = greatest(
        range(MIN_FREQUENCY_HZ, maxHz, FREQUENCY_STEP_HZ),
        computeFraction,
    )
    if (coarseHz === undefined) return 0
    const fraction = Math.max(
        ...[-1, 0, 1].map((step) =>
            computeFraction(coarseHz + (step * FREQUENCY_STEP_HZ) / 3),
        ),
    )
    return fraction >= computeMinExplainedFraction(samples.length)
        ? amplitudeUt
        : 0
}
