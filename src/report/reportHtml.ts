import type { RoomDetail } from '../domain/room'
import type { PaperSize } from '../services/printer'
import { html } from './html'
import type { Localization } from './localization'
import { createHeaderBlock, FOOTER_HEIGHT_PX, renderFooter } from './pageFrame'
import { joinBlocks, paginateSections, type Section } from './pagination'
import { computePageHeightPx } from './paper'
import { createPhotosSection, type ReportPhoto } from './photosSection'
import { createPlanSection } from './planSection'
import { createPointsSection } from './pointsSection'
import { createStyleSheet } from './styles'
import { createTextBlocks, createTitledSection } from './textBlocks'
import { createWallSections } from './wallSections'

const FOOTER_GAP_PX = 8

interface ReportOptions {
    date: Date
    paperSize: PaperSize
    photos: ReportPhoto[]
    localization: Localization
}

function createMethodSection({ t }: Localization): Section {
    const block = joinBlocks(createTextBlocks(t('report.method')))
    return createTitledSection(t('report.methodTitle'), [block])
}

function createSections(
    detail: RoomDetail,
    { photos, localization }: ReportOptions,
): Section[] {
    return [
        createPlanSection(detail, localization),
        createTitledSection(
            localization.t('report.notes'),
            createTextBlocks(detail.room.notes),
        ),
        createPointsSection(detail, localization),
        ...createWallSections(detail, localization),
        createMethodSection(localization),
        createPhotosSection(detail.points, photos, localization),
    ]
}

/**
 * Builds a room's report as a self-contained HTML document with one block per printed page.
 * Each block has its own header and disclaimer, because WebKit repeats neither fixed elements nor
 * table headers.
 */
export function buildReportHtml(
    detail: RoomDetail,
    options: ReportOptions,
): string {
    const { date, paperSize, localization } = options
    const header = createHeaderBlock(detail, date, localization)
    const bodyHeightPx =
        computePageHeightPx(paperSize) - header.heightPx - FOOTER_HEIGHT_PX
    const bodies = paginateSections(
        createSections(detail, options),
        bodyHeightPx - FOOTER_GAP_PX,
    )
    const pages = bodies.map(
        (body, index) =>
            html`<div class="page">
                ${header.markup}
                <main style="height: ${bodyHeightPx}px">${body}</main>
                ${renderFooter(index + 1, bodies.length, localization)}
            </div>`,
    )

    return html`<!doctype html>
        <html>
            <head>
                <meta charset="utf-8" />
                <meta
                    http-equiv="Content-Security-Policy"
                    content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
                />
                <title>${detail.room.name}</title>
                <style>
                    ${createStyleSheet(paperSize)}
                </style>
            </head>
            <body>
                ${pages}
            </body>
        </html>`.source
}
