import { describe, expect, it, jest } from '@jest/globals'
import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import type { SharedFile } from '../sharing'
import { createFileService } from './files'
import { createSharingService } from './sharing'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))

const sharing = createSharingService()

async function createReportFile(): Promise<SharedFile> {
    const uri = await createFileService().writeFile(
        'temporary',
        'Study.pdf',
        'report',
    )
    return { uri, fileName: 'Study.pdf', mimeType: 'application/pdf' }
}

function mockPickedDirectory(name: string) {
    const directory = Paths.document.createDirectory(name)
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory)
    return directory
}

async function mockPickedFile() {
    const { uri } = await createReportFile()
    jest.mocked(getDocumentAsync).mockResolvedValue({
        canceled: false,
        assets: [{ uri, name: 'backup.zip', lastModified: 0 }],
    })
    return new File(uri)
}

describe('shareFile', () => {
    it('passes the MIME type for Android and the UTI for iOS', async () => {
        const file = await createReportFile()
        await sharing.shareFile(file)
        expect(shareAsync).toHaveBeenCalledWith(file.uri, {
            mimeType: 'application/pdf',
            UTI: 'com.adobe.pdf',
            dialogTitle: 'Study.pdf',
        })
    })
})

describe('saveFile', () => {
    it('copies the content to the picked directory', async () => {
        const directory = mockPickedDirectory('empty')
        await sharing.saveFile(await createReportFile())
        expect(await new File(directory, 'Study.pdf').text()).toBe('report')
    })

    it('numbers a duplicate name on iOS, and leaves that to the system on Android', async () => {
        const directory = mockPickedDirectory('duplicate')
        const existingFile = directory.createFile('Study.pdf', null)
        const createFile = jest
            .spyOn(directory, 'createFile')
            .mockReturnValue(existingFile)
        await sharing.saveFile(await createReportFile())
        expect(createFile).toHaveBeenCalledWith(
            Platform.OS === 'ios' ? 'Study (2).pdf' : 'Study.pdf',
            'application/pdf',
        )
    })

    it('deletes the partial file when copying fails', async () => {
        const directory = mockPickedDirectory('partial')
        const file = await createReportFile()
        new File(file.uri).delete()
        await expect(sharing.saveFile(file)).rejects.toThrow()
        expect(directory.list()).toEqual([])
    })

    it.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
        'treats %s as a cancellation',
        async (code) => {
            jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(
                Object.assign(new Error(code), { code }),
            )
            expect(await sharing.saveFile(await createReportFile())).toBe(
                'cancelled',
            )
        },
    )
})

describe('pickZipFile', () => {
    it('returns null when the picker is cancelled', async () => {
        jest.mocked(getDocumentAsync).mockResolvedValue({
            canceled: true,
            assets: null,
        })
        expect(await sharing.pickZipFile()).toBeNull()
    })

    it('disables the cache copy of the picker', async () => {
        await mockPickedFile()
        await sharing.pickZipFile()
        expect(getDocumentAsync).toHaveBeenLastCalledWith(
            expect.objectContaining({ copyToCacheDirectory: false }),
        )
    })

    it('returns a file in the temporary directory', async () => {
        await mockPickedFile()
        expect(await sharing.pickZipFile()).toBe(
            `${Paths.cache.uri}temporary/picked.zip`,
        )
    })

    it('moves the copy that iOS returns, and retains the original that Android returns', async () => {
        const pickedFile = await mockPickedFile()
        await sharing.pickZipFile()
        expect(pickedFile.exists).toBe(Platform.OS === 'android')
    })
})
