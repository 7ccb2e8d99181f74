import { canObserveMains, measureMainsToneUt } from './mainsTone'
import { measureOscillationUt } from './oscillation'
import type { SampleWindow, WindowSample } from './sampleWindow'
import { measureSampleRateHz } from './spectrum'

const WINDOW_DURATION_MS = 1000
const FIRST_ANALYSIS_DELAY_MS = 400
const ANALYSIS_INTERVAL_MS = 100
/** Near 100 samples a second, a 50 Hz tone fades in and out. The hold bridges the fades. */
const HOLD_DURATION_MS = 700

/** The amplitude that each test measured, or 0 if it did not pass. */
interface Amplitudes {
    mainsUt: number
    oscillationUt: number
}

/** The highest amplitudes of the hold period. */
export interface WireState extends Amplitudes {
    mayMissMains: boolean
}

/** Returns a function to call with each valid sample. Timestamps must increase from `startMs` without a gap. */
export function createWireDetector(
    startMs: number,
    noiseStd: number,
): (sample: WindowSample) => WireState {
    let samples: WindowSample[] = []
    let results: (Amplitudes & { timestampMs: number })[] = []
    let state: WireState = { mainsUt: 0, oscillationUt: 0, mayMissMains: false }
    let nextAnalysisMs = startMs + FIRST_ANALYSIS_DELAY_MS
    let wasOscillating = false

    /** Hand motion can fit a sine in a single window, so a detection starts with the second in a row. */
    function confirmOscillationUt(window: SampleWindow): number {
        const amplitudeUt = measureOscillationUt(window, noiseStd)
        const isConfirmed = wasOscillating || state.oscillationUt > 0
        wasOscillating = amplitudeUt > 0
        return isConfirmed ? amplitudeUt : 0
    }

    function analyzeWindow(timestampMs: number): WireState {
        samples = samples.filter(
            ({ t }) => timestampMs - t < WINDOW_DURATION_MS,
        )
        const window = { samples, sampleRateHz: measureSampleRateHz(samples) }
        const mainsUt = measureMainsToneUt(window, state.mainsUt > 0)
        const oscillationUt = mainsUt > 0 ? 0 : confirmOscillationUt(window)

        results = results.filter(
            (result) => timestampMs - result.timestampMs <= HOLD_DURATION_MS,
        )
        results.push({ timestampMs, mainsUt, oscillationUt })
        return {
            mainsUt: Math.max(...results.map((result) => result.mainsUt)),
            oscillationUt: Math.max(
                ...results.map((result) => result.oscillationUt),
            ),
            mayMissMains: !canObserveMains(window.sampleRateHz),
        }
    }

    return (sample) => {
        samples.push(sample)
        if (sample.t >= nextAnalysisMs) {
            state = analyzeWindow(sample.t)
            nextAnalysisMs = Math.max(
                nextAnalysisMs + ANALYSIS_INTERVAL_MS,
                sample.t,
            )
        }
        return state
    }
}
