import { clampStrength, MAX_STRENGTH } from '../strength'

const CENTER_ENTRY_LEVEL = 85
const CENTER_EXIT_LEVEL = 65
/** A change above this multiple of the peak means that the phone is on a line closer to the screw. */
const RISING_RATIO = 1.25
/** A new maximum counts as the peak once the change has fallen below this fraction of it. */
const CONFIRMATION_RATIO = 0.8
/** Limits the allowance for noise to this fraction of the peak. */
const MAX_TOLERANCE_RATIO = 0.25

export interface Centering {
    phase: 'passed' | 'rising' | 'center'
    level: number
}

/** Returns a level from 0 to 100. It is quadratic, so that it changes fastest near `fullScaleUt`. */
export function computeLevel(changeUt: number, fullScaleUt: number): number {
    return clampStrength(MAX_STRENGTH * (changeUt / fullScaleUt) ** 2)
}

/**
 * Returns a function that rates each `changeUt` against a peak. It reports `center` only at a
 * maximum that the phone has already passed, never on a slope that is still rising.
 */
export function createCentering(
    passedPeakUt: number,
    noiseUt: number,
): (changeUt: number) => Centering {
    const toleranceUt = Math.min(noiseUt, MAX_TOLERANCE_RATIO * passedPeakUt)
    let peakUt = passedPeakUt
    let maxUt = passedPeakUt
    let isCentered = false

    return (changeUt) => {
        maxUt = Math.max(maxUt, changeUt - toleranceUt)
        if (changeUt < CONFIRMATION_RATIO * maxUt) peakUt = maxUt

        const level = computeLevel(changeUt, maxUt - toleranceUt)
        if (maxUt > RISING_RATIO * peakUt) {
            isCentered = false
            return {
                phase: 'rising',
                level: Math.min(level, CENTER_EXIT_LEVEL),
            }
        }
        isCentered =
            level >= (isCentered ? CENTER_EXIT_LEVEL : CENTER_ENTRY_LEVEL)
        return { phase: isCentered ? 'center' : 'passed', level }
    }
}
