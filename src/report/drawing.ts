import type { CanvasPosition } from '../domain/geometry/canvasLayout'
import { LABEL_FONT_SIZE } from '../domain/geometry/dimensionLayout'
import {
    BADGE_OFFSET,
    BADGE_RADIUS,
    BOLT_PATH,
    MARKER_RADIUS,
    type Marker,
} from '../domain/geometry/markerLayout'
import { getBand, type Band } from '../domain/signal/strength'
import { SIGNAL_COLORS } from '../theme/signalColors'
import { html, type Markup } from './html'
import type { Block } from './pagination'
import { PAGE_WIDTH_PX } from './paper'
import { COLORS } from './styles'

/** Layouts are sized for a finger. Print needs less, so they are computed larger and scaled down. */
const DRAWING_SCALE = 0.88
export const DRAWING_WIDTH = PAGE_WIDTH_PX / DRAWING_SCALE
export const ICON_SIZE_PX = 20
const LEGEND_HEIGHT_PX = 28

/** The signal red and green print as the same grey, so the bands are filled white, light and dark. */
const DOT_COLORS: Record<Band, { fill: string; text: string }> = {
    low: { fill: 'white', text: COLORS.signalText.low },
    medium: {
        fill: SIGNAL_COLORS.dark.signal.medium,
        text: COLORS.onSignal.medium,
    },
    strong: { fill: COLORS.signal.strong, text: COLORS.onSignal.strong },
}

export const BOLT_BADGE = html`
    <circle r="${BADGE_RADIUS}" fill="${COLORS.signal.wire}" stroke="white" />
    <path d="${BOLT_PATH}" fill="${COLORS.onSignal.wire}" />
`

export function translateShape(
    { x, y }: CanvasPosition,
    shape: Markup,
): Markup {
    return html`<g transform="translate(${x} ${y})">${shape}</g>`
}

/** Draws `text` with its centre line through `x`, `y`. */
export function drawLabel(
    {
        x,
        y,
        text,
        rotationDeg = 0,
    }: CanvasPosition & { text: string; rotationDeg?: number },
    anchor: 'start' | 'middle' | 'end' = 'middle',
): Markup {
    return html`<text
        transform="translate(${x} ${y}) rotate(${rotationDeg})"
        dy="0.35em"
        text-anchor="${anchor}"
        font-size="${LABEL_FONT_SIZE}"
        >${text}</text
    >`
}

function drawDigits(text: string, fontSize: number, color: string): Markup {
    return html`<text
        dy="0.35em"
        text-anchor="middle"
        font-weight="bold"
        font-size="${fontSize}"
        fill="${color}"
        >${text}</text
    >`
}

export function drawDot(band: Band, text = ''): Markup {
    const colors = DOT_COLORS[band]
    return html`
        <circle r="${MARKER_RADIUS + 1}" fill="white" />
        <circle
            r="${MARKER_RADIUS - 1}"
            fill="${colors.fill}"
            stroke="${COLORS.signal[band]}"
            stroke-width="2"
        />
        ${drawDigits(text, text.length > 2 ? 9.5 : 12, colors.text)}
    `
}

export function drawCountBadge(count: number): Markup {
    const text = `+${count}`
    return html`
        <ellipse
            rx="${2.5 * text.length + 3}"
            ry="${BADGE_RADIUS - 1}"
            fill="white"
            stroke="${COLORS.outline}"
        />
        ${drawDigits(text, 8.5, COLORS.onSurface)}
    `
}

export function drawMarker(marker: Marker): Markup {
    const [{ strength, pointNumber }, ...otherPoints] = marker.points
    const shapes = [drawDot(getBand(strength), String(pointNumber))]
    if (marker.pulsing) {
        shapes.push(
            translateShape({ x: BADGE_OFFSET, y: -BADGE_OFFSET }, BOLT_BADGE),
        )
    }
    if (otherPoints.length > 0) {
        shapes.push(
            translateShape(
                { x: BADGE_OFFSET, y: BADGE_OFFSET },
                drawCountBadge(otherPoints.length),
            ),
        )
    }
    return translateShape(marker, html`${shapes}`)
}

/** Shows `shape`, which is centred on the origin and no larger than a marker, beside text. */
export function renderIcon(shape: Markup): Markup {
    return html`<svg
        width="${ICON_SIZE_PX}"
        height="${ICON_SIZE_PX}"
        viewBox="-13 -13 26 26"
    >
        ${shape}
    </svg>`
}

export function renderLabelledIcon(shape: Markup, label: string): Markup {
    return html`<div class="labelled-icon">${renderIcon(shape)}${label}</div>`
}

/** Returns a page-wide block for `shapes`, which were laid out at `DRAWING_WIDTH` by `height`. */
export function createDrawingBlock(height: number, shapes: Markup): Block {
    const heightPx = Math.ceil(height * DRAWING_SCALE)
    return {
        heightPx,
        markup: html`<svg
            width="${PAGE_WIDTH_PX}"
            height="${heightPx}"
            viewBox="0 0 ${DRAWING_WIDTH} ${height}"
            overflow="visible"
        >
            ${shapes}
        </svg>`,
    }
}

export function createLegendBlock(entries: (Markup | null)[]): Block {
    return {
        heightPx: LEGEND_HEIGHT_PX,
        markup: html`<div
            class="legend muted"
            style="height: ${LEGEND_HEIGHT_PX}px"
        >
            ${entries}
        </div>`,
    }
}
