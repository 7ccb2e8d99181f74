import { sum } from 'd3-array'
import {
    computeBearingDeg,
    computeDistanceCm,
    translatePosition,
} from '../geometry/plan'
import type { PlanPosition } from '../room'
import { computeMeanAngleDeg } from './heading'
import type { WalkedWall } from './walk'

const ORIGIN: PlanPosition = { xCm: 0, yCm: 0 }
/** A heading further than this from its expected axis means that a marked corner was not a turn. */
const MAX_HEADING_ERROR_DEG = 55
/** A closing error above this fraction of the walked distance is a wall that was not walked. */
const MAX_CLOSING_ERROR_FRACTION = { squared: 0.08, unsquared: 0.25 }

/** Dead reckoning: returns the origin, followed by the end of each wall. */
export function traceWalls(walls: readonly WalkedWall[]): PlanPosition[] {
    const positions = [ORIGIN]
    for (const [index, { headingDeg, lengthCm }] of walls.entries()) {
        positions.push(
            translatePosition(positions[index], headingDeg, lengthCm),
        )
    }
    return positions
}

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
export function squareWalls(walls: readonly WalkedWall[]): WalkedWall[] {
    const measuredDeg = walls.map(({ headingDeg }) => headingDeg)
    const alternatingDeg = snapAngles(
        measuredDeg.map((angleDeg, index) => angleDeg - 90 * index),
        180,
    ).map((angleDeg, index) => angleDeg + 90 * index)
    const isAlternating = alternatingDeg.every(
        (angleDeg, index) =>
            Math.abs(angleDeg - measuredDeg[index]) <= MAX_HEADING_ERROR_DEG,
    )
    const headingsDeg = isAlternating
        ? alternatingDeg
        : snapAngles(measuredDeg, 90)
    return walls.map((wall, index) => ({
        ...wall,
        headingDeg: headingsDeg[index],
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
function closeWalls(walls: readonly WalkedWall[]): WalkedWall[] {
    const axisDeg = walls[0].headingDeg
    const offsets = walls.map(({ headingDeg, lengthCm }) =>
        translatePosition(ORIGIN, headingDeg - axisDeg, lengthCm),
    )
    const xOffsetsCm = distributeError(offsets.map(({ xCm }) => xCm))
    const yOffsetsCm = distributeError(offsets.map(({ yCm }) => yCm))
    return xOffsetsCm.map((xCm, index) => {
        const offset = { xCm, yCm: yOffsetsCm[index] }
        return {
            headingDeg: axisDeg + computeBearingDeg(ORIGIN, offset),
            lengthCm: computeDistanceCm(ORIGIN, offset),
        }
    })
}

function computeClosingWall(walls: readonly WalkedWall[]): WalkedWall {
    const end = traceWalls(walls)[walls.length]
    return {
        headingDeg: computeBearingDeg(end, ORIGIN),
        lengthCm: computeDistanceCm(end, ORIGIN),
    }
}

/** Appends the wall back to the first corner if the user finished without walking it. */
function appendMissingWall(
    walls: readonly WalkedWall[],
): readonly WalkedWall[] {
    const closingWall = computeClosingWall(walls)
    const maxErrorCm =
        MAX_CLOSING_ERROR_FRACTION.unsquared *
        sum(walls, (wall) => wall.lengthCm)
    return closingWall.lengthCm > maxErrorCm ? [...walls, closingWall] : walls
}

/** A right-angled room has an even number of walls, at least 4, and a missing one runs across the last. */
function appendMissingSquareWall(
    walls: readonly WalkedWall[],
): readonly WalkedWall[] {
    if (walls.length % 2 === 0) return walls
    const { headingDeg, lengthCm } = computeClosingWall(walls)
    const lastDeg = walls[walls.length - 1].headingDeg
    const acrossCm = translatePosition(
        ORIGIN,
        headingDeg - lastDeg,
        lengthCm,
    ).xCm
    const maxErrorCm =
        MAX_CLOSING_ERROR_FRACTION.squared * sum(walls, (wall) => wall.lengthCm)
    if (walls.length > 3 && Math.abs(acrossCm) <= maxErrorCm) return walls
    return [
        ...walls,
        {
            headingDeg: lastDeg + 90 * Math.sign(acrossCm),
            lengthCm: Math.abs(acrossCm),
        },
    ]
}

/** Returns the corners of the closed outline, in walking order. Needs at least one wall. */
export function computeWalkedCorners(
    walls: readonly WalkedWall[],
    isSquared: boolean,
): PlanPosition[] {
    const allWalls = isSquared
        ? appendMissingSquareWall(squareWalls(walls))
        : appendMissingWall(walls)
    return traceWalls(closeWalls(allWalls)).slice(0, -1)
}
