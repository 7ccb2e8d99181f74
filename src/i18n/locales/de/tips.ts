import type { tips as english } from '../en/tips'

export const tips: typeof english = {
    title: 'Tipps zum Scannen',
    magneticCase: {
        title: 'Nimm die Magnethülle ab',
        description:
            'Magnete in Hülle, Kartenetui oder Halterung überdecken eine Schraube. Nimm sie ab und kalibriere dann neu.',
    },
    zigzag: {
        title: 'Fahre langsam im Zickzack',
        description:
            'Schrauben sitzen im Abstand von 25–40 cm (10–16 Zoll) auf einem Ständer, eine gerade Linie kann sie also verfehlen. Halte das Handy flach an der Wand.',
    },
    load: {
        title: 'Schalte ein Gerät ein, um seine Leitung zu finden',
        description:
            'Ein Kabel hat nur ein Feld, solange Strom fließt. Schalte einen Wasserkocher oder Heizlüfter ein und teste zuerst an dessen Kabel. Kein Signal heißt nie: kein Kabel.',
    },
}
