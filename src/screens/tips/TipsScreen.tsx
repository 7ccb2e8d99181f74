import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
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
        </Screen>
    )
}

const styles = StyleSheet.create({
    tip: { gap: 4, paddingBottom: 8 },
    title: { marginTop: 8 },
})
