export const studs = {
    spacingTitle: 'Possible studs every {{spacing}}',
    columnTitle_one: 'Possible stud',
    columnTitle_other: 'Possible studs',
    positions: 'Estimate from {{pointCount}} points, at {{offsets}}.',
    scanNext: 'Scan at {{offsets}} to check.',
    list: '{{leadingItems}} and {{lastItem}}',
    lineTitle: 'Possible powered line at point {{pointNumber}}',
    linePosition: 'Estimate, at {{offset}}.',
    lineAlongStud_one: 'It may run along the possible stud at {{offsets}}.',
    lineAlongStud_other: 'It may run along the possible studs at {{offsets}}.',
    lineCrossing_one:
        'It may cross the possible stud {{height}} above the floor.',
    lineCrossing_other:
        'It may cross the possible studs {{height}} above the floor.',
    lineWithoutHeight:
        'This point has no height, so the line may cross the wall at any height.',
    lineRoute: 'It may run up, down or sideways from there.',
    hintTitle: 'No stud estimate yet',
    hint: 'Save two metal points above one another, or three side by side at a regular spacing, and type their distances from the corner.',
    legend: {
        stud: 'Possible stud',
        scanNext: 'Inferred, scan next',
        cautionBand: 'A line may run here',
    },
}
