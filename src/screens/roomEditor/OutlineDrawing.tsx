import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Path, type PathProps } from 'react-native-svg'
import { CanvasText } from '../../components/CanvasText'
import {
    createPolygonPath,
    createPolylinePath,
    fitPlan,
    projectPosition,
} from '../../domain/geometry/canvasLayout'
import { computeDimensionLabels } from '../../domain/geometry/dimensionLayout'
import type { Wall } from '../../domain/geometry/walls'
import { useFormatters } from '../../hooks/useFormatters'
import { useLayoutSize } from '../../hooks/useLayoutSize'
import { useAppTheme } from '../../theme/theme'
import type { DraftEvaluation, FieldId } from './evaluateDraft'

/** The space around the outline for the wall labels. */
const PADDING = 26

interface Props {
    readonly evaluation: DraftEvaluation
    readonly activeFieldId: FieldId | null
}

/** Draws the outline. Estimated walls are dashed; the edited wall or corner and invalid walls are highlighted. */
export function OutlineDrawing({
    evaluation,
    activeFieldId,
}: Props): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const { formatWallLabel } = useFormatters()
    const { width, height, onLayout } = useLayoutSize()
    const { corners, walls, estimatedWallIndices, invalidWallIndices } =
        evaluation
    const projection = fitPlan(corners, { width, height }, PADDING)
    const labels = computeDimensionLabels({
        walls,
        markers: [],
        projection,
        size: { width, height },
        formatTexts: (wall) => [formatWallLabel(wall.label)],
    })
    const activeCorner = walls.find(
        ({ start }) => activeFieldId === `angle:${start.id}`,
    )?.end
    const activeCornerPosition =
        activeCorner && projectPosition(projection, activeCorner)

    function getWallStroke(wall: Wall): PathProps {
        if (invalidWallIndices.includes(wall.index)) {
            return { stroke: colors.error, strokeWidth: 4 }
        }
        if (activeFieldId === `length:${wall.start.id}`) {
            return { stroke: colors.primary, strokeWidth: 6 }
        }
        if (estimatedWallIndices.includes(wall.index)) {
            return { stroke: colors.outline, strokeWidth: 2 }
        }
        return { stroke: colors.onSurface, strokeWidth: 3 }
    }

    return (
        <View
            accessible
            role="img"
            aria-label={t('editor.preview')}
            onLayout={onLayout}
            style={styles.container}
        >
            <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
                <Path
                    d={createPolygonPath(projection, corners)}
                    fill={colors.primaryContainer}
                    fillOpacity={0.6}
                />
                {walls.map((wall) => (
                    <Path
                        key={wall.start.id}
                        d={createPolylinePath(projection, [
                            wall.start,
                            wall.end,
                        ])}
                        strokeLinecap="round"
                        strokeDasharray={
                            estimatedWallIndices.includes(wall.index)
                                ? [4, 8]
                                : undefined
                        }
                        {...getWallStroke(wall)}
                    />
                ))}
                {activeCornerPosition && (
                    <Circle
                        cx={activeCornerPosition.x}
                        cy={activeCornerPosition.y}
                        r={7}
                        fill={colors.primary}
                        stroke={colors.surfaceContainer}
                        strokeWidth={2}
                    />
                )}
                {labels.map(({ wallLabel, text, ...position }) => (
                    <CanvasText key={wallLabel} {...position}>
                        {text}
                    </CanvasText>
                ))}
            </Svg>
        </View>
    )
}

const styles = StyleSheet.create({
    container: { flex: 3 },
})
