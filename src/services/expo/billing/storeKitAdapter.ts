import { greatest } from 'd3-array'
import {
    createFreeEntitlement,
    deactivateEntitlement,
    type Entitlement,
} from '../../../domain/entitlement'
import { BillingError, type TrialPeriod } from '../../billing'
import {
    attachPlans,
    createTrialPeriod,
    getProductId,
    PRODUCT_IDS,
    type StoreAdapter,
    type StoreEvents,
} from './storeAdapter'

export interface StoreKitProduct {
    productId: string
    displayPrice: string
    isEligibleForIntroOffer: boolean
    introductoryOffer?: {
        isFreeTrial: boolean
        periodUnit: 'days' | 'weeks' | 'months' | 'years'
        periodValue: number
    }
}

/** A transaction whose signature StoreKit has verified. Dates are epoch milliseconds. */
export interface StoreKitTransaction {
    productId: string
    isFreeTrial: boolean
    isUpgraded: boolean
    /** True if the renewal state of the subscription group is `subscribed`. */
    isSubscribed?: boolean
    expirationDate?: number
    gracePeriodExpirationDate?: number
    revocationDate?: number
}

type PurchaseResult =
    | { status: 'success'; transaction: StoreKitTransaction }
    | { status: 'unverified' | 'userCancelled' | 'pending' | 'unknown' }

/** The interface of modules/store-billing/ios/StoreBillingModule.swift. */
export interface StoreKitModule extends StoreEvents {
    getProducts: (productIds: string[]) => Promise<StoreKitProduct[]>
    purchaseProduct: (productId: string) => Promise<PurchaseResult>
    getCurrentEntitlements: () => Promise<StoreKitTransaction[]>
    getLatestTransactions: (
        productIds: string[],
    ) => Promise<StoreKitTransaction[]>
    syncPurchases: () => Promise<void>
}

/** Maps both the codes of native rejections and the statuses of `PurchaseResult`. */
const ERROR_CODES: StoreAdapter['errorCodes'] = {
    userCancelled: 'cancelled',
    pending: 'pending',
    notAvailableInStorefront: 'refused',
    notEntitled: 'refused',
    purchaseError: 'refused',
}

function getTrialPeriod(product: StoreKitProduct): TrialPeriod | null {
    const offer = product.introductoryOffer
    // isEligibleForIntroOffer describes the subscription group, so it can be true without an offer.
    if (!product.isEligibleForIntroOffer || !offer?.isFreeTrial) {
        return null
    }
    return createTrialPeriod({ [offer.periodUnit]: offer.periodValue })
}

/** Returns when access ends: at a refund, or else at the end of the period or its grace period. */
function getAccessEndMs(transaction: StoreKitTransaction): number {
    const { expirationDate = 0, gracePeriodExpirationDate = 0 } = transaction
    return (
        transaction.revocationDate ??
        Math.max(expirationDate, gracePeriodExpirationDate)
    )
}

/** Maps the transaction that gives access for longest. */
function mapTransactions(transactions: StoreKitTransaction[]): Entitlement {
    const nowMs = Date.now()
    const transaction = greatest(
        attachPlans(transactions).filter(({ isUpgraded }) => !isUpgraded),
        getAccessEndMs,
    )
    if (!transaction) {
        return createFreeEntitlement(nowMs)
    }

    const accessEndMs = getAccessEndMs(transaction)
    const active = !transaction.revocationDate && nowMs < accessEndMs
    return {
        ...createFreeEntitlement(nowMs),
        active,
        plan: transaction.plan,
        expiresAt: new Date(accessEndMs).toISOString(),
        inTrial: active && transaction.isFreeTrial,
    }
}

export function createStoreKitAdapter(storeKit: StoreKitModule): StoreAdapter {
    async function getEntitlement(): Promise<Entitlement> {
        const current = mapTransactions(await storeKit.getCurrentEntitlements())
        if (current.active) {
            return current
        }

        // StoreKit lists an expired subscription as current only while it cannot read the renewal
        // or the grace period. That result must not replace the cached entitlement.
        if (current.plan !== null) {
            throw new BillingError(
                'unreachable',
                `Renewal status of plan ${current.plan} is unavailable`,
            )
        }

        // The device clock can be set back, so a transaction that is not current needs the renewal state.
        const transactions = await storeKit.getLatestTransactions(PRODUCT_IDS)
        const latest = mapTransactions(transactions)
        return transactions.some(({ isSubscribed }) => isSubscribed)
            ? latest
            : deactivateEntitlement(latest)
    }

    return {
        events: storeKit,
        errorCodes: ERROR_CODES,
        getEntitlement,
        getPlans: async () => {
            const products = await storeKit.getProducts(PRODUCT_IDS)
            return attachPlans(products).map((product) => ({
                id: product.plan,
                price: product.displayPrice,
                trial: getTrialPeriod(product),
            }))
        },
        purchase: async (plan) => {
            const result = await storeKit.purchaseProduct(getProductId(plan))
            // The user may have been charged, so a failed signature check is not a refusal.
            if (result.status === 'unverified') {
                return getEntitlement()
            }
            if (result.status !== 'success') {
                throw new BillingError(
                    ERROR_CODES[result.status] ?? 'refused',
                    `Purchase of plan ${plan} ended with status ${result.status}`,
                )
            }
            // StoreKit can return the expired transaction of an earlier billing period.
            const purchased = mapTransactions([result.transaction])
            return purchased.active ? purchased : getEntitlement()
        },
        restore: async () => {
            await storeKit.syncPurchases()
            return getEntitlement()
        },
    }
}
