import type { premium as english } from '../en/premium'

export const premium: typeof english = {
    title: 'Halte Funde fest',
    subtitle: 'Scannen bleibt gratis. Premium bietet:',
    features: {
        pinpoint: {
            title: 'Feinsuche',
            description: 'Finde die Mitte einer tiefen Schraube.',
        },
        cameraSpots: {
            title: 'Kamerapunkte',
            description: 'Markiere Funde auf einem Wandfoto.',
        },
        roomMaps: {
            title: 'Raumpläne',
            description: 'Jeder Punkt mit Abstand zur Ecke.',
        },
        reports: {
            title: 'PDF-Berichte',
            description: 'Fertig für den Handwerksbetrieb.',
        },
    },
    planGroup: 'Abo',
    loadingPlans: 'Abos werden geladen',
    plans: {
        yearly: {
            name: 'Jährlich',
            billing: 'Zahlung jedes Jahr',
            price: '{{price}} pro Jahr',
            title: 'Premium, jährlich',
        },
        monthly: {
            name: 'Monatlich',
            billing: 'Zahlung jeden Monat',
            price: '{{price}} pro Monat',
            title: 'Premium, monatlich',
        },
        weekly: {
            name: 'Wöchentlich',
            billing: 'Zahlung jede Woche',
            price: '{{price}} pro Woche',
            title: 'Premium, wöchentlich',
        },
    },
    duration: {
        days_one: '{{count}} Tag',
        days_other: '{{count}} Tage',
        months_one: '{{count}} Monat',
        months_other: '{{count}} Monate',
    },
    trialOffer: '{{duration}} gratis',
    startTrial: 'Gratis testen',
    subscribe: 'Abonnieren',
    restore: 'Wiederherstellen',
    trialTerms:
        '{{duration}} gratis, dann {{price}}. Verlängert sich automatisch, bis du im Store-Konto kündigst.',
    renewalTerms:
        '{{price}}. Verlängert sich automatisch, bis du im Store-Konto kündigst.',
    termsLink: 'Bedingungen',
    privacyLink: 'Datenschutz',
    noMagnetometer:
        'Dieses Gerät hat kein Magnetometer und kann nicht scannen. Premium ändert daran nichts.',
    plansUnavailable:
        'Die Preise kommen aus deinem Store. Dafür brauchst du eine Internetverbindung.',
    messages: {
        unreachable: 'Store nicht erreichbar, versuche es erneut',
        refused:
            'Der Store hat die Anfrage abgelehnt. Prüfe dein Konto und deine Zahlungsart.',
        cancelled: 'Abgebrochen. Dir wurde nichts berechnet.',
        pending:
            'Deine Zahlung wartet auf Bestätigung. Danach startet Premium, auch wenn du diese Seite schließt.',
        suspended:
            'Dein Abo pausiert oder eine Zahlung ist offen. Setze es im Store-Konto fort.',
        nothingToRestore: 'Dieses Store-Konto hat kein aktives Abo.',
        notActivated:
            'Der Store hat das Abo nicht aktiviert. Prüfe es im Store-Konto und tippe dann auf „Wiederherstellen“.',
    },
    activated: 'Premium ist aktiv',
    alreadyPremium: 'Du hast Premium',
    done: 'Fertig',
    manage: 'Verwalten',
    manageSubscription: 'Abo verwalten',
    status: {
        freeTitle: 'Gratisversion',
        freeDescription: 'Hol dir Feinsuche, Raumpläne und Berichte',
        lapsedTitle: 'Premium ist abgelaufen',
        lapsedDescription: 'Verlängere für neue Punkte und Berichte',
        trialUntil: 'Gratis bis {{date}}',
        activeUntil: 'Aktiv bis {{date}}',
        active: 'Aktiv',
    },
    locked: {
        title: 'Das gehört zu Premium',
        description:
            'Premium bietet Feinsuche, Kamerapunkte, Raumpläne und PDF-Berichte. Gespeicherte Räume kannst du auch ohne ansehen.',
        action: 'Abos ansehen',
    },
}
