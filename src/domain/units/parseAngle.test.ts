import { describe, expect, it } from '@jest/globals'
import { parseAngle } from './parseAngle'

describe('parseAngle', () => {
    it.each([
        ['90', 90],
        [' 90 ° ', 90],
        ['90º', 90],
        ['92.5', 92.5],
        ['92,5°', 92.5],
        ['135 deg', 135],
        ['135 degrees', 135],
        ['270\u00a0Grad', 270],
    ])('parses %j as %d', (text, expected) => {
        expect(parseAngle(text).angleDeg).toBe(expected)
    })

    it.each([
        ['', 'empty'],
        ['right', 'malformed'],
        ['90 cm', 'malformed'],
        ['9.0.1', 'malformed'],
        ['0', 'outOfRange'],
        ['360', 'outOfRange'],
        ['−90', 'outOfRange'],
    ])('rejects %j as %s', (text, expected) => {
        expect(parseAngle(text).error).toBe(expected)
    })
})
