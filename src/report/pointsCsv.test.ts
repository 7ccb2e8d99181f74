import { describe, expect, it } from '@jest/globals'
import { parse } from 'papaparse'
import { createLocalization } from '../../dev/createLocalization'
import { buildRoom, type PointTemplate } from '../../dev/demo/buildRoom'
import { buildPointsCsv } from './pointsCsv'

function buildCsv(
    fields: PointTemplate = {},
    localization = createLocalization(),
) {
    const createdAt = new Date(2027, 0, 8, 9, 32).toISOString()
    const point = {
        wallIndex: 1,
        offsetCm: 166.5,
        heightCm: 142,
        createdAt,
        ...fields,
    }
    return buildPointsCsv(
        buildRoom({ id: 'room', points: [point] }),
        localization,
    )
}

function parseFirstRow(csv: string) {
    return parse<Record<string, string>>(csv, { header: true }).data[0]
}

describe('buildPointsCsv', () => {
    it('starts with a byte order mark', () => {
        expect(buildCsv()[0]).toBe('\ufeff')
    })

    it('writes each field of a point', () => {
        expect(
            parseFirstRow(buildCsv({ pulsing: true, note: 'Screw' })),
        ).toEqual({
            'No.': '1',
            Wall: 'East',
            'From left corner (cm)': '166.5',
            'Height (cm)': '142.0',
            'Plan, from west (cm)': '400.0',
            'Plan, from north (cm)': '166.5',
            Position: 'Measured',
            Strength: '72',
            Signal: 'Strong',
            'Change (µT)': '18.9',
            Mode: 'Metal',
            'Possible powered line (estimate)': 'Yes',
            Note: 'Screw',
            Time: '2027-01-08 09:32:00',
        })
    })

    it('uses semicolons and decimal commas in German', () => {
        expect(buildCsv({}, createLocalization('de'))).toContain(
            '\r\n1;Ost;166,5;142,0;',
        )
    })

    it('writes inches as decimals', () => {
        const row = parseFirstRow(buildCsv({}, createLocalization('en', 'in')))

        expect(row['From left corner (in)']).toBe('65.55')
    })

    it('marks a tapped position as approximate', () => {
        expect(
            parseFirstRow(buildCsv({ positionSource: 'tapped' })).Position,
        ).toBe('Approximate')
    })

    it.each(['=1+1', '+49 30', '-5 cm', '@SUM(A1)', ' =1', '\t=1', '=1\n+2'])(
        'keeps the note %j as text',
        (note) => {
            expect(parseFirstRow(buildCsv({ note })).Note).toBe(`'${note}`)
        },
    )

    it('preserves quotes, separators and line breaks', () => {
        const note = 'a/b: "c", d;\n壁 🔩'

        expect(parseFirstRow(buildCsv({ note })).Note).toBe(note)
    })

    it('writes only the header for a room without points', () => {
        const csv = buildPointsCsv(
            buildRoom({ id: 'room' }),
            createLocalization(),
        )

        expect(parse(csv).data).toHaveLength(1)
    })
})
