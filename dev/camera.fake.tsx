import {
    useEffect,
    useEffectEvent,
    useImperativeHandle,
    type ReactNode,
} from 'react'
import { Image, StyleSheet } from 'react-native'
import type {
    CameraPermission,
    CameraPreviewProps,
    CameraService,
} from '../src/services/camera'
import type { FileService } from '../src/services/files'
import type { ImageFile } from '../src/services/images'
import { createControl, type Control } from './control'
import { getWallPhoto, WALL_PHOTO } from './demo/wallPhoto'

const RESPONSES = [
    'ok',
    'startFails',
    'captureFails',
    'captureHangs',
    'landscape',
] as const

export interface FakeCamera extends CameraService {
    controls: {
        cameraPermission: Control<CameraPermission>
        cameraResponse: Control<(typeof RESPONSES)[number]>
    }
}

/** Creates a camera that shows a drawn wall. As on Android, its photo is not cropped to the preview. */
export function createFakeCamera(files: FileService): FakeCamera {
    const cameraPermission = createControl([
        'granted',
        'undetermined',
        'denied',
        'blocked',
    ])
    const cameraResponse = createControl(RESPONSES)
    let photoCount = 0

    async function capturePhoto(): Promise<ImageFile> {
        const response = cameraResponse.getValue()
        if (response === 'captureFails') {
            throw new Error('Injected capture failure')
        }
        if (response === 'captureHangs') {
            return new Promise(() => undefined)
        }
        photoCount += 1
        const uri = await files.writeFile(
            'temporary',
            `photo-${photoCount}.jpg`,
            getWallPhoto(),
        )
        const { width, height } = WALL_PHOTO
        return response === 'landscape'
            ? { uri, width: height, height: width }
            : { uri, width, height }
    }

    function Preview({ ref, onReady, onError }: CameraPreviewProps): ReactNode {
        const reportStart = useEffectEvent(() => {
            if (cameraResponse.getValue() === 'startFails') {
                onError()
            }
            onReady()
        })
        useEffect(() => {
            reportStart()
        }, [])
        useImperativeHandle(ref, () => ({ capturePhoto }))

        return (
            <Image
                testID="camera-preview"
                source={{ uri: WALL_PHOTO.uri }}
                resizeMode="cover"
                style={StyleSheet.absoluteFill}
            />
        )
    }

    return {
        controls: { cameraPermission, cameraResponse },
        getPermission: () => Promise.resolve(cameraPermission.getValue()),
        requestPermission: () => {
            if (cameraPermission.getValue() !== 'blocked') {
                cameraPermission.setValue('granted')
            }
            return Promise.resolve(cameraPermission.getValue())
        },
        Preview,
    }
}
