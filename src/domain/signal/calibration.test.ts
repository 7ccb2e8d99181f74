import { describe, expect, it } from '@jest/globals'
import { createSamples, createSine } from '../../test/signal'
import { evaluateCalibration, isCalibrationStale } from './calibration'
import { createSample } from './sample'

const STEADY_SAMPLES = createSamples({ durationMs: 5000 })

describe('evaluateCalibration', () => {
    it('returns the mean field and the standard deviation of the magnitude', () => {
        const samples = createSamples({
            durationMs: 5000,
            getOffsetUt: (t) => (t % 20 === 0 ? 3 : -3),
        })

        expect(evaluateCalibration(samples)).toEqual({
            status: 'success',
            baseline: {
                baselineX: 0,
                baselineY: 0,
                baselineZ: 48,
                baselineMag: 48,
                noiseStd: 3,
            },
        })
    })

    it('raises noiseStd to at least 0.1 µT', () => {
        expect(evaluateCalibration(STEADY_SAMPLES)).toMatchObject({
            baseline: { noiseStd: 0.1 },
        })
    })

    it('keeps the magnitude of a rotating field', () => {
        const samples = STEADY_SAMPLES.map(({ t }) =>
            createSample(t, {
                x: 48 * Math.cos(t / 400),
                y: 48 * Math.sin(t / 400),
                z: 0,
            }),
        )

        expect(evaluateCalibration(samples)).toMatchObject({
            baseline: { baselineMag: expect.closeTo(48) },
        })
    })

    it('returns interference when the standard deviation exceeds 3 µT', () => {
        const samples = createSamples({
            durationMs: 5000,
            getOffsetUt: createSine(4.3, 1),
        })

        expect(evaluateCalibration(samples)).toEqual({ status: 'interference' })
    })

    it('returns interference for a saturated sensor with a constant output', () => {
        const samples = STEADY_SAMPLES.map(({ t }) =>
            createSample(t, { x: 4912, y: 0, z: 0 }),
        )

        expect(evaluateCalibration(samples)).toEqual({ status: 'interference' })
    })

    it.each([0, NaN, Infinity])(
        'ignores a sample whose axes are %d',
        (value) => {
            const samples = [
                createSample(-10, { x: value, y: value, z: value }),
                ...STEADY_SAMPLES,
            ]

            expect(evaluateCalibration(samples)).toMatchObject({
                baseline: { baselineMag: 48, noiseStd: 0.1 },
            })
        },
    )

    it.each([
        ['no samples', []],
        [
            'only zero vectors',
            STEADY_SAMPLES.map(({ t }) =>
                createSample(t, { x: 0, y: 0, z: 0 }),
            ),
        ],
        [
            'a single repeated timestamp',
            STEADY_SAMPLES.map((sample) => ({ ...sample, t: 0 })),
        ],
        ['samples that cover 1 s', createSamples({ durationMs: 1000 })],
        ['15 samples', createSamples({ durationMs: 5000, rateHz: 3 })],
    ])('returns tooFewSamples for %s', (_, samples) => {
        expect(evaluateCalibration(samples)).toEqual({
            status: 'tooFewSamples',
        })
    })
})

describe('isCalibrationStale', () => {
    it.each([
        ['2027-01-08T10:30:00Z', false],
        ['2027-01-08T10:30:01Z', true],
        ['2027-01-08T09:00:00Z', true],
    ])('for a calibration from 10:00, at %s returns %s', (now, expected) => {
        expect(
            isCalibrationStale(
                { createdAt: '2027-01-08T10:00:00Z' },
                Date.parse(now),
            ),
        ).toBe(expected)
    })
})
