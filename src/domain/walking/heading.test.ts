import { describe, expect, it } from '@jest/globals'
import { computeHeadingDeg, computeMeanAngleDeg } from './heading'

const FACE_UP = { x: 0, y: 0, z: 9.8 }

describe('computeHeadingDeg', () => {
    it.each([
        ['flat, facing north', { x: 0, y: 20, z: -44 }, FACE_UP, 0],
        ['flat, facing east', { x: -20, y: 0, z: -44 }, FACE_UP, 90],
        ['flat, facing south', { x: 0, y: -20, z: -44 }, FACE_UP, 180],
        [
            'raised by 30°, facing east',
            { x: -20, y: -22, z: -38.105 },
            { x: 0, y: 4.9, z: 8.487 },
            90,
        ],
        [
            'on its side, facing south',
            { x: -44, y: -20, z: 0 },
            { x: 9.8, y: 0, z: 0 },
            180,
        ],
        [
            'upright, facing west',
            { x: 20, y: -44, z: 0 },
            { x: 0, y: 9.8, z: 0 },
            270,
        ],
    ])(
        'returns the heading of a phone held %s',
        (_, field, gravity, expectedDeg) => {
            expect(computeHeadingDeg(field, gravity)).toBeCloseTo(
                expectedDeg,
                1,
            )
        },
    )
})

describe('computeMeanAngleDeg', () => {
    it('averages across north', () => {
        expect(computeMeanAngleDeg([350, 20])).toBeCloseTo(5)
    })

    it('treats angles one period apart as equal', () => {
        expect(computeMeanAngleDeg([10, 104, 192], 90)).toBeCloseTo(12)
    })
})
