import type { TraverseLeg } from '../geometry/traverse'
import { computeMeanAngleDeg } from './heading'

export const MIN_STEP_LENGTH_CM = 30
export const MAX_STEP_LENGTH_CM = 120

/** The measurements between two marked corners. */
interface WalkSegment {
    /** One heading for each step that the accelerometer detected. */
    stepHeadingsDeg: readonly number[]
    pedometerStepCount: number
}

export interface Walk {
    marked: readonly WalkSegment[]
    /** The segment since the last marked corner. */
    current: WalkSegment
}

export type WalkAction =
    | { type: 'addStep'; headingDeg: number }
    | { type: 'addPedometerSteps'; stepCount: number }
    | { type: 'markCorner' | 'undoCorner' }

const EMPTY_SEGMENT: WalkSegment = {
    stepHeadingsDeg: [],
    pedometerStepCount: 0,
}
export const EMPTY_WALK: Walk = { marked: [], current: EMPTY_SEGMENT }

/** Rounding accepts a limit that is typed as it is displayed in inches. */
export function isStepLengthValid(lengthCm: number): boolean {
    const roundedCm = Math.round(lengthCm)
    return roundedCm >= MIN_STEP_LENGTH_CM && roundedCm <= MAX_STEP_LENGTH_CM
}

/** Joins the last marked segment to the current one, because the user has still walked its steps. */
function undoCorner({ marked, current }: Walk): Walk {
    const previous = marked.at(-1) ?? EMPTY_SEGMENT
    return {
        marked: marked.slice(0, -1),
        current: {
            stepHeadingsDeg: [
                ...previous.stepHeadingsDeg,
                ...current.stepHeadingsDeg,
            ],
            pedometerStepCount:
                previous.pedometerStepCount + current.pedometerStepCount,
        },
    }
}

export function reduceWalk(walk: Walk, action: WalkAction): Walk {
    const { marked, current } = walk
    switch (action.type) {
        case 'addStep':
            return {
                marked,
                current: {
                    ...current,
                    stepHeadingsDeg: [
                        ...current.stepHeadingsDeg,
                        action.headingDeg,
                    ],
                },
            }
        case 'addPedometerSteps':
            return {
                marked,
                current: {
                    ...current,
                    pedometerStepCount:
                        current.pedometerStepCount + action.stepCount,
                },
            }
        case 'markCorner':
            return current.stepHeadingsDeg.length > 0
                ? { marked: [...marked, current], current: EMPTY_SEGMENT }
                : walk
        case 'undoCorner':
            return undoCorner(walk)
    }
}

/**
 * Returns each marked wall, and the current one once it has a step. The step count is the
 * pedometer's, unless that is 0 or more than one step from the accelerometer's. After such a wall
 * the pedometer is ignored, because its late counts would be assigned to later walls.
 */
export function computeWalkedWalls(
    { marked, current }: Walk,
    stepLengthCm: number,
): TraverseLeg[] {
    const segments =
        current.stepHeadingsDeg.length > 0 ? [...marked, current] : marked
    let isPedometerReliable = true
    return segments.map(({ stepHeadingsDeg, pedometerStepCount }) => {
        isPedometerReliable &&=
            pedometerStepCount > 0 &&
            Math.abs(pedometerStepCount - stepHeadingsDeg.length) <= 1
        const stepCount = isPedometerReliable
            ? pedometerStepCount
            : stepHeadingsDeg.length
        return {
            bearingDeg: computeMeanAngleDeg(stepHeadingsDeg),
            lengthCm: stepCount * stepLengthCm,
        }
    })
}

/** Drops a single step after the last marked corner, which is the user turning and not a wall. */
export function trimWalk(walk: Walk): Walk {
    return walk.current.stepHeadingsDeg.length > 1
        ? walk
        : { ...walk, current: EMPTY_SEGMENT }
}
