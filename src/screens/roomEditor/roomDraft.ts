import { measureOutline, type Outline } from '../../domain/geometry/outline'
import type { PlanPosition, RoomDetail } from '../../domain/room'
import type { Formatters } from '../../i18n/formatters'

/** The interior angles of each preset, clockwise from the first wall. */
const PRESET_ANGLES_DEG = {
    rectangle: [90, 90, 90, 90],
    lShape: [90, 90, 270, 90, 90, 90],
}

export type Preset = keyof typeof PRESET_ANGLES_DEG

export interface NumericInput {
    text: string
    /** The unrounded value behind a prefilled text. It applies while the text is unchanged. */
    prefilled?: { text: string; value: number }
}

export interface WallDraft {
    /** The id of the wall's start corner, to which the points on the wall refer. */
    id: string
    length: NumericInput
    angle: NumericInput
}

export type OutlineDraft = Outline<WallDraft>

/** The content of the Room Editor's form, as typed. */
export interface RoomDraft {
    id: string
    /** The corner id of the wall that closes an outline whose walls do not meet. */
    closingWallId: string
    name: string
    notes: string
    ceilingHeight: NumericInput
    isApproximate: boolean
    outline: OutlineDraft
}

function createPrefilledInput(value: number, text: string): NumericInput {
    return { text, prefilled: { text, value } }
}

/** Formats `angleDeg` with up to two decimals: an error of 0.05° displaces a corner 12 m away by 1 cm. */
export function formatAngleValue(
    angleDeg: number,
    formatters: Formatters,
): string {
    return formatters.formatNumber(angleDeg, 2).replace(/(?:[.,]0)?0$/, '')
}

export function createWallDraft(id: string, angleDeg = 90): WallDraft {
    return { id, length: { text: '' }, angle: { text: String(angleDeg) } }
}

/** Returns the angles of `preset` with empty lengths. */
export function createPresetWalls(
    preset: Preset,
    createId: () => string,
): WallDraft[] {
    return PRESET_ANGLES_DEG[preset].map((angleDeg) =>
        createWallDraft(createId(), angleDeg),
    )
}

export function createOutlineDraft(
    corners: readonly (PlanPosition & { id: string })[],
    formatters: Formatters,
    options: { isApproximate: boolean },
): OutlineDraft {
    const { firstWallBearingDeg, walls } = measureOutline(corners)
    return {
        firstWallBearingDeg,
        walls: walls.map(({ start, lengthCm, angleDeg }) => ({
            id: start.id,
            length: createPrefilledInput(
                lengthCm,
                formatters.formatLengthValue(lengthCm, options),
            ),
            angle: createPrefilledInput(
                angleDeg,
                formatAngleValue(angleDeg, formatters),
            ),
        })),
    }
}

/** Returns the draft of `original`, or of a new rectangular room if `original` is null. */
export function createRoomDraft(
    original: RoomDetail | null,
    formatters: Formatters,
    createId: () => string,
): RoomDraft {
    if (!original) {
        return {
            id: createId(),
            closingWallId: createId(),
            name: '',
            notes: '',
            ceilingHeight: { text: '' },
            isApproximate: false,
            outline: {
                firstWallBearingDeg: 0,
                walls: createPresetWalls('rectangle', createId),
            },
        }
    }
    const { id, name, notes, ceilingHeightCm, isApproximate } = original.room
    return {
        id,
        closingWallId: createId(),
        name,
        notes,
        ceilingHeight:
            ceilingHeightCm === null
                ? { text: '' }
                : createPrefilledInput(
                      ceilingHeightCm,
                      formatters.formatLengthValue(ceilingHeightCm),
                  ),
        isApproximate,
        outline: createOutlineDraft(original.corners, formatters, {
            isApproximate,
        }),
    }
}

/** Compares two drafts by value. */
export function isSameDraft<Draft extends RoomDraft | OutlineDraft>(
    first: Draft,
    second: Draft,
): boolean {
    return JSON.stringify(first) === JSON.stringify(second)
}
