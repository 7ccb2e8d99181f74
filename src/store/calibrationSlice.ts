import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { z } from 'zod'
import {
    calibrationSchema,
    type Calibration,
} from '../domain/signal/calibration'
import { resetUserState } from './resetUserState'

export const calibrationStateSchema = z.object({
    current: calibrationSchema.nullable(),
})

const initialState: z.infer<typeof calibrationStateSchema> = { current: null }

export const calibrationSlice = createSlice({
    name: 'calibration',
    initialState,
    reducers: {
        saveCalibration: (state, action: PayloadAction<Calibration>) => {
            state.current = action.payload
        },
    },
    extraReducers: (builder) =>
        builder.addCase(resetUserState, () => initialState),
})

export const { saveCalibration } = calibrationSlice.actions
