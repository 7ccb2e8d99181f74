import { least, median, pairs } from 'd3-array'
import type { Bin } from '../binning'
import { computeMean } from '../statistics'
import { computeMagnitude, subtractVectors, type Vector3 } from '../vector'

/** At rest, the field's spread is at most this multiple of the noise, plus the hand's rocking. */
const REST_NOISE_FACTOR = 1.3
const REST_ROCKING_UT = 0.25

export function computeDistanceUt(a: Vector3, b: Vector3): number {
    return computeMagnitude(subtractVectors(a, b))
}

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

/** Returns the median field of the three bins nearest to `timestampMs`. */
export function computeFieldAt(
    bins: readonly Bin[],
    timestampMs: number,
): Vector3 {
    const index =
        least(bins.keys(), (binIndex) =>
            Math.abs(bins[binIndex].timestampMs - timestampMs),
        ) ?? 0
    return computeMedianField(bins.slice(Math.max(index - 1, 0), index + 2))
}

/** Returns the mean error of one bin, estimated from the differences between consecutive bins. */
export function estimateNoiseUt(bins: readonly Bin[]): number {
    return (
        computeMean(
            pairs(bins, (a, b) => computeDistanceUt(a.field, b.field)),
        ) / Math.SQRT2
    )
}

export function isFieldAtRest(bins: readonly Bin[]): boolean {
    const center = computeMedianField(bins)
    const spreadUt = Math.sqrt(
        computeMean(
            bins.map(({ field }) => computeDistanceUt(field, center) ** 2),
        ),
    )
    return (
        spreadUt <= REST_NOISE_FACTOR * estimateNoiseUt(bins) + REST_ROCKING_UT
    )
}
