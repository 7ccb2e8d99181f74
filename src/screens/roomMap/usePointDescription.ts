import { useTranslation } from 'react-i18next'
import { computeFloorOffset } from '../../domain/geometry/floorOffset'
import { findWallOffset } from '../../domain/geometry/pointLocation'
import { computeWalls } from '../../domain/geometry/walls'
import {
    isPositionApproximate,
    type Corner,
    type ScanPoint,
} from '../../domain/room'
import { useFormatters } from '../../hooks/useFormatters'

interface PointDescription {
    /** `North wall` or `Floor`. */
    surfaceName: string
    /** `166 cm from the left corner`, with `≈` unless the user typed it. */
    position: string
}

export function usePointDescription(
    point: ScanPoint,
    corners: readonly Corner[],
): PointDescription {
    const { t } = useTranslation()
    const { formatLength, formatWallName } = useFormatters()
    const options = { isApproximate: isPositionApproximate(point) }
    const wallOffset = findWallOffset(computeWalls(corners), point)
    if (wallOffset) {
        return {
            surfaceName: formatWallName(wallOffset.wall.label),
            position: t('map.point.wallPosition', {
                offset: formatLength(wallOffset.offsetCm, options),
            }),
        }
    }
    const { fromWestCm, fromNorthCm } = computeFloorOffset(corners, point)
    return {
        surfaceName: formatWallName(null),
        position: t('map.point.floorPosition', {
            west: formatLength(fromWestCm, options),
            north: formatLength(fromNorthCm, options),
        }),
    }
}
