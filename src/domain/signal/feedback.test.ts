import { describe, expect, it } from '@jest/globals'
import { range } from 'd3-array'
import type { CapturedReading } from '../room'
import { createFeedbackScheduler } from './feedback'

type ReadingSource = (timestampMs: number) => Partial<CapturedReading>

function collectEvents(durationMs: number, getReading: ReadingSource) {
    const scheduler = createFeedbackScheduler()
    return range(0, durationMs, 20).flatMap((timestampMs) => {
        const event = scheduler.getDueEvent(
            {
                strength: 0,
                pulsing: false,
                mode: 'metal',
                ...getReading(timestampMs),
            },
            timestampMs,
        )
        return event ? [{ ...event, timestampMs }] : []
    })
}

function collectTimesMs(
    durationMs: number,
    getStrength: (timestampMs: number) => number,
) {
    return collectEvents(durationMs, (t) => ({ strength: getStrength(t) })).map(
        ({ timestampMs }) => timestampMs,
    )
}

describe('pulses', () => {
    it('is silent below a strength of 5', () => {
        expect(collectTimesMs(3000, () => 4)).toEqual([])
    })

    it('fires as soon as the strength reaches 5', () => {
        expect(collectTimesMs(1000, (t) => (t < 300 ? 0 : 5))).toEqual([300])
    })

    it.each([
        [20, 820],
        [60, 460],
        [100, 100],
    ])('repeats a strength of %d every %d ms', (strength, intervalMs) => {
        expect(collectTimesMs(3 * intervalMs, () => strength)).toEqual([
            0,
            intervalMs,
            2 * intervalMs,
        ])
    })

    it.each([
        [5, 440],
        [100, 1200],
    ])('gives a strength of %d a pitch of %d Hz', (strength, pitchHz) => {
        expect(collectEvents(20, () => ({ strength }))).toEqual([
            { type: 'pulse', pitchHz, timestampMs: 0 },
        ])
    })

    it('shortens the running interval when the strength rises', () => {
        expect(collectTimesMs(400, (t) => (t < 100 ? 20 : 80))).toEqual([
            0, 280,
        ])
    })

    it('fires at once for a second source within the running interval', () => {
        expect(
            collectTimesMs(800, (t) => (t < 100 || t >= 500 ? 10 : 0)),
        ).toEqual([0, 500])
    })

    it('keeps the interval while noise moves the strength between 4 and 5', () => {
        expect(collectTimesMs(1500, (t) => (t % 40 === 0 ? 5 : 4))).toEqual([
            0, 960,
        ])
    })

    it('continues after the clock restarts', () => {
        const scheduler = createFeedbackScheduler()
        const reading = { strength: 50, pulsing: false, mode: 'metal' } as const
        scheduler.getDueEvent(reading, 90_000)

        expect(scheduler.getDueEvent(reading, 20)).toEqual({
            type: 'pulse',
            pitchHz: 800,
        })
    })
})

describe('warning', () => {
    it('fires once when a possible line appears in Metal mode', () => {
        expect(collectEvents(3000, (t) => ({ pulsing: t >= 200 }))).toEqual([
            { type: 'warning', timestampMs: 200 },
        ])
    })

    it('delays the next pulse by 400 ms', () => {
        const events = collectEvents(420, () => ({
            strength: 100,
            pulsing: true,
        }))

        expect(events).toMatchObject([
            { type: 'warning' },
            { type: 'pulse', timestampMs: 400 },
        ])
    })

    it('does not fire in Wire mode', () => {
        expect(
            collectEvents(500, () => ({
                strength: 20,
                pulsing: true,
                mode: 'wire',
            })),
        ).toMatchObject([{ type: 'pulse' }])
    })
})
