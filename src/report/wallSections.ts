import type { CanvasRect } from '../domain/geometry/canvasLayout'
import {
    computeElevationLayout,
    type ElevationLayout,
} from '../domain/geometry/elevationLayout'
import { estimateStuds, type StudEstimate } from '../domain/geometry/studs'
import { computeWalls, type Wall } from '../domain/geometry/walls'
import type { RoomDetail } from '../domain/room'
import {
    BOLT_BADGE,
    createDrawingBlock,
    createLegendBlock,
    DRAWING_WIDTH,
    drawLabel,
    drawMarker,
    renderIcon,
    renderLabelledIcon,
    translateShape,
} from './drawing'
import { drawHeightAxis, HEIGHT_AXIS_WIDTH } from './heightAxis'
import { html, type Markup } from './html'
import type { Localization } from './localization'
import { joinBlocks, type Block, type Section } from './pagination'
import { describeStudEstimate, type StudFinding } from './studFindings'
import { COLORS } from './styles'
import { createTextBlocks, createTitledSection } from './textBlocks'

const MAX_FRAME_HEIGHT = 260
const FINDING_WIDTH_PX = 630
const FINDING_GAP_PX = 8

function drawStuds(path: string): Markup {
    return html`<path
        d="${path}"
        fill="${COLORS.primary}"
        fill-opacity="0.7"
    />`
}

function drawInferredStuds(path: string): Markup {
    return html`<path
        d="${path}"
        stroke="${COLORS.primary}"
        stroke-width="1.5"
        stroke-dasharray="6 4"
    />`
}

function drawCautionBands(path: string): Markup {
    const color = COLORS.signal.wire
    return html`<path
        d="${path}"
        fill="${color}"
        fill-opacity="0.16"
        stroke="${color}"
        stroke-dasharray="1 2.5"
    />`
}

const STUD_ICON = drawStuds('M-3,-12h6v24h-6Z')
const INFERRED_STUD_ICON = drawInferredStuds('M0,-13v26')
const CAUTION_BAND_ICON = drawCautionBands('M-11,-11h22v22h-22Z')

function drawRect(
    { x, y, width, height }: CanvasRect,
    fill: string,
    stroke = 'none',
): Markup {
    return html`<rect
        x="${x}"
        y="${y}"
        width="${width}"
        height="${height}"
        fill="${fill}"
        stroke="${stroke}"
        stroke-width="2.5"
    />`
}

function drawElevation(
    layout: ElevationLayout,
    localization: Localization,
): Markup {
    const { t } = localization
    const { frame, unknownHeightRow: row } = layout
    const rowShapes = row && [
        drawRect(row, COLORS.surfaceContainer),
        drawLabel(
            { ...row.caption, text: t('map.walls.unknownHeight') },
            'start',
        ),
    ]
    return html`${[
        drawRect(frame, COLORS.surface),
        drawCautionBands(layout.cautionPath),
        drawStuds(layout.studPath),
        drawInferredStuds(layout.nextScanPath),
        drawRect(frame, 'none', COLORS.onSurface),
        html`<path d="${layout.tickPath}" stroke="${COLORS.onSurface}" />`,
        layout.ticks.map((tick) => drawLabel(tick)),
        drawHeightAxis(layout, localization),
        rowShapes,
        layout.markers.map(drawMarker),
    ]}`
}

/** Returns a legend of the symbols that the wall shows, or no block if it shows none. */
function createLegendBlocks(
    { studs, nextScanOffsetsCm, cautionZones }: StudEstimate,
    { t }: Localization,
): Block[] {
    const entries = [
        { items: studs, icon: STUD_ICON, label: t('studs.legend.stud') },
        {
            items: nextScanOffsetsCm,
            icon: INFERRED_STUD_ICON,
            label: t('studs.legend.scanNext'),
        },
        {
            items: cautionZones,
            icon: CAUTION_BAND_ICON,
            label: t('studs.legend.cautionBand'),
        },
    ]
        .filter(({ items }) => items.length > 0)
        .map(({ icon, label }) => renderLabelledIcon(icon, label))
    return entries.length > 0 ? [createLegendBlock(entries)] : []
}

function createFindingBlock({ kind, title, description }: StudFinding): Block {
    const text = joinBlocks([
        ...createTextBlocks(title, { widthPx: FINDING_WIDTH_PX, isBold: true }),
        ...createTextBlocks(description, { widthPx: FINDING_WIDTH_PX }),
    ])
    return {
        heightPx: FINDING_GAP_PX + text.heightPx,
        markup: html`<div
            class="finding"
            style="padding-top: ${FINDING_GAP_PX}px"
        >
            ${renderIcon(kind === 'studs' ? STUD_ICON : BOLT_BADGE)}
            <div>${text.markup}</div>
        </div>`,
    }
}

function createWallSection(
    detail: RoomDetail,
    wall: Wall,
    localization: Localization,
): Section {
    const { t, formatters } = localization
    const { room, points } = detail
    const estimate = estimateStuds(wall, points)
    const layout = computeElevationLayout(detail, {
        wall,
        estimate,
        width: DRAWING_WIDTH - HEIGHT_AXIS_WIDTH,
        maxFrameHeight: MAX_FRAME_HEIGHT,
        formatLengthValue: formatters.formatLengthValue,
    })
    const figure = joinBlocks([
        createDrawingBlock(
            layout.height,
            translateShape(
                { x: HEIGHT_AXIS_WIDTH, y: 0 },
                drawElevation(layout, localization),
            ),
        ),
        ...createLegendBlocks(estimate, localization),
    ])
    const findings = describeStudEstimate(estimate, localization)
    const length = formatters.formatLength(wall.lengthCm, room)
    const size =
        room.ceilingHeightCm === null
            ? length
            : `${length} × ${formatters.formatLength(room.ceilingHeightCm)}`

    return createTitledSection(
        formatters.formatWallName(wall.label),
        [figure, ...findings.map(createFindingBlock)],
        t('report.wallCaption', { size, unit: formatters.lengthUnit }),
    )
}

/** Returns an elevation with its stud and cable findings for each wall that has points. */
export function createWallSections(
    detail: RoomDetail,
    localization: Localization,
): Section[] {
    const cornerIds = new Set(
        detail.points.map((point) => point.wallStartCornerId),
    )
    return computeWalls(detail.corners)
        .filter((wall) => cornerIds.has(wall.start.id))
        .map((wall) => createWallSection(detail, wall, localization))
}
