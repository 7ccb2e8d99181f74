import { group, range } from 'd3-array'
import type { CanvasPosition } from '../domain/geometry/canvasLayout'
import { computeMarkers } from '../domain/geometry/markerLayout'
import type { ScanPoint } from '../domain/room'
import { getBand } from '../domain/signal/strength'
import { fitSize } from '../domain/snapshotCrop'
import type { ImageFile } from '../services/images'
import { drawMarker, translateShape } from './drawing'
import { html, type Markup } from './html'
import type { Localization } from './localization'
import type { Block, Section } from './pagination'
import { COLORS } from './styles'
import { createTitledSection } from './textBlocks'

const PHOTOS_PER_ROW = 2
const MAX_PHOTO_WIDTH_PX = 316
/** Two rows fit on a Letter page. */
const MAX_PHOTO_HEIGHT_PX = 330
const MAX_SINGLE_ROW_HEIGHT_PX = 500
const MISSING_PHOTO_HEIGHT_PX = 120
const CAPTION_HEIGHT_PX = 34
/** Keeps the markers of adjacent studs apart on the photo of a whole wall. */
const MARKER_SCALE = 0.75
const HALO_RADIUS = 24

export interface ReportPhoto {
    /** The `snapshotUri` of the points on the photo. */
    snapshotUri: string
    /** Has a `data:` URI, because the printer loads no files. Null if the photo cannot be read. */
    image: ImageFile | null
}

/** Marks a point's own position, also if its number merges into a neighbour's marker. */
function drawHalo({ strength }: ScanPoint): Markup {
    const color = COLORS.signal[getBand(strength)]
    return html`
        <circle r="${HALO_RADIUS}" fill="${color}" fill-opacity="0.3" />
        <circle r="4" fill="${color}" stroke="white" />
    `
}

function createPhotoBlock(
    image: ImageFile,
    points: ScanPoint[],
    maxHeightPx: number,
): Block {
    const size = fitSize(image, {
        width: MAX_PHOTO_WIDTH_PX,
        height: maxHeightPx,
    })
    const width = Math.round(size.width)
    const height = Math.round(size.height)
    const getPosition = ({ screenX, screenY }: ScanPoint): CanvasPosition => ({
        x: ((screenX ?? 0) * width) / MARKER_SCALE,
        y: ((screenY ?? 0) * height) / MARKER_SCALE,
    })
    const halos = points.map((point) =>
        translateShape(getPosition(point), drawHalo(point)),
    )
    const markers = computeMarkers(points, getPosition).map(drawMarker)
    return {
        heightPx: height,
        markup: html`
            <img src="${image.uri}" width="${width}" height="${height}" />
            <svg width="${width}" height="${height}">
                <g transform="scale(${MARKER_SCALE})">${halos}${markers}</g>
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
    photo: Block,
    points: ScanPoint[],
    { formatters }: Localization,
): Block {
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
    const maxHeightPx =
        photos.length > PHOTOS_PER_ROW
            ? MAX_PHOTO_HEIGHT_PX
            : MAX_SINGLE_ROW_HEIGHT_PX
    const figures = photos.flatMap(({ snapshotUri, image }) => {
        const photoPoints = pointsBySnapshot.get(snapshotUri)
        if (!photoPoints) {
            return []
        }
        const photo = image
            ? createPhotoBlock(image, photoPoints, maxHeightPx)
            : createMissingPhotoBlock(localization.t('report.missingPhoto'))
        return [createFigure(photo, photoPoints, localization)]
    })
    const rows = range(0, figures.length, PHOTOS_PER_ROW).map((startIndex) =>
        createPhotoRow(figures.slice(startIndex, startIndex + PHOTOS_PER_ROW)),
    )
    return createTitledSection(localization.t('report.photos'), rows)
}
