import { describe, expect, it } from '@jest/globals'
import * as fc from 'fast-check'
import { wrapText } from './wrapText'

describe('wrapText', () => {
    it.each([
        ['returns no line for blank text', ' \n ', []],
        ['breaks at spaces', 'one two three four', ['one two', 'three four']],
        ['breaks a word that exceeds a line', 'WWWWWW', ['WWWW', 'WW']],
        [
            'breaks Japanese between characters',
            '居間の北側の壁',
            ['居間の北', '側の壁'],
        ],
        ['keeps line breaks', 'a\r\nb\nc', ['a', 'b', 'c']],
        ['merges blank lines', 'a\n\n \n\nb', ['a', '', 'b']],
        ['replaces control characters', 'a\tb\0c', ['a b c']],
        ['keeps a flag whole', '🇩🇪🇬🇧', ['🇩🇪', '🇬🇧']],
        ['keeps joined emoji whole', '👩‍🔧👩‍🔧', ['👩‍🔧', '👩‍🔧']],
    ])('%s', (_case, text, expectedLines) => {
        expect(wrapText(text, 5)).toEqual(expectedLines)
    })

    it('keeps every visible character in order', () => {
        const removeInvisible = (text: string) =>
            text.replace(/[\p{Separator}\p{Control}\ufeff]/gu, '')

        fc.assert(
            fc.property(
                fc.string({ unit: 'grapheme', size: 'medium' }),
                (text) => {
                    expect(removeInvisible(wrapText(text, 10).join(''))).toBe(
                        removeInvisible(text),
                    )
                },
            ),
            { seed: 1 },
        )
    })
})
