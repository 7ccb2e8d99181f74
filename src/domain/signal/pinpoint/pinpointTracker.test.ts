import { describe, expect, it } from '@jest/globals'
import { createWaypointPath } from '../../../../dev/simulator/paths'
import { PHONES } from '../../../../dev/simulator/phones'
import {
    createCable,
    createScrew,
    type FieldSource,
} from '../../../../dev/simulator/sources'
import {
    createOffset,
    simulateReadings,
    simulateReturn,
    SWEEP,
    trackReadings,
} from '../../../test/pinpoint'
import { addVectors } from '../vector'
import {
    capturePinpointReading,
    createPinpointTracker,
    ZEROING_STATE,
} from './pinpointTracker'

describe('createPinpointTracker', () => {
    it.each([
        [1000, 'zeroing'],
        [2000, 'searching'],
    ])('after %d ms at rest is %s', (durationMs, expectedPhase) => {
        expect(trackReadings(simulateReadings(durationMs)).phase).toBe(
            expectedPhase,
        )
    })

    it.each([
        ...Object.values(PHONES),
        { label: '10 Hz', rateHz: 10, noiseStdUt: 0.5 },
    ])('zeroes within 2 s on the $label phone', (phone) => {
        expect(trackReadings(simulateReadings(2000, { phone })).phase).toBe(
            'searching',
        )
    })

    it('keeps zeroing while the field changes', () => {
        const ramp: FieldSource = (_, timeMs) => ({
            x: 0,
            y: 0,
            z: timeMs / 200,
        })

        expect(
            trackReadings(simulateReadings(5000, { sources: [ramp] })).phase,
        ).toBe('zeroing')
    })

    it('zeroes again when the phone rests in another field', () => {
        const readings = simulateReadings(6000, {
            sources: [createOffset(30, 3000)],
        })

        expect(trackReadings(readings).changeUt).toBeLessThan(0.5)
    })

    it('restarts after a gap in the readings', () => {
        const readings = simulateReturn(10, 20).filter(
            ({ timestampMs }) => timestampMs < 6000 || timestampMs > 8500,
        )

        expect(trackReadings(readings)).toEqual(ZEROING_STATE)
    })

    it('keeps the level at 0 on a 2 m sweep over an empty wall', () => {
        const path = createWaypointPath([
            [2000, 0],
            [15_000, 200],
        ])

        const states = simulateReadings(15_000, { path }).map(
            createPinpointTracker(),
        )

        expect(states.filter(({ level }) => level > 0)).toEqual([])
    })

    it('signals one new peak for a pass and a return', () => {
        const states = simulateReturn(10, 20).map(createPinpointTracker())

        expect(states.filter(({ hasNewPeak }) => hasNewPeak)).toHaveLength(1)
    })

    it('measures the amplitude of a peak', () => {
        const [{ deltaUt }] = trackReadings(simulateReturn(10, 28)).peaks

        expect(Math.abs(deltaUt - 10)).toBeLessThan(1)
    })

    describe.each([3, 10, 38])('with a screw of %d µT', (amplitudeUt) => {
        it('is at the centre over the screw', () => {
            expect(trackReadings(simulateReturn(amplitudeUt, 20)).phase).toBe(
                'center',
            )
        })

        it('is not at the centre 1.2 cm beside the screw', () => {
            expect(trackReadings(simulateReturn(amplitudeUt, 21.2)).phase).toBe(
                'passed',
            )
        })
    })

    it('stays at the centre for 20 s of an unsteady hand', () => {
        const states = simulateReturn(5, 20, 29_000).map(
            createPinpointTracker(),
        )

        expect(new Set(states.slice(-1000).map(({ phase }) => phase))).toEqual(
            new Set(['center']),
        )
    })

    it('searches again when the phone has not returned within 8 s', () => {
        expect(trackReadings(simulateReturn(10, 28, 13_000)).phase).toBe(
            'searching',
        )
    })

    it.each([
        [10, 'rising'],
        [40, 'searching'],
    ])('at %d µT above a 10 µT peak is %s', (offsetUt, expectedPhase) => {
        const readings = simulateReadings(9000, {
            sources: [
                createScrew({ xCm: 20, amplitudeUt: 10 }),
                createOffset(offsetUt, 8000),
            ],
            path: createWaypointPath([...SWEEP, [7500, 20]]),
        })

        expect(trackReadings(readings).phase).toBe(expectedPhase)
    })

    it('adds no peak when the phone slips off the screw and returns', () => {
        const readings = simulateReadings(11_000, {
            sources: [createScrew({ xCm: 20, amplitudeUt: 10 })],
            path: createWaypointPath([
                ...SWEEP,
                [7500, 20],
                [9000, 20],
                [9200, 23],
                [9400, 20],
            ]),
        })

        expect(trackReadings(readings).peaks).toHaveLength(1)
    })

    it('ignores the field during a vibration', () => {
        const readings = simulateReadings(3000).map((reading) =>
            reading.timestampMs < 2800
                ? reading
                : {
                      ...reading,
                      isDisturbed: true,
                      field: addVectors(reading.field, { x: 0, y: 0, z: 2 }),
                  },
        )

        expect(trackReadings(readings).changeUt).toBeLessThan(0.5)
    })
})

describe('capturePinpointReading', () => {
    it.each([
        [3.2, 'med', 13],
        [3.2, 'high', 21],
        [10, 'low', 25],
        [0.5, 'med', 5],
        [38, 'med', 100],
    ] as const)(
        'gives a peak of %d µT at %s sensitivity a strength of %d',
        (deltaUt, sensitivity, strength) => {
            const state = {
                ...ZEROING_STATE,
                peaks: [{ timestampMs: 0, deltaUt, pulsing: false }],
            }

            expect(capturePinpointReading(state, false, sensitivity)).toEqual({
                mode: 'metal',
                deltaUt,
                strength,
                pulsing: false,
            })
        },
    )

    it('takes the current change before the first peak', () => {
        expect(
            capturePinpointReading(
                { ...ZEROING_STATE, changeUt: 4 },
                false,
                'med',
            ).deltaUt,
        ).toBe(4)
    })

    it('is pulsing after the phone has left a peak near a powered cable', () => {
        const readings = simulateReadings(7000, {
            sources: [
                createScrew({ xCm: 20, amplitudeUt: 10 }),
                createCable({ xCm: 20, amplitudeUt: 3, frequencyHz: 60 }),
            ],
            path: createWaypointPath([
                [2000, 0],
                [7000, 50],
            ]),
        })

        expect(
            capturePinpointReading(trackReadings(readings), false, 'med')
                .pulsing,
        ).toBe(true)
    })

    it('is pulsing if a cable was detected only on the return to the peak', () => {
        const readings = simulateReturn(10, 20).map((reading) => ({
            ...reading,
            metal: {
                ...reading.metal,
                pulsing:
                    reading.timestampMs > 8000 && reading.timestampMs < 8700,
            },
        }))

        expect(
            capturePinpointReading(trackReadings(readings), false, 'med')
                .pulsing,
        ).toBe(true)
    })
})
