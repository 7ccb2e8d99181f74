import { describe, expect, it } from '@jest/globals'
import * as fc from 'fast-check'
import { PROPERTY_OPTIONS } from '../../test/outlines'
import { computeBearingDeg } from '../geometry/plan'
import { computeWalls } from '../geometry/walls'
import { alignCorners, computeWalkedCorners } from './outline'

function computeOutline(
    bearingsDeg: number[],
    lengthsCm: number[],
    isSquared = true,
) {
    const walkedWalls = bearingsDeg.map((bearingDeg, index) => ({
        bearingDeg,
        lengthCm: lengthsCm[index],
    }))
    const walls = computeWalls(computeWalkedCorners(walkedWalls, isSquared))
    return {
        bearingsDeg: walls.map(
            ({ start, end }) => Math.round(computeBearingDeg(start, end)) % 360,
        ),
        lengthsCm: walls.map(({ lengthCm }) => Math.round(lengthCm)),
    }
}

describe('with square corners', () => {
    it('aligns the walls with their mean compass direction', () => {
        expect(
            computeOutline([120, 190, 300, 10], [400, 300, 400, 300])
                .bearingsDeg,
        ).toEqual([110, 200, 290, 20])
    })

    it('keeps each turn despite heading errors of 35°', () => {
        expect(
            computeOutline([125, 145, 305, 325], [400, 300, 400, 300])
                .bearingsDeg,
        ).toEqual([90, 180, 270, 0])
    })

    it('follows an anticlockwise walk', () => {
        expect(
            computeOutline([185, 85, 5, 265], [300, 400, 300, 400]).bearingsDeg,
        ).toEqual([180, 90, 0, 270])
    })

    it('keeps the inner corner of an L-shape', () => {
        const { bearingsDeg } = computeOutline(
            [100, 170, 280, 190, 260, 350],
            [500, 200, 200, 200, 300, 400],
        )

        expect(bearingsDeg).toEqual([90, 180, 270, 180, 270, 0])
    })

    it('keeps a wall straight when a corner is marked in its middle', () => {
        const { bearingsDeg } = computeOutline(
            [95, 85, 180, 270, 0],
            [200, 200, 300, 400, 300],
        )

        expect(bearingsDeg).toEqual([90, 90, 180, 270, 0])
    })

    it('spreads the closing error over the walls that run along it', () => {
        expect(
            computeOutline([90, 180, 270, 0], [600, 300, 400, 300]).lengthsCm,
        ).toEqual([480, 300, 480, 300])
    })

    it.each([
        ['a corridor', [90, 0, 270], [900, 100, 900], 100],
        [
            'an L-shape',
            [90, 180, 270, 180, 270],
            [500, 200, 200, 200, 300],
            400,
        ],
    ])(
        'adds the last wall of %s when it was not walked',
        (_, bearingsDeg, lengthsCm, expectedCm) => {
            expect(computeOutline(bearingsDeg, lengthsCm).lengthsCm).toEqual([
                ...lengthsCm,
                expectedCm,
            ])
        },
    )
})

describe('without square corners', () => {
    it('keeps oblique walls', () => {
        expect(
            computeOutline([90, 210, 330], [400, 400, 400], false).bearingsDeg,
        ).toEqual([90, 210, 330])
    })

    it('adds the last wall when it was not walked', () => {
        expect(
            computeOutline([90, 180, 270], [400, 400, 100], false).lengthsCm,
        ).toEqual([400, 400, 100, 500])
    })
})

describe('alignCorners', () => {
    it.each([
        { bearingsDeg: [120, 210, 300, 30], expectedDeg: [0, 90, 180, 270] },
        { bearingsDeg: [60, 330, 240, 150], expectedDeg: [180, 90, 0, 270] },
    ])(
        'rotates a walk on $bearingsDeg to walls that face $expectedDeg',
        ({ bearingsDeg, expectedDeg }) => {
            const corners = computeWalkedCorners(
                bearingsDeg.map((bearingDeg) => ({
                    bearingDeg,
                    lengthCm: 400,
                })),
                true,
            )

            const walls = computeWalls(alignCorners(corners))

            expect(
                walls.map((wall) => Math.round(wall.outwardBearingDeg) % 360),
            ).toEqual(expectedDeg)
        },
    )
})

describe('any walk', () => {
    it('gives finite corners', () => {
        const wall = fc.record({
            bearingDeg: fc.integer({ min: 0, max: 359 }),
            lengthCm: fc.integer({ min: 30, max: 5000 }),
        })

        fc.assert(
            fc.property(
                fc.array(wall, { minLength: 3 }),
                fc.boolean(),
                (walls, isSquared) => {
                    const corners = computeWalkedCorners(walls, isSquared)

                    expect(
                        corners.every(({ xCm, yCm }) =>
                            Number.isFinite(xCm + yCm),
                        ),
                    ).toBe(true)
                },
            ),
            PROPERTY_OPTIONS,
        )
    })
})
