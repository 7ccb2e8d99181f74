import type { CapturedReading } from '../room'
import { MIN_FEEDBACK_STRENGTH } from './strength'

const HOLD_DURATION_MS = 30_000
const NEW_PEAK_RISE = 10

export interface PeakHold {
    /** Returns the held peak after `reading`. Its identity changes only when the peak does. */
    addReading(
        reading: CapturedReading,
        timestampMs: number,
    ): CapturedReading | null
    /** Discards the held peak. The next one needs a new rise. */
    clearPeak(): void
    /** Holds `reading` again, as if it had just been measured. */
    restorePeak(reading: CapturedReading): void
}

export function createPeakHold(): PeakHold {
    let peak: CapturedReading | null = null
    let peakTimestampMs = 0
    let latestTimestampMs = 0
    let previous: CapturedReading | null = null
    /** The lowest strength since the peak was set or cleared. */
    let minStrength = 0

    function clearPeak(): void {
        peak = null
        minStrength = previous?.strength ?? 0
    }

    function isNewPeak({ strength, pulsing }: CapturedReading): boolean {
        if (pulsing && !previous?.pulsing) {
            return true
        }
        if (strength - minStrength >= NEW_PEAK_RISE) {
            return true
        }
        if (!peak) {
            return minStrength === 0 && strength >= MIN_FEEDBACK_STRENGTH
        }
        // A possible line can have a strength of 0 in Metal mode, and noise must not replace it.
        return strength > peak.strength && (pulsing || !peak.pulsing)
    }

    return {
        clearPeak,
        restorePeak: (reading) => {
            clearPeak()
            peak = reading
            peakTimestampMs = latestTimestampMs
        },
        addReading: (reading, timestampMs) => {
            latestTimestampMs = timestampMs
            if (reading.mode !== previous?.mode) {
                previous = null
                clearPeak()
            }
            if (
                peak &&
                Math.abs(timestampMs - peakTimestampMs) >= HOLD_DURATION_MS
            ) {
                clearPeak()
            }
            if (isNewPeak(reading)) {
                peak = reading
                peakTimestampMs = timestampMs
                minStrength = reading.strength
            }
            minStrength = Math.min(minStrength, reading.strength)
            previous = reading
            return peak
        },
    }
}

/** Returns the reading that a tap takes: `peak` once `current` is below half of it or has stopped pulsing. */
export function selectTapReading(
    current: CapturedReading,
    peak: CapturedReading | null,
): CapturedReading {
    if (!peak) {
        return current
    }
    const hasLeftPeak =
        current.strength < peak.strength / 2 ||
        (peak.pulsing && !current.pulsing)
    return hasLeftPeak ? peak : current
}
