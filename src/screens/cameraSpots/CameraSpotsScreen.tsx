import { useIsFocused } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard'
import { Disclaimer } from '../../components/Disclaimer'
import { IconAction } from '../../components/IconAction'
import { MuteButton } from '../../components/MuteButton'
import { NoMagnetometerMessage } from '../../components/NoMagnetometerMessage'
import { QueryFallback } from '../../components/QueryFallback'
import { RetryMessage } from '../../components/RetryMessage'
import { Screen } from '../../components/Screen'
import { useHasMagnetometer } from '../../hooks/useHasMagnetometer'
import { useListRoomsQuery } from '../../store/roomsApi'
import { PermissionMessage } from './PermissionMessage'
import { SaveSpotsPanel } from './SaveSpotsPanel'
import { useCameraPermission } from './useCameraPermission'
import { useSpotDraft } from './useSpotDraft'
import { Viewfinder } from './Viewfinder'

export function CameraSpotsScreen(): ReactNode {
    const { t } = useTranslation()
    const isFocused = useIsFocused()
    const hasMagnetometer = useHasMagnetometer()
    const { permission, requestPermission } = useCameraPermission()
    const roomsQuery = useListRoomsQuery(undefined)
    const draft = useSpotDraft()
    const [hasCameraFailed, setHasCameraFailed] = useState(false)

    if (permission === null || roomsQuery.data === undefined) {
        return (
            <Screen>
                <QueryFallback query={roomsQuery} />
            </Screen>
        )
    }
    if (!hasMagnetometer) {
        return (
            <MessageScreen>
                <NoMagnetometerMessage />
            </MessageScreen>
        )
    }
    if (permission !== 'granted') {
        return (
            <MessageScreen>
                <PermissionMessage
                    permission={permission}
                    onRequest={requestPermission}
                />
            </MessageScreen>
        )
    }
    if (hasCameraFailed) {
        return (
            <MessageScreen>
                <RetryMessage
                    icon="camera-off-outline"
                    title={t('camera.startFailed.title')}
                    description={t('camera.startFailed.description')}
                    onRetry={() => {
                        setHasCameraFailed(false)
                    }}
                />
            </MessageScreen>
        )
    }

    return (
        <Screen
            isEdgeToEdge
            title={t('scan.cameraSpots')}
            actions={
                <>
                    <IconAction
                        icon="undo"
                        label={t('common.undo')}
                        disabled={draft.isBusy || draft.spots.length === 0}
                        onPress={draft.undoLastSpot}
                    />
                    <MuteButton />
                </>
            }
        >
            <View style={styles.viewfinder}>
                {isFocused && (
                    <Viewfinder
                        draft={draft}
                        onCameraError={() => {
                            setHasCameraFailed(true)
                        }}
                    />
                )}
            </View>
            <SaveSpotsPanel draft={draft} rooms={roomsQuery.data} />
            <DiscardChangesGuard hasChanges={draft.spots.length > 0} />
        </Screen>
    )
}

interface MessageScreenProps {
    readonly children: ReactNode
}

function MessageScreen({ children }: MessageScreenProps): ReactNode {
    const { t } = useTranslation()
    return (
        <Screen title={t('scan.cameraSpots')} footer={<Disclaimer />}>
            {children}
        </Screen>
    )
}

const styles = StyleSheet.create({
    viewfinder: { flex: 1 },
})
