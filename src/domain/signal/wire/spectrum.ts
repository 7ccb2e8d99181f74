import { median, pairs } from 'd3-array'
import type { Sample } from '../sample'
import { computeMean } from '../statistics'

/** An interval above this multiple of the median spans a lost sample. */
const MAX_INTERVAL_RATIO = 1.75

/** Returns the sensor's rate, unaffected by jitter and lost samples. Needs at least 2 `samples`. */
export function measureSampleRateHz(samples: readonly Sample[]): number {
    const intervalsMs = pairs(samples, (a, b) => b.t - a.t)
    const maxIntervalMs = MAX_INTERVAL_RATIO * (median(intervalsMs) ?? 0)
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
 * Returns the magnitude of the Fourier sum of `vectors` at `frequencyHz`, over the three axes. It
 * uses each timestamp, so the spacing may be uneven. A sine gives amplitude · `vectors.length` / 2.
 */
export function computeFourierMagnitude(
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
        const cosine = Math.cos(radiansPerMs * t)
        const sine = Math.sin(radiansPerMs * t)
        realX += x * cosine
        realY += y * cosine
        realZ += z * cosine
        imaginaryX += x * sine
        imaginaryY += y * sine
        imaginaryZ += z * sine
    }
    return Math.hypot(realX, realY, realZ, imaginaryX, imaginaryY, imaginaryZ)
}
