import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Avatar, Text } from 'react-native-paper'
import { useAppTheme } from '../../theme/theme'
import { FONT_FAMILIES } from '../../theme/typography'

const STEPS = ['rest', 'move', 'drag'] as const

export function SensorSteps(): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()

    return (
        <>
            <Text
                role="heading"
                variant="headlineMedium"
                maxFontSizeMultiplier={1.3}
            >
                {t('pinpoint.sensorPosition.title')}
            </Text>
            {STEPS.map((step, index) => (
                <View key={step} accessible style={styles.step}>
                    <Avatar.Text
                        size={36}
                        label={String(index + 1)}
                        color={colors.onPrimaryContainer}
                        labelStyle={styles.number}
                        style={{ backgroundColor: colors.primaryContainer }}
                    />
                    <Text variant="titleMedium" style={styles.text}>
                        {t(`pinpoint.sensorPosition.steps.${step}`)}
                    </Text>
                </View>
            ))}
        </>
    )
}

const styles = StyleSheet.create({
    step: { flexDirection: 'row', alignItems: 'center', gap: 14 },
    number: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16 },
    text: { flex: 1 },
})
