import { computeMagnitude, type Vector3 } from './vector'

/** The smallest full-scale range per axis among common phone magnetometers. */
const SATURATION_UT = 1200
/** A sensor that delivers no valid sample for this long has stalled. */
export const STALL_TIMEOUT_MS = 2000

/** One sensor event: µT from the magnetometer, m/s² from the accelerometer. */
export interface Sample extends Vector3 {
    /** Milliseconds on the sensor's clock, which is unrelated to `Date.now()`. */
    t: number
    mag: number
}

export function createSample(t: number, { x, y, z }: Vector3): Sample {
    return { t, x, y, z, mag: computeMagnitude({ x, y, z }) }
}

/** Returns false for non-finite values, and for the zero vector that iOS emits until it is ready. */
export function isValidSample({ t, mag }: Sample): boolean {
    return (
        Math.abs(t) <= Number.MAX_SAFE_INTEGER &&
        Number.isFinite(mag) &&
        mag > 0
    )
}

export function isFieldSaturated({ x, y, z }: Vector3): boolean {
    return Math.max(Math.abs(x), Math.abs(y), Math.abs(z)) >= SATURATION_UT
}
