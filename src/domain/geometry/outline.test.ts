import { describe, expect, it } from '@jest/globals'
import * as fc from 'fast-check'
import {
    L_SHAPE,
    PROPERTY_OPTIONS,
    reverseWinding,
    roomCornersArbitrary,
} from '../../test/outlines'
import type { PlanPosition } from '../room'
import { measureOutline, traceOutline, type Outline } from './outline'
import { computeWalls } from './walls'

const L_SHAPE_ANGLES_DEG = [90, 90, 270, 90, 90, 90]

function createOutline(
    lengthsCm: (number | null)[],
    anglesDeg = lengthsCm.map(() => 90),
): Outline {
    return {
        firstWallBearingDeg: 0,
        walls: lengthsCm.map((lengthCm, index) => ({
            lengthCm,
            angleDeg: anglesDeg[index],
        })),
    }
}

function getRoundedLengthsCm(corners: PlanPosition[]) {
    return computeWalls(corners).map((wall) => Number(wall.lengthCm.toFixed(2)))
}

describe('traceOutline', () => {
    it('traces a rectangle clockwise from the north wall', () => {
        const { corners } = traceOutline(createOutline([400, 300, 400, 300]))

        expect(corners).toEqual([
            { xCm: 0, yCm: 0 },
            { xCm: 400, yCm: 0 },
            { xCm: 400, yCm: 300 },
            { xCm: 0, yCm: 300 },
        ])
    })

    it('traces a reflex corner for an angle of 270°', () => {
        const outline = createOutline(
            [465, 290, 165, 190, 300, 480],
            L_SHAPE_ANGLES_DEG,
        )

        expect(traceOutline(outline).corners[4]).toEqual({ xCm: 300, yCm: 480 })
    })

    it('starts on the side that firstWallBearingDeg selects', () => {
        const outline = {
            ...createOutline([400, 300, 400, 300]),
            firstWallBearingDeg: 270,
        }

        const [firstWall] = computeWalls(traceOutline(outline).corners)

        expect(firstWall).toMatchObject({ label: 'west', lengthCm: 400 })
    })

    it.each([
        [409.9, false],
        [410, true],
    ])(
        'maps a south wall of %d cm opposite 400 cm to hasClosingWall %s',
        (lengthCm, expected) => {
            const outline = createOutline([400, 300, lengthCm, 300])

            expect(traceOutline(outline).hasClosingWall).toBe(expected)
        },
    )

    it('closes an open outline with one more wall', () => {
        const { corners } = traceOutline(createOutline([400, 300]))

        expect(getRoundedLengthsCm(corners)).toEqual([400, 300, 500])
    })

    it('preserves every length when it absorbs a gap', () => {
        const errorsArbitrary = fc.array(fc.integer({ min: -2, max: 2 }), {
            minLength: 6,
            maxLength: 6,
        })
        fc.assert(
            fc.property(errorsArbitrary, (errorsCm) => {
                const lengthsCm = getRoundedLengthsCm(L_SHAPE).map(
                    (lengthCm, index) => lengthCm + errorsCm[index],
                )

                const { corners } = traceOutline(
                    createOutline(lengthsCm, L_SHAPE_ANGLES_DEG),
                )

                expect(getRoundedLengthsCm(corners)).toEqual(lengthsCm)
            }),
            PROPERTY_OPTIONS,
        )
    })

    it('estimates missing lengths so that the walls meet', () => {
        const { corners } = traceOutline(createOutline([500, 200, null, null]))

        expect(getRoundedLengthsCm(corners)).toEqual([500, 200, 500, 200])
    })
})

describe('measureOutline', () => {
    it.each([
        ['clockwise', L_SHAPE],
        ['anticlockwise', reverseWinding(L_SHAPE)],
    ])(
        'returns the interior angles of %s corners in clockwise order',
        (_winding, corners) => {
            const { walls } = measureOutline(corners)

            expect(walls.map((wall) => wall.angleDeg)).toEqual(
                L_SHAPE_ANGLES_DEG,
            )
        },
    )

    it('is inverted by traceOutline, up to a translation', () => {
        fc.assert(
            fc.property(roomCornersArbitrary, (corners) => {
                const expected = corners.map(({ xCm, yCm }) => ({
                    xCm: expect.closeTo(xCm - corners[0].xCm),
                    yCm: expect.closeTo(yCm - corners[0].yCm),
                }))

                expect(traceOutline(measureOutline(corners)).corners).toEqual(
                    expected,
                )
            }),
            PROPERTY_OPTIONS,
        )
    })
})
