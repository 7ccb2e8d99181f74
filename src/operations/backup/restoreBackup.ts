import { range } from 'd3-array'
import { countRooms } from '../../db/rooms'
import { hasAllScanPoints, selectSnapshotNames } from '../../db/scanPoints'
import { replaceStoredRoom, selectStoredRoom } from '../../db/storedRooms'
import {
    chooseRestoreAction,
    createDatedCopy,
    isOlderVersion,
    isRoomRestored,
    listForeignPointIds,
    type PlannedRoom,
    type RestoreAction,
    type RestorePlan,
} from '../../domain/restorePlan'
import {
    listSnapshotNames,
    MAX_ROOM_COUNT,
    MAX_SNAPSHOT_COUNT,
    replaceSnapshotNames,
    type StoredRoom,
} from '../../domain/room'
import { assertWithinLimit, StorageError } from '../../domain/storageError'
import type { DatabaseConnection } from '../../services/database'
import type { RoomStorage } from '../openRoomStorage'
import { openBackup, type Backup } from './openBackup'
import { runSteps, type ProgressOptions } from './progress'

export interface RestoreRequest extends ProgressOptions {
    uri: string
}

/** A room from the backup, the stored room that has its id, and what to do with them. */
interface RoomMatch {
    backupRoom: StoredRoom
    storedRoom: StoredRoom | null
    action: RestoreAction
}

async function matchRoom(
    connection: DatabaseConnection,
    backupRoom: StoredRoom,
): Promise<RoomMatch> {
    const storedRoom = await selectStoredRoom(connection, backupRoom.room.id)
    if (!storedRoom) {
        return { backupRoom, storedRoom, action: 'add' }
    }
    const action = chooseRestoreAction(backupRoom, storedRoom)
    // A copy retains its point ids, so a repeated restore finds them and adds no second copy.
    const isSkippingNewPoints =
        action === 'skipOlder' &&
        !(await hasAllScanPoints(
            connection,
            listForeignPointIds(backupRoom, storedRoom),
        ))
    return {
        backupRoom,
        storedRoom,
        action: isSkippingNewPoints ? 'keepBoth' : action,
    }
}

/** Returns the rooms to write. Of two versions that are both kept, the newer retains the id. */
function listRoomsToWrite(
    storage: RoomStorage,
    { backupRoom, storedRoom, action }: RoomMatch,
): StoredRoom[] {
    if (!storedRoom) {
        return [backupRoom]
    }
    if (isOlderVersion(backupRoom, storedRoom)) {
        return [createDatedCopy(backupRoom, storage.createId())]
    }
    const replacement = {
        ...backupRoom,
        lastPointNumber: Math.max(
            backupRoom.lastPointNumber,
            storedRoom.lastPointNumber,
        ),
    }
    return action === 'keepBoth'
        ? [replacement, createDatedCopy(storedRoom, storage.createId())]
        : [replacement]
}

/** Validates every room and the limits, and passes each room that is not skipped to `visitRoom`. */
async function visitBackupRooms(
    connection: DatabaseConnection,
    backup: Backup,
    options: ProgressOptions,
    visitRoom: (match: RoomMatch, options: ProgressOptions) => Promise<void>,
): Promise<RestorePlan> {
    const rooms: PlannedRoom[] = []
    let roomCount = await countRooms(connection)
    let snapshotCount = (await selectSnapshotNames(connection)).length

    const roomIndices = range(backup.manifest.roomCount)
    await runSteps(roomIndices, options, async (roomIndex, roomOptions) => {
        const backupRoom = await backup.readRoom(roomIndex)
        const { id, name } = backupRoom.room
        if (rooms.some((room) => room.id === id)) {
            throw new StorageError(
                'corruptBackup',
                `Room id ${id} occurs twice`,
            )
        }
        const match = await matchRoom(connection, backupRoom)
        const plannedRoom = { id, name, action: match.action }
        rooms.push(plannedRoom)
        if (!isRoomRestored(plannedRoom)) {
            return
        }
        snapshotCount += listSnapshotNames(backupRoom.points).length
        if (match.storedRoom && match.action === 'update') {
            snapshotCount -= listSnapshotNames(match.storedRoom.points).length
        } else {
            roomCount += 1
        }
        assertWithinLimit('roomLimit', roomCount, MAX_ROOM_COUNT)
        assertWithinLimit('snapshotLimit', snapshotCount, MAX_SNAPSHOT_COUNT)
        await visitRoom(match, roomOptions)
    })
    return { backupCreatedAt: backup.manifest.createdAt, rooms }
}

/** Runs every check of `restoreBackup` and returns what it would do, without writing anything. */
export function planRestore(
    storage: RoomStorage,
    request: RestoreRequest,
): Promise<RestorePlan> {
    return storage.runExclusive(async (connection) => {
        const backup = await openBackup(storage.files, request.uri)
        return visitBackupRooms(connection, backup, request, (match, options) =>
            runSteps(
                listSnapshotNames(match.backupRoom.points),
                options,
                (name) => backup.readSnapshot(name),
            ),
        )
    })
}

/** Writes a room's snapshots under new names, so that no text from the backup becomes a path. */
async function restoreSnapshots(
    storage: RoomStorage,
    backup: Backup,
    backupRoom: StoredRoom,
    options: ProgressOptions,
): Promise<StoredRoom> {
    const newNames = new Map<string, string>()
    await runSteps(
        listSnapshotNames(backupRoom.points),
        options,
        async (name) => {
            const bytes = await backup.readSnapshot(name)
            const newName = storage.createSnapshotName()
            await storage.files.writeFile('snapshots', newName, bytes)
            newNames.set(name, newName)
        },
    )
    return replaceSnapshotNames(backupRoom, newNames)
}

/** Restores the backup at `uri` in one transaction. */
export function restoreBackup(
    storage: RoomStorage,
    request: RestoreRequest,
): Promise<RestorePlan> {
    return storage.runSnapshotTransaction(async (connection) => {
        const backup = await openBackup(storage.files, request.uri)
        return visitBackupRooms(
            connection,
            backup,
            request,
            async (match, options) => {
                const backupRoom = await restoreSnapshots(
                    storage,
                    backup,
                    match.backupRoom,
                    options,
                )
                for (const room of listRoomsToWrite(storage, {
                    ...match,
                    backupRoom,
                })) {
                    await replaceStoredRoom(connection, room)
                }
            },
        )
    })
}
