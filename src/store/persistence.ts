import type { Reducer } from '@reduxjs/toolkit'
import {
    getStoredState,
    KEY_PREFIX,
    persistReducer,
    type PersistedState,
} from 'redux-persist'
import type { ZodType } from 'zod'
import type { KeyValueStorage } from '../services/keyValueStorage'

/** The format version of every persisted slice. A new version needs a migration in `readState`. */
export const PERSIST_VERSION = 1

interface PersistOptions<State> {
    key: string
    schema: ZodType<State>
    storage: KeyValueStorage
    onWriteError: () => void
}

/** Returns the storage key that preserves an unparsable value of the slice `key`. */
export function getQuarantineKey(key: string): string {
    return `quarantine:${key}`
}

/**
 * Returns the stored state, or undefined if there is none. An unparsable value is copied to its
 * quarantine key, because rejecting would prevent every later start.
 */
async function readState<State>({
    key,
    schema,
    storage,
}: PersistOptions<State>): Promise<State | undefined> {
    const serializedState = await storage.getItem(KEY_PREFIX + key)
    if (serializedState === null) {
        return undefined
    }
    const storedState: Partial<PersistedState> = await getStoredState({
        key,
        storage: {
            ...storage,
            getItem: () => Promise.resolve(serializedState),
        },
    }).catch(() => undefined)

    const version = storedState?._persist?.version ?? PERSIST_VERSION
    if (version > PERSIST_VERSION) {
        throw new Error(
            `version of ${key} must be <= ${PERSIST_VERSION}, got ${version}`,
        )
    }
    const result = schema.safeParse(storedState)
    if (!result.success) {
        await storage.setItem(getQuarantineKey(key), serializedState)
    }
    return result.data
}

/**
 * Wraps `reducer` in redux-persist once its stored state has been read, and rejects if the read
 * fails. redux-persist's own read overwrites the stored state with defaults on an error or a timeout.
 */
export async function createPersistedReducer<State extends object>(
    reducer: Reducer<State>,
    options: PersistOptions<State>,
): Promise<Reducer<State>> {
    const state = await readState(options)
    const persistedReducer = persistReducer(
        {
            key: options.key,
            version: PERSIST_VERSION,
            storage: options.storage,
            timeout: 0,
            getStoredState: () => Promise.resolve(state as PersistedState),
            writeFailHandler: options.onWriteError,
        },
        reducer,
    )
    // The cast hides the `_persist` field, which only redux-persist reads.
    return persistedReducer as Reducer
}
