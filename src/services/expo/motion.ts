import { Accelerometer, Pedometer } from 'expo-sensors'
import { Platform } from 'react-native'
import { createSample } from '../../domain/signal/sample'
import { scaleVector } from '../../domain/signal/vector'
import { GRAVITY_MS2, type MotionService } from '../motion'

const IS_ANDROID = Platform.OS === 'android'
// Android drops events unless elapsedMs > intervalMs, so 50 Hz needs a shorter interval there.
const UPDATE_INTERVAL_MS = IS_ANDROID ? 15 : 20
// Both platforms report in g. Face up, z is +1 on Android and -1 on iOS.
const ACCELERATION_SCALE = IS_ANDROID ? GRAVITY_MS2 : -GRAVITY_MS2
// Android's first event only sets the baseline, yet reports 1 step.
const STEP_COUNT_OFFSET = IS_ANDROID ? 1 : 0

export function createMotionService(): MotionService {
    return {
        isAccelerometerAvailable: () => Accelerometer.isAvailableAsync(),
        subscribeToAcceleration: (listener) => {
            Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS)
            const subscription = Accelerometer.addListener((event) => {
                listener(
                    createSample(
                        event.timestamp * 1000,
                        scaleVector(event, ACCELERATION_SCALE),
                    ),
                )
            })
            return () => {
                subscription.remove()
            }
        },
        requestPedometerAccess: async () => {
            if (!(await Pedometer.isAvailableAsync())) {
                return false
            }
            const { granted } = await Pedometer.requestPermissionsAsync()
            return granted
        },
        subscribeToStepCount: (listener) => {
            const subscription = Pedometer.watchStepCount(({ steps }) => {
                listener(steps - STEP_COUNT_OFFSET)
            })
            return () => {
                subscription.remove()
            }
        },
    }
}
