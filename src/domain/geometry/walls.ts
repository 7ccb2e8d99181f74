import { clampValue } from '../clampValue'
import type { Corner, PlanPosition } from '../room'
import {
    computeBearingDeg,
    computeDistanceCm,
    isClockwise,
    normalizeDegrees,
} from './plan'
import { createWallLabels, findNearestSide } from './wallLabel'

export interface Wall<Vertex extends PlanPosition = Corner> {
    /** The index of `start` in the room's corners. */
    index: number
    /** A language-neutral label such as `north` or `east-2`. */
    label: string
    start: Vertex
    end: Vertex
    /** `start` or `end`: the corner on the left of someone inside the room who faces the wall. */
    left: Vertex
    right: Vertex
    lengthCm: number
    /** The compass bearing of the wall's outward normal: 0 for a north wall, 90 for an east wall. */
    outwardBearingDeg: number
}

/**
 * Returns the wall from each corner to the next, for either winding.
 * Repeated sides are numbered clockwise from the first corner.
 *
 * @param isStartLeft - Overrides the winding, which is undefined for an outline that crosses itself.
 */
export function computeWalls<Vertex extends PlanPosition>(
    corners: readonly Vertex[],
    isStartLeft = isClockwise(corners),
): Wall<Vertex>[] {
    const walls = corners.map((start, index) => {
        const end = corners[(index + 1) % corners.length]
        const [left, right] = isStartLeft ? [start, end] : [end, start]
        return {
            index,
            start,
            end,
            left,
            right,
            lengthCm: computeDistanceCm(start, end),
            outwardBearingDeg: normalizeDegrees(
                computeBearingDeg(left, right) - 90,
            ),
        }
    })
    const sides = walls.map((wall) => findNearestSide(wall.outwardBearingDeg))
    const labels = isStartLeft
        ? createWallLabels(sides)
        : createWallLabels([...sides].reverse()).reverse()
    return walls.map((wall) => ({ ...wall, label: labels[wall.index] }))
}

/** Returns the position on `wall` that is `offsetCm` from its left corner. */
export function computeWallPosition(
    { left, right, lengthCm }: Wall<PlanPosition>,
    offsetCm: number,
): PlanPosition {
    if (lengthCm === 0) {
        return { xCm: left.xCm, yCm: left.yCm }
    }
    return {
        xCm: left.xCm + ((right.xCm - left.xCm) / lengthCm) * offsetCm,
        yCm: left.yCm + ((right.yCm - left.yCm) / lengthCm) * offsetCm,
    }
}

/** Projects `position` onto `wall` and returns its distance from the left corner, in [0, lengthCm]. */
export function computeWallOffsetCm(
    { left, right, lengthCm }: Wall<PlanPosition>,
    position: PlanPosition,
): number {
    if (lengthCm === 0) {
        return 0
    }
    const dotProduct =
        (position.xCm - left.xCm) * (right.xCm - left.xCm) +
        (position.yCm - left.yCm) * (right.yCm - left.yCm)
    return clampValue(dotProduct / lengthCm, 0, lengthCm)
}

/** Returns the distance from `position` to the nearest position on `wall`. */
export function computeWallDistanceCm(
    wall: Wall<PlanPosition>,
    position: PlanPosition,
): number {
    const offsetCm = computeWallOffsetCm(wall, position)
    return computeDistanceCm(position, computeWallPosition(wall, offsetCm))
}
