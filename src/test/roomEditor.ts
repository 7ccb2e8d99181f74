import { fireEvent, screen } from '@testing-library/react-native'

/** Replaces the text of each field, in order. The keys of `textsByLabel` are the fields' labels. */
export async function fillFields(textsByLabel: Record<string, string>) {
    for (const [label, text] of Object.entries(textsByLabel)) {
        await fireEvent.changeText(screen.getByLabelText(label), text)
    }
}

/** Fills the editor of a new room with a rectangle of 300 x 400 cm. */
export async function fillRectangle(name: string) {
    await fillFields({
        Name: name,
        'North wall': '300',
        'East wall': '400',
        'South wall': '300',
        'West wall': '400',
    })
}
