import { Camera, CameraView, type PermissionResponse } from 'expo-camera'
import { useImperativeHandle, useRef, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type {
    CameraPermission,
    CameraPreviewProps,
    CameraService,
} from '../camera'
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

function mapPermission({
    status,
    granted,
    canAskAgain,
}: PermissionResponse): CameraPermission {
    return granted || canAskAgain ? status : 'blocked'
}

export function createCameraService(): CameraService {
    return {
        getPermission: async () =>
            mapPermission(await Camera.getCameraPermissionsAsync()),
        requestPermission: async () =>
            mapPermission(await Camera.requestCameraPermissionsAsync()),
        Preview: CameraPreview,
    }
}
