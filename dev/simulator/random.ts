import { randomLcg, randomNormal } from 'd3-random'
import type { Vector3 } from '../../src/domain/signal/vector'

const SINE_COUNT = 6
/** Jest's sandbox makes each lookup of the global `Math` slow, and a sample needs 42 sines. */
const { sin } = Math

export interface Random {
    drawUniform(min: number, max: number): number
    /** Returns a vector with independent normal components of standard deviation `std`. */
    drawVector(std: number): Vector3
}

/** Creates a generator for `seed`. Each `streamIndex` gives an independent sequence. */
export function createRandom(seed: number, streamIndex = 0): Random {
    // Consecutive seeds of a linear congruential generator are correlated, so hash the seed first.
    const source = randomLcg(
        Math.abs(Math.sin(seed + 1 + streamIndex * Math.SQRT1_2) * 1e4) % 1,
    )
    const drawNormal = randomNormal.source(source)()
    return {
        drawUniform: (min, max) => min + (max - min) * source(),
        drawVector: (std) => ({
            x: std * drawNormal(),
            y: std * drawNormal(),
            z: std * drawNormal(),
        }),
    }
}

/** Returns a sum of random sines with the given `rms`. Frequencies are in cycles per unit of its argument. */
export function createBandLimitedNoise(
    random: Random,
    rms: number,
    [minFrequency, maxFrequency]: readonly [number, number],
): (argument: number) => number {
    const amplitude = rms * Math.sqrt(2 / SINE_COUNT)
    const sines = Array.from({ length: SINE_COUNT }, () => ({
        angularFrequency:
            2 * Math.PI * random.drawUniform(minFrequency, maxFrequency),
        phase: random.drawUniform(0, 2 * Math.PI),
    }))
    return (argument) =>
        sines.reduce(
            (sum, { angularFrequency, phase }) =>
                sum + amplitude * sin(angularFrequency * argument + phase),
            0,
        )
}
