import { beforeEach, describe, expect, it, jest } from '@jest/globals'
import { ImageManipulator } from 'expo-image-manipulator'
import { createImageService } from './images'

const mockImage = {
    saveAsync: jest.fn<(options: object) => Promise<object>>(),
    release: jest.fn(),
}
const mockContext = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: () => Promise.resolve(mockImage),
    release: jest.fn(),
}

jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn(() => mockContext) },
    SaveFormat: { JPEG: 'jpeg' },
}))

const SOURCE_URI = 'file:///photo.jpg'
const OPTIONS = { maxSizePx: 1600, quality: 0.7 }
const images = createImageService()

beforeEach(() => {
    jest.clearAllMocks()
    mockImage.saveAsync.mockResolvedValue({
        uri: 'file:///copy.jpg',
        width: 4,
        height: 3,
    })
})

describe('createJpeg', () => {
    it('limits the size while decoding an uncropped image', async () => {
        await images.createJpeg(SOURCE_URI, OPTIONS)

        expect(ImageManipulator.manipulate).toHaveBeenCalledWith(SOURCE_URI, {
            maxWidth: 1600,
            maxHeight: 1600,
        })
    })

    it.each([
        [
            { width: 2000, height: 4000 },
            { width: 800, height: 1600 },
        ],
        [
            { width: 500, height: 1000 },
            { width: 500, height: 1000 },
        ],
    ])('crops to %j and resizes to %j', async (cropSize, expectedSize) => {
        const crop = { originX: 500, originY: 0, ...cropSize }

        await images.createJpeg(SOURCE_URI, { ...OPTIONS, crop })

        expect(mockContext.crop).toHaveBeenCalledWith(crop)
        expect(mockContext.resize).toHaveBeenCalledWith(expectedSize)
    })

    it('saves a JPEG at the requested quality', async () => {
        await images.createJpeg(SOURCE_URI, OPTIONS)

        expect(mockImage.saveAsync).toHaveBeenCalledWith({
            format: 'jpeg',
            compress: 0.7,
        })
    })

    it('releases the bitmaps if saving fails', async () => {
        mockImage.saveAsync.mockRejectedValue(new Error('Disk full'))

        await expect(images.createJpeg(SOURCE_URI, OPTIONS)).rejects.toThrow(
            'Disk full',
        )

        expect(mockContext.release).toHaveBeenCalledTimes(1)
        expect(mockImage.release).toHaveBeenCalledTimes(1)
    })
})
