import { computeAreaCm2 } from '../domain/geometry/plan'
import type { RoomDetail } from '../domain/room'
import { html, type Markup } from './html'
import type { Localization } from './localization'
import { joinBlocks, type Block } from './pagination'
import { createTextBlocks } from './textBlocks'

export const FOOTER_HEIGHT_PX = 50

/** The width beside the app's name. */
const TITLE_WIDTH_PX = 560
const TITLE_FONT_SIZES_PX = [24, 16, 11]
const MAX_TITLE_HEIGHT_PX = 50
const SUBTITLE_HEIGHT_PX = 28

/** Sets `roomName` in the largest font size at which it fits, or else in the smallest. */
function createTitleBlock(roomName: string): Block {
    const blocks = TITLE_FONT_SIZES_PX.map((fontSizePx) =>
        joinBlocks(
            createTextBlocks(roomName, {
                widthPx: TITLE_WIDTH_PX,
                fontSizePx,
                isBold: true,
            }),
        ),
    )
    return (
        blocks.find(({ heightPx }) => heightPx <= MAX_TITLE_HEIGHT_PX) ??
        blocks[blocks.length - 1]
    )
}

export function createHeaderBlock(
    { room, corners, points }: RoomDetail,
    date: Date,
    { t, formatters }: Localization,
): Block {
    const title = createTitleBlock(room.name.replace(/\s+/g, ' '))
    const subtitle = [
        t('report.documentTitle'),
        formatters.formatDate(date),
        formatters.formatArea(computeAreaCm2(corners), room),
        t('rooms.pointCount', { count: points.length }),
    ].join(' · ')
    const heightPx = title.heightPx + SUBTITLE_HEIGHT_PX

    return {
        heightPx,
        markup: html`<header style="height: ${heightPx}px">
            <div>
                <h1>${title.markup}</h1>
                <div class="muted">${subtitle}</div>
            </div>
            <div class="brand">Wallgauss</div>
        </header>`,
    }
}

export function renderFooter(
    pageNumber: number,
    pageCount: number,
    { t }: Localization,
): Markup {
    return html`<footer style="height: ${FOOTER_HEIGHT_PX}px">
        <div>
            <b>${t('report.unmarkedAreas')}</b>
            <p class="disclaimer">${t('report.disclaimer')}</p>
        </div>
        <div class="muted">
            ${t('report.pageNumber', { pageNumber, pageCount })}
        </div>
    </footer>`
}
