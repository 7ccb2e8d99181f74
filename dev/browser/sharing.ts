import type { FakeFiles } from '../files.fake'
import {
    createFakeSharing,
    type ExportedFile,
    type FakeSharing,
} from '../sharing.fake'

function downloadFile({ uri, fileName }: ExportedFile): void {
    const link = document.createElement('a')
    link.href = uri
    link.download = fileName
    link.click()
}

async function uploadFile(): Promise<Uint8Array | null> {
    const input = document.createElement('input')
    input.type = 'file'
    input.accept = '.zip'
    await new Promise((resolve) => {
        input.addEventListener('change', resolve)
        input.addEventListener('cancel', resolve)
        input.click()
    })
    const file = input.files?.item(0)
    return file ? new Uint8Array(await file.arrayBuffer()) : null
}

/** Shares and saves by downloading, and picks through a file input. */
export function createBrowserSharing(files: FakeFiles): FakeSharing {
    return createFakeSharing(files, {
        exportFile: downloadFile,
        importFile: uploadFile,
    })
}
