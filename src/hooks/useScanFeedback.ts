import { useEffect, useRef, useState } from 'react'
import { useServices } from '../context/ServicesContext'
import type { ScanFeedback } from '../operations/scanSession'
import type { TonePlayer } from '../services/audio'
import { useAppSelector } from '../store/hooks'

interface FeedbackPlayer {
    /** Returns true if a vibration was requested. */
    playFeedback: (feedback: ScanFeedback) => boolean
    /** True if sound is on and the latest tone could not be played. */
    hasAudioFailed: boolean
}

/** Plays feedback as sound and vibration, as far as Settings and the mute button allow. */
export function useScanFeedback(isScanning: boolean): FeedbackPlayer {
    const { audio, haptics } = useServices()
    const isSoundOn = useAppSelector(
        ({ settings, session }) => settings.soundOn && !session.isMuted,
    )
    const isVibrationOn = useAppSelector(
        ({ settings, session }) => settings.hapticsOn && !session.isMuted,
    )
    const playerRef = useRef<TonePlayer>(null)
    const [hasToneFailed, setHasToneFailed] = useState(false)

    useEffect(() => {
        if (!isScanning || !isSoundOn) {
            return
        }
        const player = audio.createTonePlayer()
        playerRef.current = player
        return () => {
            playerRef.current = null
            player.release()
        }
    }, [audio, isScanning, isSoundOn])

    async function playTone(
        player: TonePlayer,
        feedback: ScanFeedback,
    ): Promise<void> {
        const playback =
            feedback.type === 'pulse'
                ? player.playBeep(feedback.pitchHz)
                : player.playCue(feedback.type)
        const hasFailed = await playback.then(
            () => false,
            () => true,
        )
        // Releasing a player can reject its pending tone.
        if (playerRef.current !== player) {
            return
        }
        // Setting an unchanged value can still cost a render, up to 10 times a second.
        if (hasFailed !== hasToneFailed) {
            setHasToneFailed(hasFailed)
        }
    }

    function playFeedback(feedback: ScanFeedback): boolean {
        if (playerRef.current) {
            void playTone(playerRef.current, feedback)
        }
        // A device without an actuator can reject the call, and scans with sound and colour alone.
        if (isVibrationOn) {
            haptics.vibrate(feedback.type).catch(() => undefined)
        }
        return isVibrationOn
    }

    return { playFeedback, hasAudioFailed: isSoundOn && hasToneFailed }
}
