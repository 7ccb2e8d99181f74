import { describe, expect, it } from '@jest/globals'
import { range } from 'd3-array'
import * as fc from 'fast-check'
import { simulatePass } from '../../../dev/simulator/pass'
import { PROPERTY_OPTIONS } from '../../test/outlines'
import {
    createSamples,
    createSine,
    getLastReading,
    runPipeline,
} from '../../test/signal'
import { createSignalPipeline } from './pipeline'
import { createSample } from './sample'

const STEADY_SAMPLES = createSamples({ durationMs: 2000 })
const STEEL_FIELD = { x: 0, y: 0, z: 500 }

describe('bins', () => {
    it.each([10, 49.65, 100, 200])(
        'returns one reading every 20 ms at %d Hz',
        (rateHz) => {
            const readings = runPipeline(
                createSamples({ durationMs: 1200, rateHz }),
            )

            expect(
                readings.slice(0, 50).map(({ timestampMs }) => timestampMs),
            ).toEqual(range(20, 1001, 20))
        },
    )

    it('averages the samples of a bin', () => {
        expect(
            getLastReading({ durationMs: 20, getOffsetUt: (t) => t }).field.z,
        ).toBe(53)
    })

    it.each([50, 100, 200])(
        'smooths a 10 µT step with α = 0.2 per bin at %d Hz',
        (rateHz) => {
            const readings = runPipeline(
                createSamples({
                    durationMs: 160,
                    rateHz,
                    getOffsetUt: (t) => (t < 100 ? 0 : 10),
                }),
            )

            expect(
                readings.slice(-3).map(({ metal }) => metal.deltaUt.toFixed(2)),
            ).toEqual(['2.00', '3.60', '4.88'])
        },
    )
})

describe('Metal mode', () => {
    it.each([11.5, -11.5])(
        'gives a change of %d µT a strength of 40',
        (offsetUt) => {
            expect(
                getLastReading({
                    durationMs: 1000,
                    getOffsetUt: () => offsetUt,
                }).metal,
            ).toEqual({
                mode: 'metal',
                strength: 40,
                deltaUt: 11.5,
                pulsing: false,
            })
        },
    )

    it('gives an incomplete bin the strength of its samples so far', () => {
        const pipeline = createSignalPipeline({
            baseline: { baselineMag: 48, noiseStd: 0.5 },
            sensitivity: 'med',
        })

        for (const sample of createSamples({
            durationMs: 110,
            getOffsetUt: (t) => (t < 100 ? 0 : 20),
        })) {
            pipeline.addSample(sample)
        }

        expect(pipeline.getPendingStrength()).toBe(10)
    })

    it('attaches one peak to the readings of a pass over a screw', () => {
        const { samples } = simulatePass({ seed: 1, screwAmplitudeUt: 10 })

        expect(runPipeline(samples).filter(({ peak }) => peak)).toHaveLength(1)
    })
})

describe('sensor faults', () => {
    it.each([
        ['a zero vector', createSample(995, { x: 0, y: 0, z: 0 })],
        ['NaN on one axis', createSample(995, { x: NaN, y: 0, z: 48 })],
        ['an infinite value', createSample(995, { x: Infinity, y: 0, z: 48 })],
        ['a NaN timestamp', createSample(NaN, STEEL_FIELD)],
        ['a repeated timestamp', createSample(990, STEEL_FIELD)],
        ['a backward timestamp', createSample(975, STEEL_FIELD)],
        ['a timestamp far in the past', createSample(5, STEEL_FIELD)],
        ['a timestamp far in the future', createSample(1e9, STEEL_FIELD)],
    ])('ignores a sample with %s', (_, faultySample) => {
        const samples = [
            ...STEADY_SAMPLES.slice(0, 100),
            faultySample,
            ...STEADY_SAMPLES.slice(100),
        ]

        expect(runPipeline(samples)).toEqual(runPipeline(STEADY_SAMPLES))
    })

    it.each([
        ['a gap', 60_000],
        ['a restart of the clock', 0],
    ])('carries no state across %s', (_, startMs) => {
        const samplesBefore = createSamples({
            durationMs: 2000,
            getOffsetUt: (t) => 30 + createSine(3, 60)(t),
        })

        const readings = runPipeline([
            ...samplesBefore,
            ...createSamples({ durationMs: 20, startMs }),
        ])

        expect(readings.slice(100)).toMatchObject([
            {
                timestampMs: startMs + 20,
                metal: { strength: 0, pulsing: false },
            },
        ])
    })

    it.each([
        [1000, false],
        [2000, true],
    ])('for a change of %d µT sets isSaturated to %s', (offsetUt, expected) => {
        expect(
            getLastReading({ durationMs: 100, getOffsetUt: () => offsetUt })
                .isSaturated,
        ).toBe(expected)
    })

    it('returns strengths from 0 to 100 for any stream', () => {
        const value = fc.oneof(
            { arbitrary: fc.integer({ min: -99, max: 99 }), weight: 20 },
            { arbitrary: fc.double(), weight: 1 },
        )
        const event = fc.record({
            intervalMs: fc.oneof(
                fc.integer({ min: 0, max: 40 }),
                fc.integer({ min: -50, max: 550 }),
            ),
            x: value,
            y: value,
            z: value,
        })

        fc.assert(
            fc.property(fc.array(event, { minLength: 60 }), (events) => {
                let timeMs = 0
                const samples = events.map(({ intervalMs, ...field }) => {
                    timeMs += intervalMs
                    return createSample(timeMs, field)
                })

                const strengths = runPipeline(samples).flatMap(
                    ({ metal, wire }) => [metal.strength, wire.strength],
                )

                expect(
                    strengths.every(
                        (strength) => strength >= 0 && strength <= 100,
                    ),
                ).toBe(true)
            }),
            PROPERTY_OPTIONS,
        )
    })
})

describe('drift', () => {
    it.each([
        ['11 µT at rest for 11 s', 11_000, () => 11, true],
        ['11 µT at rest for 9 s', 9000, () => 11, false],
        ['9 µT at rest for 11 s', 11_000, () => 9, false],
        [
            'an offset that keeps changing',
            15_000,
            (t: number) => 20 + createSine(5, 0.3)(t),
            false,
        ],
        [
            'movement after 11 s at rest',
            13_000,
            (t: number) => (t < 11_000 ? 11 : 30),
            true,
        ],
        [
            'an offset that has ended',
            12_000,
            (t: number) => (t < 11_000 ? 11 : 0),
            false,
        ],
    ])('evaluates %s', (_, durationMs, getOffsetUt, expected) => {
        expect(
            getLastReading({ durationMs, getOffsetUt, rateHz: 25 }).hasDrifted,
        ).toBe(expected)
    })
})
