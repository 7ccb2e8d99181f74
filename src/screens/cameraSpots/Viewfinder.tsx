import { useRef, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'
import { useServices } from '../../context/ServicesContext'
import { fitSize } from '../../domain/snapshotCrop'
import { useExclusiveAction } from '../../hooks/useExclusiveAction'
import { useLayoutSize } from '../../hooks/useLayoutSize'
import { useScanner } from '../../hooks/useScanner'
import type { CameraPreviewHandle } from '../../services/camera'
import { captureSnapshot } from './captureSnapshot'
import { SpotSurface, type SpotPosition } from './SpotSurface'
import type { SpotDraft } from './useSpotDraft'
import { PANEL_OVERLAP, ViewfinderOverlay } from './ViewfinderOverlay'

interface Props {
    readonly draft: SpotDraft
    readonly onCameraError: () => void
}

/** The camera's preview under the live gauge. The first tap freezes the frame. */
export function Viewfinder({ draft, onCameraError }: Props): ReactNode {
    const { t } = useTranslation()
    const services = useServices()
    const scanner = useScanner()
    const { onLayout, ...size } = useLayoutSize()
    const { isRunning: isCapturing, runExclusively } = useExclusiveAction()
    const previewRef = useRef<CameraPreviewHandle>(null)
    const [isCameraReady, setIsCameraReady] = useState(false)
    const { Preview } = services.camera

    /** A failed capture keeps the held peak, so that the next tap can take it. */
    async function freezeFrame(preview: CameraPreviewHandle): Promise<void> {
        const result = await captureSnapshot(services, preview, size)
        if (typeof result === 'string') {
            draft.resetDraft()
            draft.setErrorMessage(t(`camera.errors.${result}`))
        } else {
            draft.setSnapshot(result)
            setIsCameraReady(false)
            scanner.clearPeak()
        }
    }

    function addSpot(position: SpotPosition): void {
        const preview = previewRef.current
        if (!scanner.readout) {
            draft.setErrorMessage(t('camera.errors.noReading'))
            return
        }
        draft.addSpot({ ...position, ...scanner.readout.tapReading })
        if (draft.snapshot) {
            scanner.clearPeak()
        } else if (preview) {
            runExclusively(() => freezeFrame(preview))
        }
    }

    return (
        <View onLayout={onLayout} testID="viewfinder" style={styles.viewfinder}>
            {/* A running camera suppresses haptics on iOS, so it stops while the frame is frozen. */}
            {!draft.snapshot && (
                <Preview
                    ref={previewRef}
                    onReady={() => {
                        setIsCameraReady(true)
                    }}
                    onError={onCameraError}
                />
            )}
            <View style={styles.surface}>
                <SpotSurface
                    size={draft.snapshot ? fitSize(draft.snapshot, size) : size}
                    snapshotUri={draft.snapshot?.uri}
                    spots={draft.spots}
                    isDisabled={
                        isCapturing || (!isCameraReady && !draft.snapshot)
                    }
                    onTap={addSpot}
                />
            </View>
            {isCapturing && (
                <ActivityIndicator
                    size="large"
                    color="white"
                    style={StyleSheet.absoluteFill}
                />
            )}
            <ViewfinderOverlay
                scanner={scanner}
                errorMessage={draft.errorMessage}
                isFrozen={draft.snapshot !== null}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    viewfinder: {
        flex: 1,
        marginBottom: -PANEL_OVERLAP,
        backgroundColor: 'black',
    },
    surface: {
        ...StyleSheet.absoluteFill,
        alignItems: 'center',
        justifyContent: 'center',
    },
})
