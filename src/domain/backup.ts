import { z } from 'zod'
import { MAX_ROOM_COUNT, type Room } from './room'
import { parseOrThrow, timestampSchema } from './roomSchema'
import { assertWithinLimit } from './storageError'

const BACKUP_FORMAT = 'wallgauss-backup'
const BACKUP_VERSION = 1

/** Applies to the file and to its unpacked content. It is below 2^32, so no backup needs Zip64. */
export const MAX_BACKUP_BYTES = 4_000_000_000
/** Exceeds the JSON of a room in which every count and text is at its limit. */
export const MAX_JSON_ENTRY_BYTES = 4_500_000

export const MANIFEST_ENTRY_NAME = 'wallgauss.json'

/** The fields that the manifest of every format version has. */
const manifestHeaderSchema = z.object({
    format: z.literal(BACKUP_FORMAT),
    version: z.int().positive(),
})

const manifestSchema = manifestHeaderSchema.extend({
    createdAt: timestampSchema,
    roomCount: z.int().min(0).max(MAX_ROOM_COUNT),
    /** The snapshots that points refer to, but whose files were missing during the backup. */
    missingSnapshotNames: z.array(z.string()),
})

export type BackupManifest = z.infer<typeof manifestSchema>

export type RestoreAction = 'add' | 'replace' | 'skipOlder' | 'skipUnchanged'

export interface PlannedRoom {
    id: string
    name: string
    action: RestoreAction
}

/** The effect of restoring a backup. */
export interface RestorePlan {
    backupCreatedAt: string
    rooms: PlannedRoom[]
    /** The number of stored points that the replacements of their rooms lack. */
    removedPointCount: number
}

export function getRoomEntryName(roomIndex: number): string {
    return `rooms/${roomIndex + 1}.json`
}

export function getSnapshotEntryName(snapshotName: string): string {
    return `photos/${snapshotName}`
}

export function createManifest(
    fields: Omit<BackupManifest, 'format' | 'version'>,
): BackupManifest {
    return { format: BACKUP_FORMAT, version: BACKUP_VERSION, ...fields }
}

/** Throws a `StorageError` that distinguishes a foreign, a newer and a corrupt manifest. */
export function parseManifest(json: unknown): BackupManifest {
    const { version } = parseOrThrow(
        manifestHeaderSchema,
        json,
        'foreignBackup',
    )
    assertWithinLimit('newerBackup', version, BACKUP_VERSION)
    return parseOrThrow(manifestSchema, json, 'corruptBackup')
}

/** A room from a backup replaces `storedRoom`, which has the same id, only if it is newer. */
export function chooseRestoreAction(
    backupRoom: Room,
    storedRoom: Room | undefined,
): RestoreAction {
    if (!storedRoom) {
        return 'add'
    }
    if (backupRoom.updatedAt === storedRoom.updatedAt) {
        return 'skipUnchanged'
    }
    return backupRoom.updatedAt > storedRoom.updatedAt ? 'replace' : 'skipOlder'
}

export function isRoomRestored({ action }: PlannedRoom): boolean {
    return action === 'add' || action === 'replace'
}
