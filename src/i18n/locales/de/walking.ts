import type { walking as english } from '../en/walking'

export const walking: typeof english = {
    instructions: {
        start: {
            title: 'Beginne in einer Ecke',
            description: 'Halte das Handy vor dir, in Gehrichtung.',
        },
        mark: {
            title: 'Folge jeder Wand',
            description:
                'Geh gleichmäßig. Halte an jeder Ecke und markiere sie.',
        },
        finish: {
            title: 'Ende am Startpunkt',
            description:
                'Die Längen sind geschätzt. Du kannst sie danach korrigieren.',
        },
    },
    stepLength: 'Schrittlänge',
    stepLengthHint: 'Miss zehn Schritte und teile durch zehn.',
    start: 'Losgehen',
    outline: 'Bisheriger Grundriss. Markierte Ecken: {{cornerCount}}',
    figures: { steps: 'Schritte', wall: 'Diese Wand' },
    hints: {
        walk: 'Geh zur nächsten Ecke und markiere sie.',
        finish: 'Wieder an der ersten Ecke? Tippe auf „Fertig“.',
        limit: 'Ein Raum kann {{maxCornerCount}} Ecken haben. Geh die letzte Wand ab und tippe auf „Fertig“.',
    },
    squareCorners: 'Rechte Winkel',
    markCorner: 'Ecke markieren',
    restart: 'Neustart',
    finish: 'Fertig',
    stalled:
        'Die Sensoren liefern keine Werte. Schritte werden nicht gezählt. Warte kurz oder gib die Maße ein.',
    unavailable: {
        title: 'Diesem Gerät fehlen die Sensoren',
        description:
            'Zum Ablaufen braucht es Kompass und Bewegungssensor. Wähle oben „Maße eingeben“.',
    },
}
