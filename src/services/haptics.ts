import type { FeedbackCue } from './audio'

export type HapticPattern = 'pulse' | FeedbackCue

/** The length of each pattern on Android. */
export const VIBRATION_DURATIONS_MS: Record<HapticPattern, number> = {
    pulse: 43,
    peak: 180,
    warning: 220,
    fault: 330,
}

export interface HapticsService {
    /** Resolves even if the system suppresses the vibration, as iOS does in Low Power Mode. */
    vibrate(pattern: HapticPattern): Promise<void>
}
