import {
    countRooms,
    deleteAllRoomRows,
    deleteRoomRow,
    selectRoom,
    updateRoomRow,
    type RoomRecord,
} from '../db/rooms'
import {
    replaceStoredRoom,
    selectRoomSummaries,
    selectStoredRoom,
} from '../db/storedRooms'
import { validateCorners } from '../domain/geometry/validateCorners'
import {
    MAX_ROOM_COUNT,
    type Corner,
    type PointChanges,
    type Room,
    type RoomDetail,
    type RoomSummary,
    type ScanPoint,
} from '../domain/room'
import { roomNameSchema, storedRoomSchema } from '../domain/roomSchema'
import {
    assertWithinLimit,
    parseOrThrow,
    StorageError,
} from '../domain/storageError'
import type { DatabaseConnection } from '../services/database'
import type { RoomStorage } from './openRoomStorage'
import { deleteOrphanSnapshots } from './snapshots'

export interface SaveRoomRequest {
    room: Omit<Room, 'createdAt' | 'updatedAt'>
    /** In outline order. A corner that starts the wall of a point must keep its id. */
    corners: Omit<Corner, 'roomId' | 'index'>[]
    changedPoints?: (PointChanges & { id: string })[]
    removedPointIds?: string[]
}

/**
 * Returns the current time, or 1 ms after the room's `updatedAt` if the clock is behind it.
 * A restore compares these timestamps, so each change must increase them.
 */
function getNextUpdatedAt(room?: Room): string {
    const earliestMs = room ? Date.parse(room.updatedAt) + 1 : 0
    return new Date(Math.max(Date.now(), earliestMs)).toISOString()
}

function applyPointChanges(
    points: ScanPoint[],
    { changedPoints = [], removedPointIds }: SaveRoomRequest,
): ScanPoint[] {
    const removedIds = new Set(removedPointIds)
    const changesById = new Map(
        changedPoints.map((changes) => [changes.id, changes]),
    )
    return points
        .filter((point) => !removedIds.has(point.id))
        .map((point) => ({ ...point, ...changesById.get(point.id) }))
}

/** Advances a room's `updatedAt`, applies `changes`, and returns the updated record. */
export async function recordRoomChange(
    connection: DatabaseConnection,
    roomId: string,
    changes: { name?: string; addedPointCount?: number } = {},
): Promise<RoomRecord> {
    const record = await selectRoom(connection, roomId)
    if (!record) {
        throw new StorageError('roomNotFound', `No room has id ${roomId}`)
    }
    const { name = record.room.name, addedPointCount = 0 } = changes
    const updatedRecord = {
        room: {
            ...record.room,
            name,
            updatedAt: getNextUpdatedAt(record.room),
        },
        lastPointNumber: record.lastPointNumber + addedPointCount,
    }
    await updateRoomRow(connection, updatedRecord)
    return updatedRecord
}

/** Returns all rooms, the most recently updated first. */
export function listRooms(storage: RoomStorage): Promise<RoomSummary[]> {
    return storage.runExclusive(selectRoomSummaries)
}

export function getRoom(
    storage: RoomStorage,
    roomId: string,
): Promise<RoomDetail | null> {
    return storage.runExclusive((connection) =>
        selectStoredRoom(connection, roomId),
    )
}

/** Creates the room, or updates the room that has its id. */
export function saveRoom(
    storage: RoomStorage,
    request: SaveRoomRequest,
): Promise<RoomDetail> {
    const { room, corners } = request
    return storage.runSnapshotTransaction(async (connection) => {
        const outlineError = validateCorners(corners)
        if (outlineError) {
            throw new StorageError(
                'invalidData',
                `corners must form a valid outline, got ${outlineError.code}`,
            )
        }
        const previous = await selectStoredRoom(connection, room.id)
        if (!previous) {
            assertWithinLimit(
                'roomLimit',
                (await countRooms(connection)) + 1,
                MAX_ROOM_COUNT,
            )
        }
        const updatedAt = getNextUpdatedAt(previous?.room)
        const storedRoom = parseOrThrow(storedRoomSchema, {
            room: {
                ...room,
                createdAt: previous?.room.createdAt ?? updatedAt,
                updatedAt,
            },
            corners: corners.map((corner, index) => ({
                ...corner,
                roomId: room.id,
                index,
            })),
            points: applyPointChanges(previous?.points ?? [], request),
            lastPointNumber: previous?.lastPointNumber ?? 0,
        })
        await replaceStoredRoom(connection, storedRoom)
        return storedRoom
    })
}

export async function renameRoom(
    storage: RoomStorage,
    { roomId, name }: { roomId: string; name: string },
): Promise<void> {
    const changes = { name: parseOrThrow(roomNameSchema, name) }
    await storage.runTransaction((connection) =>
        recordRoomChange(connection, roomId, changes),
    )
}

/** Deletes a room with its corners, points and snapshot files. */
export function deleteRoom(
    storage: RoomStorage,
    roomId: string,
): Promise<void> {
    return storage.runSnapshotTransaction((connection) =>
        deleteRoomRow(connection, roomId),
    )
}

/** Deletes every room, snapshot and cached file. Unlike `deleteRoom`, it rejects if a file remains. */
export function deleteAllData(storage: RoomStorage): Promise<void> {
    return storage.runExclusive(async (connection) => {
        await deleteAllRoomRows(connection)
        await deleteOrphanSnapshots(connection, storage.files)
        await storage.files.deleteTemporaryFiles()
        await connection.executeScript('VACUUM')
    })
}
