import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import type { Marker } from '../../domain/geometry/markerLayout'
import type { ScanPoint } from '../../domain/room'

export interface PointSelection {
    selectedPoint: ScanPoint | undefined
    /** The points of the marker that was tapped last, in `pointNumber` order. */
    overlappingPoints: ScanPoint[]
    selectPoint: (pointId: string) => void
    /** Selects the marker's first point, and its next one on each repetition. Undefined clears the selection. */
    selectMarker: (marker: Marker | undefined) => void
    clearSelection: () => void
}

/** The selection starts at the route's optional `pointId` parameter. */
export function usePointSelection(
    points: readonly ScanPoint[],
): PointSelection {
    const { pointId } = useLocalSearchParams<{ pointId?: string }>()
    const [selectedId, setSelectedId] = useState(pointId)
    const [markerPoints, setMarkerPoints] = useState<ReadonlySet<ScanPoint>>(
        new Set(),
    )
    const selectedPoint = points.find(({ id }) => id === selectedId)
    // An edited point is a new object, so it leaves the group that it may have been moved out of.
    const isInMarker =
        selectedPoint !== undefined && markerPoints.has(selectedPoint)

    function selectMarker(marker: Marker | undefined): void {
        const candidates = marker?.points ?? []
        const nextIndex =
            candidates.findIndex(({ id }) => id === selectedId) + 1
        setMarkerPoints(new Set(candidates))
        setSelectedId((candidates.at(nextIndex) ?? candidates.at(0))?.id)
    }

    return {
        selectedPoint,
        overlappingPoints: isInMarker
            ? points.filter((point) => markerPoints.has(point))
            : [],
        selectPoint: setSelectedId,
        selectMarker,
        clearSelection: () => {
            selectMarker(undefined)
        },
    }
}
