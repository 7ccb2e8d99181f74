import type { Sample } from '../sample'
import { computeMean } from '../statistics'

/** An interval above this multiple of the median spans a lost sample. */
const MAX_INTERVAL_RATIO = 1.75

/** Returns the sensor's rate, unaffected by jitter and lost samples. Needs at least 2 `samples`. */
export function measureSampleRateHz(samples: readonly Sample[]): number {
    const intervalsMs = samples
        .slice(1)
        .map(({ t }, index) => t - samples[index].t)
    const medianMs = new Float64Array(intervalsMs).sort()[
        Math.floor(intervalsMs.length / 2)
    ]
    const maxIntervalMs = MAX_INTERVAL_RATIO * medianMs
    return (
        1000 /
        computeMean(
            intervalsMs.filter((intervalMs) => intervalMs <= maxIntervalMs),
        )
    )
}

/** Returns the frequency, from 0 to `sampleRateHz` / 2, at which `frequencyHz` appears once sampled. */
export function computeAliasHz(
    frequencyHz: number,
    sampleRateHz: number,
): number {
    return Math.abs(
        frequencyHz - sampleRateHz * Math.round(frequencyHz / sampleRateHz),
    )
}

/**
 * Returns the magnitude of the Fourier sum of `values` at `frequencyHz`. The spacing of `timesMs`
 * may be uneven. A sine gives amplitude · `values.length` / 2.
 */
export function computeFourierMagnitude(
    timesMs: readonly number[],
    values: readonly number[],
    frequencyHz: number,
): number {
    const radiansPerMs = (2 * Math.PI * frequencyHz) / 1000
    let real = 0
    let imaginary = 0
    for (let index = 0; index < values.length; index++) {
        const phase = radiansPerMs * timesMs[index]
        real += values[index] * Math.cos(phase)
        imaginary += values[index] * Math.sin(phase)
    }
    return Math.hypot(real, imaginary)
}

/** Combines `computeFourierMagnitude` of the three axes in one pass, which saves two thirds of the trigonometry. */
export function computeVectorFourierMagnitude(
    vectors: readonly Omit<Sample, 'mag'>[],
    frequencyHz: number,
): number {
    const radiansPerMs = (2 * Math.PI * frequencyHz) / 1000
    let realX = 0
    let realY = 0
    let realZ = 0
    let imaginaryX = 0
    let imaginaryY = 0
    let imaginaryZ = 0
    for (const { t, x, y, z } of vectors) {
        const phase = radiansPerMs * t
        const cosine = Math.cos(phase)
        const sine = Math.sin(phase)
        realX += x * cosine
        realY += y * cosine
        realZ += z * cosine
        imaginaryX += x * sine
        imaginaryY += y * sine
        imaginaryZ += z * sine
    }
    return Math.hypot(realX, realY, realZ, imaginaryX, imaginaryY, imaginaryZ)
}
