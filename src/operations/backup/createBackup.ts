import { sum } from 'd3-array'
import { format } from 'date-fns/format'
import { strToU8 } from 'fflate'
import { countRooms, selectRooms } from '../../db/rooms'
import {
    countScanPointsByRoomId,
    selectSnapshotNames,
} from '../../db/scanPoints'
import { selectStoredRoom } from '../../db/storedRooms'
import {
    createManifest,
    getRoomEntryName,
    getSnapshotEntryName,
    MANIFEST_ENTRY_NAME,
} from '../../domain/backup'
import {
    listSnapshotNames,
    replaceSnapshotNames,
    type StoredRoom,
} from '../../domain/room'
import { storedRoomSchema } from '../../domain/roomSchema'
import { parseOrThrow } from '../../domain/storageError'
import type { DatabaseConnection } from '../../services/database'
import type { FileService } from '../../services/files'
import type { SharedFile } from '../../services/sharing'
import type { RoomStorage } from '../openRoomStorage'
import { ignoreCleanupFailure } from '../snapshots'
import { runSteps, type ProgressOptions } from './progress'
import { createZipWriter, type ZipWriter } from './zipWriter'

export interface StorageTotals {
    roomCount: number
    pointCount: number
    snapshotCount: number
}

/** Adds the snapshots of `storedRoom`, and returns it without the references to missing files. */
async function writeSnapshots(
    zip: ZipWriter,
    files: FileService,
    storedRoom: StoredRoom,
    options: ProgressOptions,
): Promise<StoredRoom> {
    const writtenNames = new Map<string, string>()
    await runSteps(
        listSnapshotNames(storedRoom.points),
        options,
        async (name) => {
            const uri = files.getUri('snapshots', name)
            const size = await files.getSize(uri)
            if (size !== null) {
                await zip.addEntry(
                    getSnapshotEntryName(name),
                    await files.readBytes(uri, 0, size),
                )
                writtenNames.set(name, name)
            }
        },
    )
    return replaceSnapshotNames(storedRoom, writtenNames)
}

async function writeArchive(
    zip: ZipWriter,
    connection: DatabaseConnection,
    files: FileService,
    options: ProgressOptions,
): Promise<void> {
    const rooms = await selectRooms(connection)
    const manifest = createManifest(rooms.length, new Date())
    await zip.addEntry(MANIFEST_ENTRY_NAME, strToU8(JSON.stringify(manifest)))
    await runSteps(
        [...rooms.entries()],
        options,
        async ([index, { id }], roomOptions) => {
            // Applying the schema of a restore guarantees that the file can be restored.
            const storedRoom = parseOrThrow(
                storedRoomSchema,
                await selectStoredRoom(connection, id),
            )
            const backupRoom = await writeSnapshots(
                zip,
                files,
                storedRoom,
                roomOptions,
            )
            await zip.addEntry(
                getRoomEntryName(index),
                strToU8(JSON.stringify(backupRoom)),
            )
        },
    )
    await zip.close()
}

/** Returns the amount of data that a backup would hold. */
export function getStorageTotals(storage: RoomStorage): Promise<StorageTotals> {
    return storage.runExclusive(async (connection) => ({
        roomCount: await countRooms(connection),
        pointCount: sum((await countScanPointsByRoomId(connection)).values()),
        snapshotCount: (await selectSnapshotNames(connection)).length,
    }))
}

/** Writes all rooms to a temporary zip file, with one room and one photo in memory at a time. */
export function createBackup(
    storage: RoomStorage,
    options: ProgressOptions = {},
): Promise<SharedFile> {
    const { files } = storage
    const fileName = `Wallgauss-backup-${format(new Date(), 'yyyy-MM-dd')}.zip`
    return storage.runExclusive(async (connection) => {
        try {
            const uri = await files.writeChunks(
                'temporary',
                fileName,
                (writeChunk) =>
                    writeArchive(
                        createZipWriter(writeChunk),
                        connection,
                        files,
                        options,
                    ),
            )
            return { uri, fileName, mimeType: 'application/zip' }
        } catch (error) {
            await ignoreCleanupFailure(
                files.deleteFile(files.getUri('temporary', fileName)),
            )
            throw error
        }
    })
}
