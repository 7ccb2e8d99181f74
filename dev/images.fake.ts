import type { FileService } from '../src/services/files'
import type { ImageService, JpegOptions } from '../src/services/images'

/** The size that the fake assumes for a source image, which it does not decode. */
const SOURCE_SIZE = { width: 1200, height: 1600 }

interface FakeImages extends ImageService {
    requests: JpegOptions[]
}

/** Creates an image service that copies the source's bytes and reports the requested size. */
export function createFakeImages(files: FileService): FakeImages {
    const requests: JpegOptions[] = []

    return {
        requests,
        createJpeg: async (sourceUri, options) => {
            const fileName = `image-${requests.push(options)}.jpg`
            const { width, height } = options.crop ?? SOURCE_SIZE
            const scale = Math.min(
                1,
                options.maxSizePx / Math.max(width, height),
            )
            return {
                uri: await files.copyFile(sourceUri, 'temporary', fileName),
                width: Math.round(width * scale),
                height: Math.round(height * scale),
            }
        },
    }
}
