import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { CapturedReading } from '../domain/room'
import { resetUserState } from './resetUserState'

/** State that screens share and that is not persisted. */
interface SessionState {
    isMuted: boolean
    /** The reading that the user is about to save to a room. */
    pendingReading: CapturedReading | null
    /** The number of failed writes of the persisted slices. */
    writeFailureCount: number
}

const initialState: SessionState = {
    isMuted: false,
    pendingReading: null,
    writeFailureCount: 0,
}

export const sessionSlice = createSlice({
    name: 'session',
    initialState,
    reducers: {
        toggleMute: (state) => {
            state.isMuted = !state.isMuted
        },
        setPendingReading: (
            state,
            action: PayloadAction<CapturedReading | null>,
        ) => {
            state.pendingReading = action.payload
        },
        recordWriteFailure: (state) => {
            state.writeFailureCount += 1
        },
    },
    extraReducers: (builder) =>
        builder.addCase(resetUserState, () => initialState),
})

export const { toggleMute, setPendingReading, recordWriteFailure } =
    sessionSlice.actions
