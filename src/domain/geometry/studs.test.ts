import { describe, expect, it } from '@jest/globals'
import { buildRoom, type PointTemplate } from '../../../dev/demo/buildRoom'
import { estimateStuds } from './studs'
import { computeWalls } from './walls'

/** A number stands for a typed metal point at that offset on the 400 cm north wall. */
function estimateNorthWall(templates: (number | PointTemplate)[]) {
    const { corners, points } = buildRoom({
        id: 'room',
        points: templates.map((template) => ({
            wallIndex: 0,
            ...(typeof template === 'number'
                ? { offsetCm: template }
                : template),
        })),
    })
    return estimateStuds(computeWalls(corners)[0], points)
}

describe('studs', () => {
    it('finds a stud where two points are within 2 cm of one offset', () => {
        expect(estimateNorthWall([98, 102]).studs).toEqual([
            { offsetCm: 100, pointCount: 2 },
        ])
    })

    it.each<[string, PointTemplate]>([
        ['5 cm away', { offsetCm: 105 }],
        ['tapped', { positionSource: 'tapped' }],
        ['from the camera', { positionSource: 'camera' }],
        ['from Wire mode', { mode: 'wire' }],
        ['pulsing', { pulsing: true }],
        ['on another wall', { wallIndex: 2, offsetCm: 300 }],
    ])('finds no stud if the second point is %s', (_case, fields) => {
        expect(
            estimateNorthWall([100, { offsetCm: 100, ...fields }]).studs,
        ).toEqual([])
    })

    it('takes the single points that fit the spacing and omits a stray one', () => {
        const { studs } = estimateNorthWall([91, 151, 177, 211])

        expect(studs.map((stud) => stud.offsetCm)).toEqual([91, 151, 211])
    })

    it('keeps a column of two points that is off the spacing', () => {
        const { studs } = estimateNorthWall([91, 151, 177, 177, 211])

        expect(studs.map((stud) => stud.offsetCm)).toEqual([91, 151, 177, 211])
    })
})

describe('spacingCm', () => {
    it.each([40, 40.6, 45, 60, 61, 62.5])('recognises %d cm', (spacingCm) => {
        const offsetsCm = [30, 30 + spacingCm, 30 + 2 * spacingCm]

        expect(estimateNorthWall(offsetsCm).spacingCm).toBe(spacingCm)
    })

    it('tolerates errors of 1 cm', () => {
        expect(estimateNorthWall([51, 94, 141]).spacingCm).toBe(45)
    })

    it('prefers the spacing that fits more columns', () => {
        expect(estimateNorthWall([20, 60, 80, 100, 140]).spacingCm).toBe(40)
    })

    it.each([
        ['two columns', [100, 160]],
        ['a spacing that is not standard', [100, 152, 204]],
        ['columns that fit both 40 and 60 cm', [20, 140, 260]],
        ['a loose fit among many columns', [7, 19, 33, 200, 262, 320, 390]],
    ])('is null for %s', (_case, offsetsCm) => {
        expect(estimateNorthWall(offsetsCm).spacingCm).toBeNull()
    })
})

describe('nextScanOffsetsCm', () => {
    it.each([
        ['has the next position on both sides', [91, 151, 211], [31, 271]],
        ['includes a skipped position', [91, 151, 271], [31, 211, 331]],
        ['omits a position left of the wall', [20, 80, 140], [200]],
        ['omits a position right of the wall', [260, 320, 380], [200]],
        ['is empty without a spacing', [100, 100], []],
    ])('%s', (_case, offsetsCm, expectedOffsetsCm) => {
        expect(estimateNorthWall(offsetsCm).nextScanOffsetsCm).toEqual(
            expectedOffsetsCm,
        )
    })
})

describe('cautionZones', () => {
    it('gives a pulsing point two bands of 30 cm', () => {
        const estimate = estimateNorthWall([
            {
                offsetCm: 318,
                heightCm: 35,
                pulsing: true,
                positionSource: 'tapped',
            },
        ])

        expect(estimate.cautionZones).toMatchObject([
            {
                verticalBand: { startCm: 303, endCm: 333 },
                horizontalBand: { startCm: 20, endCm: 50 },
            },
        ])
    })

    it('has no horizontal band for a point without a height', () => {
        const estimate = estimateNorthWall([{ offsetCm: 318, pulsing: true }])

        expect(estimate.cautionZones[0].horizontalBand).toBeNull()
    })

    it('lists the studs that touch the vertical band', () => {
        const estimate = estimateNorthWall([
            91,
            151,
            211,
            { offsetCm: 167, pulsing: true },
        ])

        expect(estimate.cautionZones[0].overlappedStuds).toEqual([
            { offsetCm: 151, pointCount: 1 },
        ])
    })
})
