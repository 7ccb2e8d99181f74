import { describe, expect, it } from '@jest/globals'
import { range } from 'd3-array'
import { createSample } from '../signal/sample'
import { createStepDetector } from './stepDetector'

function countSteps(getVerticalMs2: (timeMs: number) => number, rateHz = 50) {
    const detectStep = createStepDetector()
    return range(0, 14_000, 1000 / rateHz).filter((t) =>
        detectStep(createSample(t, { x: 0, y: 0, z: 9.8 + getVerticalMs2(t) })),
    ).length
}

/** Stands for 2 s, walks for 10 s and stands again. */
function createGait(amplitudeMs2: number, cadenceHz: number) {
    return (t: number) =>
        t < 2000 || t >= 12_000
            ? 0
            : amplitudeMs2 *
              Math.sin((2 * Math.PI * cadenceHz * (t - 2000)) / 1000)
}

describe('createStepDetector', () => {
    it.each([
        ['slow, soft', 0.8, 1.2, 12],
        ['ordinary', 2, 1.8, 18],
        ['fast, hard', 5, 2.5, 25],
    ])('counts %s steps', (_, amplitudeMs2, cadenceHz, expected) => {
        expect(countSteps(createGait(amplitudeMs2, cadenceHz))).toBe(expected)
    })

    it.each([10, 25, 200])('counts the same steps at %d Hz', (rateHz) => {
        expect(countSteps(createGait(2, 1.8), rateHz)).toBe(18)
    })

    it('does not count hand tremor', () => {
        expect(countSteps(createGait(0.8, 9))).toBe(0)
    })

    it('does not count taps on the screen', () => {
        expect(countSteps((t) => (t % 2000 === 1000 ? 2 : 0))).toBe(0)
    })

    it('continues after a NaN sample', () => {
        expect(
            countSteps((t) => (t === 1000 ? NaN : createGait(2, 1.8)(t))),
        ).toBe(18)
    })
})
