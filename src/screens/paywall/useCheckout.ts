import { useState } from 'react'
import { useServices } from '../../context/ServicesContext'
import type { Entitlement, PlanId } from '../../domain/entitlement'
import { useExclusiveAction } from '../../hooks/useExclusiveAction'
import {
    getBillingErrorCode,
    type BillingErrorCode,
} from '../../services/billing'
import { purchasePlan, restorePurchases } from '../../store/entitlementThunks'
import { useAppDispatch } from '../../store/hooks'
import { waitForStore } from './waitForStore'

/** The message for an operation that succeeds without an active entitlement. */
const INACTIVE_MESSAGES = {
    purchase: 'notActivated',
    restore: 'nothingToRestore',
} as const

type Operation = keyof typeof INACTIVE_MESSAGES
export type MessageKey =
    BillingErrorCode | (typeof INACTIVE_MESSAGES)[Operation]

export interface Checkout {
    runningOperation: Operation | null
    /** Why the last operation granted no premium. */
    messageKey: MessageKey | null
    startPurchase: (plan: PlanId) => void
    startRestore: () => void
}

/** Runs one purchase or restore at a time. A response after the timeout is still applied. */
export function useCheckout(): Checkout {
    const { appState } = useServices()
    const dispatch = useAppDispatch()
    const { isRunning, runExclusively } = useExclusiveAction()
    const [lastOperation, setLastOperation] = useState<Operation | null>(null)
    const [messageKey, setMessageKey] = useState<MessageKey | null>(null)

    function runOperation(
        operation: Operation,
        sendRequest: () => Promise<Entitlement>,
    ): void {
        runExclusively(async () => {
            setLastOperation(operation)
            setMessageKey(null)
            const request = sendRequest()
                .then(({ active }) =>
                    active ? null : INACTIVE_MESSAGES[operation],
                )
                .catch(getBillingErrorCode)
                .then(setMessageKey)
            const hasSettled = await waitForStore(request, appState)
            if (!hasSettled) {
                setMessageKey('unreachable')
            }
        })
    }

    return {
        runningOperation: isRunning ? lastOperation : null,
        messageKey,
        startPurchase: (plan) => {
            runOperation('purchase', () => dispatch(purchasePlan(plan)))
        },
        startRestore: () => {
            runOperation('restore', () => dispatch(restorePurchases()))
        },
    }
}
