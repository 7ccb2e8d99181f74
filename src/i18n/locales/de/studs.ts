import type { studs as english } from '../en/studs'

export const studs: typeof english = {
    spacingTitle: 'Mögliche Ständer alle {{spacing}}',
    columnTitle_one: 'Möglicher Ständer',
    columnTitle_other: 'Mögliche Ständer',
    positions: 'Schätzung aus {{pointCount}} Punkten, bei {{offsets}}.',
    scanNext: 'Scanne zur Kontrolle bei {{offsets}}.',
    list: '{{leadingItems}} und {{lastItem}}',
    lineTitle: 'Mögliche Stromleitung an Punkt {{pointNumber}}',
    linePosition: 'Schätzung, bei {{offset}}.',
    lineAlongStud_one:
        'Sie kann am möglichen Ständer bei {{offsets}} entlanglaufen.',
    lineAlongStud_other:
        'Sie kann an den möglichen Ständern bei {{offsets}} entlanglaufen.',
    lineCrossing_one:
        'Sie kann den möglichen Ständer {{height}} über dem Boden kreuzen.',
    lineCrossing_other:
        'Sie kann die möglichen Ständer {{height}} über dem Boden kreuzen.',
    lineWithoutHeight:
        'Dieser Punkt hat keine Höhe, die Leitung kann die Wand also in jeder Höhe queren.',
    lineRoute: 'Sie kann von dort nach oben, unten oder zur Seite verlaufen.',
    hintTitle: 'Noch keine Ständerschätzung',
    hint: 'Speichere zwei Metallpunkte übereinander oder drei in gleichem Abstand nebeneinander und gib ihren Abstand zur Ecke ein.',
    legend: {
        stud: 'Möglicher Ständer',
        scanNext: 'Vermutet, hier scannen',
        cautionBand: 'Hier kann eine Leitung liegen',
    },
}
