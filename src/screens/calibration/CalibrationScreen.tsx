import { useLocalSearchParams, useRouter } from 'expo-router'
import { useEffect, useEffectEvent, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { NoMagnetometerMessage } from '../../components/NoMagnetometerMessage'
import { Screen } from '../../components/Screen'
import { useHasMagnetometer } from '../../hooks/useHasMagnetometer'
import { useNavigateBack } from '../../hooks/useNavigateBack'
import { CalibrationErrorScreen } from './CalibrationErrorScreen'
import { CalibrationGuide } from './CalibrationGuide'
import { useCalibration } from './useCalibration'

/** The time for which the result is shown before scanning resumes. */
const RETURN_DELAY_MS = 1500
/** Cancel replaces Start, and must not receive the second tap of a double tap. */
const DOUBLE_TAP_MS = 300

export function CalibrationScreen(): ReactNode {
    const { t } = useTranslation()
    const router = useRouter()
    const navigateBack = useNavigateBack()
    const hasMagnetometer = useHasMagnetometer()
    const { step, error, startCalibration, ...progress } = useCalibration()

    const { origin } = useLocalSearchParams<{ origin?: string }>()

    function resumeScanning(): void {
        if (origin === 'notice') {
            navigateBack()
        } else {
            router.dismissTo('/')
        }
    }
    const onReturnDelayEnd = useEffectEvent(resumeScanning)

    useEffect(() => {
        if (step !== 'done') {
            return
        }
        const timer = setTimeout(() => {
            onReturnDelayEnd()
        }, RETURN_DELAY_MS)
        return () => {
            clearTimeout(timer)
        }
    }, [step])

    if (!hasMagnetometer) {
        return (
            <Screen title={t('calibration.title')}>
                <NoMagnetometerMessage />
            </Screen>
        )
    }
    if (error) {
        return (
            <CalibrationErrorScreen
                error={error}
                onRetry={() => void startCalibration()}
            />
        )
    }

    const footer = {
        ready: (
            <ActionButton
                label={t('calibration.start')}
                onPress={() => void startCalibration()}
            />
        ),
        running: (
            <ActionButton
                variant="tonal"
                label={t('common.cancel')}
                isDisabled={progress.elapsedMs < DOUBLE_TAP_MS}
                onPress={navigateBack}
            />
        ),
        done: (
            <ActionButton
                label={t('calibration.startScanning')}
                onPress={resumeScanning}
            />
        ),
    }[step]

    return (
        <Screen
            isScrollable
            title={t('calibration.title')}
            footer={footer}
            contentStyle={styles.content}
        >
            <CalibrationGuide step={step} {...progress} />
        </Screen>
    )
}

const styles = StyleSheet.create({
    content: { justifyContent: 'center' },
})
