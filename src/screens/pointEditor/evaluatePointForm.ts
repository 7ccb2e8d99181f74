import { computeBoundingBox } from '../../domain/geometry/plan'
import {
    createFloorLocation,
    createWallLocation,
    type PointLocation,
} from '../../domain/geometry/pointLocation'
import { MAX_WALL_LENGTH_CM } from '../../domain/geometry/validateCorners'
import { computeWalls } from '../../domain/geometry/walls'
import {
    MAX_POINT_NOTE_LENGTH,
    type Corner,
    type PointChanges,
    type RoomDetail,
} from '../../domain/room'
import type { Units } from '../../domain/settings'
import { parseLength, type LengthError } from '../../domain/units/parseLength'
import {
    FLOOR_SURFACE_ID,
    type LengthFieldName,
    type PointForm,
    type PositionSource,
} from './pointForm'

/** Lets the user type a limit as it is displayed, which is rounded to 1 mm or 1/16 in. */
const ROUNDING_TOLERANCE_CM = 0.1

export interface FieldResult {
    name: LengthFieldName
    maxCm: number
    lengthCm: number | null
    error: LengthError | 'outOfRange' | null
}

interface PositionResult {
    /** The fields that locate a point on the chosen surface. */
    fields: FieldResult[]
    location: PointLocation | null
}

export interface PointEvaluation extends PositionResult {
    positionSource: PositionSource
    isOutsideRoom: boolean
    isNoteTooLong: boolean
    /** The values to store; null unless the form is complete and valid. */
    changes: Required<PointChanges> | null
}

function evaluateField(
    form: PointForm,
    name: LengthFieldName,
    maxCm: number,
    units: Units,
): FieldResult {
    const { text, unroundedCm } = form[name]
    const parsed =
        unroundedCm === null
            ? parseLength(text, units)
            : { lengthCm: unroundedCm, error: null }
    if (parsed.lengthCm === null) {
        return { name, maxCm, ...parsed }
    }
    return parsed.lengthCm > maxCm + ROUNDING_TOLERANCE_CM
        ? { name, maxCm, lengthCm: null, error: 'outOfRange' }
        : {
              name,
              maxCm,
              lengthCm: Math.min(parsed.lengthCm, maxCm),
              error: null,
          }
}

function evaluateFloorPosition(
    form: PointForm,
    corners: readonly Corner[],
    units: Units,
): PositionResult {
    const { minXCm, minYCm, maxXCm, maxYCm } = computeBoundingBox(corners)
    const fromWest = evaluateField(form, 'fromWest', maxXCm - minXCm, units)
    const fromNorth = evaluateField(form, 'fromNorth', maxYCm - minYCm, units)
    const location =
        fromWest.lengthCm === null || fromNorth.lengthCm === null
            ? null
            : createFloorLocation({
                  xCm: minXCm + fromWest.lengthCm,
                  yCm: minYCm + fromNorth.lengthCm,
              })
    return { fields: [fromWest, fromNorth], location }
}

function evaluateWallPosition(
    form: PointForm,
    corners: readonly Corner[],
    units: Units,
): PositionResult {
    const wall = computeWalls(corners).find(
        ({ start }) => start.id === form.surfaceId,
    )
    const offset = evaluateField(
        form,
        'offset',
        wall?.lengthCm ?? MAX_WALL_LENGTH_CM,
        units,
    )
    const location =
        wall && offset.lengthCm !== null
            ? createWallLocation(wall, offset.lengthCm)
            : null
    return { fields: [offset], location }
}

/** Parses and validates `form`. The result's `fields` end with the optional height. */
export function evaluatePointForm(
    form: PointForm,
    { room, corners }: RoomDetail,
    units: Units,
): PointEvaluation {
    const { fields, location } =
        form.surfaceId === FLOOR_SURFACE_ID
            ? evaluateFloorPosition(form, corners, units)
            : evaluateWallPosition(form, corners, units)
    const height = evaluateField(
        form,
        'height',
        room.ceilingHeightCm ?? MAX_WALL_LENGTH_CM,
        units,
    )
    const heightError = height.error === 'empty' ? null : height.error
    const positionSource =
        fields
            .map(({ name }) => form[name].source)
            .find((source) => source !== 'typed') ?? 'typed'
    const note = form.note.trim()
    const isNoteTooLong = note.length > MAX_POINT_NOTE_LENGTH
    const isValid = location !== null && heightError === null && !isNoteTooLong

    return {
        fields: [...fields, { ...height, error: heightError }],
        location,
        positionSource,
        isOutsideRoom:
            form.isTapOutside ||
            fields.some(({ error }) => error === 'outOfRange'),
        isNoteTooLong,
        changes: isValid
            ? { ...location, positionSource, heightCm: height.lengthCm, note }
            : null,
    }
}
