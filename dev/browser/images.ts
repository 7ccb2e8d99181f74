import { createImageService } from '../../src/services/expo/images'
import type { FileService } from '../../src/services/files'
import type { ImageService } from '../../src/services/images'

/** Runs expo-image-manipulator's canvas implementation and stores each result in `files`. */
export function createBrowserImages(files: FileService): ImageService {
    const images = createImageService()
    let imageCount = 0

    return {
        createJpeg: async (sourceUri, options) => {
            const image = await images.createJpeg(sourceUri, options)
            const response = await fetch(image.uri)
            const bytes = new Uint8Array(await response.arrayBuffer())
            URL.revokeObjectURL(image.uri)
            imageCount += 1
            const uri = await files.writeFile(
                'temporary',
                `image-${imageCount}.jpg`,
                bytes,
            )
            return { ...image, uri }
        },
    }
}
