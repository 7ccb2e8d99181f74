import { cross, range, sort } from 'd3-array'
import type { PlanPosition } from '../room'
import {
    estimateTextWidth,
    projectPosition,
    type CanvasPosition,
    type CanvasSize,
    type PlanProjection,
} from './canvasLayout'
import { createSpatialIndex, type Marker } from './markerLayout'
import { normalizeDegrees, translatePosition } from './plan'
import { computeWallDistanceCm, computeWallPosition, type Wall } from './walls'

export const LABEL_FONT_SIZE = 11

/** The minimum distances from a label's centre line, in pixels. */
const WALL_CLEARANCE = 9
const LABEL_CLEARANCE = 13
const MARKER_CLEARANCE = 25

/** Pairs of a shift along the wall and a distance from it, in pixels and in order of preference. */
const CANDIDATE_OFFSETS = cross(
    [0, 10, -10, 20, -20, 30, -30, 40, -40],
    [16, 28],
)
const MAX_CANDIDATE_DISTANCE = Math.max(
    ...CANDIDATE_OFFSETS.map((offset) => Math.hypot(...offset)),
)
/** A label that is longer than its wall by more than this, or twice as long, would be read as its neighbour's. */
const MAX_OVERHANG = 36

/** Text that is centred on `x`, `y` and rotated clockwise around that position. */
export interface DimensionLabel extends CanvasPosition {
    wallLabel: string
    text: string
    rotationDeg: number
}

interface DimensionOptions {
    walls: readonly Wall<PlanPosition>[]
    markers: Marker[]
    projection: PlanProjection
    size: CanvasSize
    /** Returns a wall's alternative texts in order of preference. */
    formatTexts: (wall: Wall<PlanPosition>) => string[]
}

/** Returns the rotation in [-90, 90] that aligns text with `wall` without inverting it. */
function computeTextRotationDeg(wall: Wall<PlanPosition>): number {
    const bearingDeg = normalizeDegrees(Math.round(wall.outwardBearingDeg))
    if (bearingDeg <= 90) {
        return bearingDeg
    }
    return bearingDeg < 270 ? bearingDeg - 180 : bearingDeg - 360
}

/**
 * Positions a label outside each wall, longest wall first, so that it touches no wall, marker or
 * other label. A wall gets no label if none of its texts fits.
 */
export function computeDimensionLabels({
    walls,
    markers,
    projection,
    size,
    formatTexts,
}: DimensionOptions): DimensionLabel[] {
    const { pixelsPerCm } = projection
    const markerIndex = createSpatialIndex(markers)
    const labelIndex = createSpatialIndex<CanvasPosition>([])
    const projectToCanvas = (position: PlanPosition): CanvasPosition =>
        projectPosition(projection, position)

    function isUnoccupied(
        position: PlanPosition,
        nearbyWalls: readonly Wall<PlanPosition>[],
    ): boolean {
        const { x, y } = projectToCanvas(position)
        return (
            Math.min(x, y, size.width - x, size.height - y) >= 0 &&
            !markerIndex.find(x, y, MARKER_CLEARANCE) &&
            !labelIndex.find(x, y, LABEL_CLEARANCE) &&
            nearbyWalls.every(
                (wall) =>
                    computeWallDistanceCm(wall, position) * pixelsPerCm >=
                    WALL_CLEARANCE,
            )
        )
    }

    /** Occupies the first candidate at which `text` fits and returns its centre. */
    function reservePosition(
        wall: Wall<PlanPosition>,
        text: string,
    ): CanvasPosition | null {
        const width = estimateTextWidth(text, LABEL_FONT_SIZE)
        const wallLength = wall.lengthCm * pixelsPerCm
        if (width - wallLength > Math.min(MAX_OVERHANG, wallLength)) {
            return null
        }

        const midpoint = computeWallPosition(wall, wall.lengthCm / 2)
        const radius = MAX_CANDIDATE_DISTANCE + width / 2 + WALL_CLEARANCE
        const nearbyWalls = walls.filter(
            (other) =>
                computeWallDistanceCm(other, midpoint) * pixelsPerCm < radius,
        )
        const glyphFractions = range(text.length + 1).map(
            (index) => index / text.length,
        )

        for (const [shift, distance] of CANDIDATE_OFFSETS) {
            const computeTextPosition = (fraction: number): PlanPosition =>
                translatePosition(
                    computeWallPosition(
                        wall,
                        wall.lengthCm / 2 +
                            (shift + (fraction - 0.5) * width) / pixelsPerCm,
                    ),
                    wall.outwardBearingDeg,
                    distance / pixelsPerCm,
                )
            const hasSpace = glyphFractions.every((fraction) =>
                isUnoccupied(computeTextPosition(fraction), nearbyWalls),
            )
            if (hasSpace) {
                labelIndex.addAll(
                    glyphFractions
                        .map(computeTextPosition)
                        .map(projectToCanvas),
                )
                return projectToCanvas(computeTextPosition(0.5))
            }
        }
        return null
    }

    return sort(walls, (wall) => -wall.lengthCm).flatMap((wall) => {
        for (const text of formatTexts(wall)) {
            const position = reservePosition(wall, text)
            if (!position) {
                continue
            }
            const rotationDeg = computeTextRotationDeg(wall)
            return [{ ...position, wallLabel: wall.label, text, rotationDeg }]
        }
        return []
    })
}
