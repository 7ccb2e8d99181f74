import type { savePoint as english } from '../en/savePoint'

export const savePoint: typeof english = {
    title: 'Wo ist es?',
    editTitle: 'Punkt {{pointNumber}} bearbeiten',
    picker: {
        title: 'Raum wählen',
        open: 'Raum: {{roomName}}',
    },
    noRoomsDescription:
        'Lege zuerst den Raum an. Dein Messwert bleibt erhalten, und du kommst hierher zurück.',
    noReading: 'Kein Messwert zum Speichern',
    pointNotFound: { title: 'Punkt nicht gefunden', action: 'Raum anzeigen' },
    chooseWall: 'Wand wählen',
    surfaceLabel: 'Position des Messwerts mit Stärke {{strength}}: {{surface}}',
    hints: {
        empty: 'Tippe auf den Plan oder gib Maße ein.',
        approximate: '≈ Ungefähr, bis du das Maß eingibst.',
        typed: 'Nach deinem Maß eingezeichnet.',
    },
    fields: {
        offset: 'Ab linker Ecke',
        fromWest: 'Von Westen',
        fromNorth: 'Von Norden',
        height: 'Höhe',
        note: 'Notiz (optional)',
    },
    errors: {
        outsideRoom: 'Punkt außerhalb des Raums',
        noPosition: 'Tippe zuerst auf den Plan oder wähle eine Wand',
        noteTooLong: 'Nutze höchstens {{maxLength}} Zeichen',
        saveFailed: 'Der Punkt wurde nicht gespeichert. {{cause}}',
    },
    save: 'Punkt speichern',
    saved: 'Punkt {{pointNumber}} in „{{roomName}}“ gespeichert',
    showMap: 'Zum Plan',
    updated: 'Punkt {{pointNumber}} geändert',
}
