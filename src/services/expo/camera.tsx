import { Camera, CameraView } from 'expo-camera'
import { useImperativeHandle, useRef, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { CameraPreviewProps, CameraService } from '../camera'
import type { ImageFile } from '../images'

async function capturePhoto(cameraView: CameraView | null): Promise<ImageFile> {
    // Android makes the pixels upright only while `exif` and `skipProcessing` are false.
    const photo = await cameraView?.takePictureAsync({
        quality: 0.8,
        shutterSound: false,
        exif: false,
        skipProcessing: false,
    })
    if (photo === undefined) {
        throw new Error('cameraView must be mounted to capture a photo')
    }
    return photo
}

function CameraPreview({
    ref,
    onReady,
    onError,
}: CameraPreviewProps): ReactNode {
    const cameraViewRef = useRef<CameraView>(null)
    useImperativeHandle(ref, () => ({
        capturePhoto: () => capturePhoto(cameraViewRef.current),
    }))

    return (
        <CameraView
            ref={cameraViewRef}
            facing="back"
            animateShutter={false}
            onCameraReady={onReady}
            onMountError={onError}
            style={StyleSheet.absoluteFill}
        />
    )
}

export function createCameraService(): CameraService {
    return {
        getPermission: async () =>
            (await Camera.getCameraPermissionsAsync()).status,
        requestPermission: async () =>
            (await Camera.requestCameraPermissionsAsync()).status,
        Preview: CameraPreview,
    }
}
