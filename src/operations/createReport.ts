import pTimeout from 'p-timeout'
import {
    listSnapshotNames,
    type RoomDetail,
    type ScanPoint,
} from '../domain/room'
import { createExportFileName } from '../report/fileName'
import type { Localization } from '../report/localization'
import { getPaperSize } from '../report/paper'
import type { ReportPhoto } from '../report/photosSection'
import { buildReportHtml } from '../report/reportHtml'
import type { ImageFile, JpegOptions } from '../services/images'
import type { Services } from '../services/services'
import type { SharedFile } from '../services/sharing'

const PRINT_TIMEOUT_MS = 60_000

const PHOTO_QUALITY = 0.7
/** About 280 dpi at the printed size. */
const MAX_PHOTO_SIZE_PX = 960
const MIN_PHOTO_SIZE_PX = 320
const FULL_SIZE_PHOTO_COUNT = 20

type ReportServices = Pick<Services, 'files' | 'images' | 'printer' | 'system'>

interface ReportRequest {
    detail: RoomDetail
    localization: Localization
    signal: AbortSignal
}

/** Above `FULL_SIZE_PHOTO_COUNT`, the photos shrink so that their total pixel count stays constant. */
function selectJpegOptions(photoCount: number): JpegOptions {
    const scale = Math.min(1, Math.sqrt(FULL_SIZE_PHOTO_COUNT / photoCount))
    return {
        maxSizePx: Math.max(
            MIN_PHOTO_SIZE_PX,
            Math.round(MAX_PHOTO_SIZE_PX * scale),
        ),
        quality: PHOTO_QUALITY,
    }
}

async function createInlineImage(
    { files, images }: ReportServices,
    snapshotUri: string,
    options: JpegOptions,
): Promise<ImageFile> {
    const image = await images.createJpeg(
        files.getUri('snapshots', snapshotUri),
        options,
    )
    const base64 = await files.readBase64(image.uri)
    await files.deleteFile(image.uri)
    return { ...image, uri: `data:image/jpeg;base64,${base64}` }
}

/** Decodes one photo at a time to limit memory. An unreadable photo does not fail the report. */
async function loadPhotos(
    services: ReportServices,
    points: ScanPoint[],
    signal: AbortSignal,
): Promise<ReportPhoto[]> {
    const snapshotUris = listSnapshotNames(points)
    const options = selectJpegOptions(snapshotUris.length)
    const photos: ReportPhoto[] = []
    for (const snapshotUri of snapshotUris) {
        signal.throwIfAborted()
        const image = await createInlineImage(
            services,
            snapshotUri,
            options,
        ).catch(() => null)
        photos.push({ snapshotUri, image })
    }
    return photos
}

/**
 * Prints a room's report to a temporary PDF file with a readable name.
 * Rejects if the printer fails or exceeds `PRINT_TIMEOUT_MS`, or if `signal` is aborted.
 */
export async function createReport(
    services: ReportServices,
    { detail, localization, signal }: ReportRequest,
): Promise<SharedFile> {
    const { files, printer, system } = services
    const date = new Date()
    const paperSize = getPaperSize(system.getLocale().regionCode)
    const photos = await loadPhotos(services, detail.points, signal)
    const html = buildReportHtml(detail, {
        date,
        paperSize,
        photos,
        localization,
    })
    const printedUri = await pTimeout(printer.printPdf(html, paperSize), {
        milliseconds: PRINT_TIMEOUT_MS,
        // An abandoned report must not replace a newer file of the same name.
        signal,
    })

    const fileName = createExportFileName(detail.room.name, date, 'pdf')
    const uri = await files.copyFile(printedUri, 'temporary', fileName)
    await files.deleteFile(printedUri)
    return { uri, fileName, mimeType: 'application/pdf' }
}
