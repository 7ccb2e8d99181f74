import type { CapturedReading } from '../room'
import { MIN_FEEDBACK_STRENGTH } from './strength'

const MIN_PULSE_INTERVAL_MS = 100
/** No pulse follows a warning within this time, so that the warning stays distinct. */
const WARNING_DURATION_MS = 400
/**
 * After this time below `MIN_FEEDBACK_STRENGTH`, the next pulse fires at once. A shorter dip is
 * noise, or the end of the previous pulse's own magnetic disturbance.
 */
const DEBOUNCE_MS = 200

export type FeedbackEvent =
    { type: 'pulse'; pitchHz: number } | { type: 'warning' }

export interface FeedbackScheduler {
    /** Returns the event that is due at `timestampMs`, if any. */
    getDueEvent(
        reading: Omit<CapturedReading, 'deltaUt'>,
        timestampMs: number,
    ): FeedbackEvent | null
}

function computePulseIntervalMs(strength: number): number {
    return Math.max(1000 - 9 * strength, MIN_PULSE_INTERVAL_MS)
}

function computePitchHz(strength: number): number {
    return 400 + 8 * strength
}

/** Creates a scheduler without timers: readings drive it, so feedback ends when they do. */
export function createFeedbackScheduler(): FeedbackScheduler {
    let lastPulseMs = -Infinity
    let lastWarningMs = -Infinity
    let lastAudibleMs = -Infinity
    let wasPulsing = false

    return {
        getDueEvent: ({ strength, pulsing, mode }, timestampMs) => {
            // The absolute value keeps feedback running after the sensor's clock restarts.
            const getElapsedMs = (sinceMs: number): number =>
                Math.abs(timestampMs - sinceMs)

            const isWarningDue = mode === 'metal' && pulsing && !wasPulsing
            wasPulsing = pulsing
            if (isWarningDue) {
                lastWarningMs = timestampMs
                return { type: 'warning' }
            }
            if (
                strength < MIN_FEEDBACK_STRENGTH ||
                getElapsedMs(lastWarningMs) < WARNING_DURATION_MS
            ) {
                return null
            }

            const isPulseDue =
                getElapsedMs(lastAudibleMs) > DEBOUNCE_MS ||
                getElapsedMs(lastPulseMs) >= computePulseIntervalMs(strength)
            lastAudibleMs = timestampMs
            if (!isPulseDue) {
                return null
            }
            lastPulseMs = timestampMs
            return { type: 'pulse', pitchHz: computePitchHz(strength) }
        },
    }
}
