import type { ReactNode } from 'react'
import {
    findMarkerByPointId,
    type Marker,
} from '../domain/geometry/markerLayout'
import type { ScanPoint } from '../domain/room'
import { PointMarker, type PointMarkerProps } from './PointMarker'

interface Props {
    readonly markers: readonly Marker[]
    readonly selectedPoint?: ScanPoint
}

function createMarkerProps(
    { x, y, pulsing, points }: Marker,
    { pointNumber, strength }: ScanPoint,
): PointMarkerProps {
    return {
        x,
        y,
        pulsing,
        strength,
        text: String(pointNumber),
        overlapCount: points.length - 1,
    }
}

/** Draws `markers` inside an `Svg`. The selection is one more marker on top, so changing it renders no other. */
export function MarkerLayer({ markers, selectedPoint }: Props): ReactNode {
    const selectedMarker = findMarkerByPointId(markers, selectedPoint?.id)
    return (
        <>
            {markers.map((marker) => (
                <PointMarker
                    key={marker.points[0].id}
                    {...createMarkerProps(marker, marker.points[0])}
                />
            ))}
            {selectedPoint && selectedMarker && (
                <PointMarker
                    isSelected
                    {...createMarkerProps(selectedMarker, selectedPoint)}
                />
            )}
        </>
    )
}
