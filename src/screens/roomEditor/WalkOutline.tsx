import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, G, Path } from 'react-native-svg'
import { CanvasText } from '../../components/CanvasText'
import { NorthArrow } from '../../components/NorthArrow'
import {
    createPolygonPath,
    createPolylinePath,
    fitPlan,
    projectPosition,
} from '../../domain/geometry/canvasLayout'
import { computeBoundingBox } from '../../domain/geometry/plan'
import type { PlanPosition } from '../../domain/room'
import { useLayoutSize } from '../../hooks/useLayoutSize'
import { useAppTheme } from '../../theme/theme'

const MAX_PADDING = 40
const MIN_DRAWING_HEIGHT = 90
/** The view covers at least this distance, so that the first steps visibly lengthen the line. */
const MIN_EXTENT_CM = 300

interface Props {
    /** The marked corners, followed by the user's position once they have left the last one. */
    readonly positions: readonly PlanPosition[]
    readonly cornerCount: number
    readonly minHeight?: number
}

function computeMinExtent(positions: readonly PlanPosition[]): PlanPosition[] {
    const box = computeBoundingBox(positions)
    return [-MIN_EXTENT_CM, MIN_EXTENT_CM].map((offsetCm) => ({
        xCm: (box.minXCm + box.maxXCm + offsetCm) / 2,
        yCm: (box.minYCm + box.maxYCm + offsetCm) / 2,
    }))
}

/** Draws a walk with north up, in the free space of its column. The wall in progress is dotted. */
export function WalkOutline({
    positions,
    cornerCount,
    minHeight,
}: Props): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const { width, height, onLayout } = useLayoutSize()
    const projection = fitPlan(
        [...positions, ...computeMinExtent(positions)],
        { width, height },
        Math.min(MAX_PADDING, height / 5),
    )
    const canvasPositions = positions.map((position) =>
        projectPosition(projection, position),
    )
    const userPosition = canvasPositions[canvasPositions.length - 1]

    return (
        <View
            accessible
            role="img"
            aria-label={t('walking.outline', { cornerCount })}
            onLayout={onLayout}
            style={[styles.container, { minHeight }]}
        >
            {height >= MIN_DRAWING_HEIGHT && (
                <Svg
                    width={width}
                    height={height}
                    style={StyleSheet.absoluteFill}
                >
                    <NorthArrow x={width - 12} y={10} />
                    <Path
                        d={createPolygonPath(projection, positions)}
                        fill={colors.primaryContainer}
                        fillOpacity={0.6}
                    />
                    <G
                        fill="none"
                        strokeWidth={3}
                        strokeLinecap="round"
                        strokeLinejoin="round"
                    >
                        <Path
                            d={createPolylinePath(
                                projection,
                                positions.slice(0, cornerCount),
                            )}
                            stroke={colors.onSurface}
                        />
                        <Path
                            d={createPolylinePath(
                                projection,
                                positions.slice(cornerCount - 1),
                            )}
                            stroke={colors.primary}
                            strokeDasharray="1 7"
                        />
                    </G>
                    <Circle
                        cx={userPosition.x}
                        cy={userPosition.y}
                        r={18}
                        fill={colors.primary}
                        fillOpacity={0.2}
                    />
                    <Circle
                        cx={userPosition.x}
                        cy={userPosition.y}
                        r={7}
                        fill={colors.primary}
                    />
                    {canvasPositions
                        .slice(0, cornerCount)
                        .map(({ x, y }, index) => (
                            <G key={index} transform={`translate(${x} ${y})`}>
                                <Circle r={10} fill={colors.primary} />
                                <CanvasText isBold fill={colors.onPrimary}>
                                    {index + 1}
                                </CanvasText>
                            </G>
                        ))}
                </Svg>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    container: { flexGrow: 1 },
})
