import { describe, expect, it } from '@jest/globals'
import { median, range } from 'd3-array'
import {
    computeEventRate,
    detectHits,
    detectPeaks,
} from '../../../../dev/bench/peaks/evaluation'
import { simulatePass } from '../../../../dev/simulator/pass'
import { PHONES } from '../../../../dev/simulator/phones'
import {
    createCable,
    createScrew,
    type FieldSource,
} from '../../../../dev/simulator/sources'
import {
    createWallSimulator,
    type WallOptions,
} from '../../../../dev/simulator/wallSimulator'
import { createSample } from '../sample'
import { addVectors, ZERO_VECTOR } from '../vector'

const SCREW = createScrew({ xCm: 50, yCm: 1, amplitudeUt: 10 })

/** Sweeps for 10 s at 10 cm/s, so that a source at 50 cm is passed at 5000 ms. */
function detectSweepPeaks(
    sources: FieldSource[],
    options?: Partial<WallOptions>,
) {
    const simulator = createWallSimulator({
        seed: 1,
        path: (timeMs) => ({ xCm: timeMs / 100, yCm: 0 }),
        sources,
        ...options,
    })
    return detectPeaks(simulator.readSamplesUntil(10_000))
}

describe('createPeakDetector', () => {
    it.each([2, -2, 10, 38, 200])(
        'reports one peak for a screw of %d µT',
        (amplitudeUt) => {
            expect(
                detectSweepPeaks([createScrew({ xCm: 50, amplitudeUt })]),
            ).toHaveLength(1)
        },
    )

    it('locates a screw to within 0.5 cm', () => {
        const [{ timestampMs }] = detectSweepPeaks([SCREW])

        expect(Math.abs(timestampMs - 5000)).toBeLessThanOrEqual(50)
    })

    it('reports a faint screw 12 cm after a strong one', () => {
        const screws = [
            createScrew({ xCm: 50, amplitudeUt: 30 }),
            createScrew({ xCm: 62, amplitudeUt: 3 }),
        ]

        expect(detectSweepPeaks(screws)).toHaveLength(2)
    })

    it('reports a screw whose field is perpendicular to the background', () => {
        const computeField = createScrew({ xCm: 50, amplitudeUt: 2 })
        const samples = range(0, 10_000, 10).map((t) =>
            createSample(
                t,
                addVectors(
                    { x: 0, y: -48, z: 0 },
                    computeField({ xCm: t / 100, yCm: 0 }, t),
                ),
            ),
        )

        expect(detectPeaks(samples)).toHaveLength(1)
    })

    it('reports times on the clock of the samples', () => {
        const { samples, screwTimeMs } = simulatePass({
            seed: 1,
            screwAmplitudeUt: 10,
        })

        const [{ timestampMs }] = detectPeaks(
            samples.map((sample) => ({ ...sample, t: sample.t + 9e8 })),
        )

        expect(timestampMs).toBeCloseTo(screwTimeMs + 9e8, -3)
    })

    it.each([10, 25, 50, 125, 200])(
        'reports one peak for a screw at %d Hz',
        (rateHz) => {
            const phone = { ...PHONES.lowNoise, rateHz }

            expect(detectSweepPeaks([SCREW], { phone })).toHaveLength(1)
        },
    )

    it.each([
        { x: 20, y: 0, z: 0 },
        { x: 0, y: 5, z: 0 },
        { x: 0, y: 0, z: -10 },
        { x: 30, y: -30, z: 30 },
    ])('ignores a recalibration step of %j µT', (offset) => {
        const step: FieldSource = (_, timeMs) =>
            timeMs < 5000 ? ZERO_VECTOR : offset

        expect(detectSweepPeaks([step])).toEqual([])
    })

    it.each([50, 60])(
        'reports only the faint screw in a mains field of 10 µT at %d Hz',
        (frequencyHz) => {
            const sources = [
                createCable({ amplitudeUt: 10, frequencyHz }),
                createScrew({ xCm: 50, amplitudeUt: 3 }),
            ]

            expect(detectSweepPeaks(sources)).toMatchObject([
                { timestampMs: expect.closeTo(5000, -3) },
            ])
        },
    )
})

describe('createPeakDetector on random passes of the five phones', () => {
    function simulatePasses(seedCount: number, screwAmplitudeUt: number) {
        return Object.values(PHONES).flatMap((phone) =>
            range(seedCount).map((seed) =>
                simulatePass({ seed, phone, screwAmplitudeUt }),
            ),
        )
    }

    it('reports at most 1 false peak a minute', () => {
        const peaksByPass = simulatePasses(20, 0).map(({ samples }) =>
            detectPeaks(samples),
        )

        expect(computeEventRate(peaksByPass)).toBeLessThanOrEqual(1)
    })

    it('finds a 3 µT screw in at least 45 of 50 passes', () => {
        const hits = simulatePasses(10, 3).filter(
            (pass) => detectHits(pass).length > 0,
        )

        expect(hits.length).toBeGreaterThanOrEqual(45)
    })

    it('has a median delay of at most 400 ms', () => {
        const delaysMs = simulatePasses(10, 10).flatMap((pass) =>
            detectHits(pass).map(
                ({ detectedAtMs }) => detectedAtMs - pass.screwTimeMs,
            ),
        )

        expect(median(delaysMs)).toBeLessThanOrEqual(400)
    })
})
