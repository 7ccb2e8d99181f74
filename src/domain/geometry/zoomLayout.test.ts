import { describe, expect, it } from '@jest/globals'
import {
    applyPan,
    applyZoom,
    computeRenderRect,
    cullItems,
    IDENTITY_TRANSFORM,
    revealPosition,
} from './zoomLayout'

const VIEWPORT = { width: 400, height: 500, coveredHeight: 0 }
const COVERED_VIEWPORT = { ...VIEWPORT, coveredHeight: 200 }
const ZOOMED_TRANSFORM = { scale: 2, x: -100, y: -200 }
const FOCUS = { x: 100, y: 200 }

describe('applyZoom', () => {
    it('keeps focus fixed', () => {
        expect(applyZoom(IDENTITY_TRANSFORM, 2, FOCUS, VIEWPORT)).toEqual(
            ZOOMED_TRANSFORM,
        )
    })

    it.each([
        [0.1, 1],
        [50, 10],
    ])('clamps the scale after factor %d to %d', (factor, expectedScale) => {
        expect(applyZoom(ZOOMED_TRANSFORM, factor, FOCUS, VIEWPORT).scale).toBe(
            expectedScale,
        )
    })
})

describe('applyPan', () => {
    it('stops at the edges of the canvas', () => {
        expect(
            applyPan(ZOOMED_TRANSFORM, { x: 999, y: -999 }, VIEWPORT),
        ).toEqual({ scale: 2, x: 0, y: -500 })
    })

    it('can move the bottom edge above coveredHeight', () => {
        expect(
            applyPan(IDENTITY_TRANSFORM, { x: 0, y: -999 }, COVERED_VIEWPORT).y,
        ).toBe(-200)
    })
})

describe('revealPosition', () => {
    it('does not move for a visible target', () => {
        expect(revealPosition(ZOOMED_TRANSFORM, FOCUS, VIEWPORT)).toEqual(
            ZOOMED_TRANSFORM,
        )
    })

    it('moves a covered target above coveredHeight', () => {
        expect(
            revealPosition(
                IDENTITY_TRANSFORM,
                { x: 100, y: 440 },
                COVERED_VIEWPORT,
            ).y,
        ).toBe(-178)
    })

    it('restores an unzoomed canvas when coveredHeight returns to 0', () => {
        expect(
            revealPosition({ scale: 1, x: 0, y: -178 }, null, VIEWPORT),
        ).toEqual(IDENTITY_TRANSFORM)
    })
})

describe('cullItems', () => {
    const rect = computeRenderRect(ZOOMED_TRANSFORM, VIEWPORT)

    it('drops items that are far outside the viewport', () => {
        expect(cullItems([FOCUS, { x: 790, y: 200 }], rect)).toEqual([FOCUS])
    })

    it('returns the same array when it drops nothing', () => {
        const items = [FOCUS]

        expect(cullItems(items, rect)).toBe(items)
    })
})
