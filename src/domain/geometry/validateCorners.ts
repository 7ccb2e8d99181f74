import { segment } from '@flatten-js/core'
import { MAX_CORNER_COUNT, type PlanPosition } from '../room'
import { computeWallDistanceCm, computeWalls, type Wall } from './walls'

export const MIN_CORNER_COUNT = 3
export const MIN_WALL_LENGTH_CM = 10
export const MAX_WALL_LENGTH_CM = 5000

/** Absorbs floating-point error in a wall whose length is exactly at a limit. */
const LENGTH_TOLERANCE_CM = 0.001
/** A corner that is closer than this to another wall touches it. */
const CONTACT_DISTANCE_CM = 0.05

export interface OutlineError {
    code: 'tooFewCorners' | 'tooManyCorners' | 'wallLength' | 'wallsCross'
    /** The indices of the walls that cause the error. */
    wallIndices: number[]
}

type PlanWall = Wall<PlanPosition>

export function isWallLengthValid(lengthCm: number): boolean {
    return (
        lengthCm >= MIN_WALL_LENGTH_CM - LENGTH_TOLERANCE_CM &&
        lengthCm <= MAX_WALL_LENGTH_CM + LENGTH_TOLERANCE_CM
    )
}

/** Returns true if a corner of `other` that the walls do not share lies on `wall`. */
function hasCornerContact(wall: PlanWall, other: PlanWall): boolean {
    return [other.start, other.end].some(
        (corner) =>
            corner !== wall.start &&
            corner !== wall.end &&
            computeWallDistanceCm(wall, corner) < CONTACT_DISTANCE_CM,
    )
}

/** Returns the walls that cross, touch or overlap another wall. */
function findIntersectingWalls(walls: readonly PlanWall[]): PlanWall[] {
    const segments = walls.map(({ start, end }) =>
        segment(start.xCm, start.yCm, end.xCm, end.yCm),
    )

    function hasIntersection(wall: PlanWall, other: PlanWall): boolean {
        if (hasCornerContact(wall, other) || hasCornerContact(other, wall)) {
            return true
        }
        const isAdjacent = wall.end === other.start || wall.start === other.end
        return (
            !isAdjacent &&
            segments[wall.index].intersect(segments[other.index]).length > 0
        )
    }

    const intersectingWalls = new Set(
        walls.flatMap((wall) =>
            walls
                .slice(wall.index + 1)
                .filter((other) => hasIntersection(wall, other))
                .flatMap((other) => [wall, other]),
        ),
    )
    return walls.filter((wall) => intersectingWalls.has(wall))
}

function createWallError(
    code: OutlineError['code'],
    walls: readonly PlanWall[],
): OutlineError | null {
    if (walls.length === 0) return null
    return { code, wallIndices: walls.map((wall) => wall.index) }
}

/** Returns the first rule that the closed polygon `corners` violates, or null if it is a valid room. */
export function validateCorners(
    corners: readonly PlanPosition[],
): OutlineError | null {
    if (corners.length < MIN_CORNER_COUNT) {
        return { code: 'tooFewCorners', wallIndices: [] }
    }
    if (corners.length > MAX_CORNER_COUNT) {
        return { code: 'tooManyCorners', wallIndices: [] }
    }
    const walls = computeWalls(corners)
    return (
        createWallError(
            'wallLength',
            walls.filter((wall) => !isWallLengthValid(wall.lengthCm)),
        ) ?? createWallError('wallsCross', findIntersectingWalls(walls))
    )
}
