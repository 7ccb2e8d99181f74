import { isCeilingHeightValid } from '../../domain/ceilingHeight'
import { traceOutline } from '../../domain/geometry/outline'
import { isClockwise } from '../../domain/geometry/plan'
import {
    isWallLengthValid,
    validateCorners,
    type OutlineError,
} from '../../domain/geometry/validateCorners'
import { computeWalls, type Wall } from '../../domain/geometry/walls'
import { MAX_ROOM_NOTES_LENGTH, type Corner } from '../../domain/room'
import { validateRoomName } from '../../domain/roomName'
import type { Units } from '../../domain/settings'
import { parseAngle, type AngleError } from '../../domain/units/parseAngle'
import { parseLength, type LengthError } from '../../domain/units/parseLength'
import type { NumericInput, RoomDraft } from './roomDraft'

/** The translation key of a field's error message. */
export type FieldError =
    | `measure.lengthErrors.${LengthError}`
    | `editor.angleErrors.${AngleError}`
    | `editor.nameErrors.${'empty' | 'tooLong'}`
    | `editor.limits.${'notes' | 'wallLength' | 'ceilingHeight'}`

export type FieldId =
    'name' | 'notes' | 'ceilingHeight' | `${'length' | 'angle'}:${string}`

type OutlineStatus =
    'incomplete' | 'closed' | 'open' | 'anticlockwise' | OutlineError['code']

export interface DraftEvaluation {
    /** In the order of the form. */
    fieldErrors: Map<FieldId, FieldError>
    status: OutlineStatus
    /** While `status` is `incomplete`, the corners and walls are a sketch with estimated values. */
    corners: Corner[]
    /** One wall per row, followed by the closing wall if there is one. */
    walls: Wall[]
    /** The walls without valid input, including the closing wall. */
    estimatedWallIndices: number[]
    invalidWallIndices: number[]
    ceilingHeightCm: number | null
}

interface FieldResult {
    value: number | null
    error?: FieldError
}

function getPrefilledValue({ text, prefilled }: NumericInput): number | null {
    return prefilled?.text === text ? prefilled.value : null
}

function readLength(input: NumericInput, units: Units): FieldResult {
    const { lengthCm, error } = parseLength(input.text, units)
    if (error) {
        return { value: null, error: `measure.lengthErrors.${error}` }
    }
    return { value: getPrefilledValue(input) ?? lengthCm }
}

export function readAngle(input: NumericInput): FieldResult {
    const { angleDeg, error } = parseAngle(input.text)
    if (error) {
        return { value: null, error: `editor.angleErrors.${error}` }
    }
    return { value: getPrefilledValue(input) ?? angleDeg }
}

function readWallLength(input: NumericInput, units: Units): FieldResult {
    const result = readLength(input, units)
    if (result.value === null || isWallLengthValid(result.value)) {
        return result
    }
    return { value: null, error: 'editor.limits.wallLength' }
}

function readCeilingHeight(input: NumericInput, units: Units): FieldResult {
    if (input.text.trim() === '') {
        return { value: null }
    }
    const { value, error } = readLength(input, units)
    if (value !== null && !isCeilingHeightValid(value)) {
        return { value: null, error: 'editor.limits.ceilingHeight' }
    }
    return { value, error }
}

function validateName(name: string): FieldError | undefined {
    const error = validateRoomName(name)
    return error ? `editor.nameErrors.${error}` : undefined
}

function validateNotes(notes: string): FieldError | undefined {
    return notes.length > MAX_ROOM_NOTES_LENGTH
        ? 'editor.limits.notes'
        : undefined
}

function classifyOutline(
    corners: readonly Corner[],
    isComplete: boolean,
    hasClosingWall: boolean,
): Pick<DraftEvaluation, 'status' | 'invalidWallIndices'> {
    if (!isComplete) {
        return { status: 'incomplete', invalidWallIndices: [] }
    }
    const error = validateCorners(corners)
    if (error) {
        return { status: error.code, invalidWallIndices: error.wallIndices }
    }
    if (!isClockwise(corners)) {
        return { status: 'anticlockwise', invalidWallIndices: [] }
    }
    return {
        status: hasClosingWall ? 'open' : 'closed',
        invalidWallIndices: [],
    }
}

/** Parses and validates `draft`. A bare length is in `units`. */
export function evaluateDraft(draft: RoomDraft, units: Units): DraftEvaluation {
    const ceilingHeight = readCeilingHeight(draft.ceilingHeight, units)
    const rows = draft.outline.walls.map((wall, index, walls) => ({
        id: wall.id,
        length: readWallLength(wall.length, units),
        // The last angle is derived.
        angle: index < walls.length - 1 ? readAngle(wall.angle) : undefined,
    }))
    const traced = traceOutline({
        firstWallBearingDeg: draft.outline.firstWallBearingDeg,
        walls: rows.map(({ length, angle }) => ({
            lengthCm: length.value,
            angleDeg: angle?.value ?? 90,
        })),
    })
    const corners = traced.corners.map((position, index) => ({
        ...position,
        id: rows.at(index)?.id ?? draft.closingWallId,
        roomId: draft.id,
        index,
    }))
    const isComplete = rows.every(
        ({ length, angle }) => !length.error && !angle?.error,
    )

    const fieldErrors = new Map<FieldId, FieldError>()
    const addError = (fieldId: FieldId, error?: FieldError): void => {
        if (error) {
            fieldErrors.set(fieldId, error)
        }
    }
    addError('name', validateName(draft.name))
    addError('notes', validateNotes(draft.notes))
    for (const { id, length, angle } of rows) {
        addError(`length:${id}`, length.error)
        addError(`angle:${id}`, angle?.error)
    }
    addError('ceilingHeight', ceilingHeight.error)

    return {
        ...classifyOutline(corners, isComplete, traced.hasClosingWall),
        fieldErrors,
        corners,
        walls: computeWalls(corners, true),
        estimatedWallIndices: corners
            .map(({ index }) => index)
            .filter((index) => !rows.at(index)?.length.value),
        ceilingHeightCm: ceilingHeight.value,
    }
}
