import { useRouter } from 'expo-router'
import { useRef, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions } from 'react-native'
import {
    DiscardChangesGuard,
    type DiscardChangesGuardHandle,
} from '../../components/DiscardChangesGuard'
import { RoomLoader } from '../../components/RoomLoader'
import { RoomPicker } from '../../components/RoomPicker'
import { Screen } from '../../components/Screen'
import { usePeakHold } from '../../context/PeakHoldProvider'
import { useServices } from '../../context/ServicesContext'
import { useSnackbar } from '../../context/SnackbarProvider'
import type { CapturedReading, Room, RoomSummary } from '../../domain/room'
import { useNavigateBack } from '../../hooks/useNavigateBack'
import { useAppDispatch } from '../../store/hooks'
import { useAddPointMutation } from '../../store/roomsApi'
import { updateSettings } from '../../store/settingsSlice'
import { PointEditor } from './PointEditor'
import { EMPTY_FORM, hasFormChanged, selectSurface } from './pointForm'
import type { SavePoint } from './usePointSubmission'

/** Above this text size, the header has space only for the room picker. */
const MAX_TITLE_FONT_SCALE = 1.1

interface Props {
    readonly reading: CapturedReading
    readonly room: Room
    readonly rooms: readonly RoomSummary[]
    readonly isPickerInitiallyOpen: boolean
}

export function NewPointForm({
    reading,
    room,
    rooms,
    isPickerInitiallyOpen,
}: Props): ReactNode {
    const { t } = useTranslation()
    const router = useRouter()
    const dispatch = useAppDispatch()
    const hasTitle = useWindowDimensions().fontScale <= MAX_TITLE_FONT_SCALE
    const { system } = useServices()
    const peakHold = usePeakHold()
    const showSnackbar = useSnackbar()
    const navigateBack = useNavigateBack()
    const [addPoint] = useAddPointMutation()
    const guardRef = useRef<DiscardChangesGuardHandle>(null)
    const [pointId] = useState(() => system.createId())
    const [form, setForm] = useState(EMPTY_FORM)
    const [formRoomId, setFormRoomId] = useState(room.id)

    if (formRoomId !== room.id) {
        setFormRoomId(room.id)
        setForm(selectSurface(form, null))
    }

    const savePoint: SavePoint = async (changes) => {
        const { pointNumber } = await addPoint({
            roomId: room.id,
            point: { ...reading, ...changes, id: pointId },
        }).unwrap()
        peakHold.clearPeak()
        dispatch(updateSettings({ lastRoomId: room.id }))
        showSnackbar(
            t('savePoint.saved', { pointNumber, roomName: room.name }),
            {
                label: t('savePoint.showMap'),
                onPress: () => {
                    router.navigate(`/room/${room.id}?pointId=${pointId}`)
                },
            },
        )
        guardRef.current?.allowRemoval()
        navigateBack()
    }

    return (
        <>
            <RoomLoader roomId={room.id}>
                {(detail) => (
                    <Screen
                        isEdgeToEdge
                        navigation="close"
                        title={hasTitle ? t('savePoint.title') : undefined}
                        actions={
                            <RoomPicker
                                rooms={rooms}
                                isInitiallyOpen={isPickerInitiallyOpen}
                                style={[
                                    styles.picker,
                                    { maxWidth: hasTitle ? '45%' : '80%' },
                                ]}
                            />
                        }
                    >
                        <PointEditor
                            key={room.id}
                            detail={detail}
                            reading={reading}
                            markerText="+"
                            form={form}
                            onChange={setForm}
                            onSave={savePoint}
                        />
                    </Screen>
                )}
            </RoomLoader>
            <DiscardChangesGuard
                ref={guardRef}
                hasChanges={hasFormChanged(EMPTY_FORM, form)}
            />
        </>
    )
}

const styles = StyleSheet.create({
    picker: { paddingHorizontal: 4 },
})
