import { useRouter } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'
import { CrosshairScreen } from '../../components/CrosshairScreen'
import { IconAction } from '../../components/IconAction'
import { LevelBar } from '../../components/LevelBar'
import { PoweredLineLabel } from '../../components/PoweredLineLabel'
import { ScanNotice } from '../../components/ScanNotice'
import { capturePinpointReading } from '../../domain/signal/pinpoint/pinpointTracker'
import { useSavePoint } from '../../hooks/useSavePoint'
import { useAppSelector } from '../../store/hooks'
import { useAppTheme } from '../../theme/theme'
import { PinpointActions } from './PinpointActions'
import { PinpointFigures } from './PinpointFigures'
import { PinpointInstructions } from './PinpointInstructions'
import { usePinpoint } from './usePinpoint'

export function LivePinpoint(): ReactNode {
    const { t } = useTranslation()
    const { colors, signal } = useAppTheme()
    const router = useRouter()
    const savePoint = useSavePoint()
    const { sensorPosition, sensitivity } = useAppSelector(
        ({ settings }) => settings,
    )
    const { scanner, state, restartZeroing } = usePinpoint()

    const isPulsing = scanner.readout?.live.pulsing === true
    const phaseColor = {
        zeroing: colors.outline,
        searching: colors.primary,
        passed: signal.medium,
        rising: signal.medium,
        center: signal.strong,
    }[state.phase]
    const color = isPulsing ? signal.wire : phaseColor
    const sensorPositionAction = {
        icon: 'cellphone-marker',
        label: t('pinpoint.sensorPosition.open'),
        onPress: (): void => {
            router.navigate('/sensor-position')
        },
    }

    const instructions = (
        <>
            {isPulsing && <PoweredLineLabel />}
            {scanner.hasAudioFailed && <ScanNotice type="audioFailed" />}
            {scanner.fault ? (
                <ScanNotice type={scanner.fault} />
            ) : (
                <PinpointInstructions
                    phase={state.phase}
                    isPulsing={isPulsing}
                    hasCrosshair={sensorPosition !== null}
                />
            )}
            <LevelBar
                level={scanner.level}
                value={state.level}
                label={t('pinpoint.level')}
                color={color}
            />
        </>
    )

    return (
        <CrosshairScreen
            sensorPosition={sensorPosition}
            level={scanner.level}
            color={color}
            headerActions={
                sensorPosition && <IconAction {...sensorPositionAction} />
            }
            placeholder={
                <ActionButton variant="tonal" {...sensorPositionAction} />
            }
            instructions={instructions}
            figures={<PinpointFigures state={state} trace={scanner.trace} />}
            footer={
                <PinpointActions
                    canSave={state.phase !== 'zeroing'}
                    onZero={restartZeroing}
                    onSave={() => {
                        savePoint(
                            capturePinpointReading(
                                state,
                                isPulsing,
                                sensitivity,
                            ),
                        )
                    }}
                />
            }
        />
    )
}
