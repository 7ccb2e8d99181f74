import { describe, expect, it, jest } from '@jest/globals'
import { configureStore } from '@reduxjs/toolkit'
import { createFakeBilling } from '../../dev/billing.fake'
import { createFreeEntitlement, type Entitlement } from '../domain/entitlement'
import { entitlementSlice } from './entitlementSlice'
import { purchasePlan, refreshEntitlement } from './entitlementThunks'

function createStoreWithBilling() {
    const billing = createFakeBilling()
    const store = configureStore({
        reducer: { entitlement: entitlementSlice.reducer },
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({
                thunk: { extraArgument: { services: { billing } } },
            }),
    })
    return { billing, store }
}

describe('refreshEntitlement', () => {
    it('revokes premium when the store reports a lapse', async () => {
        const { billing, store } = createStoreWithBilling()
        await store.dispatch(purchasePlan('monthly'))
        billing.controls.subscription.setValue('lapsed')

        await store.dispatch(refreshEntitlement())

        expect(store.getState().entitlement.active).toBe(false)
    })

    it('keeps the cache when the store is unreachable', async () => {
        const { billing, store } = createStoreWithBilling()
        const purchased = await store.dispatch(purchasePlan('monthly'))
        billing.controls.storeResponse.setValue('unreachable')

        await store.dispatch(refreshEntitlement())

        expect(store.getState().entitlement).toEqual(purchased)
    })

    it('ignores an inactive response to a request that started before a purchase', async () => {
        const { billing, store } = createStoreWithBilling()
        const resolveRequest = jest.fn<(entitlement: Entitlement) => void>()
        jest.spyOn(billing, 'getEntitlement').mockReturnValue(
            new Promise((resolve) =>
                resolveRequest.mockImplementation(resolve),
            ),
        )
        const refresh = store.dispatch(refreshEntitlement())
        await store.dispatch(purchasePlan('monthly'))

        resolveRequest(createFreeEntitlement(Date.now()))
        await refresh

        expect(store.getState().entitlement.active).toBe(true)
    })
})
