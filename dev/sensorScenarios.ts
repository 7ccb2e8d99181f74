import {
    CALIBRATION_DURATION_MS,
    computeBaseline,
    type Baseline,
} from '../src/domain/signal/calibration'
import { createSample, type Sample } from '../src/domain/signal/sample'
import { scaleVector, ZERO_VECTOR } from '../src/domain/signal/vector'
import { createWaypointPath, repeatPath } from './simulator/paths'
import type { Phone } from './simulator/phones'
import {
    CLOSER_RETURN,
    FAINT_SCREW_PASS,
    FAINT_SCREW_RETURN,
} from './simulator/pinpointWalls'
import { createCable, createScrew, type FieldSource } from './simulator/sources'
import {
    createWallSimulator,
    type WallOptions,
} from './simulator/wallSimulator'

/** All scenarios share one seed, and so one background: a calibration stays valid across them. */
export const SCENARIO_SEED = 1

/** Longer than a calibration, so that one succeeds before the sweep starts. */
const SWEEP_DELAY_MS = 5500
const SWEEP_PERIOD_MS = 24_000

/** What the sensor reports. Time starts at 0 with each subscription and each change of scenario. */
export interface SensorScenario extends Pick<WallOptions, 'path' | 'sources'> {
    /** Returns the events that a faulty sensor emits instead of `sample`. */
    injectFault?: (sample: Sample) => Sample[]
}

const [backgroundSample] = createWallSimulator({
    seed: SCENARIO_SEED,
    isHandHeld: false,
}).readSamplesUntil(1)

/** Returns the baseline that a calibration at rest measures on `phone`. */
export function computeScenarioBaseline(phone?: Phone): Baseline {
    return computeBaseline(
        createWallSimulator({ seed: SCENARIO_SEED, phone }).readSamplesUntil(
            CALIBRATION_DURATION_MS,
        ),
    )
}

/** Returns a source parallel to the background, which raises the magnitude by `getDeltaUt(timeMs)`. */
function createOffset(getDeltaUt: (timeMs: number) => number): FieldSource {
    return (_, timeMs) =>
        scaleVector(backgroundSample, getDeltaUt(timeMs) / backgroundSample.mag)
}

const SCREWS = [
    createScrew({ xCm: 14, yCm: 3, depthCm: 2, amplitudeUt: 13 }),
    createScrew({ xCm: 42, yCm: 3, depthCm: 2, amplitudeUt: 25 }),
    createScrew({ xCm: 70, yCm: 3, depthCm: 2, amplitudeUt: 22 }),
]

const sweepPath = repeatPath(
    createWaypointPath([
        [0, 0],
        [SWEEP_PERIOD_MS / 2, 120],
        [SWEEP_PERIOD_MS, 0],
    ]),
    SWEEP_PERIOD_MS,
)

function createOutlier(t: number): Sample {
    return createSample(t, { x: 0, y: 0, z: 500 })
}

export const SENSOR_SCENARIOS = {
    sweep: {
        path: (timeMs) => sweepPath(Math.max(0, timeMs - SWEEP_DELAY_MS)),
        sources: [
            ...SCREWS,
            createCable({ xCm: 96, amplitudeUt: 3, frequencyHz: 60 }),
        ],
    },
    rest: {},
    'screw-pass': {
        path: createWaypointPath([
            [0, 0],
            [5000, 56],
        ]),
        sources: SCREWS,
    },
    'screw-stop': {
        path: createWaypointPath([
            [1000, 0],
            [8500, 66],
            [10_000, 69],
        ]),
        sources: SCREWS,
    },
    'steel-approach': {
        sources: [createOffset((timeMs) => Math.min(22, timeMs / 200))],
    },
    'offset-4-ut': { sources: [createOffset(() => 4)] },
    'offset-10-ut': { sources: [createOffset(() => 10)] },
    'offset-20-ut': { sources: [createOffset(() => 20)] },
    'cable-50-hz': {
        sources: [createCable({ amplitudeUt: 1.5, frequencyHz: 50 })],
    },
    'cable-60-hz': {
        sources: [createCable({ amplitudeUt: 1.5, frequencyHz: 60 })],
    },
    'faint-screw-pass': FAINT_SCREW_PASS,
    'faint-screw-return': FAINT_SCREW_RETURN,
    'closer-return': CLOSER_RETURN,
    interference: {
        sources: [createOffset((timeMs) => 15 + 12 * Math.sin(timeMs / 250))],
    },
    saturated: { sources: [createOffset(() => 4900)] },
    stalled: { injectFault: () => [] },
    'zero-vectors': {
        injectFault: ({ t }) => [createSample(t, ZERO_VECTOR)],
    },
    'invalid-values': {
        injectFault: (sample) => [
            sample,
            createSample(sample.t + 1, ZERO_VECTOR),
            createSample(sample.t + 2, { ...sample, x: NaN }),
        ],
    },
    'invalid-timestamps': {
        injectFault: (sample) => [
            sample,
            createOutlier(sample.t),
            createOutlier(sample.t - 30),
        ],
    },
    gaps: { injectFault: (sample) => (sample.t % 1500 < 700 ? [sample] : []) },
} satisfies Record<string, SensorScenario>
