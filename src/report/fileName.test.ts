import { describe, expect, it } from '@jest/globals'
import { createExportFileName } from './fileName'

const DATE = new Date(2027, 0, 8)

describe('createExportFileName', () => {
    it.each([
        ['Küche & Bad', 'Wallgauss Küche & Bad 2027-01-08.pdf'],
        ['<script>', 'Wallgauss script 2027-01-08.pdf'],
        ['a/b: "c"', 'Wallgauss a b c 2027-01-08.pdf'],
        ['../50% #2?', 'Wallgauss 50 2 2027-01-08.pdf'],
        ['リビング', 'Wallgauss リビング 2027-01-08.pdf'],
        ['🛋️', 'Wallgauss 2027-01-08.pdf'],
    ])('names the room %s', (roomName, expectedName) => {
        expect(createExportFileName(roomName, DATE, 'pdf')).toBe(expectedName)
    })

    it('stays within 255 bytes', () => {
        const fileName = createExportFileName('𠮷'.repeat(60), DATE, 'pdf')

        expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255)
    })
})
