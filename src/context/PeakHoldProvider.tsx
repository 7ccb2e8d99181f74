import { createContext, useEffect, useState, type ReactNode } from 'react'
import { createPeakHold, type PeakHold } from '../domain/signal/peakHold'
import { useAppSelector } from '../store/hooks'
import { useRequiredContext } from './useRequiredContext'

const PeakHoldContext = createContext<PeakHold | null>(null)

interface Props {
    readonly children: ReactNode
}

/** Keeps the held peak from one screen to the next. It changes with every reading, so it is not Redux state. */
export function PeakHoldProvider({ children }: Props): ReactNode {
    const [peakHold] = useState(createPeakHold)
    const calibration = useAppSelector((state) => state.calibration.current)
    const sensitivity = useAppSelector((state) => state.settings.sensitivity)

    // A strength is valid only for the calibration and the sensitivity that it was computed with.
    useEffect(() => {
        peakHold.clearPeak()
    }, [peakHold, calibration, sensitivity])

    return <PeakHoldContext value={peakHold}>{children}</PeakHoldContext>
}

export function usePeakHold(): PeakHold {
    return useRequiredContext(PeakHoldContext)
}
