import type { Vector3 } from '../vector'

/** The components of a field change, on axes that an unsteady hand affects differently. */
export type HandComponents = readonly [
    /** Along the background field, which no small rotation changes. */
    parallel: number,
    /** Changed only by rocking, which the wall limits. */
    rocking: number,
    /** Across the field in the screen's plane. On a wall it is roughly horizontal. */
    twist: number,
]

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
        return [
            inPlane * cosElevation + z * sinElevation,
            z * cosElevation - inPlane * sinElevation,
            y * cosAzimuth - x * sinAzimuth,
        ]
    }
}
