import type { editor as english } from '../en/editor'

export const editor: typeof english = {
    editTitle: 'Raum ändern',
    name: 'Name',
    notes: 'Notizen (optional)',
    ceilingHeight: 'Deckenhöhe (optional)',
    method: {
        label: 'Wie du den Grundriss erfasst',
        type: 'Maße eingeben',
        walk: 'Raum ablaufen',
    },
    preview: 'Grundriss des Raums',
    presets: {
        rectangle: 'Rechteck',
        lShape: 'L-Form',
        hint: 'Ersetzt die Wände durch diese Form',
    },
    firstWall: '{{side}} zuerst',
    firstWallHint: 'Dreht den Raum um eine Vierteldrehung im Uhrzeigersinn',
    corner: 'Ecke',
    cornerAfter: 'Ecke nach {{wallName}}',
    angleHint:
        'Eine normale Ecke hat 90°. Ragt sie in den Raum, sind es 270°. Die letzte Ecke wird für dich berechnet.',
    addWall: 'Wand hinzufügen',
    insertWall: 'Wand nach {{wallName}} einfügen',
    deleteWall: '{{wallName}} löschen',
    wallDeleted: 'Wand gelöscht',
    wallsReplaced: 'Wände ersetzt',
    approximate:
        'Längen aus Schritten sind ungefähr. Miss sie mit dem Maßband nach.',
    markMeasured: 'Ich habe jede Wand gemessen',
    saveBlocked: 'Nicht gespeichert. Korrigiere zuerst die Wände.',
    saveFailed: 'Raum nicht gespeichert',
    stopWalk: {
        title: 'Ablaufen beenden?',
        description: 'Die Ecken, die du markiert hast, gehen verloren.',
        confirm: 'Beenden',
        cancel: 'Weiterlaufen',
    },
    nameErrors: {
        empty: 'Gib einen Namen ein',
        tooLong: 'Nutze höchstens {{maxNameLength}} Zeichen',
    },
    angleErrors: {
        empty: 'Gib einen Winkel ein',
        malformed: 'Gib eine Zahl ein',
        outOfRange: 'Gib 1° bis 359° ein',
    },
    limits: {
        notes: 'Nutze höchstens {{maxNotesLength}} Zeichen',
        wallLength:
            'Wände müssen {{minWallLength}} bis {{maxWallLength}} lang sein',
        ceilingHeight: 'Gib {{minCeilingHeight}} bis {{maxCeilingHeight}} ein',
    },
    status: {
        incomplete: {
            title: 'Miss jede Wand',
            description: 'Schau auf eine Wand und mach rechts davon weiter.',
            remaining: 'Weiter mit: {{wallLabels}}',
        },
        closed: {
            title: 'Maße passen',
            description: '{{area}}\n{{cornerCount}} Ecken',
        },
        open: {
            title: 'Grundriss ist offen',
            description:
                'Speichern ergänzt die gestrichelte Wand mit {{closingLength}}.',
        },
        wallsCross: {
            title: 'Wände kreuzen sich',
            description: 'Passe die Ecken an: {{wallLabels}}.',
        },
        anticlockwise: {
            title: 'Ecken zeigen nach außen',
            description: 'Miss die Winkel im Raum. Meist sind es 90°.',
        },
        wallLength: {
            title: 'Lücke ist zu groß',
            description:
                'Die letzte Wand darf höchstens {{maxWallLength}} lang sein.',
        },
        tooFewCorners: {
            title: 'Ergänze eine Wand',
            description: 'Mindestens {{minCornerCount}} Ecken sind nötig.',
        },
        tooManyCorners: {
            title: 'Zu viele Ecken',
            description:
                'Ein Raum kann höchstens {{maxCornerCount}} Ecken haben.',
        },
    },
    conflicts: {
        title_one: '1 Punkt passt nicht mehr',
        title_other: '{{count}} Punkte passen nicht mehr',
        wallRemoved_one:
            'Punkt {{pointNumbers}} liegt auf einer entfernten Wand.',
        wallRemoved_other:
            'Die Punkte {{pointNumbers}} liegen auf entfernten Wänden.',
        wallTurned_one:
            'Die Wand von Punkt {{pointNumbers}} liegt jetzt auf einer anderen Seite.',
        wallTurned_other:
            'Die Wände der Punkte {{pointNumbers}} liegen jetzt auf einer anderen Seite.',
        wallTooShort_one:
            'Punkt {{pointNumbers}} liegt hinter dem Ende seiner Wand.',
        wallTooShort_other:
            'Die Punkte {{pointNumbers}} liegen hinter dem Ende ihrer Wand.',
        outsideRoom_one: 'Punkt {{pointNumbers}} liegt außerhalb des Raums.',
        outsideRoom_other:
            'Die Punkte {{pointNumbers}} liegen außerhalb des Raums.',
        outlineReplaced_one:
            'Punkt {{pointNumbers}} liegt auf dem Boden des alten Grundrisses.',
        outlineReplaced_other:
            'Die Punkte {{pointNumbers}} liegen auf dem Boden des alten Grundrisses.',
        aboveCeiling_one: 'Punkt {{pointNumbers}} liegt über der Decke.',
        aboveCeiling_other:
            'Die Punkte {{pointNumbers}} liegen über der Decke.',
        pulsing_one:
            'Punkt {{pointNumbers}} markiert eine mögliche Stromleitung.',
        pulsing_other:
            'Die Punkte {{pointNumbers}} markieren mögliche Stromleitungen.',
        explanation:
            'Verschobene Punkte sind ungenau. Scanne dort vor dem Bohren erneut.',
        move_one: 'Verschieben und speichern',
        move_other: 'Verschieben und speichern',
        delete_one: 'Punkt löschen und speichern',
        delete_other: 'Punkte löschen und speichern',
    },
}
