import {
    remapPoints,
    type RemappedPoint,
} from '../../domain/geometry/remapPoints'
import type { RoomDetail } from '../../domain/room'
import type { SaveRoomRequest } from '../../operations/rooms'
import type { DraftEvaluation } from './evaluateDraft'
import { isSameDraft, type RoomDraft } from './roomDraft'

export interface EditorState {
    /** Null for a new room. */
    original: RoomDetail | null
    initialDraft: RoomDraft
    draft: RoomDraft
    evaluation: DraftEvaluation
}

export interface SavePlan {
    /** Moves each of `conflicts` to the nearest position that fits. */
    request: SaveRoomRequest
    conflicts: RemappedPoint[]
}

/** Prepares the write of a valid draft. An unedited outline retains its stored coordinates. */
export function createSavePlan({
    original,
    initialDraft,
    draft,
    evaluation,
}: EditorState): SavePlan {
    const { id, name, notes, isApproximate } = draft
    const { ceilingHeightCm } = evaluation
    const room = { id, name, notes, isApproximate, ceilingHeightCm }
    if (!original) {
        return { request: { room, corners: evaluation.corners }, conflicts: [] }
    }

    const isOutlineEdited = !isSameDraft(draft.outline, initialDraft.outline)
    const corners = isOutlineEdited ? evaluation.corners : original.corners
    const remappedPoints = remapPoints(original, corners, ceilingHeightCm)
    const conflicts = remappedPoints.filter(({ conflict }) => conflict)
    const changedPoints = (isOutlineEdited ? remappedPoints : conflicts).map(
        ({ point }) => point,
    )
    return { request: { room, corners, changedPoints }, conflicts }
}
