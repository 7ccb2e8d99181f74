import { Magnetometer, MagnetometerUncalibrated } from 'expo-sensors'
import { Platform } from 'react-native'
import { createSample } from '../../domain/signal/sample'
import type { MagnetometerService } from '../magnetometer'

// Android always runs the sensor at its full rate and drops events unless elapsedMs > intervalMs.
// iOS applies the interval to the hardware, whose maximum is about 100 Hz.
const UPDATE_INTERVAL_MS = Platform.OS === 'android' ? 0 : 10

export function createMagnetometerService(): MagnetometerService {
    return {
        // On iOS, Magnetometer reports only whether device motion is available.
        isAvailable: async () =>
            (await Magnetometer.isAvailableAsync()) &&
            (Platform.OS !== 'ios' ||
                (await MagnetometerUncalibrated.isAvailableAsync())),
        requestPermission: async () => {
            const { granted } = await Magnetometer.requestPermissionsAsync()
            return granted
        },
        subscribe: (listener) => {
            Magnetometer.setUpdateInterval(UPDATE_INTERVAL_MS)
            const subscription = Magnetometer.addListener((event) => {
                listener(createSample(event.timestamp * 1000, event))
            })
            return () => {
                subscription.remove()
            }
        },
    }
}
