/**
 * Reads zip entries through the central directory (PKWARE APPNOTE 4.3). fflate's `unzipSync` needs
 * the whole file in memory, and its streaming `Unzip` ends an entry at any four bytes that equal a
 * zip signature, which occur by chance in photos. Neither verifies checksums.
 */
import { Inflate, strFromU8, ZipPassThrough } from 'fflate'
import { StorageError } from '../../domain/storageError'

const LOCAL_HEADER_SIGNATURE = 'PK\x03\x04'
const END_RECORD_SIGNATURE = 'PK\x05\x06'
const LOCAL_HEADER_BYTES = 30
const CENTRAL_HEADER_BYTES = 46
const END_RECORD_BYTES = 22
const MAX_COMMENT_BYTES = 0xffff
const MAX_CENTRAL_DIRECTORY_BYTES = 2_000_000
const DEFLATE_METHOD = 8

const STORED_CHUNK_BYTES = 64 * 1024
/** Deflate expands at most 1032 times, so one chunk inflates to at most 17 MB. */
const DEFLATED_CHUNK_BYTES = 16 * 1024

export interface ZipSource {
    size: number
    readBytes(offset: number, byteCount: number): Promise<Uint8Array>
}

export interface ZipEntry {
    name: string
    isDeflated: boolean
    crc: number
    compressedSize: number
    size: number
    headerOffset: number
}

function createView(bytes: Uint8Array, offset = 0): DataView {
    return new DataView(
        bytes.buffer,
        bytes.byteOffset + offset,
        bytes.length - offset,
    )
}

function assertIntact(condition: boolean, message: string): void {
    if (!condition) {
        throw new StorageError('corruptBackup', message)
    }
}

async function readRange(
    source: ZipSource,
    offset: number,
    byteCount: number,
): Promise<Uint8Array> {
    assertIntact(
        offset + byteCount <= source.size,
        `${byteCount} bytes at offset ${offset} exceed the file size ${source.size}`,
    )
    return source.readBytes(offset, byteCount)
}

async function readCentralDirectory(source: ZipSource): Promise<Uint8Array> {
    const head = await source.readBytes(0, LOCAL_HEADER_SIGNATURE.length)
    if (strFromU8(head, true) !== LOCAL_HEADER_SIGNATURE) {
        throw new StorageError(
            'foreignBackup',
            'The file does not start with a zip entry',
        )
    }
    const tailBytes = Math.min(
        source.size,
        END_RECORD_BYTES + MAX_COMMENT_BYTES,
    )
    const tail = await readRange(source, source.size - tailBytes, tailBytes)
    const recordOffset = strFromU8(tail, true).lastIndexOf(
        END_RECORD_SIGNATURE,
        tailBytes - END_RECORD_BYTES,
    )
    if (recordOffset < 0) {
        throw new StorageError(
            'truncatedBackup',
            'The end of central directory record is missing',
        )
    }
    const record = createView(tail, recordOffset)
    const directoryBytes = record.getUint32(12, true)
    const directoryOffset = record.getUint32(16, true)
    if (directoryBytes > MAX_CENTRAL_DIRECTORY_BYTES) {
        throw new StorageError(
            'foreignBackup',
            `The central directory has ${directoryBytes} bytes`,
        )
    }
    return readRange(source, directoryOffset, directoryBytes)
}

/** Lists the entries without unpacking any. Names use `/` as their separator. */
export async function listZipEntries(source: ZipSource): Promise<ZipEntry[]> {
    const directory = await readCentralDirectory(source)
    const entries: ZipEntry[] = []
    let offset = 0
    while (offset + CENTRAL_HEADER_BYTES <= directory.length) {
        const header = createView(directory, offset)
        const nameStart = offset + CENTRAL_HEADER_BYTES
        const nameEnd = nameStart + header.getUint16(28, true)
        const extraFieldBytes = header.getUint16(30, true)
        const commentBytes = header.getUint16(32, true)
        entries.push({
            // Some Windows tools write backslashes.
            name: strFromU8(
                directory.subarray(nameStart, nameEnd),
                true,
            ).replaceAll('\\', '/'),
            isDeflated: header.getUint16(10, true) === DEFLATE_METHOD,
            crc: header.getInt32(16, true),
            compressedSize: header.getUint32(20, true),
            size: header.getUint32(24, true),
            headerOffset: header.getUint32(42, true),
        })
        offset = nameEnd + extraFieldBytes + commentBytes
    }
    return entries
}

async function readDataOffset(
    source: ZipSource,
    { headerOffset }: ZipEntry,
): Promise<number> {
    const header = createView(
        await readRange(source, headerOffset, LOCAL_HEADER_BYTES),
    )
    const nameBytes = header.getUint16(26, true)
    const extraFieldBytes = header.getUint16(28, true)
    return headerOffset + LOCAL_HEADER_BYTES + nameBytes + extraFieldBytes
}

/** Unpacks and verifies `entry`. Unpacking stops as soon as it exceeds the declared size. */
export async function readZipEntry(
    source: ZipSource,
    entry: ZipEntry,
    maxBytes: number,
): Promise<Uint8Array> {
    const { name, size, compressedSize, isDeflated } = entry
    // Deflate can enlarge incompressible data.
    assertIntact(
        size <= maxBytes && compressedSize <= 2 * maxBytes,
        `Entry ${name} exceeds ${maxBytes} bytes`,
    )

    const content = new Uint8Array(size)
    // ZipPassThrough is the only export of fflate that computes a CRC-32.
    const output = new ZipPassThrough(name)
    output.ondata = (_error, chunk) => {
        content.set(chunk, output.size - chunk.length)
    }
    const input = isDeflated ? new Inflate(output.push.bind(output)) : output

    const dataOffset = await readDataOffset(source, entry)
    const chunkBytes = isDeflated ? DEFLATED_CHUNK_BYTES : STORED_CHUNK_BYTES
    for (let start = 0; start < compressedSize; start += chunkBytes) {
        const end = Math.min(start + chunkBytes, compressedSize)
        const chunk = await readRange(source, dataOffset + start, end - start)
        try {
            input.push(chunk, end === compressedSize)
        } catch (error) {
            throw new StorageError(
                'corruptBackup',
                `Entry ${name} does not unpack to ${size} bytes: ${String(error)}`,
            )
        }
    }
    if (compressedSize === 0) {
        output.push(new Uint8Array(), true)
    }
    assertIntact(
        output.size === size && output.crc === entry.crc,
        `Entry ${name} does not match its size and CRC-32`,
    )
    return content
}
