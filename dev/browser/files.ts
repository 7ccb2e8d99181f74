import { createFakeFiles, type FakeFile, type FakeFiles } from '../files.fake'

const CACHE_NAME = 'wallgauss-files'

function createBlob(path: string, bytes: Uint8Array): Blob {
    return new Blob([bytes.slice()], {
        type: path.endsWith('.jpg') ? 'image/jpeg' : '',
    })
}

function getCacheKey(path: string): string {
    return `/${encodeURIComponent(path)}`
}

async function loadFile(
    cache: Cache,
    request: Request,
): Promise<[string, FakeFile]> {
    const path = decodeURIComponent(new URL(request.url).pathname.slice(1))
    const response = (await cache.match(request)) ?? new Response()
    const bytes = new Uint8Array(await response.arrayBuffer())
    return [path, { uri: URL.createObjectURL(createBlob(path, bytes)), bytes }]
}

/** Creates files that have `blob:` URIs, which images can display, and that survive a reload. */
export function createBrowserFiles(): FakeFiles {
    const opening = caches.open(CACHE_NAME)

    return createFakeFiles({
        loadFiles: async () => {
            const cache = await opening
            const requests = await cache.keys()
            return Promise.all(
                requests.map((request) => loadFile(cache, request)),
            )
        },
        saveFile: async (path, bytes) => {
            const blob = createBlob(path, bytes)
            await (await opening).put(getCacheKey(path), new Response(blob))
            return URL.createObjectURL(blob)
        },
        deleteFile: async (path, uri) => {
            URL.revokeObjectURL(uri)
            await (await opening).delete(getCacheKey(path))
        },
        // An empty data URI fails to load as an image without a network request.
        getMissingFileUri: () => 'data:,',
    })
}
