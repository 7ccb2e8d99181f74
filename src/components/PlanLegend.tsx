import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import type { CanvasSize } from '../domain/geometry/canvasLayout'
import type { PlanLayout } from '../domain/geometry/planLayout'
import { useAppTheme } from '../theme/theme'
import { CanvasText } from './CanvasText'
import { NorthArrow } from './NorthArrow'

const HEIGHT = 48

interface Props {
    readonly layout: PlanLayout
    readonly planSize: CanvasSize
}

/** The strip at the bottom of a plan with its scale bar and north arrow. */
export function PlanLegend({
    layout: { scaleBar, northArrow },
    planSize: { width, height },
}: Props): ReactNode {
    const { colors } = useAppTheme()
    return (
        <View aria-hidden style={styles.legend}>
            <Svg
                width={width}
                height={HEIGHT}
                viewBox={`0 ${height - HEIGHT} ${width} ${HEIGHT}`}
            >
                <Path
                    d={scaleBar.path}
                    fill="none"
                    stroke={colors.onSurfaceVariant}
                    strokeWidth={1.5}
                />
                <CanvasText x={scaleBar.x} y={scaleBar.y} textAnchor="start">
                    {scaleBar.text}
                </CanvasText>
                <NorthArrow {...northArrow} />
            </Svg>
        </View>
    )
}

const styles = StyleSheet.create({
    legend: { pointerEvents: 'none' },
})
