import {
    ImageManipulator,
    SaveFormat,
    type ImageManipulatorContext,
} from 'expo-image-manipulator'
import type { ImageService, JpegOptions } from '../images'

function createContext(
    sourceUri: string,
    { crop, maxSizePx }: JpegOptions,
): ImageManipulatorContext {
    if (!crop) {
        return ImageManipulator.manipulate(sourceUri, {
            maxWidth: maxSizePx,
            maxHeight: maxSizePx,
        })
    }
    const scale = Math.min(1, maxSizePx / Math.max(crop.width, crop.height))
    return ImageManipulator.manipulate(sourceUri)
        .crop(crop)
        .resize({
            width: Math.round(crop.width * scale),
            height: Math.round(crop.height * scale),
        })
}

export function createImageService(): ImageService {
    return {
        createJpeg: async (sourceUri, options) => {
            const context = createContext(sourceUri, options)
            // Each shared object holds a decoded bitmap until it is released.
            const image = await context.renderAsync().finally(() => {
                context.release()
            })
            const { uri, width, height } = await image
                .saveAsync({
                    format: SaveFormat.JPEG,
                    compress: options.quality,
                })
                .finally(() => {
                    image.release()
                })
            return { uri, width, height }
        },
    }
}
