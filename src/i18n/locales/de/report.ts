import type { report as english } from '../en/report'

export const report: typeof english = {
    preview: {
        title: 'Bericht',
        creating: 'Bericht wird erstellt …',
        saved: 'Bericht gespeichert',
        saveFailed:
            'Der Bericht konnte nicht gespeichert werden. Wähle einen anderen Ordner.',
        shareFailed:
            'Der Bericht konnte nicht geteilt werden. Versuche es erneut.',
        failedTitle: 'Bericht konnte nicht erstellt werden',
        failedDescription:
            'Dein Raum und seine Punkte sind unverändert. Klappt es wieder nicht, prüfe den Speicherplatz deines Handys.',
        unavailableTitle: 'Dein Bericht ist fertig',
        unavailableDescription:
            'Dieses Handy kann die Seiten hier nicht anzeigen. Teile oder speichere den Bericht, um ihn in einer anderen App zu öffnen.',
        pagesLabel:
            'Bilder der Berichtsseiten. Teile oder speichere den Bericht, um seinen Text in einer anderen App vorlesen zu lassen.',
    },
    documentTitle: 'Wandscan-Bericht',
    pageNumber: 'Seite {{pageNumber}} von {{pageCount}}',
    disclaimer:
        'Nur eine Schätzung. Kein zertifiziertes Prüf-, Ortungs-, Schutz- oder Inspektionsgerät.\nVor dem Bohren, Schneiden und vor Elektroarbeiten mit zertifizierten Geräten prüfen.',
    poweredLine: 'Mögliche Stromleitung (Schätzung)',
    cameraPosition:
        'Abstand aus einem Foto abgeleitet. Er ist falsch, wenn das Foto nicht von Ecke zu Ecke reicht.',
    mergedPoints: 'Weitere Punkte hier',
    walkedRoom: 'Die Wandlängen wurden abgeschritten und sind ungefähr.',
    unlabelledWalls: 'Im Grundriss nicht beschriftet – {{walls}}',
    notes: 'Notizen',
    points: 'Punkte',
    noPoints: 'In diesem Raum wurden keine Punkte gespeichert.',
    pointsCaption: 'Linke Ecke von innen gesehen · Höhe ab Boden · ≈ ungefähr',
    columns: {
        number: 'Nr.',
        wall: 'Wand',
        offset: 'Ab linker Ecke',
        height: 'Höhe',
        strength: 'Stärke',
        change: 'Änderung',
        mode: 'Modus',
        time: 'Zeit',
    },
    wallCaption: '{{size}}, von innen gesehen · Maße in {{unit}}',
    photos: 'Fotos',
    missingPhoto: 'Foto nicht verfügbar',
    methodTitle: 'Methode und Grenzen',
    unmarkedAreas:
        'Auch in einem unmarkierten Bereich können Metall, Rohre oder Leitungen liegen.',
    method: 'Die Punkte wurden mit dem Magnetometer eines Handys gefunden, das Änderungen des Magnetfelds misst (in µT). Eisen und Stahl verändern es, und eine Leitung kann es pulsieren lassen, solange Strom fließt. Kupfer, Aluminium, Kunststoffrohre und stromlose Leitungen werden unter Umständen nicht erkannt, und gemessen wurde nur dort, wo das Handy war. Ein unmarkierter Bereich sagt daher nichts aus. Die Stärke reicht von 0 bis 100 und gibt weder Tiefe noch Größe an. Ständer und Leitungswege sind aus den Punkten abgeleitet. Positionen ohne ≈ hat die scannende Person eingegeben.',
    csv: {
        failed: 'Die Punkte konnten nicht exportiert werden. Versuche es erneut.',
        position: 'Position',
        positions: {
            typed: 'Gemessen',
            tapped: 'Ungefähr',
            camera: 'Aus einem Foto abgeleitet',
        },
        planX: 'Grundriss, ab Westen',
        planY: 'Grundriss, ab Norden',
        band: 'Signal',
        yes: 'Ja',
        note: 'Notiz',
    },
}
