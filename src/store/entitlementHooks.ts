import { useSyncExternalStore } from 'react'
import {
    getSubscriptionStatus,
    type SubscriptionStatus,
} from '../domain/entitlement'
import type { Unsubscribe } from '../services/unsubscribe'
import { useAppSelector } from './hooks'

const CLOCK_POLL_INTERVAL_MS = 5000

function subscribeToClock(listener: () => void): Unsubscribe {
    const timer = setInterval(listener, CLOCK_POLL_INTERVAL_MS)
    return () => {
        clearInterval(timer)
    }
}

/** Returns the status of the cached entitlement, and renders again when it expires. */
export function useSubscriptionStatus(): SubscriptionStatus {
    const entitlement = useAppSelector((state) => state.entitlement)
    return useSyncExternalStore(subscribeToClock, () =>
        getSubscriptionStatus(entitlement, Date.now()),
    )
}

export function useIsPremium(): boolean {
    const status = useSubscriptionStatus()
    return status === 'active' || status === 'trial'
}
