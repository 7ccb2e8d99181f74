import { describe, expect, it } from '@jest/globals'
import { buildRoom } from '../../dev/demo/buildRoom'
import { generateRooms } from '../../dev/demo/generateRooms'
import {
    createNewPoint,
    createNewSpot,
    openTestStorage,
    PHOTO_BYTES,
    readStoredData,
    writeTemporaryFile,
} from '../test/storageHarness'
import type { RoomStorage } from './openRoomStorage'
import { addPoint, deletePoint, saveCameraSpots, updatePoint } from './points'
import { getRoom } from './rooms'

const roomId = 'room-1'
const EMPTY_ROOM = buildRoom({ id: roomId })
const ROOM_WITH_SHARED_PHOTO = buildRoom({
    id: roomId,
    points: [{ snapshotUri: 'wall.jpg' }, { snapshotUri: 'wall.jpg' }],
})
const FIRST_POINT = { roomId, pointId: 'room-1-point-1' }
const SECOND_POINT = { roomId, pointId: 'room-1-point-2' }

describe('addPoint', () => {
    const request = { roomId, point: createNewPoint() }

    it('stores every field under point number 1', async () => {
        const storage = await openTestStorage([EMPTY_ROOM])
        await addPoint(storage, request)
        expect((await getRoom(storage, roomId))?.points).toMatchObject([
            { ...request.point, pointNumber: 1 },
        ])
    })

    it('does not reuse the number of a deleted point', async () => {
        const storage = await openTestStorage([ROOM_WITH_SHARED_PHOTO])
        await deletePoint(storage, SECOND_POINT)
        expect((await addPoint(storage, request)).pointNumber).toBe(3)
    })

    it('stores one point when the same request runs twice at once', async () => {
        const storage = await openTestStorage([EMPTY_ROOM])
        await Promise.all([
            addPoint(storage, request),
            addPoint(storage, request),
        ])
        expect((await getRoom(storage, roomId))?.points).toHaveLength(1)
    })

    it('rejects point 1,001 of a room', async () => {
        const storage = await openTestStorage(
            generateRooms({ roomCount: 1, pointCount: 1000 }),
        )
        await expect(addPoint(storage, request)).rejects.toMatchObject({
            code: 'pointLimit',
        })
    })

    it('rejects a note of 501 characters', async () => {
        const storage = await openTestStorage([EMPTY_ROOM])
        const point = createNewPoint({ note: 'x'.repeat(501) })
        await expect(
            addPoint(storage, { roomId, point }),
        ).rejects.toMatchObject({ code: 'invalidData' })
    })

    it('rejects a wall that the room does not have', async () => {
        const storage = await openTestStorage([EMPTY_ROOM])
        const point = createNewPoint({ wallStartCornerId: 'unknown' })
        await expect(addPoint(storage, { roomId, point })).rejects.toThrow(
            'FOREIGN KEY',
        )
    })

    it('rejects an unknown roomId', async () => {
        const storage = await openTestStorage()
        await expect(addPoint(storage, request)).rejects.toMatchObject({
            code: 'roomNotFound',
        })
    })
})

describe('saveCameraSpots', () => {
    async function saveTwoSpots(
        storage: RoomStorage,
        photoBytes: Uint8Array = PHOTO_BYTES,
    ) {
        const photoUri = await writeTemporaryFile(storage, photoBytes)
        return saveCameraSpots(storage, {
            roomId,
            photoUri,
            spots: ['spot-1', 'spot-2'].map(createNewSpot),
        })
    }

    it('stores the relative name of one file in all points', async () => {
        const storage = await openTestStorage([EMPTY_ROOM])
        await saveTwoSpots(storage)
        const [snapshotUri] = await storage.files.listFileNames('snapshots')
        expect((await getRoom(storage, roomId))?.points).toMatchObject([
            { snapshotUri },
            { snapshotUri },
        ])
    })

    it('adds no point or file when it is repeated', async () => {
        const storage = await openTestStorage([EMPTY_ROOM])
        await saveTwoSpots(storage)
        const expected = await readStoredData(storage)
        await saveTwoSpots(storage)
        expect(await readStoredData(storage)).toEqual(expected)
    })

    it('stores nothing when only the first spot fits the point limit', async () => {
        const storage = await openTestStorage(
            generateRooms({ roomCount: 1, pointCount: 999 }),
        )
        const expected = await readStoredData(storage)
        await expect(saveTwoSpots(storage)).rejects.toMatchObject({
            code: 'pointLimit',
        })
        expect(await readStoredData(storage)).toEqual(expected)
    })

    it('rejects a photo of more than 2.5 MB', async () => {
        const storage = await openTestStorage([EMPTY_ROOM])
        await expect(
            saveTwoSpots(storage, new Uint8Array(2_500_001)),
        ).rejects.toMatchObject({ code: 'snapshotTooLarge' })
    })

    it('rejects photo 1,001', async () => {
        const storage = await openTestStorage(
            generateRooms({ roomCount: 2, pointCount: 500, photoCount: 500 }),
        )
        await expect(saveTwoSpots(storage)).rejects.toMatchObject({
            code: 'snapshotLimit',
        })
    })
})

describe('updatePoint', () => {
    const changes = { xCm: 10, heightCm: 142, note: 'Screw' }

    it('changes only the given fields of the given point', async () => {
        const storage = await openTestStorage([ROOM_WITH_SHARED_PHOTO])
        const [first, second] = ROOM_WITH_SHARED_PHOTO.points
        await updatePoint(storage, { ...FIRST_POINT, changes })
        expect((await getRoom(storage, roomId))?.points).toEqual([
            { ...first, ...changes },
            second,
        ])
    })

    it('rejects an unknown pointId', async () => {
        const storage = await openTestStorage([EMPTY_ROOM])
        await expect(
            updatePoint(storage, { ...FIRST_POINT, changes }),
        ).rejects.toMatchObject({ code: 'pointNotFound' })
    })
})

describe('deletePoint', () => {
    it('retains a snapshot that another point refers to', async () => {
        const storage = await openTestStorage([ROOM_WITH_SHARED_PHOTO])
        await deletePoint(storage, FIRST_POINT)
        expect(await storage.files.listFileNames('snapshots')).toEqual([
            'wall.jpg',
        ])
    })

    it('deletes a snapshot with its last point', async () => {
        const storage = await openTestStorage([ROOM_WITH_SHARED_PHOTO])
        await deletePoint(storage, FIRST_POINT)
        await deletePoint(storage, SECOND_POINT)
        expect(await storage.files.listFileNames('snapshots')).toEqual([])
    })
})

describe('updatedAt of the room', () => {
    it.each<[string, (storage: RoomStorage) => Promise<unknown>]>([
        [
            'addPoint',
            (storage) => addPoint(storage, { roomId, point: createNewPoint() }),
        ],
        [
            'updatePoint',
            (storage) => updatePoint(storage, { ...FIRST_POINT, changes: {} }),
        ],
        ['deletePoint', (storage) => deletePoint(storage, FIRST_POINT)],
    ])('changes with %s', async (_name, runOperation) => {
        const storage = await openTestStorage([ROOM_WITH_SHARED_PHOTO])
        await runOperation(storage)
        expect((await getRoom(storage, roomId))?.room.updatedAt).not.toBe(
            ROOM_WITH_SHARED_PHOTO.room.updatedAt,
        )
    })
})
