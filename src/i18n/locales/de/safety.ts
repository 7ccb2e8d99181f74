import type { safety as english } from '../en/safety'

export const safety: typeof english = {
    title: 'Sicherheitshinweis',
    heading: 'Bevor du scannst',
    introduction:
        'Wallgauss misst Änderungen im Magnetfeld. Es sieht nicht durch Wände.',
    metal: {
        title: 'Reagiert auf Eisen und Stahl',
        description: 'Schrauben, Nägel, Stahlprofile und Bewehrung.',
    },
    pipes: {
        title: 'Kann Rohre und Kabel übersehen',
        description:
            'Kupfer, Aluminium, Kunststoff und stromlose Kabel bleiben oft unbemerkt.',
    },
    wires: {
        title: 'Stromleitungen sind geschätzt',
        description: 'Kein Signal heißt nie: kein Kabel.',
    },
    certification: {
        title: 'Kein zertifiziertes Prüfgerät',
        description:
            'Auch kein Ortungs-, Schutz- oder Inspektionsgerät. Prüfe vor dem Bohren, Schneiden und vor Elektroarbeiten mit einem zertifizierten Gerät.',
    },
    acknowledge: 'Verstanden',
}
