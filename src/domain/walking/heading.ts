import { sum } from 'd3-array'
import { normalizeDegrees, RADIANS_PER_DEGREE } from '../geometry/plan'
import {
    computeCrossProduct,
    computeMagnitude,
    scaleVector,
    type Vector3,
} from '../signal/vector'

/** The sine of 60°. Above that pitch the top edge is too close to vertical to give a direction. */
const MAX_TOP_EDGE_ELEVATION = 0.866

/**
 * Returns the tilt-compensated compass heading of the phone's top edge, or of its back while it is
 * held upright. `gravity` is the low-passed acceleration, which points up.
 */
export function computeHeadingDeg(field: Vector3, gravity: Vector3): number {
    const up = scaleVector(gravity, 1 / computeMagnitude(gravity))
    const east = computeCrossProduct(field, up)
    const north = computeCrossProduct(up, east)
    const headingRad =
        up.y > MAX_TOP_EDGE_ELEVATION
            ? Math.atan2(-east.z, -north.z)
            : Math.atan2(east.y, north.y)
    return normalizeDegrees(headingRad / RADIANS_PER_DEGREE)
}

/** Returns the circular mean of angles that repeat every `periodDeg`, in [0, `periodDeg`). */
export function computeMeanAngleDeg(
    anglesDeg: readonly number[],
    periodDeg = 360,
): number {
    const scale = (2 * Math.PI) / periodDeg
    const meanRad = Math.atan2(
        sum(anglesDeg, (angleDeg) => Math.sin(angleDeg * scale)),
        sum(anglesDeg, (angleDeg) => Math.cos(angleDeg * scale)),
    )
    return (meanRad / scale + periodDeg) % periodDeg
}
