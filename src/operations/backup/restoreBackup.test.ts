import { describe, expect, it } from '@jest/globals'
import { strToU8 } from 'fflate'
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
import { addPoint } from '../points'
import { deleteRoom, getRoom } from '../rooms'
import { createBackup, getStorageTotals } from './createBackup'
import { planRestore, restoreBackup } from './restoreBackup'

const OLDER_STUDY = buildRoom({
    id: 'study',
    name: 'Older',
    updatedAt: '2026-01-01T00:00:00.000Z',
    points: [{}, {}, { snapshotUri: 'older.jpg' }],
})
const NEWER_STUDY = buildRoom({
    id: 'study',
    name: 'Newer',
    updatedAt: '2026-01-01T00:00:00.001Z',
    points: [{}],
})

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
    it.each([
        ['add', NEWER_STUDY, []],
        ['replace', NEWER_STUDY, [OLDER_STUDY]],
        ['skipOlder', OLDER_STUDY, [NEWER_STUDY]],
        ['skipUnchanged', NEWER_STUDY, [NEWER_STUDY]],
    ])('plans the action %s', async (action, backupRoom, storedRooms) => {
        const { storage, uri } = await prepareRestore([backupRoom], storedRooms)
        expect((await planRestore(storage, { uri })).rooms).toMatchObject([
            { action },
        ])
    })

    it('counts the points that a replacement removes', async () => {
        const { storage, uri } = await prepareRestore(
            [NEWER_STUDY],
            [OLDER_STUDY],
        )
        expect((await planRestore(storage, { uri })).removedPointCount).toBe(2)
    })

    it('writes nothing', async () => {
        const { storage, uri } = await prepareRestore(createDemoRooms())
        await planRestore(storage, { uri })
        expect(await readStoredData(storage)).toEqual({
            rooms: [],
            snapshotFileCount: 0,
        })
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
})

describe('restoreBackup', () => {
    it('reproduces all rooms, points and photos on an empty phone', async () => {
        const rooms = createDemoRooms()
        const { storage, uri } = await prepareRestore(rooms)
        await restoreBackup(storage, { uri })
        expect(await readStoredData(storage)).toEqual(
            await readStoredData(await openTestStorage(rooms)),
        )
    })

    it.each([
        [
            'contains zip signatures',
            'a PK\x03\x04 PK\x07\x08 PK\x01\x02 PK\x05\x06 b',
        ],
        ['spans several chunks', '0123456'.repeat(100_000)],
        ['is empty', ''],
    ])('reproduces a photo that %s', async (_title, content) => {
        const storage = await openTestStorage()
        const bytes = await createBackupBytes([OLDER_STUDY], strToU8(content))
        await restoreBackup(storage, {
            uri: await writeTemporaryFile(storage, bytes),
        })
        const [fileName] = await storage.files.listFileNames('snapshots')
        expect(
            await storage.files.readBase64(
                storage.files.getUri('snapshots', fileName),
            ),
        ).toBe(btoa(content))
    })

    it.each([
        { roomCount: 300, pointCount: 1, photoCount: 0 },
        { roomCount: 1, pointCount: 1000, photoCount: 1000 },
    ])('restores a backup at the limits %j', async (size) => {
        const rooms = generateRooms(size)
        const { storage, uri } = await prepareRestore(rooms)
        await restoreBackup(storage, { uri })
        expect(await getStorageTotals(storage)).toEqual(
            await getStorageTotals(await openTestStorage(rooms)),
        )
    })

    it('changes nothing when it is repeated', async () => {
        const { storage, uri } = await prepareRestore(createDemoRooms())
        await restoreBackup(storage, { uri })
        const expected = await readStoredData(storage)
        await restoreBackup(storage, { uri })
        expect(await readStoredData(storage)).toEqual(expected)
    })

    it('does not overwrite a newer room', async () => {
        const { storage, uri } = await prepareRestore(
            [OLDER_STUDY],
            [NEWER_STUDY],
        )
        await restoreBackup(storage, { uri })
        expect(await getRoom(storage, 'study')).toMatchObject({
            ...NEWER_STUDY,
        })
    })

    it('replaces an older room with its points and photos', async () => {
        const { storage, uri } = await prepareRestore(
            [NEWER_STUDY],
            [OLDER_STUDY],
        )
        await restoreBackup(storage, { uri })
        expect(await readStoredData(storage)).toMatchObject({
            rooms: [NEWER_STUDY],
            snapshotFileCount: 0,
        })
    })

    it('does not reuse the point numbers of a replaced room', async () => {
        const { storage, uri } = await prepareRestore(
            [NEWER_STUDY],
            [OLDER_STUDY],
        )
        await restoreBackup(storage, { uri })
        const point = await addPoint(storage, {
            roomId: 'study',
            point: createNewPoint(),
        })
        expect(point.pointNumber).toBe(4)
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
            storage.files.getUri('snapshots', 'older.jpg'),
        )
        const { uri } = await createBackup(storage)
        await deleteRoom(storage, 'study')
        await restoreBackup(storage, { uri })
        expect((await getRoom(storage, 'study'))?.points[2]).toEqual({
            ...OLDER_STUDY.points[2],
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
