import { format } from 'date-fns/format'
import { isThisYear } from 'date-fns/isThisYear'
import { isToday } from 'date-fns/isToday'
import { isYesterday } from 'date-fns/isYesterday'
import { de } from 'date-fns/locale/de'
import { enGB } from 'date-fns/locale/en-GB'
import { enUS } from 'date-fns/locale/en-US'
import type { TFunction } from 'i18next'
import { parseWallLabel } from '../domain/geometry/wallLabel'
import type { Units } from '../domain/settings'
import { CM_PER_FOOT, formatLengthNumber } from '../domain/units/length'

const CM2_PER_AREA_UNIT = { cm: 100 ** 2, in: CM_PER_FOOT ** 2 }

const DATE_STYLES = {
    german: { locale: de, monthDayPattern: 'd. MMM' },
    british: { locale: enGB, monthDayPattern: 'd MMM' },
    american: { locale: enUS, monthDayPattern: 'MMM d' },
}

interface FormatterOptions {
    t: TFunction
    /** The language of `t`. */
    language: string
    /** The device's BCP 47 tag, whose region selects American or British dates. */
    languageTag: string
    units: Units
}

interface LengthOptions {
    /** Rounds a length to 1 cm or 1/2 in, and prefixes "≈" to a value that has a unit. */
    isApproximate?: boolean
}

type DateInput = Date | string

/** A number and its unit are joined by no-break spaces. */
interface NumberFormatters {
    /** `cm`, `in` or `Zoll`. */
    lengthUnit: string
    /** `3.1` in English, `3,1` in German. */
    formatNumber: (value: number, fractionDigits: number) => string
    /** `166.5` or `65 9/16`, which `parseLength` accepts. */
    formatLengthValue: (lengthCm: number, options?: LengthOptions) => string
    /** `166.5 cm`, `65 9/16 in` or `≈ 167 cm`. */
    formatLength: (lengthCm: number, options?: LengthOptions) => string
    /** `12.0 m²` or `129.2 ft²`. */
    formatArea: (areaCm2: number, options?: LengthOptions) => string
    /** `14.2 µT`. */
    formatMicrotesla: (valueUt: number) => string
}

/** A `wallLabel` of null is the floor. */
interface WallFormatters {
    /** `North` or `East 2`. */
    formatWallLabel: (wallLabel: string | null) => string
    /** `North wall` or `East wall 2`. */
    formatWallName: (wallLabel: string | null) => string
}

interface DateFormatters {
    /** `8 Jan 2027`. */
    formatDate: (date: DateInput) => string
    /** `8 Jan 2027, 09:32`. */
    formatDateTime: (date: DateInput) => string
    /** `today`, `yesterday`, `4 Jan` or, in another year, `4 Jan 2026`. */
    formatRelativeDate: (date: DateInput) => string
    /** `today 09:32`. */
    formatRelativeDateTime: (date: DateInput) => string
}

export type Formatters = NumberFormatters & WallFormatters & DateFormatters

function formatQuantity(
    value: string,
    unit: string,
    options?: LengthOptions,
): string {
    const prefix = options?.isApproximate ? '≈ ' : ''
    return `${prefix}${value} ${unit}`.replace(/ /g, '\u00a0')
}

function createNumberFormatters({
    t,
    units,
}: FormatterOptions): NumberFormatters {
    const lengthUnit = t(`measure.lengthUnits.${units}`)
    const decimalSeparator = t('measure.decimalSeparator')
    const localizeNumber = (text: string): string =>
        text.replace('.', decimalSeparator)
    // Rounding twice turns "-0.0" into "0.0".
    const formatNumber = (value: number, fractionDigits: number): string =>
        localizeNumber(
            Number(value.toFixed(fractionDigits)).toFixed(fractionDigits),
        )
    const formatLengthValue = (
        lengthCm: number,
        options?: LengthOptions,
    ): string =>
        localizeNumber(
            formatLengthNumber(lengthCm, units, options?.isApproximate),
        )

    return {
        lengthUnit,
        formatNumber,
        formatLengthValue,
        formatLength: (lengthCm, options) =>
            formatQuantity(
                formatLengthValue(lengthCm, options),
                lengthUnit,
                options,
            ),
        formatArea: (areaCm2, options) =>
            formatQuantity(
                formatNumber(areaCm2 / CM2_PER_AREA_UNIT[units], 1),
                t(`measure.areaUnits.${units}`),
                options,
            ),
        formatMicrotesla: (valueUt) =>
            formatQuantity(formatNumber(valueUt, 1), 'µT'),
    }
}

function createWallFormatters({ t }: FormatterOptions): WallFormatters {
    function formatWall(
        wallLabel: string | null,
        section: 'sides' | 'walls',
    ): string {
        if (wallLabel === null) {
            return t('measure.floor')
        }
        const parsed = parseWallLabel(wallLabel)
        if (!parsed) {
            return wallLabel
        }
        const name = t(`measure.${section}.${parsed.side}`)
        return parsed.ordinal === null ? name : `${name} ${parsed.ordinal}`
    }

    return {
        formatWallLabel: (wallLabel) => formatWall(wallLabel, 'sides'),
        formatWallName: (wallLabel) => formatWall(wallLabel, 'walls'),
    }
}

function createDateFormatters({
    t,
    language,
    languageTag,
}: FormatterOptions): DateFormatters {
    const englishStyle = /-US\b/.test(languageTag) ? 'american' : 'british'
    const { locale, monthDayPattern } =
        DATE_STYLES[language === 'de' ? 'german' : englishStyle]

    function formatRelativeDate(date: DateInput): string {
        if (isToday(date)) {
            return t('measure.today')
        }
        if (isYesterday(date)) {
            return t('measure.yesterday')
        }
        const pattern = isThisYear(date) ? monthDayPattern : 'PP'
        return format(date, pattern, { locale })
    }

    return {
        formatDate: (date) => format(date, 'PP', { locale }),
        formatDateTime: (date) => format(date, 'PP, p', { locale }),
        formatRelativeDate,
        formatRelativeDateTime: (date) =>
            `${formatRelativeDate(date)} ${format(date, 'p', { locale })}`,
    }
}

/** Creates the formatters that the screens and the report share. */
export function createFormatters(options: FormatterOptions): Formatters {
    return {
        ...createNumberFormatters(options),
        ...createWallFormatters(options),
        ...createDateFormatters(options),
    }
}
