import { requireOptionalNativeModule } from 'expo'
import { Platform } from 'react-native'
import { PLAN_IDS } from '../../domain/entitlement'
import { BillingError, type Billing } from '../billing'
import { createPlayAdapter, type PlayModule } from './billing/playAdapter'
import { type StoreAdapter } from './billing/storeAdapter'
import {
    createStoreKitAdapter,
    type StoreKitModule,
} from './billing/storeKitAdapter'
import { getNativeErrorCode } from './nativeError'

const APP_STORE_MANAGEMENT_URL = 'https://apps.apple.com/account/subscriptions'
const PLAY_MANAGEMENT_URL =
    'https://play.google.com/store/account/subscriptions'

/** Returns null in a build without modules/store-billing, such as Expo Go. */
function loadStoreAdapter(): StoreAdapter | null {
    if (Platform.OS === 'ios') {
        const storeKit =
            requireOptionalNativeModule<StoreKitModule>('StoreBilling')
        return storeKit && createStoreKitAdapter(storeKit)
    }
    const play = requireOptionalNativeModule<PlayModule>('StoreBilling')
    return play && createPlayAdapter(play)
}

/** Creates the binding to the device's app store. Without an `adapter`, the store is unreachable. */
export function createBilling(adapter = loadStoreAdapter()): Billing {
    /** Runs `request` and converts a native rejection to a `BillingError`. */
    async function callStore<Result>(
        request: (store: StoreAdapter) => Promise<Result>,
    ): Promise<Result> {
        if (!adapter) {
            throw new BillingError(
                'unreachable',
                'Native module StoreBilling is not linked',
            )
        }
        try {
            return await request(adapter)
        } catch (error) {
            if (error instanceof BillingError) {
                throw error
            }
            const code = adapter.errorCodes[getNativeErrorCode(error)]
            throw new BillingError(code ?? 'unreachable', String(error))
        }
    }

    return {
        managementUrl:
            Platform.OS === 'ios'
                ? APP_STORE_MANAGEMENT_URL
                : PLAY_MANAGEMENT_URL,
        getPlans: async () => {
            const plans = await callStore((store) => store.getPlans())
            if (plans.length === 0) {
                throw new BillingError(
                    'unreachable',
                    'The store returned none of PRODUCT_IDS',
                )
            }
            return PLAN_IDS.flatMap((id) =>
                plans.filter((plan) => plan.id === id),
            )
        },
        purchase: (plan) => callStore((store) => store.purchase(plan)),
        restore: () => callStore((store) => store.restore()),
        getEntitlement: () => callStore((store) => store.getEntitlement()),
        subscribe: (listener) => {
            const subscription = adapter?.events.addListener(
                'onPurchasesChanged',
                () => {
                    // After a failed query, the next refresh reports the change.
                    adapter.getEntitlement().then(listener, () => undefined)
                },
            )
            return () => subscription?.remove()
        },
    }
}
