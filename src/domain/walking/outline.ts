import { greatest, sum } from 'd3-array'
import {
    computeBearingDeg,
    computeDistanceCm,
    ORIGIN,
    rotatePosition,
    translatePosition,
} from '../geometry/plan'
import { traceLegs, type TraverseLeg } from '../geometry/traverse'
import { computeWalls } from '../geometry/walls'
import type { PlanPosition } from '../room'
import { computeMeanAngleDeg } from './heading'

/** A heading further than this from its expected axis means that a marked corner was not a turn. */
const MAX_HEADING_ERROR_DEG = 55
/** A closing error above this fraction of the walked distance is a wall that was not walked. */
const MAX_CLOSING_ERROR_FRACTION = { squared: 0.08, unsquared: 0.25 }

/** Rounds each angle to their common circular mean plus a multiple of `periodDeg`. */
function snapAngles(anglesDeg: readonly number[], periodDeg: number): number[] {
    const meanDeg = computeMeanAngleDeg(anglesDeg, periodDeg)
    return anglesDeg.map(
        (angleDeg) =>
            meanDeg + periodDeg * Math.round((angleDeg - meanDeg) / periodDeg),
    )
}

/**
 * Aligns every wall with one of two perpendicular axes. Assuming that the axes alternate tolerates
 * more heading error than taking each wall's nearest axis, so that is tried first.
 */
export function squareWalls(walls: readonly TraverseLeg[]): TraverseLeg[] {
    const measuredDeg = walls.map(({ bearingDeg }) => bearingDeg)
    const alternatingDeg = snapAngles(
        measuredDeg.map((angleDeg, index) => angleDeg - 90 * index),
        180,
    ).map((angleDeg, index) => angleDeg + 90 * index)
    const isAlternating = alternatingDeg.every(
        (angleDeg, index) =>
            Math.abs(angleDeg - measuredDeg[index]) <= MAX_HEADING_ERROR_DEG,
    )
    const bearingsDeg = isAlternating
        ? alternatingDeg
        : snapAngles(measuredDeg, 90)
    return walls.map((wall, index) => ({
        ...wall,
        bearingDeg: bearingsDeg[index],
    }))
}

/** Changes each of `offsetsCm` in proportion to its size, so that their sum is 0. */
function distributeError(offsetsCm: readonly number[]): number[] {
    const errorFraction = sum(offsetsCm) / (sum(offsetsCm, Math.abs) || 1)
    return offsetsCm.map(
        (offsetCm) => offsetCm - errorFraction * Math.abs(offsetCm),
    )
}

/**
 * Spreads the closing error over the walls by the surveyor's transit rule. It is applied along and
 * across the first wall, so right angles stay right angles.
 */
function closeWalls(walls: readonly TraverseLeg[]): TraverseLeg[] {
    const axisDeg = walls[0].bearingDeg
    const offsets = walls.map(({ bearingDeg, lengthCm }) =>
        translatePosition(ORIGIN, bearingDeg - axisDeg, lengthCm),
    )
    const xOffsetsCm = distributeError(offsets.map(({ xCm }) => xCm))
    const yOffsetsCm = distributeError(offsets.map(({ yCm }) => yCm))
    return xOffsetsCm.map((xCm, index) => {
        const offset = { xCm, yCm: yOffsetsCm[index] }
        return {
            bearingDeg: axisDeg + computeBearingDeg(ORIGIN, offset),
            lengthCm: computeDistanceCm(ORIGIN, offset),
        }
    })
}

function computeClosingWall(walls: readonly TraverseLeg[]): TraverseLeg {
    const end = traceLegs(walls)[walls.length]
    return {
        bearingDeg: computeBearingDeg(end, ORIGIN),
        lengthCm: computeDistanceCm(end, ORIGIN),
    }
}

/** Appends the wall back to the first corner if the user finished without walking it. */
function appendMissingWall(
    walls: readonly TraverseLeg[],
): readonly TraverseLeg[] {
    const closingWall = computeClosingWall(walls)
    const maxErrorCm =
        MAX_CLOSING_ERROR_FRACTION.unsquared *
        sum(walls, (wall) => wall.lengthCm)
    return closingWall.lengthCm > maxErrorCm ? [...walls, closingWall] : walls
}

/** A right-angled room has an even number of walls, at least 4, and a missing one runs across the last. */
function appendMissingSquareWall(
    walls: readonly TraverseLeg[],
): readonly TraverseLeg[] {
    if (walls.length % 2 === 0) {
        return walls
    }
    const { bearingDeg, lengthCm } = computeClosingWall(walls)
    const lastDeg = walls[walls.length - 1].bearingDeg
    const acrossCm = translatePosition(
        ORIGIN,
        bearingDeg - lastDeg,
        lengthCm,
    ).xCm
    const maxErrorCm =
        MAX_CLOSING_ERROR_FRACTION.squared * sum(walls, (wall) => wall.lengthCm)
    if (walls.length > 3 && Math.abs(acrossCm) <= maxErrorCm) {
        return walls
    }
    return [
        ...walls,
        {
            bearingDeg: lastDeg + 90 * Math.sign(acrossCm),
            lengthCm: Math.abs(acrossCm),
        },
    ]
}

/** Returns the corners of the closed outline, in walking order. Needs at least one wall. */
export function computeWalkedCorners(
    walls: readonly TraverseLeg[],
    isSquared: boolean,
): PlanPosition[] {
    const allWalls = isSquared
        ? appendMissingSquareWall(squareWalls(walls))
        : appendMissingWall(walls)
    return traceLegs(closeWalls(allWalls)).slice(0, -1)
}

/**
 * Rotates `corners` by at most 45°, so that the longest wall faces the nearest side exactly. Floor
 * points are measured from the west and the north, which must therefore be walls.
 */
export function alignCorners(corners: readonly PlanPosition[]): PlanPosition[] {
    const longestWall = greatest(computeWalls(corners), (wall) => wall.lengthCm)
    const bearingDeg = longestWall?.outwardBearingDeg ?? 0
    const rotationDeg = 90 * Math.round(bearingDeg / 90) - bearingDeg
    return corners.map((corner) => rotatePosition(corner, rotationDeg))
}
