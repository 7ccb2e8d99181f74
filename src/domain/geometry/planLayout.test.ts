import { point, segment, type Segment } from '@flatten-js/core'
import { describe, expect, it } from '@jest/globals'
import { cross } from 'd3-array'
import * as fc from 'fast-check'
import { createLocalization } from '../../../dev/createLocalization'
import { buildRoom, type PointTemplate } from '../../../dev/demo/buildRoom'
import {
    createCornerFixtures,
    L_SHAPE,
    PROPERTY_OPTIONS,
    RECTANGLE,
    reverseWinding,
    roomCornersArbitrary,
} from '../../test/outlines'
import type { Corner } from '../room'
import type { Units } from '../settings'
import { estimateTextWidth, projectPosition } from './canvasLayout'
import { LABEL_FONT_SIZE, type DimensionLabel } from './dimensionLayout'
import { MARKER_RADIUS } from './markerLayout'
import { RADIANS_PER_DEGREE } from './plan'
import { computePlanLayout } from './planLayout'
import { computeWalls } from './walls'

interface Options {
    points?: PointTemplate[]
    units?: Units
    zoom?: number
    isApproximate?: boolean
}

function createLayout(
    corners: Corner[],
    { units = 'cm', zoom, ...template }: Options = {},
) {
    const detail = buildRoom({
        id: 'room',
        outline: corners.map(({ xCm, yCm }) => [xCm, yCm]),
        ...template,
    })
    const { formatters } = createLocalization('en', units)
    return computePlanLayout(detail, {
        ...formatters,
        size: { width: 376, height: 420 },
        units,
        zoom,
    })
}

function createCenterLine({
    x,
    y,
    text,
    rotationDeg,
}: DimensionLabel): Segment {
    const halfWidth = estimateTextWidth(text, LABEL_FONT_SIZE) / 2
    return segment(x - halfWidth, y, x + halfWidth, y).rotate(
        rotationDeg * RADIANS_PER_DEGREE,
        point(x, y),
    )
}

describe('dimension labels', () => {
    it.each([
        ['clockwise', L_SHAPE],
        ['anticlockwise', reverseWinding(L_SHAPE)],
    ])('name every wall of an L-shape that runs %s', (_winding, corners) => {
        expect(
            createLayout(corners).labels.map(({ text }) =>
                text.replace(/\s/g, ' '),
            ),
        ).toEqual([
            'West · 480 cm',
            'North · 465 cm',
            'South 2 · 300 cm',
            'East 1 · 290 cm',
            'East 2 · 190 cm',
            'South 1 · 165 cm',
        ])
    })

    it('show only the length of a wall that is too short for its name', () => {
        const { labels } = createLayout(
            createCornerFixtures([0, 0], [1000, 0], [1000, 90], [0, 90]),
        )

        expect(labels.find(({ wallLabel }) => wallLabel === 'east')?.text).toBe(
            '90\u00a0cm',
        )
    })

    it('are approximate in an approximate room', () => {
        expect(
            createLayout(RECTANGLE, { isApproximate: true }).labels[0].text,
        ).toBe('North · ≈\u00a0400\u00a0cm')
    })

    it('never overlap each other', () => {
        fc.assert(
            fc.property(roomCornersArbitrary, (corners) => {
                const lines = createLayout(corners).labels.map(createCenterLine)
                const distances = cross(lines, lines, (line, other) =>
                    line === other ? Infinity : line.distanceTo(other)[0],
                )

                expect(Math.min(...distances)).toBeGreaterThan(LABEL_FONT_SIZE)
            }),
            PROPERTY_OPTIONS,
        )
    })

    it('never overlap a marker', () => {
        fc.assert(
            fc.property(roomCornersArbitrary, (corners) => {
                const points = computeWalls(corners).map((wall) => ({
                    wallIndex: wall.index,
                    offsetCm: wall.lengthCm / 2,
                }))
                const { labels, markers } = createLayout(corners, { points })
                const distances = cross(
                    labels,
                    markers,
                    (label, { x, y }) =>
                        createCenterLine(label).distanceTo(point(x, y))[0],
                )

                expect(Math.min(...distances)).toBeGreaterThan(
                    MARKER_RADIUS + LABEL_FONT_SIZE / 2,
                )
            }),
            PROPERTY_OPTIONS,
        )
    })

    it('are never upside down', () => {
        fc.assert(
            fc.property(roomCornersArbitrary, (corners) => {
                const rotationsDeg = createLayout(corners).labels.map(
                    ({ rotationDeg }) => Math.abs(rotationDeg),
                )

                expect(Math.max(...rotationsDeg)).toBeLessThanOrEqual(90)
            }),
            PROPERTY_OPTIONS,
        )
    })
})

describe('computePlanLayout', () => {
    it.each([
        ['cm', 1, '100\u00a0cm', 'h75.0v'],
        ['cm', 4, '20\u00a0cm', 'h60.0v'],
        ['in', 1, '24\u00a0in', 'h45.7v'],
    ] as const)(
        'has a round scale bar in %s at zoom %d',
        (units, zoom, text, widthCommand) => {
            expect(
                createLayout(RECTANGLE, { units, zoom }).scaleBar,
            ).toMatchObject({
                text,
                path: expect.stringContaining(widthCommand),
            })
        },
    )

    it('multiplies canvas positions by zoom', () => {
        const positions = [1, 2].map((zoom) =>
            projectPosition(
                createLayout(RECTANGLE, { zoom }).projection,
                RECTANGLE[1],
            ),
        )

        expect(positions).toEqual([
            { x: 338, y: 86.5 },
            { x: 676, y: 173 },
        ])
    })

    it('separates neighbouring points when zoomed', () => {
        const points = [100, 110].map((offsetCm) => ({
            wallIndex: 0,
            offsetCm,
        }))

        expect(
            [1, 4].map(
                (zoom) =>
                    createLayout(RECTANGLE, { points, zoom }).markers.length,
            ),
        ).toEqual([1, 2])
    })
})
