import type { tips as english } from '../en/tips'

export const tips: typeof english = {
    title: 'Tipps zum Scannen',
    magneticCase: {
        title: 'Nimm eine magnetische Hülle ab',
        description:
            'Magnete in Hülle, Kartenetui oder Halterung überdecken eine Schraube. Nimm sie ab und kalibriere dann neu.',
    },
    zigzag: {
        title: 'Fahre langsam im Zickzack',
        description:
            'Nur alle 25–40 cm (10–16 Zoll) sitzt eine Schraube im Ständer, eine gerade Linie kann sie also verfehlen. Halte das Handy flach an der Wand.',
    },
    load: {
        title: 'Schalte ein Gerät ein, um seine Leitung zu finden',
        description:
            'Ein Kabel hat nur ein Feld, solange Strom fließt. Schalte einen Wasserkocher oder Heizlüfter ein und teste zuerst an dessen Kabel. Kein Signal heißt nie: kein Kabel.',
    },
    sounds: {
        title: 'Was die Töne bedeuten',
        beep: {
            title: 'Pieptöne',
            description: 'Je schneller und höher, desto stärker das Signal.',
        },
        warning: {
            title: 'Zwei hohe Töne im Wechsel',
            description:
                'Eine mögliche Stromleitung, während du Metall suchst.',
        },
        fault: {
            title: 'Drei tiefe, fallende Töne',
            description: 'Es wird nichts gemessen. Sieh auf den Bildschirm.',
        },
    },
}
