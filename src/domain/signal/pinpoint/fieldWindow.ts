import { greatest, median, pairs } from 'd3-array'
import type { Bin } from '../binning'
import { computeMean } from '../statistics'
import {
    computeDistance,
    computeMagnitude,
    interpolateVectors,
    subtractVectors,
    type Vector3,
} from '../vector'

/** At rest, the field's spread is at most this multiple of the noise, plus the hand's rocking. */
const REST_NOISE_FACTOR = 1.3
const REST_ROCKING_UT = 0.25
/** Bins 100 ms apart have independent noise, also on a phone that filters or samples at 10 Hz. */
const NOISE_LAG = 5
const PEAK_TOLERANCE_MS = 60

/** Returns the median of each axis, which a passing screw barely shifts. */
export function computeMedianField(bins: readonly Bin[]): Vector3 {
    const computeMedian = (axis: keyof Vector3): number =>
        median(bins, ({ field }) => field[axis]) ?? 0
    return {
        x: computeMedian('x'),
        y: computeMedian('y'),
        z: computeMedian('z'),
    }
}

/** Returns the largest difference from `background` among the bins near `timestampMs`. */
export function findPeakChange(
    bins: readonly Bin[],
    timestampMs: number,
    background: Vector3,
): Vector3 | undefined {
    const changes = bins
        .filter(
            (bin) =>
                Math.abs(bin.timestampMs - timestampMs) <= PEAK_TOLERANCE_MS,
        )
        .map(({ field }) => subtractVectors(field, background))
    // The maximum of single bins would overstate the peak by their noise.
    const smoothedChanges = pairs(changes, (first, second) =>
        interpolateVectors(first, second, 0.5),
    )
    return greatest(smoothedChanges, computeMagnitude)
}

/** Returns the mean error of one bin. */
export function estimateNoiseUt(bins: readonly Bin[]): number {
    const differencesUt = bins
        .slice(NOISE_LAG)
        .map(({ field }, index) => computeDistance(field, bins[index].field))
    return computeMean(differencesUt) / Math.SQRT2
}

export function isFieldAtRest(bins: readonly Bin[]): boolean {
    const center = computeMedianField(bins)
    const spreadUt = Math.sqrt(
        computeMean(
            bins.map(({ field }) => computeDistance(field, center) ** 2),
        ),
    )
    return (
        spreadUt <= REST_NOISE_FACTOR * estimateNoiseUt(bins) + REST_ROCKING_UT
    )
}
