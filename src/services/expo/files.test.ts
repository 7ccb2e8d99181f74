import { describe, expect, it } from '@jest/globals'
import { File, Paths } from 'expo-file-system'
import { createFileService } from './files'

// These tests run on the in-memory native module that expo-file-system ships for Jest.
const files = createFileService()

describe('createFileService', () => {
    it('resolves a snapshot name in the document directory', () => {
        expect(files.getUri('snapshots', 'wall.jpg')).toBe(
            `${Paths.document.uri}snapshots/wall.jpg`,
        )
    })

    it('lists file names without their directory', async () => {
        await files.writeFile('snapshots', 'wall.jpg', 'photo')
        expect(await files.listFileNames('snapshots')).toEqual(['wall.jpg'])
    })

    it('lists no names in a directory that does not exist', async () => {
        await files.deleteTemporaryFiles()
        expect(await files.listFileNames('temporary')).toEqual([])
    })

    it('returns a null size for a missing file', async () => {
        expect(
            await files.getSize(files.getUri('snapshots', 'missing.jpg')),
        ).toBeNull()
    })

    it('deletes a missing file without an error', async () => {
        await expect(
            files.deleteFile(files.getUri('snapshots', 'missing.jpg')),
        ).resolves.toBeUndefined()
    })

    it('writes a string as UTF-8, including its byte order mark', async () => {
        const uri = await files.writeFile('temporary', 'points.csv', '\ufeffü')
        expect([...(await files.readBytes(uri, 0, 10))]).toEqual([
            0xef, 0xbb, 0xbf, 0xc3, 0xbc,
        ])
    })

    it('copies over an existing file', async () => {
        await files.writeFile('temporary', 'report.pdf', 'old')
        const sourceUri = await files.writeFile(
            'temporary',
            'printed.pdf',
            'new',
        )
        const uri = await files.copyFile(sourceUri, 'temporary', 'report.pdf')
        expect(await files.readBase64(uri)).toBe(btoa('new'))
    })

    it('reads a range across written chunks', async () => {
        const uri = await files.writeChunks(
            'temporary',
            'backup.zip',
            async (writeChunk) => {
                await writeChunk(Uint8Array.of(1, 2))
                await writeChunk(Uint8Array.of(3, 4))
            },
        )
        expect([...(await files.readBytes(uri, 1, 2))]).toEqual([2, 3])
    })

    it.each([
        'temporary',
        'Camera',
        'ImageManipulator',
        'Print',
        'DocumentPicker',
    ])('deletes the cache directory %s', async (name) => {
        const file = new File(Paths.cache, name, 'cached')
        file.create({ intermediates: true })
        await files.deleteTemporaryFiles()
        expect(file.exists).toBe(false)
    })

    it('retains the assets that Expo caches', async () => {
        const file = new File(Paths.cache, 'ExponentAsset-1.ttf')
        file.create()
        await files.deleteTemporaryFiles()
        expect(file.exists).toBe(true)
    })
})
