import type { map as english } from '../en/map'

export const map: typeof english = {
    view: 'Ansicht',
    views: { plan: 'Grundriss', walls: 'Wände', points: 'Punkte' },
    scanRoom: 'Diesen Raum scannen',
    exportPdf: 'Als PDF',
    menu: {
        open: 'Weitere Optionen',
        editRoom: 'Raum bearbeiten',
        exportCsv: 'CSV exportieren',
        deleteRoom: 'Raum löschen',
    },
    readOnly:
        'Ansehen und Löschen geht weiterhin. Neue Punkte, Änderungen und Exporte brauchen Premium.',
    notFound: {
        title: 'Raum nicht gefunden',
        description: 'Vielleicht wurde er gelöscht.',
    },
    northLetter: 'N',
    plan: {
        label: 'Grundriss von {{roomName}}, Norden oben. {{walls}}. {{pointCount}}.',
        zoomIn: 'Vergrößern',
        zoomOut: 'Ganzen Raum anzeigen',
    },
    summary: {
        area: 'Fläche',
        ceiling: 'Deckenhöhe',
        approximate: 'Die Wandlängen sind aus deinen Schritten geschätzt.',
    },
    noPoints: {
        title: 'Noch keine Punkte',
        description: 'Scanne eine Wand und tippe auf „Punkt speichern“.',
    },
    walls: {
        choose: 'Wand',
        caption: '{{wallName}}, {{size}}, von innen gesehen',
        label: '{{wallName}}, von innen gesehen. {{pointCount}}.',
        unknownHeight: 'Ohne Höhenangabe',
        emptyTitle: 'Keine Punkte an dieser Wand',
        emptyDescription:
            'Stahl, Rohre und Kabel können auch dort liegen, wo nichts markiert ist.',
    },
    point: {
        name: 'Punkt {{pointNumber}}',
        wallPosition: '{{offset}} ab linker Ecke',
        floorPosition: '{{west}} von Westen, {{north}} von Norden',
        heightValue: '{{height}} hoch',
        strength: 'Stärke',
        mode: 'Modus',
        height: 'Höhe',
        savedAt: 'Gespeichert: {{time}} · {{field}}',
        overlapping: 'Punkte an dieser Stelle',
        edit: 'Punkt bearbeiten',
        editHint: 'Verschiebt den Punkt oder ändert Höhe und Notiz',
        deleteConfirm: 'Punkt löschen',
        deleteTitle: 'Punkt {{pointNumber}} löschen?',
        deleteDescription:
            'Das lässt sich nicht rückgängig machen. Die anderen Punkte behalten ihre Nummern.',
        deleted: 'Punkt {{pointNumber}} gelöscht',
    },
    photo: {
        label: 'Foto mit der markierten Stelle',
        enlarge: 'Foto vergrößern',
        missing: 'Foto nicht gefunden',
    },
}
