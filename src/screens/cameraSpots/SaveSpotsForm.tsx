import { useRouter } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { ChoiceChips } from '../../components/ChoiceChips'
import { RoomPicker } from '../../components/RoomPicker'
import { usePremiumGate } from '../../context/PremiumProvider'
import { useSnackbar } from '../../context/SnackbarProvider'
import { createWallLocation } from '../../domain/geometry/pointLocation'
import { computeWalls, type Wall } from '../../domain/geometry/walls'
import type { NewCameraSpot, RoomSummary } from '../../domain/room'
import { useFormatters } from '../../hooks/useFormatters'
import { useStorageErrorMessage } from '../../hooks/useStorageErrorMessage'
import { useAppDispatch } from '../../store/hooks'
import { useSaveCameraSpotsMutation } from '../../store/roomsApi'
import { updateSettings } from '../../store/settingsSlice'
import { RetakeButton } from './RetakeButton'
import type { DraftSpot, SpotDraft } from './useSpotDraft'

/** Assumes that the photo spans `wall`, so `screenX` is the fraction of its length from the left corner. */
function locateSpot(spot: DraftSpot, wall: Wall): NewCameraSpot {
    return {
        ...spot,
        ...createWallLocation(wall, spot.screenX * wall.lengthCm),
        heightCm: null,
        note: '',
        positionSource: 'camera',
    }
}

/** Above this form and the shutter button. */
const SNACKBAR_BOTTOM_OFFSET = 296

interface Props {
    readonly draft: SpotDraft
    readonly rooms: RoomSummary[]
    readonly selectedRoom: RoomSummary
}

export function SaveSpotsForm({
    draft,
    rooms,
    selectedRoom: { room, corners },
}: Props): ReactNode {
    const { t } = useTranslation()
    const router = useRouter()
    const dispatch = useAppDispatch()
    const showSnackbar = useSnackbar()
    const getErrorMessage = useStorageErrorMessage()
    const { formatWallLabel } = useFormatters()
    const { isPremium, runPremiumAction } = usePremiumGate()
    const [saveCameraSpots] = useSaveCameraSpotsMutation()
    const { wallStartCornerId } = draft
    const walls = computeWalls(corners)

    async function saveSpots(photoUri: string, wall: Wall): Promise<void> {
        const spots = draft.spots.map((spot) => locateSpot(spot, wall))
        const { error } = await saveCameraSpots({
            roomId: room.id,
            photoUri,
            spots,
        })
        if (error) {
            draft.setErrorMessage(
                t('camera.errors.saveFailed', {
                    cause: getErrorMessage(error),
                }),
            )
            return
        }
        dispatch(updateSettings({ lastRoomId: room.id }))
        draft.resetDraft()
        showSnackbar(
            t('camera.saved', { count: spots.length, roomName: room.name }),
            {
                label: t('savePoint.showMap'),
                onPress: () => {
                    router.navigate(`/room/${room.id}`)
                },
            },
            SNACKBAR_BOTTOM_OFFSET,
        )
    }

    function submitSpots(): void {
        const { snapshot, spots } = draft
        const wall = walls.find(({ start }) => start.id === wallStartCornerId)
        if (!snapshot || spots.length === 0) {
            draft.setErrorMessage(t('camera.errors.noSpots'))
        } else if (!wall) {
            draft.setErrorMessage(t('camera.errors.noWall'))
        } else {
            runPremiumAction(() => {
                draft.runExclusively(() => saveSpots(snapshot.uri, wall))
            })
        }
    }

    return (
        <View style={styles.form}>
            <View style={styles.roomRow}>
                <RoomPicker rooms={rooms} style={styles.roomPicker} />
                {draft.snapshot && <RetakeButton draft={draft} />}
            </View>
            <ChoiceChips
                label={t('camera.wall')}
                options={walls.map((wall) => ({
                    value: wall.start.id,
                    label: formatWallLabel(wall.label),
                    icon:
                        wall.start.id === wallStartCornerId
                            ? 'check'
                            : undefined,
                }))}
                value={wallStartCornerId}
                onChange={draft.selectWall}
            />
            <ActionButton
                icon="map-marker-plus-outline"
                label={t('camera.save')}
                isLocked={!isPremium}
                isBusy={draft.isBusy}
                onPress={submitSpots}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    form: { gap: 4, marginTop: -8 },
    roomRow: { flexDirection: 'row', alignItems: 'center' },
    roomPicker: { flex: 1 },
})
