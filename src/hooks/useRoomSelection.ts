import type { RoomSummary } from '../domain/room'
import { useAppSelector } from '../store/hooks'

interface RoomSelection {
    /** The last used room, or else the most recently updated one. Undefined if there are no rooms. */
    selectedRoom: RoomSummary | undefined
    /** True if there are several rooms and none of them was used last. */
    isAmbiguous: boolean
}

/** Returns the room of `rooms` that a `RoomPicker` has selected. */
export function useRoomSelection(
    rooms: readonly RoomSummary[] = [],
): RoomSelection {
    const lastRoomId = useAppSelector((state) => state.settings.lastRoomId)
    const lastRoom = rooms.find(({ room }) => room.id === lastRoomId)
    return {
        selectedRoom: lastRoom ?? rooms.at(0),
        isAmbiguous: !lastRoom && rooms.length > 1,
    }
}
