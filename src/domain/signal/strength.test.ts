import { describe, expect, it } from '@jest/globals'
import { computeMetalStrength, computeWireStrength, getBand } from './strength'

describe('computeMetalStrength', () => {
    it.each([
        ['low', 25],
        ['med', 40],
        ['high', 67],
    ] as const)(
        'at %s sensitivity returns %d for 10 µT above the noise floor',
        (sensitivity, expected) => {
            expect(computeMetalStrength(11.5, 0.5, sensitivity)).toBe(expected)
        },
    )

    it('returns 0 when deltaUt is below 3 * noiseStd', () => {
        expect(computeMetalStrength(1.4, 0.5, 'high')).toBe(0)
    })

    it('returns at most 100', () => {
        expect(computeMetalStrength(500, 0.5, 'low')).toBe(100)
    })
})

describe('computeWireStrength', () => {
    it.each([
        [0, 'med', 0],
        [0.01, 'med', 20],
        [1.5, 'low', 35],
        [1.5, 'med', 44],
        [1.5, 'high', 60],
        [50, 'med', 100],
    ] as const)(
        'maps %d µT at %s sensitivity to %d',
        (amplitudeUt, sensitivity, expected) => {
            expect(computeWireStrength(amplitudeUt, sensitivity)).toBe(expected)
        },
    )
})

describe('getBand', () => {
    it.each([
        [19, 'low'],
        [20, 'medium'],
        [60, 'medium'],
        [61, 'strong'],
    ])('maps %d to %s', (strength, expected) => {
        expect(getBand(strength)).toBe(expected)
    })
})
