import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Text } from 'react-native-paper'
import { ActionButton } from '../../components/ActionButton'
import { InlineMessage } from '../../components/InlineMessage'
import { Screen } from '../../components/Screen'
import { SecondaryText } from '../../components/SecondaryText'
import type { PlanId } from '../../domain/entitlement'
import { useHasMagnetometer } from '../../hooks/useHasMagnetometer'
import { FeatureList } from './FeatureList'
import { PaywallFooter } from './PaywallFooter'
import { PlanOption } from './PlanOption'
import { PlansStatus } from './PlansStatus'
import { useCheckout } from './useCheckout'
import { usePlans } from './usePlans'

/** The window height that fits the feature descriptions and all plans. */
const FULL_LAYOUT_MIN_HEIGHT = 780

export function PremiumOffer(): ReactNode {
    const { t } = useTranslation()
    const { height, fontScale } = useWindowDimensions()
    const hasMagnetometer = useHasMagnetometer()
    const { plans, isLoading, reloadPlans } = usePlans()
    const checkout = useCheckout()
    const [selectedPlanId, setSelectedPlanId] = useState<PlanId | null>(null)

    const selectedPlan =
        plans.find(({ id }) => id === selectedPlanId) ?? plans.at(0)
    const isCompact = height / fontScale < FULL_LAYOUT_MIN_HEIGHT

    return (
        <Screen
            isScrollable
            navigation="close"
            contentStyle={styles.content}
            actions={
                <ActionButton
                    variant="text"
                    label={t('premium.restore')}
                    isBusy={checkout.runningOperation === 'restore'}
                    isDisabled={checkout.runningOperation === 'purchase'}
                    onPress={checkout.startRestore}
                />
            }
            footer={
                <PaywallFooter
                    plan={selectedPlan}
                    isLoading={isLoading}
                    checkout={checkout}
                    onRetry={reloadPlans}
                />
            }
        >
            <View style={styles.heading}>
                <Text role="heading" variant="headlineMedium">
                    {t('premium.title')}
                </Text>
                <SecondaryText>{t('premium.subtitle')}</SecondaryText>
            </View>
            {!hasMagnetometer && (
                <InlineMessage
                    icon="compass-off-outline"
                    text={t('premium.noMagnetometer')}
                />
            )}
            <FeatureList isCompact={isCompact} />
            {selectedPlan ? (
                <View
                    role="radiogroup"
                    aria-label={t('premium.planGroup')}
                    style={styles.plans}
                >
                    {plans.map((plan) => (
                        <PlanOption
                            key={plan.id}
                            plan={plan}
                            isSelected={plan === selectedPlan}
                            isDisabled={checkout.runningOperation !== null}
                            onSelect={() => {
                                setSelectedPlanId(plan.id)
                            }}
                        />
                    ))}
                </View>
            ) : (
                <PlansStatus isLoading={isLoading} />
            )}
        </Screen>
    )
}

const styles = StyleSheet.create({
    content: { paddingBottom: 8 },
    heading: { gap: 4 },
    plans: { gap: 8 },
})
