import type { Units } from '../settings'
import { CM_PER_FOOT, CM_PER_INCH } from './length'
import { normalizeInput } from './normalizeInput'

export type LengthError =
    | 'empty'
    | 'negative'
    | 'malformed'
    | 'unknownUnit'
    | 'missingUnit'
    | 'mixedUnits'
    | 'ambiguousSeparator'
    | 'ambiguousUnit'
    | 'improperFraction'

type LengthResult =
    { lengthCm: number; error: null } | { lengthCm: null; error: LengthError }

const UNIT_NAMES = ['m', 'cm', 'mm', 'ft', 'in'] as const
type UnitName = (typeof UNIT_NAMES)[number]

interface Unit {
    pattern: RegExp
    sizeCm: number
    /** The only unit that may follow this one, as in `9 ft 10 in`. */
    subunit?: UnitName
}

const UNITS: Record<UnitName, Unit> = {
    m: { pattern: /^(m|met(er|re)s?)$/, sizeCm: 100, subunit: 'cm' },
    cm: { pattern: /^(cms?|[cz]entimet(er|re)s?)$/, sizeCm: 1, subunit: 'mm' },
    mm: { pattern: /^(mm|millimet(er|re)s?)$/, sizeCm: 0.1 },
    ft: {
        pattern: /^('|ft|foot|feet|fuß|fuss)$/,
        sizeCm: CM_PER_FOOT,
        subunit: 'in',
    },
    in: { pattern: /^("|ins?|inch|inches|zoll)$/, sizeCm: CM_PER_INCH },
}

/** A unit with the punctuation that may follow it, as in `9 ft., 10 in.` and `9'-10"`. */
const UNIT_DELIMITER = / ?(['"]|[a-zß]+)(?:[.,]{1,2}(?: |$))? ?-? ?/
/** No tape measure resolves 0.1 mm, so a bare `1,42` is more likely metres than centimetres. */
const BARE_METRES_PATTERN = /^\d{1,2}[.,]\d\d$/
/** No room measures 1 km, so a separator that would give more is a decimal separator. */
const MAX_GROUPED_LENGTH_CM = 100_000

/** Returns true if the separator in `text` could equally be a decimal or a thousands separator. */
function hasAmbiguousSeparator(text: string, unit: UnitName): boolean {
    if (!/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
        return false
    }
    const isEighthsOfInch = unit === 'in' && /\.(125|375|625|875)$/.test(text)
    const groupedCm = Number(text.replace(/[.,]/, '')) * UNITS[unit].sizeCm
    return !isEighthsOfInch && groupedCm < MAX_GROUPED_LENGTH_CM
}

function createFailure(error: LengthError): LengthResult {
    return { lengthCm: null, error }
}

/** Rounding removes the floating-point error of a conversion, as in 4.35 * 100. */
function createSuccess(lengthCm: number): LengthResult {
    return { lengthCm: Number(lengthCm.toFixed(6)), error: null }
}

/** Parses a decimal, a grouped number or a mixed fraction of `unit`. */
function parseTerm(text: string, unit: UnitName): LengthResult {
    const { sizeCm } = UNITS[unit]
    const fraction = /^(?:(\d+) ?[ -] ?)?(\d+)\/(\d+)$/.exec(text)
    if (fraction) {
        const wholePart = Number(fraction[1] || 0)
        const fractionalPart = Number(fraction[2]) / Number(fraction[3])
        return fractionalPart < 1
            ? createSuccess((wholePart + fractionalPart) * sizeCm)
            : createFailure('improperFraction')
    }
    if (hasAmbiguousSeparator(text, unit)) {
        return createFailure('ambiguousSeparator')
    }

    // Removes the thousands separator from "1 200", "1,200.5" and "1.200,5".
    const decimal = text
        .replace(/^(\d{1,2})(?: (?=\d{3}\b)|,(?=\d{3}\.)|\.(?=\d{3},))/, '$1')
        .replace(',', '.')
    const lengthCm = Number(decimal) * sizeCm
    return /^[\d.]+$/.test(decimal) && Number.isFinite(lengthCm)
        ? createSuccess(lengthCm)
        : createFailure('malformed')
}

/** Returns the unit of a number that has none and follows `previousUnit`, as in `9' 10` and `3 m 05`. */
function inferSubunit(
    quantityText: string,
    previousUnit: UnitName,
): UnitName | undefined {
    if (previousUnit === 'ft') {
        return 'in'
    }
    // "3 m 5" could be 305 cm or 350 cm.
    if (previousUnit === 'm' && /^\d\d\b/.test(quantityText)) {
        return 'cm'
    }
    return undefined
}

/** Sums `tokens`, which alternate between a quantity and its unit. */
function sumTerms(
    tokens: readonly string[],
    defaultUnit: Units,
    previousUnit?: UnitName,
): LengthResult {
    const [quantityText = '', unitText = '', ...remainingTokens] = tokens
    if (quantityText === '') {
        return unitText === '' ? createSuccess(0) : createFailure('malformed')
    }

    const impliedUnit = previousUnit
        ? inferSubunit(quantityText, previousUnit)
        : defaultUnit
    const unit = unitText
        ? UNIT_NAMES.find((name) => UNITS[name].pattern.test(unitText))
        : impliedUnit
    if (!unit) {
        return createFailure(unitText ? 'unknownUnit' : 'missingUnit')
    }
    if (previousUnit && UNITS[previousUnit].subunit !== unit) {
        return createFailure('mixedUnits')
    }

    const term = parseTerm(quantityText, unit)
    if (term.error) {
        return term
    }
    const remainder = sumTerms(remainingTokens, defaultUnit, unit)
    if (remainder.error) {
        return remainder
    }
    // The grouped number "1'200" is not 1 ft 200 in.
    return remainder.lengthCm < UNITS[unit].sizeCm
        ? createSuccess(term.lengthCm + remainder.lengthCm)
        : createFailure('mixedUnits')
}

/** Parses a typed length such as `300`, `3,05m` or `9'-10 1/2"`. A bare number is in `defaultUnit`. */
export function parseLength(text: string, defaultUnit: Units): LengthResult {
    const input = normalizeInput(text)
    if (input === '') {
        return createFailure('empty')
    }
    if (input.startsWith('-')) {
        return createFailure('negative')
    }
    if (defaultUnit === 'cm' && BARE_METRES_PATTERN.test(input)) {
        return createFailure('ambiguousUnit')
    }
    return sumTerms(input.split(UNIT_DELIMITER), defaultUnit)
}
