export const TRACE_DURATION_MS = 10_000
/** A longer interval between two points is drawn as a gap. */
const MAX_POINT_INTERVAL_MS = 500

export interface TracePoint {
    timestampMs: number
    value: number
}

/** Maps a trace to a plot whose right edge is the trace's last point. */
interface TraceScale {
    width: number
    /** The y coordinates of the value 0 and of `maxValue`. */
    bottomY: number
    topY: number
    maxValue: number
}

/** Returns `points` with `point` appended and without those that have left the graph. */
export function appendTracePoint(
    points: readonly TracePoint[],
    point: TracePoint,
): TracePoint[] {
    'worklet'
    const startMs =
        point.timestampMs - TRACE_DURATION_MS - MAX_POINT_INTERVAL_MS
    const visiblePoints = points.filter(
        ({ timestampMs }) =>
            timestampMs >= startMs && timestampMs < point.timestampMs,
    )
    return [...visiblePoints, point]
}

function computeTraceX(ageMs: number, { width }: TraceScale): number {
    'worklet'
    return width * (1 - ageMs / TRACE_DURATION_MS)
}

function computeTraceY(
    value: number,
    { bottomY, topY, maxValue }: TraceScale,
): number {
    'worklet'
    return bottomY + (topY - bottomY) * Math.min(1, value / maxValue)
}

function splitAtGaps(points: readonly TracePoint[]): TracePoint[][] {
    'worklet'
    const segments: TracePoint[][] = []
    let previousMs = -Infinity
    for (const point of points) {
        if (point.timestampMs - previousMs > MAX_POINT_INTERVAL_MS) {
            segments.push([])
        }
        segments[segments.length - 1].push(point)
        previousMs = point.timestampMs
    }
    return segments
}

/** Returns the SVG paths of a trace's line and of the area below it. d3-shape cannot run in a worklet. */
export function createTracePaths(
    points: readonly TracePoint[],
    scale: TraceScale,
): { line: string; area: string } {
    'worklet'
    const paths = { line: '', area: '' }
    for (const segment of splitAtGaps(points)) {
        const endMs = points[points.length - 1].timestampMs
        const coordinates = segment.map(({ timestampMs, value }) => [
            computeTraceX(endMs - timestampMs, scale).toFixed(1),
            computeTraceY(value, scale).toFixed(1),
        ])
        const line = `M${coordinates.join('L')}`
        paths.line += line
        paths.area += `${line}V${scale.bottomY}H${coordinates[0][0]}Z`
    }
    return paths
}

/** Returns the SVG path of a triangle above the line at each of `timestampsMs` that the trace covers. */
export function createMarkerPath(
    points: readonly TracePoint[],
    timestampsMs: readonly number[],
    scale: TraceScale,
): string {
    'worklet'
    let path = ''
    for (const markerMs of timestampsMs) {
        const index = points.findIndex(
            ({ timestampMs }) => timestampMs >= markerMs,
        )
        if (index <= 0) {
            continue
        }
        const ageMs =
            points[points.length - 1].timestampMs - points[index].timestampMs
        path += `M${computeTraceX(ageMs, scale)},${computeTraceY(points[index].value, scale)}m0,-6l-6,-9h12Z`
    }
    return path
}
