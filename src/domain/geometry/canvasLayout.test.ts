import { describe, expect, it } from '@jest/globals'
import { RECTANGLE } from '../../test/outlines'
import {
    createPolygonPath,
    fitPlan,
    projectPosition,
    unprojectPosition,
} from './canvasLayout'

const SIZE = { width: 220, height: 400 }

describe('fitPlan', () => {
    it('fills the tighter dimension and centres the other', () => {
        const projection = fitPlan(RECTANGLE, SIZE, 10)

        expect(createPolygonPath(projection, RECTANGLE)).toBe(
            'M10.0,125.0L210.0,125.0L210.0,275.0L10.0,275.0Z',
        )
    })

    it('centres a single position', () => {
        const position = { xCm: 30, yCm: -70 }

        expect(
            projectPosition(fitPlan([position], SIZE, 10), position),
        ).toEqual({ x: 110, y: 200 })
    })

    it('keeps pixelsPerCm positive when size is smaller than the padding', () => {
        expect(
            fitPlan(RECTANGLE, { width: 0, height: 0 }, 10).pixelsPerCm,
        ).toBeGreaterThan(0)
    })
})

describe('unprojectPosition', () => {
    it('returns the plan position under a canvas position', () => {
        expect(
            unprojectPosition(fitPlan(RECTANGLE, SIZE, 10), { x: 60, y: 225 }),
        ).toEqual({ xCm: 100, yCm: 200 })
    })
})
