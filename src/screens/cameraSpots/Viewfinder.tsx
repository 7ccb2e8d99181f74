import { useRef, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { FAB } from 'react-native-paper'
import { useServices } from '../../context/ServicesContext'
import { fitSize } from '../../domain/snapshotCrop'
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

/** The camera's preview under the live gauge. The shutter button or the first spot freezes the frame. */
export function Viewfinder({ draft, onCameraError }: Props): ReactNode {
    const { t } = useTranslation()
    const services = useServices()
    const scanner = useScanner()
    const { onLayout, ...size } = useLayoutSize()
    const previewRef = useRef<CameraPreviewHandle>(null)
    const [isCameraReady, setIsCameraReady] = useState(false)
    const { Preview } = services.camera
    const isDisabled = draft.isBusy || (!isCameraReady && !draft.snapshot)

    function freezeFrame(onFrozen?: () => void): void {
        const preview = previewRef.current
        if (!preview) {
            return
        }
        draft.runExclusively(async () => {
            const result = await captureSnapshot(services, preview, size)
            if (typeof result === 'string') {
                draft.resetDraft()
                draft.setErrorMessage(t(`camera.errors.${result}`))
            } else {
                draft.setSnapshot(result)
                setIsCameraReady(false)
                onFrozen?.()
            }
        })
    }

    function addSpot(position: SpotPosition): void {
        if (!scanner.readout) {
            draft.setErrorMessage(t('camera.errors.noReading'))
            return
        }
        draft.addSpot({ ...position, ...scanner.readout.tapReading })
        if (draft.snapshot) {
            scanner.clearPeak()
        } else {
            // A failed capture keeps the held peak, so that the next tap can take it.
            freezeFrame(scanner.clearPeak)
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
                    isDisabled={isDisabled}
                    onTap={addSpot}
                />
            </View>
            <ViewfinderOverlay
                scanner={scanner}
                draft={draft}
                shutterButton={
                    !draft.snapshot && (
                        <FAB
                            icon="camera-outline"
                            mode="flat"
                            accessibilityLabel={t('camera.takePhoto')}
                            loading={isDisabled}
                            onPress={
                                isDisabled
                                    ? undefined
                                    : () => {
                                          freezeFrame()
                                      }
                            }
                        />
                    )
                }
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
