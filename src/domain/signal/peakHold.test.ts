import { describe, expect, it } from '@jest/globals'
import type { CapturedReading } from '../room'
import { createPeakHold, selectTapReading } from './peakHold'

function createReading(
    strength: number,
    overrides?: Partial<CapturedReading>,
): CapturedReading {
    return {
        strength,
        deltaUt: strength / 4,
        mode: 'metal',
        pulsing: false,
        ...overrides,
    }
}

function addReadings(
    readings: (number | CapturedReading)[],
    peakHold = createPeakHold(),
) {
    return readings
        .map((reading, index) =>
            peakHold.addReading(
                typeof reading === 'number' ? createReading(reading) : reading,
                20 * index,
            ),
        )
        .at(-1)
}

const PULSING_READING = createReading(0, { pulsing: true })

describe('createPeakHold', () => {
    it('holds the highest reading', () => {
        expect(addReadings([0, 30, 78, 40, 0])).toEqual(createReading(78))
    })

    it('holds nothing below a strength of 5', () => {
        expect(addReadings([0, 4, 0])).toBeNull()
    })

    it('starts a new peak after a rise of 10 from the latest minimum', () => {
        expect(addReadings([78, 20, 30, 33, 0])?.strength).toBe(33)
    })

    it('keeps the peak after a rise of 9', () => {
        expect(addReadings([78, 20, 29, 0])?.strength).toBe(78)
    })

    it.each([
        [29_980, 78],
        [30_000, undefined],
    ])('after %d ms holds %s', (timestampMs, expected) => {
        const peakHold = createPeakHold()
        addReadings([78, 0], peakHold)

        expect(
            peakHold.addReading(createReading(0), timestampMs)?.strength,
        ).toBe(expected)
    })

    it('holds nothing while a cleared peak falls', () => {
        const peakHold = createPeakHold()
        addReadings([78], peakHold)

        peakHold.clearPeak()

        expect(addReadings([79, 50, 0], peakHold)).toBeNull()
    })

    it('holds a restored peak for another 30 s', () => {
        const peakHold = createPeakHold()
        peakHold.addReading(createReading(0), 60_000)

        peakHold.restorePeak(createReading(78))

        expect(peakHold.addReading(createReading(0), 89_980)?.strength).toBe(78)
    })

    it('discards the peak when the mode changes', () => {
        expect(addReadings([78, createReading(0, { mode: 'wire' })])).toBeNull()
    })

    it('holds a possible line with a strength of 0 through later noise', () => {
        expect(addReadings([0, PULSING_READING, 0, 3])).toBe(PULSING_READING)
    })
})

describe('selectTapReading', () => {
    it.each([
        [40, 40],
        [39, 80],
    ])(
        'for a current strength of %d and a peak of 80 takes %d',
        (strength, expected) => {
            expect(
                selectTapReading(createReading(strength), createReading(80))
                    .strength,
            ).toBe(expected)
        },
    )

    it('takes the current reading without a peak', () => {
        expect(selectTapReading(createReading(3), null).strength).toBe(3)
    })

    it('takes a possible line that the phone has left', () => {
        expect(selectTapReading(createReading(2), PULSING_READING)).toBe(
            PULSING_READING,
        )
    })
})
