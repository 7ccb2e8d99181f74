import type { CapturedReading } from '../../room'
import type { Sensitivity } from '../../settings'
import type { Reading } from '../pipeline'
import { clampStrength, MAX_STRENGTH, METAL_RANGE_UT } from '../strength'
import { computeDistance, computeMagnitude, type Vector3 } from '../vector'
import { createBackgroundFollower } from './backgroundFollower'
import {
    type CenteringState,
    type Centering,
    computeLevel,
    createCentering,
} from './centering'
import { createFieldFilter, type FieldFilter, type Zero } from './fieldFilter'
import { computeMedianField, findPeakChange } from './fieldWindow'

const SEARCH_FULL_SCALE_UT = 15
/**
 * The level is 0 until it has been at least `ONSET_LEVEL` for `ONSET_DELAY_MS`. The peak detector
 * skips the samples of each vibration, so an immediate pulse would hide a screw during a sweep.
 */
const ONSET_LEVEL = 12
const ONSET_DELAY_MS = 200
const MAX_GAP_MS = 1000
const MIN_SAVED_STRENGTH = 5

export type PinpointPhase = 'zeroing' | 'searching' | CenteringState['phase']

interface PassedPeak {
    timestampMs: number
    deltaUt: number
    pulsing: boolean
}

export interface PinpointState {
    phase: PinpointPhase
    /** From 0 to 100. After a peak, 100 is the top of that peak. */
    level: number
    /** The distance of the field from the background. */
    changeUt: number
    /** In the order in which they were passed. */
    peaks: readonly PassedPeak[]
    /** True only for the reading that added a peak. */
    hasNewPeak: boolean
}

type PinpointTracker = (reading: Reading) => PinpointState

export const ZEROING_STATE: PinpointState = {
    phase: 'zeroing',
    level: 0,
    changeUt: 0,
    peaks: [],
    hasNewPeak: false,
}

/** Returns the tracker that runs after zeroing. `field` is the output of `filter` for `reading`. */
function createSearch(
    filter: FieldFilter,
    zero: Zero,
): (reading: Reading, field: Vector3) => PinpointState {
    let follower = createBackgroundFollower(zero)
    let centering: Centering | null = null
    let peaks: readonly PassedPeak[] = []

    function isNewPeak(timestampMs: number): boolean {
        if (!centering) {
            return true
        }
        const change = findPeakChange(
            filter.getBins(),
            timestampMs,
            centering.background,
        )
        return (
            change !== undefined &&
            !centering.isPeakExplained(computeMagnitude(change))
        )
    }

    /** Returns true if `reading` has a peak, and the guidance now leads to it. */
    function addPeak({ peak, metal: { pulsing } }: Reading): boolean {
        if (!peak || !isNewPeak(peak.timestampMs)) {
            return false
        }
        const { timestampMs } = peak
        const bins = filter.getBins()
        if (follower.isHeld()) {
            const field = computeMedianField(bins)
            follower = createBackgroundFollower({ ...zero, field })
        }
        const background = follower.getField()
        const change = findPeakChange(bins, timestampMs, background)
        if (!change) {
            return false
        }
        centering = createCentering(background, change, zero.noiseUt)
        const deltaUt = centering.getPeakUt()
        peaks = [...peaks, { timestampMs, deltaUt, pulsing }]
        return true
    }

    /** A slow return can reveal a higher top than the sweep did, or a faint powered line. */
    function updateLastPeak(deltaUt: number, isPulsing: boolean): void {
        const { timestampMs, pulsing } = peaks[peaks.length - 1]
        peaks = [
            ...peaks.slice(0, -1),
            { timestampMs, deltaUt, pulsing: pulsing || isPulsing },
        ]
    }

    return (reading, field) => {
        follower.addField(field)
        const hasNewPeak = addPeak(reading)

        const centeringState = centering?.addField(field)
        if (centering && centeringState) {
            if (centeringState.phase !== 'passed') {
                updateLastPeak(centering.getPeakUt(), reading.metal.pulsing)
            }
            return { ...centeringState, peaks, hasNewPeak }
        }
        centering = null

        const restingZero = follower.isHeld() ? filter.measureZero() : null
        if (restingZero) {
            follower = createBackgroundFollower(restingZero)
        }
        const changeUt = computeDistance(field, follower.getField())
        const level = computeLevel(changeUt, SEARCH_FULL_SCALE_UT)
        return { phase: 'searching', level, changeUt, peaks, hasNewPeak }
    }
}

/** Creates a tracker that zeroes itself when the phone rests, and again after a gap in the readings. */
export function createPinpointTracker(): PinpointTracker {
    let filter = createFieldFilter()
    let search: ReturnType<typeof createSearch> | null = null
    let previousMs = 0
    let belowOnsetAtMs = 0

    return (reading) => {
        if (Math.abs(reading.timestampMs - previousMs) > MAX_GAP_MS) {
            filter = createFieldFilter()
            search = null
        }
        previousMs = reading.timestampMs

        const field = filter.addReading(reading)
        if (!search) {
            const zero = filter.measureZero()
            if (zero) {
                search = createSearch(filter, zero)
            }
            return ZEROING_STATE
        }
        const state = search(reading, field)
        if (state.level < ONSET_LEVEL) {
            belowOnsetAtMs = reading.timestampMs
        }
        return reading.timestampMs - belowOnsetAtMs < ONSET_DELAY_MS
            ? { ...state, level: 0 }
            : state
    }
}

/** Returns the reading to save: the last peak, or the current change before the first peak. */
export function capturePinpointReading(
    { peaks, changeUt }: PinpointState,
    isPulsing: boolean,
    sensitivity: Sensitivity,
): CapturedReading {
    const lastPeak = peaks.at(-1)
    const deltaUt = lastPeak?.deltaUt ?? changeUt
    return {
        mode: 'metal',
        deltaUt,
        strength: clampStrength(
            (MAX_STRENGTH * deltaUt) / METAL_RANGE_UT[sensitivity],
            MIN_SAVED_STRENGTH,
        ),
        pulsing: isPulsing || lastPeak?.pulsing === true,
    }
}
