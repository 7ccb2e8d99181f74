import type { startup as english } from '../en/startup'

export const startup: typeof english = {
    storageError: {
        title: 'Deine Daten lassen sich nicht öffnen',
        description:
            'Es wurde nichts gelöscht. Prüfe, ob das Handy noch Speicherplatz hat und Wallgauss aktuell ist, und versuche es dann erneut.',
    },
    unexpectedError: {
        title: 'Etwas ist schiefgelaufen',
        description:
            'In Wallgauss ist ein unerwartetes Problem aufgetreten. Deine gespeicherten Räume sind nicht betroffen.',
    },
    unknownLink: {
        title: 'Dieser Link führt ins Leere',
        description:
            'Vielleicht ist er falsch geschrieben oder für eine andere Version von Wallgauss gedacht.',
    },
    writeFailed:
        'Deine Einstellungen wurden nicht gespeichert. Prüfe den Speicherplatz.',
}
