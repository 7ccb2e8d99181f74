import type { Duration } from 'date-fns'
import { PLAN_IDS, type PlanId } from '../../../domain/entitlement'
import type { Billing, BillingErrorCode, TrialPeriod } from '../../billing'

export interface StoreEvents {
    addListener(
        eventName: 'onPurchasesChanged',
        listener: () => void,
    ): { remove(): void }
}

/** The rules of one app store on top of its native module. Native rejections pass through. */
export interface StoreAdapter extends Pick<
    Billing,
    'getPlans' | 'purchase' | 'restore' | 'getEntitlement'
> {
    events: StoreEvents
    /** Maps the `code` of a native rejection. A code that is not listed means `unreachable`. */
    errorCodes: Partial<Record<string, BillingErrorCode>>
}

/** Returns the product id of `plan`, which is the same in both stores. */
export function getProductId(plan: PlanId): string {
    return `wallgauss.premium.${plan}`
}

export const PRODUCT_IDS = PLAN_IDS.map(getProductId)

/** Adds `plan` to each of `items`, and drops those whose `productId` is not in `PRODUCT_IDS`. */
export function attachPlans<Item extends { productId: string }>(
    items: Item[],
): (Item & { plan: PlanId })[] {
    return items.flatMap((item) => {
        const plan = PLAN_IDS.find((id) => getProductId(id) === item.productId)
        return plan ? [{ ...item, plan }] : []
    })
}

/**
 * Converts a duration to months if it is a whole number of them, and to days otherwise.
 * A month then counts as 28 days, so that a trial is never overstated.
 */
export function createTrialPeriod({
    years = 0,
    months = 0,
    weeks = 0,
    days = 0,
}: Duration): TrialPeriod {
    const monthCount = 12 * years + months
    const dayCount = 7 * weeks + days
    return dayCount === 0
        ? { unit: 'months', count: monthCount }
        : { unit: 'days', count: 28 * monthCount + dayCount }
}
