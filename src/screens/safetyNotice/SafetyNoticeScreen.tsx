import { useRouter } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Text } from 'react-native-paper'
import { ActionButton } from '../../components/ActionButton'
import { FeatureRow } from '../../components/FeatureRow'
import { Screen } from '../../components/Screen'
import { SecondaryText } from '../../components/SecondaryText'
import { useNavigateBack } from '../../hooks/useNavigateBack'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { updateSettings } from '../../store/settingsSlice'
import { ScanIllustration } from './ScanIllustration'

/** Below this window height the illustration would push the last warning out of view. */
const MIN_HEIGHT_WITH_ILLUSTRATION = 760

const LIMITATIONS = [
    { key: 'metal', icon: 'magnet', tone: 'primary' },
    { key: 'pipes', icon: 'pipe', tone: 'primary' },
    { key: 'wires', icon: 'flash', tone: 'primary' },
    { key: 'certification', icon: 'alert-outline', tone: 'error' },
] as const

export function SafetyNoticeScreen(): ReactNode {
    const { t } = useTranslation()
    const router = useRouter()
    const navigateBack = useNavigateBack()
    const dispatch = useAppDispatch()
    const { height, fontScale } = useWindowDimensions()
    const isAcknowledged = useAppSelector(
        (state) => state.settings.safetyAcknowledged,
    )
    // The initial value keeps the layout unchanged during the exit transition.
    const [isFirstLaunch] = useState(!isAcknowledged)

    function acknowledgeNotice(): void {
        // A second tap during the exit transition would stack both screens again.
        if (isAcknowledged) {
            return
        }
        dispatch(updateSettings({ safetyAcknowledged: true }))
        router.replace('/')
        router.push('/calibration')
    }

    return (
        <Screen
            isScrollable
            title={t('safety.title')}
            header={isFirstLaunch ? null : undefined}
            contentStyle={styles.content}
            footer={
                <ActionButton
                    label={t('safety.acknowledge')}
                    onPress={isFirstLaunch ? acknowledgeNotice : navigateBack}
                    style={styles.button}
                />
            }
        >
            {height / fontScale >= MIN_HEIGHT_WITH_ILLUSTRATION && (
                <ScanIllustration />
            )}
            <View style={styles.introduction}>
                <Text role="heading" variant="headlineMedium">
                    {t('safety.heading')}
                </Text>
                <SecondaryText>{t('safety.introduction')}</SecondaryText>
            </View>
            {LIMITATIONS.map(({ key, icon, tone }) => (
                <FeatureRow
                    key={key}
                    icon={icon}
                    tone={tone}
                    title={t(`safety.${key}.title`)}
                    description={t(`safety.${key}.description`)}
                />
            ))}
        </Screen>
    )
}

const styles = StyleSheet.create({
    content: { gap: 18, paddingHorizontal: 24, paddingTop: 16 },
    introduction: { gap: 4 },
    button: { marginHorizontal: 8 },
})
