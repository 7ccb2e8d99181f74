import type { Sample } from '../src/domain/signal/sample'
import { ZERO_VECTOR } from '../src/domain/signal/vector'
import { VIBRATION_DURATIONS_MS } from '../src/services/haptics'
import type { MagnetometerService } from '../src/services/magnetometer'
import type { Unsubscribe } from '../src/services/unsubscribe'
import { createControl, type Control } from './control'
import type { FakeHaptics } from './haptics.fake'
import {
    SCENARIO_SEED,
    SENSOR_SCENARIOS,
    type SensorScenario,
} from './sensorScenarios'
import { PHONES } from './simulator/phones'
import type { SampleStream } from './simulator/sampleStream'
import type { FieldSource } from './simulator/sources'
import { createWallSimulator } from './simulator/wallSimulator'

/** Mostly parallel to the background, where it changes the magnitude most. */
const HAPTIC_DISTURBANCE_UT = { x: 0, y: -2, z: 0 }

export type SensorScenarioName = keyof typeof SENSOR_SCENARIOS
type PhoneName = keyof typeof PHONES

export interface FakeMagnetometer extends MagnetometerService {
    readonly controls: {
        sensorScenario: Control<SensorScenarioName>
        sensorPhone: Control<PhoneName>
        sensorAvailability: Control<'available' | 'missing'>
        sensorPermission: Control<'granted' | 'denied'>
        hapticDisturbance: Control<'off' | 'on'>
    }
    /** Plays the streams of `createStream` instead of the scenario, until called with null. */
    overrideStream(createStream: (() => SampleStream) | null): void
    getListenerCount(): number
}

export function createFakeMagnetometer(haptics: FakeHaptics): FakeMagnetometer {
    const controls = {
        sensorScenario: createControl(
            Object.keys(SENSOR_SCENARIOS) as SensorScenarioName[],
        ),
        sensorPhone: createControl(Object.keys(PHONES) as PhoneName[]),
        sensorAvailability: createControl(['available', 'missing']),
        sensorPermission: createControl(['granted', 'denied']),
        hapticDisturbance: createControl(['off', 'on']),
    }
    const restartCallbacks = new Set<() => void>()
    let createStream = createScenarioStream

    function createHapticSource(): FieldSource {
        const startedAtMs = Date.now()
        return (_, timeMs) => {
            const vibration = haptics.vibrations.at(-1)
            if (!vibration || controls.hapticDisturbance.getValue() === 'off') {
                return ZERO_VECTOR
            }
            const elapsedMs = startedAtMs + timeMs - vibration.requestedAtMs
            const isVibrating =
                elapsedMs >= 0 &&
                elapsedMs < VIBRATION_DURATIONS_MS[vibration.pattern]
            return isVibrating ? HAPTIC_DISTURBANCE_UT : ZERO_VECTOR
        }
    }

    function createScenarioStream(): SampleStream {
        const {
            path,
            sources = [],
            injectFault = (sample) => [sample],
        }: SensorScenario = SENSOR_SCENARIOS[controls.sensorScenario.getValue()]
        const simulator = createWallSimulator({
            seed: SCENARIO_SEED,
            phone: PHONES[controls.sensorPhone.getValue()],
            path,
            sources: [...sources, createHapticSource()],
        })
        return {
            readSamplesUntil: (endMs) =>
                simulator.readSamplesUntil(endMs).flatMap(injectFault),
        }
    }

    /** Delivers samples at the phone's rate, until the returned function is called. */
    function startStream(listener: (sample: Sample) => void): Unsubscribe {
        const stream = createStream()
        const startedAtMs = performance.now()
        const timer = setInterval(
            () => {
                if (controls.sensorAvailability.getValue() === 'missing') {
                    return
                }
                // `readSamplesUntil` excludes its end, and the sample of this millisecond is due.
                const endMs = performance.now() - startedAtMs + 1
                for (const sample of stream.readSamplesUntil(endMs)) {
                    listener({ ...sample, t: startedAtMs + sample.t })
                }
            },
            Math.round(1000 / PHONES[controls.sensorPhone.getValue()].rateHz),
        )
        return () => {
            clearInterval(timer)
        }
    }

    function restartStreams(): void {
        for (const restartStream of restartCallbacks) {
            restartStream()
        }
    }
    controls.sensorScenario.subscribe(restartStreams)
    controls.sensorPhone.subscribe(restartStreams)

    return {
        controls,
        isAvailable: () =>
            Promise.resolve(
                controls.sensorAvailability.getValue() === 'available',
            ),
        requestPermission: () =>
            Promise.resolve(controls.sensorPermission.getValue() === 'granted'),
        subscribe: (listener) => {
            let stopStream = startStream(listener)
            function restartStream(): void {
                stopStream()
                stopStream = startStream(listener)
            }
            restartCallbacks.add(restartStream)
            return () => {
                stopStream()
                restartCallbacks.delete(restartStream)
            }
        },
        overrideStream: (createOverride) => {
            createStream = createOverride ?? createScenarioStream
            restartStreams()
        },
        getListenerCount: () => restartCallbacks.size,
    }
}
