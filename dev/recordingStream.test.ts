import { describe, expect, it } from '@jest/globals'
import { createSample } from '../src/domain/signal/sample'
import { createRecordingStream } from './recordingStream'

function readTimestamps(recordedTimestampsMs: number[], endMs: number) {
    const samples = recordedTimestampsMs.map((t) =>
        createSample(t, { x: 0, y: 0, z: 48 }),
    )
    return createRecordingStream(samples)
        .readSamplesUntil(endMs)
        .map(({ t }) => t)
}

describe('createRecordingStream', () => {
    it('starts the recording at 0 ms', () => {
        expect(readTimestamps([5000, 5010, 5020], 15)).toEqual([0, 10])
    })

    it('repeats the recording after a pause of 600 ms', () => {
        expect(readTimestamps([0, 10], 700)).toEqual([0, 10, 610, 620])
    })

    it('skips a sample whose timestamp is NaN', () => {
        expect(readTimestamps([0, NaN, 20], 100)).toEqual([0, 20])
    })
})
