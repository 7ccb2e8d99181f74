import type { Locator } from '@playwright/test'

/** Returns the viewport position `x`, `y` as fractions of the element's width and height. */
export function getRelativePosition(
    locator: Locator,
    position: { x: number; y: number },
) {
    return locator.evaluate((element, { x, y }) => {
        const bounds = element.getBoundingClientRect()
        return {
            x: (x - bounds.x) / bounds.width,
            y: (y - bounds.y) / bounds.height,
        }
    }, position)
}
