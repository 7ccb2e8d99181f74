import type { scan as english } from '../en/scan'

export const scan: typeof english = {
    title: 'Scan',
    recalibrate: 'Kalibrieren',
    mute: 'Stummschalten',
    unmute: 'Stummschaltung aufheben',
    mode: 'Scanmodus',
    modes: { metal: 'Metall', wire: 'Leitung' },
    bands: { low: 'Schwach', medium: 'Mittel', strong: 'Stark' },
    strength: 'Signalstärke',
    strengthValue: '{{strength}} von 100, {{band}}',
    noReading: 'Kein Wert',
    poweredLine: 'mögliche Stromleitung (Schätzung)',
    peak: 'Spitze {{strength}}',
    live: 'Aktuell {{strength}}',
    dismissPeak: 'Spitze {{strength}} verwerfen',
    field: 'Feld',
    change: 'Änderung',
    pulsing: 'Pulsieren',
    background: 'Hintergrund',
    graph: 'Signal der letzten 10 Sekunden',
    graphStart: 'vor 10 s',
    graphEnd: 'jetzt',
    cameraSpots: 'Kamera',
    cameraSpotsShort: 'Kamera',
    savePoint: 'Punkt speichern',
    savePointShort: 'Speichern',
    premiumHint: 'Benötigt Premium',
    noMagnetometer: {
        title: 'Dieses Gerät hat kein Magnetometer',
        viewRooms: 'Räume ansehen',
        description:
            'Zum Scannen braucht es den Sensor, den auch ein Kompass nutzt. Gespeicherte Räume kannst du trotzdem ansehen.',
    },
    notices: {
        notCalibrated: {
            title: 'Vor dem Scannen kalibrieren',
            description:
                'Den magnetischen Hintergrund zu messen dauert 5 Sekunden.',
        },
        stale: {
            title: 'Neu kalibrieren',
            description:
                'Die Kalibrierung ist über 30 Minuten alt. Messwerte können abweichen.',
        },
        drifted: {
            title: 'Neu kalibrieren',
            description:
                'Der Hintergrund hat sich verändert. Messwerte können abweichen.',
        },
        stalled: {
            title: 'Der Sensor antwortet nicht',
            description:
                'Es wird nichts gemessen. Bewege das Handy oder öffne die App neu.',
        },
        saturated: {
            title: 'Das Feld ist zu stark zum Messen',
            description:
                'Halte Abstand zu Magneten und nimm eine magnetische Hülle ab.',
        },
        wireIdle: {
            title: 'Schalte ein Elektrogerät ein',
            description:
                'Etwa einen Wasserkocher. Teste zuerst sein Kabel. Ohne Strom kein Signal.',
        },
        mayMissMains: {
            title: 'Handy kann Leitungen übersehen',
            description:
                'Teste es zuerst am Kabel eines laufenden Geräts, etwa eines Wasserkochers.',
        },
        audioFailed: {
            title: 'Der Ton funktioniert nicht',
            description:
                'Achte auf die Anzeige: Stille heißt nicht, dass dort nichts ist.',
        },
    },
}
