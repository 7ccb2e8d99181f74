import { useRouter } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple } from 'react-native-paper'
import { useServices } from '../../context/ServicesContext'
import { useOpenUrl } from '../../hooks/useOpenUrl'
import { useSubscriptionSummary } from '../../hooks/useSubscriptionSummary'
import { useIsPremium } from '../../store/entitlementHooks'
import { useAppTheme } from '../../theme/theme'

/** Shows the subscription status. Opens the store's management page with premium, or else the Paywall. */
export function SubscriptionCard(): ReactNode {
    const { t } = useTranslation()
    const { primaryContainer: backgroundColor, onPrimaryContainer: color } =
        useAppTheme().colors
    const { billing } = useServices()
    const router = useRouter()
    const openUrl = useOpenUrl()
    const isPremium = useIsPremium()
    const { title, description } = useSubscriptionSummary()

    function openSubscriptionPage(): void {
        if (isPremium) {
            openUrl(billing.managementUrl)
        } else {
            router.navigate('/paywall')
        }
    }

    return (
        <TouchableRipple
            borderless
            role={isPremium ? 'link' : 'button'}
            onPress={openSubscriptionPage}
            style={[styles.card, { backgroundColor }]}
        >
            <View style={styles.row}>
                <Icon source="star-four-points" size={24} color={color} />
                <View style={styles.text}>
                    <Text variant="titleMedium" style={{ color }}>
                        {title}
                    </Text>
                    <Text variant="bodyMedium" style={{ color }}>
                        {description}
                    </Text>
                </View>
                {isPremium ? (
                    <Text
                        variant="labelLarge"
                        maxFontSizeMultiplier={1.2}
                        style={{ color }}
                    >
                        {t('premium.manage')}
                    </Text>
                ) : (
                    <Icon source="chevron-right" size={24} color={color} />
                )}
            </View>
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    card: { borderRadius: 16, paddingHorizontal: 16, paddingVertical: 12 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    text: { flex: 1 },
})
