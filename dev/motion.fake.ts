import type { MotionService } from '../src/services/motion'
import type { Unsubscribe } from '../src/services/unsubscribe'
import { type Control, createControl } from './control'
import { applyFault } from './faults'
import type { FakeMagnetometer } from './magnetometer.fake'
import { createSampleStream } from './simulator/sampleStream'
import {
    type SimulatedWalk,
    simulateWalk,
    WALK_SAMPLE_INTERVAL_MS,
} from './simulator/walkSimulator'

const LATE_PEDOMETER_DELAY_MS = 10_000

export const WALK_SCENARIOS = {
    rectangle: [
        { headingDeg: 90, stepCount: 6 },
        { headingDeg: 180, stepCount: 4 },
        { headingDeg: 270, stepCount: 6 },
        { headingDeg: 0, stepCount: 4 },
    ],
    'l-shape-with-compass-errors': [
        { headingDeg: 98, stepCount: 7 },
        { headingDeg: 169, stepCount: 4 },
        { headingDeg: 281, stepCount: 3 },
        { headingDeg: 192, stepCount: 3 },
        { headingDeg: 259, stepCount: 4 },
        { headingDeg: 355, stepCount: 7 },
    ],
}

type WalkScenarioName = keyof typeof WALK_SCENARIOS

export interface FakeMotion extends MotionService {
    readonly controls: {
        walkScenario: Control<WalkScenarioName>
        accelerometer: Control<'available' | 'missing' | 'stalled'>
        pedometer: Control<'immediate' | 'late' | 'silent' | 'denied' | 'fails'>
    }
}

function subscribeToClock(listener: (elapsedMs: number) => void): Unsubscribe {
    const startedAtMs = performance.now()
    const timer = setInterval(() => {
        listener(performance.now() - startedAtMs)
    }, WALK_SAMPLE_INTERVAL_MS)
    return () => {
        clearInterval(timer)
    }
}

/** Each acceleration subscription walks the selected room once, and turns `magnetometer` with it. */
export function createFakeMotion(magnetometer: FakeMagnetometer): FakeMotion {
    const controls = {
        walkScenario: createControl(
            Object.keys(WALK_SCENARIOS) as WalkScenarioName[],
        ),
        accelerometer: createControl(['available', 'missing', 'stalled']),
        pedometer: createControl([
            'immediate',
            'late',
            'silent',
            'denied',
            'fails',
        ]),
    }

    function createWalk(): SimulatedWalk {
        return simulateWalk(WALK_SCENARIOS[controls.walkScenario.getValue()])
    }

    return {
        controls,
        isAccelerometerAvailable: () =>
            Promise.resolve(controls.accelerometer.getValue() !== 'missing'),
        subscribeToAcceleration: (listener) => {
            const walk = createWalk()
            const stream = createSampleStream(
                WALK_SAMPLE_INTERVAL_MS,
                (timeMs) => walk.readAcceleration(timeMs),
            )
            magnetometer.overrideStream(() =>
                createSampleStream(WALK_SAMPLE_INTERVAL_MS, (timeMs) =>
                    walk.readField(timeMs),
                ),
            )
            const unsubscribe = subscribeToClock((elapsedMs) => {
                const samples = stream.readSamplesUntil(elapsedMs)
                if (controls.accelerometer.getValue() !== 'available') {
                    return
                }
                for (const sample of samples) {
                    listener(sample)
                }
            })
            return () => {
                unsubscribe()
                magnetometer.overrideStream(null)
            }
        },
        requestPedometerAccess: async () => {
            await applyFault(controls.pedometer)
            return controls.pedometer.getValue() !== 'denied'
        },
        subscribeToStepCount: (listener) => {
            const walk = createWalk()
            return subscribeToClock((elapsedMs) => {
                const state = controls.pedometer.getValue()
                if (state === 'immediate') {
                    listener(walk.countSteps(elapsedMs))
                }
                if (state === 'late') {
                    listener(
                        walk.countSteps(elapsedMs - LATE_PEDOMETER_DELAY_MS),
                    )
                }
            })
        },
    }
}
