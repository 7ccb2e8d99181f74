import type { camera as english } from '../en/camera'

export const camera: typeof english = {
    addSpot: 'Punkt auf dem Foto setzen',
    spotCount_zero: 'Keine Punkte',
    spotCount_one: '{{count}} Punkt',
    spotCount_other: '{{count}} Punkte',
    reading: {
        live: 'Aktueller Wert <band>{{strength}}</band>',
        peak: 'Spitze <band>{{strength}}</band> gehalten',
        previewHint: 'Erst fotografieren, dann scannen.',
        liveHint: 'Tippe, wo das Handy anliegt.',
        peakHint: 'Tippe auf die Fundstelle.',
    },
    hints: {
        framing: 'Nimm möglichst die ganze Wand ins Bild, von Ecke zu Ecke.',
        capturing: 'Stillhalten …',
        distances:
            'Die Abstände gelten für ein Foto von Ecke zu Ecke. Korrigiere sie sonst im Plan.',
    },
    takePhoto: 'Foto aufnehmen',
    retake: {
        action: 'Neues Foto',
        title: 'Foto verwerfen?',
        description_one: 'Der Punkt darauf ist nicht gespeichert.',
        description_other:
            'Die {{count}} Punkte darauf sind nicht gespeichert.',
    },
    wall: 'Wand auf dem Foto',
    save: 'Punkt im Raum speichern',
    saved_one: 'Punkt in „{{roomName}}“ gespeichert',
    saved_other: '{{count}} Punkte in „{{roomName}}“ gespeichert',
    noRoomsDescription:
        'Lege zuerst den Raum an. Deine Punkte bleiben erhalten.',
    permission: {
        undetermined: {
            title: 'Markiere Funde auf einem Foto',
            description:
                'Wallgauss braucht die Kamera, um die Wand zu zeigen. Fotos bleiben auf diesem Handy.',
            action: 'Weiter',
        },
        denied: {
            title: 'Der Kamerazugriff ist aus',
            description:
                'Wallgauss braucht die Kamera, um die Wand zum Markieren zu zeigen. Erlaube sie in den Einstellungen deines Handys. Scannen geht auch ohne.',
            action: 'Erneut fragen',
        },
    },
    startFailed: {
        title: 'Die Kamera startet nicht',
        description:
            'Schließe andere Apps, die sie nutzen, und versuche es erneut.',
    },
    errors: {
        captureFailed: 'Die Aufnahme hat nicht geklappt. Versuche es erneut.',
        sideways: 'Halte das Handy hochkant und versuche es erneut.',
        noReading: 'Es gibt noch keinen Messwert zum Markieren.',
        noSpots: 'Tippe zuerst auf die Wand, um einen Punkt zu setzen.',
        noWall: 'Wähle die Wand, die das Foto zeigt.',
        saveFailed: 'Speichern fehlgeschlagen. {{cause}}',
    },
}
