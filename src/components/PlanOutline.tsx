import type { ReactNode } from 'react'
import { Path } from 'react-native-svg'
import type { PlanLayout } from '../domain/geometry/planLayout'
import { useAppTheme } from '../theme/theme'
import { CanvasText } from './CanvasText'

interface Props {
    readonly layout: PlanLayout
    readonly highlightedWallLabel?: string | null
}

/** The floor, grid, walls and dimensions of a plan, inside an `Svg`. */
export function PlanOutline({
    layout,
    highlightedWallLabel,
}: Props): ReactNode {
    const { colors } = useAppTheme()
    return (
        <>
            <Path
                d={layout.outlinePath}
                fill={colors.primaryContainer}
                fillOpacity={0.65}
            />
            {/* In the background colour, the grid shows only on the floor and needs no clip path. */}
            <Path d={layout.gridPath} stroke={colors.background} />
            <Path
                testID="room-outline"
                d={layout.outlinePath}
                fill="none"
                stroke={colors.onSurface}
                strokeWidth={5}
                strokeLinejoin="round"
            />
            {layout.labels.map(({ wallLabel, text, ...position }) => (
                <CanvasText
                    key={wallLabel}
                    isBold={wallLabel === highlightedWallLabel}
                    {...position}
                >
                    {text}
                </CanvasText>
            ))}
        </>
    )
}
