import pTimeout from 'p-timeout'
import {
    computePreviewCrop,
    isPhotoSideways,
    MAX_SNAPSHOT_SIZE_PX,
} from '../../domain/snapshotCrop'
import type { CameraPreviewHandle } from '../../services/camera'
import type { ImageFile } from '../../services/images'
import type { Services } from '../../services/services'

/** On Android, a capture that starts before the camera is bound never settles. */
const CAPTURE_TIMEOUT_MS = 8000
const JPEG_QUALITY = 0.75

export type CaptureError = 'captureFailed' | 'sideways'

/** Takes a photo and writes the part that the preview displayed to a temporary file. */
export async function captureSnapshot(
    { images, files }: Pick<Services, 'images' | 'files'>,
    preview: CameraPreviewHandle,
    previewSize: { width: number; height: number },
): Promise<ImageFile | CaptureError> {
    try {
        const photo = await pTimeout(preview.capturePhoto(), {
            milliseconds: CAPTURE_TIMEOUT_MS,
        })
        const result = isPhotoSideways(photo, previewSize)
            ? 'sideways'
            : await images.createJpeg(photo.uri, {
                  crop: computePreviewCrop(photo, previewSize),
                  maxSizePx: MAX_SNAPSHOT_SIZE_PX,
                  quality: JPEG_QUALITY,
              })
        await files.deleteFile(photo.uri)
        return result
    } catch {
        return 'captureFailed'
    }
}
