import type { PlanPosition } from '../room'
import { isClockwise, normalizeDegrees } from './plan'
import {
    closeTraverse,
    computeClosingErrorCm,
    estimateMissingLengths,
    traceLegs,
    type TraverseLeg,
} from './traverse'
import { MIN_WALL_LENGTH_CM } from './validateCorners'
import { computeWalls, type Wall } from './walls'

interface WallMeasurement {
    /** Null if the length is not known yet; `traceOutline` then estimates it. */
    lengthCm: number | null
    /** The interior angle at the wall's right corner: 90 if convex and square, 270 if reflex. */
    angleDeg: number
}

/** A room as users type it: its walls in clockwise order. */
export interface Outline<Measurement = WallMeasurement> {
    /** The outward bearing of the first wall: 0 for a north wall. */
    firstWallBearingDeg: number
    walls: readonly Measurement[]
}

interface TracedOutline {
    /** The left corner of each wall, with the first at (0, 0). */
    corners: PlanPosition[]
    /** True if the walls do not meet, so that `corners` has one more wall than the outline. */
    hasClosingWall: boolean
}

function createLegs(outline: Outline): TraverseLeg<number | null>[] {
    let bearingDeg = outline.firstWallBearingDeg + 90
    return outline.walls.map(({ lengthCm, angleDeg }) => {
        const leg = { bearingDeg, lengthCm }
        bearingDeg = normalizeDegrees(bearingDeg + 180 - angleDeg)
        return leg
    })
}

/**
 * Converts lengths and angles to corners. A gap that is too short for a wall is absorbed as
 * measuring error. The last wall's angle follows from the other values and is not read.
 */
export function traceOutline(outline: Outline): TracedOutline {
    const legs = estimateMissingLengths(createLegs(outline))
    const hasClosingWall = computeClosingErrorCm(legs) >= MIN_WALL_LENGTH_CM
    const corners = hasClosingWall
        ? traceLegs(legs)
        : traceLegs(closeTraverse(legs)).slice(0, -1)
    return { corners, hasClosingWall }
}

/** Returns the interior angle between `wall` and the wall on its right. */
export function computeInteriorAngleDeg(
    wall: Wall<PlanPosition>,
    rightWall: Wall<PlanPosition>,
): number {
    return normalizeDegrees(
        180 + wall.outwardBearingDeg - rightWall.outwardBearingDeg,
    )
}

/** The inverse of `traceOutline`: lists the walls clockwise from the first corner, for either winding. */
export function measureOutline<Vertex extends PlanPosition>(
    corners: readonly Vertex[],
): Outline<Wall<Vertex> & WallMeasurement> {
    const walls = computeWalls(corners)
    if (!isClockwise(corners)) {
        walls.reverse()
    }
    return {
        firstWallBearingDeg: walls[0].outwardBearingDeg,
        walls: walls.map((wall, index) => ({
            ...wall,
            angleDeg: computeInteriorAngleDeg(
                wall,
                walls[(index + 1) % walls.length],
            ),
        })),
    }
}
