import { describe, expect, it } from '@jest/globals'
import {
    computeWalkedWalls,
    EMPTY_WALK,
    reduceWalk,
    trimWalk,
    type Walk,
    type WalkAction,
} from './walk'

const MARK: WalkAction = { type: 'markCorner' }

function createSteps(
    accelerometerCount: number,
    pedometerCount = 0,
): WalkAction[] {
    return [
        ...Array.from({ length: accelerometerCount }, () => ({
            type: 'addStep' as const,
            headingDeg: 90,
        })),
        { type: 'addPedometerSteps', stepCount: pedometerCount },
    ]
}

function createWalk(...actions: (WalkAction | WalkAction[])[]) {
    return actions
        .flat()
        .reduce((walk, action) => reduceWalk(walk, action), EMPTY_WALK)
}

function getLengthsCm(walk: Walk) {
    return computeWalkedWalls(walk, 100).map(({ lengthCm }) => lengthCm)
}

describe('computeWalkedWalls', () => {
    it.each([
        [5, 6, 600],
        [5, 4, 400],
        [5, 3, 500],
        [5, 7, 500],
        [5, 0, 500],
        [1, 0, 100],
    ])(
        'for %d accelerometer and %d pedometer steps returns %d cm',
        (accelerometerCount, pedometerCount, expectedCm) => {
            expect(
                getLengthsCm(
                    createWalk(
                        createSteps(accelerometerCount, pedometerCount),
                        MARK,
                    ),
                ),
            ).toEqual([expectedCm])
        },
    )

    it('does not assign a late pedometer count to the next wall', () => {
        expect(
            getLengthsCm(
                createWalk(createSteps(5, 0), MARK, createSteps(4, 5)),
            ),
        ).toEqual([500, 400])
    })

    it('averages the headings of the steps', () => {
        const walk = createWalk(
            { type: 'addStep', headingDeg: 80 },
            { type: 'addStep', headingDeg: 110 },
        )

        expect(computeWalkedWalls(walk, 70)[0].bearingDeg).toBeCloseTo(95)
    })
})

describe('reduceWalk', () => {
    it('marks one corner for a double tap', () => {
        expect(createWalk(createSteps(5), MARK, MARK).marked).toHaveLength(1)
    })

    it('keeps the steps on both sides of an undone corner', () => {
        expect(
            getLengthsCm(
                createWalk(createSteps(3), MARK, createSteps(2), {
                    type: 'undoCorner',
                }),
            ),
        ).toEqual([500])
    })
})

describe('trimWalk', () => {
    it.each([
        [1, [500]],
        [2, [500, 200]],
    ])(
        'with %d steps after the last corner leaves the walls %j',
        (stepCount, expectedCm) => {
            expect(
                getLengthsCm(
                    trimWalk(
                        createWalk(
                            createSteps(5),
                            MARK,
                            createSteps(stepCount),
                        ),
                    ),
                ),
            ).toEqual(expectedCm)
        },
    )
})
