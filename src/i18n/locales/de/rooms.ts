import type { rooms as english } from '../en/rooms'

export const rooms: typeof english = {
    newRoom: 'Neuer Raum',
    showAll: 'Alle Räume anzeigen',
    summary: '{{points}} · Geändert {{date}}',
    pointCount_zero: 'Keine Punkte',
    pointCount_one: '{{count}} Punkt',
    pointCount_other: '{{count}} Punkte',
    empty: {
        title: 'Noch keine Räume',
        description:
            'Lege den Grundriss einmal an und halte dann jeden Fund auf dem Plan fest.',
    },
    loadFailed: {
        title: 'Deine Räume lassen sich nicht laden',
        description: 'Es wurde nichts gelöscht.',
    },
    search: {
        label: 'Räume suchen',
        close: 'Suche schließen',
        erase: 'Suchtext löschen',
        emptyTitle: 'Kein Raum gefunden',
        emptyDescription: 'Kein Name und keine Notiz enthält „{{query}}“.',
    },
    readOnly: 'Ohne Premium kannst du deine Räume weiter ansehen und löschen.',
    rename: { action: 'Umbenennen', title: 'Raum umbenennen' },
    delete: {
        title: '„{{name}}“ löschen?',
        description:
            'Grundriss, Punkte und Fotos werden entfernt. Das lässt sich nicht rückgängig machen.',
        done: '„{{name}}“ gelöscht',
    },
}
