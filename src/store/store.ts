import {
    configureStore,
    type Store,
    type ThunkAction,
    type ThunkDispatch,
    type UnknownAction,
} from '@reduxjs/toolkit'
import { persistStore } from 'redux-persist'
import { entitlementSchema, type Entitlement } from '../domain/entitlement'
import {
    createDefaultSettings,
    settingsSchema,
    type Settings,
} from '../domain/settings'
import { calibrationSlice, calibrationStateSchema } from './calibrationSlice'
import type { StoreDependencies } from './dependencies'
import { entitlementSlice } from './entitlementSlice'
import { createPersistedReducer } from './persistence'
import { roomsApi } from './roomsApi'
import { recordWriteFailure, sessionSlice } from './sessionSlice'
import { createSettingsReducer } from './settingsSlice'

export interface RootState {
    settings: Settings
    calibration: ReturnType<typeof calibrationSlice.reducer>
    entitlement: Entitlement
    session: ReturnType<typeof sessionSlice.reducer>
    [roomsApi.reducerPath]: ReturnType<typeof roomsApi.reducer>
}

export type AppDispatch = ThunkDispatch<
    RootState,
    StoreDependencies,
    UnknownAction
>
export type AppThunk<Result> = ThunkAction<
    Result,
    RootState,
    StoreDependencies,
    UnknownAction
>
export type AppStore = Store<RootState> & { dispatch: AppDispatch }

/** Creates the store and resolves once it is rehydrated. Rejects, writing nothing, if a read fails. */
export async function createAppStore(
    dependencies: StoreDependencies,
): Promise<AppStore> {
    const { keyValueStorage, system } = dependencies.services
    const defaultSettings = createDefaultSettings(system.getLocale().units)
    const options = {
        storage: keyValueStorage,
        onWriteError: (): void => {
            store.dispatch(recordWriteFailure())
        },
    }

    // Each slice has its own key, so that a corrupt value does not affect the others.
    const [settings, calibration, entitlement] = await Promise.all([
        createPersistedReducer(createSettingsReducer(defaultSettings), {
            ...options,
            key: 'settings',
            schema: settingsSchema,
        }),
        createPersistedReducer(calibrationSlice.reducer, {
            ...options,
            key: 'calibration',
            schema: calibrationStateSchema,
        }),
        createPersistedReducer(entitlementSlice.reducer, {
            ...options,
            key: 'entitlement',
            schema: entitlementSchema,
        }),
    ])

    const store = configureStore({
        reducer: {
            settings,
            calibration,
            entitlement,
            session: sessionSlice.reducer,
            [roomsApi.reducerPath]: roomsApi.reducer,
        },
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({
                thunk: { extraArgument: dependencies },
                // Both checks traverse every cached point on every action.
                immutableCheck: false,
                serializableCheck: false,
            }).concat(roomsApi.middleware),
    })
    await new Promise<void>((resolve) => persistStore(store, null, resolve))
    return store
}
