import { add } from 'date-fns/add'
import { z } from 'zod'

/** In the order in which the Paywall lists them. */
export const PLAN_IDS = ['yearly', 'monthly', 'weekly'] as const

export const entitlementSchema = z.object({
    active: z.boolean(),
    /** The current plan, or the last one if the subscription has lapsed. */
    plan: z.enum(PLAN_IDS).nullable(),
    expiresAt: z.iso.datetime().nullable(),
    inTrial: z.boolean(),
    lastCheckedAt: z.iso.datetime(),
    /**
     * True if the store reports only current ownership, as Google Play does.
     * `expiresAt` then limits offline use and is not a renewal date.
     */
    isExpiryEstimated: z.boolean(),
})

export type Entitlement = z.infer<typeof entitlementSchema>
export type PlanId = (typeof PLAN_IDS)[number]
export type SubscriptionStatus = 'free' | 'trial' | 'active' | 'lapsed'

const BILLING_PERIODS = {
    yearly: { years: 1 },
    monthly: { months: 1 },
    weekly: { weeks: 1 },
}

/** How far the clock may be behind `lastCheckedAt`, which allows for clock corrections. */
const CLOCK_TOLERANCE_MS = 24 * 60 * 60 * 1000

/** Returns the entitlement of a user who has never subscribed. */
export function createFreeEntitlement(checkedAtMs: number): Entitlement {
    return {
        active: false,
        plan: null,
        expiresAt: null,
        inTrial: false,
        lastCheckedAt: new Date(checkedAtMs).toISOString(),
        isExpiryEstimated: false,
    }
}

/** Returns `entitlement` without premium. It keeps its `plan`, so that it reads as lapsed. */
export function deactivateEntitlement(entitlement: Entitlement): Entitlement {
    return { ...entitlement, active: false, inTrial: false }
}

/** Returns the ISO time one billing period of `plan` after `startMs`. */
export function addBillingPeriod(startMs: number, plan: PlanId): string {
    return add(startMs, BILLING_PERIODS[plan]).toISOString()
}

/**
 * Returns true if `entitlement` is active and `nowMs` is between its `lastCheckedAt` and its
 * `expiresAt`. An earlier `nowMs` means that the clock has been set back.
 */
export function hasPremium(entitlement: Entitlement, nowMs: number): boolean {
    const { active, expiresAt, lastCheckedAt } = entitlement
    return (
        active &&
        expiresAt !== null &&
        nowMs < Date.parse(expiresAt) &&
        nowMs >= Date.parse(lastCheckedAt) - CLOCK_TOLERANCE_MS
    )
}

export function getSubscriptionStatus(
    entitlement: Entitlement,
    nowMs: number,
): SubscriptionStatus {
    if (hasPremium(entitlement, nowMs)) {
        return entitlement.inTrial ? 'trial' : 'active'
    }
    return entitlement.plan === null ? 'free' : 'lapsed'
}

/**
 * Returns the entitlement to cache after a store response. A store that reports only current
 * ownership omits a running trial and the plan that has lapsed, so those come from `cached`.
 */
export function mergeEntitlement(
    cached: Entitlement,
    received: Entitlement,
): Entitlement {
    if (!received.isExpiryEstimated) {
        return received
    }
    if (!received.active) {
        return { ...received, plan: cached.plan }
    }

    const checkedAtMs = Date.parse(received.lastCheckedAt)
    const isTrialRunning =
        cached.plan === received.plan &&
        getSubscriptionStatus(cached, checkedAtMs) === 'trial'
    return isTrialRunning
        ? { ...received, inTrial: true, expiresAt: cached.expiresAt }
        : received
}
