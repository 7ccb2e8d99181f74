/** Writes the tones in assets/sounds. Run it with `npm run generate:sounds`. */
import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { WaveFile } from 'wavefile'
import { BEEP_ASSET_PITCH_HZ } from '../src/services/audio'

const OUTPUT_DIRECTORY = join(__dirname, '../assets/sounds')
const SAMPLE_RATE_HZ = 44_100
const PEAK_AMPLITUDE = 0.85 * 2 ** 15
const ATTACK_MS = 4
/** Media players can drop the end of a file, so each tone ends in silence. */
const TRAILING_SILENCE: Note = { pitchHz: 0, durationMs: 40 }

interface Note {
    /** 0 is silence. */
    pitchHz: number
    durationMs: number
}

const SOUNDS: Record<string, Note[]> = {
    beep: [{ pitchHz: BEEP_ASSET_PITCH_HZ, durationMs: 80 }],
    peak: [
        { pitchHz: 1568, durationMs: 70 },
        { pitchHz: 2093, durationMs: 170 },
    ],
    warning: [
        { pitchHz: 1865, durationMs: 110 },
        { pitchHz: 1319, durationMs: 110 },
        { pitchHz: 1865, durationMs: 110 },
        { pitchHz: 1319, durationMs: 160 },
    ],
    fault: [
        { pitchHz: 659, durationMs: 220 },
        { pitchHz: 523, durationMs: 220 },
        { pitchHz: 392, durationMs: 460 },
    ],
}

/** Returns 16-bit samples. The second harmonic keeps 400 Hz audible on a phone's speaker. */
function synthesizeNote({ pitchHz, durationMs }: Note): number[] {
    const length = Math.round((durationMs / 1000) * SAMPLE_RATE_HZ)
    return Array.from({ length }, (_, index) => {
        const timeMs = (1000 * index) / SAMPLE_RATE_HZ
        const attack = Math.min(1, timeMs / ATTACK_MS)
        const decay = Math.cos((Math.PI / 2) * (timeMs / durationMs))
        const phase = (2 * Math.PI * pitchHz * timeMs) / 1000
        const wave = 0.8 * Math.sin(phase) + 0.2 * Math.sin(2 * phase)
        return Math.round(PEAK_AMPLITUDE * attack * decay * wave)
    })
}

for (const [name, notes] of Object.entries(SOUNDS)) {
    const samples = [...notes, TRAILING_SILENCE].flatMap(synthesizeNote)
    const file = new WaveFile()
    file.fromScratch(1, SAMPLE_RATE_HZ, '16', samples)
    writeFileSync(join(OUTPUT_DIRECTORY, `${name}.wav`), file.toBuffer())
}
