import { describe, expect, it } from '@jest/globals'
import { L_SHAPE, reverseWinding } from '../../test/outlines'
import { computeAreaCm2, computeBearingDeg, isInsideBoundingBox } from './plan'

describe('computeBearingDeg', () => {
    it.each([
        [0, -1, 0],
        [1, 0, 90],
        [0, 1, 180],
        [-1, 0, 270],
    ])('maps the direction (%d, %d) to %d', (xCm, yCm, expected) => {
        expect(computeBearingDeg({ xCm: 0, yCm: 0 }, { xCm, yCm })).toBe(
            expected,
        )
    })
})

describe('computeAreaCm2', () => {
    it.each([
        ['clockwise', L_SHAPE],
        ['anticlockwise', reverseWinding(L_SHAPE)],
    ])('returns the area of %s corners', (_winding, corners) => {
        expect(computeAreaCm2(corners)).toBe(191_850)
    })
})

describe('isInsideBoundingBox', () => {
    it.each([
        [100, 100, true],
        [465, 0, true],
        [400, 400, true],
        [466, 100, false],
        [-1, 100, false],
        [100, -1, false],
        [100, 481, false],
    ])('maps (%d, %d) to %s', (xCm, yCm, expected) => {
        expect(isInsideBoundingBox({ xCm, yCm }, L_SHAPE)).toBe(expected)
    })
})
