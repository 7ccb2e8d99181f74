import { sort } from 'd3-array'
import { LABEL_FONT_SIZE } from '../domain/geometry/dimensionLayout'
import type { ElevationLayout } from '../domain/geometry/elevationLayout'
import { isPositionApproximate } from '../domain/room'
import { drawLabel } from './drawing'
import { html, type Markup } from './html'
import type { Localization } from './localization'
import { COLORS } from './styles'

/** The space that the axis needs to the left of an elevation. */
export const HEIGHT_AXIS_WIDTH = 44
/** Exceeds the radius of a marker on the wall's left edge. */
const LABEL_OFFSET = 16

/**
 * Labels the markers' heights above the floor. Where labels would overlap, one is kept, preferably a
 * pulsing marker's, and it is marked approximate if the heights differ.
 */
export function drawHeightAxis(
    { frame, markers }: ElevationLayout,
    { formatters }: Localization,
): Markup[] {
    const ticks: { y: number; text: string }[] = []
    for (const { y, points } of sort(markers, ({ pulsing }) => !pulsing)) {
        const [{ heightCm }] = points
        const isOverlapping = (other: { y: number }): boolean =>
            Math.abs(other.y - y) <= LABEL_FONT_SIZE
        if (heightCm !== null && !ticks.some(isOverlapping)) {
            const isApproximate = markers
                .filter(isOverlapping)
                .flatMap((marker) => marker.points)
                .some(
                    (point) =>
                        point.heightCm !== heightCm ||
                        isPositionApproximate(point),
                )
            const value = formatters.formatLengthValue(heightCm, {
                isApproximate,
            })
            ticks.push({ y, text: isApproximate ? `≈${value}` : value })
        }
    }
    return ticks.map(
        (tick) => html`
            <path
                d="M${frame.x - 4},${tick.y}h-8"
                stroke="${COLORS.onSurface}"
            />
            ${drawLabel({ ...tick, x: frame.x - LABEL_OFFSET }, 'end')}
        `,
    )
}
