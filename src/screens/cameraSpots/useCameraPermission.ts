import { useEffect, useState } from 'react'
import { useServices } from '../../context/ServicesContext'
import { useIsScreenActive } from '../../hooks/useIsScreenActive'
import type { CameraPermission } from '../../services/camera'

interface CameraPermissionState {
    /** Null until the system has answered. */
    permission: CameraPermission | null
    requestPermission: () => void
}

/** Tracks the permission, which the user can change in the system settings while the app is in the background. */
export function useCameraPermission(): CameraPermissionState {
    const { camera } = useServices()
    const isScreenActive = useIsScreenActive()
    const [permission, setPermission] = useState<CameraPermission | null>(null)

    useEffect(() => {
        if (isScreenActive) {
            void camera.getPermission().then(setPermission)
        }
    }, [camera, isScreenActive])

    return {
        permission,
        requestPermission: () =>
            void camera.requestPermission().then(setPermission),
    }
}
