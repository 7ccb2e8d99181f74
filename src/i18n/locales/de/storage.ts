import type { storage as english } from '../en/storage'

export const storage: typeof english = {
    roomNotFound: 'Diesen Raum gibt es nicht mehr.',
    pointNotFound: 'Diesen Punkt gibt es nicht mehr.',
    roomLimit:
        'Wallgauss speichert bis zu {{maxRoomCount, number}} Räume. Lösche Räume, die du nicht mehr brauchst, und versuche es erneut.',
    pointLimit:
        'Ein Raum fasst bis zu {{maxPointCount, number}} Punkte. Lösche einen Punkt oder wähle einen anderen Raum.',
    snapshotLimit:
        'Wallgauss speichert bis zu {{maxSnapshotCount, number}} Fotos. Lösche Kamerapunkte, die du nicht mehr brauchst, und versuche es erneut.',
    snapshotTooLarge:
        'Das Foto ist größer als {{maxSnapshotMegabytes, number}} MB. Nimm es noch einmal auf.',
    invalidData:
        'Einer der Werte lässt sich nicht speichern. Prüfe deine Eingaben.',
    newerDatabase:
        'Deine Räume stammen aus einer neueren Version von Wallgauss. Aktualisiere die App, um sie zu öffnen.',
    foreignBackup:
        'Diese Datei ist kein Wallgauss-Backup. Suche eine Zip-Datei, deren Name mit „Wallgauss-backup“ beginnt.',
    truncatedBackup:
        'Diese Datei ist unvollständig: Ihr Ende fehlt. Lade oder kopiere sie noch einmal.',
    corruptBackup:
        'Dieses Backup ist beschädigt oder wurde bearbeitet. Versuche es mit einer anderen Kopie.',
    newerBackup:
        'Dieses Backup stammt aus einer neueren Version von Wallgauss. Aktualisiere die App und versuche es erneut.',
    backupTooLarge:
        'Diese Datei ist zu groß. Ein Wallgauss-Backup umfasst höchstens {{maxBackupGigabytes, number}} GB, gepackt wie entpackt.',
    cancelled: 'Abgebrochen. Es wurde nichts geändert.',
    ioFailure:
        'Der Speicher des Handys ließ sich nicht lesen oder beschreiben. Prüfe, ob er voll ist, und versuche es erneut.',
}
