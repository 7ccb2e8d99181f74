import { useReducer, useState, type Dispatch } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { useServices } from '../../context/ServicesContext'
import { useSnackbar } from '../../context/SnackbarProvider'
import type { PlanPosition, RoomDetail } from '../../domain/room'
import { useFormatters } from '../../hooks/useFormatters'
import { useAppSelector } from '../../store/hooks'
import { evaluateDraft } from './evaluateDraft'
import { reduceDraft, type DraftAction } from './reduceDraft'
import {
    createOutlineDraft,
    createPresetWalls,
    createRoomDraft,
    type OutlineDraft,
    type Preset,
    type WallDraft,
} from './roomDraft'
import type { EditorState } from './savePlan'

export interface DraftEditor extends EditorState {
    dispatchDraft: Dispatch<DraftAction>
    deleteWall: (wall: WallDraft) => void
    applyPreset: (preset: Preset) => void
    applyWalk: (corners: PlanPosition[]) => void
}

function hasLength(wall: WallDraft): boolean {
    return wall.length.text !== ''
}

/** Holds the form's content. An operation that discards a length offers to undo it. */
export function useRoomDraft(original: RoomDetail | null): DraftEditor {
    const { t } = useTranslation()
    const { system } = useServices()
    const formatters = useFormatters()
    const showSnackbar = useSnackbar()
    const units = useAppSelector((state) => state.settings.units)
    const createId = (): string => system.createId()
    const [initialDraft] = useState(() =>
        createRoomDraft(original, formatters, createId),
    )
    const [{ draft }, dispatchDraft] = useReducer(reduceDraft, {
        draft: initialDraft,
        previousDraft: initialDraft,
    })

    function offerUndo(message: string): void {
        // The keyboard would cover the snackbar.
        Keyboard.dismiss()
        showSnackbar(message, {
            label: t('common.undo'),
            onPress: () => {
                dispatchDraft({ type: 'undo' })
            },
        })
    }

    function deleteWall(wall: WallDraft): void {
        dispatchDraft({ type: 'deleteWall', wallId: wall.id })
        if (hasLength(wall)) {
            offerUndo(t('editor.wallDeleted'))
        }
    }

    function replaceOutline(
        outline: OutlineDraft,
        isApproximate: boolean,
    ): void {
        dispatchDraft({ type: 'replaceOutline', outline, isApproximate })
        if (draft.outline.walls.some(hasLength)) {
            offerUndo(t('editor.wallsReplaced'))
        }
    }

    function applyPreset(preset: Preset): void {
        const walls = createPresetWalls(preset, createId)
        replaceOutline({ ...draft.outline, walls }, false)
    }

    function applyWalk(positions: PlanPosition[]): void {
        const corners = positions.map((position) => ({
            ...position,
            id: createId(),
        }))
        replaceOutline(
            createOutlineDraft(corners, formatters, { isApproximate: true }),
            true,
        )
    }

    return {
        original,
        initialDraft,
        draft,
        evaluation: evaluateDraft(draft, units),
        dispatchDraft,
        deleteWall,
        applyPreset,
        applyWalk,
    }
}
