import { point, segment } from '@flatten-js/core'
import { describe, expect, it } from '@jest/globals'
import { cross, range } from 'd3-array'
import * as fc from 'fast-check'
import {
    createRectangle,
    createRegularPolygon,
} from '../../../dev/demo/outlines'
import {
    createCornerFixtures,
    PROPERTY_OPTIONS,
    roomCornersArbitrary,
} from '../../test/outlines'
import { validateCorners } from './validateCorners'

function createConvexCorners(cornerCount: number) {
    return createCornerFixtures(...createRegularPolygon(cornerCount, 500))
}

/** The reference implementation. Adjacent segments may share one point, and other segments none. */
function hasSelfIntersection(coordinates: [number, number][]) {
    const points = coordinates.map(([x, y]) => point(x, y))
    const count = points.length
    const segments = points.map((start, index) =>
        segment(start, points[(index + 1) % count]),
    )
    return cross(range(count), range(count))
        .filter(([first, second]) => first < second)
        .some(([first, second]) => {
            const isAdjacent = [1, count - 1].includes(second - first)
            const { length } = segments[first].intersect(segments[second])
            return length > (isAdjacent ? 1 : 0)
        })
}

describe('validateCorners', () => {
    it.each([
        [2, 'tooFewCorners'],
        [3, undefined],
        [100, undefined],
        [101, 'tooManyCorners'],
    ])('maps %d corners to the code %s', (cornerCount, expected) => {
        expect(validateCorners(createConvexCorners(cornerCount))?.code).toBe(
            expected,
        )
    })

    it.each([
        [0, [0, 2]],
        [9.9, [0, 2]],
        [10, undefined],
        [5000, undefined],
        [5000.1, [0, 2]],
    ])('maps a width of %d cm to the invalid walls %j', (widthCm, expected) => {
        const corners = createCornerFixtures(...createRectangle(widthCm, 300))

        expect(validateCorners(corners)?.wallIndices).toEqual(expected)
    })

    it('reports the two walls that cross', () => {
        const corners = createCornerFixtures(
            [0, 0],
            [400, 0],
            [0, 300],
            [400, 300],
        )

        expect(validateCorners(corners)).toEqual({
            code: 'wallsCross',
            wallIndices: [1, 3],
        })
    })

    it('reports a corner that touches another wall', () => {
        const corners = createCornerFixtures(
            [0, 0],
            [400, 0],
            [400, 300],
            [200, 0],
            [0, 300],
        )

        expect(validateCorners(corners)).toEqual({
            code: 'wallsCross',
            wallIndices: [0, 2, 3],
        })
    })

    it('reports two corners at the same position', () => {
        const corners = createCornerFixtures(
            [0, 0],
            [400, 0],
            [200, 150],
            [400, 300],
            [0, 300],
            [200, 150],
        )

        expect(validateCorners(corners)?.code).toBe('wallsCross')
    })

    it('reports adjacent walls that overlap', () => {
        const corners = createCornerFixtures([0, 0], [400, 0], [200, 0])

        expect(validateCorners(corners)?.code).toBe('wallsCross')
    })

    it('accepts a corner of 180°', () => {
        const corners = createCornerFixtures(
            [0, 0],
            [200, 0],
            [400, 0],
            [0, 300],
        )

        expect(validateCorners(corners)).toBeNull()
    })

    it('accepts every star-shaped polygon', () => {
        fc.assert(
            fc.property(roomCornersArbitrary, (corners) => {
                expect(validateCorners(corners)).toBeNull()
            }),
            PROPERTY_OPTIONS,
        )
    })

    it('rejects every convex polygon with two adjacent corners swapped', () => {
        fc.assert(
            fc.property(
                fc.integer({ min: 4, max: 30 }),
                fc.nat(),
                (cornerCount, offset) => {
                    const corners = createConvexCorners(cornerCount)
                    const index = offset % (cornerCount - 1)
                    corners.splice(index, 2, corners[index + 1], corners[index])

                    expect(validateCorners(corners)?.code).toBe('wallsCross')
                },
            ),
            PROPERTY_OPTIONS,
        )
    })

    it('agrees with Flatten.js on polygons on a coarse grid', () => {
        const coordinateArbitrary = fc.nat(4).map((index) => index * 100)
        const polygonArbitrary = fc.uniqueArray(
            fc.tuple(coordinateArbitrary, coordinateArbitrary),
            { minLength: 3, maxLength: 7, selector: String },
        )
        fc.assert(
            fc.property(polygonArbitrary, (coordinates) => {
                const error = validateCorners(
                    createCornerFixtures(...coordinates),
                )

                expect(error?.code === 'wallsCross').toBe(
                    hasSelfIntersection(coordinates),
                )
            }),
            { ...PROPERTY_OPTIONS, numRuns: 2000 },
        )
    })
})
