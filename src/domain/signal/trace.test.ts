import { describe, expect, it } from '@jest/globals'
import { appendTracePoint, createMarkerPath, createTracePaths } from './trace'

const SCALE = { width: 100, bottomY: 50, topY: 0, maxValue: 100 }

function createPoint(timestampMs: number, value = 0) {
    return { timestampMs, value }
}

describe('appendTracePoint', () => {
    it('drops the points that have left the 10 s window', () => {
        const points = appendTracePoint(
            [createPoint(0), createPoint(1000)],
            createPoint(11_000),
        )

        expect(points).toEqual([createPoint(1000), createPoint(11_000)])
    })

    it('drops the later points when the sensor clock restarts', () => {
        const points = appendTracePoint([createPoint(9000)], createPoint(20))

        expect(points).toEqual([createPoint(20)])
    })
})

describe('createTracePaths', () => {
    it('ends the line at the right edge', () => {
        const { line } = createTracePaths(
            [createPoint(0, 0), createPoint(500, 50)],
            SCALE,
        )

        expect(line).toBe('M95.0,50.0L100.0,25.0')
    })

    it('closes the area along the bottom', () => {
        const { area } = createTracePaths(
            [createPoint(0, 20), createPoint(500, 50)],
            SCALE,
        )

        expect(area).toBe('M95.0,40.0L100.0,25.0V50H95.0Z')
    })

    it('draws no line across a gap', () => {
        const { line } = createTracePaths(
            [createPoint(0), createPoint(2000)],
            SCALE,
        )

        expect(line).toBe('M80.0,50.0M100.0,50.0')
    })

    it('clamps a value above maxValue to the top', () => {
        const { line } = createTracePaths([createPoint(0, 400)], SCALE)

        expect(line).toBe('M100.0,0.0')
    })

    it('returns empty paths for an empty trace', () => {
        expect(createTracePaths([], SCALE)).toEqual({ line: '', area: '' })
    })
})

describe('createMarkerPath', () => {
    const points = [createPoint(1000), createPoint(1500, 50), createPoint(2000)]

    it('anchors a marker at the point that contains its timestamp', () => {
        expect(createMarkerPath(points, [1480], SCALE)).toMatch(/^M95,25m/)
    })

    it('omits a marker that is older than the trace', () => {
        expect(createMarkerPath(points, [900], SCALE)).toBe('')
    })
})
