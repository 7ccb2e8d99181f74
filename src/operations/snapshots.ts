import { selectSnapshotNames } from '../db/scanPoints'
import { runTransaction } from '../db/transaction'
import type { DatabaseConnection } from '../services/database'
import type { FileService } from '../services/files'

/** Deletes the snapshot files to which no point refers. */
export async function deleteOrphanSnapshots(
    connection: DatabaseConnection,
    files: FileService,
): Promise<void> {
    // BEGIN fails if a failed ROLLBACK left a transaction open, so only committed rows are read.
    const referencedNames = new Set(
        await runTransaction(connection, selectSnapshotNames),
    )
    for (const fileName of await files.listFileNames('snapshots')) {
        if (!referencedNames.has(fileName)) {
            await files.deleteFile(files.getUri('snapshots', fileName))
        }
    }
}

/** Awaits the deletion of unused files. Its failure loses no data, and the next start repeats it. */
export async function ignoreCleanupFailure(
    cleanup: Promise<void>,
): Promise<void> {
    await cleanup.catch(() => undefined)
}
