import { useRouter } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { RoomDetail } from '../domain/room'
import { useGetRoomQuery } from '../store/roomsApi'
import { ActionButton } from './ActionButton'
import { QueryFallback } from './QueryFallback'
import { Screen } from './Screen'
import { StatusMessage } from './StatusMessage'

interface Props {
    readonly roomId: string
    readonly children: (detail: RoomDetail) => ReactNode
}

/** Renders `children` with the stored room, or else the screen for loading, a read failure or a missing room. */
export function RoomLoader({ roomId, children }: Props): ReactNode {
    const { t } = useTranslation()
    const router = useRouter()
    const query = useGetRoomQuery(roomId)

    if (query.currentData === undefined) {
        return (
            <Screen>
                <QueryFallback query={query} />
            </Screen>
        )
    }
    if (query.currentData === null) {
        return (
            <Screen>
                <StatusMessage
                    icon="map-marker-question-outline"
                    title={t('map.notFound.title')}
                    description={t('map.notFound.description')}
                >
                    <ActionButton
                        label={t('rooms.showAll')}
                        onPress={() => {
                            router.dismissTo('/rooms')
                        }}
                    />
                </StatusMessage>
            </Screen>
        )
    }
    return <>{children(query.currentData)}</>
}
