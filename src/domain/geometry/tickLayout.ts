import { range } from 'd3-array'
import { isPositionApproximate, type ScanPoint } from '../room'
import { estimateTextWidth, type CanvasPosition } from './canvasLayout'
import { LABEL_FONT_SIZE } from './dimensionLayout'
import type { StudEstimate } from './studs'
import { computeWallOffsetCm, type Wall } from './walls'

/** The distance from the floor to the first row of tick texts, which exceeds a marker's radius. */
const TICK_TEXT_OFFSET = 23
const TICK_ROW_HEIGHT = 15
const TICK_ROW_COUNT = 2
const TICK_TEXT_GAP = 6

/** A distance from the left corner. `text` is centred on `x`, `y`. */
export interface Tick extends CanvasPosition {
    text: string
}

interface TickCandidate {
    offsetCm: number
    isApproximate: boolean
}

/** Returns the distances to label, most important first. */
export function listTickCandidates(
    wallPoints: ScanPoint[],
    wall: Wall,
    estimate: StudEstimate,
): TickCandidate[] {
    const createPointCandidate = (point: ScanPoint): TickCandidate => ({
        offsetCm: computeWallOffsetCm(wall, point),
        isApproximate: isPositionApproximate(point),
    })
    return [
        ...wallPoints
            .filter(({ pulsing }) => pulsing)
            .map(createPointCandidate),
        ...estimate.studs.map(({ offsetCm }) => ({
            offsetCm,
            isApproximate: false,
        })),
        ...wallPoints.map(createPointCandidate),
        ...estimate.nextScanOffsetsCm.map((offsetCm) => ({
            offsetCm,
            isApproximate: true,
        })),
    ]
}

/** Puts each text in the first row where it overlaps no earlier one, and omits it if there is none. */
export function arrangeTicks(
    candidates: Omit<Tick, 'y'>[],
    floorY: number,
): Tick[] {
    const ticks: Tick[] = []
    const rowYValues = range(TICK_ROW_COUNT).map(
        (rowIndex) => floorY + TICK_TEXT_OFFSET + rowIndex * TICK_ROW_HEIGHT,
    )
    for (const { x, text } of candidates) {
        const hasOverlap = (other: Tick, y: number): boolean => {
            const textWidth = estimateTextWidth(
                text + other.text,
                LABEL_FONT_SIZE,
            )
            const minDistance = other.y === y ? textWidth / 2 : 0
            return Math.abs(other.x - x) < minDistance + TICK_TEXT_GAP
        }
        const y = rowYValues.find(
            (rowY) => !ticks.some((other) => hasOverlap(other, rowY)),
        )
        if (y !== undefined) {
            ticks.push({ x, y, text })
        }
    }
    return ticks
}
