import {
    computePlanLayout,
    NORTH_ARROW_PATH,
    type PlanLayout,
} from '../domain/geometry/planLayout'
import { computeWalls } from '../domain/geometry/walls'
import type { RoomDetail } from '../domain/room'
import {
    BOLT_BADGE,
    createDrawingBlock,
    createLegendBlock,
    drawCountBadge,
    drawDot,
    DRAWING_WIDTH,
    drawLabel,
    drawMarker,
    renderLabelledIcon,
    translateShape,
} from './drawing'
import { html, type Markup } from './html'
import type { Localization } from './localization'
import { joinBlocks, type Block, type Section } from './pagination'
import { COLORS } from './styles'
import { createTextBlocks } from './textBlocks'

const PLAN_HEIGHT = 456
const TOP_GAP_PX = 16

function drawPlan(layout: PlanLayout, northLetter: string): Markup {
    const { outlinePath, gridPath, scaleBar, northArrow } = layout
    return html`
        <clipPath id="outline"><path d="${outlinePath}" /></clipPath>
        <path
            d="${outlinePath}"
            fill="${COLORS.primaryContainer}"
            fill-opacity="0.4"
        />
        <path
            d="${gridPath}"
            clip-path="url(#outline)"
            stroke="${COLORS.outlineVariant}"
            stroke-width="0.5"
        />
        <path
            d="${outlinePath}"
            fill="none"
            stroke="${COLORS.onSurface}"
            stroke-width="5"
            stroke-linejoin="round"
        />
        ${layout.labels.map((label) => drawLabel(label))}
        <path d="${scaleBar.path}" fill="none" stroke="${COLORS.onSurface}" />
        ${drawLabel(scaleBar, 'start')}
        ${translateShape(northArrow, html`<path d="${NORTH_ARROW_PATH}" fill="${COLORS.primary}" />`)}
        ${drawLabel({ ...northArrow, text: northLetter })}
        ${layout.markers.map(drawMarker)}
    `
}

function createPlanLegend({ markers }: PlanLayout, { t }: Localization): Block {
    const hasMergedPoints = markers.some(({ points }) => points.length > 1)
    return createLegendBlock([
        ...(['low', 'medium', 'strong'] as const).map((band) =>
            renderLabelledIcon(drawDot(band), t(`scan.bands.${band}`)),
        ),
        renderLabelledIcon(BOLT_BADGE, t('report.poweredLine')),
        hasMergedPoints
            ? renderLabelledIcon(drawCountBadge(1), t('report.mergedPoints'))
            : null,
    ])
}

/** Returns what the drawing cannot show: the origin of approximate lengths, and labels that did not fit. */
function listPlanRemarks(
    { room, corners }: RoomDetail,
    { labels }: PlanLayout,
    { t, formatters: { formatWallLabel, formatLength } }: Localization,
): string[] {
    const unlabelledWalls = computeWalls(corners)
        .filter(
            (wall) => !labels.some(({ wallLabel }) => wallLabel === wall.label),
        )
        .map(
            (wall) =>
                `${formatWallLabel(wall.label)}: ${formatLength(wall.lengthCm, room)}`,
        )
    const remarks: string[] = room.isApproximate ? [t('report.walkedRoom')] : []
    if (unlabelledWalls.length > 0) {
        remarks.push(
            t('report.unlabelledWalls', { walls: unlabelledWalls.join(' · ') }),
        )
    }
    return remarks
}

/** Returns the dimensioned floor plan with its legend. */
export function createPlanSection(
    detail: RoomDetail,
    localization: Localization,
): Section {
    const { t, formatters, units } = localization
    const layout = computePlanLayout(detail, {
        size: { width: DRAWING_WIDTH, height: PLAN_HEIGHT },
        units,
        formatWallLabel: formatters.formatWallLabel,
        formatLength: formatters.formatLength,
    })
    const figure = joinBlocks([
        createDrawingBlock(PLAN_HEIGHT, drawPlan(layout, t('map.northLetter'))),
        createPlanLegend(layout, localization),
    ])
    const remarks = listPlanRemarks(detail, layout, localization)

    return {
        blocks: [figure, ...createTextBlocks(remarks.join('\n'))],
        headerHeightPx: TOP_GAP_PX,
        render: (content) =>
            html`<div style="padding-top: ${TOP_GAP_PX}px">${content}</div>`,
    }
}
