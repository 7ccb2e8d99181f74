import {
    Directory,
    File,
    FileMode,
    Paths,
    type FileHandle,
} from 'expo-file-system'
import { strToU8 } from 'fflate'
import type { AppDirectory, FileService, WriteChunk } from '../files'

/** The app's own directory in the cache, followed by those that Expo modules write to. */
const CACHE_DIRECTORY_NAMES = [
    'temporary',
    'Camera',
    'ImageManipulator',
    'Print',
    'DocumentPicker',
]

function getDirectory(directory: AppDirectory): Directory {
    return new Directory(
        directory === 'snapshots' ? Paths.document : Paths.cache,
        directory,
    )
}

export function deleteIfPresent(entry: File | Directory): void {
    if (entry.exists) {
        entry.delete()
    }
}

/** Runs a synchronous native call so that an exception becomes a rejection. */
function runAsPromise<Result>(call: () => Result): Promise<Result> {
    return Promise.resolve().then(call)
}

/** Returns a path in `directory` whose parent exists and at which no file exists. */
export function prepareDestination(
    directory: AppDirectory,
    fileName: string,
): File {
    const parent = getDirectory(directory)
    parent.create({ idempotent: true, intermediates: true })
    const file = new File(parent, fileName)
    deleteIfPresent(file)
    return file
}

/** Keeps `file` open for the duration of `task`. */
export async function withFileHandle<Result>(
    file: File,
    mode: FileMode,
    task: (handle: FileHandle) => Promise<Result>,
): Promise<Result> {
    const handle = file.open(mode)
    try {
        return await task(handle)
    } finally {
        handle.close()
    }
}

/**
 * Writes through a file handle, which rejects on a full disk. There, `File.write` ignores a partial
 * write on Android, and with `append` it raises an uncatchable exception on iOS.
 */
async function writeChunks(
    directory: AppDirectory,
    fileName: string,
    produceChunks: (writeChunk: WriteChunk) => Promise<void>,
): Promise<string> {
    const file = prepareDestination(directory, fileName)
    file.create()
    await withFileHandle(file, FileMode.WriteOnly, (handle) =>
        produceChunks((chunk) => handle.writeBytes(chunk)),
    )
    return file.uri
}

export function createFileService(): FileService {
    return {
        getUri: (directory, fileName) =>
            new File(getDirectory(directory), fileName).uri,
        // list() would create a native object and parse two URLs for each file.
        listFileNames: (directory) =>
            runAsPromise(() => getDirectory(directory).info().files ?? []),
        getSize: (uri) =>
            runAsPromise(() => {
                const file = new File(uri)
                return file.exists ? file.size : null
            }),
        readBase64: (uri) => new File(uri).base64(),
        readBytes: (uri, offset, byteCount) =>
            withFileHandle(new File(uri), FileMode.ReadOnly, (handle) => {
                handle.offset = offset
                return handle.readBytes(byteCount)
            }),
        writeFile: (directory, fileName, content) =>
            writeChunks(directory, fileName, (writeChunk) =>
                writeChunk(
                    typeof content === 'string' ? strToU8(content) : content,
                ),
            ),
        writeChunks,
        copyFile: async (sourceUri, directory, fileName) => {
            const file = prepareDestination(directory, fileName)
            await new File(sourceUri).copy(file)
            return file.uri
        },
        deleteFile: (uri) =>
            runAsPromise(() => {
                deleteIfPresent(new File(uri))
            }),
        deleteTemporaryFiles: () =>
            runAsPromise(() => {
                for (const name of CACHE_DIRECTORY_NAMES) {
                    deleteIfPresent(new Directory(Paths.cache, name))
                }
            }),
    }
}
