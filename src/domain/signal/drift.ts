const MAX_DRIFT_UT = 10
const REST_DURATION_MS = 10_000
/** The phone is at rest while the smoothed field stays within this distance of one value. */
const REST_TOLERANCE_UT = 2

/**
 * Returns a function to call with each bin's `deltaUt`. Its result becomes true after 10 s at rest
 * more than 10 µT from the baseline, and stays true until that offset ends.
 */
export function createDriftDetector(): (
    deltaUt: number,
    timestampMs: number,
) => boolean {
    let restStart: { deltaUt: number; timestampMs: number } | null = null
    let hasDrifted = false

    return (deltaUt, timestampMs) => {
        if (deltaUt <= MAX_DRIFT_UT) {
            restStart = null
            hasDrifted = false
        } else if (
            !restStart ||
            Math.abs(deltaUt - restStart.deltaUt) > REST_TOLERANCE_UT
        ) {
            restStart = { deltaUt, timestampMs }
        } else if (timestampMs - restStart.timestampMs >= REST_DURATION_MS) {
            hasDrifted = true
        }
        return hasDrifted
    }
}
