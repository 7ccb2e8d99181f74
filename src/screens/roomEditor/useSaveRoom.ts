import { useRef, useState } from 'react'
import { usePremiumGate } from '../../context/PremiumProvider'
import type { RemappedPoint } from '../../domain/geometry/remapPoints'
import { useExclusiveAction } from '../../hooks/useExclusiveAction'
import { useStorageErrorMessage } from '../../hooks/useStorageErrorMessage'
import type { SaveRoomRequest } from '../../operations/rooms'
import { useSaveRoomMutation } from '../../store/roomsApi'
import { isSameDraft } from './roomDraft'
import { createSavePlan, type EditorState, type SavePlan } from './savePlan'

export type ConflictResolution = 'move' | 'delete' | 'cancel'

interface RoomSaver {
    isSaving: boolean
    /** Why the last write failed. */
    errorMessage: string | null
    /** The points that await `resolveConflicts`. */
    conflicts: RemappedPoint[]
    /** Saves a valid draft, unless some of the room's points no longer fit. */
    saveDraft: (state: EditorState) => void
    resolveConflicts: (resolution: ConflictResolution) => void
    dismissError: () => void
}

/** Writes the edited room behind the premium gate, and calls `onSaved` at most once. */
export function useSaveRoom(onSaved: () => void): RoomSaver {
    const { runPremiumAction } = usePremiumGate()
    const { isRunning, runExclusively } = useExclusiveAction()
    const [saveRoom, { error, reset: dismissError }] = useSaveRoomMutation()
    const getErrorMessage = useStorageErrorMessage()
    const [pendingPlan, setPendingPlan] = useState<SavePlan | null>(null)
    // The screen still receives taps during its exit transition.
    const isSavedRef = useRef(false)

    function finishSaving(): void {
        isSavedRef.current = true
        onSaved()
    }

    function writeRoom(request: SaveRoomRequest): void {
        runPremiumAction(() => {
            runExclusively(async () => {
                const result = await saveRoom(request)
                if (!result.error) {
                    finishSaving()
                }
            })
        })
    }

    function saveDraft(state: EditorState): void {
        if (isSavedRef.current) {
            return
        }
        if (state.original && isSameDraft(state.draft, state.initialDraft)) {
            finishSaving()
            return
        }
        dismissError()
        const plan = createSavePlan(state)
        if (plan.conflicts.length > 0) {
            setPendingPlan(plan)
        } else {
            writeRoom(plan.request)
        }
    }

    function resolveConflicts(resolution: ConflictResolution): void {
        setPendingPlan(null)
        if (!pendingPlan || resolution === 'cancel') {
            return
        }
        const removedPoints =
            resolution === 'delete' ? pendingPlan.conflicts : []
        writeRoom({
            ...pendingPlan.request,
            removedPointIds: removedPoints.map(({ point }) => point.id),
        })
    }

    return {
        isSaving: isRunning,
        errorMessage: error ? getErrorMessage(error) : null,
        conflicts: pendingPlan?.conflicts ?? [],
        saveDraft,
        resolveConflicts,
        dismissError,
    }
}
