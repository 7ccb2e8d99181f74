/** The pitch of assets/sounds/beep.wav. Playback rates of 0.5 to 1.5 give 400 to 1200 Hz. */
export const BEEP_ASSET_PITCH_HZ = 800

/** A one-off signal: `warning` for a possible powered line, `peak` for Pinpoint, `fault` for a sensor fault. */
export type FeedbackCue = 'warning' | 'peak' | 'fault'

export interface TonePlayer {
    /** Plays one short beep. `pitchHz` must be between 400 and 1200. */
    playBeep(pitchHz: number): Promise<void>
    playCue(cue: FeedbackCue): Promise<void>
    /** Stops playback, including a tone that has not started yet, and frees the native players. */
    release(): void
}

export interface AudioService {
    /** Starts to load the tones. A failure to load them rejects each later `play` call. */
    createTonePlayer(): TonePlayer
}
