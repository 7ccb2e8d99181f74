import type { Sample } from '../src/domain/signal/sample'
import type { SampleStream } from './simulator/sampleStream'

/** Long enough for the pipeline to restart its filters, so that the seam is not read as a signal. */
const LOOP_PAUSE_MS = 600

/** Plays `recordedSamples` in a loop, starting at `t` = 0. At least one must have a finite `t`. */
export function createRecordingStream(
    recordedSamples: readonly Sample[],
): SampleStream {
    const samples = recordedSamples.filter(({ t }) => Number.isFinite(t))
    const startMs = samples[0].t
    const periodMs =
        Math.abs(samples[samples.length - 1].t - startMs) + LOOP_PAUSE_MS
    let playedCount = 0

    function getNextSample(): Sample {
        const sample = samples[playedCount % samples.length]
        const loopIndex = Math.floor(playedCount / samples.length)
        return { ...sample, t: sample.t - startMs + loopIndex * periodMs }
    }

    return {
        readSamplesUntil: (endMs) => {
            const dueSamples: Sample[] = []
            while (getNextSample().t < endMs) {
                dueSamples.push(getNextSample())
                playedCount += 1
            }
            return dueSamples
        },
    }
}
