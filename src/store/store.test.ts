import {
    afterEach,
    beforeEach,
    describe,
    expect,
    it,
    jest,
} from '@jest/globals'
import { createFakeKeyValueStorage } from '../../dev/keyValueStorage.fake'
import { createFakeSystem } from '../../dev/system.fake'
import type { KeyValueStorage } from '../services/keyValueStorage'
import version1Items from '../test/fixtures/persisted-state-v1.json'
import type { StoreDependencies } from './dependencies'
import { createAppStore } from './store'

const SETTINGS_KEY = 'persist:settings'

async function createStorage(overrides: Record<string, string> = {}) {
    const storage = createFakeKeyValueStorage()
    for (const [key, value] of Object.entries({
        ...version1Items,
        ...overrides,
    })) {
        await storage.setItem(key, value)
    }
    return storage
}

/** Resolves to the store, or to the start-up error, after every pending write. */
async function openStore(keyValueStorage: KeyValueStorage) {
    const services = { keyValueStorage, system: createFakeSystem() }
    const [result] = await Promise.allSettled([
        createAppStore({ services } as unknown as StoreDependencies),
        jest.advanceTimersByTimeAsync(60_000),
    ])
    return result.status === 'fulfilled'
        ? { state: result.value.getState() }
        : { error: result.reason as Error }
}

beforeEach(() => {
    jest.useFakeTimers()
})

afterEach(() => {
    jest.useRealTimers()
})

describe('state of format version 1', () => {
    it.each([
        [
            'settings',
            {
                soundOn: false,
                hapticsOn: false,
                sensitivity: 'high',
                units: 'in',
                mode: 'wire',
                safetyAcknowledged: true,
                activeCalibrationId: 'calibration-1',
                language: 'de',
                lastRoomId: 'study',
                stepLengthCm: 64,
                sensorPosition: { x: 0.75, y: 0.16 },
                isSensorPositionSkipped: true,
            },
        ],
        [
            'calibration',
            {
                current: {
                    id: 'calibration-1',
                    createdAt: '2027-01-08T09:00:00.000Z',
                    baselineX: 3.5,
                    baselineY: -41.6,
                    baselineZ: 24,
                    baselineMag: 48.2,
                    noiseStd: 0.3,
                },
            },
        ],
        [
            'entitlement',
            {
                active: true,
                plan: 'yearly',
                expiresAt: '2027-01-15T09:00:00.000Z',
                inTrial: true,
                lastCheckedAt: '2027-01-08T09:00:00.000Z',
                isExpiryEstimated: true,
            },
        ],
    ] as const)('opens with every field of %s', async (key, expectedSlice) => {
        const { state } = await openStore(await createStorage())

        expect(state?.[key]).toMatchObject(expectedSlice)
    })
})

describe('a faulty read', () => {
    it("waits past redux-persist's 5 s timeout for the stored state", async () => {
        const storage = await createStorage()
        storage.controls.keyValueRead.setValue('slow')

        const { state } = await openStore(storage)

        expect(state?.settings.sensitivity).toBe('high')
    })

    it('writes nothing after a failed read', async () => {
        const storage = await createStorage()
        const setItem = jest.spyOn(storage, 'setItem')
        storage.controls.keyValueRead.setValue('fails')

        await openStore(storage)

        expect(setItem).not.toHaveBeenCalled()
    })

    it('rejects a newer format version', async () => {
        const storage = await createStorage({
            [SETTINGS_KEY]: JSON.stringify({ _persist: '{"version":2}' }),
        })

        const { error } = await openStore(storage)

        expect(error?.message).toBe('version of settings must be <= 1, got 2')
    })
})

describe.each(['{"soundOn":', '{"soundOn":"5"}', 'null'])(
    'the corrupt settings value %s',
    (corruptValue) => {
        it('is preserved under the quarantine key', async () => {
            const storage = await createStorage({
                [SETTINGS_KEY]: corruptValue,
            })

            await openStore(storage)

            expect(await storage.getItem('quarantine:settings')).toBe(
                corruptValue,
            )
        })

        it('does not affect the entitlement', async () => {
            const { state } = await openStore(
                await createStorage({ [SETTINGS_KEY]: corruptValue }),
            )

            expect(state?.entitlement.active).toBe(true)
        })
    },
)
