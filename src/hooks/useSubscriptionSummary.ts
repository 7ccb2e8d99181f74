import { useTranslation } from 'react-i18next'
import { useSubscriptionStatus } from '../store/entitlementHooks'
import { useAppSelector } from '../store/hooks'
import { useFormatters } from './useFormatters'

interface SubscriptionSummary {
    title: string
    description: string
}

/** Returns the texts that describe the user's plan and how long it runs. */
export function useSubscriptionSummary(): SubscriptionSummary {
    const { t } = useTranslation()
    const { formatDate } = useFormatters()
    const status = useSubscriptionStatus()
    const { plan, expiresAt, isExpiryEstimated } = useAppSelector(
        (state) => state.entitlement,
    )

    if (status === 'lapsed') {
        return {
            title: t('premium.status.lapsedTitle'),
            description: t('premium.status.lapsedDescription'),
        }
    }
    if (plan === null || expiresAt === null) {
        return {
            title: t('premium.status.freeTitle'),
            description: t('premium.status.freeDescription'),
        }
    }

    const title = t(`premium.plans.${plan}.title`)
    const date = formatDate(expiresAt)
    if (status === 'trial') {
        return { title, description: t('premium.status.trialUntil', { date }) }
    }
    return {
        title,
        description: isExpiryEstimated
            ? t('premium.status.active')
            : t('premium.status.activeUntil', { date }),
    }
}
