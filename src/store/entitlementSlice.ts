import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import {
    createFreeEntitlement,
    deactivateEntitlement,
    hasPremium,
    mergeEntitlement,
    type Entitlement,
} from '../domain/entitlement'

/** Caches the app store's latest response. A failed request never changes it. */
export const entitlementSlice = createSlice({
    name: 'entitlement',
    initialState: createFreeEntitlement(0),
    reducers: {
        receiveEntitlement: (cached, action: PayloadAction<Entitlement>) =>
            mergeEntitlement(cached, action.payload),
        /** Stores an expiry at the payload time, so that setting the clock back cannot undo it. */
        applyExpiry: (cached, action: PayloadAction<number>) =>
            cached.active && !hasPremium(cached, action.payload)
                ? deactivateEntitlement(cached)
                : cached,
    },
})

export const { applyExpiry, receiveEntitlement } = entitlementSlice.actions
