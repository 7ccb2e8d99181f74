import { add } from 'date-fns/add'
import {
    addBillingPeriod,
    createFreeEntitlement,
    type Entitlement,
    type PlanId,
} from '../../../domain/entitlement'
import { BillingError } from '../../billing'
import { getNativeErrorCode } from '../nativeError'
import { selectOffer, type PlayOffer, type PlayProduct } from './playOffers'
import {
    attachPlans,
    getProductId,
    PRODUCT_IDS,
    type StoreAdapter,
    type StoreEvents,
} from './storeAdapter'

export interface PlayPurchase {
    productId: string
    purchaseToken: string
    purchaseState: number
    isAcknowledged: boolean
    isSuspended: boolean
}

/** The interface of StoreBillingModule.kt in modules/store-billing/android. */
export interface PlayModule extends StoreEvents {
    getProducts: (productIds: string[]) => Promise<PlayProduct[]>
    purchaseProduct: (
        productId: string,
        offerToken: string,
    ) => Promise<PlayPurchase[]>
    getPurchases: () => Promise<PlayPurchase[]>
    acknowledgePurchase: (purchaseToken: string) => Promise<void>
}

/** Values of `Purchase.PurchaseState`. */
const PurchaseState = { PURCHASED: 1, PENDING: 2 }

/** Values of `BillingResponseCode`, which the native module rejects with as strings. */
const ResponseCode = {
    FEATURE_NOT_SUPPORTED: '-2',
    USER_CANCELED: '1',
    BILLING_UNAVAILABLE: '3',
    ITEM_UNAVAILABLE: '4',
    DEVELOPER_ERROR: '5',
    ITEM_ALREADY_OWNED: '7',
}

const ERROR_CODES: StoreAdapter['errorCodes'] = {
    [ResponseCode.USER_CANCELED]: 'cancelled',
    [ResponseCode.FEATURE_NOT_SUPPORTED]: 'refused',
    [ResponseCode.BILLING_UNAVAILABLE]: 'refused',
    [ResponseCode.ITEM_UNAVAILABLE]: 'refused',
    [ResponseCode.DEVELOPER_ERROR]: 'refused',
}

function isPaid({ purchaseState, isSuspended }: PlayPurchase): boolean {
    return purchaseState === PurchaseState.PURCHASED && !isSuspended
}

/** Throws for a purchase that grants no premium now, but that Play can still bill. */
function assertNoUnpaidPurchase(purchases: PlayPurchase[]): void {
    for (const { productId, purchaseState, isSuspended } of purchases) {
        if (purchaseState === PurchaseState.PENDING) {
            throw new BillingError('pending', `${productId} is pending`)
        }
        if (isSuspended) {
            throw new BillingError('suspended', `${productId} is suspended`)
        }
    }
}

/** Play's client reports no expiry, so a paid purchase is trusted for one billing period from now. */
function mapPurchases(purchases: PlayPurchase[]): Entitlement {
    const nowMs = Date.now()
    const plan = attachPlans(purchases).find(isPaid)?.plan ?? null
    return {
        ...createFreeEntitlement(nowMs),
        active: plan !== null,
        plan,
        expiresAt: plan && addBillingPeriod(nowMs, plan),
        isExpiryEstimated: true,
    }
}

/** A purchase does not say whether it is a trial, so the trial comes from the offer that was bought. */
function applyTrial(
    entitlement: Entitlement,
    { trial }: PlayOffer,
): Entitlement {
    if (!entitlement.active || !trial) {
        return entitlement
    }
    const trialEnd = add(entitlement.lastCheckedAt, {
        [trial.unit]: trial.count,
    })
    return { ...entitlement, inTrial: true, expiresAt: trialEnd.toISOString() }
}

export function createPlayAdapter(play: PlayModule): StoreAdapter {
    /**
     * Maps `purchases` and acknowledges the paid ones, which Play otherwise refunds after 3 days.
     * A failed acknowledgement does not withhold premium; the next query repeats it.
     */
    function processPurchases(purchases: PlayPurchase[]): Entitlement {
        void Promise.allSettled(
            purchases
                .filter((item) => isPaid(item) && !item.isAcknowledged)
                .map((item) => play.acknowledgePurchase(item.purchaseToken)),
        )
        return mapPurchases(purchases)
    }

    async function getEntitlement(): Promise<Entitlement> {
        return processPurchases(await play.getPurchases())
    }

    async function restoreEntitlement(): Promise<Entitlement> {
        const purchases = await play.getPurchases()
        const entitlement = processPurchases(purchases)
        if (!entitlement.active) {
            assertNoUnpaidPurchase(purchases)
        }
        return entitlement
    }

    async function launchPurchaseFlow(plan: PlanId): Promise<Entitlement> {
        const productId = getProductId(plan)
        const products = await play.getProducts([productId])
        const offer = products.map(selectOffer).at(0)
        if (!offer) {
            throw new BillingError('refused', `${productId} has no offer`)
        }
        const purchases = await play.purchaseProduct(
            productId,
            offer.offerToken,
        )
        assertNoUnpaidPurchase(purchases)
        return applyTrial(processPurchases(purchases), offer)
    }

    return {
        events: play,
        errorCodes: ERROR_CODES,
        getEntitlement,
        restore: restoreEntitlement,
        getPlans: async () => {
            const products = await play.getProducts(PRODUCT_IDS)
            return attachPlans(products).flatMap((product) => {
                const offer = selectOffer(product)
                if (!offer) {
                    return []
                }
                return [
                    {
                        id: product.plan,
                        price: offer.price,
                        trial: offer.trial,
                    },
                ]
            })
        },
        purchase: async (plan) => {
            // The plans are separate products, so Play would bill a second one beside the first.
            const owned = await restoreEntitlement()
            if (owned.active) {
                return owned
            }

            try {
                return await launchPurchaseFlow(plan)
            } catch (error) {
                if (
                    getNativeErrorCode(error) ===
                    ResponseCode.ITEM_ALREADY_OWNED
                ) {
                    return getEntitlement()
                }
                throw error
            }
        },
    }
}
