import { isValidSample, type Sample } from '../signal/sample'
import { createLowPassFilter } from './lowPass'

/** Two such stages keep a cadence of 1 to 3 Hz, and remove the impact of a heel or of a tap on the screen. */
const SMOOTHING_TIME_CONSTANT_MS = 60
const GRAVITY_TIME_CONSTANT_MS = 1500
const STEP_THRESHOLD_MS2 = 0.35
const RESET_THRESHOLD_MS2 = 0
const MIN_STEP_INTERVAL_MS = 300

/**
 * Returns a function to call with each accelerometer sample, which returns true once per step. It
 * reads only the magnitude, so the phone's orientation does not matter.
 */
export function createStepDetector(): (acceleration: Sample) => boolean {
    const applyFirstStage = createLowPassFilter(SMOOTHING_TIME_CONSTANT_MS)
    const applySecondStage = createLowPassFilter(SMOOTHING_TIME_CONSTANT_MS)
    const estimateGravity = createLowPassFilter(GRAVITY_TIME_CONSTANT_MS)
    let lastStepMs = -Infinity
    let isAboveThreshold = false

    return (acceleration) => {
        if (!isValidSample(acceleration)) {
            return false
        }
        const { t, mag } = acceleration
        const verticalMs2 =
            applySecondStage(applyFirstStage(mag, t), t) -
            estimateGravity(mag, t)
        if (verticalMs2 < RESET_THRESHOLD_MS2) {
            isAboveThreshold = false
        }
        if (isAboveThreshold || verticalMs2 < STEP_THRESHOLD_MS2) {
            return false
        }

        isAboveThreshold = true
        if (Math.abs(t - lastStepMs) < MIN_STEP_INTERVAL_MS) {
            return false
        }
        lastStepMs = t
        return true
    }
}
