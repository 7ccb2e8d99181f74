import type { SerializedError } from '@reduxjs/toolkit'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { usePremiumGate } from '../../context/PremiumProvider'
import type { PointChanges } from '../../domain/room'
import { useExclusiveAction } from '../../hooks/useExclusiveAction'
import { useStorageErrorMessage } from '../../hooks/useStorageErrorMessage'

/** Stores the point and leaves the screen. It rejects with the error of a `roomsApi` endpoint. */
export type SavePoint = (changes: Required<PointChanges>) => Promise<void>

interface PointSubmission {
    hasSubmitted: boolean
    isSaving: boolean
    saveError: string | null
    /** Saves `changes` behind the premium gate. If they are null, it only sets `hasSubmitted`. */
    submitChanges: (changes: Required<PointChanges> | null) => void
}

export function usePointSubmission(savePoint: SavePoint): PointSubmission {
    const { t } = useTranslation()
    const { runPremiumAction } = usePremiumGate()
    const { isRunning, runExclusively } = useExclusiveAction()
    const getErrorMessage = useStorageErrorMessage()
    const [hasSubmitted, setHasSubmitted] = useState(false)
    const [saveError, setSaveError] = useState<string | null>(null)

    function reportError(error: unknown): void {
        setSaveError(
            t('savePoint.errors.saveFailed', {
                cause: getErrorMessage(error as SerializedError),
            }),
        )
    }

    function submitChanges(changes: Required<PointChanges> | null): void {
        Keyboard.dismiss()
        setHasSubmitted(true)
        setSaveError(null)
        if (!changes) {
            return
        }
        runPremiumAction(() => {
            runExclusively(() => savePoint(changes).catch(reportError))
        })
    }

    return { hasSubmitted, isSaving: isRunning, saveError, submitChanges }
}
