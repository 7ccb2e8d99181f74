import pLimit from 'p-limit'
import { openDatabase } from '../db/openDatabase'
import { runTransaction, type DatabaseTask } from '../db/transaction'
import type { DatabaseService } from '../services/database'
import type { FileService } from '../services/files'
import type { SystemService } from '../services/system'
import { deleteOrphanSnapshots, ignoreCleanupFailure } from './snapshots'

export interface StorageServices {
    database: DatabaseService
    files: FileService
    system: Pick<SystemService, 'createId'>
}

/**
 * The database and the snapshot files. Tasks run one at a time, because a statement on the shared
 * connection would otherwise join another task's transaction. A task must not await another task.
 */
export interface RoomStorage {
    files: FileService
    createId(): string
    createSnapshotName(): string
    runExclusive<Result>(task: DatabaseTask<Result>): Promise<Result>
    runTransaction<Result>(task: DatabaseTask<Result>): Promise<Result>
    /**
     * Runs a transaction that creates snapshot files or deletes points. Whether it commits or rolls
     * back, the files to which no point refers are deleted afterwards.
     */
    runSnapshotTransaction<Result>(task: DatabaseTask<Result>): Promise<Result>
}

/**
 * Opens and migrates the database, then deletes the files that an interrupted operation left.
 * If it rejects, no row or file has been deleted, and it can be called again.
 */
export async function openRoomStorage({
    database,
    files,
    system,
}: StorageServices): Promise<RoomStorage> {
    const connection = await openDatabase(database)
    const enqueue = pLimit(1)
    const cleanUpSnapshots = (): Promise<void> =>
        ignoreCleanupFailure(deleteOrphanSnapshots(connection, files))

    await cleanUpSnapshots()
    await ignoreCleanupFailure(files.deleteTemporaryFiles())

    return {
        files,
        createId: system.createId,
        createSnapshotName: () => `${system.createId()}.jpg`,
        runExclusive: (task) => enqueue(() => task(connection)),
        runTransaction: (task) =>
            enqueue(() => runTransaction(connection, task)),
        runSnapshotTransaction: (task) =>
            enqueue(async () => {
                try {
                    return await runTransaction(connection, task)
                } finally {
                    await cleanUpSnapshots()
                }
            }),
    }
}
