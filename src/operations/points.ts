import {
    countScanPoints,
    deleteScanPoint,
    insertScanPoints,
    selectScanPoint,
    selectSnapshotNames,
    updateScanPoint,
    type PointKey,
} from '../db/scanPoints'
import {
    MAX_POINT_COUNT,
    MAX_SNAPSHOT_BYTES,
    MAX_SNAPSHOT_COUNT,
    type NewCameraSpot,
    type NewScanPoint,
    type PointChanges,
    type ScanPoint,
} from '../domain/room'
import { scanPointSchema } from '../domain/roomSchema'
import {
    assertWithinLimit,
    parseOrThrow,
    StorageError,
} from '../domain/storageError'
import type { DatabaseConnection } from '../services/database'
import type { RoomStorage } from './openRoomStorage'
import { recordRoomChange } from './rooms'

interface SaveCameraSpotsRequest {
    roomId: string
    /** A temporary JPEG file. It is copied, so a failed save can be repeated. */
    photoUri: string
    spots: NewCameraSpot[]
}

/** Stores `fields` under the room's next point number, unless a point with that id exists. */
async function appendPoint(
    connection: DatabaseConnection,
    fields: Omit<ScanPoint, 'pointNumber' | 'createdAt'>,
): Promise<ScanPoint> {
    const { roomId, id: pointId } = fields
    const existingPoint = await selectScanPoint(connection, { roomId, pointId })
    if (existingPoint) {
        return existingPoint
    }
    assertWithinLimit(
        'pointLimit',
        (await countScanPoints(connection, roomId)) + 1,
        MAX_POINT_COUNT,
    )
    const { lastPointNumber } = await recordRoomChange(connection, roomId, {
        addedPointCount: 1,
    })
    const point = parseOrThrow(scanPointSchema, {
        ...fields,
        pointNumber: lastPointNumber,
        createdAt: new Date().toISOString(),
    })
    await insertScanPoints(connection, [point])
    return point
}

export function addPoint(
    storage: RoomStorage,
    { roomId, point }: { roomId: string; point: NewScanPoint },
): Promise<ScanPoint> {
    return storage.runTransaction((connection) =>
        appendPoint(connection, {
            ...point,
            roomId,
            snapshotUri: null,
            screenX: null,
            screenY: null,
        }),
    )
}

/** Stores `spots` as points that share one snapshot file. */
export function saveCameraSpots(
    storage: RoomStorage,
    { roomId, photoUri, spots }: SaveCameraSpotsRequest,
): Promise<ScanPoint[]> {
    const { files } = storage
    return storage.runSnapshotTransaction(async (connection) => {
        const snapshotNames = await selectSnapshotNames(connection)
        assertWithinLimit(
            'snapshotLimit',
            snapshotNames.length + 1,
            MAX_SNAPSHOT_COUNT,
        )
        assertWithinLimit(
            'snapshotTooLarge',
            (await files.getSize(photoUri)) ?? 0,
            MAX_SNAPSHOT_BYTES,
        )

        const snapshotUri = storage.createSnapshotName()
        await files.copyFile(photoUri, 'snapshots', snapshotUri)
        const points: ScanPoint[] = []
        for (const spot of spots) {
            points.push(
                await appendPoint(connection, { ...spot, roomId, snapshotUri }),
            )
        }
        return points
    })
}

export function updatePoint(
    storage: RoomStorage,
    { changes, ...key }: PointKey & { changes: PointChanges },
): Promise<ScanPoint> {
    return storage.runTransaction(async (connection) => {
        const previous = await selectScanPoint(connection, key)
        if (!previous) {
            throw new StorageError(
                'pointNotFound',
                `Room ${key.roomId} has no point with id ${key.pointId}`,
            )
        }
        const point = parseOrThrow(scanPointSchema, { ...previous, ...changes })
        await updateScanPoint(connection, point)
        await recordRoomChange(connection, key.roomId)
        return point
    })
}

/** Deletes a point, and its snapshot file unless another point refers to it. */
export function deletePoint(
    storage: RoomStorage,
    key: PointKey,
): Promise<void> {
    return storage.runSnapshotTransaction(async (connection) => {
        await deleteScanPoint(connection, key)
        await recordRoomChange(connection, key.roomId)
    })
}
