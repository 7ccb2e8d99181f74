import { normalizeDegrees } from './plan'

/** The sides of a room in clockwise order, 90° apart. */
const SIDES = ['north', 'east', 'south', 'west'] as const
type Side = (typeof SIDES)[number]

/** Makes walls at exactly 45° round the same way despite floating-point error. */
const ROUNDING_BIAS_DEG = 0.001

/** Returns the side whose compass bearing is nearest to `bearingDeg`. */
export function findNearestSide(bearingDeg: number): Side {
    const quadrant = normalizeDegrees(bearingDeg + ROUNDING_BIAS_DEG) / 90
    return SIDES[Math.round(quadrant) % SIDES.length]
}

/** Returns one label per element of `sides`: `north` for a side that occurs once, else `east-1`, `east-2`. */
export function createWallLabels(sides: readonly Side[]): string[] {
    return sides.map((side, index) => {
        if (sides.indexOf(side) === sides.lastIndexOf(side)) {
            return side
        }
        const precedingCount = sides
            .slice(0, index)
            .filter((other) => other === side).length
        return `${side}-${precedingCount + 1}`
    })
}

/** Splits a label from `createWallLabels`. Returns null for any other string. */
export function parseWallLabel(
    label: string,
): { side: Side; ordinal: number | null } | null {
    const match = /^([a-z]+)(?:-(\d+))?$/.exec(label)
    const side = SIDES.find((candidate) => candidate === match?.[1])
    if (!match || !side) {
        return null
    }
    return { side, ordinal: match[2] ? Number(match[2]) : null }
}
