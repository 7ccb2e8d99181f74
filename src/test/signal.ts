import { range } from 'd3-array'
import { createSignalPipeline, type Reading } from '../domain/signal/pipeline'
import { createSample, type Sample } from '../domain/signal/sample'

const BASELINE = { baselineMag: 48, noiseStd: 0.5 }

interface SampleOptions {
    durationMs: number
    startMs?: number
    rateHz?: number
    /** Returns the change of the magnitude from `BASELINE`. */
    getOffsetUt?: (timeMs: number) => number
}

/** Creates noise-free samples of a field along the z axis. */
export function createSamples({
    durationMs,
    startMs = 0,
    rateHz = 100,
    getOffsetUt = () => 0,
}: SampleOptions) {
    return range(startMs, startMs + durationMs, 1000 / rateHz).map((t) =>
        createSample(t, {
            x: 0,
            y: 0,
            z: BASELINE.baselineMag + getOffsetUt(t),
        }),
    )
}

export function createSine(amplitudeUt: number, frequencyHz: number) {
    return (timeMs: number) =>
        amplitudeUt * Math.cos((2 * Math.PI * frequencyHz * timeMs) / 1000)
}

export function runPipeline(samples: readonly Sample[]) {
    const pipeline = createSignalPipeline({
        baseline: BASELINE,
        sensitivity: 'med',
    })
    return samples.flatMap((sample) => pipeline.addSample(sample))
}

export function getLastReading(options: SampleOptions) {
    const readings = runPipeline(createSamples(options))
    return readings[readings.length - 1]
}

/** Returns the fraction of the readings after the first second that Wire mode flags. */
export function computeFlaggedFraction(readings: readonly Reading[]) {
    const settledReadings = readings.filter(
        ({ timestampMs }) => timestampMs > 1000,
    )
    return (
        settledReadings.filter(({ wire }) => wire.pulsing).length /
        settledReadings.length
    )
}
