import { describe, expect, it } from '@jest/globals'
import { createArrowPath, createGuidePath } from './crosshairGeometry'

const SIZE = { width: 400, height: 800 }
const RANGE = { top: 0, bottom: 350 }

describe('createArrowPath', () => {
    it('aligns the tip of the arrow at each edge with the centre', () => {
        const tips = createArrowPath(SIZE, { x: 300, y: 120 }).match(/L[\d,]+/g)

        expect(tips).toEqual(['L300,13', 'L300,787', 'L13,120', 'L387,120'])
    })
})

describe('createGuidePath', () => {
    it('draws both lines for a centre inside the range', () => {
        expect(createGuidePath(SIZE, { x: 300, y: 120 }, RANGE)).toBe(
            'M300,0V90M300,150V350M0,120H270M330,120H400',
        )
    })

    it('draws nothing outside the range', () => {
        expect(createGuidePath(SIZE, { x: 300, y: 500 }, RANGE)).toBe(
            'M300,0V350',
        )
    })
})
