import {
    CALIBRATION_DURATION_MS,
    computeBaseline,
    evaluateCalibration,
    type CalibrationResult,
} from '../../domain/signal/calibration'
import { isValidSample, type Sample } from '../../domain/signal/sample'
import {
    READING_TIMEOUT_MS,
    READOUT_INTERVAL_MS,
} from '../../operations/scanSession'
import type { MagnetometerService } from '../../services/magnetometer'

export interface CalibrationProgress {
    elapsedMs: number
    fieldUt: number | null
    noiseStd: number | null
}

/** Reports the live field to `onReadout` 8 times a second, until the returned function is called. */
export function startSampling(
    magnetometer: MagnetometerService,
    onReadout: (fieldUt: number | null) => void,
    onSample?: (sample: Sample) => void,
): () => void {
    let latest = { fieldUt: 0, receivedAtMs: -Infinity }
    const unsubscribe = magnetometer.subscribe((sample) => {
        if (!isValidSample(sample)) {
            return
        }
        latest = { fieldUt: sample.mag, receivedAtMs: Date.now() }
        onSample?.(sample)
    })
    const timer = setInterval(() => {
        const isLive = Date.now() - latest.receivedAtMs < READING_TIMEOUT_MS
        onReadout(isLive ? latest.fieldUt : null)
    }, READOUT_INTERVAL_MS)

    return () => {
        unsubscribe()
        clearInterval(timer)
    }
}

/** Collects samples for 5 s and then calls `onResult`, unless the returned function is called first. */
export function startCalibrationRun(
    magnetometer: MagnetometerService,
    onProgress: (progress: CalibrationProgress) => void,
    onResult: (result: CalibrationResult) => void,
): () => void {
    const samples: Sample[] = []
    const startedAtMs = performance.now()
    const stopSampling = startSampling(magnetometer, updateProgress, (sample) =>
        samples.push(sample),
    )

    function updateProgress(fieldUt: number | null): void {
        const elapsedMs = performance.now() - startedAtMs
        if (elapsedMs >= CALIBRATION_DURATION_MS) {
            stopSampling()
            onResult(evaluateCalibration(samples))
            return
        }
        const noiseStd =
            samples.length > 0 ? computeBaseline(samples).noiseStd : null
        onProgress({ elapsedMs, fieldUt, noiseStd })
    }

    return stopSampling
}
