import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'
import { OpenSettingsButton } from '../../components/OpenSettingsButton'
import { Screen } from '../../components/Screen'
import { SecondaryText } from '../../components/SecondaryText'
import { StatusMessage } from '../../components/StatusMessage'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { useAppSelector } from '../../store/hooks'
import type { CalibrationError } from './useCalibration'

const ERROR_ICONS: Record<CalibrationError, string> = {
    interference: 'magnet-on',
    tooFewSamples: 'access-point-off',
    permissionDenied: 'motion-sensor-off',
    aborted: 'timer-off-outline',
}

interface Props {
    readonly error: CalibrationError
    readonly onRetry: () => void
}

export function CalibrationErrorScreen({ error, onRetry }: Props): ReactNode {
    const { t } = useTranslation()
    const hasCalibration = useAppSelector(
        (state) => state.calibration.current !== null,
    )
    const isDenied = error === 'permissionDenied'
    const title = t(`calibration.errors.${error}.title`)
    useAnnouncement(title)

    const footer = (
        <>
            {hasCalibration && (
                <SecondaryText isCentered>
                    {t('calibration.previousKept')}
                </SecondaryText>
            )}
            {isDenied && <OpenSettingsButton />}
            <ActionButton
                variant={isDenied ? 'tonal' : 'filled'}
                label={t('common.retry')}
                onPress={onRetry}
            />
        </>
    )

    return (
        <Screen title={t('calibration.title')} footer={footer}>
            <StatusMessage
                tone="error"
                icon={ERROR_ICONS[error]}
                title={title}
                description={t(`calibration.errors.${error}.description`)}
            />
        </Screen>
    )
}
