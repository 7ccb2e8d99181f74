import { describe, expect, it } from '@jest/globals'
import { createOffset, simulateReadings } from '../../../test/pinpoint'
import { createSensorSignalMeter } from './sensorSignal'

describe('createSensorSignalMeter', () => {
    it('has no change before the phone has rested', () => {
        expect(
            simulateReadings(1000).map(createSensorSignalMeter()).at(-1),
        ).toEqual({ level: 0, changeUt: null })
    })

    it('gives a level of 25 at half of the largest change', () => {
        const sources = [createOffset(80, 2000), createOffset(-40, 3000)]

        expect(
            simulateReadings(8000, { sources })
                .map(createSensorSignalMeter())
                .at(-1)?.level,
        ).toBe(25)
    })
})
