import { computeMagnitude, type Vector3 } from '../vector'
import type { FieldHistory } from './fieldHistory'
import { createHandProjection, type HandComponents } from './handFrame'
import { createContrastNoiseEstimator, WARM_UP_COUNT } from './noise'
import {
    type Blocks,
    createSlidingWindow,
    type SlidingWindow,
} from './slidingWindow'
import type { WindowShape } from './windowShapes'

/** A score is a squared signal-to-noise ratio, summed over the axes. */
const MIN_SCORE = 18
/** The twist axis is the least predictable, and a screw seldom peaks along it. */
const TWIST_WEIGHT = 0.6
const MIN_SYMMETRY = 0.55
/** A lower symmetry reduces the score. */
const FULL_SYMMETRY = 0.8
/** The largest step across a window, relative to its contrast. */
const MAX_STEP_RATIO = 1.5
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

/** Returns the dot product of `a` and `b` in units of the noise. For `a` = `b`, that is its score. */
function computeWeightedProduct(
    a: HandComponents,
    b: HandComponents,
    variance: HandComponents,
): number {
    return (
        (a.parallel * b.parallel) / variance.parallel +
        (a.rocking * b.rocking) / variance.rocking +
        (TWIST_WEIGHT * a.twist * b.twist) / variance.twist
    )
}

/**
 * Returns 1 if the centre block differs equally from both outer blocks, and 0 if it equals one.
 *
 * @param relativeTrend - The difference between the outer blocks, as a fraction of the contrast.
 */
function computeSymmetry(relativeTrend: number, afterWeight: number): number {
    const rise = 1 + afterWeight * relativeTrend
    const fall = 1 - (1 - afterWeight) * relativeTrend
    return Math.min(rise, fall)
}

/** Returns 0 unless the field leaves the background and returns to it, which a recalibration step does not. */
function computeScore(
    window: SlidingWindow,
    blocks: Blocks,
    variance: HandComponents,
): number {
    const projectChange = createHandProjection(blocks.background)
    const contrast = projectChange(blocks.contrast)
    const contrastScore = computeWeightedProduct(contrast, contrast, variance)

    const trend = projectChange(blocks.trend)
    const symmetry = computeSymmetry(
        computeWeightedProduct(trend, contrast, variance) / contrastScore,
        window.afterWeight,
    )
    // Slow twisting alone makes the ends of a window differ, so that axis is left out.
    const step = { ...projectChange(window.measureStep()), twist: 0 }
    const stepScore = computeWeightedProduct(step, step, variance)
    if (
        symmetry < MIN_SYMMETRY ||
        stepScore > MAX_STEP_RATIO ** 2 * contrastScore
    ) {
        return 0
    }

    // The field along a horizontal sweep reverses over a screw, which is further evidence.
    const reversalUt = projectChange(window.measureReversal(blocks.trend)).twist
    const reversalVariance =
        (variance.twist * window.reversalNoiseGain) / window.noiseGain
    const reversalScore = Math.min(
        reversalUt ** 2 / reversalVariance,
        MAX_REVERSAL_RATIO * contrastScore,
    )

    const symmetryFactor = Math.min(1, symmetry / FULL_SYMMETRY) ** 2
    return (contrastScore + reversalScore) * symmetryFactor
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
    const estimateVariance = createContrastNoiseEstimator(
        window.noiseGain,
        shape.twistStdUt,
    )

    return (sensorVariance, minStartIndex) => {
        const startIndex = window.getStartIndex()
        if (startIndex < minStartIndex) {
            return null
        }
        const blocks = window.measureBlocks()
        const projectChange = createHandProjection(blocks.background)
        const contrast = projectChange(blocks.contrast)
        const variance = estimateVariance(contrast, sensorVariance)

        // This upper bound rejects most windows without the cost of the full score.
        const maxScore =
            (1 + MAX_REVERSAL_RATIO) *
            computeWeightedProduct(contrast, contrast, variance)
        if (maxScore < MIN_SCORE || startIndex < WARM_UP_COUNT) {
            return null
        }
        const score = computeScore(window, blocks, variance)
        if (score < MIN_SCORE) {
            return null
        }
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
