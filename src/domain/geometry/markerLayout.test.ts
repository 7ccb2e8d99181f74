import { describe, expect, it } from '@jest/globals'
import { buildRoom, type PointTemplate } from '../../../dev/demo/buildRoom'
import { computeMarkers, findTappedMarker } from './markerLayout'

function createMarkers(...templates: PointTemplate[]) {
    const { points } = buildRoom({ id: 'room', points: templates })
    return computeMarkers(points, ({ xCm }) => ({ x: xCm, y: 0 }))
}

describe('computeMarkers', () => {
    it.each([
        [0, 1],
        [21, 1],
        [23, 2],
    ])(
        'turns two points that are %d px apart into %d markers',
        (distance, markerCount) => {
            expect(createMarkers({ xCm: 0 }, { xCm: distance })).toHaveLength(
                markerCount,
            )
        },
    )

    it('lists the strongest of overlapping points first', () => {
        const [marker] = createMarkers(
            { strength: 10 },
            { strength: 90 },
            { strength: 40 },
        )

        expect(marker.points.map((point) => point.pointNumber)).toEqual([
            2, 3, 1,
        ])
    })

    it('is pulsing when a weaker overlapping point is', () => {
        const [marker] = createMarkers(
            { strength: 90 },
            { strength: 25, pulsing: true },
        )

        expect(marker.pulsing).toBe(true)
    })
})

describe('findTappedMarker', () => {
    const markers = createMarkers({ xCm: 100 }, { xCm: 130 })

    it.each([
        [76, 100],
        [114, 100],
        [116, 130],
        [155, undefined],
    ])('maps a tap at x = %d to the marker at %s', (x, expectedX) => {
        expect(findTappedMarker(markers, { x, y: 0 })?.x).toBe(expectedX)
    })
})
