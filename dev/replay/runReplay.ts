import { readFileSync } from 'node:fs'
import { resolve } from 'node:path'
import { parseArgs } from 'node:util'
import { parseRecording } from './parseRecording'
import { replayRecording } from './replayRecording'

const USAGE = 'Usage: npm run --silent replay -- [--noise-std UT] FILE...'

export interface ReplayEnvironment {
    workingDirectory: string
    printOutput: (line: string) => void
    printError: (line: string) => void
}

interface ReplayOptions {
    filePaths: string[]
    noiseStd?: number
}

function parseOptions(args: string[]): ReplayOptions {
    const { values, positionals: filePaths } = parseArgs({
        args,
        options: { 'noise-std': { type: 'string' } },
        allowPositionals: true,
    })
    if (filePaths.length === 0) {
        throw new Error('expected at least one FILE')
    }
    const noiseText = values['noise-std']
    if (noiseText === undefined) {
        return { filePaths }
    }

    const noiseStd = Number(noiseText)
    if (noiseText.trim() === '' || !Number.isFinite(noiseStd) || noiseStd < 0) {
        throw new Error(`--noise-std must be a number >= 0, got "${noiseText}"`)
    }
    return { filePaths, noiseStd }
}

/** Prints one JSON line for each valid file and one error for each other file. Returns the exit status. */
export function runReplay(
    args: string[],
    { workingDirectory, printOutput, printError }: ReplayEnvironment,
): number {
    let options: ReplayOptions
    try {
        options = parseOptions(args)
    } catch (error) {
        printError(`${(error as Error).message}\n${USAGE}`)
        return 1
    }

    let exitStatus = 0
    for (const filePath of options.filePaths) {
        try {
            const recording = parseRecording(
                readFileSync(resolve(workingDirectory, filePath), 'utf8'),
            )
            printOutput(
                JSON.stringify({
                    filePath,
                    ...replayRecording(recording, options.noiseStd),
                }),
            )
        } catch (error) {
            printError(`${filePath}: ${(error as Error).message}`)
            exitStatus = 1
        }
    }
    return exitStatus
}
