export interface JpegOptions {
    /** The region to keep, in pixels of the upright source image. Defaults to the whole image. */
    crop?: { originX: number; originY: number; width: number; height: number }
    /** The limit for the longer side, applied after `crop`. A smaller image is not enlarged. */
    maxSizePx: number
    /** From 0 (smallest file) to 1 (best quality). */
    quality: number
}

export interface ImageFile {
    uri: string
    width: number
    height: number
}

export interface ImageService {
    /** Writes a cropped and downscaled copy of the image at `sourceUri` to the cache. */
    createJpeg(sourceUri: string, options: JpegOptions): Promise<ImageFile>
}
