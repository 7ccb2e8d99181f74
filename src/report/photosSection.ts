import { group, range } from 'd3-array'
import { computeMarkers, type Marker } from '../domain/geometry/markerLayout'
import type { ScanPoint } from '../domain/room'
import { getBand } from '../domain/signal/strength'
import type { ImageFile } from '../services/images'
import { drawMarker } from './drawing'
import { html, type Markup } from './html'
import type { Localization } from './localization'
import type { Block, Section } from './pagination'
import { COLORS } from './styles'
import { createTitledSection } from './textBlocks'

const PHOTOS_PER_ROW = 2
const MAX_PHOTO_WIDTH_PX = 316
/** Two rows fit on a Letter page. */
const MAX_PHOTO_HEIGHT_PX = 316
const MISSING_PHOTO_HEIGHT_PX = 120
const CAPTION_HEIGHT_PX = 34
const HALO_RADIUS_PX = 22

export interface ReportPhoto {
    /** The `snapshotUri` of the points on the photo. */
    snapshotUri: string
    /** Has a `data:` URI, because the printer loads no files. Null if the photo cannot be read. */
    image: ImageFile | null
}

function drawHalo({ x, y, points }: Marker): Markup {
    const color = COLORS.signal[getBand(points[0].strength)]
    return html`<circle
        cx="${x}"
        cy="${y}"
        r="${HALO_RADIUS_PX}"
        fill="${color}"
        fill-opacity="0.3"
    />`
}

function createPhotoBlock(image: ImageFile, points: ScanPoint[]): Block {
    const scale = Math.min(
        MAX_PHOTO_WIDTH_PX / image.width,
        MAX_PHOTO_HEIGHT_PX / image.height,
    )
    const width = Math.round(image.width * scale)
    const height = Math.round(image.height * scale)
    const markers = computeMarkers(points, ({ screenX, screenY }) => ({
        x: (screenX ?? 0) * width,
        y: (screenY ?? 0) * height,
    }))
    return {
        heightPx: height,
        markup: html`
            <img src="${image.uri}" width="${width}" height="${height}" />
            <svg width="${width}" height="${height}">
                ${markers.map(drawHalo)}${markers.map(drawMarker)}
            </svg>
        `,
    }
}

function createMissingPhotoBlock(text: string): Block {
    return {
        heightPx: MISSING_PHOTO_HEIGHT_PX,
        markup: html`<div
            class="missing-photo muted"
            style="height: ${MISSING_PHOTO_HEIGHT_PX}px"
        >
            ${text}
        </div>`,
    }
}

function createFigure(
    image: ImageFile | null,
    points: ScanPoint[],
    { t, formatters }: Localization,
): Block {
    const photo = image
        ? createPhotoBlock(image, points)
        : createMissingPhotoBlock(t('report.missingPhoto'))
    const { wallLabel, createdAt } = points[0]
    return {
        heightPx: photo.heightPx + CAPTION_HEIGHT_PX,
        markup: html`<figure style="width: ${MAX_PHOTO_WIDTH_PX}px">
            ${photo.markup}
            <figcaption>
                ${formatters.formatWallName(wallLabel)} ·
                ${formatters.formatDateTime(createdAt)}
            </figcaption>
        </figure>`,
    }
}

function createPhotoRow(figures: Block[]): Block {
    const heightPx = Math.max(...figures.map((figure) => figure.heightPx))
    return {
        heightPx,
        markup: html`<div class="photo-row" style="height: ${heightPx}px">
            ${figures.map((figure) => figure.markup)}
        </div>`,
    }
}

/** Returns the photos with their points' numbers on them. Without photos the section prints nothing. */
export function createPhotosSection(
    points: ScanPoint[],
    photos: ReportPhoto[],
    localization: Localization,
): Section {
    const pointsBySnapshot = group(points, (point) => point.snapshotUri)
    const figures = photos.flatMap(({ snapshotUri, image }) => {
        const photoPoints = pointsBySnapshot.get(snapshotUri)
        return photoPoints
            ? [createFigure(image, photoPoints, localization)]
            : []
    })
    const rows = range(0, figures.length, PHOTOS_PER_ROW).map((startIndex) =>
        createPhotoRow(figures.slice(startIndex, startIndex + PHOTOS_PER_ROW)),
    )
    return createTitledSection(localization.t('report.photos'), rows)
}
