import type { Units } from '../domain/settings'
import type { Unsubscribe } from './unsubscribe'

export interface DeviceLocale {
    languageCode: string | null
    languageTag: string
    regionCode: string | null
    /** The length unit that is customary in the device's region. */
    units: Units
}

export interface SystemService {
    /** Returns a random UUID. */
    createId: () => string
    getLocale: () => DeviceLocale
    /** Opens the app's page in the system settings. */
    openSettings: () => Promise<void>
    openUrl: (url: string) => Promise<void>
    /** Routes Android's back button to `listener` instead of the navigator. */
    interceptBackButton: (listener: () => void) => Unsubscribe
}
