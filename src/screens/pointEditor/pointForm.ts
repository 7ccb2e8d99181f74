import { computeFloorOffset } from '../../domain/geometry/floorOffset'
import { isInsideBoundingBox } from '../../domain/geometry/plan'
import {
    findWallOffset,
    snapToWall,
    type PointLocation,
} from '../../domain/geometry/pointLocation'
import { computeWalls } from '../../domain/geometry/walls'
import type { Corner, PlanPosition, ScanPoint } from '../../domain/room'
import type { Formatters } from '../../i18n/formatters'

export const FLOOR_SURFACE_ID = '(floor)'

export type PositionSource = ScanPoint['positionSource']
export type LengthFieldName = 'offset' | 'fromWest' | 'fromNorth' | 'height'

interface LengthInput {
    text: string
    /** The value that `text` shows rounded, until the user edits `text`. */
    unroundedCm: number | null
    source: PositionSource
}

export interface PointForm extends Record<LengthFieldName, LengthInput> {
    /** The id of a wall's start corner, or `FLOOR_SURFACE_ID`; null until the user chooses. */
    surfaceId: string | null
    note: string
    /** True if the last change was a tap outside the room, which leaves the position as it was. */
    isTapOutside: boolean
}

interface FormContext extends Pick<Formatters, 'formatLengthValue'> {
    corners: readonly Corner[]
}

const EMPTY_INPUT: LengthInput = {
    text: '',
    unroundedCm: null,
    source: 'typed',
}

export const EMPTY_FORM: PointForm = {
    surfaceId: null,
    offset: EMPTY_INPUT,
    fromWest: EMPTY_INPUT,
    fromNorth: EMPTY_INPUT,
    height: EMPTY_INPUT,
    note: '',
    isTapOutside: false,
}

function createInput(
    lengthCm: number,
    source: PositionSource,
    { formatLengthValue }: FormContext,
): LengthInput {
    const text = formatLengthValue(lengthCm, {
        isApproximate: source !== 'typed',
    })
    return { text, unroundedCm: lengthCm, source }
}

function createPositionFields(
    location: PointLocation,
    source: PositionSource,
    context: FormContext,
): Partial<PointForm> {
    const wallOffset = findWallOffset(computeWalls(context.corners), location)
    if (wallOffset) {
        return {
            surfaceId: wallOffset.wall.start.id,
            offset: createInput(wallOffset.offsetCm, source, context),
        }
    }
    const { fromWestCm, fromNorthCm } = computeFloorOffset(
        context.corners,
        location,
    )
    return {
        surfaceId: FLOOR_SURFACE_ID,
        fromWest: createInput(fromWestCm, source, context),
        fromNorth: createInput(fromNorthCm, source, context),
    }
}

export function createPointForm(
    point: ScanPoint,
    context: FormContext,
): PointForm {
    return {
        ...EMPTY_FORM,
        ...createPositionFields(point, point.positionSource, context),
        height:
            point.heightCm === null
                ? EMPTY_INPUT
                : createInput(point.heightCm, 'typed', context),
        note: point.note,
    }
}

/** Moves the point to `position`, or onto a wall that is within `snapDistanceCm` of it. */
export function applyTap(
    form: PointForm,
    position: PlanPosition,
    snapDistanceCm: number,
    context: FormContext,
): PointForm {
    const location = snapToWall(
        computeWalls(context.corners),
        position,
        snapDistanceCm,
    )
    if (!isInsideBoundingBox(location, context.corners)) {
        return { ...form, isTapOutside: true }
    }
    return {
        ...form,
        ...createPositionFields(location, 'tapped', context),
        isTapOutside: false,
    }
}

export function applyText(
    form: PointForm,
    name: LengthFieldName,
    text: string,
): PointForm {
    return { ...form, [name]: { ...EMPTY_INPUT, text }, isTapOutside: false }
}

/** Keeps typed distances. A tapped or camera distance is dropped, since it belongs to the previous surface. */
export function selectSurface(
    form: PointForm,
    surfaceId: string | null,
): PointForm {
    const filterInput = (input: LengthInput): LengthInput =>
        input.source === 'typed' || surfaceId === form.surfaceId
            ? input
            : EMPTY_INPUT
    return {
        ...form,
        surfaceId,
        offset: filterInput(form.offset),
        fromWest: filterInput(form.fromWest),
        fromNorth: filterInput(form.fromNorth),
        isTapOutside: false,
    }
}

export function hasFormChanged(
    initialForm: PointForm,
    form: PointForm,
): boolean {
    return (
        JSON.stringify(initialForm) !==
        JSON.stringify({ ...form, isTapOutside: false })
    )
}
