import { greatest, range } from 'd3-array'
import type { Sample } from '../sample'
import { computeMean, computeVariance } from '../statistics'
import type { SampleWindow } from './sampleWindow'
import { computeFourierMagnitude } from './spectrum'

const MIN_AMPLITUDE_NOISE_RATIO = 2
const MIN_CROSSING_COUNT = 4
const MIN_SAMPLE_COUNT = 8
/** In a shorter window, the field of one passing screw resembles a sine. */
const MIN_DURATION_MS = 750
/** Walking modulates the field at about 2 Hz. */
const MIN_FREQUENCY_HZ = 3
const MAX_FREQUENCY_HZ = 25.5
/** A one-second window resolves 1 Hz, so this step cannot skip a dominant frequency. */
const COARSE_STEP_HZ = 0.75
const FINE_OFFSETS_HZ = [-0.3, -0.15, 0, 0.15, 0.3]
const MIN_EXPLAINED_FRACTION = 0.7
/** The most mean crossings that the unexplained 30% of the variance can add. */
const MAX_NOISE_CROSSINGS_PER_SAMPLE = 0.3
/** The accepted probability that white noise fits a sine of one given frequency. */
const FALSE_ALARM_PROBABILITY = 1e-4

function countMeanCrossings(values: readonly number[]): number {
    const mean = computeMean(values)
    return values
        .slice(1)
        .filter((value, index) => value > mean !== values[index] > mean).length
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

/** A sine crosses its mean twice per cycle. Noise adds crossings, and excluded samples hide up to half of them. */
function listCandidateFrequenciesHz(
    magnitudes: readonly number[],
    sampleRateHz: number,
): number[] {
    const crossingCount = countMeanCrossings(magnitudes)
    const minCycleCount =
        (crossingCount - MAX_NOISE_CROSSINGS_PER_SAMPLE * magnitudes.length) / 2
    const maxHz = Math.min(
        MAX_FREQUENCY_HZ,
        (sampleRateHz - COARSE_STEP_HZ) / 2,
        crossingCount,
    )
    return range(
        Math.max(MIN_FREQUENCY_HZ, minCycleCount),
        maxHz,
        COARSE_STEP_HZ,
    )
}

/** Returns the largest fraction of the magnitude's variance that one frequency explains. */
function computeExplainedFraction(
    samples: readonly Sample[],
    sampleRateHz: number,
): number {
    const magnitudes = samples.map(({ mag }) => mag)
    const mean = computeMean(magnitudes)
    const variance = computeVariance(magnitudes)
    const timesMs = samples.map(({ t }) => t)
    const deviations = magnitudes.map((magnitude) => magnitude - mean)
    const computeFraction = (hz: number): number =>
        (2 *
            (computeFourierMagnitude(timesMs, deviations, hz) /
                samples.length) **
                2) /
        variance

    const coarseHz = greatest(
        listCandidateFrequenciesHz(magnitudes, sampleRateHz),
        computeFraction,
    )
    if (coarseHz === undefined) {
        return 0
    }
    return Math.max(
        ...FINE_OFFSETS_HZ.map((offsetHz) =>
            computeFraction(Math.max(coarseHz + offsetHz, MIN_FREQUENCY_HZ)),
        ),
    )
}

/** Noise fits a sine more often when there are few samples, so the required fraction rises at low rates. */
function computeMinExplainedFraction(sampleCount: number): number {
    return Math.max(
        MIN_EXPLAINED_FRACTION,
        1 - FALSE_ALARM_PROBABILITY ** (2 / (sampleCount - 3)),
    )
}

/** Returns the amplitude of a periodic oscillation of the magnitude at 3 to 25 Hz, or 0 if there is none. */
export function measureOscillationUt(
    window: SampleWindow,
    noiseStd: number,
): number {
    const samples = window.samples.filter(({ isDisturbed }) => !isDisturbed)
    if (
        samples.length < MIN_SAMPLE_COUNT ||
        samples[samples.length - 1].t - samples[0].t < MIN_DURATION_MS
    ) {
        return 0
    }

    const amplitudeUt = measureFluctuationUt(
        samples.map(({ mag }) => mag),
        noiseStd,
    )
    const isPeriodic =
        amplitudeUt > 0 &&
        computeExplainedFraction(samples, window.sampleRateHz) >=
            computeMinExplainedFraction(samples.length)
    return isPeriodic ? amplitudeUt : 0
}
