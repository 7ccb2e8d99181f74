import type { ReactNode } from 'react'
import { Circle, G, Path } from 'react-native-svg'
import { BADGE_RADIUS, BOLT_PATH } from '../domain/geometry/markerLayout'
import { useAppTheme } from '../theme/theme'

interface Props {
    /** The distance to the right of the origin and above it. */
    readonly offset: number
}

/** Marks a possible powered line inside an `Svg`. */
export function BoltBadge({ offset }: Props): ReactNode {
    const { colors, signal, onSignal } = useAppTheme()
    return (
        <G transform={`translate(${offset} ${-offset})`}>
            <Circle
                r={BADGE_RADIUS}
                fill={signal.wire}
                stroke={colors.background}
                strokeWidth={1.5}
            />
            <Path d={BOLT_PATH} fill={onSignal.wire} />
        </G>
    )
}
