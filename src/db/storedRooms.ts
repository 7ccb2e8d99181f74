import { group } from 'd3-array'
import type { RoomSummary, StoredRoom } from '../domain/room'
import type { DatabaseConnection } from '../services/database'
import { insertCorners, selectAllCorners, selectCorners } from './corners'
import { deleteRoomRow, insertRoom, selectRoom, selectRooms } from './rooms'
import {
    countScanPointsByRoomId,
    insertScanPoints,
    selectScanPoints,
    selectThumbnailPoints,
} from './scanPoints'

/** Returns the room list in four queries, whatever the number of rooms. */
export async function selectRoomSummaries(
    connection: DatabaseConnection,
): Promise<RoomSummary[]> {
    const rooms = await selectRooms(connection)
    const corners = group(
        await selectAllCorners(connection),
        (corner) => corner.roomId,
    )
    const points = group(
        await selectThumbnailPoints(connection),
        (point) => point.roomId,
    )
    const pointCounts = await countScanPointsByRoomId(connection)
    return rooms.map((room) => ({
        room,
        corners: corners.get(room.id) ?? [],
        pointCount: pointCounts.get(room.id) ?? 0,
        thumbnailPoints: points.get(room.id) ?? [],
    }))
}

export async function selectStoredRoom(
    connection: DatabaseConnection,
    roomId: string,
): Promise<StoredRoom | null> {
    const record = await selectRoom(connection, roomId)
    if (!record) {
        return null
    }
    return {
        ...record,
        corners: await selectCorners(connection, roomId),
        points: await selectScanPoints(connection, roomId),
    }
}

/** Inserts a room with its corners and points, in place of any room with the same id. Call it in a transaction. */
export async function replaceStoredRoom(
    connection: DatabaseConnection,
    storedRoom: StoredRoom,
): Promise<void> {
    await deleteRoomRow(connection, storedRoom.room.id)
    await insertRoom(connection, storedRoom)
    await insertCorners(connection, storedRoom.corners)
    await insertScanPoints(connection, storedRoom.points)
}
