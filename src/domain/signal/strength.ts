import { clampValue } from '../clampValue'
import type { Sensitivity } from '../settings'

export type Band = 'low' | 'medium' | 'strong'

export const MAX_STRENGTH = 100
/** The inclusive bounds of the `medium` band. */
export const MEDIUM_BAND = { min: 20, max: 60 } as const
/** Sound and haptics are silent below this strength. */
export const MIN_FEEDBACK_STRENGTH = 5

/** The change above the noise floor that gives a strength of 100 in Metal mode. */
export const METAL_RANGE_UT: Record<Sensitivity, number> = {
    low: 40,
    med: 25,
    high: 15,
}
/** The amplitude that gives a strength of 100 in Wire mode. */
const WIRE_RANGE_UT: Record<Sensitivity, number> = { low: 8, med: 5, high: 3 }
const NOISE_FLOOR_FACTOR = 3

export function getBand(strength: number): Band {
    if (strength < MEDIUM_BAND.min) {
        return 'low'
    }
    return strength <= MEDIUM_BAND.max ? 'medium' : 'strong'
}

/** Rounds `value` and limits it to the range from `minStrength` to 100. */
export function clampStrength(value: number, minStrength = 0): number {
    return clampValue(Math.round(value), minStrength, MAX_STRENGTH)
}

export function computeMetalStrength(
    deltaUt: number,
    noiseStd: number,
    sensitivity: Sensitivity,
): number {
    const excessUt = deltaUt - NOISE_FLOOR_FACTOR * noiseStd
    return clampStrength(
        (MAX_STRENGTH * excessUt) / METAL_RANGE_UT[sensitivity],
    )
}

/** Returns 0 if `amplitudeUt` is 0 and otherwise at least 20, so that a possible line is never in the `low` band. */
export function computeWireStrength(
    amplitudeUt: number,
    sensitivity: Sensitivity,
): number {
    if (amplitudeUt === 0) {
        return 0
    }
    const fraction = amplitudeUt / WIRE_RANGE_UT[sensitivity]
    return clampStrength(
        MEDIUM_BAND.min + (MAX_STRENGTH - MEDIUM_BAND.min) * fraction,
    )
}
