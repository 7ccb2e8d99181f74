import { afterEach, describe, expect, it, jest } from '@jest/globals'
import { strToU8 } from 'fflate'
import { buildRoom, type RoomTemplate } from '../../../dev/demo/buildRoom'
import { createDemoRooms } from '../../../dev/demo/demoRooms'
import { generateRooms } from '../../../dev/demo/generateRooms'
import {
    createRectangle,
    createRegularPolygon,
} from '../../../dev/demo/outlines'
import type { RoomDetail } from '../../domain/room'
import {
    openTestStorage,
    readStoredData,
    writeTemporaryFile,
} from '../../test/storageHarness'
import { createBackup } from './createBackup'
import { restoreBackup } from './restoreBackup'

const ROOM_WITH_PHOTO = buildRoom({
    id: 'study',
    points: [{ snapshotUri: 'wall.jpg' }],
})

/** Backs up `rooms` and restores them to empty storage. Returns the data of both storages. */
async function runRoundTrip(rooms: RoomDetail[], photoBytes?: Uint8Array) {
    const source = await openTestStorage(rooms, photoBytes)
    const target = await openTestStorage()
    const { uri } = await createBackup(source)
    await restoreBackup(target, {
        uri: await writeTemporaryFile(target, source.files.getBytes(uri)),
    })
    return {
        original: await readStoredData(source),
        restored: await readStoredData(target),
    }
}

afterEach(() => {
    jest.useRealTimers()
})

// The limits are literals, so that a release that lowers one fails these tests.
describe('a backup and its restore', () => {
    it('reproduce all rooms, points and photos', async () => {
        const { original, restored } = await runRoundTrip(createDemoRooms())
        expect(restored).toEqual(original)
    })

    it.each([
        [
            'contains zip signatures',
            'a PK\x03\x04 PK\x07\x08 PK\x01\x02 PK\x05\x06 b',
        ],
        ['has 2.5 MB', '0123456789'.repeat(250_000)],
        ['is empty', ''],
    ])('reproduce a photo that %s', async (_title, content) => {
        const { original, restored } = await runRoundTrip(
            [ROOM_WITH_PHOTO],
            strToU8(content),
        )
        expect(restored).toEqual(original)
    })

    it.each([
        { roomCount: 300, pointCount: 1, photoCount: 0 },
        { roomCount: 1, pointCount: 1000, photoCount: 1000 },
    ])('reproduce data at the limits %j', async (size) => {
        const { original, restored } = await runRoundTrip(generateRooms(size))
        expect(restored).toEqual(original)
    })

    it.each<[string, Partial<RoomTemplate>]>([
        ['a name of 60 characters', { name: 'x'.repeat(60) }],
        ['notes of 2,000 characters', { notes: 'x'.repeat(2000) }],
        [
            'a point note of 500 characters',
            { points: [{ note: 'x'.repeat(500) }] },
        ],
        ['100 corners', { outline: createRegularPolygon(100, 500) }],
        ['walls of 10 and 5,000 cm', { outline: createRectangle(5000, 10) }],
        [
            'a stored outline that validateCorners rejects',
            {
                outline: [
                    [0, 0],
                    [400, 0],
                    [400, 300],
                    [200, 0],
                    [0, 300],
                ],
            },
        ],
    ])('reproduce a room with %s', async (_title, fields) => {
        const { original, restored } = await runRoundTrip([
            buildRoom({ id: 'study', ...fields }),
        ])
        expect(restored).toEqual(original)
    })

    it.each(['1970-01-01T00:00:00.000Z', '2100-06-01T00:00:00.000Z'])(
        'succeed when the device clock reads %s',
        async (updatedAt) => {
            jest.useFakeTimers({ now: Date.parse(updatedAt) })
            const { original, restored } = await runRoundTrip([
                buildRoom({ id: 'study', updatedAt }),
            ])
            expect(restored).toEqual(original)
        },
    )
})
