import { describe, expect, it } from '@jest/globals'
import { RECTANGLE, reverseWinding } from '../../test/outlines'
import {
    createFloorLocation,
    findWallOffset,
    snapToWall,
} from './pointLocation'
import { computeWalls } from './walls'

const WALLS = computeWalls(RECTANGLE)

describe('snapToWall', () => {
    it('moves a position onto the nearest wall within maxDistanceCm', () => {
        expect(snapToWall(WALLS, { xCm: 390, yCm: 15 }, 20)).toEqual({
            xCm: 400,
            yCm: 15,
            wallLabel: 'east',
            wallStartCornerId: 'room-corner-1',
        })
    })

    it('returns a floor location beyond maxDistanceCm', () => {
        expect(snapToWall(WALLS, { xCm: 200, yCm: 21 }, 20)).toEqual({
            xCm: 200,
            yCm: 21,
            wallLabel: null,
            wallStartCornerId: null,
        })
    })
})

describe('findWallOffset', () => {
    it.each([
        ['clockwise', WALLS],
        ['anticlockwise', computeWalls(reverseWinding(RECTANGLE))],
    ])('measures from the left corner of %s walls', (_winding, walls) => {
        const location = snapToWall(walls, { xCm: 100, yCm: 300 }, 1)

        expect(findWallOffset(walls, location)).toMatchObject({
            wall: { label: 'south' },
            offsetCm: 300,
        })
    })

    it('returns null for a floor location', () => {
        const location = createFloorLocation({ xCm: 100, yCm: 0 })

        expect(findWallOffset(WALLS, location)).toBeNull()
    })
})
