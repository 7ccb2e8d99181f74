import { clampValue } from '../../clampValue'
import {
    computeMagnitude,
    interpolateVectors,
    subtractVectors,
} from '../vector'
import type { FieldHistory } from './fieldHistory'
import type { HandComponents } from './handFrame'

/** The number of values before a running variance is reliable: 0.5 s. */
export const WARM_UP_COUNT = 25
/** The time constant of a running variance: 15 s. */
const MAX_AVERAGED_COUNT = 750
/** Limits each squared value to this multiple of the variance, so that a screw is not learnt as noise. */
const OUTLIER_RATIO = 5
const MIN_SENSOR_VARIANCE = 0.001
/** Some phones low-pass filter their output, so shorter blocks would understate the noise. */
const MIN_BLOCK_LENGTH = 5
const MAX_BLOCK_LENGTH = 20
const MIN_SAMPLES_PER_BLOCK = 2
/** The contrast that the building's field and the sensor's slow drift cause on each axis. */
const DRIFT_STD_UT = 0.055
/** The contrast that a hand causes by rocking the phone. A lower value gives false peaks on quiet sensors. */
const ROCKING_STD_UT = 0.175
/** Discounts the observed variance, which is noisy, before it overrides the modelled one. */
const OBSERVED_VARIANCE_FACTOR = 0.9

/**
 * Returns a function that takes a zero-mean `value` and returns the running variance. The outlier
 * limit is relative to that variance or to `expectedVariance`, whichever is larger.
 */
function createRunningVariance(): (
    value: number,
    expectedVariance: number,
) => number {
    let variance = 0
    let count = 0

    return (value, expectedVariance) => {
        count = Math.min(count + 1, MAX_AVERAGED_COUNT)
        const maxSquare =
            count > WARM_UP_COUNT
                ? OUTLIER_RATIO * Math.max(variance, expectedVariance)
                : Infinity
        variance += (Math.min(value * value, maxSquare) - variance) / count
        return variance
    }
}

/** Returns a function to call once per bin, which returns the sensor's variance per bin and axis in µT². */
export function createSensorNoiseEstimator(
    history: FieldHistory,
): (binsPerSample: number) => number {
    const updateVariance = createRunningVariance()

    return (binsPerSample) => {
        const length = clampValue(
            Math.round(MIN_SAMPLES_PER_BLOCK * binsPerSample),
            MIN_BLOCK_LENGTH,
            MAX_BLOCK_LENGTH,
        )
        const endIndex = history.getLength()
        const startIndex = endIndex - 3 * length
        if (startIndex < 0) {
            return 0
        }

        const before = history.computeMean(startIndex, startIndex + length)
        const center = history.computeMean(
            startIndex + length,
            endIndex - length,
        )
        const after = history.computeMean(endIndex - length, endIndex)
        const contrast = subtractVectors(
            center,
            interpolateVectors(before, after, 0.5),
        )
        // Each of the 3 axes of the contrast has 1.5 times the variance of a block's mean.
        const noiseGain = (3 * 1.5) / length
        return updateVariance(
            computeMagnitude(contrast) / Math.sqrt(noiseGain),
            MIN_SENSOR_VARIANCE,
        )
    }
}

/**
 * Returns a function to call once per bin, which returns the variance in µT² that a window's
 * `contrast` has without a screw. On each axis, that is the modelled sum of sensor noise, drift and
 * hand motion, or the observed variance if it is larger.
 *
 * @param noiseGain - The factor from `sensorVariance` to the variance of the contrast.
 */
export function createContrastNoiseEstimator(
    noiseGain: number,
    twistStdUt: number,
): (contrast: HandComponents, sensorVariance: number) => HandComponents {
    function createAxisEstimator(
        handVariance: number,
    ): (contrastUt: number, sensorVariance: number) => number {
        const updateVariance = createRunningVariance()
        return (contrastUt, sensorVariance) => {
            const modelled =
                sensorVariance * noiseGain + DRIFT_STD_UT ** 2 + handVariance
            const observed = updateVariance(contrastUt, modelled)
            return Math.max(modelled, OBSERVED_VARIANCE_FACTOR * observed)
        }
    }
    const estimateParallel = createAxisEstimator(0)
    const estimateRocking = createAxisEstimator(ROCKING_STD_UT ** 2)
    const estimateTwist = createAxisEstimator(
        ROCKING_STD_UT ** 2 + twistStdUt ** 2,
    )

    return ({ parallel, rocking, twist }, sensorVariance) => ({
        parallel: estimateParallel(parallel, sensorVariance),
        rocking: estimateRocking(rocking, sensorVariance),
        twist: estimateTwist(twist, sensorVariance),
    })
}
