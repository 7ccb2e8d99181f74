import type { common as english } from '../en/common'

export const common: typeof english = {
    back: 'Zurück',
    close: 'Schließen',
    dismissDialog: 'Dialog schließen',
    cancel: 'Abbrechen',
    save: 'Speichern',
    share: 'Teilen',
    delete: 'Löschen',
    deleteFailed: 'Löschen fehlgeschlagen. Versuche es erneut.',
    undo: 'Rückgängig',
    retry: 'Erneut versuchen',
    loading: 'Wird geladen',
    openSettings: 'Einstellungen öffnen',
    openSettingsFailed:
        'Die Einstellungen lassen sich nicht öffnen. Öffne sie über den Startbildschirm.',
    goToScan: 'Zum Scannen',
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
