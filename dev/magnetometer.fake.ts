import { ZERO_VECTOR } from '../src/domain/signal/vector'
import { VIBRATION_DURATIONS_MS } from '../src/services/haptics'
import type { MagnetometerService } from '../src/services/magnetometer'
import { createControl, type Control } from './control'
import type { FakeHaptics } from './haptics.fake'
import {
    SCENARIO_SEED,
    SENSOR_SCENARIOS,
    type SensorScenario,
} from './sensorScenarios'
import { PHONES } from './simulator/phones'
import type { FieldSource } from './simulator/sources'
import {
    createWallSimulator,
    type WallSimulator,
} from './simulator/wallSimulator'

const DELIVERY_INTERVAL_MS = 10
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
    overrideStream(createStream: (() => WallSimulator) | null): void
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

    function createScenarioStream(): WallSimulator {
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

    function restartStreams(): void {
        for (const restartStream of restartCallbacks) restartStream()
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
            let stream = createStream()
            let startedAtMs = performance.now()
            function restartStream(): void {
                stream = createStream()
                startedAtMs = performance.now()
            }
            const timer = setInterval(() => {
                if (controls.sensorAvailability.getValue() === 'missing') return
                const elapsedMs = performance.now() - startedAtMs
                for (const sample of stream.readSamplesUntil(elapsedMs)) {
                    listener({ ...sample, t: startedAtMs + sample.t })
                }
            }, DELIVERY_INTERVAL_MS)
            restartCallbacks.add(restartStream)
            return () => {
                clearInterval(timer)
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
