import { describe, expect, it } from '@jest/globals'
import {
    type FeedbackLoopOptions,
    simulateFeedbackLoop,
} from '../../../dev/simulator/feedbackLoop'
import { createCable, type FieldSource } from '../../../dev/simulator/sources'
import { computeFlaggedFraction } from '../../test/signal'
import { ZERO_VECTOR } from './vector'

const REMOVAL_MS = 3000
const STEEL: FieldSource = () => ({ x: 0, y: -40, z: 0 })

function createRemovedSource(source: FieldSource): FieldSource {
    return (position, timeMs) =>
        timeMs < REMOVAL_MS ? source(position, timeMs) : ZERO_VECTOR
}

describe.each<[string, FieldSource]>([
    ['a constant field', () => ({ x: 0, y: -2, z: 0 })],
    [
        'a 150 Hz field, which aliases to 50 Hz,',
        createCable({ amplitudeUt: 2, frequencyHz: 150 }),
    ],
])('with %s of 2 µT during each vibration', (_, actuator) => {
    function runLoop(options: Pick<FeedbackLoopOptions, 'mode' | 'sources'>) {
        return simulateFeedbackLoop({
            seed: 1,
            durationMs: 8000,
            actuator,
            ...options,
        })
    }

    it('ends feedback within 0.5 s after steel is removed', () => {
        const { events } = runLoop({
            mode: 'metal',
            sources: [createRemovedSource(STEEL)],
        })

        expect(events.at(-1)?.timestampMs).toBeLessThan(REMOVAL_MS + 500)
    })

    it('ends feedback within 2 s after a cable is removed', () => {
        const cable = createCable({ amplitudeUt: 8, frequencyHz: 60 })

        const { events } = runLoop({
            mode: 'wire',
            sources: [createRemovedSource(cable)],
        })

        expect(events.at(-1)?.timestampMs).toBeLessThan(REMOVAL_MS + 2000)
    })

    it('ends the label within 2 s after a cable is removed while steel keeps the pulses going', () => {
        const cable = createCable({ amplitudeUt: 8, frequencyHz: 50 })

        const { readings } = runLoop({
            mode: 'metal',
            sources: [STEEL, createRemovedSource(cable)],
        })

        expect(
            readings.findLast(({ metal }) => metal.pulsing)?.timestampMs,
        ).toBeLessThan(REMOVAL_MS + 2000)
    })

    it('does not flag steel at 10 pulses a second', () => {
        expect(
            computeFlaggedFraction(
                runLoop({ mode: 'metal', sources: [STEEL] }).readings,
            ),
        ).toBe(0)
    })

    it.each([50, 60])(
        'keeps a 1.5 µT cable at %d Hz flagged at 10 pulses a second',
        (frequencyHz) => {
            const cable = createCable({
                amplitudeUt: 1.5,
                frequencyHz,
                phase: 1,
            })

            const { readings } = runLoop({
                mode: 'metal',
                sources: [STEEL, cable],
            })

            expect(computeFlaggedFraction(readings)).toBeGreaterThanOrEqual(
                0.95,
            )
        },
    )
})
