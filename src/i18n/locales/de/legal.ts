import type { legal as english } from '../en/legal'

export const legal: typeof english = {
    linkFailed: 'Der Link ließ sich nicht öffnen. Versuche es erneut.',
    privacy: {
        headline: 'Deine Wände bleiben auf deinem Handy',
        summary:
            'Wallgauss hat kein Konto, keine Werbung, keine Analyse und keinen Server. Die App sammelt nichts über dich.',
        storage: {
            title: 'Was gespeichert wird',
            body: 'Deine Räume, Punkte und Fotos, die Kalibrierung, die Einstellungen und der Abo-Status liegen in der App, nur auf diesem Gerät.',
        },
        sensors: {
            title: 'Sensoren und Kamera',
            body: 'Messwerte, Schritte und Kamerabilder werden auf dem Handy verarbeitet. Es bleibt nur, was du speicherst. Mikrofon und Standort werden nie genutzt.',
        },
        sharing: {
            title: 'Was das Handy verlässt',
            body: 'Nur Berichte, Tabellen und Backup-Dateien, die du selbst teilst oder speicherst. Käufe und Abo-Prüfungen laufen über deinen Store, nach dessen Datenschutzerklärung. Wallgauss sieht weder deinen Namen noch deine Zahlungsdaten.',
        },
        deletion: {
            title: 'Daten löschen',
            body: '„Alle Daten löschen“ in den Einstellungen entfernt alles außer dem Abo-Status. Beim Deinstallieren verschwindet auch er. Exportierte Dateien bleiben, wo du sie abgelegt hast.',
        },
        backup: {
            title: 'Kein Cloud-Backup',
            body: 'Deine Daten sind vom Cloud-Backup des Handys und von der Übertragung auf ein neues Gerät ausgenommen. Speichere eine Backup-Datei, damit deine Räume bei Verlust oder Wechsel erhalten bleiben.',
        },
    },
    terms: {
        headline: 'Eine Schätzung, nie eine Garantie',
        summary: 'Wenn du Wallgauss nutzt, stimmst du diesen Bedingungen zu.',
        purpose: {
            title: 'Was Wallgauss leistet',
            body: 'Die App zeigt Änderungen im Magnetfeld. Sie ist kein zertifiziertes Prüf-, Ortungs-, Schutz- oder Inspektionsgerät. Sie kann Kupfer, Aluminium, Kunststoffrohre und Leitungen mit oder ohne Strom übersehen.',
        },
        responsibility: {
            title: 'Bevor du bohrst',
            body: 'Ein niedriger Wert heißt nicht, dass dort nichts ist. Prüfe vor dem Bohren, Schneiden und vor Elektroarbeiten mit einem zertifizierten Gerät. Für deine Arbeiten bist du selbst verantwortlich.',
        },
        subscription: {
            title: 'Premium-Abo',
            body: 'Dein Store berechnet den angezeigten Preis bei der Bestätigung und dann jede Woche, jeden Monat oder jedes Jahr. Ein Gratistest geht am Ende in ein bezahltes Abo über.',
        },
        cancellation: {
            title: 'Kündigung und Erstattung',
            body: 'Kündige im Store-Konto spätestens 24 Stunden vor Ende des Tests oder der Laufzeit. Deinstallieren ist keine Kündigung. Erstattungen wickelt dein Store ab. Danach kannst du deine Räume weiter ansehen, sichern und löschen.',
        },
        liability: {
            title: 'Lizenz und Haftung',
            body: 'Du darfst Wallgauss nach den Standard-Lizenzbedingungen deines Stores auf deinen Geräten nutzen. Soweit gesetzlich zulässig, haften wir nicht für Schäden, die durch Vertrauen auf einen Messwert entstehen. Deine gesetzlichen Rechte bleiben unberührt.',
        },
    },
    licenses: {
        summary:
            'Wallgauss ist mit diesen Open-Source-Paketen gebaut. Jedes verlinkt seinen Quellcode mit Urhebervermerk und Lizenztext.',
    },
}
