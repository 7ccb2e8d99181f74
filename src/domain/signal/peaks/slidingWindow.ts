import {
    interpolateVectors,
    scaleVector,
    subtractVectors,
    type Vector3,
} from '../vector'
import type { FieldHistory } from './fieldHistory'
import { getWindowLength, type WindowShape } from './windowShapes'

/** The number of bins that are averaged at each end of a window. */
const EDGE_LENGTH = 3
/** The length of each lobe of a reversal, relative to the centre block. */
const LOBE_RATIO = 0.75

export interface Blocks {
    /** The field at the centre, interpolated between the outer blocks. */
    background: Vector3
    /** The centre block minus `background`. A constant field and a constant slope both cancel. */
    contrast: Vector3
    /** The last block minus the first. */
    trend: Vector3
}

/** Measures the newest bins of a history. */
export interface SlidingWindow {
    /** The share of the last block in `background`. */
    afterWeight: number
    /** The variance of `contrast` for white noise with a variance of 1 per bin. */
    noiseGain: number
    /** The same for the reversal. */
    reversalNoiseGain: number
    getStartIndex(): number
    getCenterIndex(): number
    measureBlocks(): Blocks
    /** Returns the field at the window's end minus the field at its start. */
    measureStep(): Vector3
    /** Returns the change across the centre, minus the part that `trend` explains. */
    measureReversal(trend: Vector3): Vector3
}

export function createSlidingWindow(
    history: FieldHistory,
    shape: WindowShape,
): SlidingWindow {
    const { beforeLength, centerLength, afterLength } = shape
    const length = getWindowLength(shape)
    const blockDistance = beforeLength / 2 + centerLength + afterLength / 2
    const afterWeight = (beforeLength + centerLength) / 2 / blockDistance
    const lobeLength = Math.round(LOBE_RATIO * centerLength)
    const middle = beforeLength + Math.floor(centerLength / 2)
    const getStartIndex = (): number => history.getLength() - length

    function computeMean(offset: number, count: number): Vector3 {
        const startIndex = getStartIndex() + offset
        return history.computeMean(startIndex, startIndex + count)
    }

    return {
        afterWeight,
        noiseGain:
            1 / centerLength +
            (1 - afterWeight) ** 2 / beforeLength +
            afterWeight ** 2 / afterLength,
        reversalNoiseGain: 2 / lobeLength,
        getStartIndex,
        getCenterIndex: () =>
            getStartIndex() + beforeLength + (centerLength - 1) / 2,
        measureBlocks: () => {
            const before = computeMean(0, beforeLength)
            const center = computeMean(beforeLength, centerLength)
            const after = computeMean(length - afterLength, afterLength)
            const background = interpolateVectors(before, after, afterWeight)
            return {
                background,
                contrast: subtractVectors(center, background),
                trend: subtractVectors(after, before),
            }
        },
        measureStep: () =>
            subtractVectors(
                computeMean(length - EDGE_LENGTH, EDGE_LENGTH),
                computeMean(0, EDGE_LENGTH),
            ),
        measureReversal: (trend) =>
            subtractVectors(
                subtractVectors(
                    computeMean(middle, lobeLength),
                    computeMean(middle - lobeLength, lobeLength),
                ),
                scaleVector(trend, lobeLength / blockDistance),
            ),
    }
}
