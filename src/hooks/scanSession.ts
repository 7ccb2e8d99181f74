import type { CapturedReading } from '../domain/room'
import type { ScanMode } from '../domain/settings'
import {
    createFeedbackScheduler,
    type FeedbackEvent,
} from '../domain/signal/feedback'
import { createPeakHold, selectTapReading } from '../domain/signal/peakHold'
import {
    createSignalPipeline,
    type PipelineOptions,
    type Reading,
} from '../domain/signal/pipeline'
import { STALL_TIMEOUT_MS } from '../domain/signal/sample'
import { VIBRATION_DURATIONS_MS } from '../services/haptics'
import type { MagnetometerService } from '../services/magnetometer'

/** Text updates 8 times a second. */
export const READOUT_INTERVAL_MS = 125
/** Without a new reading for this long, the last one is no longer shown. */
export const READING_TIMEOUT_MS = 500

type SensorFault = 'stalled' | 'saturated'
export type ScanFeedback = FeedbackEvent | { type: 'peak' }

/** What a screen derives from one reading. */
export interface ScanOutput {
    /** From 0 to 100. It drives the gauge, the beeps and the pulses. */
    level: number
    /** Defaults to `level`. */
    graphValue?: number
    cue?: 'peak' | null
}

export interface ScanReadout<Output extends ScanOutput = ScanOutput> {
    reading: Reading
    /** The part of `reading` for the current mode. */
    live: CapturedReading
    heldPeak: CapturedReading | null
    /** The reading that a tap takes: the same object as either `live` or `heldPeak`. */
    tapReading: CapturedReading
    /** The result of `mapReading` for `reading`. */
    output: Output | undefined
    /** The `Date.now()` at which the reading arrived. */
    receivedAtMs: number
}

export interface ScanStatus<Output extends ScanOutput = ScanOutput> {
    /** Null unless the sensor is delivering usable readings. */
    readout: ScanReadout<Output> | null
    fault: SensorFault | null
}

interface ScanSessionOptions<
    Output extends ScanOutput,
> extends PipelineOptions {
    magnetometer: MagnetometerService
    getMode: () => ScanMode
    mapReading: (reading: Reading) => Output | undefined
    /** Returns true if the phone vibrates, which disturbs the sensor. */
    playFeedback: (feedback: ScanFeedback) => boolean
    /** Called for each usable 20 ms reading. */
    onOutput: (output: ScanOutput, timestampMs: number) => void
    /** Called every `READOUT_INTERVAL_MS`. */
    onStatus: (status: ScanStatus<Output>) => void
}

export interface ScanSession {
    clearPeak: () => void
    stop: () => void
}

/** Runs the magnetometer's samples through the signal pipeline until `stop` is called. */
export function startScanSession<Output extends ScanOutput>(
    options: ScanSessionOptions<Output>,
): ScanSession {
    const pipeline = createSignalPipeline(options)
    const scheduler = createFeedbackScheduler()
    const peakHold = createPeakHold()
    let status: ScanStatus<Output> = { readout: null, fault: null }
    let reportedFault: SensorFault | null = null
    let idleMs = 0

    function playFeedback(feedback: ScanFeedback): void {
        if (options.playFeedback(feedback)) {
            pipeline.excludeVibration(VIBRATION_DURATIONS_MS[feedback.type])
        }
    }

    function processReading(reading: Reading): ScanReadout<Output> {
        const { timestampMs } = reading
        const live = reading[options.getMode()]
        const output = options.mapReading(reading)
        const level = output?.level ?? live.strength

        const dueEvent = scheduler.getDueEvent(
            { ...live, strength: level },
            timestampMs,
        )
        if (output?.cue && dueEvent?.type !== 'warning') {
            playFeedback({ type: output.cue })
        } else if (dueEvent) {
            playFeedback(dueEvent)
        }
        options.onOutput(output ?? { level }, timestampMs)

        const heldPeak = peakHold.addReading(live, timestampMs)
        const tapReading = selectTapReading(live, heldPeak)
        return {
            reading,
            live,
            heldPeak,
            tapReading,
            output,
            receivedAtMs: Date.now(),
        }
    }

    function reportStatus(): void {
        if (idleMs >= STALL_TIMEOUT_MS) {
            status = { readout: null, fault: 'stalled' }
        } else if (idleMs >= READING_TIMEOUT_MS) {
            status = { ...status, readout: null }
        }
        idleMs += READOUT_INTERVAL_MS
        // A user who scans by ear would take the silence of a fault for an empty wall.
        if (status.fault && !reportedFault) playFeedback({ type: 'warning' })
        reportedFault = status.fault
        options.onStatus(status)
    }

    const timer = setInterval(reportStatus, READOUT_INTERVAL_MS)
    const unsubscribe = options.magnetometer.subscribe((sample) => {
        for (const reading of pipeline.addSample(sample)) {
            idleMs = 0
            status = reading.isSaturated
                ? { readout: null, fault: 'saturated' }
                : { readout: processReading(reading), fault: null }
        }
    })

    return {
        clearPeak: () => {
            peakHold.clearPeak()
        },
        stop: () => {
            unsubscribe()
            clearInterval(timer)
        },
    }
}
