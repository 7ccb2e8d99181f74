import type { FeedbackCue } from './audio'

export type HapticPattern = 'pulse' | FeedbackCue

export interface HapticsService {
    /** Resolves even if the system suppresses the vibration, as iOS does in Low Power Mode. */
    vibrate(pattern: HapticPattern): Promise<void>
}
