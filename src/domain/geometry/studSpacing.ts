import { least, mean, pairs, range, variance } from 'd3-array'

/** The metric spacings, and 16 and 24 inches. */
export const STANDARD_SPACINGS_CM = [40, 40.6, 45, 60, 61, 62.5]

/** The largest difference between the errors of two columns on one grid: 2.5 cm to either side. */
const MAX_ERROR_RANGE_CM = 5
/** Typed positions are rounded, so an exact fit is no better evidence than a fit within this range. */
const MIN_ERROR_RANGE_CM = 1
/** Tuned so that five random columns give a spacing less than 5% of the time; see studs.bench.ts. */
const MAX_RANDOM_FIT_COUNT = 0.003

/** Regularly spaced positions along a wall: `originCm + index * spacingCm`. */
export interface StudGrid {
    spacingCm: number
    originCm: number
    /** The columns on the grid, in ascending order and at most one per index. */
    matches: GridMatch[]
}

interface GridMatch {
    offsetCm: number
    index: number
    errorCm: number
}

/** Returns the grid on which the column at `anchorCm` has the lowest error. */
function matchGrid(
    offsetsCm: number[],
    spacingCm: number,
    anchorCm: number,
): StudGrid {
    const matches: GridMatch[] = []
    for (const offsetCm of offsetsCm) {
        const index = Math.round((offsetCm - anchorCm) / spacingCm)
        const errorCm = offsetCm - anchorCm - index * spacingCm
        const isOnGrid = errorCm > -1e-6 && errorCm <= MAX_ERROR_RANGE_CM
        if (isOnGrid && index !== matches.at(-1)?.index) {
            matches.push({ offsetCm, index, errorCm })
        }
    }
    const meanErrorCm = mean(matches, (match) => match.errorCm) ?? 0
    return { spacingCm, originCm: anchorCm + meanErrorCm, matches }
}

/** Returns the number of ways to draw `drawCount` of `itemCount` items in order. */
function countPermutations(itemCount: number, drawCount: number): number {
    return range(drawCount).reduce(
        (product, index) => product * (itemCount - index),
        1,
    )
}

/**
 * Returns how many fits as good as `grid` are expected among `columnCount` columns at uniformly
 * random positions. The count grows with the fit's error, the grid positions that it skips and
 * the columns that it leaves out.
 */
function estimateRandomFitCount(
    { matches, spacingCm }: StudGrid,
    columnCount: number,
    wallLengthCm: number,
): number {
    const gapCount = matches.length - 1
    const indexRange = matches[gapCount].index - matches[0].index
    const errorRangeCm = Math.max(
        MIN_ERROR_RANGE_CM,
        ...matches.map((match) => match.errorCm),
    )
    const selectionCount = countPermutations(columnCount, matches.length)
    const skipPatternCount =
        countPermutations(indexRange, gapCount) /
        countPermutations(gapCount, gapCount)
    const fitProbability =
        matches.length * (errorRangeCm / wallLengthCm) ** gapCount
    const insideWallProbability = 1 - (gapCount * spacingCm) / wallLengthCm
    return (
        selectionCount *
        skipPatternCount *
        fitProbability *
        insideWallProbability
    )
}

/** Without two neighbours the spacing is ambiguous: columns 120 cm apart fit both 40 and 60 cm. */
function hasAdjacentMatches({ matches }: StudGrid): boolean {
    return pairs(matches).some(
        ([left, right]) => right.index - left.index === 1,
    )
}

function computeErrorVariance({ matches }: StudGrid): number {
    return variance(matches, (match) => match.errorCm) ?? 0
}

/**
 * Finds the standard spacing that fits the most columns, and among those the one with the least
 * squared error.
 *
 * @param offsetsCm - The columns' distances from the left corner, in ascending order.
 * @returns null unless three or more columns fit better than chance explains.
 */
export function fitStudGrid(
    offsetsCm: number[],
    wallLengthCm: number,
): StudGrid | null {
    const grids = STANDARD_SPACINGS_CM.flatMap((spacingCm) =>
        offsetsCm.map((anchorCm) => matchGrid(offsetsCm, spacingCm, anchorCm)),
    ).filter(
        (grid) =>
            grid.matches.length >= 3 &&
            hasAdjacentMatches(grid) &&
            estimateRandomFitCount(grid, offsetsCm.length, wallLengthCm) <=
                MAX_RANDOM_FIT_COUNT,
    )
    const bestGrid = least(
        grids,
        (first, second) =>
            second.matches.length - first.matches.length ||
            computeErrorVariance(first) - computeErrorVariance(second),
    )
    return bestGrid ?? null
}
