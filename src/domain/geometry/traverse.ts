import { mean, sum } from 'd3-array'
import type { PlanPosition } from '../room'
import {
    computeDistanceCm,
    ORIGIN,
    RADIANS_PER_DEGREE,
    translatePosition,
} from './plan'

/** One step of a traverse: a sequence of bearings and distances that starts at the origin. */
export interface TraverseLeg<Length = number> {
    bearingDeg: number
    lengthCm: Length
}

/** Keeps the normal equations solvable when all columns are parallel. */
const REGULARIZATION = 1e-6
const MAX_ITERATION_COUNT = 8
const DEFAULT_LENGTH_CM = 300
const MIN_ESTIMATED_LENGTH_CM = 40

/** Rounds away the error of `Math.sin` and `Math.cos`. Adding 0 turns -0 into 0. */
function roundCoordinate(valueCm: number): number {
    return Math.round(valueCm * 1e6) / 1e6 + 0
}

/** Returns the origin followed by the end position of each leg. */
export function traceLegs(legs: readonly TraverseLeg[]): PlanPosition[] {
    const positions = [ORIGIN]
    legs.forEach(({ bearingDeg, lengthCm }, index) => {
        positions.push(
            translatePosition(positions[index], bearingDeg, lengthCm),
        )
    })
    return positions.map(({ xCm, yCm }) => ({
        xCm: roundCoordinate(xCm),
        yCm: roundCoordinate(yCm),
    }))
}

/** Returns the distance from the end of the last leg to the origin. */
export function computeClosingErrorCm(legs: readonly TraverseLeg[]): number {
    return computeDistanceCm(traceLegs(legs)[legs.length], ORIGIN)
}

/**
 * Returns the least-norm corrections that move the end of `legs` to the origin.
 *
 * @param columns - Per leg, the displacement of the end for a correction of 1.
 */
function solveCorrections(
    legs: readonly TraverseLeg[],
    columns: readonly PlanPosition[],
): number[] {
    const end = traceLegs(legs)[legs.length]
    const xx = sum(columns, ({ xCm }) => xCm * xCm) + REGULARIZATION
    const yy = sum(columns, ({ yCm }) => yCm * yCm) + REGULARIZATION
    const xy = sum(columns, ({ xCm, yCm }) => xCm * yCm)
    const determinant = xx * yy - xy * xy
    const xMultiplier = (xy * end.yCm - yy * end.xCm) / determinant
    const yMultiplier = (xy * end.xCm - xx * end.yCm) / determinant
    return columns.map(({ xCm, yCm }) => xCm * xMultiplier + yCm * yMultiplier)
}

/** Performs one Gauss-Newton iteration on the bearing of each leg but the first. */
function correctBearings(legs: readonly TraverseLeg[]): TraverseLeg[] {
    const columns = legs.map(({ bearingDeg, lengthCm }, index) =>
        translatePosition(ORIGIN, bearingDeg + 90, index === 0 ? 0 : lengthCm),
    )
    return solveCorrections(legs, columns).map((correctionRad, index) => ({
        lengthCm: legs[index].lengthCm,
        bearingDeg: legs[index].bearingDeg + correctionRad / RADIANS_PER_DEGREE,
    }))
}

/**
 * Closes `legs` with the smallest change of bearings. Lengths are preserved, because users
 * measure them, whereas they usually assume the angles.
 */
export function closeTraverse(
    legs: readonly TraverseLeg[],
): readonly TraverseLeg[] {
    let current = legs
    for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
        const next = correctBearings(current)
        const isImproved =
            computeClosingErrorCm(next) < computeClosingErrorCm(current)
        if (!isImproved) {
            break
        }
        current = next
    }
    return current
}

/** Replaces each null length with an estimate that closes the traverse as far as possible. */
export function estimateMissingLengths(
    legs: readonly TraverseLeg<number | null>[],
): TraverseLeg[] {
    const initialCm = mean(legs, (leg) => leg.lengthCm) ?? DEFAULT_LENGTH_CM
    const correctionsCm = solveCorrections(
        legs.map((leg) => ({ ...leg, lengthCm: leg.lengthCm ?? initialCm })),
        legs.map(({ bearingDeg, lengthCm }) =>
            translatePosition(ORIGIN, bearingDeg, lengthCm === null ? 1 : 0),
        ),
    )
    return legs.map(({ bearingDeg, lengthCm }, index) => ({
        bearingDeg,
        lengthCm:
            lengthCm ??
            Math.max(initialCm + correctionsCm[index], MIN_ESTIMATED_LENGTH_CM),
    }))
}
