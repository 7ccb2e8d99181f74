import { max } from 'd3-array'
import { clampValue } from '../clampValue'
import type { RoomDetail, ScanPoint } from '../room'
import type { CanvasPosition, CanvasRect } from './canvasLayout'
import { LABEL_FONT_SIZE } from './dimensionLayout'
import { computeMarkers, type Marker } from './markerLayout'
import { listWallPoints } from './pointLocation'
import { STUD_WIDTH_CM, type StudEstimate } from './studs'
import { arrangeTicks, listTickCandidates, type Tick } from './tickLayout'
import { computeWallOffsetCm, type Wall } from './walls'

const DEFAULT_WALL_HEIGHT_CM = 250
/** The space around the frame for markers on its edge. */
const FRAME_PADDING = 22
/** Very long and very short walls are stretched to this extent, so that their markers stay apart. */
const MIN_FRAME_EXTENT = 120
const MIN_STUD_WIDTH = 5
const UNKNOWN_HEIGHT_ROW_HEIGHT = 40

interface ElevationOptions {
    wall: Wall
    estimate: StudEstimate
    width: number
    maxFrameHeight: number
    formatLengthValue: (
        lengthCm: number,
        options: { isApproximate: boolean },
    ) => string
}

export interface ElevationLayout {
    height: number
    /** The wall seen from inside the room. Its bottom edge is the floor. */
    frame: CanvasRect
    /** SVG path data of the measured studs, to fill. */
    studPath: string
    /** SVG path data of the inferred stud positions, to stroke with dashes. */
    nextScanPath: string
    /** SVG path data of the caution bands, to fill. */
    cautionPath: string
    /** SVG path data to stroke: the tick marks, and a line up the wall for each point without a height. */
    tickPath: string
    ticks: Tick[]
    markers: Marker[]
    /** The strip that holds the points without a height. Its caption starts at `caption`. */
    unknownHeightRow: (CanvasRect & { caption: CanvasPosition }) | null
}

function createRectPath(
    left: number,
    top: number,
    right: number,
    bottom: number,
): string {
    return `M${left.toFixed(1)},${top.toFixed(1)}H${right.toFixed(1)}V${bottom.toFixed(1)}H${left.toFixed(1)}Z`
}

function createVerticalLinesPath(
    xValues: number[],
    top: number,
    bottom: number,
): string {
    return xValues
        .map((x) => `M${x.toFixed(1)},${top.toFixed(1)}V${bottom.toFixed(1)}`)
        .join('')
}

function computeFrame(
    wallHeightCm: number,
    { wall, width, maxFrameHeight }: ElevationOptions,
): CanvasRect {
    const pixelsPerCm = Math.min(
        (width - 2 * FRAME_PADDING) / wall.lengthCm,
        maxFrameHeight / wallHeightCm,
    )
    const frameWidth = Math.max(wall.lengthCm * pixelsPerCm, MIN_FRAME_EXTENT)
    return {
        x: (width - frameWidth) / 2,
        y: FRAME_PADDING,
        width: frameWidth,
        height: Math.max(wallHeightCm * pixelsPerCm, MIN_FRAME_EXTENT),
    }
}

/** Lays out one wall as seen from inside the room, for the map and for the report. */
export function computeElevationLayout(
    { room, points }: Pick<RoomDetail, 'room' | 'points'>,
    options: ElevationOptions,
): ElevationLayout {
    const { wall, estimate, formatLengthValue } = options
    const wallPoints = listWallPoints(wall, points)
    const wallHeightCm = Math.max(
        room.ceilingHeightCm ?? DEFAULT_WALL_HEIGHT_CM,
        max(wallPoints, (point) => point.heightCm) ?? 0,
    )
    const frame = computeFrame(wallHeightCm, options)
    const floorY = frame.y + frame.height
    const computeX = (offsetCm: number): number =>
        frame.x + frame.width * clampValue(offsetCm / wall.lengthCm, 0, 1)
    const computePointX = (point: ScanPoint): number =>
        computeX(computeWallOffsetCm(wall, point))
    const computeY = (heightCm: number): number =>
        floorY - frame.height * clampValue(heightCm / wallHeightCm, 0, 1)
    const createColumnPath = (startCm: number, endCm: number): string =>
        createRectPath(computeX(startCm), frame.y, computeX(endCm), floorY)
    const createRowPath = (startCm: number, endCm: number): string =>
        createRectPath(
            frame.x,
            computeY(endCm),
            frame.x + frame.width,
            computeY(startCm),
        )

    const ticks = arrangeTicks(
        [
            ...listTickCandidates(wallPoints, wall, estimate),
            { offsetCm: 0, isApproximate: false },
            { offsetCm: wall.lengthCm, isApproximate: room.isApproximate },
        ].map(({ offsetCm, isApproximate }) => ({
            x: computeX(offsetCm),
            text: `${isApproximate ? '≈' : ''}${formatLengthValue(offsetCm, { isApproximate })}`,
        })),
        floorY,
    )
    const axisBottomY = (max(ticks, ({ y }) => y) ?? floorY) + LABEL_FONT_SIZE
    const row = {
        ...frame,
        y: axisBottomY + FRAME_PADDING,
        height: UNKNOWN_HEIGHT_ROW_HEIGHT,
        caption: { x: frame.x, y: axisBottomY + FRAME_PADDING / 2 },
    }
    const unknownHeightPoints = wallPoints.filter(
        (point) => point.heightCm === null,
    )
    const hasUnknownHeight = unknownHeightPoints.length > 0
    const studWidthCm = Math.max(
        STUD_WIDTH_CM,
        (MIN_STUD_WIDTH * wall.lengthCm) / frame.width,
    )

    return {
        height: hasUnknownHeight ? row.y + row.height : axisBottomY,
        frame,
        studPath: estimate.studs
            .map(({ offsetCm }) =>
                createColumnPath(
                    offsetCm - studWidthCm / 2,
                    offsetCm + studWidthCm / 2,
                ),
            )
            .join(''),
        nextScanPath: createVerticalLinesPath(
            estimate.nextScanOffsetsCm.map(computeX),
            frame.y,
            floorY,
        ),
        cautionPath: estimate.cautionZones
            .flatMap(({ verticalBand, horizontalBand }) => [
                createColumnPath(verticalBand.startCm, verticalBand.endCm),
                horizontalBand
                    ? createRowPath(
                          horizontalBand.startCm,
                          horizontalBand.endCm,
                      )
                    : '',
            ])
            .join(''),
        tickPath:
            createVerticalLinesPath(
                ticks.map(({ x }) => x),
                floorY + 4,
                floorY + 12,
            ) +
            createVerticalLinesPath(
                unknownHeightPoints.map(computePointX),
                frame.y,
                floorY,
            ),
        ticks,
        markers: computeMarkers(wallPoints, (point) => ({
            x: computePointX(point),
            y:
                point.heightCm === null
                    ? row.y + row.height / 2
                    : computeY(point.heightCm),
        })),
        unknownHeightRow: hasUnknownHeight ? row : null,
    }
}
