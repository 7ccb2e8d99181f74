import type { Page } from '@playwright/test'
import { range } from 'd3-array'

/** Moves two fingers apart horizontally, from `startOffsetPx` to `endOffsetPx` on each side of `center`. */
export async function spreadFingers(
    page: Page,
    center: { x: number; y: number },
    startOffsetPx: number,
    endOffsetPx: number,
) {
    const session = await page.context().newCDPSession(page)
    for (const offsetPx of range(startOffsetPx, endOffsetPx + 1, 5)) {
        await session.send('Input.dispatchTouchEvent', {
            type: offsetPx === startOffsetPx ? 'touchStart' : 'touchMove',
            touchPoints: [
                { id: 0, x: center.x - offsetPx, y: center.y },
                { id: 1, x: center.x + offsetPx, y: center.y },
            ],
        })
    }
    await session.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
    })
}
