import { computeMagnitude, type Vector3 } from '../vector'
import type { FieldHistory } from './fieldHistory'
import { createHandProjection, type HandComponents } from './handFrame'
import { createRunningVariance, WARM_UP_COUNT } from './noise'
import {
    type Blocks,
    createSlidingWindow,
    type SlidingWindow,
} from './slidingWindow'
import type { WindowShape } from './windowShapes'

/** A score is a squared signal-to-noise ratio. */
const MIN_SCORE = 17
const ROCKING_STD_UT = 0.2
/** The twist axis is the least predictable, and a screw seldom peaks along it. */
const TWIST_WEIGHT = 0.6
const AXIS_WEIGHTS: HandComponents = [1, 1, TWIST_WEIGHT]
/** Discounts the observed variance, which is noisy, before it overrides the modelled one. */
const OBSERVED_VARIANCE_FACTOR = 0.9
const MIN_SYMMETRY = 0.55
/** A lower symmetry reduces the score. */
const FULL_SYMMETRY = 0.8
/** The largest step across a window, relative to its contrast. */
const MAX_STEP_RATIO = 2
/** The largest score of a reversal, relative to that of the contrast. */
const MAX_REVERSAL_RATIO = 0.5

/** A window that holds a peak. Indices count the bins of the history. */
export interface Candidate {
    score: number
    startIndex: number
    centerIndex: number
    endIndex: number
    background: Vector3
    contrastUt: number
}

/** Returns the dot product of `a` and `b`, with each axis multiplied by its entry in `weights`. */
function computeWeightedProduct(
    a: HandComponents,
    b: HandComponents,
    weights: readonly number[],
): number {
    return (
        a[0] * b[0] * weights[0] +
        a[1] * b[1] * weights[1] +
        a[2] * b[2] * weights[2]
    )
}

/** Returns 0 unless the field leaves the background and returns to it, which a recalibration step does not. */
function computeScore(
    window: SlidingWindow,
    blocks: Blocks,
    weights: readonly number[],
): number {
    const projectChange = createHandProjection(blocks.background)
    const contrast = projectChange(blocks.contrast)
    const contrastScore = computeWeightedProduct(contrast, contrast, weights)

    // The symmetry is 1 if the centre differs equally from both outer blocks, and 0 for a step.
    const skew =
        computeWeightedProduct(projectChange(blocks.trend), contrast, weights) /
        contrastScore
    const symmetry = Math.min(
        1 + window.afterWeight * skew,
        1 - (1 - window.afterWeight) * skew,
    )
    if (symmetry < MIN_SYMMETRY) return 0

    const [parallelWeight, rockingWeight, twistWeight] = weights
    const step = projectChange(window.measureStep())
    const stepScore = computeWeightedProduct(step, step, [
        parallelWeight,
        rockingWeight,
        0,
    ])
    if (stepScore > MAX_STEP_RATIO ** 2 * contrastScore) return 0

    // The field along a horizontal sweep reverses over a screw, which is further evidence.
    const [, , reversalUt] = projectChange(window.measureReversal(blocks.trend))
    const reversalWeight =
        ((twistWeight / TWIST_WEIGHT) * window.noiseGain) /
        (2 / window.lobeLength)
    const reversalScore = Math.min(
        reversalUt ** 2 * reversalWeight,
        MAX_REVERSAL_RATIO * contrastScore,
    )

    return (
        (contrastScore + reversalScore) *
        Math.min(1, symmetry / FULL_SYMMETRY) ** 2
    )
}

/**
 * Returns a function to call once per bin, which tests the newest window of `history` for a peak.
 * It skips a window that starts before `minStartIndex`.
 */
export function createWindowScorer(
    history: FieldHistory,
    shape: WindowShape,
): (sensorVariance: number, minStartIndex: number) => Candidate | null {
    const window = createSlidingWindow(history, shape)
    const handVariances: HandComponents = [
        0,
        ROCKING_STD_UT ** 2,
        ROCKING_STD_UT ** 2 + shape.twistStdUt ** 2,
    ]
    const varianceUpdaters = handVariances.map(() => createRunningVariance())

    return (sensorVariance, minStartIndex) => {
        const startIndex = window.getStartIndex()
        if (startIndex < minStartIndex) return null

        const blocks = window.measureBlocks()
        const contrast = createHandProjection(blocks.background)(
            blocks.contrast,
        )
        const weights = contrast.map((valueUt, axisIndex) => {
            const modelled =
                sensorVariance * window.noiseGain +
                shape.driftStdUt ** 2 +
                handVariances[axisIndex]
            const observed = varianceUpdaters[axisIndex](valueUt, modelled)
            return (
                AXIS_WEIGHTS[axisIndex] /
                Math.max(modelled, OBSERVED_VARIANCE_FACTOR * observed)
            )
        })
        const maxScore =
            (1 + MAX_REVERSAL_RATIO) *
            computeWeightedProduct(contrast, contrast, weights)
        if (maxScore < MIN_SCORE || startIndex < WARM_UP_COUNT) return null

        const score = computeScore(window, blocks, weights)
        if (score < MIN_SCORE) return null
        return {
            score,
            startIndex,
            centerIndex: window.getCenterIndex(),
            endIndex: history.getLength(),
            background: blocks.background,
            contrastUt: computeMagnitude(blocks.contrast),
        }
    }
}
