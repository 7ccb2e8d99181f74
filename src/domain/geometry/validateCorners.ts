import { MAX_CORNER_COUNT, type PlanPosition } from '../room'
import {
    computeBoundingBox,
    POSITION_TOLERANCE_CM,
    type BoundingBox,
} from './plan'
import { computeWallDistanceCm, computeWalls, type Wall } from './walls'

export const MIN_CORNER_COUNT = 3
export const MIN_WALL_LENGTH_CM = 10
export const MAX_WALL_LENGTH_CM = 5000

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
        lengthCm >= MIN_WALL_LENGTH_CM - POSITION_TOLERANCE_CM &&
        lengthCm <= MAX_WALL_LENGTH_CM + POSITION_TOLERANCE_CM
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

/** Returns true if the corners of `other` are strictly on opposite sides of the line through `wall`. */
function hasCornersOnBothSides(wall: PlanWall, other: PlanWall): boolean {
    const { start, end } = wall
    const computeCrossProduct = ({ xCm, yCm }: PlanPosition): number =>
        (end.xCm - start.xCm) * (yCm - start.yCm) -
        (end.yCm - start.yCm) * (xCm - start.xCm)
    return computeCrossProduct(other.start) * computeCrossProduct(other.end) < 0
}

/** Returns true if the walls cross, touch or overlap, except at a corner that they share. */
function hasIntersection(first: PlanWall, second: PlanWall): boolean {
    return (
        hasCornerContact(first, second) ||
        hasCornerContact(second, first) ||
        (hasCornersOnBothSides(first, second) &&
            hasCornersOnBothSides(second, first))
    )
}

function hasBoxContact(box: BoundingBox, other: BoundingBox): boolean {
    return (
        box.minXCm - other.maxXCm < CONTACT_DISTANCE_CM &&
        other.minXCm - box.maxXCm < CONTACT_DISTANCE_CM &&
        box.minYCm - other.maxYCm < CONTACT_DISTANCE_CM &&
        other.minYCm - box.maxYCm < CONTACT_DISTANCE_CM
    )
}

function findIntersectingWalls(walls: readonly PlanWall[]): PlanWall[] {
    // This runs on each keystroke, so bounding boxes exclude most pairs first.
    const boxes = walls.map(({ start, end }) =>
        computeBoundingBox([start, end]),
    )
    return walls.filter((wall) =>
        walls.some(
            (other) =>
                other !== wall &&
                hasBoxContact(boxes[wall.index], boxes[other.index]) &&
                hasIntersection(wall, other),
        ),
    )
}

function createWallError(
    code: OutlineError['code'],
    walls: readonly PlanWall[],
): OutlineError | null {
    if (walls.length === 0) {
        return null
    }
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
