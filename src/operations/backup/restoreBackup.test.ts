import { describe, expect, it } from '@jest/globals'
import { buildRoom } from '../../../dev/demo/buildRoom'
import { createDemoRooms } from '../../../dev/demo/demoRooms'
import { generateRooms } from '../../../dev/demo/generateRooms'
import type { RoomDetail } from '../../domain/room'
import {
    createBackupBytes,
    createNewPoint,
    openTestStorage,
    readStoredData,
    writeTemporaryFile,
} from '../../test/storageHarness'
import { addPoint, deletePoint } from '../points'
import { deleteRoom, getRoom, listRooms } from '../rooms'
import { createBackup } from './createBackup'
import { planRestore, restoreBackup } from './restoreBackup'

const OLDER_STUDY = buildRoom({
    id: 'study',
    name: 'Study',
    updatedAt: '2026-01-01T12:00:00.000Z',
    points: [{ wallIndex: 0, note: 'Cable' }, { snapshotUri: 'wall.jpg' }],
})
const [FIRST_POINT, PHOTO_POINT] = OLDER_STUDY.points
const NEWER_ROOM = {
    ...OLDER_STUDY.room,
    updatedAt: '2026-02-01T12:00:00.000Z',
}
const EXTENDED_STUDY = {
    ...OLDER_STUDY,
    room: NEWER_ROOM,
    points: [
        ...OLDER_STUDY.points,
        { ...FIRST_POINT, id: 'added-point', pointNumber: 3 },
    ],
}
const EDITED_STUDY = {
    ...OLDER_STUDY,
    room: NEWER_ROOM,
    points: [{ ...FIRST_POINT, note: '' }],
}
/** `EXTENDED_STUDY` as a phone whose clock is behind stores it. */
const BACKDATED_STUDY = { ...EXTENDED_STUDY, room: OLDER_STUDY.room }
const RENAMED_STUDY = {
    ...OLDER_STUDY,
    room: { ...NEWER_ROOM, name: 'Office' },
}

async function prepareRestore(
    backupRooms: RoomDetail[],
    storedRooms: RoomDetail[] = [],
) {
    const storage = await openTestStorage(storedRooms)
    const uri = await writeTemporaryFile(
        storage,
        await createBackupBytes(backupRooms),
    )
    return { storage, uri }
}

describe('planRestore', () => {
    it('returns the action for each room', async () => {
        const { storage, uri } = await prepareRestore(
            [buildRoom({ id: 'hall', name: 'Hall' }), EDITED_STUDY],
            [OLDER_STUDY],
        )
        expect((await planRestore(storage, { uri })).rooms).toEqual([
            { id: 'hall', name: 'Hall', action: 'add' },
            { id: 'study', name: 'Study', action: 'keepBoth' },
        ])
    })

    it('writes nothing', async () => {
        const { storage, uri } = await prepareRestore(createDemoRooms(), [
            OLDER_STUDY,
        ])
        const expected = await readStoredData(storage)
        await planRestore(storage, { uri })
        expect(await readStoredData(storage)).toEqual(expected)
    })

    it.each([
        ['roomLimit', { roomCount: 300, pointCount: 0 }],
        ['snapshotLimit', { roomCount: 1, pointCount: 1000, photoCount: 1000 }],
    ])(
        'rejects with %s when the stored data is at that limit',
        async (code, size) => {
            const { storage, uri } = await prepareRestore(
                [OLDER_STUDY],
                generateRooms(size),
            )
            await expect(planRestore(storage, { uri })).rejects.toMatchObject({
                code,
            })
        },
    )

    it('counts the copy of a stored room towards the room limit', async () => {
        const { storage, uri } = await prepareRestore(
            [EDITED_STUDY],
            [OLDER_STUDY, ...generateRooms({ roomCount: 299, pointCount: 0 })],
        )
        await expect(planRestore(storage, { uri })).rejects.toMatchObject({
            code: 'roomLimit',
        })
    })
})

describe('restoreBackup', () => {
    it.each([
        ['adding a room', OLDER_STUDY, []],
        ['updating a room', EXTENDED_STUDY, [OLDER_STUDY]],
        ['copying the stored version', EDITED_STUDY, [OLDER_STUDY]],
        ['copying the backup version', BACKDATED_STUDY, [RENAMED_STUDY]],
    ])(
        'changes nothing when it is repeated after %s',
        async (_title, backupRoom, storedRooms) => {
            const { storage, uri } = await prepareRestore(
                [backupRoom],
                storedRooms,
            )
            await restoreBackup(storage, { uri })
            const expected = await readStoredData(storage)
            await restoreBackup(storage, { uri })
            expect(await readStoredData(storage)).toEqual(expected)
        },
    )

    it('does not overwrite a newer room', async () => {
        const { storage, uri } = await prepareRestore(
            [OLDER_STUDY],
            [OLDER_STUDY],
        )
        await deletePoint(storage, { roomId: 'study', pointId: PHOTO_POINT.id })
        const expected = await readStoredData(storage)
        await restoreBackup(storage, { uri })
        expect(await readStoredData(storage)).toEqual(expected)
    })

    it('adds an older version as a copy when another phone added a point to it', async () => {
        const { storage, uri } = await prepareRestore(
            [BACKDATED_STUDY],
            [RENAMED_STUDY],
        )
        await restoreBackup(storage, { uri })
        expect(await listRooms(storage)).toMatchObject([
            { room: RENAMED_STUDY.room, pointCount: 2 },
            { pointCount: 3 },
        ])
    })

    it('updates a room that gained a point without duplicating it or its photo', async () => {
        const { storage, uri } = await prepareRestore(
            [EXTENDED_STUDY],
            [OLDER_STUDY],
        )
        await restoreBackup(storage, { uri })
        expect(await readStoredData(storage)).toEqual(
            await readStoredData(await openTestStorage([EXTENDED_STUDY])),
        )
    })

    it('retains the notes, points and photos that a newer version lacks in a copy', async () => {
        const { storage, uri } = await prepareRestore(
            [EDITED_STUDY],
            [OLDER_STUDY],
        )
        await restoreBackup(storage, { uri })
        expect(await readStoredData(storage)).toMatchObject({
            rooms: [
                EDITED_STUDY,
                { points: [{ note: 'Cable' }, { id: PHOTO_POINT.id }] },
            ],
            snapshotFileCount: 1,
        })
    })

    it('does not reuse the point numbers of the stored version', async () => {
        const { storage, uri } = await prepareRestore(
            [EDITED_STUDY],
            [OLDER_STUDY],
        )
        await restoreBackup(storage, { uri })
        const point = await addPoint(storage, {
            roomId: 'study',
            point: createNewPoint(),
        })
        expect(point.pointNumber).toBe(3)
    })

    it('stores photos under generated names', async () => {
        const { storage, uri } = await prepareRestore([OLDER_STUDY])
        await restoreBackup(storage, { uri })
        expect(await storage.files.listFileNames('snapshots')).toEqual([
            expect.stringMatching(/^[\da-f-]{36}\.jpg$/),
        ])
    })

    it('restores a point whose photo was missing during the backup', async () => {
        const storage = await openTestStorage([OLDER_STUDY])
        await storage.files.deleteFile(
            storage.files.getUri('snapshots', 'wall.jpg'),
        )
        const { uri } = await createBackup(storage)
        await deleteRoom(storage, 'study')
        await restoreBackup(storage, { uri })
        expect((await getRoom(storage, 'study'))?.points[1]).toEqual({
            ...PHOTO_POINT,
            snapshotUri: null,
        })
    })

    it('leaves no room or file when it is cancelled midway', async () => {
        const { storage, uri } = await prepareRestore(createDemoRooms())
        const controller = new AbortController()
        const onProgress = (fraction: number) => {
            if (fraction > 0.5) {
                controller.abort()
            }
        }
        await expect(
            restoreBackup(storage, {
                uri,
                onProgress,
                signal: controller.signal,
            }),
        ).rejects.toMatchObject({ code: 'cancelled' })
        expect(await readStoredData(storage)).toEqual({
            rooms: [],
            snapshotFileCount: 0,
        })
    })
})
