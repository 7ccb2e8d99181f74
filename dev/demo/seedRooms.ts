import { replaceStoredRoom } from '../../src/db/storedRooms'
import { listSnapshotNames, type RoomDetail } from '../../src/domain/room'
import type { RoomStorage } from '../../src/operations/openRoomStorage'
import { createDemoRooms } from './demoRooms'
import { getWallPhoto } from './wallPhoto'

/** Stores `rooms` unchanged, with `photoBytes` as the content of each snapshot. */
export function seedRooms(
    storage: RoomStorage,
    rooms: RoomDetail[],
    photoBytes = getWallPhoto(),
): Promise<void> {
    return storage.runSnapshotTransaction(async (connection) => {
        for (const detail of rooms) {
            for (const fileName of listSnapshotNames(detail.points)) {
                await storage.files.writeFile('snapshots', fileName, photoBytes)
            }
            await replaceStoredRoom(connection, {
                ...detail,
                lastPointNumber: detail.points.at(-1)?.pointNumber ?? 0,
            })
        }
    })
}

export function seedDemoRooms(storage: RoomStorage): Promise<void> {
    return seedRooms(storage, createDemoRooms())
}
