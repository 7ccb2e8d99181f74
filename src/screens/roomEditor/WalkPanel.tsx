import { type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StatusMessage } from '../../components/StatusMessage'
import { useServices } from '../../context/ServicesContext'
import type { PlanPosition } from '../../domain/room'
import { useExclusiveAction } from '../../hooks/useExclusiveAction'
import { useHasMagnetometer } from '../../hooks/useHasMagnetometer'
import { WalkRecorder } from './WalkRecorder'
import { WalkSetup } from './WalkSetup'

interface Props {
    /** Receives the corners of the closed outline, in walking order. */
    readonly onComplete: (corners: PlanPosition[]) => void
    /** Receives true while unmounting the panel would discard marked corners. */
    readonly onProgressChange: (hasProgress: boolean) => void
}

/** Outlines a room from steps and compass headings. It fills its parent's column. */
export function WalkPanel({ onComplete, onProgressChange }: Props): ReactNode {
    const { t } = useTranslation()
    const { motion } = useServices()
    const hasMagnetometer = useHasMagnetometer()
    const { isRunning, runExclusively } = useExclusiveAction()
    const [hasAccelerometer, setHasAccelerometer] = useState(true)
    const [recording, setRecording] = useState<{
        hasPedometer: boolean
    } | null>(null)

    useEffect(() => {
        // If the check fails, the walk's stall message covers a missing sensor.
        motion
            .isAccelerometerAvailable()
            .then(setHasAccelerometer, () => undefined)
    }, [motion])

    async function startRecording(): Promise<void> {
        // The accelerometer counts steps by itself, so the walk starts without a pedometer too.
        const hasPedometer = await motion
            .requestPedometerAccess()
            .catch(() => false)
        setRecording({ hasPedometer })
    }

    if (!hasMagnetometer || !hasAccelerometer) {
        return (
            <StatusMessage
                icon="compass-off-outline"
                title={t('walking.unavailable.title')}
                description={t('walking.unavailable.description')}
            />
        )
    }
    if (!recording) {
        return (
            <WalkSetup
                isStarting={isRunning}
                onStart={() => {
                    runExclusively(startRecording)
                }}
            />
        )
    }
    return (
        <WalkRecorder
            hasPedometer={recording.hasPedometer}
            onComplete={onComplete}
            onProgressChange={onProgressChange}
            onRestart={() => {
                setRecording(null)
            }}
        />
    )
}
