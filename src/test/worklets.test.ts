import { transformFileSync } from '@babel/core'
import { expect, it } from '@jest/globals'
import { readdirSync, readFileSync } from 'node:fs'

const SOURCE_FILE = /(?<!\.test)\.tsx?$/
const WORKLET_IMPORT = /from 'react-native-(reanimated|gesture-handler)'/
const METRO_CALLER = {
    name: 'metro',
    platform: 'android',
    supportsReactCompiler: true,
}

/** Returns the source text of the variables that each worklet in `filePath` captures in a native build. */
function listWorkletClosures(filePath: string) {
    const result = transformFileSync(filePath, {
        presets: ['babel-preset-expo'],
        compact: false,
        caller: METRO_CALLER,
    })
    return result?.code?.match(/\.__closure = [^;]*/g) ?? []
}

const filePaths = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .map((relativePath) => `src/${relativePath}`)
    .filter((filePath) => SOURCE_FILE.test(filePath))
    .filter((filePath) => WORKLET_IMPORT.test(readFileSync(filePath, 'utf8')))

it('finds the closures of a compiled component', () => {
    expect(listWorkletClosures('src/components/GaugeArc.tsx')).toContainEqual(
        expect.stringContaining('createArcPath'),
    )
})

// React Compiler moves a callback that captures nothing to a module-level `_temp` function. That
// function is not a worklet, so calling it throws on the UI thread, though not in Jest or a browser.
it.each(filePaths)('%s calls no outlined function in a worklet', (filePath) => {
    expect(listWorkletClosures(filePath).join()).not.toMatch(/\b_temp\d*\b/)
})
