import { describe, expect, it, jest } from '@jest/globals'
import { buildRoom, type RoomTemplate } from '../../dev/demo/buildRoom'
import { createDemoRooms } from '../../dev/demo/demoRooms'
import { generateRooms } from '../../dev/demo/generateRooms'
import {
    openTestStorage,
    readStoredData,
    writeTemporaryFile,
} from '../test/storageHarness'
import {
    deleteAllData,
    deleteRoom,
    getRoom,
    listRooms,
    renameRoom,
    saveRoom,
} from './rooms'

const STUDY = buildRoom({
    id: 'study',
    name: 'Study',
    points: [
        { wallIndex: 0, offsetCm: 90 },
        { wallIndex: 3, offsetCm: 50, snapshotUri: 'west.jpg' },
    ],
})

describe('saveRoom', () => {
    it('stores the corners of a new room in order', async () => {
        const storage = await openTestStorage()
        await saveRoom(storage, STUDY)
        expect((await getRoom(storage, 'study'))?.corners).toEqual(
            STUDY.corners,
        )
    })

    it('stores one room when the same request runs twice at once', async () => {
        const storage = await openTestStorage()
        await Promise.all([saveRoom(storage, STUDY), saveRoom(storage, STUDY)])
        expect(await listRooms(storage)).toHaveLength(1)
    })

    it.each([
        "'); DROP TABLE rooms; --",
        'a/b: "c"',
        'Küche & Bad 🔩 台所',
        '007',
    ])('stores the name %s literally', async (name) => {
        const storage = await openTestStorage()
        await saveRoom(storage, buildRoom({ id: 'study', name }))
        expect((await getRoom(storage, 'study'))?.room.name).toBe(name)
    })

    it.each<[string, Partial<RoomTemplate>]>([
        ['a blank name', { name: '  ' }],
        ['a name of 61 characters', { name: 'x'.repeat(61) }],
        ['notes of 2,001 characters', { notes: 'x'.repeat(2001) }],
        ['a NUL character', { notes: 'a\0b' }],
        ['a ceiling height of NaN', { ceilingHeightCm: NaN }],
        [
            'crossing walls',
            {
                outline: [
                    [0, 0],
                    [300, 300],
                    [300, 0],
                    [0, 300],
                ],
            },
        ],
    ])('rejects %s', async (_title, fields) => {
        const storage = await openTestStorage()
        await expect(
            saveRoom(storage, buildRoom({ id: 'study', ...fields })),
        ).rejects.toMatchObject({ code: 'invalidData' })
    })

    it('retains createdAt and the points of an existing room', async () => {
        const storage = await openTestStorage([STUDY])
        await saveRoom(storage, buildRoom({ id: 'study', notes: 'Drywall' }))
        expect(await getRoom(storage, 'study')).toMatchObject({
            room: { notes: 'Drywall', createdAt: STUDY.room.createdAt },
            points: STUDY.points,
        })
    })

    it('applies changedPoints', async () => {
        const storage = await openTestStorage([STUDY])
        await saveRoom(storage, {
            ...STUDY,
            changedPoints: [{ id: 'study-point-1', xCm: 95 }],
        })
        expect((await getRoom(storage, 'study'))?.points[0].xCm).toBe(95)
    })

    it('deletes removed points with their snapshots', async () => {
        const storage = await openTestStorage([STUDY])
        await saveRoom(storage, {
            ...STUDY,
            removedPointIds: ['study-point-2'],
        })
        expect(await readStoredData(storage)).toMatchObject({
            rooms: [{ points: [{ pointNumber: 1 }] }],
            snapshotFileCount: 0,
        })
    })

    it('rejects the removal of a corner that starts the wall of a point', async () => {
        const storage = await openTestStorage([STUDY])
        await expect(
            saveRoom(storage, { ...STUDY, corners: STUDY.corners.slice(0, 3) }),
        ).rejects.toMatchObject({ code: 'invalidData' })
    })

    it('rejects room 301', async () => {
        const storage = await openTestStorage(
            generateRooms({ roomCount: 300, pointCount: 0 }),
        )
        await expect(saveRoom(storage, STUDY)).rejects.toMatchObject({
            code: 'roomLimit',
        })
    })

    it('updates one of 300 rooms', async () => {
        const storage = await openTestStorage(
            generateRooms({ roomCount: 300, pointCount: 0 }),
        )
        const { room } = await saveRoom(
            storage,
            buildRoom({ id: 'room-1', name: 'Hall' }),
        )
        expect(room.name).toBe('Hall')
    })
})

describe('listRooms', () => {
    it('returns the point counts, most recently updated room first', async () => {
        const storage = await openTestStorage(createDemoRooms().reverse())
        const summaries = await listRooms(storage)
        expect(
            summaries.map(({ room, pointCount }) => [room.name, pointCount]),
        ).toEqual([
            ['Living room', 6],
            ['Kitchen', 2],
            ['Hallway', 1],
            ['Attic bedroom', 0],
            ['Study', 6],
        ])
    })

    it('includes a weak pulsing point among the 20 thumbnail points', async () => {
        const points = [
            ...Array.from({ length: 30 }, () => ({ strength: 90 })),
            { strength: 20, pulsing: true },
        ]
        const storage = await openTestStorage([
            buildRoom({ id: 'study', points }),
        ])
        const [{ thumbnailPoints }] = await listRooms(storage)
        expect(thumbnailPoints).toHaveLength(20)
        expect(thumbnailPoints.at(-1)).toMatchObject({
            pointNumber: 31,
            pulsing: true,
        })
    })

    it.each([20, 200])('runs four queries for %i rooms', async (roomCount) => {
        const storage = await openTestStorage(
            generateRooms({ roomCount, pointCount: 3 }),
        )
        const selectRows = await storage.runExclusive((connection) =>
            Promise.resolve(jest.spyOn(connection, 'selectRows')),
        )
        await listRooms(storage)
        expect(selectRows).toHaveBeenCalledTimes(4)
    })
})

describe('renameRoom', () => {
    it('stores the trimmed name', async () => {
        const storage = await openTestStorage([STUDY])
        await renameRoom(storage, { roomId: 'study', name: ' Office ' })
        expect((await getRoom(storage, 'study'))?.room.name).toBe('Office')
    })

    it('advances updatedAt although the clock is behind it', async () => {
        const storage = await openTestStorage([
            buildRoom({ id: 'study', updatedAt: '2999-01-01T00:00:00.000Z' }),
        ])
        await renameRoom(storage, { roomId: 'study', name: 'Office' })
        expect((await getRoom(storage, 'study'))?.room.updatedAt).toBe(
            '2999-01-01T00:00:00.001Z',
        )
    })

    it('rejects an unknown roomId', async () => {
        const storage = await openTestStorage()
        await expect(
            renameRoom(storage, { roomId: 'study', name: 'Office' }),
        ).rejects.toMatchObject({ code: 'roomNotFound' })
    })
})

describe('deleteRoom', () => {
    it.each(['rooms', 'corners', 'scanPoints'])(
        'leaves no row in %s',
        async (table) => {
            const storage = await openTestStorage([STUDY])
            await deleteRoom(storage, 'study')
            expect(
                await storage.runExclusive((connection) =>
                    connection.selectRows(`SELECT * FROM ${table}`),
                ),
            ).toEqual([])
        },
    )

    it('deletes only the snapshots of that room', async () => {
        const storage = await openTestStorage(createDemoRooms())
        await deleteRoom(storage, 'kitchen')
        expect(await storage.files.listFileNames('snapshots')).toEqual([
            'living-room-west.jpg',
        ])
    })
})

describe('deleteAllData', () => {
    it('deletes all rooms and snapshots', async () => {
        const storage = await openTestStorage(createDemoRooms())
        await deleteAllData(storage)
        expect(await readStoredData(storage)).toEqual({
            rooms: [],
            snapshotFileCount: 0,
        })
    })

    it('deletes temporary files', async () => {
        const storage = await openTestStorage()
        await writeTemporaryFile(storage, 'report')
        await deleteAllData(storage)
        expect(await storage.files.listFileNames('temporary')).toEqual([])
    })

    it('rejects when a snapshot cannot be deleted', async () => {
        const storage = await openTestStorage([STUDY])
        jest.spyOn(storage.files, 'deleteFile').mockRejectedValue(
            new Error('EACCES'),
        )
        await expect(deleteAllData(storage)).rejects.toThrow('EACCES')
    })
})
