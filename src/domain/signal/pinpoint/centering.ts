import { BIN_DURATION_MS } from '../binning'
import { clampStrength, MAX_STRENGTH } from '../strength'
import {
    computeDotProduct,
    computeMagnitude,
    subtractVectors,
    type Vector3,
} from '../vector'
import { createReturnDetector } from './returnDetector'

/** A change above this multiple of the peak means that the phone is on a line closer to the screw. */
const RISING_RATIO = 1.25
/** A change above this multiple of the peak is another source, or the phone leaving the wall. */
const MAX_CHANGE_RATIO = 3
/** A change below this fraction of the peak counts as the background. */
const BACKGROUND_RATIO = 0.4
/** On a continued sweep, the building's field can imitate a peak of up to this amplitude. */
const MAX_BUILDING_CHANGE_UT = 6
/** The smoothed field has this fraction of one bin's noise. */
const SMOOTHED_NOISE_RATIO = 0.5
const ROCKING_TOLERANCE_UT = 0.3
/** The full scale is at least this multiple of the tolerance, so that noise cannot fill it. */
const MIN_FULL_SCALE_RATIO = 2
const ON_PEAK_LEVEL = 25
const CENTER_ENTRY_LEVEL = 85
const CENTER_EXIT_LEVEL = 70
/** A sweep crosses the entry level on the slope of a stronger screw in less time than this. */
const CENTER_DEBOUNCE_MS = 120
/** The longest time in the `passed` or the `rising` phase. */
const PHASE_TIMEOUT_MS = 8000
/** A slow return stays on the top for at least this long, and a sweep does not. */
const MIN_DWELL_MS = 600
/** The time that a user takes to come back after overshooting the centre. */
const OVERSHOOT_DURATION_MS = 1500
/** After a dwell, the detector can report the top itself, and later the dip before the next return. */
const TOP_LOCKOUT_MS = 1200
const DIP_LOCKOUT_MS = 4000

export interface CenteringState {
    /** `rising` is a high level that may not be the screw's top. It lasts until the phone has crossed it. */
    phase: 'passed' | 'rising' | 'center'
    level: number
    /** The distance of the field from the background. */
    changeUt: number
}

/** Guides the phone back to one peak. */
export interface Centering {
    background: Vector3
    /** Takes the smoothed field of each bin. Returns null once the peak is left behind. */
    addField(field: Vector3): CenteringState | null
    /** Returns the amplitude of the highest top that the phone has crossed. */
    getPeakUt(): number
    /** Returns true if moving around this peak explains a detected peak of `changeUt` from its background. */
    isPeakExplained(changeUt: number): boolean
}

/** Returns a level from 0 to 100. It is quadratic, so that it changes fastest near `fullScaleUt`. */
export function computeLevel(changeUt: number, fullScaleUt: number): number {
    return clampStrength(
        MAX_STRENGTH * (Math.max(changeUt, 0) / fullScaleUt) ** 2,
    )
}

/**
 * Scales the level to a peak whose top has the field `background` + `peakChange`. Only the part of
 * a change that has the direction of `peakChange` counts.
 */
export function createCentering(
    background: Vector3,
    peakChange: Vector3,
    noiseUt: number,
): Centering {
    const initialPeakUt = computeMagnitude(peakChange)
    const toleranceUt = SMOOTHED_NOISE_RATIO * noiseUt + ROCKING_TOLERANCE_UT
    const detectReturn = createReturnDetector()
    let peakUt = initialPeakUt
    let maxUt = initialPeakUt
    let level = 0
    let phase: CenteringState['phase'] = 'passed'
    let phaseDurationMs = 0
    let aboveEntryMs = 0
    let sinceDwellMs = Infinity
    /** The time off the peak for which a faint peak remains verified. */
    let verifiedForMs = 0

    /** Returns true if the building's field is ruled out as the cause of a high level. */
    function isVerified(): boolean {
        return peakUt > MAX_BUILDING_CHANGE_UT || verifiedForMs > 0
    }

    function updateLevel(change: Vector3): void {
        const projectedUt =
            computeDotProduct(change, peakChange) / initialPeakUt
        maxUt = Math.max(maxUt, projectedUt - toleranceUt)
        level = computeLevel(
            projectedUt,
            Math.max(maxUt - toleranceUt, MIN_FULL_SCALE_RATIO * toleranceUt),
        )
        aboveEntryMs =
            level >= CENTER_ENTRY_LEVEL ? aboveEntryMs + BIN_DURATION_MS : 0
    }

    function getNextPhase(isReturn: boolean): CenteringState['phase'] {
        if (phase === 'rising') {
            return level < ON_PEAK_LEVEL ? 'passed' : 'rising'
        }
        if (level < CENTER_EXIT_LEVEL) {
            return 'passed'
        }
        if (maxUt > RISING_RATIO * peakUt || !(isVerified() || isReturn)) {
            return 'rising'
        }
        return aboveEntryMs >= CENTER_DEBOUNCE_MS ? 'center' : phase
    }

    /** `hasCrossedTop` is true for the bin in which a `rising` phase ends at the background. */
    function updateVerification(hasCrossedTop: boolean): void {
        const hasDwelled = phaseDurationMs >= MIN_DWELL_MS
        if (phase === 'center') {
            // A phone that leaves after resting on the centre is probably sweeping again.
            const hasRested = sinceDwellMs < TOP_LOCKOUT_MS
            verifiedForMs = hasRested ? BIN_DURATION_MS : OVERSHOOT_DURATION_MS
        } else if (hasCrossedTop && hasDwelled) {
            verifiedForMs = PHASE_TIMEOUT_MS
        } else if (level < ON_PEAK_LEVEL) {
            verifiedForMs -= BIN_DURATION_MS
        }
        const isDwelling = phase !== 'passed' && hasDwelled && isVerified()
        sinceDwellMs = isDwelling ? 0 : sinceDwellMs + BIN_DURATION_MS
    }

    function updatePhase(changeUt: number): void {
        const backgroundLimitUt = BACKGROUND_RATIO * maxUt
        const nextPhase = getNextPhase(
            detectReturn(changeUt < backgroundLimitUt),
        )
        const hasRiseEnded = phase === 'rising' && nextPhase === 'passed'
        if (hasRiseEnded) {
            peakUt = maxUt
        }
        // Unlike the building's field, a screw has the same background on both sides.
        updateVerification(
            hasRiseEnded && changeUt < backgroundLimitUt + toleranceUt,
        )
        phaseDurationMs =
            nextPhase === phase ? phaseDurationMs + BIN_DURATION_MS : 0
        phase = nextPhase
    }

    return {
        background,
        getPeakUt: () => peakUt,
        isPeakExplained: (changeUt) => {
            const isDip = changeUt < BACKGROUND_RATIO * maxUt
            const lockoutMs = isDip ? DIP_LOCKOUT_MS : TOP_LOCKOUT_MS
            return (
                (isVerified() && level >= ON_PEAK_LEVEL) ||
                sinceDwellMs < lockoutMs
            )
        },
        addField: (field) => {
            const change = subtractVectors(field, background)
            const changeUt = computeMagnitude(change)
            const hasTimedOut =
                phase !== 'center' && phaseDurationMs > PHASE_TIMEOUT_MS
            if (hasTimedOut || changeUt > MAX_CHANGE_RATIO * peakUt) {
                return null
            }
            updateLevel(change)
            updatePhase(changeUt)
            // A full level would sound like the centre.
            const maxLevel =
                phase === 'rising' ? CENTER_EXIT_LEVEL : MAX_STRENGTH
            return { phase, level: Math.min(level, maxLevel), changeUt }
        },
    }
}
