import { describe, expect, it } from '@jest/globals'
import { matchesSearchQuery } from './roomSearch'

const room = { name: 'Große Küche', notes: 'Anna’s drywall' }

describe('matchesSearchQuery', () => {
    it.each(['', 'küche', 'KUCHE', ' grosse  ', 'drywall küche', "anna's"])(
        'returns true for the query "%s"',
        (query) => {
            expect(matchesSearchQuery(room, query)).toBe(true)
        },
    )

    it.each(['bad', 'küche bad', '.*'])(
        'returns false for the query "%s"',
        (query) => {
            expect(matchesSearchQuery(room, query)).toBe(false)
        },
    )
})
