import { describe, expect, it } from '@jest/globals'
import * as fc from 'fast-check'
import { PROPERTY_OPTIONS } from '../../test/outlines'
import { formatLengthNumber } from './length'
import { parseLength } from './parseLength'

describe('parseLength', () => {
    it.each([
        ['0', 0],
        ['300', 300],
        ['300.5', 300.5],
        ['300,5', 300.5],
        ['4,5', 4.5],
        ['1,42 cm', 1.42],
        ['300.', 300],
        ['300.125', 300.125],
        ['  300  cm ', 300],
        ['３００', 300],
        ['3 m', 300],
        ['3,05m', 305],
        ['3, 05 M', 305],
        ['4.35 metres', 435],
        ['.5 m', 50],
        ['1,200 m', 120],
        ['3050 mm', 305],
        ['3 m 5 cm', 305],
        ['3m05', 305],
        ['3 Meter 50', 350],
        ['30 cm 5 mm', 30.5],
        ['300 Zentimeter', 300],
        ['1 200', 1200],
        ['1\u202f200,5', 1200.5],
        ['1,200.5', 1200.5],
        ['1.200,5', 1200.5],
        ['≈\u00a0300\u00a0cm', 300],
        ['ca. 3 m', 300],
    ])('parses the metric length %j as %d cm', (text, expected) => {
        expect(parseLength(text, 'cm').lengthCm).toBe(expected)
    })

    it.each([
        '118"',
        '118”',
        "118''",
        '118 in.',
        '118 Zoll',
        '9\' 10"',
        "9'10",
        '9’ 10”',
        '9′10″',
        '9´ 10´´',
        '9\' - 10"',
        '9 ft 10 in',
        '9 ft., 10 in.',
        '9 feet 10 inches',
        '9 Fuß 10 Zoll',
    ])('parses %j as 118 in', (text) => {
        expect(parseLength(text, 'cm').lengthCm).toBeCloseTo(299.72)
    })

    it.each([
        '118.5',
        '118 1/2',
        '118-1/2',
        '118 1 / 2',
        '118\u00a01/2',
        '118½',
        '118 ½"',
        '118¹⁄₂',
        '9\'-10 1/2"',
    ])('parses %j as 118 1/2 in when the default unit is inches', (text) => {
        expect(parseLength(text, 'in').lengthCm).toBeCloseTo(300.99)
    })

    it.each([
        ['16.25', 41.275],
        ['16.125', 40.9575],
    ])('parses the decimal inches %j as %d cm', (text, expected) => {
        expect(parseLength(text, 'in').lengthCm).toBeCloseTo(expected)
    })

    it.each([
        ['', 'empty'],
        [' \u00a0', 'empty'],
        ['-300', 'negative'],
        ['−3 m', 'negative'],
        ['1,200', 'ambiguousSeparator'],
        ['1.200', 'ambiguousSeparator'],
        ['3,050 mm', 'ambiguousSeparator'],
        ['1,42', 'ambiguousUnit'],
        ['12.50', 'ambiguousUnit'],
        ['1181/2', 'improperFraction'],
        ['118 1/0', 'improperFraction'],
        ['3 yd', 'unknownUnit'],
        ['1e3', 'unknownUnit'],
        ['3 m 5', 'missingUnit'],
        ['30 cm 5', 'missingUnit'],
        ['3 m 10 in', 'mixedUnits'],
        ['10 in 9 ft', 'mixedUnits'],
        ["1'200", 'mixedUnits'],
        ['abc', 'malformed'],
        ['.', 'malformed'],
        ['3.0.5', 'malformed'],
        ['300 400', 'malformed'],
        ['9-10', 'malformed'],
        ['3 m m', 'malformed'],
    ])('rejects %j as %s', (text, expected) => {
        expect(parseLength(text, 'cm').error).toBe(expected)
    })

    it.each([
        ['cm', 0.05],
        ['in', 0.08],
    ] as const)(
        'inverts formatLengthNumber in %s to within %d cm',
        (units, toleranceCm) => {
            fc.assert(
                fc.property(fc.nat(5_000_000), (value) => {
                    const lengthCm = value / 999
                    const parsed = parseLength(
                        formatLengthNumber(lengthCm, units),
                        units,
                    )

                    expect(
                        Math.abs((parsed.lengthCm ?? NaN) - lengthCm),
                    ).toBeLessThan(toleranceCm)
                }),
                PROPERTY_OPTIONS,
            )
        },
    )

    it('returns an error or a non-negative length for any text', () => {
        const characterArbitrary = fc.constantFrom(
            ...'0123 .,/-\'"½mcft'.split(''),
        )
        fc.assert(
            fc.property(fc.string({ unit: characterArbitrary }), (text) => {
                expect(
                    parseLength(text, 'cm').lengthCm ?? 0,
                ).toBeGreaterThanOrEqual(0)
            }),
            { ...PROPERTY_OPTIONS, numRuns: 2000 },
        )
    })
})
