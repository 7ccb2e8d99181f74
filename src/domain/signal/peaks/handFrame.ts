import type { Vector3 } from '../vector'

/** One value for each of three perpendicular axes, which an unsteady hand affects differently. */
export interface HandComponents {
    /** Along the background field, which no small rotation changes. */
    parallel: number
    /** Changed only by rocking, which the wall limits. */
    rocking: number
    /** Across the field in the screen's plane. On a wall it is roughly horizontal. */
    twist: number
}

/** Returns a function that splits a change of the field `background` into its hand components. */
export function createHandProjection(
    background: Vector3,
): (change: Vector3) => HandComponents {
    const azimuth = Math.atan2(background.y, background.x)
    const elevation = Math.atan2(
        background.z,
        Math.hypot(background.x, background.y),
    )
    const cosAzimuth = Math.cos(azimuth)
    const sinAzimuth = Math.sin(azimuth)
    const cosElevation = Math.cos(elevation)
    const sinElevation = Math.sin(elevation)

    return ({ x, y, z }) => {
        const inPlane = x * cosAzimuth + y * sinAzimuth
        return {
            parallel: inPlane * cosElevation + z * sinElevation,
            rocking: z * cosElevation - inPlane * sinElevation,
            twist: y * cosAzimuth - x * sinAzimuth,
        }
    }
}
