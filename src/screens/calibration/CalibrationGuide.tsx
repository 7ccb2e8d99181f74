import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Text } from 'react-native-paper'
import { FigureRow } from '../../components/FigureRow'
import { IconCircle } from '../../components/IconCircle'
import { Panel } from '../../components/Panel'
import { SecondaryText } from '../../components/SecondaryText'
import {
    CALIBRATION_DURATION_MS,
    MAX_NOISE_STD_UT,
} from '../../domain/signal/calibration'
import type { Band } from '../../domain/signal/strength'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { useFormatters } from '../../hooks/useFormatters'
import { useAppTheme } from '../../theme/theme'
import { TABULAR_FIGURES } from '../../theme/typography'
import { CalibrationRing } from './CalibrationRing'
import type { CalibrationProgress } from './calibrationRun'
import type { CalibrationStep } from './useCalibration'

function getInterferenceBand(noiseStd: number): Band {
    if (noiseStd > MAX_NOISE_STD_UT) {
        return 'strong'
    }
    return noiseStd > MAX_NOISE_STD_UT / 2 ? 'medium' : 'low'
}

interface Props extends Readonly<CalibrationProgress> {
    readonly step: CalibrationStep
}

export function CalibrationGuide({
    step,
    elapsedMs,
    fieldUt,
    noiseStd,
}: Props): ReactNode {
    const { t } = useTranslation()
    const { colors, signalText } = useAppTheme()
    const { formatMicrotesla } = useFormatters()
    const size = Math.min(280, useWindowDimensions().height / 3)
    const progress = elapsedMs / CALIBRATION_DURATION_MS
    const seconds = Math.ceil((CALIBRATION_DURATION_MS - elapsedMs) / 1000)
    const band = noiseStd === null ? null : getInterferenceBand(noiseStd)
    const title = t(`calibration.${step}.title`)
    useAnnouncement(title)

    return (
        <>
            <View
                accessible
                role="progressbar"
                aria-label={t('calibration.progress')}
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={Math.round(100 * progress)}
                style={styles.illustration}
            >
                {step === 'done' ? (
                    <View
                        style={[
                            styles.closedRing,
                            {
                                width: size,
                                height: size,
                                borderColor: colors.primary,
                            },
                        ]}
                    >
                        <IconCircle icon="check" size={size * 0.6} />
                    </View>
                ) : (
                    <CalibrationRing size={size} progress={progress}>
                        <Text
                            variant="headlineLarge"
                            allowFontScaling={false}
                            style={TABULAR_FIGURES}
                        >
                            {t('calibration.seconds', { seconds })}
                        </Text>
                    </CalibrationRing>
                )}
            </View>
            <View style={styles.texts}>
                <Text
                    role="heading"
                    variant="headlineMedium"
                    style={styles.title}
                >
                    {title}
                </Text>
                <SecondaryText isCentered variant="bodyLarge">
                    {t(`calibration.${step}.description`)}
                </SecondaryText>
            </View>
            <Panel>
                <FigureRow
                    figures={[
                        {
                            label: t('scan.field'),
                            value:
                                fieldUt === null
                                    ? '–'
                                    : formatMicrotesla(fieldUt),
                        },
                        {
                            label: t('calibration.interference'),
                            value: band
                                ? t(`calibration.interferenceLevels.${band}`)
                                : '–',
                            color: band ? signalText[band] : undefined,
                        },
                    ]}
                />
            </Panel>
        </>
    )
}

const styles = StyleSheet.create({
    illustration: { alignSelf: 'center', marginVertical: 8 },
    closedRing: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: '50%',
        borderWidth: 12,
    },
    // Fits three lines of description, so that the ring stays in place from step to step.
    texts: { minHeight: 114, gap: 8 },
    title: { textAlign: 'center' },
})
