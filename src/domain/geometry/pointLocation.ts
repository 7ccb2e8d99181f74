import { least } from 'd3-array'
import type { PlanPosition, ScanPoint } from '../room'
import {
    computeWallDistanceCm,
    computeWallOffsetCm,
    computeWallPosition,
    type Wall,
} from './walls'

/** The fields of a scan point that locate it on the floor plan. */
export type PointLocation = Pick<
    ScanPoint,
    'xCm' | 'yCm' | 'wallLabel' | 'wallStartCornerId'
>

interface WallOffset {
    wall: Wall
    /** The distance from the wall's left corner, seen from inside the room. */
    offsetCm: number
}

/** Returns the location on `wall` that is `offsetCm` from its left corner. */
export function createWallLocation(
    wall: Wall,
    offsetCm: number,
): PointLocation {
    return {
        ...computeWallPosition(wall, offsetCm),
        wallLabel: wall.label,
        wallStartCornerId: wall.start.id,
    }
}

export function createFloorLocation({ xCm, yCm }: PlanPosition): PointLocation {
    return { xCm, yCm, wallLabel: null, wallStartCornerId: null }
}

export function listWallPoints(
    wall: Wall,
    roomPoints: readonly ScanPoint[],
): ScanPoint[] {
    return roomPoints.filter(
        (point) => point.wallStartCornerId === wall.start.id,
    )
}

/** Returns the wall that `location` is on and its offset, or null for a location on the floor. */
export function findWallOffset(
    walls: readonly Wall[],
    location: PointLocation,
): WallOffset | null {
    const wall = walls.find(
        ({ start }) => start.id === location.wallStartCornerId,
    )
    return wall ? { wall, offsetCm: computeWallOffsetCm(wall, location) } : null
}

/** Moves `position` onto the nearest wall within `maxDistanceCm`, or else leaves it on the floor. */
export function snapToWall(
    walls: readonly Wall[],
    position: PlanPosition,
    maxDistanceCm: number,
): PointLocation {
    const wall = least(walls, (candidate) =>
        computeWallDistanceCm(candidate, position),
    )
    if (!wall || computeWallDistanceCm(wall, position) > maxDistanceCm) {
        return createFloorLocation(position)
    }
    return createWallLocation(wall, computeWallOffsetCm(wall, position))
}
