/** `snapshots` is permanent. `temporary` is emptied at each start. */
export type AppDirectory = 'snapshots' | 'temporary'

export type WriteChunk = (chunk: Uint8Array) => Promise<void>

/**
 * The app's private files. A method that creates a file replaces one of the same name, and
 * resolves to the new file's URI. `fileName` is a single path segment.
 */
export interface FileService {
    /** Returns a URI that is valid until the app restarts. The file need not exist. */
    getUri(directory: AppDirectory, fileName: string): string
    listFileNames(directory: AppDirectory): Promise<string[]>
    /** Resolves to the size in bytes, or to null if the file does not exist. */
    getSize(uri: string): Promise<number | null>
    readBase64(uri: string): Promise<string>
    /** Reads `byteCount` bytes from `offset`, or fewer at the end of the file. */
    readBytes(
        uri: string,
        offset: number,
        byteCount: number,
    ): Promise<Uint8Array>
    /** A string is written as UTF-8. */
    writeFile(
        directory: AppDirectory,
        fileName: string,
        content: string | Uint8Array,
    ): Promise<string>
    /** Writes a file that is too large for memory. `produceChunks` awaits each write. */
    writeChunks(
        directory: AppDirectory,
        fileName: string,
        produceChunks: (writeChunk: WriteChunk) => Promise<void>,
    ): Promise<string>
    copyFile(
        sourceUri: string,
        directory: AppDirectory,
        fileName: string,
    ): Promise<string>
    /** Does nothing if the file does not exist. */
    deleteFile(uri: string): Promise<void>
    /** Empties `temporary` and the caches of the camera, the printer and the file picker. */
    deleteTemporaryFiles(): Promise<void>
}
