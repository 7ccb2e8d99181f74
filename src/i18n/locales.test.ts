import { describe, expect, it } from '@jest/globals'
import { de } from './locales/de'
import { en } from './locales/en'

function listTexts(resource: unknown, key = ''): [string, string][] {
    return typeof resource === 'string'
        ? [[key, resource]]
        : Object.entries(resource as object).flatMap(([name, value]) =>
              listTexts(value, `${key}.${name}`),
          )
}

function getPlaceholdersByKey(resource: object) {
    return Object.fromEntries(
        listTexts(resource).map(([key, text]) => [
            key,
            new Set(text.match(/{{\w+/g)),
        ]),
    )
}

describe('translations', () => {
    it('have the same placeholders in English and German', () => {
        expect(getPlaceholdersByKey(de)).toEqual(getPlaceholdersByKey(en))
    })

    it.each([
        ['English', en, /\b(safe|safely|clear)\b/i],
        ['German', de, /\b(sicher|frei|gefahrlos|unbedenklich)\b/i],
    ])(
        'contain no %s word that permits drilling',
        (_language, resource, pattern) => {
            expect(
                listTexts(resource).filter(([, text]) => pattern.test(text)),
            ).toEqual([])
        },
    )
})
