import type { KeyValueStorage } from '../src/services/keyValueStorage'
import { applyFault, createFaultControl, type FaultControl } from './faults'

export interface FakeKeyValueStorage extends KeyValueStorage {
    controls: { keyValueRead: FaultControl; keyValueWrite: FaultControl }
}

function createMemoryStorage(): KeyValueStorage {
    const items = new Map<string, string>()
    return {
        getItem: (key) => Promise.resolve(items.get(key) ?? null),
        setItem: (key, value) => {
            items.set(key, value)
            return Promise.resolve()
        },
        removeItem: (key) => {
            items.delete(key)
            return Promise.resolve()
        },
    }
}

/** Adds injectable faults to `backend`. */
export function createFakeKeyValueStorage(
    backend = createMemoryStorage(),
): FakeKeyValueStorage {
    const controls = {
        keyValueRead: createFaultControl(),
        keyValueWrite: createFaultControl(),
    }
    return {
        controls,
        getItem: async (key) => {
            await applyFault(controls.keyValueRead)
            return backend.getItem(key)
        },
        setItem: async (key, value) => {
            await applyFault(controls.keyValueWrite)
            await backend.setItem(key, value)
        },
        removeItem: (key) => backend.removeItem(key),
    }
}
