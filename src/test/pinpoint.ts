import { createWaypointPath } from '../../dev/simulator/paths'
import { createScrew, type FieldSource } from '../../dev/simulator/sources'
import {
    createWallSimulator,
    type WallOptions,
} from '../../dev/simulator/wallSimulator'
import {
    createPinpointTracker,
    type PinpointState,
} from '../domain/signal/pinpoint/pinpointTracker'
import { createSignalPipeline, type Reading } from '../domain/signal/pipeline'
import { ZERO_VECTOR } from '../domain/signal/vector'

/** Rests for 2 s, and passes 20 cm at 4000 ms. */
export const SWEEP = [
    [2000, 0],
    [4800, 28],
] as const

export function simulateReadings(
    durationMs: number,
    options?: Partial<WallOptions>,
): Reading[] {
    const pipeline = createSignalPipeline({
        baseline: { baselineMag: 48, noiseStd: 0.2 },
        sensitivity: 'med',
    })
    return createWallSimulator({ seed: 1, ...options })
        .readSamplesUntil(durationMs)
        .flatMap((sample) => pipeline.addSample(sample))
}

/** Passes a screw at 20 cm, moves back slowly and rests at `endCm`. */
export function simulateReturn(
    amplitudeUt: number,
    endCm: number,
    durationMs = 9000,
): Reading[] {
    return simulateReadings(durationMs, {
        sources: [createScrew({ xCm: 20, amplitudeUt })],
        path: createWaypointPath([...SWEEP, [7500, endCm]]),
    })
}

export function trackReadings(readings: Reading[]): PinpointState {
    const states = readings.map(createPinpointTracker())
    return states[states.length - 1]
}

export function createOffset(zUt: number, startMs: number): FieldSource {
    return (_, timeMs) =>
        timeMs < startMs ? ZERO_VECTOR : { x: 0, y: 0, z: zUt }
}
