import { BIN_DURATION_MS } from '../binning'
import { clampStrength, MAX_STRENGTH } from '../strength'
import { computeDotProduct, computeMagnitude, type Vector3 } from '../vector'

/** A change above this multiple of the peak means that the phone is on a line closer to the screw. */
export const RISING_RATIO = 1.25
/** A change above this multiple of the peak is another source, or the phone leaving the wall. */
const MAX_CHANGE_RATIO = 3
/** A new maximum counts as the peak once the change has fallen below this fraction of it. */
const CONFIRMATION_RATIO = 0.8
/** Limits the allowance for noise to this fraction of the peak. */
const MAX_TOLERANCE_RATIO = 0.3
const ROCKING_TOLERANCE_UT = 0.3
const ON_PEAK_LEVEL = 25
const CENTER_ENTRY_LEVEL = 85
const CENTER_EXIT_LEVEL = 65
/** A sweep crosses the entry level on the slope of a stronger screw in less time than this. */
const CENTER_DEBOUNCE_MS = 120
const RETURN_TIMEOUT_MS = 8000

export interface CenteringState {
    phase: 'passed' | 'rising' | 'center'
    level: number
}

/** Guides the phone back to one peak. */
export interface Centering {
    /** Takes each bin's difference from the background. Returns null once the peak is left behind. */
    addChange(change: Vector3): CenteringState | null
    isOnPeak(): boolean
}

/** Returns a level from 0 to 100. It is quadratic, so that it changes fastest near `fullScaleUt`. */
export function computeLevel(changeUt: number, fullScaleUt: number): number {
    return clampStrength(
        MAX_STRENGTH * (Math.max(changeUt, 0) / fullScaleUt) ** 2,
    )
}

/**
 * Scales the level to `peakChange`, counting only the part of a change that has its direction.
 * Above that peak the phase is `rising`, until the phone has passed the new maximum too.
 */
export function createCentering(
    peakChange: Vector3,
    noiseUt: number,
): Centering {
    const passedUt = computeMagnitude(peakChange)
    const toleranceUt = Math.min(
        noiseUt + ROCKING_TOLERANCE_UT,
        MAX_TOLERANCE_RATIO * passedUt,
    )
    let confirmedUt = passedUt
    let maxUt = passedUt
    let centeredMs = 0
    let offPeakMs = 0

    return {
        isOnPeak: () => offPeakMs === 0,
        addChange: (change) => {
            if (
                offPeakMs > RETURN_TIMEOUT_MS ||
                computeMagnitude(change) > MAX_CHANGE_RATIO * passedUt
            ) {
                return null
            }
            const changeUt = computeDotProduct(change, peakChange) / passedUt
            maxUt = Math.max(maxUt, changeUt - toleranceUt)
            if (changeUt < CONFIRMATION_RATIO * maxUt) confirmedUt = maxUt

            const level = computeLevel(changeUt, maxUt - toleranceUt)
            offPeakMs = level < ON_PEAK_LEVEL ? offPeakMs + BIN_DURATION_MS : 0
            if (maxUt > RISING_RATIO * confirmedUt) {
                centeredMs = 0
                return {
                    phase: 'rising',
                    level: Math.min(level, CENTER_EXIT_LEVEL),
                }
            }
            const minLevel =
                centeredMs >= CENTER_DEBOUNCE_MS
                    ? CENTER_EXIT_LEVEL
                    : CENTER_ENTRY_LEVEL
            centeredMs = level >= minLevel ? centeredMs + BIN_DURATION_MS : 0
            return {
                phase: centeredMs >= CENTER_DEBOUNCE_MS ? 'center' : 'passed',
                level,
            }
        },
    }
}
