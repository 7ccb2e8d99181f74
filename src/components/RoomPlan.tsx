import { useEffect, useEffectEvent, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
    projectPosition,
    unprojectPosition,
    type CanvasPosition,
    type CanvasSize,
} from '../domain/geometry/canvasLayout'
import { findTappedMarker, type Marker } from '../domain/geometry/markerLayout'
import {
    computePlanLayout,
    type PlanLayout,
} from '../domain/geometry/planLayout'
import type { PointLocation } from '../domain/geometry/pointLocation'
import { computeWalls } from '../domain/geometry/walls'
import {
    applyZoom,
    computeRenderRect,
    cullItems,
    IDENTITY_TRANSFORM,
    revealPosition,
} from '../domain/geometry/zoomLayout'
import type {
    CapturedReading,
    PlanPosition,
    RoomDetail,
    ScanPoint,
} from '../domain/room'
import { useFormatters } from '../hooks/useFormatters'
import { useLayoutSize } from '../hooks/useLayoutSize'
import { useZoom } from '../hooks/useZoom'
import { useAppSelector } from '../store/hooks'
import { IconAction } from './IconAction'
import { MarkerLayer } from './MarkerLayer'
import { PlanLegend } from './PlanLegend'
import { PlanOutline } from './PlanOutline'
import { PointMarker } from './PointMarker'
import { ZoomableCanvas } from './ZoomableCanvas'

const BUTTON_ZOOM_FACTOR = 2.5

export interface PlanTap {
    position: PlanPosition
    marker: Marker | undefined
    pixelsPerCm: number
}

interface Props {
    readonly detail: RoomDetail
    readonly selectedPoint?: ScanPoint
    /** A point that is not stored yet, or that is being moved. */
    readonly draft?: {
        location: PointLocation
        reading: CapturedReading
        text: string
    } | null
    /** The height at the bottom that a sheet or the keyboard covers. */
    readonly coveredHeight: number
    readonly onTap: (tap: PlanTap) => void
}

function usePlanLayout(
    detail: RoomDetail,
    size: CanvasSize,
    zoom: number,
): PlanLayout {
    const { formatLength, formatWallLabel } = useFormatters()
    const units = useAppSelector((state) => state.settings.units)
    return computePlanLayout(detail, {
        size,
        units,
        zoom,
        formatLength,
        formatWallLabel,
    })
}

function usePlanDescription({ room, corners, points }: RoomDetail): string {
    const { t } = useTranslation()
    const { formatLength, formatWallName } = useFormatters()
    return t('map.plan.label', {
        roomName: room.name,
        walls: computeWalls(corners)
            .map(
                (wall) =>
                    `${formatWallName(wall.label)}: ${formatLength(wall.lengthCm, room)}`,
            )
            .join(', '),
        pointCount: t('rooms.pointCount', { count: points.length }),
    })
}

/** Fills its parent with the zoomable plan of a room, and keeps the selected or draft point in view. */
export function RoomPlan({
    detail,
    selectedPoint,
    draft,
    coveredHeight,
    onTap,
}: Props): ReactNode {
    const { t } = useTranslation()
    const description = usePlanDescription(detail)
    const { width, height, onLayout } = useLayoutSize()
    const size = { width, height }
    const viewport = { width, height, coveredHeight }
    const zoom = useZoom(viewport)
    const { scale } = zoom.renderedTransform
    const layout = usePlanLayout(detail, size, scale)
    const activeLocation = draft?.location ?? selectedPoint
    const isZoomed = scale > 1
    const hasLegendSpace = isZoomed || coveredHeight <= layout.legendClearance

    /** Returns the position of `activeLocation` on the unzoomed canvas. */
    function computeTarget(): CanvasPosition | null {
        if (!activeLocation) {
            return null
        }
        const { x, y } = projectPosition(layout.projection, activeLocation)
        return { x: x / scale, y: y / scale }
    }

    const revealTarget = useEffectEvent(() => {
        zoom.animateTransform(
            revealPosition(zoom.liveTransform.get(), computeTarget(), viewport),
        )
    })
    useEffect(() => {
        revealTarget()
    }, [activeLocation?.xCm, activeLocation?.yCm, height, coveredHeight])

    function toggleZoom(): void {
        const target = computeTarget()
        const focus = target ?? { x: width / 2, y: height / 2 }
        const transform = applyZoom(
            IDENTITY_TRANSFORM,
            isZoomed ? 1 : BUTTON_ZOOM_FACTOR,
            focus,
            viewport,
        )
        zoom.animateTransform(revealPosition(transform, target, viewport))
    }

    function reportTap(position: CanvasPosition): void {
        onTap({
            position: unprojectPosition(layout.projection, position),
            marker: findTappedMarker(layout.markers, position),
            pixelsPerCm: layout.projection.pixelsPerCm,
        })
    }

    return (
        <View style={styles.fill}>
            <View
                accessible
                role="img"
                aria-label={description}
                onLayout={onLayout}
                style={styles.fill}
            >
                {width > 0 && (
                    <ZoomableCanvas zoom={zoom} size={size} onTap={reportTap}>
                        <PlanOutline
                            layout={layout}
                            highlightedWallLabel={activeLocation?.wallLabel}
                        />
                        <MarkerLayer
                            markers={cullItems(
                                layout.markers,
                                computeRenderRect(zoom.renderedTransform, size),
                            )}
                            selectedPoint={selectedPoint}
                        />
                        {draft && (
                            <PointMarker
                                isSelected
                                {...projectPosition(
                                    layout.projection,
                                    draft.location,
                                )}
                                text={draft.text}
                                strength={draft.reading.strength}
                                pulsing={draft.reading.pulsing}
                            />
                        )}
                    </ZoomableCanvas>
                )}
            </View>
            {width > 0 && hasLegendSpace && (
                <View style={[styles.overlay, { bottom: coveredHeight }]}>
                    <PlanLegend layout={layout} planSize={size} />
                    <View style={styles.zoomButton}>
                        <IconAction
                            icon={
                                isZoomed
                                    ? 'fit-to-screen-outline'
                                    : 'magnify-plus-outline'
                            }
                            label={t(
                                isZoomed
                                    ? 'map.plan.zoomOut'
                                    : 'map.plan.zoomIn',
                            )}
                            onPress={toggleZoom}
                        />
                    </View>
                </View>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1, overflow: 'hidden' },
    overlay: { position: 'absolute', pointerEvents: 'box-none' },
    zoomButton: { position: 'absolute', right: 40 },
})
