import {
    afterEach,
    beforeEach,
    describe,
    expect,
    it,
    jest,
} from '@jest/globals'
import type { Units } from '../domain/settings'
import { createFormatters } from './formatters'
import { createI18n, type Language } from './i18n'

function createTestFormatters(
    language: Language,
    units: Units = 'cm',
    languageTag = 'en-GB',
) {
    return createFormatters({
        t: createI18n(language).t,
        language,
        languageTag,
        units,
    })
}

function replaceSpaces(text: string) {
    return text.replace(/ /g, '\u00a0')
}

describe('number formatters', () => {
    it.each([
        [166, 'en', 'cm', '166 cm'],
        [166.54, 'en', 'cm', '166.5 cm'],
        [1200.5, 'de', 'cm', '1200,5 cm'],
        [299.72, 'en', 'in', '118 in'],
        [166.5, 'en', 'in', '65 9/16 in'],
        [1.27, 'de', 'in', '1/2 Zoll'],
        [0, 'en', 'in', '0 in'],
    ] as const)(
        'formats %d cm in %s and %s as %s',
        (lengthCm, language, units, expected) => {
            expect(
                createTestFormatters(language, units).formatLength(lengthCm),
            ).toBe(replaceSpaces(expected))
        },
    )

    it.each([
        ['cm', '≈ 166 cm'],
        ['in', '≈ 65 1/2 in'],
    ] as const)(
        'formats an approximate length in %s as %s',
        (units, expected) => {
            const { formatLength } = createTestFormatters('en', units)

            expect(formatLength(166.2, { isApproximate: true })).toBe(
                replaceSpaces(expected),
            )
        },
    )

    it.each([
        ['cm', '12.0 m²'],
        ['in', '129.2 ft²'],
    ] as const)('formats an area for %s as %s', (units, expected) => {
        expect(createTestFormatters('en', units).formatArea(120_000)).toBe(
            replaceSpaces(expected),
        )
    })

    it('formats microtesla with a decimal comma in German', () => {
        expect(createTestFormatters('de').formatMicrotesla(14.24)).toBe(
            replaceSpaces('14,2 µT'),
        )
    })

    it('omits the sign of a number that rounds to 0', () => {
        expect(createTestFormatters('en').formatNumber(-0.01, 1)).toBe('0.0')
    })
})

describe('wall formatters', () => {
    it.each([
        ['north', 'en', 'North wall'],
        ['east-2', 'de', 'Ostwand 2'],
        [null, 'en', 'Floor'],
    ] as const)(
        'formats the name of %s in %s as %s',
        (wallLabel, language, expected) => {
            expect(
                createTestFormatters(language).formatWallName(wallLabel),
            ).toBe(expected)
        },
    )

    it('formats a label without the word "wall"', () => {
        expect(createTestFormatters('en').formatWallLabel('east-2')).toBe(
            'East 2',
        )
    })
})

describe('date formatters', () => {
    beforeEach(() => {
        jest.useFakeTimers({ now: new Date('2027-01-08T12:00') })
    })

    afterEach(() => {
        jest.useRealTimers()
    })

    it.each([
        ['2027-01-08T09:32', 'en', 'en-GB', 'today 09:32'],
        ['2027-01-07T23:59', 'en', 'en-GB', 'yesterday 23:59'],
        ['2027-01-04T15:00', 'en', 'en-GB', '4 Jan 15:00'],
        ['2026-12-30T15:00', 'en', 'en-GB', '30 Dec 2026 15:00'],
        ['2027-01-04T15:00', 'en', 'en-US', 'Jan 4 3:00 PM'],
        ['2027-01-04T15:00', 'de', 'en-US', '4. Jan. 15:00'],
    ] as const)(
        'formats %s in %s on an %s device as %s',
        (date, language, languageTag, expected) => {
            const formatters = createTestFormatters(language, 'cm', languageTag)

            expect(formatters.formatRelativeDateTime(date)).toBe(expected)
        },
    )
})
