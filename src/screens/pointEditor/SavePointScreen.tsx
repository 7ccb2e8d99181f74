import { useRouter } from 'expo-router'
import { useEffect, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'
import { QueryFallback } from '../../components/QueryFallback'
import { NEW_ROOM_HREF } from '../../components/RoomPicker'
import { Screen } from '../../components/Screen'
import { StatusMessage } from '../../components/StatusMessage'
import type { CapturedReading } from '../../domain/room'
import { useRoomSelection } from '../../hooks/useRoomSelection'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { useListRoomsQuery } from '../../store/roomsApi'
import { setPendingReading } from '../../store/sessionSlice'
import { NewPointForm } from './NewPointForm'

/** Returns the reading that was pending on mount. It is cleared on unmount, so that a link cannot save it again. */
function usePendingReading(): CapturedReading | null {
    const dispatch = useAppDispatch()
    const pendingReading = useAppSelector(
        (state) => state.session.pendingReading,
    )
    const [reading] = useState(pendingReading)
    useEffect(
        () => () => {
            dispatch(setPendingReading(null))
        },
        [dispatch],
    )
    return reading
}

export function SavePointScreen(): ReactNode {
    const { t } = useTranslation()
    const router = useRouter()
    const reading = usePendingReading()
    const roomsQuery = useListRoomsQuery(undefined)
    const { selectedRoom, isAmbiguous } = useRoomSelection(roomsQuery.data)

    if (!reading) {
        return (
            <Screen navigation="close">
                <StatusMessage
                    icon="radar"
                    title={t('savePoint.noReading')}
                    description={t('map.noPoints.description')}
                >
                    <ActionButton
                        label={t('common.goToScan')}
                        onPress={() => {
                            router.dismissTo('/')
                        }}
                    />
                </StatusMessage>
            </Screen>
        )
    }
    if (!roomsQuery.data) {
        return (
            <Screen>
                <QueryFallback query={roomsQuery} />
            </Screen>
        )
    }
    if (!selectedRoom) {
        return (
            <Screen navigation="close" title={t('savePoint.title')}>
                <StatusMessage
                    icon="floor-plan"
                    title={t('rooms.empty.title')}
                    description={t('savePoint.noRoomsDescription')}
                >
                    <ActionButton
                        icon="plus"
                        label={t('rooms.newRoom')}
                        onPress={() => {
                            router.navigate(NEW_ROOM_HREF)
                        }}
                    />
                </StatusMessage>
            </Screen>
        )
    }
    return (
        <NewPointForm
            reading={reading}
            room={selectedRoom.room}
            rooms={roomsQuery.data}
            isPickerInitiallyOpen={isAmbiguous && !roomsQuery.isFetching}
        />
    )
}
