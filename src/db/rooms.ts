import type { Room, StoredRoom } from '../domain/room'
import type { DatabaseConnection } from '../services/database'
import { insertRows } from './insertRows'

const COLUMNS = [
    'id',
    'name',
    'notes',
    'ceilingHeightCm',
    'isApproximate',
    'lastPointNumber',
    'createdAt',
    'updatedAt',
] as const

export type RoomRecord = Pick<StoredRoom, 'room' | 'lastPointNumber'>

interface RoomRow extends Omit<Room, 'isApproximate'> {
    isApproximate: number
    lastPointNumber: number
}

function parseRow({ lastPointNumber, ...row }: RoomRow): RoomRecord {
    return {
        room: { ...row, isApproximate: row.isApproximate === 1 },
        lastPointNumber,
    }
}

/** Returns all rooms, the most recently updated first. */
export async function selectRooms(
    connection: DatabaseConnection,
): Promise<Room[]> {
    const rows = await connection.selectRows<RoomRow>(
        'SELECT * FROM rooms ORDER BY updatedAt DESC, id',
    )
    return rows.map((row) => parseRow(row).room)
}

export async function selectRoom(
    connection: DatabaseConnection,
    roomId: string,
): Promise<RoomRecord | null> {
    const rows = await connection.selectRows<RoomRow>(
        'SELECT * FROM rooms WHERE id = ?',
        [roomId],
    )
    return rows.map(parseRow).at(0) ?? null
}

export async function countRooms(
    connection: DatabaseConnection,
): Promise<number> {
    const [{ count }] = await connection.selectRows<{ count: number }>(
        'SELECT COUNT(*) AS count FROM rooms',
    )
    return count
}

export function insertRoom(
    connection: DatabaseConnection,
    { room, lastPointNumber }: RoomRecord,
): Promise<void> {
    return insertRows(connection, 'rooms', COLUMNS, [
        { ...room, lastPointNumber },
    ])
}

/** Updates the columns that change independently of the outline: `name`, `updatedAt` and `lastPointNumber`. */
export function updateRoomRow(
    connection: DatabaseConnection,
    { room, lastPointNumber }: RoomRecord,
): Promise<void> {
    return connection.runStatement(
        'UPDATE rooms SET name = ?, updatedAt = ?, lastPointNumber = ? WHERE id = ?',
        [room.name, room.updatedAt, lastPointNumber, room.id],
    )
}

/** Cascades to the room's corners and points. */
export function deleteRoomRow(
    connection: DatabaseConnection,
    roomId: string,
): Promise<void> {
    return connection.runStatement('DELETE FROM rooms WHERE id = ?', [roomId])
}

export function deleteAllRoomRows(
    connection: DatabaseConnection,
): Promise<void> {
    return connection.runStatement('DELETE FROM rooms')
}
