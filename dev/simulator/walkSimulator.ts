import { sum } from 'd3-array'
import { clampValue } from '../../src/domain/clampValue'
import { RADIANS_PER_DEGREE } from '../../src/domain/geometry/plan'
import { createSample, type Sample } from '../../src/domain/signal/sample'
import { addVectors, type Vector3 } from '../../src/domain/signal/vector'
import { GRAVITY_MS2 } from '../../src/services/motion'
import { createRandom } from './random'

export const WALK_SAMPLE_INTERVAL_MS = 20
const STEP_DURATION_MS = 550
/** The time spent standing at each corner, the first one included. */
const PAUSE_DURATION_MS = 3000
const STEP_ACCELERATION_MS2 = 2
const ACCELERATION_NOISE_MS2 = 0.15
const HORIZONTAL_FIELD_UT = 20
const VERTICAL_FIELD_UT = -44
const FIELD_NOISE_UT = 0.5
/** The top edge is raised by 25°, as when the user reads the screen. */
const PITCH_RADIANS = 25 * RADIANS_PER_DEGREE

export interface SimulatedWall {
    /** Clockwise from north. */
    headingDeg: number
    stepCount: number
}

export interface SimulatedWalk {
    /** For each wall, the middle of the pause that follows it. */
    cornerTimesMs: number[]
    readField(timeMs: number): Sample
    readAcceleration(timeMs: number): Sample
    countSteps(timeMs: number): number
}

function pitchVector({ x, y, z }: Vector3): Vector3 {
    const cosine = Math.cos(PITCH_RADIANS)
    const sine = Math.sin(PITCH_RADIANS)
    return { x, y: y * cosine + z * sine, z: z * cosine - y * sine }
}

/** Simulates a person who pauses at each corner, walks `walls` in order, and then stands still. */
export function simulateWalk(
    walls: readonly SimulatedWall[],
    seed = 1,
): SimulatedWalk {
    const random = createRandom(seed, 2)
    let previousEndMs = 0
    const legs = walls.map((wall) => {
        const startMs = previousEndMs + PAUSE_DURATION_MS
        previousEndMs = startMs + wall.stepCount * STEP_DURATION_MS
        return { ...wall, startMs, endMs: previousEndMs }
    })

    /** Returns the number of steps taken, with the current one as a fraction. */
    function computeProgress(timeMs: number): number {
        return sum(
            legs,
            ({ startMs, endMs }) =>
                (clampValue(timeMs, startMs, endMs) - startMs) /
                STEP_DURATION_MS,
        )
    }

    function measureVector(
        timeMs: number,
        vector: Vector3,
        noiseStd: number,
    ): Sample {
        return createSample(
            timeMs,
            addVectors(pitchVector(vector), random.drawVector(noiseStd)),
        )
    }

    return {
        cornerTimesMs: legs.map(({ endMs }) => endMs + PAUSE_DURATION_MS / 2),
        countSteps: (timeMs) => Math.floor(computeProgress(timeMs)),
        readField: (timeMs) => {
            const leg =
                legs.find(({ endMs }) => timeMs < endMs) ??
                legs[legs.length - 1]
            const heading = leg.headingDeg * RADIANS_PER_DEGREE
            const field = {
                x: -HORIZONTAL_FIELD_UT * Math.sin(heading),
                y: HORIZONTAL_FIELD_UT * Math.cos(heading),
                z: VERTICAL_FIELD_UT,
            }
            return measureVector(timeMs, field, FIELD_NOISE_UT)
        },
        readAcceleration: (timeMs) => {
            const z =
                GRAVITY_MS2 +
                STEP_ACCELERATION_MS2 *
                    Math.sin(2 * Math.PI * computeProgress(timeMs))
            return measureVector(
                timeMs,
                { x: 0, y: 0, z },
                ACCELERATION_NOISE_MS2,
            )
        },
    }
}
