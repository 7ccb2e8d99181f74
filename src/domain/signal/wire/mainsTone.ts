import type { Sample } from '../sample'
import type { SampleWindow, WindowSample } from './sampleWindow'
import {
    computeAliasHz,
    computeFourierMagnitude,
    computeVectorFourierMagnitude,
} from './spectrum'

const MAINS_FREQUENCIES_HZ = [50, 60]
/** Below this frequency, an aliased tone is indistinguishable from hand motion. */
const MIN_ALIAS_HZ = 6
const MIN_DIFFERENCE_COUNT = 8
const MIN_AMPLITUDE_UT = 0.4
const MIN_SPAN_FRACTION = 0.03
const MIN_SPAN_FRACTION_WITH_REPEATS = 0.2
/** Above this fraction of repeated samples, the phone reports faster than its sensor measures. */
const MAX_REPEAT_FRACTION = 0.4
/** The noise floor is the median power at these distances from the tone. */
const NOISE_OFFSETS_HZ = [2, 3, 4, 5, 6, 7, 8].flatMap((hz) => [-hz, hz])
const MIN_POWER_RATIO = 7
/** At the Nyquist frequency, noise has half the degrees of freedom, so the ratio rises by this fraction. */
const NYQUIST_RATIO_INCREASE = 0.5
/** Two measurements of one tone agree if the smaller is at least this fraction of the larger. */
const MIN_AMPLITUDE_RATIO = 0.65
/** Within this distance of the Nyquist frequency, a fade of the tone can fill most of a window. */
const FADING_MARGIN_HZ = 0.2

type Difference = Omit<WindowSample, 'mag'>

interface Tone {
    amplitudeUt: number
    isAboveNoise: boolean
}

function isObservable(frequencyHz: number, sampleRateHz: number): boolean {
    return computeAliasHz(frequencyHz, sampleRateHz) >= MIN_ALIAS_HZ
}

/** Returns false if `sampleRateHz` aliases 50 or 60 Hz to below 6 Hz. */
export function canObserveMains(sampleRateHz: number): boolean {
    return MAINS_FREQUENCIES_HZ.every((hz) => isObservable(hz, sampleRateHz))
}

/** First differences remove the background field and attenuate hand motion. */
function computeDifferences(samples: readonly WindowSample[]): Difference[] {
    return samples.slice(1).map(({ t, x, y, z, isDisturbed }, index) => {
        const previous = samples[index]
        return {
            t,
            x: x - previous.x,
            y: y - previous.y,
            z: z - previous.z,
            isDisturbed: isDisturbed || previous.isDisturbed,
        }
    })
}

function computeSpanUt(samples: readonly Sample[]): number {
    const computeRange = (values: number[]): number =>
        Math.max(...values) - Math.min(...values)
    return Math.hypot(
        computeRange(samples.map(({ x }) => x)),
        computeRange(samples.map(({ y }) => y)),
        computeRange(samples.map(({ z }) => z)),
    )
}

/** While the phone rotates, repeated samples mimic a tone in proportion to the field's span. */
function getMinSpanFraction(differences: readonly Difference[]): number {
    const repeatCount = differences.filter(
        ({ x, y, z }) => x === 0 && y === 0 && z === 0,
    ).length
    return repeatCount > MAX_REPEAT_FRACTION * differences.length
        ? MIN_SPAN_FRACTION_WITH_REPEATS
        : MIN_SPAN_FRACTION
}

/** Returns the overlap of a tone with its own alias: 1 at the Nyquist frequency, and near 0 from 0.5 Hz away. */
function computeAliasOverlap(
    differences: readonly Difference[],
    frequencyHz: number,
): number {
    const timesMs = differences.map(({ t }) => t)
    const weights = timesMs.map(() => 1 / timesMs.length)
    return computeFourierMagnitude(timesMs, weights, 2 * frequencyHz)
}

/** Returns true if `predicate` holds for at least half of `values`. It stops as soon as that is decided. */
function isTrueForHalf(
    values: readonly number[],
    predicate: (value: number) => boolean,
): boolean {
    let trueCount = 0
    let falseCount = 0
    for (const value of values) {
        if (predicate(value)) {
            trueCount += 1
        } else {
            falseCount += 1
        }
        if (trueCount >= values.length / 2) {
            return true
        }
        if (falseCount > values.length / 2) {
            break
        }
    }
    return false
}

function measureTone(
    differences: readonly Difference[],
    frequencyHz: number,
    { samples, sampleRateHz }: SampleWindow,
): Tone {
    function computeAmplitudeUt(hz: number): number {
        const differenceGain =
            2 * Math.abs(Math.sin((Math.PI * hz) / sampleRateHz))
        return (
            (2 * computeVectorFourierMagnitude(differences, hz)) /
            (differences.length * differenceGain)
        )
    }

    if (differences.length < MIN_DIFFERENCE_COUNT) {
        return { amplitudeUt: 0, isAboveNoise: false }
    }
    const amplitudeUt = computeAmplitudeUt(frequencyHz)
    if (
        amplitudeUt < MIN_AMPLITUDE_UT ||
        amplitudeUt < getMinSpanFraction(differences) * computeSpanUt(samples)
    ) {
        return { amplitudeUt: 0, isAboveNoise: false }
    }

    const overlap = computeAliasOverlap(differences, frequencyHz)
    const minRatio = MIN_POWER_RATIO * (1 + NYQUIST_RATIO_INCREASE * overlap)
    const maxNoiseUt = amplitudeUt / Math.sqrt(minRatio)
    return {
        amplitudeUt: amplitudeUt / (1 + overlap),
        isAboveNoise: isTrueForHalf(
            NOISE_OFFSETS_HZ,
            (offsetHz) =>
                computeAmplitudeUt(frequencyHz + offsetHz) < maxNoiseUt,
        ),
    }
}

/**
 * Tells a cable from the haptic actuator, given a tone measured between vibrations and on all
 * samples. A cable has the same amplitude in both.
 */
function isCableTone(
    undisturbed: Tone,
    full: Tone,
    wasDetected: boolean,
): boolean {
    // A vibration that outlasts its excluded interval inflates the undisturbed amplitude.
    if (!wasDetected) {
        return (
            undisturbed.isAboveNoise &&
            full.amplitudeUt >= MIN_AMPLITUDE_RATIO * undisturbed.amplitudeUt
        )
    }
    if (undisturbed.isAboveNoise) {
        return full.amplitudeUt > 0
    }
    // Rapid vibrations leave few undisturbed samples, so all samples may continue a detection.
    return (
        full.isAboveNoise &&
        undisturbed.amplitudeUt >= MIN_AMPLITUDE_RATIO * full.amplitudeUt
    )
}

function measureCableUt(
    window: SampleWindow,
    frequencyHz: number,
    wasDetected: boolean,
): number {
    const differences = computeDifferences(window.samples)
    const undisturbedDifferences = differences.filter(
        ({ isDisturbed }) => !isDisturbed,
    )
    const tone = measureTone(undisturbedDifferences, frequencyHz, window)
    if (tone.amplitudeUt === 0) {
        return 0
    }

    const hasVibration = undisturbedDifferences.length < differences.length
    const isDetected = hasVibration
        ? isCableTone(
              tone,
              measureTone(differences, frequencyHz, window),
              wasDetected,
          )
        : tone.isAboveNoise
    return isDetected ? tone.amplitudeUt : 0
}

/** Returns the peak amplitude of a 50 or 60 Hz tone in the field vector, or 0 if there is none. */
export function measureMainsToneUt(
    window: SampleWindow,
    wasDetected: boolean,
): number {
    const { samples, sampleRateHz } = window
    const amplitudesUt = MAINS_FREQUENCIES_HZ.filter((hz) =>
        isObservable(hz, sampleRateHz),
    ).map((hz) => {
        const amplitudeUt = measureCableUt(window, hz, wasDetected)
        const canFade =
            sampleRateHz / 2 - computeAliasHz(hz, sampleRateHz) <
            FADING_MARGIN_HZ
        if (amplitudeUt > 0 || !canFade) {
            return amplitudeUt
        }
        // The tone reverses its sign at a fade, so the two halves of the window cancel.
        return measureCableUt(
            { sampleRateHz, samples: samples.slice(samples.length / 2) },
            hz,
            wasDetected,
        )
    })
    return Math.max(0, ...amplitudesUt)
}
