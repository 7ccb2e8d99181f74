import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler'
import Svg, { Path, Rect } from 'react-native-svg'
import { scheduleOnRN } from 'react-native-worklets'
import { CanvasText } from '../../components/CanvasText'
import { MarkerLayer } from '../../components/MarkerLayer'
import type { CanvasPosition } from '../../domain/geometry/canvasLayout'
import {
    computeElevationLayout,
    type ElevationLayout,
} from '../../domain/geometry/elevationLayout'
import {
    findTappedMarker,
    TOUCH_RADIUS,
} from '../../domain/geometry/markerLayout'
import type { StudEstimate } from '../../domain/geometry/studs'
import type { Wall } from '../../domain/geometry/walls'
import type { RoomDetail } from '../../domain/room'
import { useFormatters } from '../../hooks/useFormatters'
import { useAppTheme } from '../../theme/theme'
import { useElevationStyles } from './useElevationStyles'
import type { PointSelection } from './usePointSelection'

const MAX_FRAME_HEIGHT = 230

interface Props {
    readonly detail: RoomDetail
    readonly wall: Wall
    readonly estimate: StudEstimate
    readonly width: number
    readonly selection: PointSelection
}

function useElevationLayout(
    detail: RoomDetail,
    wall: Wall,
    estimate: StudEstimate,
    width: number,
): ElevationLayout {
    const { formatLengthValue } = useFormatters()
    return computeElevationLayout(detail, {
        wall,
        estimate,
        width,
        maxFrameHeight: MAX_FRAME_HEIGHT,
        formatLengthValue,
    })
}

/** A wall seen from inside, with its points, possible studs and caution bands. */
export function WallElevation({
    detail,
    wall,
    estimate,
    width,
    selection,
}: Props): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const pathStyles = useElevationStyles()
    const layout = useElevationLayout(detail, wall, estimate, width)
    const row = layout.unknownHeightRow

    function handleTap(position: CanvasPosition): void {
        selection.selectMarker(findTappedMarker(layout.markers, position))
    }

    const tap = useTapGesture({
        testID: 'elevation-tap',
        maxDistance: TOUCH_RADIUS,
        onActivate: ({ x, y }) => {
            'worklet'
            scheduleOnRN(handleTap, { x, y })
        },
    })

    return (
        <GestureDetector gesture={tap} touchAction="pan-y">
            <View collapsable={false}>
                <Svg width={width} height={layout.height}>
                    <Rect {...layout.frame} fill={colors.surfaceContainer} />
                    <Path d={layout.studPath} {...pathStyles.stud} />
                    <Path d={layout.nextScanPath} {...pathStyles.scanNext} />
                    <Path d={layout.cautionPath} {...pathStyles.cautionBand} />
                    <Rect
                        {...layout.frame}
                        fill="none"
                        stroke={colors.onSurface}
                        strokeWidth={2}
                    />
                    <Path d={layout.tickPath} stroke={colors.outline} />
                    {layout.ticks.map(({ x, y, text }) => (
                        <CanvasText key={x} x={x} y={y}>
                            {text}
                        </CanvasText>
                    ))}
                    {row && (
                        <>
                            <CanvasText {...row.caption} textAnchor="start">
                                {t('map.walls.unknownHeight')}
                            </CanvasText>
                            <Rect
                                transform={`translate(${row.x} ${row.y})`}
                                width={row.width}
                                height={row.height}
                                rx={8}
                                fill={colors.surfaceContainer}
                            />
                        </>
                    )}
                    <MarkerLayer
                        markers={layout.markers}
                        selectedPoint={selection.selectedPoint}
                    />
                </Svg>
            </View>
        </GestureDetector>
    )
}
