import { countRooms } from '../../db/rooms'
import { selectSnapshotNames } from '../../db/scanPoints'
import { replaceStoredRoom, selectStoredRoom } from '../../db/storedRooms'
import {
    chooseRestoreAction,
    isRoomRestored,
    type PlannedRoom,
    type RestorePlan,
} from '../../domain/backup'
import {
    listSnapshotNames,
    MAX_ROOM_COUNT,
    MAX_SNAPSHOT_COUNT,
    type ScanPoint,
    type StoredRoom,
} from '../../domain/room'
import { assertWithinLimit, StorageError } from '../../domain/storageError'
import type { DatabaseConnection } from '../../services/database'
import type { RoomStorage } from '../openRoomStorage'
import { openBackup, type Backup } from './openBackup'
import {
    createStepOptions,
    reportProgress,
    type ProgressOptions,
} from './progress'

export interface RestoreRequest extends ProgressOptions {
    uri: string
}

/** Receives the validated content of each room that is added or replaced. */
interface RestoreTarget {
    /** Resolves to the name under which the snapshot is stored. */
    writeSnapshot(bytes: Uint8Array): Promise<string | null>
    writeRoom(storedRoom: StoredRoom): Promise<void>
}

const DRY_RUN_TARGET: RestoreTarget = {
    writeSnapshot: () => Promise.resolve(null),
    writeRoom: () => Promise.resolve(),
}

function countRemovedPoints(
    storedPoints: ScanPoint[],
    backupPoints: ScanPoint[],
): number {
    const backupPointIds = new Set(backupPoints.map((point) => point.id))
    return storedPoints.filter((point) => !backupPointIds.has(point.id)).length
}

/** Snapshots get new names, so no text from the backup becomes a path. */
async function transferRoom(
    backup: Backup,
    backupRoom: StoredRoom,
    target: RestoreTarget,
    options: ProgressOptions,
): Promise<void> {
    const names = listSnapshotNames(backupRoom.points).filter(
        (name) => !backup.manifest.missingSnapshotNames.includes(name),
    )
    const newNames = new Map<string | null, string | null>()
    for (const [index, name] of names.entries()) {
        reportProgress(options, index / names.length)
        newNames.set(
            name,
            await target.writeSnapshot(await backup.readSnapshot(name)),
        )
    }
    await target.writeRoom({
        ...backupRoom,
        points: backupRoom.points.map((point) => ({
            ...point,
            snapshotUri: newNames.get(point.snapshotUri) ?? null,
        })),
    })
}

async function transferBackup(
    connection: DatabaseConnection,
    backup: Backup,
    target: RestoreTarget,
    options: ProgressOptions,
): Promise<RestorePlan> {
    const { createdAt, roomCount } = backup.manifest
    const storedRoomCount = await countRooms(connection)
    const rooms: PlannedRoom[] = []
    let retainedSnapshotCount = (await selectSnapshotNames(connection)).length
    let restoredSnapshotCount = 0
    let removedPointCount = 0

    for (let index = 0; index < roomCount; index++) {
        const roomOptions = createStepOptions(options, index, roomCount)
        const backupRoom = await backup.readRoom(index)
        const { room, points } = backupRoom
        if (rooms.some(({ id }) => id === room.id)) {
            throw new StorageError(
                'corruptBackup',
                `Room id ${room.id} occurs twice`,
            )
        }
        const stored = await selectStoredRoom(connection, room.id)
        const plannedRoom = {
            id: room.id,
            name: room.name,
            action: chooseRestoreAction(room, stored?.room),
        }
        rooms.push(plannedRoom)
        if (isRoomRestored(plannedRoom)) {
            const storedPoints = stored?.points ?? []
            removedPointCount += countRemovedPoints(storedPoints, points)
            retainedSnapshotCount -= listSnapshotNames(storedPoints).length
            restoredSnapshotCount += listSnapshotNames(points).length
            assertWithinLimit(
                'corruptBackup',
                restoredSnapshotCount,
                MAX_SNAPSHOT_COUNT,
            )
            const lastPointNumber = Math.max(
                backupRoom.lastPointNumber,
                stored?.lastPointNumber ?? 0,
            )
            await transferRoom(
                backup,
                { ...backupRoom, lastPointNumber },
                target,
                roomOptions,
            )
        }
        reportProgress(roomOptions, 1)
    }

    const addedRooms = rooms.filter(({ action }) => action === 'add')
    assertWithinLimit(
        'roomLimit',
        storedRoomCount + addedRooms.length,
        MAX_ROOM_COUNT,
    )
    assertWithinLimit(
        'snapshotLimit',
        retainedSnapshotCount + restoredSnapshotCount,
        MAX_SNAPSHOT_COUNT,
    )
    return { backupCreatedAt: createdAt, rooms, removedPointCount }
}

/** Runs every check of `restoreBackup` and returns what it would do, without writing anything. */
export function planRestore(
    storage: RoomStorage,
    request: RestoreRequest,
): Promise<RestorePlan> {
    return storage.runExclusive(async (connection) => {
        const backup = await openBackup(storage.files, request.uri)
        return transferBackup(connection, backup, DRY_RUN_TARGET, request)
    })
}

/** Restores the backup at `uri` in one transaction. */
export function restoreBackup(
    storage: RoomStorage,
    request: RestoreRequest,
): Promise<RestorePlan> {
    return storage.runSnapshotTransaction(async (connection) => {
        const backup = await openBackup(storage.files, request.uri)
        const target: RestoreTarget = {
            writeSnapshot: async (bytes) => {
                const fileName = storage.createSnapshotName()
                await storage.files.writeFile('snapshots', fileName, bytes)
                return fileName
            },
            writeRoom: (storedRoom) =>
                replaceStoredRoom(connection, storedRoom),
        }
        return transferBackup(connection, backup, target, request)
    })
}
