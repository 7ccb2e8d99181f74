import type { CapturedReading } from '../domain/room'
import type { ScanMode } from '../domain/settings'
import {
    createFeedbackScheduler,
    type FeedbackEvent,
} from '../domain/signal/feedback'
import { selectTapReading, type PeakHold } from '../domain/signal/peakHold'
import {
    createSignalPipeline,
    type PipelineOptions,
    type Reading,
} from '../domain/signal/pipeline'
import { STALL_TIMEOUT_MS } from '../domain/signal/sample'
import { MIN_FEEDBACK_STRENGTH } from '../domain/signal/strength'
import type { FeedbackCue } from '../services/audio'
import { VIBRATION_DURATIONS_MS } from '../services/haptics'
import type { MagnetometerService } from '../services/magnetometer'

/** Text updates 8 times a second. */
export const READOUT_INTERVAL_MS = 125
/** Without a new reading for this long, the last one is no longer shown. */
export const READING_TIMEOUT_MS = 500

type SensorFault = 'stalled' | 'saturated'
export type ScanFeedback = FeedbackEvent | { type: FeedbackCue }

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
    magnetometer: Pick<MagnetometerService, 'subscribe'>
    peakHold: PeakHold
    getMode: () => ScanMode
    mapReading: (reading: Reading) => Output | undefined
    /** Returns true if the phone vibrates, which disturbs the sensor. */
    playFeedback: (feedback: ScanFeedback) => boolean
    /** Called for each usable 20 ms reading. */
    onOutput: (output: ScanOutput, timestampMs: number) => void
    /** Called every `READOUT_INTERVAL_MS`. */
    onStatus: (status: ScanStatus<Output>) => void
}

/** Runs the magnetometer's samples through the signal pipeline until the returned function is called. */
export function startScanSession<Output extends ScanOutput>(
    options: ScanSessionOptions<Output>,
): () => void {
    const pipeline = createSignalPipeline(options)
    const scheduler = createFeedbackScheduler()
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

        // The sensor's clock can pause while the phone sleeps, which would extend the hold.
        const receivedAtMs = Date.now()
        const heldPeak = options.peakHold.addReading(live, receivedAtMs)
        const tapReading = selectTapReading(live, heldPeak)
        return {
            reading,
            live,
            heldPeak,
            tapReading,
            output,
            receivedAtMs,
        }
    }

    /** Plays the first Metal pulse without waiting up to 20 ms for its bin to complete. */
    function playPendingPulse({
        reading,
        live,
        output,
    }: ScanReadout<Output>): void {
        if (
            output ||
            live.mode !== 'metal' ||
            live.strength >= MIN_FEEDBACK_STRENGTH
        ) {
            return
        }
        const strength = pipeline.getPendingStrength() ?? 0
        const dueEvent = scheduler.getDueEvent(
            { ...live, strength },
            reading.timestampMs,
        )
        if (dueEvent) {
            playFeedback(dueEvent)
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
        if (status.fault && !reportedFault) {
            playFeedback({ type: 'fault' })
        }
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
        if (status.readout) {
            playPendingPulse(status.readout)
        }
    })

    return () => {
        unsubscribe()
        clearInterval(timer)
    }
}
