import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit'
import type { Entitlement, PlanId } from '../domain/entitlement'
import type { Billing } from '../services/billing'
import { applyExpiry, receiveEntitlement } from './entitlementSlice'

type EntitlementThunk<Result> = ThunkAction<
    Promise<Result>,
    { entitlement: Entitlement },
    { services: { billing: Billing } },
    UnknownAction
>

/** Updates the cache from the app store. Never rejects: without a response, the cache holds until it expires. */
export function refreshEntitlement(): EntitlementThunk<void> {
    return async (dispatch, getState, { services }) => {
        dispatch(applyExpiry(Date.now()))
        const cached = getState().entitlement
        const received = await services.billing
            .getEntitlement()
            .catch(() => null)
        if (!received) {
            return
        }

        // A purchase that completed during the request must not be revoked by the older response.
        const isSuperseded = getState().entitlement !== cached
        if (received.active || !isSuperseded) {
            dispatch(receiveEntitlement(received))
        }
    }
}

export function purchasePlan(plan: PlanId): EntitlementThunk<Entitlement> {
    return async (dispatch, _getState, { services }) => {
        const received = await services.billing.purchase(plan)
        dispatch(receiveEntitlement(received))
        return received
    }
}

export function restorePurchases(): EntitlementThunk<Entitlement> {
    return async (dispatch, _getState, { services }) => {
        const received = await services.billing.restore()
        dispatch(receiveEntitlement(received))
        return received
    }
}
