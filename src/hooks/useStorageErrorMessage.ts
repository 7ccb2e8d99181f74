import type { SerializedError } from '@reduxjs/toolkit'
import { useTranslation } from 'react-i18next'
import { MAX_BACKUP_BYTES } from '../domain/backup'
import {
    MAX_POINT_COUNT,
    MAX_ROOM_COUNT,
    MAX_SNAPSHOT_BYTES,
    MAX_SNAPSHOT_COUNT,
} from '../domain/room'
import {
    STORAGE_ERROR_CODES,
    type StorageFailure,
} from '../domain/storageError'

const LIMITS = {
    maxRoomCount: MAX_ROOM_COUNT,
    maxPointCount: MAX_POINT_COUNT,
    maxSnapshotCount: MAX_SNAPSHOT_COUNT,
    maxSnapshotMegabytes: MAX_SNAPSHOT_BYTES / 1e6,
    maxBackupGigabytes: MAX_BACKUP_BYTES / 1e9,
}

/** Returns a function that translates the error of a `roomsApi` endpoint into its cause and remedy. */
export function useStorageErrorMessage(): (
    error: StorageFailure | SerializedError,
) => string {
    const { t } = useTranslation()
    return (error) => {
        const code = STORAGE_ERROR_CODES.find(
            (knownCode) => knownCode === error.code,
        )
        return t(`storage.${code ?? 'ioFailure'}`, LIMITS)
    }
}
