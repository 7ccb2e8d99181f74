import { useRef } from 'react'
import {
    useSharedValue,
    type DerivedValue,
    type SharedValue,
} from 'react-native-reanimated'
import { scheduleOnUI } from 'react-native-worklets'
import { appendTracePoint, type TracePoint } from '../domain/signal/trace'
import type { ScanOutput } from '../operations/scanSession'

/** A point is the maximum of this many readings, so that the graph keeps a short peak. */
const READINGS_PER_TRACE_POINT = 3

/** The values that animate the gauge and the graph without a React render. */
export interface ScanSharedValues {
    /** From 0 to 100. */
    readonly level: DerivedValue<number>
    readonly trace: DerivedValue<TracePoint[]>
    /** Increases with each feedback event, also when muted. */
    readonly pulseCount: DerivedValue<number>
}

interface ScanSharedValueWriter {
    sharedValues: ScanSharedValues
    showOutput: (output: ScanOutput, timestampMs: number) => void
    showPulse: () => void
    clearLevel: () => void
    clearTrace: () => void
}

// Reading a shared value on the JS thread waits for the UI thread, so both updates are worklets.
function extendTrace(
    trace: SharedValue<TracePoint[]>,
    point: TracePoint,
): void {
    'worklet'
    trace.set(appendTracePoint(trace.get(), point))
}

function incrementCount(count: SharedValue<number>): void {
    'worklet'
    count.set(count.get() + 1)
}

export function useScanSharedValues(): ScanSharedValueWriter {
    const level = useSharedValue(0)
    const trace = useSharedValue<TracePoint[]>([])
    const pulseCount = useSharedValue(0)
    const pendingValuesRef = useRef<number[]>([])

    function showOutput(output: ScanOutput, timestampMs: number): void {
        level.set(output.level)
        const values = pendingValuesRef.current
        values.push(output.graphValue ?? output.level)
        if (values.length < READINGS_PER_TRACE_POINT) {
            return
        }
        pendingValuesRef.current = []
        scheduleOnUI(extendTrace, trace, {
            timestampMs,
            value: Math.max(...values),
        })
    }

    return {
        sharedValues: { level, trace, pulseCount },
        showOutput,
        showPulse: () => {
            scheduleOnUI(incrementCount, pulseCount)
        },
        clearLevel: () => {
            level.set(0)
        },
        clearTrace: () => {
            pendingValuesRef.current = []
            trace.set([])
        },
    }
}
