import { createHash, randomUUID } from 'node:crypto'
import { createFakeDatabase } from '../../dev/database.fake'
import { seedRooms } from '../../dev/demo/seedRooms'
import { createFakeFiles } from '../../dev/files.fake'
import type { NewCameraSpot, NewScanPoint, RoomDetail } from '../domain/room'
import { createBackup } from '../operations/backup/createBackup'
import {
    openRoomStorage,
    type RoomStorage,
} from '../operations/openRoomStorage'
import { getRoom, listRooms } from '../operations/rooms'

export const PHOTO_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9)

export function createStorageServices(databaseBytes?: Uint8Array) {
    return {
        database: createFakeDatabase(databaseBytes),
        files: createFakeFiles(),
        system: { createId: () => randomUUID() },
    }
}

/** Opens storage on fake services, with `rooms` in it. */
export async function openTestStorage(
    rooms: RoomDetail[] = [],
    photoBytes: Uint8Array = PHOTO_BYTES,
) {
    const services = createStorageServices()
    const storage = await openRoomStorage(services)
    await seedRooms(storage, rooms, photoBytes)
    return { ...storage, files: services.files, services }
}

export function createNewPoint(fields?: Partial<NewScanPoint>): NewScanPoint {
    return {
        id: 'new-point',
        xCm: 120.5,
        yCm: 80,
        heightCm: null,
        wallLabel: null,
        wallStartCornerId: null,
        positionSource: 'tapped',
        strength: 64,
        deltaUt: 2.75,
        mode: 'wire',
        pulsing: true,
        note: '',
        ...fields,
    }
}

export function createNewSpot(id: string): NewCameraSpot {
    return {
        ...createNewPoint({ id, positionSource: 'camera' }),
        screenX: 0.25,
        screenY: 0.5,
    }
}

export function writeTemporaryFile(
    { files }: RoomStorage,
    content: string | Uint8Array,
) {
    return files.writeFile('temporary', randomUUID(), content)
}

/** Returns the backup file of a phone that holds `rooms`. */
export async function createBackupBytes(
    rooms: RoomDetail[],
    photoBytes?: Uint8Array,
) {
    const storage = await openTestStorage(rooms, photoBytes)
    const { uri } = await createBackup(storage)
    return storage.files.getBytes(uri)
}

async function hashSnapshot({ files }: RoomStorage, fileName: string) {
    const content = await files.readBase64(files.getUri('snapshots', fileName))
    return createHash('sha256').update(content).digest('hex')
}

/**
 * Reads everything that is stored. A restore renames snapshots, so each `snapshotUri` is replaced
 * by the hash of its file. Rejects if such a file is missing.
 */
export async function readStoredData(storage: RoomStorage) {
    const rooms = []
    for (const { room } of await listRooms(storage)) {
        const detail = await getRoom(storage, room.id)
        for (const point of detail?.points ?? []) {
            point.snapshotUri &&= await hashSnapshot(storage, point.snapshotUri)
        }
        rooms.push(detail)
    }
    const fileNames = await storage.files.listFileNames('snapshots')
    return { rooms, snapshotFileCount: fileNames.length }
}
