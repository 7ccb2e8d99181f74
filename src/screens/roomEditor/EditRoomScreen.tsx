import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { RoomLoader } from '../../components/RoomLoader'
import { useNavigateBack } from '../../hooks/useNavigateBack'
import { RoomEditor } from './RoomEditor'

export function EditRoomScreen(): ReactNode {
    const { roomId } = useLocalSearchParams<{ roomId: string }>()
    const navigateBack = useNavigateBack()

    return (
        <RoomLoader roomId={roomId}>
            {(detail) => (
                <RoomEditor
                    key={roomId}
                    original={detail}
                    onSaved={navigateBack}
                />
            )}
        </RoomLoader>
    )
}
