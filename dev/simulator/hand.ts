import { RADIANS_PER_DEGREE } from '../../src/domain/geometry/plan'
import type { Vector3 } from '../../src/domain/signal/vector'
import { createBandLimitedNoise, type Random } from './random'

function rotatePair(a: number, b: number, angle: number): [number, number] {
    const cosine = Math.cos(angle)
    const sine = Math.sin(angle)
    return [a * cosine - b * sine, a * sine + b * cosine]
}

/** Returns a function that rotates a field from the wall's frame into the frame of a hand-held phone. */
export function createHand(
    random: Random,
): (field: Vector3, timeMs: number) => Vector3 {
    function createAngle(
        rmsDegrees: number,
        bandHz: readonly [number, number],
    ): (seconds: number) => number {
        return createBandLimitedNoise(
            random,
            rmsDegrees * RADIANS_PER_DEGREE,
            bandHz,
        )
    }
    const computeSlowTwist = createAngle(3, [0, 0.4])
    const computeFastTwist = createAngle(0.3, [1, 3])
    const computePitch = createAngle(0.2, [0.2, 3])
    const computeRoll = createAngle(0.2, [0.2, 3])

    return (field, timeMs) => {
        const seconds = timeMs / 1000
        const twist = computeSlowTwist(seconds) + computeFastTwist(seconds)
        const [twistedX, twistedY] = rotatePair(field.x, field.y, twist)
        const [y, pitchedZ] = rotatePair(
            twistedY,
            field.z,
            computePitch(seconds),
        )
        const [z, x] = rotatePair(pitchedZ, twistedX, computeRoll(seconds))
        return { x, y, z }
    }
}
