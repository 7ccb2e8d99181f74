import { addDays } from 'date-fns/addDays'
import {
    addBillingPeriod,
    createFreeEntitlement,
    type Entitlement,
    type PlanId,
    type SubscriptionStatus,
} from '../src/domain/entitlement'
import { BillingError, type Billing, type Plan } from '../src/services/billing'
import { createControl, type Control } from './control'

const TRIAL_DAY_COUNT = 7

const STORE_RESPONSES = [
    'ok',
    'unreachable',
    'refused',
    'cancelled',
    'pending',
    'suspended',
    'slow',
    'successAfterTimeout',
] as const

type StoreResponse = (typeof STORE_RESPONSES)[number]

const RESPONSE_DELAYS_MS: Partial<Record<StoreResponse, number>> = {
    slow: 5000,
    successAfterTimeout: 20_000,
}

interface FakeBilling extends Billing {
    controls: {
        /** What the store account holds. Setting it to `active` also approves a pending payment. */
        subscription: Control<SubscriptionStatus>
        storeResponse: Control<StoreResponse>
    }
}

function createPlans(isTrialEligible: boolean): Plan[] {
    const trial = { unit: 'days', count: TRIAL_DAY_COUNT } as const
    return [
        {
            id: 'yearly',
            price: '$19.99',
            trial: isTrialEligible ? trial : null,
        },
        { id: 'monthly', price: '$4.99', trial: null },
        { id: 'weekly', price: '$1.99', trial: null },
    ]
}

/** Dates are relative to the time of the call, as if the subscription had just renewed. */
function createEntitlement(
    status: SubscriptionStatus,
    plan: PlanId,
): Entitlement {
    const nowMs = Date.now()
    if (status === 'free') {
        return createFreeEntitlement(nowMs)
    }

    const expiryByStatus = {
        active: addBillingPeriod(nowMs, plan),
        trial: addDays(nowMs, TRIAL_DAY_COUNT).toISOString(),
        lapsed: addDays(nowMs, -1).toISOString(),
    }
    return {
        ...createFreeEntitlement(nowMs),
        active: status !== 'lapsed',
        plan,
        expiresAt: expiryByStatus[status],
        inTrial: status === 'trial',
    }
}

/** Creates an in-memory app store. Only an account that has never subscribed gets the trial. */
export function createFakeBilling(): FakeBilling {
    const subscription = createControl<SubscriptionStatus>([
        'free',
        'active',
        'trial',
        'lapsed',
    ])
    const storeResponse = createControl(STORE_RESPONSES)
    let ownedPlan: PlanId = 'yearly'

    function readEntitlement(): Entitlement {
        return createEntitlement(subscription.getValue(), ownedPlan)
    }

    /** Applies the delay of `storeResponse`, and rejects if it is one of `errorCodes`. */
    async function simulateRequest(
        ...errorCodes: BillingError['code'][]
    ): Promise<void> {
        const response = storeResponse.getValue()
        const delayMs = RESPONSE_DELAYS_MS[response]
        if (delayMs) {
            await new Promise((resolve) => setTimeout(resolve, delayMs))
        }
        const errorCode = errorCodes.find((code) => code === response)
        if (errorCode) {
            throw new BillingError(errorCode, `storeResponse is ${response}`)
        }
    }

    return {
        controls: { subscription, storeResponse },
        managementUrl: 'https://store.example/subscriptions',
        getPlans: async () => {
            await simulateRequest('unreachable')
            return createPlans(subscription.getValue() === 'free')
        },
        purchase: async (plan) => {
            await simulateRequest(
                'unreachable',
                'refused',
                'cancelled',
                'pending',
                'suspended',
            )
            const hasTrial =
                plan === 'yearly' && subscription.getValue() === 'free'
            ownedPlan = plan
            subscription.setValue(hasTrial ? 'trial' : 'active')
            return readEntitlement()
        },
        restore: async () => {
            await simulateRequest('unreachable', 'refused', 'cancelled')
            return readEntitlement()
        },
        getEntitlement: async () => {
            await simulateRequest('unreachable')
            return readEntitlement()
        },
        subscribe: (listener) =>
            subscription.subscribe(() => {
                if (storeResponse.getValue() !== 'unreachable') {
                    listener(readEntitlement())
                }
            }),
    }
}
