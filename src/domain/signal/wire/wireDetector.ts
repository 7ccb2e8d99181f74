import type { Sample } from '../sample'
import { canObserveMains, measureMainsToneUt } from './mainsTone'
import { measureOscillationUt } from './oscillation'
import type { WindowSample } from './sampleWindow'
import { measureSampleRateHz } from './spectrum'

const WINDOW_DURATION_MS = 1000
const MIN_WINDOW_DURATION_MS = 400
const ANALYSIS_INTERVAL_MS = 100
/** Near 100 samples a second, a 50 Hz tone fades in and out. The hold bridges the fades. */
const HOLD_DURATION_MS = 700

/** The highest amplitudes of the hold period. Each is 0 if its test did not pass. */
export interface WireState {
    mainsUt: number
    oscillationUt: number
    mayMissMains: boolean
}

export interface WireDetector {
    addSample(sample: Sample, isDisturbed: boolean): WireState
}

/** Creates a detector for consecutive samples from `startMs` on. */
export function createWireDetector(
    startMs: number,
    noiseStd: number,
): WireDetector {
    let samples: WindowSample[] = []
    let results: {
        timestampMs: number
        mainsUt: number
        oscillationUt: number
    }[] = []
    let nextAnalysisMs = startMs + MIN_WINDOW_DURATION_MS
    let state: WireState = { mainsUt: 0, oscillationUt: 0, mayMissMains: false }

    function analyzeWindow(timestampMs: number): WireState {
        samples = samples.filter(
            ({ t }) => timestampMs - t < WINDOW_DURATION_MS,
        )
        const window = { samples, sampleRateHz: measureSampleRateHz(samples) }
        const mainsUt = measureMainsToneUt(window, state.mainsUt > 0)
        const oscillationUt =
            mainsUt > 0 || timestampMs - startMs < 900
                ? 0
                : measureOscillationUt(window, noiseStd)
        results = results.filter(
            (result) => timestampMs - result.timestampMs < HOLD_DURATION_MS,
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

    return {
        addSample: (sample, isDisturbed) => {
            samples.push({ ...sample, isDisturbed })
            if (sample.t >= nextAnalysisMs) {
                state = analyzeWindow(sample.t)
                nextAnalysisMs = Math.max(
                    nextAnalysisMs + ANALYSIS_INTERVAL_MS,
                    sample.t,
                )
            }
            return state
        },
    }
}
