import { useRouter } from 'expo-router'
import type { TFunction } from 'i18next'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { SecondaryText } from '../../components/SecondaryText'
import type { Plan } from '../../services/billing'
import { CheckoutMessage } from './CheckoutMessage'
import { formatTrialPeriod } from './formatTrialPeriod'
import type { Checkout } from './useCheckout'

interface Props {
    /** The selected plan; undefined until the plans have loaded. */
    readonly plan: Plan | undefined
    readonly isLoading: boolean
    readonly checkout: Checkout
    readonly onRetry: () => void
}

function formatRenewalTerms(plan: Plan, t: TFunction): string {
    const price = t(`premium.plans.${plan.id}.price`, { price: plan.price })
    return plan.trial
        ? t('premium.trialTerms', {
              price,
              duration: formatTrialPeriod(plan.trial, t),
          })
        : t('premium.renewalTerms', { price })
}

/** The main button with its result, and the terms and links that both stores require beside it. */
export function PaywallFooter({
    plan,
    isLoading,
    checkout,
    onRetry,
}: Props): ReactNode {
    const { t } = useTranslation()
    const router = useRouter()
    const { messageKey, runningOperation, startPurchase } = checkout

    return (
        <>
            {messageKey && <CheckoutMessage messageKey={messageKey} />}
            {plan ? (
                <ActionButton
                    label={t(
                        plan.trial ? 'premium.startTrial' : 'premium.subscribe',
                    )}
                    isBusy={runningOperation === 'purchase'}
                    isDisabled={runningOperation === 'restore'}
                    onPress={() => {
                        startPurchase(plan.id)
                    }}
                />
            ) : (
                <ActionButton
                    label={t(isLoading ? 'common.loading' : 'common.retry')}
                    isDisabled={isLoading}
                    onPress={onRetry}
                />
            )}
            <SecondaryText
                isCentered
                variant="bodySmall"
                maxFontSizeMultiplier={1.5}
                style={styles.terms}
            >
                {plan && formatRenewalTerms(plan, t)}
            </SecondaryText>
            <View style={styles.links}>
                <ActionButton
                    variant="text"
                    label={t('premium.termsLink')}
                    onPress={() => {
                        router.navigate('/terms')
                    }}
                />
                <ActionButton
                    variant="text"
                    label={t('premium.privacyLink')}
                    onPress={() => {
                        router.navigate('/privacy')
                    }}
                />
            </View>
        </>
    )
}

const styles = StyleSheet.create({
    // Two lines are reserved, so that the button does not move when the plans arrive.
    terms: { minHeight: 32 },
    links: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        marginVertical: -12,
    },
})
