import * as fc from 'fast-check'
import { translatePosition } from '../domain/geometry/plan'
import type { Corner } from '../domain/room'

/** Makes property tests repeatable. */
export const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 200 }

/** Creates corners with the ids `room-corner-0`, `room-corner-1` and so on from `[xCm, yCm]` pairs. */
export function createCornerFixtures(
    ...coordinates: [number, number][]
): Corner[] {
    return coordinates.map(([xCm, yCm], index) => ({
        id: `room-corner-${index}`,
        roomId: 'room',
        index,
        xCm,
        yCm,
    }))
}

/** Returns the same polygon with the same first corner and the opposite winding. */
export function reverseWinding([
    first,
    ...others
]: readonly Corner[]): Corner[] {
    others.reverse()
    return [first, ...others]
}

export const RECTANGLE = createCornerFixtures(
    [0, 0],
    [400, 0],
    [400, 300],
    [0, 300],
)

export const L_SHAPE = createCornerFixtures(
    [0, 0],
    [465, 0],
    [465, 290],
    [300, 290],
    [300, 480],
    [0, 480],
)

/** Generates clockwise star-shaped polygons with 4 to 16 corners, which are valid rooms. */
export const roomCornersArbitrary = fc
    .tuple(
        fc.integer({ min: 0, max: 359 }),
        fc.array(fc.integer({ min: 100, max: 1000 }), {
            minLength: 4,
            maxLength: 16,
        }),
    )
    .map(([rotationDeg, radiiCm]) =>
        createCornerFixtures(
            ...radiiCm.map((radiusCm, index): [number, number] => {
                const bearingDeg = rotationDeg + (360 * index) / radiiCm.length
                const { xCm, yCm } = translatePosition(
                    { xCm: 0, yCm: 0 },
                    bearingDeg,
                    radiusCm,
                )
                return [xCm, yCm]
            }),
        ),
    )
