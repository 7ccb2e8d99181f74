import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple } from 'react-native-paper'
import { SecondaryText } from '../../components/SecondaryText'
import type { Plan } from '../../services/billing'
import { useAppTheme } from '../../theme/theme'
import { formatTrialPeriod } from './formatTrialPeriod'

interface Props {
    readonly plan: Plan
    readonly isSelected: boolean
    readonly isDisabled: boolean
    readonly onSelect: () => void
}

export function PlanOption({
    plan,
    isSelected,
    isDisabled,
    onSelect,
}: Props): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const name = t(`premium.plans.${plan.id}.name`)
    const recurringPrice = t(`premium.plans.${plan.id}.price`, {
        price: plan.price,
    })
    const description = plan.trial
        ? t('premium.trialOffer', {
              duration: formatTrialPeriod(plan.trial, t),
          })
        : t(`premium.plans.${plan.id}.billing`)
    const stateStyle = isSelected
        ? [
              styles.selected,
              {
                  borderColor: colors.primary,
                  backgroundColor: colors.surfaceContainer,
              },
          ]
        : [
              styles.unselected,
              { borderColor: colors.outlineVariant },
              isDisabled && styles.disabled,
          ]

    return (
        <TouchableRipple
            borderless
            role="radio"
            aria-checked={isSelected}
            aria-label={`${name}, ${recurringPrice}, ${description}`}
            disabled={isDisabled}
            onPress={onSelect}
            style={[styles.card, stateStyle]}
        >
            <View style={styles.row}>
                <Icon
                    source={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                    size={24}
                    color={
                        isSelected ? colors.primary : colors.onSurfaceVariant
                    }
                />
                <View style={styles.text}>
                    <Text variant="titleMedium">{name}</Text>
                    <SecondaryText>{description}</SecondaryText>
                </View>
                <Text variant="titleMedium">{plan.price}</Text>
            </View>
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    card: { borderRadius: 16 },
    selected: { borderWidth: 2 },
    // The padding makes up for the thinner border, so that a selection moves nothing.
    unselected: { borderWidth: 1, padding: 1 },
    disabled: { opacity: 0.38 },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 16,
        paddingHorizontal: 14,
        paddingVertical: 8,
    },
    text: { flex: 1 },
})
