import type { Sample } from '../../src/domain/signal/sample'

export interface SampleStream {
    /** Returns the samples before `endMs` that no earlier call returned. The first sample has `t` = 0. */
    readSamplesUntil(endMs: number): Sample[]
}

/** Creates an endless stream that calls `readSample` every `intervalMs`. */
export function createSampleStream(
    intervalMs: number,
    readSample: (timeMs: number) => Sample,
): SampleStream {
    let sampleIndex = 0
    return {
        readSamplesUntil: (endMs) => {
            const samples: Sample[] = []
            while (sampleIndex * intervalMs < endMs) {
                samples.push(readSample(sampleIndex * intervalMs))
                sampleIndex += 1
            }
            return samples
        },
    }
}
