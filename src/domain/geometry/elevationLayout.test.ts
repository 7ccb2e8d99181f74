import { describe, expect, it } from '@jest/globals'
import { buildRoom, type PointTemplate } from '../../../dev/demo/buildRoom'
import { computeElevationLayout } from './elevationLayout'
import { estimateStuds } from './studs'
import { computeWalls } from './walls'

/** Lays out a 400 x 250 cm wall at 1 px per cm. Its left corner is at x = 22 and its floor at y = 272. */
function createLayout(templates: PointTemplate[], wallIndex = 0) {
    const detail = buildRoom({
        id: 'room',
        points: templates.map((template) => ({
            wallIndex,
            heightCm: 100,
            ...template,
        })),
    })
    const wall = computeWalls(detail.corners)[wallIndex]
    return computeElevationLayout(detail, {
        wall,
        estimate: estimateStuds(wall, detail.points),
        width: 444,
        maxFrameHeight: 500,
        formatLengthValue: (lengthCm) => lengthCm.toFixed(0),
    })
}

describe('markers', () => {
    it.each([
        ['north', 0],
        ['south', 2],
    ])(
        'are measured from the left corner and the floor of the %s wall',
        (_side, wallIndex) => {
            expect(
                createLayout([{ offsetCm: 100, heightCm: 50 }], wallIndex)
                    .markers,
            ).toMatchObject([{ x: 122, y: 222 }])
        },
    )

    it('exclude the points of other walls', () => {
        expect(createLayout([{ wallIndex: 1, offsetCm: 100 }]).markers).toEqual(
            [],
        )
    })

    it('are in unknownHeightRow, below the wall, if heightCm is null', () => {
        expect(createLayout([{ offsetCm: 100, heightCm: null }])).toMatchObject(
            {
                markers: [{ y: 348 }],
                unknownHeightRow: { y: 328, height: 40 },
            },
        )
    })

    it('extend the frame when they are above the default ceiling', () => {
        expect(createLayout([{ heightCm: 320 }]).frame.height).toBe(320)
    })
})

describe('ticks', () => {
    it('extend up the wall for a point without a height', () => {
        expect(
            createLayout([{ offsetCm: 100, heightCm: null }]).tickPath,
        ).toContain('M122.0,22.0V272.0')
    })

    it('mark a position that is not typed as approximate', () => {
        const { ticks } = createLayout([
            { offsetCm: 100 },
            { offsetCm: 200, positionSource: 'tapped' },
        ])

        expect(ticks.map(({ text }) => text)).toEqual([
            '100',
            '≈200',
            '0',
            '400',
        ])
    })

    it('move to a second row instead of overlapping', () => {
        const { ticks } = createLayout([{ offsetCm: 100 }, { offsetCm: 115 }])

        expect(ticks.slice(0, 2).map(({ y }) => y)).toEqual([295, 310])
    })

    it('prefer a pulsing point when only one text fits', () => {
        const { ticks } = createLayout([
            { offsetCm: 100 },
            { offsetCm: 103, pulsing: true },
        ])

        expect(ticks.map(({ text }) => text)).toEqual(['103', '0', '400'])
    })
})

describe('estimates', () => {
    it('draw a measured stud from floor to ceiling', () => {
        expect(
            createLayout([{ offsetCm: 100 }, { offsetCm: 100, heightCm: 150 }])
                .studPath,
        ).toBe('M119.5,22.0H124.5V272.0H119.5Z')
    })

    it('draw inferred positions as separate lines', () => {
        const layout = createLayout(
            [100, 160, 220].map((offsetCm) => ({ offsetCm })),
        )

        expect(layout.nextScanPath).toBe('M62.0,22.0V272.0M302.0,22.0V272.0')
    })

    it('clip both caution bands to the wall', () => {
        expect(
            createLayout([{ offsetCm: 5, heightCm: 10, pulsing: true }])
                .cautionPath,
        ).toBe('M22.0,22.0H42.0V272.0H22.0ZM22.0,247.0H422.0V272.0H22.0Z')
    })
})
