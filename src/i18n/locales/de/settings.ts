import type { settings as english } from '../en/settings'

export const settings: typeof english = {
    sections: {
        scanning: 'Scannen',
        general: 'Allgemein',
        data: 'Deine Daten',
        about: 'Info',
    },
    sound: 'Ton',
    haptics: 'Vibration',
    sensitivity: {
        title: 'Empfindlichkeit',
        low: 'Gering',
        med: 'Mittel',
        high: 'Hoch',
    },
    calibration: {
        title: 'Neu kalibrieren',
        calibrated: 'Kalibriert {{time}}',
        missing: 'Noch nicht kalibriert',
    },
    sensorPosition: {
        title: 'Sensorposition',
        saved: 'Festgelegt',
        missing: 'Noch nicht festgelegt',
    },
    units: 'Einheit',
    language: {
        title: 'Sprache',
        auto: 'Automatisch',
        en: 'English',
        de: 'Deutsch',
    },
    backup: 'Sichern und wiederherstellen',
    privacy: 'Datenschutz',
    terms: 'Nutzungsbedingungen',
    licenses: 'Open-Source-Lizenzen',
    deleteAll: {
        action: 'Alle Daten löschen',
        title: 'Alle Daten löschen?',
        description:
            'Alle Räume, Punkte und Fotos, deine Kalibrierung und deine Einstellungen werden von diesem Handy entfernt. Das lässt sich nicht rückgängig machen. Dein Abo bleibt bestehen.',
        confirm: 'Alles löschen',
    },
}
