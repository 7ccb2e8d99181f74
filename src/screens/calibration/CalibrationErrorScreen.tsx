import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'
import { Screen } from '../../components/Screen'
import { SecondaryText } from '../../components/SecondaryText'
import { StatusMessage } from '../../components/StatusMessage'
import { useServices } from '../../context/ServicesContext'
import { useSnackbar } from '../../context/SnackbarProvider'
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
    const { system } = useServices()
    const showSnackbar = useSnackbar()
    const hasCalibration = useAppSelector(
        (state) => state.calibration.current !== null,
    )
    const isDenied = error === 'permissionDenied'
    const title = t(`calibration.errors.${error}.title`)
    useAnnouncement(title)

    function openSettings(): void {
        system.openSettings().catch(() => {
            showSnackbar(t('calibration.settingsFailed'))
        })
    }

    const footer = (
        <>
            {hasCalibration && (
                <SecondaryText isCentered>
                    {t('calibration.previousKept')}
                </SecondaryText>
            )}
            {isDenied && (
                <ActionButton
                    label={t('common.openSettings')}
                    onPress={openSettings}
                />
            )}
            <ActionButton
                variant={isDenied ? 'tonal' : 'filled'}
                label={t('calibration.tryAgain')}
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
