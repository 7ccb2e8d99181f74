import { describe, expect, it } from '@jest/globals'
import { buildRoom, type PointTemplate } from '../../../dev/demo/buildRoom'
import { createRectangle } from '../../../dev/demo/outlines'
import { createCornerFixtures, L_SHAPE, RECTANGLE } from '../../test/outlines'
import type { Corner } from '../room'
import { computeFloorOffset } from './floorOffset'
import { remapPoints } from './remapPoints'

const NARROW_RECTANGLE = createCornerFixtures(...createRectangle(200, 300))
const REPLACED_RECTANGLE = RECTANGLE.map((corner) => ({
    ...corner,
    id: `new-${corner.id}`,
}))

/** Remaps one point of `RECTANGLE`, whose ceiling is 250 cm high. */
function remapPoint(
    point: PointTemplate,
    corners: Corner[],
    ceilingHeightCm = 250,
) {
    const original = buildRoom({
        id: 'room',
        ceilingHeightCm: 250,
        points: [point],
    })
    return remapPoints(original, corners, ceilingHeightCm)[0]
}

describe('remapPoints', () => {
    it('retains the distance from the left corner of a resized wall', () => {
        expect(
            remapPoint({ wallIndex: 2, offsetCm: 50 }, NARROW_RECTANGLE),
        ).toMatchObject({
            point: { xCm: 150, yCm: 300, positionSource: 'typed' },
            conflict: null,
        })
    })

    it('updates the label of a renumbered wall', () => {
        expect(remapPoint({ wallIndex: 1 }, L_SHAPE).point.wallLabel).toBe(
            'east-1',
        )
    })

    it('rotates a floor point with the room', () => {
        const rotatedCorners = createCornerFixtures(
            [0, 0],
            [0, 400],
            [-300, 400],
            [-300, 0],
        )

        expect(
            remapPoint({ xCm: 100, yCm: 50 }, rotatedCorners).point,
        ).toMatchObject({ xCm: expect.closeTo(-50), yCm: expect.closeTo(100) })
    })

    it('retains the distances of a floor point from the west and the north', () => {
        const eastFirstRoom = buildRoom({
            id: 'room',
            outline: [
                [0, 0],
                [0, 300],
                [-400, 300],
                [-400, 0],
            ],
            points: [{ xCm: -300, yCm: 50 }],
        })
        const widerCorners = createCornerFixtures(
            [0, 0],
            [0, 300],
            [-450, 300],
            [-450, 0],
        )

        const [{ point }] = remapPoints(eastFirstRoom, widerCorners, null)

        expect(computeFloorOffset(widerCorners, point)).toEqual({
            fromWestCm: expect.closeTo(100),
            fromNorthCm: expect.closeTo(50),
        })
    })

    it('leaves a point on its side of the room when its wall turns to another', () => {
        expect(
            remapPoint({ wallIndex: 3, offsetCm: 100 }, L_SHAPE).point
                .wallLabel,
        ).toBe('west')
    })

    it.each([
        [null, { wallIndex: 0, offsetCm: 200 }, NARROW_RECTANGLE],
        ['wallTooShort', { wallIndex: 0, offsetCm: 201 }, NARROW_RECTANGLE],
        ['wallRemoved', { wallIndex: 3 }, RECTANGLE.slice(0, 3)],
        ['wallTurned', { wallIndex: 3, offsetCm: 100 }, L_SHAPE],
        ['outsideRoom', { xCm: 300 }, NARROW_RECTANGLE],
        ['outlineReplaced', { xCm: 300 }, REPLACED_RECTANGLE],
    ])('reports the conflict %s for %j', (expected, point, corners) => {
        expect(remapPoint(point, corners).conflict).toBe(expected)
    })

    it('moves a point past the end of a split wall onto its continuation', () => {
        const [northWest, ...otherCorners] = RECTANGLE
        const middle = { ...northWest, id: 'middle', xCm: 150 }

        const { point } = remapPoint({ wallIndex: 0, offsetCm: 300 }, [
            northWest,
            middle,
            ...otherCorners,
        ])

        expect(point).toMatchObject({ xCm: 300, wallLabel: 'north-2' })
    })

    it('reports a point above a lowered ceiling', () => {
        expect(
            remapPoint({ wallIndex: 0, heightCm: 240 }, RECTANGLE, 230),
        ).toMatchObject({ point: { heightCm: 230 }, conflict: 'aboveCeiling' })
    })

    it('moves a conflicting point to the nearest position as an approximation', () => {
        expect(
            remapPoint({ wallIndex: 0, offsetCm: 300 }, NARROW_RECTANGLE).point,
        ).toMatchObject({ xCm: 200, yCm: 0, positionSource: 'tapped' })
    })
})
