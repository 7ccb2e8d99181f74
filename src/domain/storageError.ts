import { z } from 'zod'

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

/** Returns `value` as parsed by `schema`, or throws a `StorageError` with `code`. */
export function parseOrThrow<Value>(
    schema: z.ZodType<Value>,
    value: unknown,
    code: StorageErrorCode = 'invalidData',
): Value {
    const result = schema.safeParse(value)
    if (!result.success) {
        throw new StorageError(code, z.prettifyError(result.error))
    }
    return result.data
}
