/** The gauge's view box. Its arc spans 240° and is open at the bottom. */
export const GAUGE_WIDTH = 300
export const GAUGE_HEIGHT = 250
export const GAUGE_CENTER = 150
export const GAUGE_VIEW_BOX = `0 0 ${GAUGE_WIDTH} ${GAUGE_HEIGHT}`

const SWEEP_RADIANS = (4 * Math.PI) / 3

/** Returns the position of `level` (0 to 100) at `radius` from the gauge's centre. */
export function computeGaugePoint(
    level: number,
    radius: number,
): { x: number; y: number } {
    'worklet'
    const angle = (level / 100 - 0.5) * SWEEP_RADIANS
    return {
        x: GAUGE_CENTER + radius * Math.sin(angle),
        y: GAUGE_CENTER - radius * Math.cos(angle),
    }
}

export function createArcPath(
    startLevel: number,
    endLevel: number,
    radius: number,
): string {
    'worklet'
    const start = computeGaugePoint(startLevel, radius)
    const end = computeGaugePoint(endLevel, radius)
    const isLargeArc = ((endLevel - startLevel) / 100) * SWEEP_RADIANS > Math.PI
    return `M${start.x} ${start.y}A${radius} ${radius} 0 ${Number(isLargeArc)} 1 ${end.x} ${end.y}`
}
