import { median, pairs } from 'd3-array'
import Papa from 'papaparse'
import {
    createSample,
    isValidSample,
    type Sample,
} from '../../src/domain/signal/sample'

const TIME_COLUMN = 't_ms'
const FIELD_COLUMNS = ['x_ut', 'y_ut', 'z_ut']
const ACCELERATION_COLUMNS = ['ax_ms2', 'ay_ms2', 'az_ms2']
const DELIMITERS = [',', ';', '\t', '|']
const NUMBER_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i
/** A sensor can emit these values, so they are data for the pipeline and not a syntax error. */
const NON_FINITE_PATTERN = /^[+-]?(nan|inf|infinity)$/i
/** Outside this range of median sample intervals, the timestamps are in another unit. */
const INTERVAL_RANGE_MS = { min: 0.5, max: 500 }

export interface Recording {
    /** Unfiltered magnetometer samples, of which at least one is valid. */
    samples: Sample[]
    /** Empty if the file has no acceleration values. */
    accelerations: Sample[]
}

interface Row {
    lineNumber: number
    cells: string[]
}

/** Returns the rows that are neither blank nor a comment, split at the delimiter of the header. */
function parseRows(csvText: string): Row[] {
    const headerLine = csvText
        .split(/[\r\n]/)
        .find((line) => line.toLowerCase().includes(TIME_COLUMN))
    const delimiter = DELIMITERS.find((candidate) =>
        headerLine?.includes(candidate),
    )
    return Papa.parse<string[]>(csvText.replace(/\r\n?/g, '\n'), { delimiter })
        .data.map((cells, index) => ({
            lineNumber: index + 1,
            cells: cells.map((cell) => cell.trim()),
        }))
        .filter(
            ({ cells }) =>
                cells.some((cell) => cell !== '') && !cells[0].startsWith('# '),
        )
}

function parseHeader({ lineNumber, cells }: Row): string[] {
    const columns = cells.map((cell) => cell.toLowerCase())
    const hasAcceleration = ACCELERATION_COLUMNS.some((name) =>
        columns.includes(name),
    )
    for (const name of [
        TIME_COLUMN,
        ...FIELD_COLUMNS,
        ...(hasAcceleration ? ACCELERATION_COLUMNS : []),
    ]) {
        const count = columns.filter((column) => column === name).length
        if (count !== 1) {
            throw new Error(
                `line ${lineNumber}: the header must have one ${name} column, got ${count}`,
            )
        }
    }
    return columns
}

function getCell(row: Row, columns: string[], name: string): string {
    return row.cells[columns.indexOf(name)] ?? ''
}

function parseNumber(row: Row, columns: string[], name: string): number {
    const text = getCell(row, columns, name)
    if (NON_FINITE_PATTERN.test(text)) {
        return NaN
    }
    const normalizedText = text.replace(',', '.').replace('−', '-')
    if (!NUMBER_PATTERN.test(normalizedText)) {
        throw new Error(
            `line ${row.lineNumber}: ${name} must be a number, got "${text.slice(0, 40)}"`,
        )
    }
    return Number(normalizedText)
}

function parseSample(
    row: Row,
    columns: string[],
    axisColumns: string[],
): Sample {
    if (row.cells.slice(columns.length).some((cell) => cell !== '')) {
        throw new Error(
            `line ${row.lineNumber}: expected ${columns.length} values, got ${row.cells.length}`,
        )
    }
    const [t, x, y, z] = [TIME_COLUMN, ...axisColumns].map((name) =>
        parseNumber(row, columns, name),
    )
    return createSample(t, { x, y, z })
}

function validateSamples(samples: readonly Sample[], lineNumber: number): void {
    const validSamples = samples.filter(isValidSample)
    if (validSamples.length === 0) {
        throw new Error(
            `line ${lineNumber}: expected at least one finite, non-zero sample`,
        )
    }
    const { min, max } = INTERVAL_RANGE_MS
    const intervalMs = median(
        pairs(validSamples, (a, b) => b.t - a.t).filter((ms) => ms > 0),
    )
    if (intervalMs !== undefined && (intervalMs < min || intervalMs > max)) {
        throw new Error(
            `line ${lineNumber}: ${TIME_COLUMN} must be in milliseconds, with samples ${min} to ${max} ms apart, got ${Number(intervalMs.toPrecision(3))}`,
        )
    }
}

/**
 * Parses a CSV recording with the columns `t_ms,x_ut,y_ut,z_ut` and optionally
 * `ax_ms2,ay_ms2,az_ms2`. Throws an error whose message starts with the line number.
 */
export function parseRecording(csvText: string): Recording {
    const allRows = parseRows(csvText)
    const headerIndex = allRows.findIndex(({ cells }) =>
        cells.some((cell) => cell.toLowerCase() === TIME_COLUMN),
    )
    if (headerIndex === -1) {
        throw new Error(
            `line 1: expected UTF-8 text with the header ${[TIME_COLUMN, ...FIELD_COLUMNS].join(',')}`,
        )
    }
    const header = allRows[headerIndex]
    const columns = parseHeader(header)
    const rows = allRows.slice(headerIndex + 1)

    const samples = rows.map((row) => parseSample(row, columns, FIELD_COLUMNS))
    validateSamples(samples, header.lineNumber + 1)
    const accelerations = rows
        .filter((row) =>
            ACCELERATION_COLUMNS.some(
                (name) => getCell(row, columns, name) !== '',
            ),
        )
        .map((row) => parseSample(row, columns, ACCELERATION_COLUMNS))
    return { samples, accelerations }
}
