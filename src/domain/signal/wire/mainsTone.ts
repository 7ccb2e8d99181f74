import { median } from 'd3-array'
import type { Sample } from '../sample'
import type { SampleWindow, WindowSample } from './sampleWindow'
import { computeAliasHz, computeFourierMagnitude } from './spectrum'

const MAINS_FREQUENCIES_HZ = [50, 60]
/** Below this frequency, an aliased tone is indistinguishable from hand motion. */
const MIN_ALIAS_HZ = 6
const NOISE_OFFSETS_HZ = [2, 3, 4, 5, 6, 7, 8].flatMap((hz) => [-hz, hz])
const MIN_DIFFERENCE_COUNT = 12
const MIN_AMPLITUDE_UT = 0.4
const MIN_SPAN_FRACTION = 0.03
const MIN_POWER_RATIO = 7
const NYQUIST_MARGIN_HZ = 0.4
const NYQUIST_RATIO_FACTOR = 1.4
const HYSTERESIS_FACTOR = 0.6

type Difference = Omit<Sample, 'mag'>

function isObservable(frequencyHz: number, sampleRateHz: number): boolean {
    return computeAliasHz(frequencyHz, sampleRateHz) >= MIN_ALIAS_HZ
}

export function canObserveMains(sampleRateHz: number): boolean {
    return MAINS_FREQUENCIES_HZ.every((hz) => isObservable(hz, sampleRateHz))
}

function computeDifferences(samples: readonly WindowSample[]): Difference[] {
    const differences: Difference[] = []
    for (let index = 1; index < samples.length; index++) {
        const a = samples[index - 1]
        const b = samples[index]
        if (a.isDisturbed || b.isDisturbed) continue
        differences.push({ t: b.t, x: b.x - a.x, y: b.y - a.y, z: b.z - a.z })
    }
    return differences
}

function computeSpanUt(samples: readonly Sample[]): number {
    const spans = (['x', 'y', 'z'] as const).map((axis) => {
        const values = samples.map((sample) => sample[axis])
        return Math.max(...values) - Math.min(...values)
    })
    return Math.hypot(...spans)
}

export function measureMainsToneUt(
    { samples, sampleRateHz }: SampleWindow,
    isActive: boolean,
): number {
    const differences = computeDifferences(samples)
    if (differences.length < MIN_DIFFERENCE_COUNT) return 0
    const factor = isActive ? HYSTERESIS_FACTOR : 1

    function computeAmplitudeUt(frequencyHz: number): number {
        const gain = Math.abs(Math.sin((Math.PI * frequencyHz) / sampleRateHz))
        return (
            computeFourierMagnitude(differences, frequencyHz) /
            (differences.length * gain)
        )
    }

    function measureToneUt(frequencyHz: number): number {
        if (!isObservable(frequencyHz, sampleRateHz)) return 0
        const amplitudeUt = computeAmplitudeUt(frequencyHz)
        if (amplitudeUt < factor * MIN_AMPLITUDE_UT) return 0
        if (amplitudeUt < factor * MIN_SPAN_FRACTION * computeSpanUt(samples))
            return 0
        const noiseUt =
            median(NOISE_OFFSETS_HZ, (offsetHz) =>
                computeAmplitudeUt(frequencyHz + offsetHz),
            ) ?? 0
        const isNearNyquist =
            sampleRateHz / 2 - computeAliasHz(frequencyHz, sampleRateHz) <
            NYQUIST_MARGIN_HZ
        const minRatio =
            factor *
            MIN_POWER_RATIO *
            (isNearNyquist ? NYQUIST_RATIO_FACTOR : 1)
        return amplitudeUt ** 2 > minRatio * noiseUt ** 2 ? amplitudeUt : 0
    }

    return Math.max(...MAINS_FREQUENCIES_HZ.map(measureToneUt))
}
