/**
 * Passing a screw moves the field vector away from the background and back to it. For each 20 ms:
 *
 * 1. `resampler.ts` turns the samples into one bin, and `fieldHistory.ts` stores it.
 * 2. `slidingWindow.ts` measures the contrast of the newest window: its centre block minus the
 *    background on either side. `windowShapes.ts` has one window for each range of speeds.
 * 3. `handFrame.ts` splits the contrast into three axes, and `noise.ts` gives the noise of each.
 * 4. `windowScorer.ts` makes the window a candidate if its contrast exceeds the noise and is no step.
 * 5. This file reports the best of the candidates that one screw produces.
 */
import { BIN_DURATION_MS } from '../binning'
import type { Sample } from '../sample'
import { computeDistance } from '../vector'
import { createFieldHistory } from './fieldHistory'
import { createSensorNoiseEstimator } from './noise'
import { createResampler } from './resampler'
import { type Candidate, createWindowScorer } from './windowScorer'
import { getWindowLength, WINDOW_SHAPES } from './windowShapes'

const HISTORY_LENGTH = Math.max(...WINDOW_SHAPES.map(getWindowLength))
/** A candidate becomes a peak after this many bins without a better one. */
const CONFIRMATION_LENGTH = 2
/**
 * A strong screw has a weak side lobe before it. While the field is further from the background
 * than `DEFERRAL_RATIO` times a candidate's contrast, the main lobe may still replace that candidate.
 */
const DEFERRAL_RATIO = 1.5
const MAX_DEFERRAL_LENGTH = 20
/** A much weaker candidate whose window starts this soon after a peak is that peak's side lobe. */
const SIDE_LOBE_LENGTH = 25
const SIDE_LOBE_RATIO = 0.25

export interface Peak {
    /** The time at which the sensor was closest to the source. */
    timestampMs: number
    /** The time of the sample that confirmed the peak. */
    detectedAtMs: number
}

function isSideLobe(candidate: Candidate, peak: Candidate | null): boolean {
    return (
        peak !== null &&
        candidate.startIndex < peak.centerIndex + SIDE_LOBE_LENGTH &&
        candidate.contrastUt < SIDE_LOBE_RATIO * peak.contrastUt
    )
}

/**
 * Returns a function that takes valid samples from `startMs` on, in timestamp order, and returns
 * one peak for each brief excursion of the field vector. It needs no calibration.
 */
export function createPeakDetector(
    startMs: number,
): (sample: Sample) => Peak[] {
    const resampleField = createResampler(startMs)
    const history = createFieldHistory(HISTORY_LENGTH)
    const estimateSensorVariance = createSensorNoiseEstimator(history)
    const scorers = WINDOW_SHAPES.map((shape) =>
        createWindowScorer(history, shape),
    )
    let sampleCount = 0
    let best: Candidate | null = null
    let previous: Candidate | null = null

    function updateBestCandidate(): void {
        const sensorVariance = estimateSensorVariance(
            history.getLength() / sampleCount,
        )
        for (const scoreWindow of scorers) {
            const candidate = scoreWindow(
                sensorVariance,
                previous?.centerIndex ?? 0,
            )
            if (!candidate || isSideLobe(candidate, previous)) {
                continue
            }
            if (candidate.score > (best?.score ?? 0)) {
                best = candidate
            }
        }
    }

    function isConfirmed({
        endIndex,
        background,
        contrastUt,
    }: Candidate): boolean {
        const length = history.getLength()
        const field = history.computeMean(length - CONFIRMATION_LENGTH, length)
        const isDeferred =
            computeDistance(field, background) > DEFERRAL_RATIO * contrastUt
        return (
            length - endIndex >=
            (isDeferred ? MAX_DEFERRAL_LENGTH : CONFIRMATION_LENGTH)
        )
    }

    return (sample) => {
        const peaks: Peak[] = []
        sampleCount += 1
        for (const field of resampleField(sample)) {
            history.addField(field)
            updateBestCandidate()
            if (!best || !isConfirmed(best)) {
                continue
            }
            previous = best
            peaks.push({
                timestampMs: startMs + best.centerIndex * BIN_DURATION_MS,
                detectedAtMs: sample.t,
            })
            best = null
        }
        return peaks
    }
}
