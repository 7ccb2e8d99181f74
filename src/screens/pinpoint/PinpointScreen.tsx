import { Redirect } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { NoMagnetometerMessage } from '../../components/NoMagnetometerMessage'
import { Screen } from '../../components/Screen'
import { useHasMagnetometer } from '../../hooks/useHasMagnetometer'
import { useAppSelector } from '../../store/hooks'
import { LivePinpoint } from './LivePinpoint'

export function PinpointScreen(): ReactNode {
    const { t } = useTranslation()
    const hasMagnetometer = useHasMagnetometer()
    const isFirstUse = useAppSelector(
        ({ settings }) =>
            !settings.sensorPosition && !settings.isSensorPositionSkipped,
    )

    if (!hasMagnetometer) {
        return (
            <Screen title={t('pinpoint.title')}>
                <NoMagnetometerMessage />
            </Screen>
        )
    }
    return isFirstUse ? (
        <Redirect href="/sensor-position?origin=pinpoint" />
    ) : (
        <LivePinpoint />
    )
}
