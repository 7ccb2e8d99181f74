import { describe, expect, it, jest } from '@jest/globals'
import { unzipSync } from 'fflate'
import { createDemoRooms } from '../../../dev/demo/demoRooms'
import { generateRooms } from '../../../dev/demo/generateRooms'
import { createBackupBytes, openTestStorage } from '../../test/storageHarness'
import { createBackup, getStorageTotals } from './createBackup'

const ROOMS = generateRooms({ roomCount: 2, pointCount: 2, photoCount: 2 })

describe('createBackup', () => {
    it('writes a zip with an entry for each room, each photo and the manifest', async () => {
        const bytes = await createBackupBytes(ROOMS.slice(0, 1))
        expect(Object.keys(unzipSync(bytes))).toEqual([
            'wallgauss.json',
            'photos/room-1-photo-1.jpg',
            'photos/room-1-photo-2.jpg',
            'rooms/1.json',
        ])
    })

    it('puts the date in the file name', async () => {
        const { fileName } = await createBackup(await openTestStorage(ROOMS))
        expect(fileName).toMatch(/^Wallgauss-backup-\d{4}-\d\d-\d\d\.zip$/)
    })

    it('reports progress after each photo', async () => {
        const fractions = new Set<number>()
        await createBackup(await openTestStorage(ROOMS), {
            onProgress: (fraction) => fractions.add(fraction),
        })
        expect([...fractions]).toEqual([0, 0.25, 0.5, 0.75, 1])
    })

    it('rejects when the signal is aborted', async () => {
        const storage = await openTestStorage(ROOMS)
        await expect(
            createBackup(storage, { signal: AbortSignal.abort() }),
        ).rejects.toMatchObject({ code: 'cancelled' })
    })

    it('leaves no partial file when a photo cannot be read', async () => {
        const storage = await openTestStorage(ROOMS)
        jest.spyOn(storage.files, 'readBytes').mockRejectedValue(
            new Error('EIO'),
        )
        await expect(createBackup(storage)).rejects.toThrow('EIO')
        expect(await storage.files.listFileNames('temporary')).toEqual([])
    })
})

describe('getStorageTotals', () => {
    it('counts a shared photo once', async () => {
        const storage = await openTestStorage(createDemoRooms())
        expect(await getStorageTotals(storage)).toEqual({
            roomCount: 5,
            pointCount: 15,
            snapshotCount: 2,
        })
    })
})
