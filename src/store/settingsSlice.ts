import { createAction, createReducer, type Reducer } from '@reduxjs/toolkit'
import type { Settings } from '../domain/settings'
import { saveCalibration } from './calibrationSlice'
import { resetUserState } from './resetUserState'

export const updateSettings = createAction<Partial<Settings>>(
    'settings/updateSettings',
)

/** Creates the reducer. `defaultSettings` is a parameter because it depends on the device's region. */
export function createSettingsReducer(
    defaultSettings: Settings,
): Reducer<Settings> {
    return createReducer(defaultSettings, (builder) =>
        builder
            .addCase(updateSettings, (state, action) => {
                Object.assign(state, action.payload)
            })
            .addCase(saveCalibration, (state, action) => {
                state.activeCalibrationId = action.payload.id
            })
            .addCase(resetUserState, () => defaultSettings),
    )
}
