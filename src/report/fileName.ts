import { format } from 'date-fns/format'

/** Leaves room for the rest of a 255-byte name at four bytes per character. */
const MAX_NAME_CHARACTER_COUNT = 50
/** Everything but letters, digits and the punctuation that file systems and file URIs accept. */
const UNSUPPORTED_CHARACTERS =
    /[^\p{L}\p{M}\p{N}&'()+,_-]|\p{Variation_Selector}/gu

/** Returns a name such as `Wallgauss Living room 2027-01-08.pdf`. */
export function createExportFileName(
    roomName: string,
    date: Date,
    extension: 'pdf' | 'csv',
): string {
    const name = Array.from(roomName.replace(UNSUPPORTED_CHARACTERS, ' '))
        .slice(0, MAX_NAME_CHARACTER_COUNT)
        .join('')
    const baseName = `Wallgauss ${name} ${format(date, 'yyyy-MM-dd')}`
    return `${baseName.replace(/ +/g, ' ')}.${extension}`
}
