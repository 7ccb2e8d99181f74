import type { common as english } from '../en/common'

export const common: typeof english = {
    back: 'Zurück',
    close: 'Schließen',
    cancel: 'Abbrechen',
    save: 'Speichern',
    delete: 'Löschen',
    deleteFailed: 'Löschen fehlgeschlagen. Versuche es erneut.',
    undo: 'Rückgängig',
    retry: 'Erneut versuchen',
    loading: 'Wird geladen',
    openSettings: 'Einstellungen öffnen',
    disclaimer:
        'Nur eine Schätzung. Prüfe vor dem Bohren mit einem zertifizierten Gerät.',
    tabs: { scan: 'Scannen', rooms: 'Räume', settings: 'Einstellungen' },
    discard: {
        title: 'Änderungen verwerfen?',
        description: 'Deine Eingaben sind noch nicht gespeichert.',
        confirm: 'Verwerfen',
        cancel: 'Weiter bearbeiten',
    },
}
