import type { ReactNode } from 'react'
import { Circle, G, Rect } from 'react-native-svg'
import { estimateTextWidth } from '../domain/geometry/canvasLayout'
import {
    BADGE_OFFSET,
    BADGE_RADIUS,
    MARKER_RADIUS,
} from '../domain/geometry/markerLayout'
import { getBand } from '../domain/signal/strength'
import { useAppTheme } from '../theme/theme'
import { BoltBadge } from './BoltBadge'
import { CanvasText } from './CanvasText'

const HALO_RADIUS = 21
const COUNT_FONT_SIZE = 9

export interface PointMarkerProps {
    readonly x: number
    readonly y: number
    readonly text: string
    readonly strength: number
    readonly pulsing: boolean
    /** The number of further points that the marker stands for. */
    readonly overlapCount?: number
    readonly isSelected?: boolean
}

/** A numbered dot inside an `Svg`. */
export function PointMarker({
    x,
    y,
    text,
    strength,
    pulsing,
    overlapCount = 0,
    isSelected,
}: PointMarkerProps): ReactNode {
    const { colors, signal, onSignal } = useAppTheme()
    const band = getBand(strength)
    const outline = { stroke: colors.background, strokeWidth: 1.5 }
    const countText = `+${overlapCount}`
    const countWidth = estimateTextWidth(countText, COUNT_FONT_SIZE) + 9

    return (
        <G testID={`marker-${text}`} transform={`translate(${x} ${y})`}>
            {isSelected && (
                <Circle r={HALO_RADIUS} fill={signal[band]} fillOpacity={0.3} />
            )}
            <Circle r={MARKER_RADIUS} fill={signal[band]} {...outline} />
            <CanvasText
                isBold
                fontSize={text.length > 2 ? 9.5 : 12}
                fill={onSignal[band]}
            >
                {text}
            </CanvasText>
            {pulsing && <BoltBadge offset={BADGE_OFFSET} />}
            {overlapCount > 0 && (
                <G transform={`translate(${BADGE_OFFSET} ${BADGE_OFFSET})`}>
                    <Rect
                        transform={`translate(${-countWidth / 2} ${1 - BADGE_RADIUS})`}
                        width={countWidth}
                        height={2 * BADGE_RADIUS}
                        rx={BADGE_RADIUS}
                        fill={colors.inverseSurface}
                        {...outline}
                    />
                    <CanvasText
                        isBold
                        y={1}
                        fontSize={COUNT_FONT_SIZE}
                        fill={colors.inverseOnSurface}
                    >
                        {countText}
                    </CanvasText>
                </G>
            )}
        </G>
    )
}
