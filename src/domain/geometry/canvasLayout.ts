import type { PlanPosition } from '../room'
import { computeBoundingBox } from './plan'

/** Keeps the scale finite for a single position or a straight line. */
const MIN_EXTENT_CM = 10

/** Canvas units are density-independent pixels in the app and CSS pixels in the report. */
export interface CanvasSize {
    width: number
    height: number
}

/** The origin is the top left corner, and `y` increases downwards. */
export interface CanvasPosition {
    x: number
    y: number
}

export type CanvasRect = CanvasPosition & CanvasSize

/** Maps the floor plan onto a canvas. */
export interface PlanProjection {
    pixelsPerCm: number
    /** The canvas position of `xCm` = 0, `yCm` = 0. */
    origin: CanvasPosition
}

/** Returns the largest projection that centres `positions` in `size` with `padding` on every side. */
export function fitPlan(
    positions: readonly PlanPosition[],
    { width, height }: CanvasSize,
    padding: number,
): PlanProjection {
    const { minXCm, minYCm, maxXCm, maxYCm } = computeBoundingBox(positions)
    const computeScale = (extent: number, extentCm: number): number =>
        Math.max(extent - 2 * padding, 1) / Math.max(extentCm, MIN_EXTENT_CM)
    const pixelsPerCm = Math.min(
        computeScale(width, maxXCm - minXCm),
        computeScale(height, maxYCm - minYCm),
    )
    return {
        pixelsPerCm,
        origin: {
            x: (width - (minXCm + maxXCm) * pixelsPerCm) / 2,
            y: (height - (minYCm + maxYCm) * pixelsPerCm) / 2,
        },
    }
}

export function projectPosition(
    { pixelsPerCm, origin }: PlanProjection,
    { xCm, yCm }: PlanPosition,
): CanvasPosition {
    return { x: origin.x + xCm * pixelsPerCm, y: origin.y + yCm * pixelsPerCm }
}

/** The inverse of `projectPosition`. */
export function unprojectPosition(
    { pixelsPerCm, origin }: PlanProjection,
    { x, y }: CanvasPosition,
): PlanPosition {
    return {
        xCm: (x - origin.x) / pixelsPerCm,
        yCm: (y - origin.y) / pixelsPerCm,
    }
}

/** Returns the SVG path data of the open polyline through `positions`. */
export function createPolylinePath(
    projection: PlanProjection,
    positions: readonly PlanPosition[],
): string {
    const coordinates = positions.map((position) => {
        const { x, y } = projectPosition(projection, position)
        return `${x.toFixed(1)},${y.toFixed(1)}`
    })
    return `M${coordinates.join('L')}`
}

/** Returns the SVG path data of the closed polygon `corners`. */
export function createPolygonPath(
    projection: PlanProjection,
    corners: readonly PlanPosition[],
): string {
    return `${createPolylinePath(projection, corners)}Z`
}

/** SVG text cannot be measured before it is drawn, so this assumes an average sans-serif glyph. */
export function estimateTextWidth(text: string, fontSize: number): number {
    return text.length * fontSize * 0.56
}
