import { describe, expect, it } from '@jest/globals'
import { computePreviewCrop, fitSize, isPhotoSideways } from './snapshotCrop'

describe('fitSize', () => {
    it('scales to the tighter dimension', () => {
        expect(
            fitSize({ width: 600, height: 900 }, { width: 400, height: 300 }),
        ).toEqual({ width: 200, height: 300 })
    })
})

describe('computePreviewCrop', () => {
    it('removes the sides of a photo that is wider than the preview', () => {
        expect(
            computePreviewCrop(
                { width: 3000, height: 4000 },
                { width: 360, height: 600 },
            ),
        ).toEqual({ originX: 300, originY: 0, width: 2400, height: 4000 })
    })

    it('removes the top and bottom of a photo that is taller than the preview', () => {
        expect(
            computePreviewCrop(
                { width: 3000, height: 4000 },
                { width: 360, height: 360 },
            ),
        ).toEqual({ originX: 0, originY: 500, width: 3000, height: 3000 })
    })

    it('keeps the whole of a photo with the aspect ratio of the preview', () => {
        expect(
            computePreviewCrop(
                { width: 2400, height: 4000 },
                { width: 360, height: 600 },
            ),
        ).toEqual({ originX: 0, originY: 0, width: 2400, height: 4000 })
    })
})

describe('isPhotoSideways', () => {
    it.each([
        [3000, 4000, 600, false],
        [4000, 3000, 600, true],
        [3000, 2500, 300, false],
        [4000, 3000, 300, true],
    ])(
        'for a %d × %d photo of a 360 × %d preview returns %s',
        (width, height, previewHeight, expected) => {
            expect(
                isPhotoSideways(
                    { width, height },
                    { width: 360, height: previewHeight },
                ),
            ).toBe(expected)
        },
    )
})
