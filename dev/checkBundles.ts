/** Checks the size and the sources of the Hermes bundles that `npm run export` wrote. */
import assert from 'node:assert/strict'
import { readFileSync, statSync } from 'node:fs'
import { join } from 'node:path'

const EXPORT_DIRECTORY = join(__dirname, '../build/native')
const MAX_BUNDLE_BYTES = 6_500_000

interface ExportMetadata {
    fileMetadata: Record<string, { bundle: string }>
}

function readJson(path: string): unknown {
    return JSON.parse(readFileSync(path, 'utf8'))
}

const { fileMetadata } = readJson(
    join(EXPORT_DIRECTORY, 'metadata.json'),
) as ExportMetadata

for (const platform of ['ios', 'android']) {
    const bundlePath = join(EXPORT_DIRECTORY, fileMetadata[platform].bundle)
    const bundleBytes = statSync(bundlePath).size
    const { sources } = readJson(`${bundlePath}.map`) as { sources: string[] }
    console.log(`${platform}: ${bundleBytes} bytes, ${sources.length} modules`)

    assert.ok(
        sources.includes('/src/createApp.tsx'),
        'sources must be relative to the repository root',
    )
    assert.deepEqual(
        sources.filter((source) => /^\/(dev|e2e|src\/test)\//.test(source)),
        [],
    )
    assert.ok(
        bundleBytes <= MAX_BUNDLE_BYTES,
        `bundleBytes must be <= ${MAX_BUNDLE_BYTES}, got ${bundleBytes}`,
    )
}
