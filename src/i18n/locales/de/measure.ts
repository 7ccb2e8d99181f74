import type { measure as english } from '../en/measure'

export const measure: typeof english = {
    decimalSeparator: ',',
    lengthUnits: { cm: 'cm', in: 'Zoll' },
    areaUnits: { cm: 'm²', in: 'ft²' },
    sides: { north: 'Nord', east: 'Ost', south: 'Süd', west: 'West' },
    walls: {
        north: 'Nordwand',
        east: 'Ostwand',
        south: 'Südwand',
        west: 'Westwand',
    },
    floor: 'Boden',
    today: 'heute',
    yesterday: 'gestern',
    lengthRange: 'Gib {{min}} bis {{max}} ein',
    lengthErrors: {
        empty: 'Gib eine Länge ein',
        negative: 'Eine Länge kann nicht negativ sein',
        malformed: 'Das ist keine Länge. Versuche 300, 3,05 m oder 9\' 10"',
        unknownUnit: 'Unbekannte Einheit. Nutze mm, cm, m, Zoll oder Fuß',
        missingUnit: 'Ergänze die Einheit nach der letzten Zahl',
        mixedUnits:
            'Diese Einheiten passen nicht zusammen. Versuche 3 m 5 cm oder 9\' 10"',
        ambiguousSeparator:
            'Tausender oder Kommazahl? Schreibe etwa 1200 oder 1,2',
        ambiguousUnit: 'Meter? Schreibe 142 für 1,42 m',
        improperFraction:
            'Der Bruch muss kleiner als 1 sein. Schreibe ihn wie 118 1/2',
    },
}
