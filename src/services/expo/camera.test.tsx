import { describe, expect, it, jest } from '@jest/globals'
import { render } from '@testing-library/react-native'
import {
    Camera,
    CameraView,
    PermissionStatus,
    type CameraViewProps,
} from 'expo-camera'
import { createRef } from 'react'
import type { CameraPreviewHandle } from '../camera'
import { createCameraService } from './camera'

async function renderPreview() {
    const renderView = jest
        .spyOn(CameraView.prototype, 'render')
        .mockReturnValue(<></>)
    const ref = createRef<CameraPreviewHandle>()
    const onError = jest.fn()
    const { Preview } = createCameraService()
    await render(<Preview ref={ref} onReady={jest.fn()} onError={onError} />)
    const { props } = renderView.mock.contexts.at(-1) as {
        props: CameraViewProps
    }
    return { ref, onError, props }
}

describe('camera service', () => {
    it.each([
        [true, 'denied'],
        [false, 'blocked'],
    ])(
        'maps a denial with canAskAgain %s to %s',
        async (canAskAgain, expected) => {
            jest.spyOn(Camera, 'getCameraPermissionsAsync').mockResolvedValue({
                status: PermissionStatus.DENIED,
                granted: false,
                expires: 'never',
                canAskAgain,
            })

            expect(await createCameraService().getPermission()).toBe(expected)
        },
    )

    it.each([
        ['uses the back camera', { facing: 'back' }],
        ['disables the shutter animation', { animateShutter: false }],
    ])('%s', async (_title, expectedProps) => {
        const { props } = await renderPreview()

        expect(props).toMatchObject(expectedProps)
    })

    it('sets no ratio, which would letterbox the preview on Android', async () => {
        const { props } = await renderPreview()

        expect(props.ratio).toBeUndefined()
    })

    it('reports a mount error', async () => {
        const { props, onError } = await renderPreview()

        props.onMountError?.({ message: 'Camera is in use' })

        expect(onError).toHaveBeenCalledTimes(1)
    })

    it('captures silently with upright pixels', async () => {
        const takePicture = jest
            .spyOn(CameraView.prototype, 'takePictureAsync')
            .mockResolvedValue({
                uri: 'file:///photo.jpg',
                width: 3,
                height: 4,
                format: 'jpg',
            })
        const { ref } = await renderPreview()

        await ref.current?.capturePhoto()

        expect(takePicture.mock.lastCall).toMatchObject([
            { shutterSound: false, exif: false, skipProcessing: false },
        ])
    })
})
