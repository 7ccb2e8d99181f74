import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler'
import Svg, { Path, Rect } from 'react-native-svg'
import { scheduleOnRN } from 'react-native-worklets'
import { CanvasText } from '../../components/CanvasText'
import { MarkerLayer } from '../../components/MarkerLayer'
import type { CanvasPosition } from '../../domain/geometry/canvasLayout'
import type { ElevationLayout } from '../../domain/geometry/elevationLayout'
import {
    findTappedMarker,
    TOUCH_RADIUS,
} from '../../domain/geometry/markerLayout'
import { useAppTheme } from '../../theme/theme'
import { useElevationStyles } from './useElevationStyles'
import type { PointSelection } from './usePointSelection'

interface Props {
    readonly layout: ElevationLayout
    readonly width: number
    readonly selection: PointSelection
}

/** A wall seen from inside, with its points, possible studs and caution bands. */
export function WallElevation({ layout, width, selection }: Props): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const pathStyles = useElevationStyles()
    const row = layout.unknownHeightRow

    function selectTappedMarker(position: CanvasPosition): void {
        selection.selectMarker(findTappedMarker(layout.markers, position))
    }

    const tap = useTapGesture({
        testID: 'elevation-tap',
        maxDistance: TOUCH_RADIUS,
        onActivate: ({ x, y }) => {
            'worklet'
            scheduleOnRN(selectTappedMarker, { x, y })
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
