import type { Corner, PlanPosition, RoomDetail, ScanPoint } from '../room'
import {
    computeBearingDeg,
    computeDistanceCm,
    isInsideBoundingBox,
    POSITION_TOLERANCE_CM,
    translatePosition,
} from './plan'
import {
    createFloorLocation,
    createWallLocation,
    findWallOffset,
    snapToWall,
    type PointLocation,
} from './pointLocation'
import { computeWalls, type Wall } from './walls'

/** The reason why a point does not fit an edited room. */
type PointConflict =
    | 'wallRemoved'
    | 'wallTooShort'
    | 'outsideRoom'
    | 'outlineReplaced'
    | 'aboveCeiling'

export interface RemappedPoint {
    /** With a conflict, the point is at the nearest position that fits and is not `typed`. */
    point: ScanPoint
    conflict: PointConflict | null
}

interface RemappedLocation {
    location: PointLocation
    conflict: PointConflict | null
}

/** The walls before and after an edit. A wall is identified by the id of its start corner. */
interface WallMapping {
    oldWalls: Wall[]
    newWalls: Wall[]
    /** The first wall that the edit retains, which is the frame of reference of the floor. */
    reference?: { oldWall: Wall; newWall: Wall }
}

function findSameWall(walls: readonly Wall[], wall: Wall): Wall | undefined {
    return walls.find(({ start }) => start.id === wall.start.id)
}

function createWallMapping(
    oldCorners: readonly Corner[],
    newCorners: readonly Corner[],
): WallMapping {
    const oldWalls = computeWalls(oldCorners)
    const newWalls = computeWalls(newCorners)
    for (const oldWall of oldWalls) {
        const newWall = findSameWall(newWalls, oldWall)
        if (newWall)
            return { oldWalls, newWalls, reference: { oldWall, newWall } }
    }
    return { oldWalls, newWalls }
}

/** Applies the translation and rotation of the reference wall to `position`. */
function transformPosition(
    position: PlanPosition,
    { reference }: WallMapping,
): PlanPosition {
    if (!reference) return position
    const { oldWall, newWall } = reference
    const rotationDeg = newWall.outwardBearingDeg - oldWall.outwardBearingDeg
    return translatePosition(
        newWall.left,
        computeBearingDeg(oldWall.left, position) + rotationDeg,
        computeDistanceCm(oldWall.left, position),
    )
}

function remapFloorLocation(
    point: ScanPoint,
    mapping: WallMapping,
): RemappedLocation {
    const position = transformPosition(point, mapping)
    const corners = mapping.newWalls.map((wall) => wall.start)
    if (!isInsideBoundingBox(position, corners)) {
        const nearest = snapToWall(mapping.newWalls, position, Infinity)
        return {
            location: createFloorLocation(nearest),
            conflict: 'outsideRoom',
        }
    }
    return {
        location: createFloorLocation(position),
        conflict: mapping.reference ? null : 'outlineReplaced',
    }
}

function remapLocation(
    point: ScanPoint,
    mapping: WallMapping,
): RemappedLocation {
    const wallOffset = findWallOffset(mapping.oldWalls, point)
    if (!wallOffset) return remapFloorLocation(point, mapping)

    const wall = findSameWall(mapping.newWalls, wallOffset.wall)
    if (!wall) {
        const position = transformPosition(point, mapping)
        const location = snapToWall(mapping.newWalls, position, Infinity)
        return { location, conflict: 'wallRemoved' }
    }
    const { offsetCm } = wallOffset
    const isOnWall = offsetCm <= wall.lengthCm + POSITION_TOLERANCE_CM
    return {
        location: createWallLocation(wall, Math.min(offsetCm, wall.lengthCm)),
        conflict: isOnWall ? null : 'wallTooShort',
    }
}

/**
 * Transfers the points of `original` to its edited corners and ceiling height. A wall point
 * retains its wall and its distance from the left corner; a floor point rotates with the room.
 */
export function remapPoints(
    original: RoomDetail,
    corners: readonly Corner[],
    ceilingHeightCm: number | null,
): RemappedPoint[] {
    const mapping = createWallMapping(original.corners, corners)
    const isCeilingChanged = ceilingHeightCm !== original.room.ceilingHeightCm

    return original.points.map((originalPoint) => {
        const remapped = remapLocation(originalPoint, mapping)
        const point = { ...originalPoint, ...remapped.location }
        let { conflict } = remapped
        if (
            isCeilingChanged &&
            (point.heightCm ?? 0) > (ceilingHeightCm ?? Infinity)
        ) {
            point.heightCm = ceilingHeightCm
            conflict ??= 'aboveCeiling'
        }
        if (conflict && point.positionSource === 'typed') {
            point.positionSource = 'tapped'
        }
        return { point, conflict }
    })
}
