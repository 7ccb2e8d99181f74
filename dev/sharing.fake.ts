import type { SharedFile, SharingService } from '../src/services/sharing'
import { createControl, type Control } from './control'
import { applyFault } from './faults'
import type { FakeFiles } from './files.fake'

export interface ExportedFile extends SharedFile {
    bytes: Uint8Array
}

/** The receiver of exported files and the source of picked files. */
interface SharingBackend {
    exportFile(file: ExportedFile): void
    importFile(): Promise<Uint8Array | null>
}

export interface FakeSharing extends SharingService {
    controls: { sharingResult: Control<'ok' | 'cancelled' | 'fails'> }
    sharedFiles: ExportedFile[]
    savedFiles: ExportedFile[]
    /** Sets the file that the picker returns. It defaults to the file that was exported last. */
    setPickedFile(bytes: Uint8Array): void
}

export function createFakeSharing(
    files: FakeFiles,
    backend?: SharingBackend,
): FakeSharing {
    const sharingResult = createControl(['ok', 'cancelled', 'fails'])
    const sharedFiles: ExportedFile[] = []
    const savedFiles: ExportedFile[] = []
    let pickedBytes: Uint8Array | null = null

    /** Resolves to false if the user cancels the dialog. */
    async function simulateDialog(): Promise<boolean> {
        await applyFault(sharingResult)
        return sharingResult.getValue() === 'ok'
    }

    async function exportFile(
        file: SharedFile,
        log: ExportedFile[],
    ): Promise<'saved' | 'cancelled'> {
        if (!(await simulateDialog())) {
            return 'cancelled'
        }
        const exportedFile = { ...file, bytes: files.getBytes(file.uri) }
        log.push(exportedFile)
        pickedBytes = exportedFile.bytes
        backend?.exportFile(exportedFile)
        return 'saved'
    }

    return {
        controls: { sharingResult },
        sharedFiles,
        savedFiles,
        setPickedFile: (bytes) => {
            pickedBytes = bytes
        },
        shareFile: async (file) => {
            await exportFile(file, sharedFiles)
        },
        saveFile: (file) => exportFile(file, savedFiles),
        pickZipFile: async () => {
            if (!(await simulateDialog())) {
                return null
            }
            const bytes = backend ? await backend.importFile() : pickedBytes
            return bytes && files.writeFile('temporary', 'picked.zip', bytes)
        },
    }
}
