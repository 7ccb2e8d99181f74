import type { CapturedReading } from '../room'
import type { Sensitivity } from '../settings'
import { type Bin, BIN_DURATION_MS, createBinner } from './binning'
import type { Baseline } from './calibration'
import { createDriftDetector } from './drift'
import { createPeakDetector, type Peak } from './peaks/peakDetector'
import { isFieldSaturated, isValidSample, type Sample } from './sample'
import { computeMetalStrength, computeWireStrength } from './strength'
import { computeMagnitude, type Vector3 } from './vector'
import { createWireDetector, type WireState } from './wire/wireDetector'

const EMA_ALPHA = 0.2
/** A longer time between two samples restarts every filter. */
const MAX_GAP_MS = 500
/** Added to a vibration's duration for the time that the actuator takes to start and stop. */
const ACTUATOR_DELAY_MS = 20

export interface PipelineOptions {
    baseline: Pick<Baseline, 'baselineMag' | 'noiseStd'>
    sensitivity: Sensitivity
}

/** The result for one 20 ms bin. `reading[mode]` is what that scan mode displays and saves. */
export interface Reading extends Bin {
    /** The exponential moving average of the field's magnitude. */
    smoothedUt: number
    metal: CapturedReading
    wire: CapturedReading
    /** A screw-like peak that was confirmed since the previous reading. */
    peak: Peak | null
    /** True if the bin overlaps a vibration. */
    isDisturbed: boolean
    isSaturated: boolean
    hasDrifted: boolean
    mayMissMains: boolean
}

export interface SignalPipeline {
    /** Takes an unfiltered sample and returns a reading for each bin that it completes. */
    addSample(sample: Sample): Reading[]
    /** Returns the Metal strength that the incomplete bin gives so far, or null if that bin is empty. */
    getPendingStrength(): number | null
    /** Excludes a vibration that starts now from wire and peak detection, because the actuator is an electromagnet. */
    excludeVibration(durationMs: number): void
}

/** Processes a run of valid samples whose timestamps increase without a gap. */
interface Segment extends SignalPipeline {
    getLatestMs(): number
}

function updateAverage(previousUt: number | undefined, field: Vector3): number {
    const magnitudeUt = computeMagnitude(field)
    return previousUt === undefined
        ? magnitudeUt
        : previousUt + EMA_ALPHA * (magnitudeUt - previousUt)
}

function createSegment(
    startMs: number,
    { baseline, sensitivity }: PipelineOptions,
): Segment {
    const binner = createBinner(startMs)
    const detectDrift = createDriftDetector()
    const detectWire = createWireDetector(startMs, baseline.noiseStd)
    const detectPeaks = createPeakDetector(startMs)
    const pendingPeaks: Peak[] = []
    let smoothedUt: number | undefined
    let latestMs = startMs
    let disturbanceEndMs = -Infinity

    function measureMetal(
        averageUt: number,
    ): Pick<CapturedReading, 'deltaUt' | 'strength'> {
        const deltaUt = Math.abs(averageUt - baseline.baselineMag)
        return {
            deltaUt,
            strength: computeMetalStrength(
                deltaUt,
                baseline.noiseStd,
                sensitivity,
            ),
        }
    }

    function createReading(
        { timestampMs, field }: Bin,
        wireState: WireState,
    ): Reading {
        smoothedUt = updateAverage(smoothedUt, field)
        const { deltaUt, strength } = measureMetal(smoothedUt)
        const amplitudeUt = Math.max(wireState.mainsUt, wireState.oscillationUt)
        return {
            timestampMs,
            field,
            smoothedUt,
            metal: {
                mode: 'metal',
                strength,
                deltaUt,
                pulsing: wireState.mainsUt > 0,
            },
            wire: {
                mode: 'wire',
                strength: computeWireStrength(amplitudeUt, sensitivity),
                deltaUt: amplitudeUt,
                pulsing: amplitudeUt > 0,
            },
            peak: pendingPeaks.shift() ?? null,
            isDisturbed: timestampMs - BIN_DURATION_MS < disturbanceEndMs,
            isSaturated: isFieldSaturated(field),
            hasDrifted: detectDrift(deltaUt, timestampMs),
            mayMissMains: wireState.mayMissMains,
        }
    }

    return {
        getLatestMs: () => latestMs,
        addSample: (sample) => {
            latestMs = sample.t
            const isDisturbed = sample.t < disturbanceEndMs
            const wireState = detectWire({ ...sample, isDisturbed })
            if (!isDisturbed) {
                pendingPeaks.push(...detectPeaks(sample))
            }
            return binner
                .addSample(sample)
                .map((bin) => createReading(bin, wireState))
        },
        getPendingStrength: () => {
            const field = binner.getPendingField()
            return (
                field && measureMetal(updateAverage(smoothedUt, field)).strength
            )
        },
        excludeVibration: (durationMs) => {
            disturbanceEndMs = Math.max(
                disturbanceEndMs,
                latestMs + durationMs + ACTUATOR_DELAY_MS,
            )
        },
    }
}

function isConsecutive(previousMs: number, timestampMs: number): boolean {
    return timestampMs > previousMs && timestampMs - previousMs <= MAX_GAP_MS
}

/** Creates the pipeline that turns magnetometer samples into readings. Its memory use is constant. */
export function createSignalPipeline(options: PipelineOptions): SignalPipeline {
    let segment: Segment | undefined
    /** Starts at a jump in time. It replaces `segment` only if the next sample continues it. */
    let candidate: Segment | undefined

    return {
        addSample: (sample) => {
            if (!isValidSample(sample)) {
                return []
            }
            if (candidate && isConsecutive(candidate.getLatestMs(), sample.t)) {
                segment = candidate
            }
            candidate = undefined

            if (
                segment &&
                Math.abs(sample.t - segment.getLatestMs()) <= MAX_GAP_MS
            ) {
                return sample.t > segment.getLatestMs()
                    ? segment.addSample(sample)
                    : []
            }
            candidate = createSegment(sample.t, options)
            return candidate.addSample(sample)
        },
        getPendingStrength: () => segment?.getPendingStrength() ?? null,
        excludeVibration: (durationMs) => segment?.excludeVibration(durationMs),
    }
}
