import type {
    CanvasPosition,
    CanvasSize,
} from '../domain/geometry/canvasLayout'

const ARROW_LENGTH = 13
const ARROW_HALF_WIDTH = 10
/** The guide lines and the screen's content keep this distance from the centre. */
export const TARGET_CLEARANCE = 30

export interface VerticalRange {
    top: number
    bottom: number
}

/** Returns four triangles whose bases lie on the edges and whose tips point at (`x`, `y`). */
export function createArrowPath(
    { width, height }: CanvasSize,
    { x, y }: CanvasPosition,
): string {
    const [left, right] = [x - ARROW_HALF_WIDTH, x + ARROW_HALF_WIDTH]
    const [top, bottom] = [y - ARROW_HALF_WIDTH, y + ARROW_HALF_WIDTH]
    return [
        `M${left},0H${right}L${x},${ARROW_LENGTH}Z`,
        `M${left},${height}H${right}L${x},${height - ARROW_LENGTH}Z`,
        `M0,${top}V${bottom}L${ARROW_LENGTH},${y}Z`,
        `M${width},${top}V${bottom}L${width - ARROW_LENGTH},${y}Z`,
    ].join('')
}

/** Returns the parts of the two lines through (`x`, `y`) that lie between `top` and `bottom`. */
export function createGuidePath(
    { width }: CanvasSize,
    { x, y }: CanvasPosition,
    { top, bottom }: VerticalRange,
): string {
    const upperEndY = Math.min(y - TARGET_CLEARANCE, bottom)
    const lowerStartY = Math.max(y + TARGET_CLEARANCE, top)
    const horizontalPath = `M0,${y}H${x - TARGET_CLEARANCE}M${x + TARGET_CLEARANCE},${y}H${width}`
    return [
        top < upperEndY ? `M${x},${top}V${upperEndY}` : '',
        lowerStartY < bottom ? `M${x},${lowerStartY}V${bottom}` : '',
        y >= top && y <= bottom ? horizontalPath : '',
    ].join('')
}
