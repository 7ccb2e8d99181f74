import { createNanoEvents } from 'nanoevents'
import type { ScanMode } from '../../src/domain/settings'
import { computeBaseline } from '../../src/domain/signal/calibration'
import { createPeakHold } from '../../src/domain/signal/peakHold'
import type { Reading } from '../../src/domain/signal/pipeline'
import type { Sample } from '../../src/domain/signal/sample'
import { ZERO_VECTOR } from '../../src/domain/signal/vector'
import {
    startScanSession,
    type ScanFeedback,
    type ScanOutput,
} from '../../src/operations/scanSession'
import { VIBRATION_DURATIONS_MS } from '../../src/services/haptics'
import type { FieldSource } from './sources'
import { createWallSimulator, type WallOptions } from './wallSimulator'

const BASELINE_DURATION_MS = 2000

export interface FeedbackLoopOptions extends WallOptions {
    mode: ScanMode
    durationMs: number
    /** The field of the haptic actuator while it vibrates. */
    actuator?: FieldSource
    /** The time from a request to the start of its vibration. */
    actuatorDelayMs?: number
    /** Derives the level and the cue from each reading. Without it, the strength drives the feedback. */
    mapReading?: (reading: Reading) => ScanOutput
}

export interface FeedbackLoop {
    readings: Reading[]
    /** Each event has the timestamp of the sample that caused it. */
    events: { type: ScanFeedback['type']; timestampMs: number }[]
}

/** Calibrates without `sources` and then scans with them, while each vibration disturbs the sensor. */
export function simulateFeedbackLoop(
    options: FeedbackLoopOptions,
): FeedbackLoop {
    const {
        mode,
        durationMs,
        sources = [],
        actuator = () => ZERO_VECTOR,
        actuatorDelayMs = 0,
    } = options
    const loop: FeedbackLoop = { readings: [], events: [] }

    const computeDisturbance: FieldSource = (position, timeMs) => {
        const isVibrating = loop.events
            .slice(-2)
            .some(({ type, timestampMs }) => {
                const elapsedMs = timeMs - timestampMs - actuatorDelayMs
                return (
                    elapsedMs >= 0 && elapsedMs < VIBRATION_DURATIONS_MS[type]
                )
            })
        return isVibrating ? actuator(position, timeMs) : ZERO_VECTOR
    }
    const baseline = computeBaseline(
        createWallSimulator({ ...options, sources: [] }).readSamplesUntil(
            BASELINE_DURATION_MS,
        ),
    )
    const simulator = createWallSimulator({
        ...options,
        sources: [...sources, computeDisturbance],
    })
    const sensor = createNanoEvents<{ sample: (sample: Sample) => void }>()
    let timestampMs = 0
    const stopSession = startScanSession({
        magnetometer: {
            subscribe: (listener) => sensor.on('sample', listener),
        },
        peakHold: createPeakHold(),
        baseline,
        sensitivity: 'med',
        getMode: () => mode,
        mapReading: (reading) => {
            loop.readings.push(reading)
            return options.mapReading?.(reading)
        },
        playFeedback: ({ type }) => {
            loop.events.push({ type, timestampMs })
            return true
        },
        onOutput: () => undefined,
        onStatus: () => undefined,
    })

    for (let timeMs = 1; timeMs <= durationMs; timeMs++) {
        for (const sample of simulator.readSamplesUntil(timeMs)) {
            timestampMs = sample.t
            sensor.emit('sample', sample)
        }
    }
    stopSession()
    return loop
}
