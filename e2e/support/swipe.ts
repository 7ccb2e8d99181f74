import type { Locator } from '@playwright/test'

/** Drags from the centre of `locator` by `distancePx` to the right, and leaves the button pressed. */
export async function startSwipe(locator: Locator, distancePx: number) {
    const { mouse } = locator.page()
    const bounds = await locator.evaluate(
        (element) => element.getBoundingClientRect().toJSON() as DOMRect,
    )
    const x = bounds.x + bounds.width / 2
    const y = bounds.y + bounds.height / 2
    await mouse.move(x, y)
    await mouse.down()
    await mouse.move(x + distancePx, y, { steps: 10 })
}
