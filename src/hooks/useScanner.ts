import { useEffect, useEffectEvent, useState } from 'react'
import { usePeakHold } from '../context/PeakHoldProvider'
import { useServices } from '../context/ServicesContext'
import type { ScanMode } from '../domain/settings'
import { createPeakHold } from '../domain/signal/peakHold'
import type { Reading } from '../domain/signal/pipeline'
import {
    startScanSession,
    type ScanFeedback,
    type ScanOutput,
    type ScanStatus,
} from '../operations/scanSession'
import { useAppSelector } from '../store/hooks'
import { useIsScreenActive } from './useIsScreenActive'
import { useScanFeedback } from './useScanFeedback'
import {
    useScanSharedValues,
    type ScanSharedValues,
} from './useScanSharedValues'

const IDLE_STATUS = { readout: null, fault: null }
/** A typical Earth field and sensor noise. A strength computed from them is not a measurement. */
const NOMINAL_BASELINE = { baselineMag: 48, noiseStd: 0.5 }

interface ScannerOptions<Output> {
    /** Defaults to the mode in Settings. */
    mode?: ScanMode
    isEnabled?: boolean
    /** Scans without a calibration, for a screen that uses neither the Metal strength nor the held peak. */
    isCalibrationOptional?: boolean
    /** Called for each 20 ms reading. Its `level` replaces the strength. */
    mapReading?: (reading: Reading) => Output
}

export interface Scanner<Output extends ScanOutput = ScanOutput>
    extends ScanStatus<Output>, ScanSharedValues {
    hasAudioFailed: boolean
    clearPeak: () => void
}

/** Scans with feedback and keeps the screen awake, while the screen is active. */
export function useScanner<Output extends ScanOutput = ScanOutput>(
    options: ScannerOptions<Output> = {},
): Scanner<Output> {
    const { magnetometer, keepAwake } = useServices()
    const mode = useAppSelector((state) => options.mode ?? state.settings.mode)
    const sensitivity = useAppSelector((state) => state.settings.sensitivity)
    const calibration = useAppSelector((state) => state.calibration.current)
    const baseline = calibration ?? NOMINAL_BASELINE
    const hasBaseline =
        calibration !== null || options.isCalibrationOptional === true
    const isScanning =
        useIsScreenActive() && hasBaseline && options.isEnabled !== false

    const [status, setStatus] = useState<ScanStatus<Output>>(IDLE_STATUS)
    const sharedPeakHold = usePeakHold()
    const [localPeakHold] = useState(createPeakHold)
    const peakHold = options.isCalibrationOptional
        ? localPeakHold
        : sharedPeakHold
    const display = useScanSharedValues()
    const { playFeedback, hasAudioFailed } = useScanFeedback(isScanning)

    const getMode = useEffectEvent(() => mode)
    const mapReading = useEffectEvent((reading: Reading) =>
        options.mapReading?.(reading),
    )
    const onOutput = useEffectEvent(display.showOutput)
    const clearTrace = useEffectEvent(display.clearTrace)
    const onFeedback = useEffectEvent((feedback: ScanFeedback) => {
        display.showPulse()
        return playFeedback(feedback)
    })
    const onStatus = useEffectEvent((nextStatus: ScanStatus<Output>) => {
        if (!nextStatus.readout) {
            display.clearLevel()
        }
        setStatus(nextStatus)
    })

    useEffect(() => {
        if (!isScanning) {
            return
        }
        const releaseLock = keepAwake.acquireLock()
        const stopSession = startScanSession({
            magnetometer,
            peakHold,
            baseline,
            sensitivity,
            getMode,
            mapReading,
            playFeedback: onFeedback,
            onOutput,
            onStatus,
        })
        return () => {
            stopSession()
            releaseLock()
            onStatus(IDLE_STATUS)
        }
    }, [isScanning, magnetometer, keepAwake, peakHold, baseline, sensitivity])

    useEffect(() => {
        clearTrace()
    }, [isScanning, mode])

    function clearPeak(): void {
        peakHold.clearPeak()
    }

    return {
        ...status,
        ...display.sharedValues,
        hasAudioFailed,
        clearPeak,
    }
}
