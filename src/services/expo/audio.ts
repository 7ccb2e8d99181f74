import {
    createAudioPlayer,
    setAudioModeAsync,
    type AudioPlayer,
} from 'expo-audio'
import beepSound from '../../../assets/sounds/beep.wav'
import faultSound from '../../../assets/sounds/fault.wav'
import peakSound from '../../../assets/sounds/peak.wav'
import warningSound from '../../../assets/sounds/warning.wav'
import {
    BEEP_ASSET_PITCH_HZ,
    type AudioService,
    type FeedbackCue,
    type TonePlayer,
} from '../audio'

/** Beeps alternate between two players, so that a late beep is not cut off by the next one. */
type PlayerName = 'evenBeep' | 'oddBeep' | FeedbackCue

function createNativePlayer(assetId: number): AudioPlayer {
    // By default, iOS deactivates the audio session 100 ms after each tone.
    const player = createAudioPlayer(assetId, { keepAudioSessionActive: true })
    // With pitch correction, the playback rate would change only the duration.
    player.shouldCorrectPitch = false
    return player
}

function createTonePlayer(): TonePlayer {
    const players = new Map<PlayerName, AudioPlayer>()
    let isReleased = false
    let beepCount = 0

    async function loadPlayers(): Promise<void> {
        await setAudioModeAsync({
            playsInSilentMode: true,
            interruptionMode: 'mixWithOthers',
            shouldPlayInBackground: false,
        })
        if (isReleased) {
            return
        }
        players.set('evenBeep', createNativePlayer(beepSound))
        players.set('oddBeep', createNativePlayer(beepSound))
        players.set('peak', createNativePlayer(peakSound))
        players.set('warning', createNativePlayer(warningSound))
        players.set('fault', createNativePlayer(faultSound))
    }

    const loading = loadPlayers()
    // playTone reports a load failure; it must not be unhandled if no tone is ever played.
    loading.catch(() => undefined)

    async function playTone(name: PlayerName, rate: number): Promise<void> {
        await loading
        const player = players.get(name)
        if (!player) {
            return
        }
        // Android does not pause at the end of a tone, so the seek alone would restart it.
        player.pause()
        player.setPlaybackRate(rate)
        await player.seekTo(0, 0, 0)
        if (!isReleased) {
            player.play()
        }
    }

    return {
        playBeep: (pitchHz) => {
            beepCount += 1
            const name = beepCount % 2 === 0 ? 'evenBeep' : 'oddBeep'
            return playTone(name, pitchHz / BEEP_ASSET_PITCH_HZ)
        },
        playCue: (cue) => playTone(cue, 1),
        release: () => {
            isReleased = true
            for (const player of players.values()) {
                player.release()
            }
            players.clear()
        },
    }
}

export function createAudioService(): AudioService {
    return { createTonePlayer }
}
