import { useLocalSearchParams, useRouter } from 'expo-router'
import type { ReactNode } from 'react'
import { useNavigateBack } from '../../hooks/useNavigateBack'
import { useAppDispatch } from '../../store/hooks'
import { updateSettings } from '../../store/settingsSlice'
import { RoomEditor } from './RoomEditor'

/** Creates a room, then opens its map. With `?origin=picker`, it returns to the room picker instead. */
export function NewRoomScreen(): ReactNode {
    const { origin } = useLocalSearchParams<{ origin?: string }>()
    const router = useRouter()
    const navigateBack = useNavigateBack()
    const dispatch = useAppDispatch()

    function leaveEditor(roomId: string): void {
        if (origin === 'picker') {
            dispatch(updateSettings({ lastRoomId: roomId }))
            navigateBack()
        } else {
            router.replace(`/room/${roomId}`)
        }
    }

    return <RoomEditor original={null} onSaved={leaveEditor} />
}
