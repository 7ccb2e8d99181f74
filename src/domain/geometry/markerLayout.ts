import { least, sort } from 'd3-array'
import { quadtree, type Quadtree } from 'd3-quadtree'
import type { ScanPoint } from '../room'
import type { CanvasPosition } from './canvasLayout'

export const MARKER_RADIUS = 12
export const TOUCH_RADIUS = 24
export const BADGE_RADIUS = 7.5
/** A badge's distance from its marker's centre on each axis: the bolt is top right, the count bottom right. */
export const BADGE_OFFSET = 11
/** SVG path data of the bolt, centred on the origin. */
export const BOLT_PATH = 'M-2.4,-4.6H2.4L0.7,-1H2.6L-1,5V0.6H-2.4Z'

/** Below this distance, one marker would cover another's number. */
const MERGE_DISTANCE = 22

/** A numbered dot, which stands for several points if they overlap. */
export interface Marker extends CanvasPosition {
    /** Strongest first. The marker shows the number and colour of `points[0]`. */
    points: ScanPoint[]
    /** True if any of `points` is pulsing. */
    pulsing: boolean
}

export function createSpatialIndex<Item extends CanvasPosition>(
    items: Item[],
): Quadtree<Item> {
    return quadtree(
        items,
        ({ x }) => x,
        ({ y }) => y,
    )
}

/** Merges overlapping points so that a weak reading never hides a strong or a pulsing one. */
export function computeMarkers(
    points: readonly ScanPoint[],
    getPosition: (point: ScanPoint) => CanvasPosition,
): Marker[] {
    const markers: Marker[] = []
    const markerIndex = createSpatialIndex<Marker>([])
    for (const point of sort(points, ({ strength }) => -strength)) {
        const { x, y } = getPosition(point)
        let marker = markerIndex.find(x, y, MERGE_DISTANCE)
        if (!marker) {
            marker = { x, y, points: [], pulsing: false }
            markers.push(marker)
            markerIndex.add(marker)
        }
        marker.points.push(point)
        marker.pulsing ||= point.pulsing
    }
    // Pulsing markers are drawn last, and the others from right to left, which keeps the badges on top.
    return sort(
        markers,
        ({ pulsing }) => Number(pulsing),
        ({ x }) => -x,
    )
}

/** Returns the marker that stands for the point with `pointId`. */
export function findMarkerByPointId(
    markers: readonly Marker[],
    pointId: string | undefined,
): Marker | undefined {
    return markers.find(({ points }) => points.some(({ id }) => id === pointId))
}

/** Returns the marker nearest to `position`, if `position` is inside its touch target. */
export function findTappedMarker(
    markers: readonly Marker[],
    position: CanvasPosition,
): Marker | undefined {
    const computeDistance = ({ x, y }: Marker): number =>
        Math.hypot(x - position.x, y - position.y)
    return least(
        markers.filter((marker) => computeDistance(marker) <= TOUCH_RADIUS),
        computeDistance,
    )
}
