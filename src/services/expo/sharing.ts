import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, FileMode } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import type { SharedFile, SharingService } from '../sharing'
import { deleteIfPresent, prepareDestination, withFileHandle } from './files'
import { getNativeErrorCode } from './nativeError'

const COPY_CHUNK_BYTES = 1024 * 1024

const UNIFORM_TYPE_IDENTIFIERS: Record<SharedFile['mimeType'], string> = {
    'application/pdf': 'com.adobe.pdf',
    'application/zip': 'public.zip-archive',
    'text/csv': 'public.comma-separated-values-text',
}

/** Android's document providers report a zip file as any of these. */
const ZIP_MIME_TYPES = [
    'application/zip',
    'application/x-zip-compressed',
    'application/octet-stream',
]

/** The rejection of a cancelled directory picker, on iOS and on Android. */
const CANCELLATION_CODES = [
    'ERR_FILE_PICKING_CANCELLED',
    'ERR_PICKER_CANCELLED',
]

async function pickDirectory(): Promise<Directory | null> {
    try {
        return await Directory.pickDirectoryAsync()
    } catch (error) {
        if (CANCELLATION_CODES.includes(getNativeErrorCode(error))) {
            return null
        }
        throw error
    }
}

/** Android numbers a duplicate name itself, whereas `createFile` throws on iOS. */
function findUnusedFileName(directory: Directory, fileName: string): string {
    if (Platform.OS === 'android') {
        return fileName
    }
    let candidate = fileName
    let copyNumber = 1
    while (new File(directory, candidate).exists) {
        copyNumber += 1
        candidate = fileName.replace(/\.\w+$|$/, ` (${copyNumber})$&`)
    }
    return candidate
}

function copyContent(source: File, destination: File): Promise<void> {
    return withFileHandle(source, FileMode.ReadOnly, (reader) =>
        withFileHandle(destination, FileMode.WriteOnly, async (writer) => {
            let chunk = await reader.readBytes(COPY_CHUNK_BYTES)
            while (chunk.length > 0) {
                await writer.writeBytes(chunk)
                chunk = await reader.readBytes(COPY_CHUNK_BYTES)
            }
        }),
    )
}

/** Awaits `writing`, and deletes the partial `destination` if it rejects. */
async function deleteOnFailure(
    destination: File,
    writing: Promise<void>,
): Promise<void> {
    try {
        await writing
    } catch (error) {
        deleteIfPresent(destination)
        throw error
    }
}

export function createSharingService(): SharingService {
    return {
        shareFile: ({ uri, fileName, mimeType }) =>
            shareAsync(uri, {
                mimeType,
                UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType],
                dialogTitle: fileName,
            }),
        saveFile: async ({ uri, fileName, mimeType }) => {
            const directory = await pickDirectory()
            if (!directory) {
                return 'cancelled'
            }
            // Android returns a content:// tree, to which a name cannot be joined.
            const destination = directory.createFile(
                findUnusedFileName(directory, fileName),
                mimeType,
            )
            await deleteOnFailure(
                destination,
                copyContent(new File(uri), destination),
            )
            return 'saved'
        },
        pickZipFile: async () => {
            // Both platforms would make the cache copy on the main thread.
            const result = await getDocumentAsync({
                type: ZIP_MIME_TYPES,
                copyToCacheDirectory: false,
            })
            if (result.canceled) {
                return null
            }
            const source = new File(result.assets[0].uri)
            const destination = prepareDestination('temporary', 'picked.zip')
            // iOS returns a copy in tmp/, which would outlast "Delete all data". Android returns the original.
            await deleteOnFailure(
                destination,
                Platform.OS === 'ios'
                    ? source.move(destination)
                    : source.copy(destination),
            )
            return destination.uri
        },
    }
}
