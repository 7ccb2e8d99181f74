import { least, sum } from 'd3-array'
import { strFromU8 } from 'fflate'
import {
    getRoomEntryName,
    getSnapshotEntryName,
    MANIFEST_ENTRY_NAME,
    MAX_BACKUP_BYTES,
    MAX_JSON_ENTRY_BYTES,
    parseManifest,
    type BackupManifest,
} from '../../domain/backup'
import { MAX_SNAPSHOT_BYTES, type StoredRoom } from '../../domain/room'
import { storedRoomSchema } from '../../domain/roomSchema'
import {
    assertWithinLimit,
    parseOrThrow,
    StorageError,
} from '../../domain/storageError'
import type { FileService } from '../../services/files'
import {
    listZipEntries,
    readZipEntry,
    type ZipEntry,
    type ZipSource,
} from './zipReader'

/** A backup file whose entries are unpacked and validated on demand. */
export interface Backup {
    manifest: BackupManifest
    readRoom(roomIndex: number): Promise<StoredRoom>
    readSnapshot(snapshotName: string): Promise<Uint8Array>
}

/** Returns the prefix of the manifest's name. Zipping an unpacked backup again adds a directory. */
function findRootPrefix(entries: ZipEntry[]): string {
    const manifestEntry = least(
        entries.filter(
            ({ name }) => name.split('/').at(-1) === MANIFEST_ENTRY_NAME,
        ),
        ({ name }) => name.length,
    )
    if (!manifestEntry) {
        throw new StorageError(
            'foreignBackup',
            `No entry is named ${MANIFEST_ENTRY_NAME}`,
        )
    }
    return manifestEntry.name.slice(0, -MANIFEST_ENTRY_NAME.length)
}

function parseJson(bytes: Uint8Array): unknown {
    try {
        return JSON.parse(strFromU8(bytes))
    } catch (error) {
        throw new StorageError('corruptBackup', String(error))
    }
}

/** Checks the packed and unpacked sizes of the file at `uri`, then reads its manifest. */
export async function openBackup(
    files: FileService,
    uri: string,
): Promise<Backup> {
    const source: ZipSource = {
        size: (await files.getSize(uri)) ?? 0,
        readBytes: (offset, byteCount) =>
            files.readBytes(uri, offset, byteCount),
    }
    assertWithinLimit('backupTooLarge', source.size, MAX_BACKUP_BYTES)
    const entries = await listZipEntries(source)
    const unpackedSize = sum(entries, (entry) => entry.size)
    assertWithinLimit('backupTooLarge', unpackedSize, MAX_BACKUP_BYTES)

    const rootPrefix = findRootPrefix(entries)
    const entriesByName = new Map(entries.map((entry) => [entry.name, entry]))

    async function readEntry(
        name: string,
        maxBytes: number,
    ): Promise<Uint8Array> {
        const entry = entriesByName.get(rootPrefix + name)
        if (!entry) {
            throw new StorageError('corruptBackup', `Entry ${name} is missing`)
        }
        return readZipEntry(source, entry, maxBytes)
    }

    async function readJson(name: string): Promise<unknown> {
        return parseJson(await readEntry(name, MAX_JSON_ENTRY_BYTES))
    }

    return {
        manifest: parseManifest(await readJson(MANIFEST_ENTRY_NAME)),
        readRoom: async (roomIndex) =>
            parseOrThrow(
                storedRoomSchema,
                await readJson(getRoomEntryName(roomIndex)),
                'corruptBackup',
            ),
        readSnapshot: (snapshotName) =>
            readEntry(getSnapshotEntryName(snapshotName), MAX_SNAPSHOT_BYTES),
    }
}
