import { z } from 'zod'
import { MAX_ROOM_COUNT } from './room'
import { timestampSchema } from './roomSchema'
import { assertWithinLimit, parseOrThrow } from './storageError'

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
})

export type BackupManifest = z.infer<typeof manifestSchema>

export function getRoomEntryName(roomIndex: number): string {
    return `rooms/${roomIndex + 1}.json`
}

export function getSnapshotEntryName(snapshotName: string): string {
    return `photos/${snapshotName}`
}

export function createManifest(roomCount: number, date: Date): BackupManifest {
    return {
        format: BACKUP_FORMAT,
        version: BACKUP_VERSION,
        createdAt: date.toISOString(),
        roomCount,
    }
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
