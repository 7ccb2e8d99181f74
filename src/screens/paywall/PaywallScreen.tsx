import { useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useSettleDeferredActionOnUnmount } from '../../context/PremiumProvider'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useNavigateBack } from '../../hooks/useNavigateBack'
import { useIsPremium } from '../../store/entitlementHooks'
import { ActiveSubscription } from './ActiveSubscription'
import { PremiumOffer } from './PremiumOffer'

/** Closes when premium starts, whether by a purchase, a restore or a late store response. */
export function PaywallScreen(): ReactNode {
    const { t } = useTranslation()
    const showSnackbar = useSnackbar()
    const navigateBack = useNavigateBack()
    const isFocused = useIsFocused()
    const isPremium = useIsPremium()
    const [wasPremiumOnEntry] = useState(isPremium)
    const hasPremiumStarted = isPremium && !wasPremiumOnEntry

    useSettleDeferredActionOnUnmount()

    const closePaywall = useEffectEvent(() => {
        showSnackbar(t('premium.activated'))
        navigateBack()
    })

    useEffect(() => {
        // While Terms or Privacy covers the Paywall, going back would close that screen instead.
        if (hasPremiumStarted && isFocused) {
            closePaywall()
        }
    }, [hasPremiumStarted, isFocused])

    return isPremium && wasPremiumOnEntry ? (
        <ActiveSubscription />
    ) : (
        <PremiumOffer />
    )
}
