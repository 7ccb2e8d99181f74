import { sum } from 'd3-array'
import { strFromU8, strToU8 } from 'fflate'
import type { AppDirectory, FileService } from '../src/services/files'
import { applyFault, createFaultControl, type FaultControl } from './faults'

export interface FakeFile {
    uri: string
    bytes: Uint8Array
}

/** Assigns URIs to the fake's files and persists them. A path is `directory/fileName`. */
interface FileBackend {
    loadFiles(): Promise<[path: string, file: FakeFile][]>
    saveFile(path: string, bytes: Uint8Array): Promise<string>
    deleteFile(path: string, uri: string): Promise<void>
    getMissingFileUri(path: string): string
}

export interface FakeFiles extends FileService {
    controls: { fileWrite: FaultControl }
    /** Returns the content of the file at `uri`, and throws if there is none. */
    getBytes(uri: string): Uint8Array
}

const memoryBackend: FileBackend = {
    loadFiles: () => Promise.resolve([]),
    saveFile: (path) => Promise.resolve(`file:///${path}`),
    deleteFile: () => Promise.resolve(),
    getMissingFileUri: (path) => `file:///${path}`,
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
    const bytes = new Uint8Array(sum(chunks, (chunk) => chunk.length))
    let offset = 0
    for (const chunk of chunks) {
        bytes.set(chunk, offset)
        offset += chunk.length
    }
    return bytes
}

/** Creates a file system in memory. */
export function createFakeFiles(backend = memoryBackend): FakeFiles {
    const controls = { fileWrite: createFaultControl() }
    const filesByPath = new Map<string, FakeFile>()
    const loading = backend.loadFiles().then((entries) => {
        entries.forEach(([path, file]) => filesByPath.set(path, file))
    })

    function findBytes(uri: string): Uint8Array | undefined {
        return [...filesByPath.values()].find((file) => file.uri === uri)?.bytes
    }

    function getBytes(uri: string): Uint8Array {
        const bytes = findBytes(uri)
        if (!bytes) {
            throw new Error(`No file exists at uri ${uri}`)
        }
        return bytes
    }

    async function writeFile(
        directory: AppDirectory,
        fileName: string,
        content: string | Uint8Array,
    ): Promise<string> {
        await loading
        await applyFault(controls.fileWrite)
        const path = `${directory}/${fileName}`
        const bytes = typeof content === 'string' ? strToU8(content) : content
        const uri = await backend.saveFile(path, bytes)
        filesByPath.set(path, { uri, bytes })
        return uri
    }

    async function deleteFiles(
        isMatch: (path: string, uri: string) => boolean,
    ): Promise<void> {
        await loading
        for (const [path, { uri }] of filesByPath) {
            if (isMatch(path, uri)) {
                filesByPath.delete(path)
                await backend.deleteFile(path, uri)
            }
        }
    }

    return {
        controls,
        getBytes,
        writeFile,
        getUri: (directory, fileName) => {
            const path = `${directory}/${fileName}`
            return filesByPath.get(path)?.uri ?? backend.getMissingFileUri(path)
        },
        listFileNames: async (directory) => {
            await loading
            return [...filesByPath.keys()]
                .filter((path) => path.startsWith(`${directory}/`))
                .map((path) => path.slice(directory.length + 1))
        },
        getSize: (uri) => loading.then(() => findBytes(uri)?.length ?? null),
        readBase64: (uri) =>
            loading.then(() => btoa(strFromU8(getBytes(uri), true))),
        readBytes: (uri, offset, byteCount) =>
            loading.then(() => getBytes(uri).slice(offset, offset + byteCount)),
        writeChunks: async (directory, fileName, produceChunks) => {
            const chunks: Uint8Array[] = []
            // As on a phone, a file remains if produceChunks rejects.
            await writeFile(directory, fileName, '')
            await produceChunks(async (chunk) => {
                await applyFault(controls.fileWrite)
                chunks.push(chunk)
            })
            return writeFile(directory, fileName, concatenateChunks(chunks))
        },
        copyFile: (sourceUri, directory, fileName) =>
            loading.then(() =>
                writeFile(directory, fileName, getBytes(sourceUri)),
            ),
        deleteFile: (deletedUri) =>
            deleteFiles((_path, uri) => uri === deletedUri),
        deleteTemporaryFiles: () =>
            deleteFiles((path) => path.startsWith('temporary/')),
    }
}
