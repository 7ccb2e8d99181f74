import type { CapturedReading } from '../room'
import type { Sensitivity } from '../settings'
import { type Bin, createBinner } from './binning'
import type { Baseline } from './calibration'
import { createDriftDetector } from './drift'
import { isFieldSaturated, isValidSample, type Sample } from './sample'
import { computeMetalStrength, computeWireStrength } from './strength'
import { computeMagnitude } from './vector'
import { createWireDetector, type WireState } from './wire/wireDetector'

const EMA_ALPHA = 0.2
/** A longer time between two samples restarts every filter. */
const MAX_GAP_MS = 500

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
    isSaturated: boolean
    hasDrifted: boolean
    mayMissMains: boolean
}

export interface SignalPipeline {
    /** Takes an unfiltered sample and returns a reading for each bin that it completes. */
    addSample(sample: Sample): Reading[]
    /** Excludes a vibration that starts now from wire detection, because the actuator is an electromagnet. */
    excludeVibration(durationMs: number): void
}

/** Processes a run of valid samples whose timestamps increase without a gap. */
interface Segment extends SignalPipeline {
    getLatestMs(): number
}

function createSegment(
    startMs: number,
    { baseline, sensitivity }: PipelineOptions,
): Segment {
    const collectBins = createBinner(startMs)
    const detectDrift = createDriftDetector()
    const wireDetector = createWireDetector(startMs, baseline.noiseStd)
    let smoothedUt: number | undefined
    let latestMs = startMs

    function createReading(
        { timestampMs, field }: Bin,
        wireState: WireState,
    ): Reading {
        const magnitudeUt = computeMagnitude(field)
        smoothedUt ??= magnitudeUt
        smoothedUt += EMA_ALPHA * (magnitudeUt - smoothedUt)
        const deltaUt = Math.abs(smoothedUt - baseline.baselineMag)
        const amplitudeUt = Math.max(wireState.mainsUt, wireState.oscillationUt)
        return {
            timestampMs,
            field,
            smoothedUt,
            metal: {
                mode: 'metal',
                strength: computeMetalStrength(
                    deltaUt,
                    baseline.noiseStd,
                    sensitivity,
                ),
                deltaUt,
                pulsing: wireState.mainsUt > 0,
            },
            wire: {
                mode: 'wire',
                strength: computeWireStrength(amplitudeUt, sensitivity),
                deltaUt: amplitudeUt,
                pulsing: amplitudeUt > 0,
            },
            isSaturated: isFieldSaturated(field),
            hasDrifted: detectDrift(deltaUt, timestampMs),
            mayMissMains: wireState.mayMissMains,
        }
    }

    return {
        getLatestMs: () => latestMs,
        addSample: (sample) => {
            latestMs = sample.t
            const wireState = wireDetector.addSample(sample)
            return collectBins(sample).map((bin) =>
                createReading(bin, wireState),
            )
        },
        excludeVibration: (durationMs) => {
            wireDetector.excludeVibration(latestMs, durationMs)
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
            if (!isValidSample(sample)) return []
            if (candidate && isConsecutive(candidate.getLatestMs(), sample.t))
                segment = candidate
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
        excludeVibration: (durationMs) => segment?.excludeVibration(durationMs),
    }
}
