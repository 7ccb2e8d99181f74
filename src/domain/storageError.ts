export const STORAGE_ERROR_CODES = [
    'roomNotFound',
    'pointNotFound',
    'roomLimit',
    'pointLimit',
    'snapshotLimit',
    'snapshotTooLarge',
    'invalidData',
    'newerDatabase',
    'foreignBackup',
    'truncatedBackup',
    'corruptBackup',
    'newerBackup',
    'backupTooLarge',
    'cancelled',
    'ioFailure',
] as const

export type StorageErrorCode = (typeof STORAGE_ERROR_CODES)[number]

/** The serializable form of a storage error. `message` is for developers. */
export interface StorageFailure {
    code: StorageErrorCode
    message: string
}

export class StorageError extends Error {
    readonly code: StorageErrorCode

    constructor(code: StorageErrorCode, message: string) {
        super(message)
        this.name = 'StorageError'
        this.code = code
    }
}

/** Any error other than a `StorageError` comes from SQLite or the file system. */
export function toStorageFailure(error: unknown): StorageFailure {
    return {
        code: error instanceof StorageError ? error.code : 'ioFailure',
        message: String(error),
    }
}

/** Throws a `StorageError` with `code` if `value` exceeds `limit`. */
export function assertWithinLimit(
    code: StorageErrorCode,
    value: number,
    limit: number,
): void {
    if (value > limit) {
        throw new StorageError(
            code,
            `${code}: value must be <= ${limit}, got ${value}`,
        )
    }
}
