import { range } from 'd3-array'
import type { PlanPosition, RoomDetail } from '../room'
import type { Units } from '../settings'
import { CM_PER_INCH } from '../units/length'
import {
    createPolygonPath,
    createPolylinePath,
    fitPlan,
    projectPosition,
    type CanvasPosition,
    type CanvasSize,
    type PlanProjection,
} from './canvasLayout'
import { computeDimensionLabels, type DimensionLabel } from './dimensionLayout'
import { computeMarkers, type Marker } from './markerLayout'
import { computeBoundingBox } from './plan'
import { computeWalls } from './walls'

/** SVG path data of the north arrow, below a letter that is centred on the origin. */
export const NORTH_ARROW_PATH = 'M0,8L7,28L0,23L-7,28Z'

/** The space around the outline for markers and labels. */
const PLAN_PADDING = 38
/** The additional space below the outline for the scale bar and the north arrow. */
const LEGEND_HEIGHT = 22
const MIN_GRID_SPACING = 20
const GRID_STEPS_CM: Record<Units, number[]> = {
    cm: [1, 2.5, 5, 10, 25, 50, 100, 250, 500, 1000],
    in: [1, 3, 6, 12, 24, 60, 120, 240, 600].map(
        (inches) => inches * CM_PER_INCH,
    ),
}

interface PlanLayoutOptions {
    size: CanvasSize
    units: Units
    formatWallLabel: (wallLabel: string) => string
    formatLength: (
        lengthCm: number,
        options?: { isApproximate: boolean },
    ) => string
    /** Enlarges the canvas by this factor. Markers and text keep their size, and the legend its position. */
    zoom?: number
}

export interface PlanLayout {
    projection: PlanProjection
    outlinePath: string
    /** Covers the outline's bounding box, so it extends past the walls of a room that is not a rectangle. */
    gridPath: string
    markers: Marker[]
    labels: DimensionLabel[]
    /** `text` starts at `x` and is centred on `y`. */
    scaleBar: CanvasPosition & { path: string; text: string }
    /** The origin of `NORTH_ARROW_PATH`. */
    northArrow: CanvasPosition
    /** The distance by which the legend can move towards the outline before they overlap. */
    legendClearance: number
}

function selectGridStepCm(pixelsPerCm: number, units: Units): number {
    const stepsCm = GRID_STEPS_CM[units]
    return (
        stepsCm.find((stepCm) => stepCm * pixelsPerCm >= MIN_GRID_SPACING) ??
        Math.max(...stepsCm)
    )
}

function createGridPath(
    projection: PlanProjection,
    corners: readonly PlanPosition[],
    stepCm: number,
): string {
    const { minXCm, minYCm, maxXCm, maxYCm } = computeBoundingBox(corners)
    const verticalLines = range(minXCm, maxXCm, stepCm).map((xCm) => [
        { xCm, yCm: minYCm },
        { xCm, yCm: maxYCm },
    ])
    const horizontalLines = range(minYCm, maxYCm, stepCm).map((yCm) => [
        { xCm: minXCm, yCm },
        { xCm: maxXCm, yCm },
    ])
    return [...verticalLines, ...horizontalLines]
        .map((line) => createPolylinePath(projection, line))
        .join('')
}

/** Lays out the top-down plan of a room, for the map and for the report. */
export function computePlanLayout(
    { room, corners, points }: RoomDetail,
    { size, units, formatWallLabel, formatLength, zoom = 1 }: PlanLayoutOptions,
): PlanLayout {
    const planSize = {
        width: size.width * zoom,
        height: (size.height - LEGEND_HEIGHT) * zoom,
    }
    const projection = fitPlan(corners, planSize, PLAN_PADDING * zoom)
    const markers = computeMarkers(points, (point) =>
        projectPosition(projection, point),
    )
    const labels = computeDimensionLabels({
        walls: computeWalls(corners),
        markers,
        projection,
        size: planSize,
        formatTexts: (wall) => {
            const lengthText = formatLength(wall.lengthCm, room)
            return [
                `${formatWallLabel(wall.label)} · ${lengthText}`,
                lengthText,
            ]
        },
    })
    const gridStepCm = selectGridStepCm(projection.pixelsPerCm, units)
    const { minYCm, maxYCm } = computeBoundingBox(corners)
    const outlineHeight = (maxYCm - minYCm) * projection.pixelsPerCm
    const scaleBarLengthCm = 2 * gridStepCm
    const scaleBarWidth = scaleBarLengthCm * projection.pixelsPerCm

    return {
        projection,
        outlinePath: createPolygonPath(projection, corners),
        gridPath: createGridPath(projection, corners, gridStepCm),
        markers,
        labels,
        scaleBar: {
            path: `M16,${size.height - 16}v5h${scaleBarWidth.toFixed(1)}v-5`,
            text: formatLength(scaleBarLengthCm),
            x: 24 + scaleBarWidth,
            y: size.height - 13,
        },
        northArrow: { x: size.width - 23, y: size.height - 36 },
        legendClearance: size.height - outlineHeight - 2 * PLAN_PADDING,
    }
}
