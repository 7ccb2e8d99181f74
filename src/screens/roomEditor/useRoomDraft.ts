import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useServices } from '../../context/ServicesContext'
import { useSnackbar } from '../../context/SnackbarProvider'
import { findNearestSide, SIDES } from '../../domain/geometry/wallLabel'
import {
    MAX_CORNER_COUNT,
    type PlanPosition,
    type RoomDetail,
} from '../../domain/room'
import { useFormatters } from '../../hooks/useFormatters'
import { useAppSelector } from '../../store/hooks'
import { evaluateDraft } from './evaluateDraft'
import {
    createOutlineDraft,
    createPresetWalls,
    createRoomDraft,
    createWallDraft,
    type OutlineDraft,
    type Preset,
    type RoomDraft,
    type WallDraft,
} from './roomDraft'
import type { EditorState } from './savePlan'

export interface DraftEditor extends EditorState {
    updateDraft: (changes: Partial<RoomDraft>) => void
    setWallText: (
        wallId: string,
        field: 'length' | 'angle',
        text: string,
    ) => void
    insertWall: (index: number) => void
    deleteWall: (index: number) => void
    /** Moves the first wall to the next side, clockwise. */
    rotateOutline: () => void
    applyPreset: (preset: Preset) => void
    applyWalk: (corners: PlanPosition[]) => void
}

/** Holds the form's content and the operations on it. */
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
    const [draft, setDraft] = useState(initialDraft)
    const evaluation = evaluateDraft(draft, units)
    const { outline, isApproximate } = draft

    function updateDraft(changes: Partial<RoomDraft>): void {
        setDraft((current) => ({ ...current, ...changes }))
    }

    function updateWalls(
        transform: (walls: readonly WallDraft[]) => WallDraft[],
    ): void {
        setDraft((current) => ({
            ...current,
            outline: {
                ...current.outline,
                walls: transform(current.outline.walls),
            },
        }))
    }

    /** Offers to undo the replacement if it discards a typed length. */
    function replaceOutline(
        nextOutline: OutlineDraft,
        undoMessage: string,
    ): void {
        updateDraft({ outline: nextOutline })
        const isLengthDiscarded = outline.walls.some(
            (wall) =>
                wall.length.text !== '' && !nextOutline.walls.includes(wall),
        )
        if (!isLengthDiscarded) return
        showSnackbar(undoMessage, {
            label: t('common.undo'),
            onPress: () => {
                updateDraft({ outline, isApproximate })
            },
        })
    }

    function insertWall(index: number): void {
        if (outline.walls.length >= MAX_CORNER_COUNT) {
            showSnackbar(
                t('editor.status.tooManyCorners.description', {
                    maxCornerCount: MAX_CORNER_COUNT,
                }),
            )
            return
        }
        const wall = createWallDraft(createId())
        updateWalls((walls) => [
            ...walls.slice(0, index),
            wall,
            ...walls.slice(index),
        ])
    }

    function deleteWall(index: number): void {
        // The second wall retains its direction when it becomes the first.
        const firstWallBearingDeg =
            index === 0
                ? evaluation.walls[1].outwardBearingDeg
                : outline.firstWallBearingDeg
        const walls = outline.walls.filter(
            (wall) => wall !== outline.walls[index],
        )
        replaceOutline({ firstWallBearingDeg, walls }, t('editor.wallDeleted'))
    }

    return {
        original,
        initialDraft,
        draft,
        evaluation,
        updateDraft,
        insertWall,
        deleteWall,
        setWallText: (wallId, field, text) => {
            updateWalls((walls) =>
                walls.map((wall) =>
                    wall.id === wallId
                        ? { ...wall, [field]: { ...wall[field], text } }
                        : wall,
                ),
            )
        },
        rotateOutline: () => {
            const sideIndex = SIDES.indexOf(
                findNearestSide(outline.firstWallBearingDeg),
            )
            const firstWallBearingDeg = ((sideIndex + 1) % SIDES.length) * 90
            updateDraft({ outline: { ...outline, firstWallBearingDeg } })
        },
        applyPreset: (preset) => {
            replaceOutline(
                { ...outline, walls: createPresetWalls(preset, createId) },
                t('editor.wallsReplaced'),
            )
            updateDraft({ isApproximate: false })
        },
        applyWalk: (positions) => {
            const corners = positions.map((position) => ({
                ...position,
                id: createId(),
            }))
            replaceOutline(
                createOutlineDraft(corners, formatters, {
                    isApproximate: true,
                }),
                t('editor.wallsReplaced'),
            )
            updateDraft({ isApproximate: true })
        },
    }
}
