import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, describe, expect, it } from '@jest/globals'
import { range } from 'd3-array'
import type { Sample } from '../../src/domain/signal/sample'
import { createSamples, createSine } from '../../src/test/signal'
import { simulatePass } from '../simulator/pass'
import { simulateWalk } from '../simulator/walkSimulator'
import type { ReplayResult } from './replayRecording'
import { runReplay } from './runReplay'

const workingDirectory = mkdtempSync(join(tmpdir(), 'replay-'))

function writeCsv(fileName: string, header: string, rows: number[][]) {
    writeFileSync(
        join(workingDirectory, fileName),
        [header, ...rows.map((row) => row.join(','))].join('\n'),
    )
    return fileName
}

function writeSamples(fileName: string, samples: Sample[]) {
    return writeCsv(
        fileName,
        't_ms,x_ut,y_ut,z_ut',
        samples.map(({ t, x, y, z }) => [t, x, y, z]),
    )
}

function runCommand(...args: string[]) {
    const results: ReplayResult[] = []
    const errors: string[] = []
    const exitStatus = runReplay(args, {
        workingDirectory,
        printOutput: (line) => results.push(JSON.parse(line) as ReplayResult),
        printError: (line) => errors.push(line),
    })
    return { exitStatus, results, errors }
}

afterAll(() => {
    rmSync(workingDirectory, { recursive: true })
})

describe('runReplay', () => {
    it("prints one line per file, in argument order and on the file's clock", () => {
        writeSamples('a.csv', createSamples({ durationMs: 20 }))
        writeSamples('b.csv', createSamples({ durationMs: 20, startMs: 7000 }))
        const reading = { strength: 0, wireStrength: 0, pulsing: false }

        expect(runCommand('b.csv', 'a.csv')).toEqual({
            exitStatus: 0,
            errors: [],
            results: [
                {
                    filePath: 'b.csv',
                    readings: [{ timestampMs: 7020, ...reading }],
                    peaks: [],
                    stepCount: null,
                },
                {
                    filePath: 'a.csv',
                    readings: [{ timestampMs: 20, ...reading }],
                    peaks: [],
                    stepCount: null,
                },
            ],
        })
    })

    it.each([
        [[], 39],
        [['--noise-std', '1'], 28],
    ])(
        'with the options %j gives 10 µT above the first second a strength of %d',
        (options, expected) => {
            const fileName = writeSamples(
                'step.csv',
                createSamples({
                    durationMs: 2000,
                    getOffsetUt: (t) => (t < 1000 ? 0 : 10),
                }),
            )

            expect(
                runCommand(...options, fileName).results[0].readings.at(-1)
                    ?.strength,
            ).toBe(expected)
        },
    )

    it("reports Wire mode's strength and flag", () => {
        const fileName = writeSamples(
            'cable.csv',
            createSamples({
                durationMs: 2000,
                getOffsetUt: createSine(1.5, 60),
            }),
        )

        expect(runCommand(fileName).results[0].readings.at(-1)).toMatchObject({
            wireStrength: 44,
            pulsing: true,
        })
    })

    it('reports the peak of a screw', () => {
        const { samples, screwTimeMs } = simulatePass({
            seed: 1,
            screwAmplitudeUt: 10,
        })

        expect(
            runCommand(writeSamples('screw.csv', samples)).results[0].peaks,
        ).toEqual([
            {
                timestampMs: expect.closeTo(screwTimeMs, -3),
                detectedAtMs: expect.any(Number),
            },
        ])
    })

    it('counts the steps of a file with acceleration columns', () => {
        const walk = simulateWalk([{ headingDeg: 0, stepCount: 7 }])
        const rows = range(0, 8000, 20)
            .map((timeMs) => walk.readAcceleration(timeMs))
            .map(({ t, x, y, z }) => [t, 0, 0, 48, x, y, z])
        const fileName = writeCsv(
            'walk.csv',
            't_ms,x_ut,y_ut,z_ut,ax_ms2,ay_ms2,az_ms2',
            rows,
        )

        expect(runCommand(fileName).results[0].stepCount).toBe(7)
    })

    it('fails with the file and line of an error', () => {
        writeCsv('invalid.csv', 't_ms,x_ut,y_ut,z_ut', [[0, 1, 2]])

        expect(runCommand('invalid.csv')).toMatchObject({
            exitStatus: 1,
            errors: ['invalid.csv: line 2: z_ut must be a number, got ""'],
        })
    })

    it('continues with the next file after an error', () => {
        writeSamples('valid.csv', createSamples({ durationMs: 20 }))

        expect(runCommand('missing.csv', 'valid.csv')).toMatchObject({
            exitStatus: 1,
            results: [{ filePath: 'valid.csv' }],
        })
    })

    it.each([
        [[], 'expected at least one FILE'],
        [
            ['--noise-std', 'abc', 'a.csv'],
            '--noise-std must be a number >= 0, got "abc"',
        ],
        [['--unknown', 'a.csv'], 'Usage:'],
        [['missing.csv'], 'missing.csv: ENOENT'],
    ])('fails for the arguments %j', (args, expectedMessage) => {
        expect(runCommand(...args)).toEqual({
            exitStatus: 1,
            results: [],
            errors: [expect.stringContaining(expectedMessage)],
        })
    })
})
