import type { ComponentType, Ref } from 'react'
import type { ImageFile } from './images'

/** The system prompts again if `denied`, as after Android's "Only this time", but not if `blocked`. */
export type CameraPermission = 'granted' | 'undetermined' | 'denied' | 'blocked'

export interface CameraPreviewHandle {
    /** Takes a photo, which can show more than the preview does. Call it after `onReady`, one at a time. */
    capturePhoto: () => Promise<ImageFile>
}

export interface CameraPreviewProps {
    readonly ref: Ref<CameraPreviewHandle>
    readonly onReady: () => void
    /** Called if the camera cannot start. iOS calls `onReady` as well. */
    readonly onError: () => void
}

export interface CameraService {
    getPermission: () => Promise<CameraPermission>
    requestPermission: () => Promise<CameraPermission>
    /** The back camera's image, centred and scaled to fill the parent. Only one can be mounted. */
    Preview: ComponentType<CameraPreviewProps>
}
