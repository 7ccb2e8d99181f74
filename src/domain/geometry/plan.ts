import { sum } from 'd3-array'
import type { PlanPosition } from '../room'

export const RADIANS_PER_DEGREE = Math.PI / 180
/** Absorbs floating-point error in a position or length that is exactly at a limit. */
export const POSITION_TOLERANCE_CM = 0.01

export const ORIGIN: PlanPosition = { xCm: 0, yCm: 0 }

export interface BoundingBox {
    minXCm: number
    minYCm: number
    maxXCm: number
    maxYCm: number
}

/** Returns the equivalent of `angleDeg` in [0, 360). */
export function normalizeDegrees(angleDeg: number): number {
    return ((angleDeg % 360) + 360) % 360
}

export function computeDistanceCm(
    from: PlanPosition,
    to: PlanPosition,
): number {
    return Math.hypot(to.xCm - from.xCm, to.yCm - from.yCm)
}

/** Returns the compass bearing from `from` to `to`: 0 is north (map-up) and 90 is east. */
export function computeBearingDeg(
    from: PlanPosition,
    to: PlanPosition,
): number {
    const bearingRad = Math.atan2(to.xCm - from.xCm, from.yCm - to.yCm)
    return normalizeDegrees(bearingRad / RADIANS_PER_DEGREE)
}

/** Returns the position that is `distanceCm` from `origin` on the compass bearing `bearingDeg`. */
export function translatePosition(
    origin: PlanPosition,
    bearingDeg: number,
    distanceCm: number,
): PlanPosition {
    const bearingRad = bearingDeg * RADIANS_PER_DEGREE
    return {
        xCm: origin.xCm + distanceCm * Math.sin(bearingRad),
        yCm: origin.yCm - distanceCm * Math.cos(bearingRad),
    }
}

/** Rotates `position` clockwise about the origin. */
export function rotatePosition(
    position: PlanPosition,
    angleDeg: number,
): PlanPosition {
    return translatePosition(
        ORIGIN,
        computeBearingDeg(ORIGIN, position) + angleDeg,
        computeDistanceCm(ORIGIN, position),
    )
}

/** Returns the shoelace area, which is positive if `corners` run clockwise on the map. */
function computeSignedAreaCm2(corners: readonly PlanPosition[]): number {
    return sum(corners, (corner, index) => {
        const next = corners[(index + 1) % corners.length]
        return (corner.xCm * next.yCm - next.xCm * corner.yCm) / 2
    })
}

export function computeAreaCm2(corners: readonly PlanPosition[]): number {
    return Math.abs(computeSignedAreaCm2(corners))
}

export function isClockwise(corners: readonly PlanPosition[]): boolean {
    return computeSignedAreaCm2(corners) >= 0
}

export function computeBoundingBox(
    corners: readonly PlanPosition[],
): BoundingBox {
    const xValuesCm = corners.map((corner) => corner.xCm)
    const yValuesCm = corners.map((corner) => corner.yCm)
    return {
        minXCm: Math.min(...xValuesCm),
        minYCm: Math.min(...yValuesCm),
        maxXCm: Math.max(...xValuesCm),
        maxYCm: Math.max(...yValuesCm),
    }
}

/** Returns true if `position` is inside the bounding box of `corners` or on its edge. */
export function isInsideBoundingBox(
    position: PlanPosition,
    corners: readonly PlanPosition[],
): boolean {
    const box = computeBoundingBox(corners)
    return (
        position.xCm >= box.minXCm - POSITION_TOLERANCE_CM &&
        position.xCm <= box.maxXCm + POSITION_TOLERANCE_CM &&
        position.yCm >= box.minYCm - POSITION_TOLERANCE_CM &&
        position.yCm <= box.maxYCm + POSITION_TOLERANCE_CM
    )
}
