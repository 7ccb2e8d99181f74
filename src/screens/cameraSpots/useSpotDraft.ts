import { useEffect, useState } from 'react'
import type { Spot } from '../../components/HeatSpot'
import { usePeakHold } from '../../context/PeakHoldProvider'
import { useServices } from '../../context/ServicesContext'
import type { CapturedReading } from '../../domain/room'
import { useExclusiveAction } from '../../hooks/useExclusiveAction'
import { ignoreCleanupFailure } from '../../operations/snapshots'
import type { ImageFile } from '../../services/images'

export type DraftSpot = Spot & CapturedReading & { id: string }

/** The frozen frame and its spots, before they are saved. */
export interface SpotDraft {
    /** Null while the preview is live. */
    snapshot: ImageFile | null
    spots: DraftSpot[]
    /** Identifies the wall that the photo shows. */
    wallStartCornerId: string | undefined
    /** The message for the last action, if that failed. */
    errorMessage: string | null
    /** True during a capture or a save, when the spots must not change. */
    isBusy: boolean
    runExclusively: (action: () => Promise<void>) => void
    setSnapshot: (snapshot: ImageFile) => void
    selectWall: (startCornerId: string) => void
    setErrorMessage: (message: string | null) => void
    addSpot: (spot: Omit<DraftSpot, 'id'>) => void
    /** Removes the last spot and holds its reading again, so that the next tap can correct its position. */
    undoLastSpot: () => void
    resetDraft: () => void
}

export function useSpotDraft(): SpotDraft {
    const { files, system } = useServices()
    const peakHold = usePeakHold()
    const { isRunning, runExclusively } = useExclusiveAction()
    const [snapshot, setSnapshot] = useState<ImageFile | null>(null)
    const [spots, setSpots] = useState<DraftSpot[]>([])
    const [wallStartCornerId, setWallStartCornerId] = useState<string>()
    const [errorMessage, setErrorMessage] = useState<string | null>(null)

    useEffect(
        () => () => {
            if (snapshot) {
                void ignoreCleanupFailure(files.deleteFile(snapshot.uri))
            }
        },
        [files, snapshot],
    )

    return {
        snapshot,
        spots,
        wallStartCornerId,
        errorMessage,
        isBusy: isRunning,
        runExclusively: (action) => {
            setErrorMessage(null)
            runExclusively(action)
        },
        setSnapshot,
        selectWall: (startCornerId) => {
            setWallStartCornerId(startCornerId)
            setErrorMessage(null)
        },
        setErrorMessage,
        addSpot: (spot) => {
            setSpots([...spots, { ...spot, id: system.createId() }])
            setErrorMessage(null)
        },
        undoLastSpot: () => {
            const { strength, deltaUt, mode, pulsing } = spots[spots.length - 1]
            peakHold.restorePeak({ strength, deltaUt, mode, pulsing })
            setSpots(spots.slice(0, -1))
        },
        resetDraft: () => {
            setSnapshot(null)
            setSpots([])
            setWallStartCornerId(undefined)
            setErrorMessage(null)
        },
    }
}
