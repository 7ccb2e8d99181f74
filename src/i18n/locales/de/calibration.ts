import type { calibration as english } from '../en/calibration'

export const calibration: typeof english = {
    title: 'Kalibrierung',
    start: 'Kalibrierung starten',
    startScanning: 'Jetzt scannen',
    progress: 'Fortschritt der Kalibrierung',
    seconds: '{{seconds}} s',
    interference: 'Störung',
    interferenceLevels: { low: 'Gering', medium: 'Mittel', strong: 'Hoch' },
    previousKept: 'Deine bisherige Kalibrierung bleibt aktiv.',
    ready: {
        title: 'Halte Abstand zu Metall',
        description:
            'Nimm eine magnetische Hülle ab. Bewege das Handy dann 5 Sekunden langsam in einer Acht.',
    },
    running: {
        title: 'Zeichne eine Acht',
        description:
            'Bewege das Handy langsam und fern von Metall wie Heizkörpern, Werkzeug und deiner Uhr.',
    },
    done: {
        title: 'Kalibriert',
        description:
            'Der magnetische Hintergrund ist gemessen. Der Scan zeigt, wie stark das Feld davon abweicht.',
    },
    errors: {
        interference: {
            title: 'Zu viele Störungen, entferne dich von Metall',
            description:
                'Nimm eine magnetische Hülle ab und stell dich in die Mitte des Raums. Klappt es wieder nicht, halte das Handy still.',
        },
        tooFewSamples: {
            title: 'Keine Messwerte vom Sensor',
            description:
                'Schwenke das Handy einige Sekunden in einer Acht, um den Kompass zu wecken, und versuche es erneut.',
        },
        permissionDenied: {
            title: 'Kein Zugriff auf Bewegungsdaten',
            description:
                'Wallgauss braucht ihn, um den Magnetfeldsensor zu lesen. Die Messwerte bleiben auf diesem Handy.',
        },
        aborted: {
            title: 'Kalibrierung unterbrochen',
            description: 'Lass Wallgauss die ganzen 5 Sekunden geöffnet.',
        },
    },
}
