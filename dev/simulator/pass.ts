import type { Sample } from '../../src/domain/signal/sample'
import { createWaypointPath } from './paths'
import type { Phone } from './phones'
import { createRandom, type Random } from './random'
import {
    type CableOptions,
    createCable,
    createScrew,
    type FieldSource,
} from './sources'
import { createWallSimulator } from './wallSimulator'

export const REST_DURATION_MS = 2000
export const SWEEP_DURATION_MS = 8000
const PASS_DURATION_MS = REST_DURATION_MS + SWEEP_DURATION_MS
/** The minimum time between the screw and either end of the sweep. */
const SCREW_MARGIN_MS = 2500
const MAINS_TOLERANCE_HZ = 0.05

type MainsOptions = Pick<CableOptions, 'amplitudeUt' | 'frequencyHz'>

export interface PassOptions {
    seed: number
    phone?: Phone
    /** Defaults to a random speed of 5 to 25 cm/s. */
    speedCmPerS?: number
    /** Defaults to 0, which is a wall without a screw. */
    screwAmplitudeUt?: number
    /** A mains field that is present during the whole pass. */
    cable?: MainsOptions
}

export interface Pass {
    samples: Sample[]
    speedCmPerS: number
    /** The time at which the sensor is closest to the screw. */
    screwTimeMs: number
}

export function drawSpeedCmPerS(random: Random): number {
    return random.drawUniform(5, 25)
}

/** Returns a screw at `xCm` with a random offset from the path, depth and polarity. */
export function drawScrew(
    random: Random,
    xCm: number,
    amplitudeUt: number,
): FieldSource {
    return createScrew({
        xCm,
        yCm: random.drawUniform(-3, 3),
        depthCm: random.drawUniform(0.8, 1.5),
        amplitudeUt: Math.sign(random.drawUniform(-1, 1)) * amplitudeUt,
    })
}

function drawCable(random: Random, mains: MainsOptions): FieldSource {
    return createCable({
        amplitudeUt: mains.amplitudeUt,
        frequencyHz:
            mains.frequencyHz +
            random.drawUniform(-MAINS_TOLERANCE_HZ, MAINS_TOLERANCE_HZ),
        phase: random.drawUniform(0, 2 * Math.PI),
        direction: random.drawVector(1),
    })
}

/** Simulates 2 s at rest on the wall and then an 8 s sweep at constant speed. */
export function simulatePass(options: PassOptions): Pass {
    const { seed, phone, screwAmplitudeUt = 0, cable } = options
    const random = createRandom(seed, 1)
    const speedCmPerS = options.speedCmPerS ?? drawSpeedCmPerS(random)
    const path = createWaypointPath([
        [REST_DURATION_MS, 0],
        [PASS_DURATION_MS, (speedCmPerS * SWEEP_DURATION_MS) / 1000],
    ])
    const screwTimeMs = random.drawUniform(
        REST_DURATION_MS + SCREW_MARGIN_MS,
        PASS_DURATION_MS - SCREW_MARGIN_MS,
    )
    const screw = drawScrew(random, path(screwTimeMs).xCm, screwAmplitudeUt)
    const sources = cable ? [screw, drawCable(random, cable)] : [screw]
    const simulator = createWallSimulator({ seed, phone, path, sources })
    return {
        samples: simulator.readSamplesUntil(PASS_DURATION_MS),
        speedCmPerS,
        screwTimeMs,
    }
}
