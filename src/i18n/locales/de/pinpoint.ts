import type { pinpoint as english } from '../en/pinpoint'

export const pinpoint: typeof english = {
    title: 'Feinsuche',
    zero: 'Nullen',
    zeroHint: 'Beginnt mit dem Feld an dieser Stelle von vorn',
    level: 'Signalpegel',
    lastPeak: 'Letzte Spitze',
    peakCount: 'Spitzen',
    phases: {
        zeroing: {
            title: 'Ruhig halten',
            description:
                'Halte das Handy kurz flach an die Wand, bis es sich genullt hat.',
        },
        searching: {
            title: 'Suche läuft',
            description:
                'Schiebe das Handy gleichmäßig über die Wand. Es meldet sich nach einer Spitze.',
        },
        passed: {
            title: 'Spitze erkannt',
            description:
                'Fahre langsam zurück, bis der Balken voll ist und es am schnellsten piept.',
        },
        rising: {
            title: 'Hier stärker',
            description:
                'Fahre langsam weiter, bis das Signal abklingt, und dann zurück.',
        },
        center: {
            title: 'Mitte',
            description:
                'Markiere die Wand an den Pfeilen. Suche darüber und darunter die nächste Schraube.',
        },
    },
    centerWithoutArrows:
        'Unter dem Sensor ist das Signal am stärksten. Lege zum Markieren seine Position fest.',
    centerWhilePulsing:
        'Hier kann eine Stromleitung liegen. Prüfe zuerst mit einem zertifizierten Gerät.',
    sensorPosition: {
        open: 'Sensorposition festlegen',
        title: 'Finde den Sensor',
        steps: {
            rest: 'Lege das Handy auf einen Holztisch',
            move: 'Führe eine Schraube dicht über das Display',
            drag: 'Ziehe das Ziel auf die stärkste Stelle',
        },
        signal: 'Signal',
        skip: 'Überspringen',
        save: 'Position speichern',
        target: 'Sensorposition',
        targetValue: '{{x}} % von links, {{y}} % von oben',
        moves: {
            increment: 'Nach oben',
            decrement: 'Nach unten',
            moveLeft: 'Nach links',
            moveRight: 'Nach rechts',
        },
    },
}
