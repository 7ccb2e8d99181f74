import type { CapturedReading } from '../../room'
import type { Sensitivity } from '../../settings'
import { BIN_DURATION_MS } from '../binning'
import type { Reading } from '../pipeline'
import { clampStrength, MAX_STRENGTH, METAL_RANGE_UT } from '../strength'
import { interpolateVectors, type Vector3 } from '../vector'
import { type Centering, computeLevel, createCentering } from './centering'
import { createFieldFilter, type FieldFilter, type Zero } from './fieldFilter'
import {
    computeDistanceUt,
    computeFieldAt,
    computeMedianField,
} from './fieldWindow'

/** Keeps a faint screw silent until it is passed, because the peak detector skips each vibration. */
const SEARCH_FULL_SCALE_UT = 25
/** 0.8 µT/s follows the building's field during a sweep, but not the slope of a screw. */
const BACKGROUND_STEP_UT = (0.8 * BIN_DURATION_MS) / 1000
/** The background is held while the field is further from it than this. */
const MAX_FOLLOWED_UT = 1
/** A peak is left behind once the background has moved by this fraction of it. */
const MAX_DRIFT_RATIO = 0.6
/** A change above this multiple of the peak is another source, or the phone leaving the wall. */
const MAX_CHANGE_RATIO = 3
const MAX_GAP_MS = 1000
const MIN_SAVED_STRENGTH = 5

export type PinpointPhase = 'zeroing' | 'searching' | Centering['phase']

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

export type PinpointTracker = (reading: Reading) => PinpointState

/** The peak that the user is returning to. */
interface Target {
    background: Vector3
    peakUt: number
    rateChange: (changeUt: number) => Centering
}

export const ZEROING_STATE: PinpointState = {
    phase: 'zeroing',
    level: 0,
    changeUt: 0,
    peaks: [],
    hasNewPeak: false,
}

function isTargetLost(
    target: Target,
    field: Vector3,
    background: Vector3,
): boolean {
    return (
        computeDistanceUt(background, target.background) >
            MAX_DRIFT_RATIO * target.peakUt ||
        computeDistanceUt(field, target.background) >
            MAX_CHANGE_RATIO * target.peakUt
    )
}

/** Returns the tracker that runs after zeroing. `field` is the output of `filter` for `reading`. */
function createSearch(
    filter: FieldFilter,
    zero: Zero,
): (reading: Reading, field: Vector3) => PinpointState {
    let background = zero.field
    let target: Target | null = null
    let peaks: readonly PassedPeak[] = []

    function isNearBackground(field: Vector3): boolean {
        return computeDistanceUt(field, background) <= MAX_FOLLOWED_UT
    }

    function followBackground(field: Vector3): void {
        if (isNearBackground(field)) {
            const fraction =
                BACKGROUND_STEP_UT / computeDistanceUt(field, background)
            background = interpolateVectors(
                background,
                field,
                Math.min(fraction, 1),
            )
        } else if (!target) {
            background = filter.measureZero()?.field ?? background
        }
    }

    /** Returns false for a dip, which the detector also reports when the phone leaves a screw and returns. */
    function addPeak({ peak, metal }: Reading, field: Vector3): boolean {
        if (!peak) return false
        if (!target && !isNearBackground(field)) {
            background = computeMedianField(filter.getBins())
        }
        const { timestampMs } = peak
        const peakUt = computeDistanceUt(
            computeFieldAt(filter.getBins(), timestampMs),
            background,
        )
        if (target && peakUt < computeDistanceUt(field, background))
            return false

        target = {
            background,
            peakUt,
            rateChange: createCentering(peakUt, zero.noiseUt),
        }
        peaks = [
            ...peaks,
            { timestampMs, deltaUt: peakUt, pulsing: metal.pulsing },
        ]
        return true
    }

    return (reading, field) => {
        followBackground(field)
        const hasNewPeak = addPeak(reading, field)
        if (target && isTargetLost(target, field, background)) target = null

        const changeUt = computeDistanceUt(
            field,
            target?.background ?? background,
        )
        const { phase, level } = target?.rateChange(changeUt) ?? {
            phase: 'searching' as const,
            level: computeLevel(changeUt, SEARCH_FULL_SCALE_UT),
        }
        return { phase, level, changeUt, peaks, hasNewPeak }
    }
}

/** Creates a tracker that zeroes itself when the phone rests, and again after a gap in the readings. */
export function createPinpointTracker(): PinpointTracker {
    let filter = createFieldFilter()
    let search: ReturnType<typeof createSearch> | null = null
    let previousMs = 0

    return (reading) => {
        if (Math.abs(reading.timestampMs - previousMs) > MAX_GAP_MS) {
            filter = createFieldFilter()
            search = null
        }
        previousMs = reading.timestampMs

        const field = filter.addReading(reading)
        if (search) return search(reading, field)
        const zero = filter.measureZero()
        if (zero) search = createSearch(filter, zero)
        return ZEROING_STATE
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
