import type { CanvasSize } from './geometry/canvasLayout'

export const MAX_SNAPSHOT_SIZE_PX = 1600

/** Returns the largest size with the aspect ratio of `size` that fits in `bounds`. */
export function fitSize(size: CanvasSize, bounds: CanvasSize): CanvasSize {
    const scale = Math.min(
        bounds.width / size.width,
        bounds.height / size.height,
    )
    return { width: size.width * scale, height: size.height * scale }
}

/**
 * Returns the pixels of a photo that a centred, aspect-fill preview displayed.
 * iOS has already cropped its photo to them; Android has not.
 */
export function computePreviewCrop(
    photoSize: CanvasSize,
    previewSize: CanvasSize,
): CanvasSize & { originX: number; originY: number } {
    const visibleSize = fitSize(previewSize, photoSize)
    const width = Math.round(visibleSize.width)
    const height = Math.round(visibleSize.height)
    return {
        originX: Math.floor((photoSize.width - width) / 2),
        originY: Math.floor((photoSize.height - height) / 2),
        width,
        height,
    }
}

/**
 * Returns true if the photo is rotated by 90° relative to the preview, as on an Android phone held
 * sideways. A landscape photo with the preview's own aspect ratio is iOS's crop of a wide preview.
 */
export function isPhotoSideways(
    photoSize: CanvasSize,
    previewSize: CanvasSize,
): boolean {
    const photoRatio = photoSize.width / photoSize.height
    return (
        photoRatio > 1 &&
        Math.abs(photoRatio - previewSize.width / previewSize.height) > 0.02
    )
}
