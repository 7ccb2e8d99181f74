import { useEffect, useState } from 'react'
import { useServices } from '../../context/ServicesContext'
import type { Plan } from '../../services/billing'
import { waitForStore } from './waitForStore'

interface PlansQuery {
    /** Empty while loading, and after a failure or a timeout. A late response still fills it. */
    plans: Plan[]
    isLoading: boolean
    reloadPlans: () => void
}

export function usePlans(): PlansQuery {
    const { appState, billing } = useServices()
    const [plans, setPlans] = useState<Plan[]>([])
    const [isLoading, setIsLoading] = useState(true)

    useEffect(() => {
        if (!isLoading) {
            return
        }
        const request = billing.getPlans().then(setPlans)
        void waitForStore(request, appState).then(() => {
            setIsLoading(false)
        })
    }, [appState, billing, isLoading])

    return {
        plans,
        isLoading,
        reloadPlans: () => {
            setIsLoading(true)
        },
    }
}
