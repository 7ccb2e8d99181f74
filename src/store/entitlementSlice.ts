import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import {
    createFreeEntitlement,
    mergeEntitlement,
    type Entitlement,
} from '../domain/entitlement'

/** Caches the app store's latest answer. A failed request never changes it. */
export const entitlementSlice = createSlice({
    name: 'entitlement',
    initialState: createFreeEntitlement(0),
    reducers: {
        receiveEntitlement: (cached, action: PayloadAction<Entitlement>) =>
            mergeEntitlement(cached, action.payload),
    },
})

export const { receiveEntitlement } = entitlementSlice.actions
