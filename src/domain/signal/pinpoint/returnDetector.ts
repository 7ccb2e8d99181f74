import { BIN_DURATION_MS } from '../binning'

/** Stopping and moving back slowly keeps the field at the peak's background for at least this long. */
const MIN_STEADY_MS = 1500
/** The slope of a screw takes less time than this. */
const MAX_RISE_MS = 1000

/**
 * Returns a function that takes, for each bin after a peak, whether the field is at that peak's
 * background. It returns true while a rise fits a return to the screw: steady first, then steep.
 * On a continued sweep, the building's field starts to change at once or changes gradually.
 */
export function createReturnDetector(): (isAtBackground: boolean) => boolean {
    let steadyMs = 0
    let riseMs = 0

    return (isAtBackground) => {
        if (isAtBackground) {
            steadyMs += BIN_DURATION_MS
            riseMs = 0
        } else {
            riseMs += BIN_DURATION_MS
        }
        if (riseMs > MAX_RISE_MS) {
            steadyMs = 0
        }
        return steadyMs >= MIN_STEADY_MS
    }
}
