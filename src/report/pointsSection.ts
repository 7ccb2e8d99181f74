import { rollup } from 'd3-array'
import { findWallOffset } from '../domain/geometry/pointLocation'
import { computeWalls, type Wall } from '../domain/geometry/walls'
import {
    isPositionApproximate,
    type RoomDetail,
    type ScanPoint,
} from '../domain/room'
import type { ScanMode } from '../domain/settings'
import { getBand, type Band } from '../domain/signal/strength'
import { BOLT_BADGE, ICON_SIZE_PX, renderLabelledIcon } from './drawing'
import { html, type Markup } from './html'
import type { Localization } from './localization'
import { joinBlocks, type Block, type Section } from './pagination'
import { COLORS } from './styles'
import { createTextBlocks, createTitledSection } from './textBlocks'

const ROW_HEIGHT_PX = 24
const DETAIL_TEXT_OPTIONS = { widthPx: 610, fontSizePx: 10.5 }
const DETAIL_GAP_PX = 4
const COLUMNS = [
    { name: 'number', widthPx: 40 },
    { name: 'wall', widthPx: 70 },
    { name: 'offset', widthPx: 102 },
    { name: 'height', widthPx: 90 },
    { name: 'strength', widthPx: 84 },
    { name: 'change', widthPx: 74 },
    { name: 'mode', widthPx: 62 },
    { name: 'time', widthPx: 138 },
] as const

/** What all rows share, so that each label is translated once. */
interface TableContext extends Localization {
    walls: Wall[]
    wallLabels: Map<string | null, string>
    bandLabels: Record<Band, string>
    modeLabels: Record<ScanMode, string>
}

function createPointRow(
    point: ScanPoint,
    { walls, wallLabels, formatters, bandLabels, modeLabels }: TableContext,
): Block {
    const wallOffset = findWallOffset(walls, point)
    const band = getBand(point.strength)
    const isApproximate = isPositionApproximate(point)
    const formatDistance = (distanceCm: number | null): string =>
        distanceCm === null
            ? '–'
            : formatters.formatLength(distanceCm, { isApproximate })

    return {
        heightPx: ROW_HEIGHT_PX,
        markup: html`<tr class="point-row" style="height: ${ROW_HEIGHT_PX}px">
            <td><b>${point.pointNumber}</b></td>
            <td>${wallLabels.get(point.wallLabel) ?? null}</td>
            <td>${formatDistance(wallOffset?.offsetCm ?? null)}</td>
            <td>${formatDistance(point.heightCm)}</td>
            <td style="color: ${COLORS.signalText[band]}">
                <b>${point.strength}</b> ${bandLabels[band]}
            </td>
            <td>${formatters.formatMicrotesla(point.deltaUt)}</td>
            <td>${modeLabels[point.mode]}</td>
            <td>${formatters.formatDateTime(point.createdAt)}</td>
        </tr>`,
    }
}

/** Returns a row that shows `content` below a point's figures. */
function createDetailRow(content: Block, color: string): Block {
    const heightPx = content.heightPx + DETAIL_GAP_PX
    return {
        heightPx,
        markup: html`<tr
            class="detail-row"
            style="height: ${heightPx}px; color: ${color}"
        >
            <td></td>
            <td colspan="${COLUMNS.length - 1}">${content.markup}</td>
        </tr>`,
    }
}

function createPoweredLineRow({ t }: Localization): Block {
    const label = renderLabelledIcon(BOLT_BADGE, t('report.poweredLine'))
    return createDetailRow(
        { heightPx: ICON_SIZE_PX, markup: html`<b>${label}</b>` },
        COLORS.signalText.wire,
    )
}

function createCameraRow({ t }: Localization): Block {
    const text = createTextBlocks(
        t('report.cameraPosition'),
        DETAIL_TEXT_OPTIONS,
    )
    return createDetailRow(joinBlocks(text), COLORS.onSurfaceVariant)
}

/** The figures, the warnings and the start of the note stay on one page. */
function createPointBlocks(point: ScanPoint, context: TableContext): Block[] {
    const noteRows = createTextBlocks(point.note, DETAIL_TEXT_OPTIONS).map(
        (block) => createDetailRow(block, COLORS.onSurfaceVariant),
    )
    const firstBlock = joinBlocks([
        createPointRow(point, context),
        ...(point.pulsing ? [createPoweredLineRow(context)] : []),
        ...(point.positionSource === 'camera'
            ? [createCameraRow(context)]
            : []),
        ...noteRows.slice(0, 1),
    ])
    return [firstBlock, ...noteRows.slice(1)]
}

function renderHeaderCells({ t }: Localization): Markup[] {
    return COLUMNS.map(({ name, widthPx }) => {
        const title = t(`report.columns.${name}`)
        return html`<th style="width: ${widthPx}px">${title}</th>`
    })
}

function renderTable(headerCells: Markup[], rows: Markup[]): Markup {
    return html`<table>
        <thead>
            <tr style="height: ${ROW_HEIGHT_PX}px">
                ${headerCells}
            </tr>
        </thead>
        <tbody>
            ${rows}
        </tbody>
    </table>`
}

/** Returns the table of points, whose header repeats on each page. */
export function createPointsSection(
    { corners, points }: RoomDetail,
    localization: Localization,
): Section {
    const { t, formatters } = localization
    if (points.length === 0) {
        return createTitledSection(
            t('report.points'),
            createTextBlocks(t('report.noPoints')),
        )
    }
    const context = {
        ...localization,
        walls: computeWalls(corners),
        wallLabels: rollup(
            points,
            ([{ wallLabel }]) => formatters.formatWallLabel(wallLabel),
            ({ wallLabel }) => wallLabel,
        ),
        bandLabels: t('scan.bands', { returnObjects: true }),
        modeLabels: t('scan.modes', { returnObjects: true }),
    }
    const section = createTitledSection(
        t('report.points'),
        points.flatMap((point) => createPointBlocks(point, context)),
        t('report.pointsCaption'),
    )
    const headerCells = renderHeaderCells(localization)
    return {
        blocks: section.blocks,
        headerHeightPx: section.headerHeightPx + ROW_HEIGHT_PX,
        render: (rows) => section.render([renderTable(headerCells, rows)]),
    }
}
