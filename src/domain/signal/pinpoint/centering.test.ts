import { describe, expect, it } from '@jest/globals'
import { pairs, range } from 'd3-array'
import { BIN_DURATION_MS } from '../binning'
import { ZERO_VECTOR } from '../vector'
import { createCentering } from './centering'

type Keyframe = readonly [timeMs: number, changeUt: number]

const NOISE_UT = 0.2
const STEEP_RETURN: Keyframe[] = [
    [0, 0],
    [2000, 0],
    [2600, 3],
    [3600, 3],
]
const GRADUAL_RISE: Keyframe[] = [
    [0, 0],
    [2000, 0],
    [7000, 3],
    [8000, 3],
]

/** Follows a change that interpolates `keyframes`, after a peak of `peakUt`. */
function followChange(keyframes: Keyframe[], peakUt = 3) {
    const centering = createCentering(
        ZERO_VECTOR,
        { ...ZERO_VECTOR, z: peakUt },
        NOISE_UT,
    )
    const phases = pairs(keyframes)
        .flatMap(([[startMs, startUt], [endMs, endUt]]) =>
            range(0, 1, BIN_DURATION_MS / (endMs - startMs)).map(
                (progress) => startUt + progress * (endUt - startUt),
            ),
        )
        .map((z) => centering.addField({ ...ZERO_VECTOR, z })?.phase)
    return { centering, phases }
}

describe('createCentering', () => {
    it('reaches the centre when a steady field rises steeply to a faint peak', () => {
        expect(followChange(STEEP_RETURN).phases.at(-1)).toBe('center')
    })

    it('has no centre when the field rises directly after a faint peak', () => {
        const { phases } = followChange([
            [0, 0],
            [1000, 3],
            [2000, 3],
        ])

        expect(phases).not.toContain('center')
    })

    it('has no centre when the field rises gradually to a faint peak', () => {
        expect(followChange(GRADUAL_RISE).phases).not.toContain('center')
    })

    it('reaches the centre on a second gradual rise to a faint peak', () => {
        const { phases } = followChange([
            ...GRADUAL_RISE,
            [10_000, 1],
            [14_000, 3],
        ])

        expect(phases.at(-1)).toBe('center')
    })

    it('has no centre when the field rises again after a rest on a faint peak', () => {
        const { phases } = followChange([
            ...STEEP_RETURN,
            [3800, 0],
            [4800, 3],
            [5800, 3],
        ])

        expect(phases.at(-1)).toBe('rising')
    })

    it('reaches the centre again after a brief overshoot of a faint peak', () => {
        const { phases } = followChange([
            [0, 0],
            [2000, 0],
            [2800, 3],
            [3000, 3],
            [4000, 0],
            [5000, 3],
            [5500, 3],
        ])

        expect(phases.at(-1)).toBe('center')
    })

    it('reaches the centre on a gradual rise to a strong peak', () => {
        const { phases } = followChange(
            [
                [0, 0],
                [7000, 10],
            ],
            10,
        )

        expect(phases.at(-1)).toBe('center')
    })

    it('takes a higher top as the peak once the phone has crossed it', () => {
        const { centering } = followChange([
            ...STEEP_RETURN,
            [4000, 7],
            [5000, 0],
        ])

        expect(centering.getPeakUt()).toBeCloseTo(7, 0)
    })

    it.each([
        [0.5, true],
        [3, false],
    ])(
        '2 s after the centre, isPeakExplained(%d) returns %s',
        (changeUt, expected) => {
            const { centering } = followChange([
                ...STEEP_RETURN,
                [4000, 0],
                [5600, 0],
            ])

            expect(centering.isPeakExplained(changeUt)).toBe(expected)
        },
    )
})
