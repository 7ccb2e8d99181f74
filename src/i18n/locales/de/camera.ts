import type { camera as english } from '../en/camera'

export const camera: typeof english = {
    addSpot: 'Punkt auf dem Foto setzen',
    spotCount_zero: 'Keine Punkte',
    spotCount_one: '{{count}} Punkt',
    spotCount_other: '{{count}} Punkte',
    reading: {
        live: 'Aktueller Wert {{strength}}',
        peak: 'Spitze {{strength}} gehalten',
        liveHint: 'Tippe auf die Wand, um ihn zu markieren.',
        peakHint: 'Tippe dorthin, wo du sie gemessen hast.',
    },
    framingHint: 'Nimm die ganze Wand ins Bild, von Ecke zu Ecke.',
    retake: 'Neues Foto',
    wall: 'Wand auf dem Foto',
    save: 'Punkt im Raum speichern',
    saved_one: 'Punkt in „{{roomName}}“ gespeichert',
    saved_other: '{{count}} Punkte in „{{roomName}}“ gespeichert',
    noRooms: {
        title: 'Noch keine Räume',
        description: 'Lege zuerst den Raum an. Deine Punkte bleiben erhalten.',
    },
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
        },
    },
    startFailed: {
        title: 'Die Kamera startet nicht',
        description:
            'Schließe andere Apps, die sie nutzen, und versuche es erneut.',
    },
    errors: {
        captureFailed:
            'Das Foto ist fehlgeschlagen. Tippe noch einmal auf die Wand.',
        sideways:
            'Halte das Handy hochkant und tippe noch einmal auf die Wand.',
        noReading: 'Es gibt noch keinen Messwert zum Markieren.',
        noSpots: 'Tippe zuerst auf die Wand, um einen Punkt zu setzen.',
        noWall: 'Wähle die Wand, die das Foto zeigt.',
        saveFailed: 'Speichern fehlgeschlagen. {{cause}}',
    },
}
