import { useEffect, useEffectEvent, useState } from 'react'
import { useServices } from '../../context/ServicesContext'
import {
    CALIBRATION_DURATION_MS,
    type CalibrationResult,
} from '../../domain/signal/calibration'
import { useIsScreenActive } from '../../hooks/useIsScreenActive'
import {
    startCalibrationRun,
    startSampling,
    type CalibrationProgress,
} from './calibrationRun'
import { useSaveBaseline } from './useSaveBaseline'

export type CalibrationStep = 'ready' | 'running' | 'done'
export type CalibrationError =
    'interference' | 'tooFewSamples' | 'permissionDenied' | 'aborted'

interface CalibrationState extends CalibrationProgress {
    step: CalibrationStep
    error: CalibrationError | null
}

const INITIAL_STATE: CalibrationState = {
    step: 'ready',
    error: null,
    elapsedMs: 0,
    fieldUt: null,
    noiseStd: null,
}

/** Previews the field, then measures it for 5 s. Only a successful run replaces the stored calibration. */
export function useCalibration(): CalibrationState & {
    startCalibration: () => Promise<void>
} {
    const { magnetometer, appState, keepAwake } = useServices()
    const saveBaseline = useSaveBaseline()
    const [state, setState] = useState(INITIAL_STATE)
    const isPreviewing =
        useIsScreenActive() && state.step === 'ready' && !state.error
    const isRunning = state.step === 'running'

    const finishRun = useEffectEvent((result: CalibrationResult) => {
        if (result.status !== 'success') {
            setState({ ...INITIAL_STATE, error: result.status })
            return
        }
        saveBaseline(result.baseline)
        const { baselineMag, noiseStd } = result.baseline
        setState({
            step: 'done',
            error: null,
            elapsedMs: CALIBRATION_DURATION_MS,
            fieldUt: baselineMag,
            noiseStd,
        })
    })

    useEffect(() => {
        if (!isPreviewing) {
            return
        }
        return startSampling(magnetometer, (fieldUt) => {
            setState((current) => ({ ...current, fieldUt }))
        })
    }, [isPreviewing, magnetometer])

    useEffect(() => {
        if (!isRunning) {
            return
        }
        const releaseLock = keepAwake.acquireLock()
        const stopRun = startCalibrationRun(
            magnetometer,
            (progress) => {
                setState({ ...progress, step: 'running', error: null })
            },
            finishRun,
        )
        const unsubscribeFromAppState = appState.subscribe((nextState) => {
            if (nextState === 'active') {
                return
            }
            stopRun()
            setState({ ...INITIAL_STATE, error: 'aborted' })
        })
        return () => {
            stopRun()
            unsubscribeFromAppState()
            releaseLock()
        }
    }, [isRunning, magnetometer, appState, keepAwake])

    async function startCalibration(): Promise<void> {
        const isGranted = await magnetometer
            .requestPermission()
            .catch(() => false)
        setState(
            isGranted
                ? { ...state, step: 'running', error: null }
                : { ...INITIAL_STATE, error: 'permissionDenied' },
        )
    }

    return { ...state, startCalibration }
}
