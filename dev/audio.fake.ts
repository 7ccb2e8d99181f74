import type {
    AudioService,
    FeedbackCue,
    TonePlayer,
} from '../src/services/audio'
import { createControl, type Control } from './control'
import { applyFault } from './faults'

interface FakeAudio extends AudioService {
    readonly controls: { audioPlayback: Control<'ok' | 'fails'> }
    /** The beeps that played, with the `Date.now()` of each request. */
    readonly beeps: { pitchHz: number; requestedAtMs: number }[]
    readonly cues: FeedbackCue[]
    getOpenPlayerCount(): number
}

/** Records each tone. With `output`, it also plays them there, so that a browser is audible. */
export function createFakeAudio(output?: AudioService): FakeAudio {
    const audioPlayback = createControl(['ok', 'fails'])
    const beeps: FakeAudio['beeps'] = []
    const cues: FeedbackCue[] = []
    const openPlayers = new Set<TonePlayer>()

    function createTonePlayer(): TonePlayer {
        const outputPlayer = output?.createTonePlayer()
        const player: TonePlayer = {
            playBeep: async (pitchHz) => {
                await applyFault(audioPlayback)
                beeps.push({ pitchHz, requestedAtMs: Date.now() })
                await outputPlayer?.playBeep(pitchHz)
            },
            playCue: async (cue) => {
                await applyFault(audioPlayback)
                cues.push(cue)
                await outputPlayer?.playCue(cue)
            },
            release: () => {
                openPlayers.delete(player)
                outputPlayer?.release()
            },
        }
        openPlayers.add(player)
        return player
    }

    return {
        controls: { audioPlayback },
        beeps,
        cues,
        createTonePlayer,
        getOpenPlayerCount: () => openPlayers.size,
    }
}
