import type { Sample } from '../domain/signal/sample'
import type { Unsubscribe } from './unsubscribe'

export const GRAVITY_MS2 = 9.80665

export interface MotionService {
    isAccelerometerAvailable(): Promise<boolean>
    /** Delivers m/s² including gravity, with about +9.8 on z while the phone lies face up. */
    subscribeToAcceleration(listener: (sample: Sample) => void): Unsubscribe
    /** Resolves to true if the device has a pedometer and its permission is granted. */
    requestPedometerAccess(): Promise<boolean>
    /** Delivers the number of steps since the call. A count can arrive 10 s late, or never. */
    subscribeToStepCount(listener: (stepCount: number) => void): Unsubscribe
}
