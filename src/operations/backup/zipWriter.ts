import { clamp } from 'date-fns/clamp'
import { Zip, ZipPassThrough } from 'fflate'
import type { WriteChunk } from '../../services/files'

/** The bytes whose checksum is computed between two writes, during which the JS thread is busy. */
const CHUNK_BYTES = 64 * 1024

/** fflate throws for a modification time outside this range, which a wrong clock can report. */
const MODIFICATION_TIME_RANGE = {
    start: Date.UTC(1980, 0, 2),
    end: Date.UTC(2099, 11, 30),
}

export interface ZipWriter {
    addEntry(name: string, content: Uint8Array): Promise<void>
    /** Writes the central directory. */
    close(): Promise<void>
}

/**
 * Creates a zip stream. Entries are not compressed: JPEG does not shrink, and fflate retains the
 * buffers of every deflated entry until the stream ends.
 */
export function createZipWriter(writeChunk: WriteChunk): ZipWriter {
    const pendingChunks: Uint8Array[] = []
    const zip = new Zip((error, chunk) => {
        if (error) {
            throw error
        }
        pendingChunks.push(chunk)
    })

    async function flushChunks(): Promise<void> {
        for (const chunk of pendingChunks.splice(0)) {
            await writeChunk(chunk)
        }
    }

    return {
        addEntry: async (name, content) => {
            const entry = new ZipPassThrough(name)
            entry.mtime = clamp(new Date(), MODIFICATION_TIME_RANGE)
            zip.add(entry)
            let offset = 0
            do {
                const chunk = content.slice(offset, offset + CHUNK_BYTES)
                offset += chunk.length
                entry.push(chunk, offset === content.length)
                await flushChunks()
            } while (offset < content.length)
        },
        close: () => {
            zip.end()
            return flushChunks()
        },
    }
}
