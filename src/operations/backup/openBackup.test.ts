import { beforeAll, describe, expect, it, jest } from '@jest/globals'
import * as fc from 'fast-check'
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate'
import { generateRooms } from '../../../dev/demo/generateRooms'
import { toStorageFailure } from '../../domain/storageError'
import {
    createBackupBytes,
    openTestStorage,
    readStoredData,
    writeTemporaryFile,
} from '../../test/storageHarness'
import { planRestore, restoreBackup } from './restoreBackup'

const ROOMS = generateRooms({ roomCount: 2, pointCount: 2, photoCount: 1 })
const PHOTO_ENTRY_NAME = 'photos/room-2-photo-1.jpg'
const NO_DATA = { rooms: [], snapshotFileCount: 0 }

let backupBytes: Uint8Array
let expectedData: Awaited<ReturnType<typeof readStoredData>>

beforeAll(async () => {
    backupBytes = await createBackupBytes(ROOMS)
    expectedData = await readStoredData(await openTestStorage(ROOMS))
})

/** Restores `bytes` on an empty phone, and returns the error code and the data afterwards. */
async function restoreBytes(bytes: Uint8Array) {
    const storage = await openTestStorage()
    const uri = await writeTemporaryFile(storage, bytes)
    const code = await restoreBackup(storage, { uri }).then(
        () => null,
        (error: unknown) => toStorageFailure(error).code,
    )
    return { code, data: await readStoredData(storage) }
}

function replaceText(bytes: Uint8Array, search: string, replacement: string) {
    return strToU8(strFromU8(bytes, true).replaceAll(search, replacement), true)
}

function addEntries(entries: Record<string, Uint8Array>) {
    return zipSync({ ...unzipSync(backupBytes), ...entries })
}

function editEntry(name: string, search: string, replacement: string) {
    return addEntries({
        [name]: replaceText(unzipSync(backupBytes)[name], search, replacement),
    })
}

function renameEntries(getName: (name: string) => string): Unzipped {
    return Object.fromEntries(
        Object.entries(unzipSync(backupBytes)).map(([name, content]) => [
            getName(name),
            content,
        ]),
    )
}

/** Returns a backup in which a photo unpacks to 5 MB of zeros but declares `declaredSize`. */
function createZipBomb(declaredSize: number) {
    const bytes = Buffer.from(
        addEntries({ [PHOTO_ENTRY_NAME]: new Uint8Array(5_000_000) }),
    )
    // In a central directory header, the size precedes the name by 22 bytes.
    bytes.writeUInt32LE(declaredSize, bytes.lastIndexOf(PHOTO_ENTRY_NAME) - 22)
    return bytes
}

describe('a valid file', () => {
    it.each<[string, () => Uint8Array]>([
        ['with deflated entries', () => addEntries({})],
        [
            'in a directory, with the metadata entries of Finder',
            () =>
                zipSync({
                    '__MACOSX/Küche 2/._wallgauss.json': strToU8('metadata'),
                    'Küche 2/.DS_Store': strToU8('metadata'),
                    ...renameEntries((name) => `Küche 2/${name}`),
                }),
        ],
        [
            'with backslashes as separators',
            () =>
                zipSync(
                    renameEntries((name) =>
                        `backup/${name}`.replaceAll('/', '\\'),
                    ),
                ),
        ],
        [
            'with an unused entry that names a parent directory',
            () =>
                addEntries({
                    'photos/../../SQLite/wallgauss.db': strToU8('other'),
                }),
        ],
    ])('%s is restored', async (_title, createBytes) => {
        expect(await restoreBytes(createBytes())).toEqual({
            code: null,
            data: expectedData,
        })
    })
})

describe('an invalid file', () => {
    it.each<[string, string, () => Uint8Array]>([
        ['is empty', 'foreignBackup', () => new Uint8Array()],
        ['is a PDF', 'foreignBackup', () => strToU8('%PDF-1.7')],
        [
            'has no manifest',
            'foreignBackup',
            () => zipSync({ 'notes.txt': strToU8('text') }),
        ],
        [
            'names another format',
            'foreignBackup',
            () => editEntry('wallgauss.json', 'wallgauss-backup', 'other'),
        ],
        [
            'has format version 2',
            'newerBackup',
            () => editEntry('wallgauss.json', '"version":1', '"version":2'),
        ],
        [
            'lacks its last byte',
            'truncatedBackup',
            () => backupBytes.slice(0, -1),
        ],
        [
            'ends after 1,000 bytes',
            'truncatedBackup',
            () => backupBytes.slice(0, 1000),
        ],
        [
            'has a changed digit in a room',
            'corruptBackup',
            () => replaceText(backupBytes, '"xCm":600', '"xCm":700'),
        ],
        [
            'has a changed byte in a photo',
            'corruptBackup',
            () => replaceText(backupBytes, '\xff\xd8\xff', '\xff\xd7\xff'),
        ],
        [
            'lacks a photo',
            'corruptBackup',
            () => replaceText(backupBytes, 'photos/room-2', 'others/room-2'),
        ],
        [
            'lacks a room',
            'corruptBackup',
            () => editEntry('wallgauss.json', '"roomCount":2', '"roomCount":3'),
        ],
        [
            'has invalid JSON',
            'corruptBackup',
            () => editEntry('rooms/2.json', '}', ''),
        ],
        [
            'has the same room twice',
            'corruptBackup',
            () => editEntry('rooms/2.json', 'room-2', 'room-1'),
        ],
        [
            'has a wall of zero length',
            'corruptBackup',
            () => editEntry('rooms/2.json', '"xCm":600', '"xCm":0'),
        ],
        [
            'has a coordinate of 1e300 cm',
            'corruptBackup',
            () => editEntry('rooms/2.json', '"xCm":600', '"xCm":1e300'),
        ],
        [
            'has rows of another room',
            'corruptBackup',
            () =>
                editEntry(
                    'rooms/2.json',
                    '"roomId":"room-2"',
                    '"roomId":"room-1"',
                ),
        ],
        [
            'has a point on an unknown wall',
            'corruptBackup',
            () =>
                editEntry(
                    'rooms/2.json',
                    'CornerId":"room-2',
                    'CornerId":"other',
                ),
        ],
        [
            'has a point number twice',
            'corruptBackup',
            () =>
                editEntry('rooms/2.json', '"pointNumber":2', '"pointNumber":1'),
        ],
        [
            'has a path as snapshotUri',
            'corruptBackup',
            () => editEntry('rooms/2.json', 'room-2-photo', '../room-2-photo'),
        ],
        [
            'has a photo of more than 2.5 MB',
            'corruptBackup',
            () => createZipBomb(5_000_000),
        ],
        [
            'understates the size of an entry',
            'corruptBackup',
            () => createZipBomb(100),
        ],
        [
            'unpacks to more than 4 GB',
            'backupTooLarge',
            () => createZipBomb(4_000_000_000),
        ],
    ])('that %s is rejected as %s', async (_title, code, createBytes) => {
        expect(await restoreBytes(createBytes())).toEqual({
            code,
            data: NO_DATA,
        })
    })

    it('of more than 4 GB is rejected before it is read', async () => {
        const storage = await openTestStorage()
        jest.spyOn(storage.files, 'getSize').mockResolvedValue(4_000_000_001)
        const readBytes = jest.spyOn(storage.files, 'readBytes')
        await expect(
            planRestore(storage, { uri: 'file:///large.zip' }),
        ).rejects.toMatchObject({ code: 'backupTooLarge' })
        expect(readBytes).not.toHaveBeenCalled()
    })

    it('with any one byte changed is restored whole or rejected with a cause', async () => {
        const expected = [
            { code: null, data: expectedData },
            ...[
                'foreignBackup',
                'truncatedBackup',
                'corruptBackup',
                'backupTooLarge',
            ].map((code) => ({ code, data: NO_DATA })),
        ]
        const property = fc.asyncProperty(
            fc.nat(backupBytes.length - 1),
            fc.nat(255),
            async (offset, value) => {
                expect(expected).toContainEqual(
                    await restoreBytes(backupBytes.with(offset, value)),
                )
            },
        )
        await fc.assert(property, { seed: 1, numRuns: 300 })
    })
})
