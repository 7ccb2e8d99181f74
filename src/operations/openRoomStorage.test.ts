import { describe, expect, it } from '@jest/globals'
import { buildRoom } from '../../dev/demo/buildRoom'
import {
    openTestStorage,
    PHOTO_BYTES,
    readStoredData,
    writeTemporaryFile,
} from '../test/storageHarness'
import { openRoomStorage } from './openRoomStorage'

const STUDY = buildRoom({ id: 'study', points: [{ snapshotUri: 'wall.jpg' }] })

describe('openRoomStorage', () => {
    it.each(['foreign_keys', 'secure_delete'])('enables %s', async (pragma) => {
        const storage = await openTestStorage()
        const rows = await storage.runExclusive((connection) =>
            connection.selectRows(`PRAGMA ${pragma}`),
        )
        expect(rows).toEqual([{ [pragma]: 1 }])
    })

    it('deletes only the snapshots to which no point refers', async () => {
        const { services, files } = await openTestStorage([STUDY])
        await files.writeFile('snapshots', 'orphan.jpg', PHOTO_BYTES)
        await openRoomStorage(services)
        expect(await files.listFileNames('snapshots')).toEqual(['wall.jpg'])
    })

    it('deletes temporary files', async () => {
        const storage = await openTestStorage()
        await writeTemporaryFile(storage, 'report')
        await openRoomStorage(storage.services)
        expect(await storage.files.listFileNames('temporary')).toEqual([])
    })

    it('rejects a newer schema without changing the stored data', async () => {
        const storage = await openTestStorage([STUDY])
        await storage.runExclusive((connection) =>
            connection.executeScript('PRAGMA user_version = 99'),
        )
        await storage.files.writeFile('snapshots', 'unknown.jpg', PHOTO_BYTES)
        const expected = await readStoredData(storage)
        await expect(openRoomStorage(storage.services)).rejects.toMatchObject({
            code: 'newerDatabase',
        })
        expect(await readStoredData(storage)).toEqual(expected)
    })
})
