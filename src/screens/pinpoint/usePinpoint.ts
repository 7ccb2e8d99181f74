import { useState } from 'react'
import {
    createPinpointTracker,
    ZEROING_STATE,
    type PinpointState,
} from '../../domain/signal/pinpoint/pinpointTracker'
import { useScanner, type Scanner } from '../../hooks/useScanner'

interface Pinpoint {
    scanner: Scanner
    state: PinpointState
    restartZeroing: () => void
}

/** Scans with the Pinpoint level, in place of the strength, driving sound and vibration. */
export function usePinpoint(): Pinpoint {
    const [trackReading, setTracker] = useState(createPinpointTracker)
    const scanner = useScanner({
        mode: 'metal',
        isCalibrationOptional: true,
        mapReading: (reading) => {
            const state = trackReading(reading)
            return {
                state,
                level: state.level,
                graphValue: state.changeUt,
                cue: state.hasNewPeak ? 'peak' : null,
            }
        },
    })

    return {
        scanner,
        state: scanner.readout?.output?.state ?? ZEROING_STATE,
        restartZeroing: () => {
            setTracker(() => createPinpointTracker())
        },
    }
}
