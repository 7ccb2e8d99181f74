import { clampValue } from '../clampValue'
import type { CanvasPosition, CanvasRect, CanvasSize } from './canvasLayout'

const MAX_SCALE = 10
const RENDER_MARGIN = 140
/** The distance that a revealed position keeps from the edges of the visible area. */
const REVEAL_MARGIN = 38

/** Maps a position `p` of the unzoomed canvas to `p * scale + (x, y)` in the viewport. */
export interface ZoomTransform extends CanvasPosition {
    scale: number
}

export interface Viewport extends CanvasSize {
    /** The height at the bottom that a sheet or the keyboard covers. */
    coveredHeight: number
}

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 }

/** Moves the canvas by `change`, but no further than until its edge enters the visible area. */
export function applyPan(
    { scale, x, y }: ZoomTransform,
    change: CanvasPosition,
    { width, height, coveredHeight }: Viewport,
): ZoomTransform {
    'worklet'
    return {
        scale,
        x: clampValue(x + change.x, width * (1 - scale), 0),
        y: clampValue(y + change.y, height * (1 - scale) - coveredHeight, 0),
    }
}

/** Multiplies the scale by `factor` and keeps the viewport position `focus` fixed. */
export function applyZoom(
    transform: ZoomTransform,
    factor: number,
    focus: CanvasPosition,
    viewport: Viewport,
): ZoomTransform {
    'worklet'
    const scale = clampValue(transform.scale * factor, 1, MAX_SCALE)
    const shrinkage = 1 - scale / transform.scale
    const change = {
        x: (focus.x - transform.x) * shrinkage,
        y: (focus.y - transform.y) * shrinkage,
    }
    return applyPan({ ...transform, scale }, change, viewport)
}

/**
 * Pans by the least distance that makes `target`, a position of the unzoomed canvas, visible.
 * A canvas that is not zoomed is first centred in the visible area.
 */
export function revealPosition(
    transform: ZoomTransform,
    target: CanvasPosition | null,
    viewport: Viewport,
): ZoomTransform {
    const { width, height, coveredHeight } = viewport
    const start =
        transform.scale === 1
            ? { ...transform, y: 0 - coveredHeight / 2 }
            : transform
    if (!target) {
        return applyPan(start, { x: 0, y: 0 }, viewport)
    }

    const computeChange = (value: number, extent: number): number =>
        clampValue(value, REVEAL_MARGIN, extent - REVEAL_MARGIN) - value
    const x = target.x * start.scale + start.x
    const y = target.y * start.scale + start.y
    return applyPan(
        start,
        {
            x: computeChange(x, width),
            y: computeChange(y, height - coveredHeight),
        },
        viewport,
    )
}

/** Returns the part of the zoomed canvas to draw: the viewport, with a margin for the next pan. */
export function computeRenderRect(
    { x, y }: ZoomTransform,
    { width, height }: CanvasSize,
): CanvasRect {
    return {
        x: -x - RENDER_MARGIN,
        y: -y - RENDER_MARGIN,
        width: Math.ceil(width) + 2 * RENDER_MARGIN,
        height: Math.ceil(height) + 2 * RENDER_MARGIN,
    }
}

/** Returns the items inside `rect`. The result is `items` itself if none is outside. */
export function cullItems<Item extends CanvasPosition>(
    items: Item[],
    rect: CanvasRect,
): Item[] {
    const visibleItems = items.filter(
        ({ x, y }) =>
            x >= rect.x &&
            x <= rect.x + rect.width &&
            y >= rect.y &&
            y <= rect.y + rect.height,
    )
    return visibleItems.length === items.length ? items : visibleItems
}
