import { useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { usePremiumGate } from '../context/PremiumProvider'
import { ActionButton } from './ActionButton'
import { Screen } from './Screen'
import { StatusMessage } from './StatusMessage'

interface Props {
    readonly children: ReactNode
}

/**
 * Applies the gate to a premium screen that a link opens. It checks only on entry, so that an
 * expiry never unmounts a form; the screen passes its own actions through the gate.
 */
export function PremiumRoute({ children }: Props): ReactNode {
    const { t } = useTranslation()
    const { isPremium, runPremiumAction } = usePremiumGate()
    const [isUnlocked, setIsUnlocked] = useState(isPremium)
    const isFocused = useIsFocused()

    // A pending payment can complete after the Paywall has closed and discarded its action.
    if (isPremium && isFocused && !isUnlocked) {
        setIsUnlocked(true)
    }

    function requestAccess(): void {
        runPremiumAction(() => {
            setIsUnlocked(true)
        })
    }

    const requestAccessOnEntry = useEffectEvent(requestAccess)
    useEffect(() => {
        if (!isUnlocked) {
            requestAccessOnEntry()
        }
    }, [isUnlocked])

    if (isUnlocked) {
        return <>{children}</>
    }

    return (
        <Screen>
            <StatusMessage
                icon="lock-outline"
                title={t('premium.locked.title')}
                description={t('premium.locked.description')}
            >
                <ActionButton
                    label={t('premium.locked.action')}
                    onPress={requestAccess}
                />
            </StatusMessage>
        </Screen>
    )
}
