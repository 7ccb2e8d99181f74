import type { Entitlement, PlanId } from '../domain/entitlement'
import type { Unsubscribe } from './unsubscribe'

export interface TrialPeriod {
    unit: 'days' | 'months'
    count: number
}

export interface Plan {
    id: PlanId
    /** The recurring price, formatted by the store in the user's currency. */
    price: string
    /** Null unless the plan has a free trial for which the user is eligible. */
    trial: TrialPeriod | null
}

/**
 * `pending`: the payment awaits approval, and its result arrives through `subscribe`.
 * `suspended`: the account has a subscription that is paused or whose renewal payment failed.
 */
export type BillingErrorCode =
    'unreachable' | 'refused' | 'cancelled' | 'pending' | 'suspended'

export class BillingError extends Error {
    readonly code: BillingErrorCode

    constructor(code: BillingErrorCode, message: string) {
        super(message)
        this.name = 'BillingError'
        this.code = code
    }
}

/** Classifies a rejection of a `Billing` method. Any error but a `BillingError` is `unreachable`. */
export function getBillingErrorCode(error: unknown): BillingErrorCode {
    return error instanceof BillingError ? error.code : 'unreachable'
}

/** Subscriptions in the device's app store. A method resolves only if the store has answered. */
export interface Billing {
    /** Returns at least one plan, in the order of `PLAN_IDS`. */
    getPlans(): Promise<Plan[]>
    purchase(plan: PlanId): Promise<Entitlement>
    /** May show the store's sign-in sheet, so call it only at the user's request. */
    restore(): Promise<Entitlement>
    getEntitlement(): Promise<Entitlement>
    /** Reports changes that no call returns: renewals, refunds and approved pending payments. */
    subscribe(listener: (entitlement: Entitlement) => void): Unsubscribe
    /** The store page on which the user changes or cancels the subscription. */
    readonly managementUrl: string
}
