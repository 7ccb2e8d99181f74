import { describe, expect, it } from '@jest/globals'
import * as fc from 'fast-check'
import {
    createCornerFixtures,
    L_SHAPE,
    PROPERTY_OPTIONS,
    RECTANGLE,
    reverseWinding,
    roomCornersArbitrary,
} from '../../test/outlines'
import type { Corner } from '../room'
import { computeWallOffsetCm, computeWallPosition, computeWalls } from './walls'

function getLabels(corners: Corner[]) {
    return computeWalls(corners).map((wall) => wall.label)
}

function getLeftCornersByLabel(corners: Corner[]) {
    return new Map(computeWalls(corners).map((wall) => [wall.label, wall.left]))
}

describe('computeWalls', () => {
    it('labels each wall with its side of the room', () => {
        expect(getLabels(RECTANGLE)).toEqual(['north', 'east', 'south', 'west'])
    })

    it('numbers repeated sides', () => {
        expect(getLabels(L_SHAPE)).toEqual([
            'north',
            'east-1',
            'south-1',
            'east-2',
            'south-2',
            'west',
        ])
    })

    it('assigns four different sides to a square at 45°', () => {
        const corners = createCornerFixtures(
            [0, 100],
            [100, 0],
            [200, 100],
            [100, 200],
        )

        expect(getLabels(corners)).toEqual(['north', 'east', 'south', 'west'])
    })

    it('puts the left corner of a south wall in the east', () => {
        expect(getLeftCornersByLabel(RECTANGLE).get('south')).toMatchObject({
            xCm: 400,
            yCm: 300,
        })
    })

    it('returns the same labels and left corners for either winding', () => {
        fc.assert(
            fc.property(roomCornersArbitrary, (corners) => {
                expect(getLeftCornersByLabel(reverseWinding(corners))).toEqual(
                    getLeftCornersByLabel(corners),
                )
            }),
            PROPERTY_OPTIONS,
        )
    })
})

describe('computeWallOffsetCm', () => {
    it.each([
        [-50, 0],
        [450, 400],
    ])('clamps xCm %d to the offset %d', (xCm, expected) => {
        const [northWall] = computeWalls(RECTANGLE)

        expect(computeWallOffsetCm(northWall, { xCm, yCm: 0 })).toBe(expected)
    })

    it('inverts computeWallPosition', () => {
        fc.assert(
            fc.property(
                roomCornersArbitrary,
                fc.nat(100),
                (corners, percentage) => {
                    const [wall] = computeWalls(corners)
                    const offsetCm = (wall.lengthCm * percentage) / 100

                    const position = computeWallPosition(wall, offsetCm)

                    expect(computeWallOffsetCm(wall, position)).toBeCloseTo(
                        offsetCm,
                    )
                },
            ),
            PROPERTY_OPTIONS,
        )
    })
})
