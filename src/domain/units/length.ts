import Fraction from 'fraction.js'
import type { Units } from '../settings'

export const CM_PER_INCH = 2.54
export const CM_PER_FOOT = 30.48

/** Subdivisions per unit: a tape measure's 1 mm and 1/16 in, and 1 cm and 1/2 in for estimates. */
const SUBDIVISIONS = {
    measured: { cm: 10, in: 16 },
    approximate: { cm: 1, in: 2 },
}

/** Returns `lengthCm` in `units` without the unit: `166.5` in cm, `65 9/16` in inches. */
export function formatLengthNumber(
    lengthCm: number,
    units: Units,
    isApproximate = false,
): string {
    const subdivisions =
        SUBDIVISIONS[isApproximate ? 'approximate' : 'measured'][units]
    if (units === 'cm') {
        return String(Math.round(lengthCm * subdivisions) / subdivisions)
    }
    const numerator = Math.round((lengthCm / CM_PER_INCH) * subdivisions)
    return new Fraction(numerator, subdivisions).toFraction(true)
}
