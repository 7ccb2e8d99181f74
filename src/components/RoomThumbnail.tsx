import { sort } from 'd3-array'
import type { ReactNode } from 'react'
import Svg, { Circle, Path, Rect } from 'react-native-svg'
import {
    createPolygonPath,
    fitPlan,
    projectPosition,
} from '../domain/geometry/canvasLayout'
import type { PlanPosition, ThumbnailPoint } from '../domain/room'
import { getBand } from '../domain/signal/strength'
import { useAppTheme } from '../theme/theme'

interface Props {
    readonly corners: readonly PlanPosition[]
    readonly points: readonly ThumbnailPoint[]
    readonly size: number
}

/** A decorative tile with a room's outline and points. */
export function RoomThumbnail({ corners, points, size }: Props): ReactNode {
    const { colors, signal } = useAppTheme()
    const projection = fitPlan(corners, { width: size, height: size }, size / 6)

    return (
        <Svg aria-hidden width={size} height={size}>
            <Rect
                width={size}
                height={size}
                rx={size / 5}
                fill={colors.surfaceContainerHighest}
            />
            <Path
                d={createPolygonPath(projection, corners)}
                fill={colors.primaryContainer}
                stroke={colors.primary}
                strokeWidth={2}
                strokeLinejoin="round"
            />
            {sort(points, ({ strength }) => strength).map((point) => {
                const { x, y } = projectPosition(projection, point)
                return (
                    <Circle
                        key={point.id}
                        cx={x}
                        cy={y}
                        r={size / 17}
                        fill={
                            signal[
                                point.pulsing ? 'wire' : getBand(point.strength)
                            ]
                        }
                        stroke={colors.surfaceContainerHighest}
                    />
                )
            })}
        </Svg>
    )
}
