import { range, sort, sum } from 'd3-array'
import { isPositionApproximate, type ScanPoint } from '../room'
import { listWallPoints } from './pointLocation'
import { fitStudGrid, type StudGrid } from './studSpacing'
import { computeWallOffsetCm, type Wall } from './walls'

export const STUD_WIDTH_CM = 3.8
/** A column's points are within 2 cm of its centre. The excess absorbs floating-point error. */
const MAX_COLUMN_WIDTH_CM = 4.001
const CAUTION_BAND_HALF_WIDTH_CM = 15

/** Metal points with typed positions at the same distance from the left corner. */
interface Column {
    offsetCm: number
    pointCount: number
}

interface CautionBand {
    startCm: number
    endCm: number
}

/** Where a cable through a pulsing point may run. The bands can extend past the wall's edges. */
export interface CautionZone {
    point: ScanPoint
    offsetCm: number
    /** Distances from the left corner. */
    verticalBand: CautionBand
    /** Heights above the floor; null if the point has no height. It crosses every stud. */
    horizontalBand: CautionBand | null
    /** The studs that touch `verticalBand`. */
    overlappedStuds: Column[]
}

export interface StudEstimate {
    /** The measured columns that are possible studs, from left to right. */
    studs: Column[]
    spacingCm: number | null
    /** Inferred from `spacingCm`: each gap between the studs, and the next position on both sides. */
    nextScanOffsetsCm: number[]
    cautionZones: CautionZone[]
}

/** A pulsing point may be a cable, so it is no evidence of a stud even in Metal mode. */
function isStudEvidence(point: ScanPoint): boolean {
    return (
        point.mode === 'metal' &&
        !isPositionApproximate(point) &&
        !point.pulsing
    )
}

function groupColumns(offsetsCm: number[]): Column[] {
    const groups: number[][] = []
    for (const offsetCm of sort(offsetsCm)) {
        const group = groups.at(-1)
        if (group && offsetCm - group[0] <= MAX_COLUMN_WIDTH_CM) {
            group.push(offsetCm)
        } else {
            groups.push([offsetCm])
        }
    }
    return groups.map((group) => ({
        offsetCm: sum(group) / group.length,
        pointCount: group.length,
    }))
}

function findNextScanOffsets(grid: StudGrid, wallLengthCm: number): number[] {
    const indices = grid.matches.map((match) => match.index)
    return range(Math.min(...indices) - 1, Math.max(...indices) + 2)
        .filter((index) => !indices.includes(index))
        .map((index) => grid.originCm + index * grid.spacingCm)
        .filter((offsetCm) => offsetCm > 0 && offsetCm < wallLengthCm)
}

function createBand(centerCm: number): CautionBand {
    return {
        startCm: centerCm - CAUTION_BAND_HALF_WIDTH_CM,
        endCm: centerCm + CAUTION_BAND_HALF_WIDTH_CM,
    }
}

function createCautionZone(
    wall: Wall,
    point: ScanPoint,
    studs: Column[],
): CautionZone {
    const offsetCm = computeWallOffsetCm(wall, point)
    return {
        point,
        offsetCm,
        verticalBand: createBand(offsetCm),
        horizontalBand:
            point.heightCm === null ? null : createBand(point.heightCm),
        overlappedStuds: studs.filter(
            (stud) =>
                Math.abs(stud.offsetCm - offsetCm) <=
                CAUTION_BAND_HALF_WIDTH_CM + STUD_WIDTH_CM / 2,
        ),
    }
}

/**
 * Estimates the studs and cable routes of `wall` from those of `roomPoints` that are on it.
 * A column is a possible stud if it has two or more points or fits a regular spacing.
 */
export function estimateStuds(
    wall: Wall,
    roomPoints: readonly ScanPoint[],
): StudEstimate {
    const points = listWallPoints(wall, roomPoints)
    const columns = groupColumns(
        points
            .filter(isStudEvidence)
            .map((point) => computeWallOffsetCm(wall, point)),
    )
    const grid = fitStudGrid(
        columns.map((column) => column.offsetCm),
        wall.lengthCm,
    )
    const gridOffsetsCm = new Set(grid?.matches.map((match) => match.offsetCm))
    const studs = columns.filter(
        (column) =>
            column.pointCount >= 2 || gridOffsetsCm.has(column.offsetCm),
    )

    return {
        studs,
        spacingCm: grid?.spacingCm ?? null,
        nextScanOffsetsCm: grid ? findNextScanOffsets(grid, wall.lengthCm) : [],
        cautionZones: points
            .filter((point) => point.pulsing)
            .map((point) => createCautionZone(wall, point, studs)),
    }
}
