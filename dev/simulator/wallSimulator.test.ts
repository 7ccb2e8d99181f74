import { describe, expect, it } from '@jest/globals'
import { deviation } from 'd3-array'
import { computeMagnitude } from '../../src/domain/signal/vector'
import { createWaypointPath } from './paths'
import { PHONES } from './phones'
import { createCable, createScrew } from './sources'
import { createWallSimulator } from './wallSimulator'

describe('createWallSimulator', () => {
    it('returns the same samples for a seed, in one call or in two', () => {
        const simulator = createWallSimulator({ seed: 7 })

        const samples = [
            ...simulator.readSamplesUntil(400),
            ...simulator.readSamplesUntil(1000),
        ]

        expect(samples).toEqual(
            createWallSimulator({ seed: 7 }).readSamplesUntil(1000),
        )
    })

    it('samples at the rate of the phone', () => {
        const simulator = createWallSimulator({
            seed: 1,
            phone: PHONES.highNoise,
        })

        expect(simulator.readSamplesUntil(2000)).toHaveLength(250)
    })

    it.each([
        ['lowNoise', 0.18],
        ['highNoise', 1.07],
        ['filtered', 0.6],
    ] as const)(
        'gives the %s phone a noise of %d µT',
        (name, expectedStdUt) => {
            const simulator = createWallSimulator({
                seed: 1,
                phone: PHONES[name],
                isHandHeld: false,
            })

            const stdUt = deviation(
                simulator.readSamplesUntil(30_000),
                ({ x }) => x,
            )

            expect(stdUt).toBeCloseTo(expectedStdUt, 1)
        },
    )
})

describe('createScrew', () => {
    it('has amplitudeUt at the closest point of the path', () => {
        const computeField = createScrew({ xCm: 20, yCm: 3, amplitudeUt: 5 })

        expect(
            computeMagnitude(computeField({ xCm: 20, yCm: 0 }, 0)),
        ).toBeCloseTo(5)
    })
})

describe('createCable', () => {
    it('has half of amplitudeUt at an offset of depthCm', () => {
        const computeField = createCable({
            xCm: 0,
            depthCm: 3,
            amplitudeUt: 2,
            frequencyHz: 50,
        })

        expect(
            computeMagnitude(computeField({ xCm: 3, yCm: 0 }, 5)),
        ).toBeCloseTo(1)
    })
})

describe('createWaypointPath', () => {
    it.each([
        [0, 10],
        [1500, 20],
        [9000, 30],
    ])('at %d ms is at %d cm', (timeMs, expectedXCm) => {
        const path = createWaypointPath([
            [1000, 10],
            [2000, 30],
        ])

        expect(path(timeMs).xCm).toBe(expectedXCm)
    })
})
