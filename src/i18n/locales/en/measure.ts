export const measure = {
    decimalSeparator: '.',
    lengthUnits: { cm: 'cm', in: 'in' },
    areaUnits: { cm: 'm²', in: 'ft²' },
    sides: { north: 'North', east: 'East', south: 'South', west: 'West' },
    walls: {
        north: 'North wall',
        east: 'East wall',
        south: 'South wall',
        west: 'West wall',
    },
    floor: 'Floor',
    today: 'today',
    yesterday: 'yesterday',
    lengthRange: 'Enter {{min}} to {{max}}',
    lengthErrors: {
        empty: 'Enter a length',
        negative: 'A length cannot be negative',
        malformed: 'Not a length. Try 300, 3.05 m or 9\' 10"',
        unknownUnit: 'Unknown unit. Use mm, cm, m, in or ft',
        missingUnit: 'Add a unit after the last number',
        mixedUnits: 'These units do not go together. Try 3 m 5 cm or 9\' 10"',
        ambiguousSeparator: 'Thousands or decimals? Write it like 1200 or 1.2',
        ambiguousUnit: 'Metres? Type 142 for 1.42 m',
        improperFraction:
            'The fraction must be less than 1. Write it like 118 1/2',
    },
}
