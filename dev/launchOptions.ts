import { KEY_PREFIX } from 'redux-persist'
import type { Entitlement } from '../src/domain/entitlement'
import type { RoomDetail } from '../src/domain/room'
import { createDefaultSettings, type Settings } from '../src/domain/settings'
import type { Calibration } from '../src/domain/signal/calibration'
import { openRoomStorage } from '../src/operations/openRoomStorage'
import type { Services } from '../src/services/services'
import { PERSIST_VERSION } from '../src/store/persistence'
import { seedRooms } from './demo/seedRooms'
import { setControls } from './devServices'
import { computeScenarioBaseline } from './sensorScenarios'

/** The stored data and the controls with which a test starts the app. */
export interface LaunchOptions {
    /** Stores no settings and no calibration. The default is a calibrated user who has read the notice. */
    isFirstLaunch?: boolean
    settings?: Partial<Settings>
    calibration?: Partial<Calibration> | null
    /** The cached entitlement. The `subscription` control sets the store's response. */
    entitlement?: Entitlement
    rooms?: RoomDetail[]
    controls?: Record<string, string>
}

/** Writes `state` in the format of redux-persist, which serializes each field and then the object. */
function writeSlice(
    services: Services,
    key: string,
    state: object,
): Promise<void> {
    const fields = Object.entries({
        ...state,
        _persist: { version: PERSIST_VERSION, rehydrated: true },
    })
    const serializedFields = fields.map(([name, value]) => [
        name,
        JSON.stringify(value),
    ])
    return services.keyValueStorage.setItem(
        KEY_PREFIX + key,
        JSON.stringify(Object.fromEntries(serializedFields)),
    )
}

/** Returns a calibration that matches the simulated wall's background. */
function createCalibration(overrides?: Partial<Calibration>): Calibration {
    return {
        id: 'seeded-calibration',
        createdAt: new Date().toISOString(),
        ...computeScenarioBaseline(),
        ...overrides,
    }
}

export async function applyLaunchOptions(
    services: Services,
    options: LaunchOptions,
): Promise<void> {
    if (!options.isFirstLaunch) {
        const calibration =
            options.calibration === null
                ? null
                : createCalibration(options.calibration)
        await writeSlice(services, 'calibration', { current: calibration })
        await writeSlice(services, 'settings', {
            ...createDefaultSettings('cm'),
            safetyAcknowledged: true,
            activeCalibrationId: calibration?.id ?? null,
            ...options.settings,
        })
    }
    if (options.entitlement) {
        await writeSlice(services, 'entitlement', options.entitlement)
    }
    if (options.rooms) {
        await seedRooms(await openRoomStorage(services), options.rooms)
    }
    setControls(services, options.controls ?? {})
}
