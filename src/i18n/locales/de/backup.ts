import type { backup as english } from '../en/backup'

export const backup: typeof english = {
    title: 'Backup',
    localNote: {
        title: 'Nur auf diesem Handy',
        description:
            'Das Cloud-Backup deines Handys lässt deine Räume aus. Auf ein neues Handy kommen sie mit einer Backup-Datei.',
    },
    privacyNote: {
        title: 'Bewahre die Datei privat auf',
        description:
            'Sie ist nicht verschlüsselt. Wer sie hat, kann deine Notizen und Fotos sehen.',
    },
    totals: { rooms: 'Räume', points: 'Punkte', photos: 'Fotos' },
    create: {
        title: 'Sichern',
        description: 'Eine Zip-Datei mit all deinen Räumen, Punkten und Fotos.',
        empty: 'Sobald du einen Raum hast, kannst du ihn hier sichern.',
        saveHint: 'Speichert ein Backup in einem Ordner deiner Wahl',
        shareHint: 'Sendet ein Backup an eine andere App',
        saved: 'Backup gespeichert',
        cancelled: 'Abgebrochen. Es wurde kein Backup erstellt.',
    },
    restore: {
        title: 'Wiederherstellen',
        description:
            'Du siehst vorher, was dazukommt. Räume, Punkte und Fotos auf diesem Handy bleiben erhalten.',
        choose: 'Backup-Datei wählen',
        sizeLimit: 'Zip-Dateien bis {{gigabytes, number}} GB',
        restored_one: '{{count}} Raum wiederhergestellt',
        restored_other: '{{count}} Räume wiederhergestellt',
        viewRooms: 'Ansehen',
    },
    progress: {
        creating: 'Backup wird erstellt',
        checking: 'Backup wird geprüft',
        restoring: 'Räume werden wiederhergestellt',
        percent: '{{percent}}\u00a0%',
        hint: 'Lass Wallgauss geöffnet.',
    },
    plan: {
        title: 'Backup wiederherstellen?',
        emptyTitle: 'Nichts Neues im Backup',
        date: 'Backup vom {{date}}',
        confirm: 'Wiederherstellen',
        add_one: '{{count}} Raum wird hinzugefügt',
        add_other: '{{count}} Räume werden hinzugefügt',
        update_one: '{{count}} Raum wird aktualisiert',
        update_other: '{{count}} Räume werden aktualisiert',
        keepBoth_one: '{{count}} Raum weicht ab: Du behältst beide Versionen',
        keepBoth_other:
            '{{count}} Räume weichen ab: Du behältst beide Versionen',
        copyHint: 'Die ältere Version trägt ihr Datum im Namen.',
        skipOlder_one:
            '{{count}} Raum wird übersprungen: auf diesem Handy neuer',
        skipOlder_other:
            '{{count}} Räume werden übersprungen: auf diesem Handy neuer',
        skipUnchanged_one: '{{count}} Raum wird übersprungen: schon vorhanden',
        skipUnchanged_other:
            '{{count}} Räume werden übersprungen: schon vorhanden',
    },
    errors: {
        create: 'Backup nicht erstellt',
        restore: 'Backup nicht wiederhergestellt',
        unchanged: 'Deine Räume wurden nicht verändert.',
        export: 'Das Backup ließ sich dort nicht speichern oder teilen. Versuche einen anderen Ordner oder eine andere App.',
        pick: 'Die Datei ließ sich nicht öffnen. Liegt sie in einer Cloud, lade sie zuerst herunter. Prüfe, ob der Speicher des Handys voll ist.',
    },
}
