import type { ScanMode } from '../../src/domain/settings'
import { computeBaseline } from '../../src/domain/signal/calibration'
import {
    createFeedbackScheduler,
    type FeedbackEvent,
} from '../../src/domain/signal/feedback'
import {
    createSignalPipeline,
    type Reading,
} from '../../src/domain/signal/pipeline'
import { ZERO_VECTOR } from '../../src/domain/signal/vector'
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
}

export interface FeedbackLoop {
    readings: Reading[]
    /** Each event has the timestamp of the sample that caused it. */
    events: { type: FeedbackEvent['type']; timestampMs: number }[]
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
    const pipeline = createSignalPipeline({ baseline, sensitivity: 'med' })
    const scheduler = createFeedbackScheduler()

    function processReading(reading: Reading, timestampMs: number): void {
        loop.readings.push(reading)
        const event = scheduler.getDueEvent(reading[mode], reading.timestampMs)
        if (!event) return
        loop.events.push({ type: event.type, timestampMs })
        pipeline.excludeVibration(VIBRATION_DURATIONS_MS[event.type])
    }

    for (let timeMs = 1; timeMs <= durationMs; timeMs++) {
        for (const sample of simulator.readSamplesUntil(timeMs)) {
            for (const reading of pipeline.addSample(sample))
                processReading(reading, sample.t)
        }
    }
    return loop
}
