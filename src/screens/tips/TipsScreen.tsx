import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { FeatureRow } from '../../components/FeatureRow'
import { Screen } from '../../components/Screen'
import { SecondaryText } from '../../components/SecondaryText'
import {
    LoadIllustration,
    MagneticCaseIllustration,
    ZigzagIllustration,
} from './TipIllustrations'

const TIPS = [
    { key: 'magneticCase', TipIllustration: MagneticCaseIllustration },
    { key: 'zigzag', TipIllustration: ZigzagIllustration },
    { key: 'load', TipIllustration: LoadIllustration },
] as const

const SOUNDS = [
    { key: 'beep', icon: 'radar', tone: 'primary' },
    { key: 'warning', icon: 'flash', tone: 'error' },
    { key: 'fault', icon: 'access-point-off', tone: 'error' },
] as const

export function TipsScreen(): ReactNode {
    const { t } = useTranslation()
    return (
        <Screen isScrollable title={t('tips.title')}>
            {TIPS.map(({ key, TipIllustration }) => (
                <View key={key} style={styles.tip}>
                    <TipIllustration />
                    <Text
                        role="heading"
                        variant="titleMedium"
                        style={styles.title}
                    >
                        {t(`tips.${key}.title`)}
                    </Text>
                    <SecondaryText>
                        {t(`tips.${key}.description`)}
                    </SecondaryText>
                </View>
            ))}
            <Text role="heading" variant="titleLarge">
                {t('tips.sounds.title')}
            </Text>
            {SOUNDS.map(({ key, icon, tone }) => (
                <FeatureRow
                    key={key}
                    icon={icon}
                    tone={tone}
                    title={t(`tips.sounds.${key}.title`)}
                    description={t(`tips.sounds.${key}.description`)}
                />
            ))}
        </Screen>
    )
}

const styles = StyleSheet.create({
    tip: { gap: 4, paddingBottom: 8 },
    title: { marginTop: 8 },
})
