import type { Sample } from '../domain/signal/sample'
import type { Unsubscribe } from './unsubscribe'

export interface MagnetometerService {
    isAvailable(): Promise<boolean>
    /** Resolves to true if the permission is granted. */
    requestPermission(): Promise<boolean>
    /**
     * Delivers each sample at the sensor's full rate. The stream is unfiltered: it can contain zero
     * vectors, non-finite values and timestamps that do not increase.
     */
    subscribe(listener: (sample: Sample) => void): Unsubscribe
}
