import { describe, expect, it } from '@jest/globals'
import { simulatePass } from '../../../../dev/simulator/pass'
import { PHONES } from '../../../../dev/simulator/phones'
import {
    computeFlaggedFraction,
    createSamples,
    createSine,
    getLastReading,
    runPipeline,
} from '../../../test/signal'
import { createSample } from '../sample'

describe('mains tone', () => {
    describe.each([PHONES.lowNoise, PHONES.quantized, PHONES.highNoise])(
        'on a phone with $label',
        (phone) => {
            it.each([50, 60])(
                'flags a 1.5 µT cable at %d Hz during a sweep',
                (frequencyHz) => {
                    const { samples } = simulatePass({
                        seed: 1,
                        phone,
                        cable: { amplitudeUt: 1.5, frequencyHz },
                    })

                    expect(
                        computeFlaggedFraction(runPipeline(samples)),
                    ).toBeGreaterThanOrEqual(0.95)
                },
            )
        },
    )

    it.each(Object.values(PHONES))(
        'does not flag a 25 µT screw on a phone with $label',
        (phone) => {
            const { samples } = simulatePass({
                seed: 1,
                phone,
                screwAmplitudeUt: 25,
            })

            expect(computeFlaggedFraction(runPipeline(samples))).toBe(0)
        },
    )

    it.each([
        [60, 25],
        [50, 40],
        [60, 50],
        [50, 100],
        [60, 100],
        [50, 200],
    ])(
        'reports the amplitude of %d Hz sampled at %d Hz',
        (frequencyHz, rateHz) => {
            const { wire } = getLastReading({
                durationMs: 3000,
                rateHz,
                getOffsetUt: createSine(2, frequencyHz),
            })

            expect(Math.abs(wire.deltaUt - 2)).toBeLessThan(0.2)
        },
    )

    it('flags a tone across the background field, which leaves the magnitude unchanged', () => {
        const samples = createSamples({ durationMs: 2000 }).map(({ t, z }) =>
            createSample(t, { x: createSine(1, 60)(t), y: 0, z }),
        )

        expect(computeFlaggedFraction(runPipeline(samples))).toBe(1)
    })

    it('flags a tone despite 2 ms of timestamp jitter and lost samples', () => {
        const samples = createSamples({
            durationMs: 3000,
            getOffsetUt: createSine(1.5, 60),
        })
            .filter((_, index) => index % 7 !== 0)
            .map((sample, index) => ({
                ...sample,
                t: sample.t + 2 * Math.sin(index ** 2),
            }))

        expect(computeFlaggedFraction(runPipeline(samples))).toBe(1)
    })

    it('flags a tone within 1 s when it starts in a fade', () => {
        // At 100 samples a second, this tone is sampled at its zero crossings around 300 ms.
        const getOffsetUt = (t: number) => createSine(1.5, 49.93)(t - 305)

        expect(
            getLastReading({ durationMs: 1000, getOffsetUt }).wire.pulsing,
        ).toBe(true)
    })

    it('sets pulsing in Metal mode too', () => {
        expect(
            getLastReading({
                durationMs: 1000,
                getOffsetUt: createSine(1.5, 60),
            }).metal.pulsing,
        ).toBe(true)
    })

    it('ignores an amplitude below 0.4 µT', () => {
        expect(
            getLastReading({
                durationMs: 2000,
                getOffsetUt: createSine(0.35, 60),
            }).wire.pulsing,
        ).toBe(false)
    })

    it.each([
        [1200, true],
        [1900, false],
    ])(
        '%d ms after the tone ends, sets pulsing to %s',
        (elapsedMs, expected) => {
            const getOffsetUt = (t: number) =>
                t < 2000 ? createSine(3, 60)(t) : 0

            expect(
                getLastReading({ durationMs: 2000 + elapsedMs, getOffsetUt })
                    .wire.pulsing,
            ).toBe(expected)
        },
    )

    it.each([
        [100, 20],
        [50, 100],
    ])(
        'does not flag a rotating phone that reports at %d Hz and measures every %d ms',
        (rateHz, intervalMs) => {
            const samples = createSamples({ durationMs: 4000, rateHz }).map(
                ({ t }) => {
                    const angleRad = (t - (t % intervalMs)) / 500
                    return createSample(t, {
                        x: 48 * Math.cos(angleRad),
                        y: 48 * Math.sin(angleRad),
                        z: 0,
                    })
                },
            )

            expect(computeFlaggedFraction(runPipeline(samples))).toBe(0)
        },
    )
})

describe('periodic oscillation', () => {
    it.each([3, 3.4, 5, 7.3, 12.5, 20])(
        'flags a %d Hz sine just above 2 * noiseStd',
        (frequencyHz) => {
            const samples = createSamples({
                durationMs: 3000,
                getOffsetUt: createSine(1.05, frequencyHz),
            })

            expect(computeFlaggedFraction(runPipeline(samples))).toBe(1)
        },
    )

    it.each([
        ['a sine just below 2 * noiseStd', createSine(0.95, 8)],
        ['the 1.8 Hz modulation of walking', createSine(5, 1.8)],
        ['an aperiodic fluctuation', (t: number) => 5 * Math.sin(t ** 2)],
        ['a constant offset from steel', () => 30],
    ])('does not flag %s', (_, getOffsetUt) => {
        expect(
            computeFlaggedFraction(
                runPipeline(createSamples({ durationMs: 4000, getOffsetUt })),
            ),
        ).toBe(0)
    })

    it.each([
        [1, 860, false],
        [2, 960, true],
    ])(
        'after %d periodic windows, at %d ms, sets pulsing to %s',
        (_, durationMs, expected) => {
            expect(
                getLastReading({ durationMs, getOffsetUt: createSine(2.5, 8) })
                    .wire.pulsing,
            ).toBe(expected)
        },
    )

    it('derives the strength from the amplitude', () => {
        expect(
            getLastReading({
                durationMs: 3000,
                getOffsetUt: createSine(2.5, 8),
            }).wire.strength,
        ).toBe(60)
    })

    it('does not set pulsing in Metal mode', () => {
        expect(
            getLastReading({
                durationMs: 3000,
                getOffsetUt: createSine(2.5, 8),
            }).metal.pulsing,
        ).toBe(false)
    })
})

describe('mayMissMains', () => {
    it.each([
        [5, true],
        [10, true],
        [49.65, true],
        [62.5, true],
        [97.5, false],
        [125, false],
        [200, false],
    ])('at %d Hz is %s', (rateHz, expected) => {
        expect(getLastReading({ durationMs: 2000, rateHz }).mayMissMains).toBe(
            expected,
        )
    })
})
