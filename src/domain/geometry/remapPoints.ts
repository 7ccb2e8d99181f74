import type { Corner, PlanPosition, RoomDetail, ScanPoint } from '../room'
import { computeFloorOffset } from './floorOffset'
import {
    computeBoundingBox,
    isInsideBoundingBox,
    normalizeDegrees,
    POSITION_TOLERANCE_CM,
    rotatePosition,
} from './plan'
import {
    createFloorLocation,
    createWallLocation,
    findWallOffset,
    snapToWall,
    type PointLocation,
} from './pointLocation'
import { computeWallPosition, computeWalls, type Wall } from './walls'

/** A wall that turns further than this relative to the room is on another side of it. */
const MAX_WALL_ROTATION_DEG = 40

/** The reason why a point does not fit an edited room. */
type PointConflict =
    | 'wallRemoved'
    | 'wallTurned'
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
    /** The rotation of the first retained wall, which the room follows; null if no wall is retained. */
    rotationDeg: number | null
}

function listCorners(walls: readonly Wall[]): Corner[] {
    return walls.map((wall) => wall.start)
}

function findSameWall(walls: readonly Wall[], wall: Wall): Wall | undefined {
    return walls.find(({ start }) => start.id === wall.start.id)
}

function computeRotationDeg(oldWall: Wall, newWall: Wall): number {
    return newWall.outwardBearingDeg - oldWall.outwardBearingDeg
}

function createWallMapping(
    oldCorners: readonly Corner[],
    newCorners: readonly Corner[],
): WallMapping {
    const oldWalls = computeWalls(oldCorners)
    const newWalls = computeWalls(newCorners)
    const rotationsDeg = oldWalls.flatMap((oldWall) => {
        const newWall = findSameWall(newWalls, oldWall)
        return newWall ? computeRotationDeg(oldWall, newWall) : []
    })
    return { oldWalls, newWalls, rotationDeg: rotationsDeg.at(0) ?? null }
}

function isOnSameSide(
    oldWall: Wall,
    newWall: Wall,
    { rotationDeg }: WallMapping,
): boolean {
    const relativeDeg = normalizeDegrees(
        computeRotationDeg(oldWall, newWall) - (rotationDeg ?? 0),
    )
    return Math.min(relativeDeg, 360 - relativeDeg) <= MAX_WALL_ROTATION_DEG
}

/** Retains the distances of `position` from the sides that were west and north before the edit. */
function transformPosition(
    position: PlanPosition,
    mapping: WallMapping,
): PlanPosition {
    const rotationDeg = mapping.rotationDeg ?? 0
    const { fromWestCm, fromNorthCm } = computeFloorOffset(
        listCorners(mapping.oldWalls),
        position,
    )
    const { minXCm, minYCm } = computeBoundingBox(
        listCorners(mapping.newWalls).map((corner) =>
            rotatePosition(corner, -rotationDeg),
        ),
    )
    return rotatePosition(
        { xCm: minXCm + fromWestCm, yCm: minYCm + fromNorthCm },
        rotationDeg,
    )
}

function remapFloorLocation(
    point: ScanPoint,
    mapping: WallMapping,
): RemappedLocation {
    const position = transformPosition(point, mapping)
    if (!isInsideBoundingBox(position, listCorners(mapping.newWalls))) {
        const nearest = snapToWall(mapping.newWalls, position, Infinity)
        return {
            location: createFloorLocation(nearest),
            conflict: 'outsideRoom',
        }
    }
    return {
        location: createFloorLocation(position),
        conflict: mapping.rotationDeg === null ? 'outlineReplaced' : null,
    }
}

function remapLocation(
    point: ScanPoint,
    mapping: WallMapping,
): RemappedLocation {
    const wallOffset = findWallOffset(mapping.oldWalls, point)
    if (!wallOffset) {
        return remapFloorLocation(point, mapping)
    }

    const wall = findSameWall(mapping.newWalls, wallOffset.wall)
    if (!wall || !isOnSameSide(wallOffset.wall, wall, mapping)) {
        const position = transformPosition(point, mapping)
        const location = snapToWall(mapping.newWalls, position, Infinity)
        return { location, conflict: wall ? 'wallTurned' : 'wallRemoved' }
    }
    const { offsetCm } = wallOffset
    if (offsetCm <= wall.lengthCm + POSITION_TOLERANCE_CM) {
        const location = createWallLocation(
            wall,
            Math.min(offsetCm, wall.lengthCm),
        )
        return { location, conflict: null }
    }
    // A wall that was split continues as another wall on the same side.
    const sameSideWalls = mapping.newWalls.filter((other) =>
        isOnSameSide(wallOffset.wall, other, mapping),
    )
    const position = computeWallPosition(wall, offsetCm)
    return {
        location: snapToWall(sameSideWalls, position, Infinity),
        conflict: 'wallTooShort',
    }
}

/**
 * Transfers the points of `original` to its edited corners and ceiling height. A wall point
 * retains its wall and its distance from the left corner; a floor point retains its distances
 * from the room's sides.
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
