import { useLocalSearchParams, useRouter } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { CrosshairScreen } from '../../components/CrosshairScreen'
import { MuteButton } from '../../components/MuteButton'
import { NoMagnetometerMessage } from '../../components/NoMagnetometerMessage'
import { Screen } from '../../components/Screen'
import { clampValue } from '../../domain/clampValue'
import type { CanvasPosition } from '../../domain/geometry/canvasLayout'
import type { Settings } from '../../domain/settings'
import { createSensorSignalMeter } from '../../domain/signal/pinpoint/sensorSignal'
import { useHasMagnetometer } from '../../hooks/useHasMagnetometer'
import { useNavigateBack } from '../../hooks/useNavigateBack'
import { useScanner } from '../../hooks/useScanner'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { updateSettings } from '../../store/settingsSlice'
import { useAppTheme } from '../../theme/theme'
import { SensorSignalPanel } from './SensorSignalPanel'
import { SensorSteps } from './SensorSteps'
import { TargetHandle } from './TargetHandle'

const INITIAL_POSITION = { x: 0.75, y: 0.15 }

/** With `?origin=pinpoint`, this screen precedes the first use of Pinpoint and continues to it. */
export function SensorPositionScreen(): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const { origin } = useLocalSearchParams<{ origin?: string }>()
    const router = useRouter()
    const navigateBack = useNavigateBack()
    const dispatch = useAppDispatch()
    const savedPosition = useAppSelector(
        ({ settings }) => settings.sensorPosition,
    )
    const [position, setPosition] = useState(savedPosition ?? INITIAL_POSITION)
    const [measureSignal, setMeter] = useState(createSensorSignalMeter)
    const hasMagnetometer = useHasMagnetometer()
    const scanner = useScanner({
        mode: 'metal',
        isEnabled: hasMagnetometer,
        isCalibrationOptional: true,
        mapReading: measureSignal,
    })

    function moveTarget(offset: CanvasPosition): void {
        setPosition(({ x, y }) => ({
            x: clampValue(x + offset.x, 0, 1),
            y: clampValue(y + offset.y, 0, 1),
        }))
    }

    function finishStep(changes: Partial<Settings>): void {
        dispatch(updateSettings(changes))
        if (origin === 'pinpoint') {
            router.replace('/pinpoint')
        } else {
            navigateBack()
        }
    }

    if (!hasMagnetometer) {
        return (
            <Screen title={t('pinpoint.title')}>
                <NoMagnetometerMessage />
            </Screen>
        )
    }

    const footer = (
        <View style={styles.actions}>
            <ActionButton
                variant="text"
                label={t(
                    savedPosition
                        ? 'common.cancel'
                        : 'pinpoint.sensorPosition.skip',
                )}
                onPress={() => {
                    finishStep({ isSensorPositionSkipped: !savedPosition })
                }}
            />
            <ActionButton
                label={t('pinpoint.sensorPosition.save')}
                onPress={() => {
                    finishStep({ sensorPosition: position })
                }}
                style={styles.saveButton}
            />
        </View>
    )

    return (
        <View style={styles.screen}>
            <CrosshairScreen
                sensorPosition={position}
                level={scanner.level}
                color={colors.primary}
                headerActions={<MuteButton />}
                instructions={<SensorSteps />}
                figures={
                    <SensorSignalPanel
                        scanner={scanner}
                        onZero={() => {
                            setMeter(() => createSensorSignalMeter())
                        }}
                    />
                }
                footer={footer}
            />
            <TargetHandle position={position} onMove={moveTarget} />
        </View>
    )
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    actions: { flexDirection: 'row', gap: 8 },
    saveButton: { flex: 1 },
})
