import { normalizeDegrees } from '../../domain/geometry/plan'
import { readAngle } from './evaluateDraft'
import type { OutlineDraft, RoomDraft, WallDraft } from './roomDraft'

export interface DraftState {
    draft: RoomDraft
    /** The draft before the last `deleteWall` or `replaceOutline`, whose outline `undo` restores. */
    previousDraft: RoomDraft
}

export type DraftAction =
    | {
          type: 'setFields'
          fields: Partial<Pick<RoomDraft, 'name' | 'notes' | 'ceilingHeight'>>
      }
    | {
          type: 'setWallText'
          wallId: string
          field: 'length' | 'angle'
          text: string
      }
    | { type: 'insertWall'; index: number; wall: WallDraft }
    | { type: 'deleteWall'; wallId: string }
    | { type: 'replaceOutline'; outline: OutlineDraft; isApproximate: boolean }
    | { type: 'rotateOutline' | 'markMeasured' | 'undo' }

/** The second wall retains its direction when it becomes the first. */
function deleteWall(
    { firstWallBearingDeg, walls }: OutlineDraft,
    wallId: string,
): OutlineDraft {
    const turnDeg =
        walls[0].id === wallId
            ? 180 - (readAngle(walls[0].angle).value ?? 90)
            : 0
    return {
        firstWallBearingDeg: normalizeDegrees(firstWallBearingDeg + turnDeg),
        walls: walls.filter(({ id }) => id !== wallId),
    }
}

function computeChanges(
    { draft, previousDraft }: DraftState,
    action: DraftAction,
): Partial<RoomDraft> {
    const { firstWallBearingDeg, walls } = draft.outline
    const replaceWalls = (nextWalls: WallDraft[]): Partial<RoomDraft> => ({
        outline: { firstWallBearingDeg, walls: nextWalls },
    })

    switch (action.type) {
        case 'setFields':
            return action.fields
        case 'setWallText': {
            const { wallId, field, text } = action
            return replaceWalls(
                walls.map((wall) =>
                    wall.id === wallId
                        ? { ...wall, [field]: { ...wall[field], text } }
                        : wall,
                ),
            )
        }
        case 'insertWall':
            return replaceWalls([
                ...walls.slice(0, action.index),
                action.wall,
                ...walls.slice(action.index),
            ])
        case 'deleteWall':
            return { outline: deleteWall(draft.outline, action.wallId) }
        case 'replaceOutline':
            return {
                outline: action.outline,
                isApproximate: action.isApproximate,
            }
        case 'rotateOutline':
            return {
                outline: {
                    firstWallBearingDeg: normalizeDegrees(
                        firstWallBearingDeg + 90,
                    ),
                    walls,
                },
            }
        case 'markMeasured':
            // The user confirms the displayed lengths, not the unrounded estimates behind them.
            return {
                ...replaceWalls(
                    walls.map((wall) => ({
                        ...wall,
                        length: { text: wall.length.text },
                    })),
                ),
                isApproximate: false,
            }
        case 'undo':
            return {
                outline: previousDraft.outline,
                isApproximate: previousDraft.isApproximate,
            }
    }
}

export function reduceDraft(
    state: DraftState,
    action: DraftAction,
): DraftState {
    const canUndo =
        action.type === 'deleteWall' || action.type === 'replaceOutline'
    return {
        draft: { ...state.draft, ...computeChanges(state, action) },
        previousDraft: canUndo ? state.draft : state.previousDraft,
    }
}
