import { describe, expect, it } from '@jest/globals'
import { buildRoom, type PointTemplate } from '../../../dev/demo/buildRoom'
import type { Units } from '../../domain/settings'
import { evaluatePointForm } from './evaluatePointForm'
import {
    applyTap,
    applyText,
    createPointForm,
    EMPTY_FORM,
    FLOOR_SURFACE_ID,
    hasFormChanged,
    selectSurface,
    type PointForm,
} from './pointForm'

const DETAIL = buildRoom({ id: 'room', ceilingHeightCm: 250 })
const CONTEXT = {
    corners: DETAIL.corners,
    formatLengthValue: (lengthCm: number) => lengthCm.toFixed(0),
}
const SOUTH_WALL_ID = 'room-corner-2'
const TYPED_FORM = applyText(
    selectSurface(EMPTY_FORM, SOUTH_WALL_ID),
    'offset',
    '100',
)

function tapPlan(xCm: number, yCm: number, form = EMPTY_FORM) {
    return applyTap(form, { xCm, yCm }, 30, CONTEXT)
}

function evaluateForm(form: PointForm, units: Units = 'cm') {
    return evaluatePointForm(form, DETAIL, units)
}

describe('a tap', () => {
    it.each([20, -20])('snaps to a wall that is %d cm away', (yCm) => {
        expect(evaluateForm(tapPlan(166, yCm)).changes).toMatchObject({
            xCm: 166,
            yCm: 0,
            wallLabel: 'north',
            positionSource: 'tapped',
        })
    })

    it('is on the floor when no wall is near', () => {
        expect(evaluateForm(tapPlan(200, 150)).changes).toMatchObject({
            xCm: 200,
            yCm: 150,
            wallLabel: null,
        })
    })

    it('sets isOutsideRoom outside the bounding box', () => {
        expect(evaluateForm(tapPlan(200, -60)).isOutsideRoom).toBe(true)
    })

    it('keeps the previous position when it is outside', () => {
        expect(hasFormChanged(TYPED_FORM, tapPlan(200, -60, TYPED_FORM))).toBe(
            false,
        )
    })
})

describe('a typed distance', () => {
    it('is measured from the left corner seen from inside', () => {
        expect(evaluateForm(TYPED_FORM).changes).toMatchObject({
            xCm: 300,
            yCm: 300,
            wallLabel: 'south',
        })
    })

    it('turns a tapped wall position into a typed one', () => {
        expect(
            evaluateForm(applyText(tapPlan(166, 0), 'offset', '170'))
                .positionSource,
        ).toBe('typed')
    })

    it('leaves a floor position tapped until both distances are typed', () => {
        expect(
            evaluateForm(applyText(tapPlan(200, 150), 'fromWest', '210'))
                .positionSource,
        ).toBe('tapped')
    })

    it('locates a floor point without a tap', () => {
        const form = applyText(
            selectSurface(EMPTY_FORM, FLOOR_SURFACE_ID),
            'fromWest',
            '1.2 m',
        )

        expect(
            evaluateForm(applyText(form, 'fromNorth', '80')).changes,
        ).toMatchObject({ xCm: 120, yCm: 80, positionSource: 'typed' })
    })

    it('is outside the room when it exceeds the wall', () => {
        expect(
            evaluateForm(applyText(TYPED_FORM, 'offset', '401')),
        ).toMatchObject({ isOutsideRoom: true, changes: null })
    })

    it('may be the wall length as it is displayed in inches', () => {
        expect(
            evaluateForm(applyText(TYPED_FORM, 'offset', '157 1/2'), 'in')
                .changes?.xCm,
        ).toBe(0)
    })
})

describe('selectSurface', () => {
    it('keeps a typed distance', () => {
        expect(selectSurface(TYPED_FORM, 'room-corner-0').offset.text).toBe(
            '100',
        )
    })

    it('drops a distance that was tapped on another wall', () => {
        expect(selectSurface(tapPlan(166, 0), SOUTH_WALL_ID).offset.text).toBe(
            '',
        )
    })
})

describe('evaluatePointForm', () => {
    it.each([
        ['', null],
        ['0', 0],
        ['1,42 m', 142],
    ])('reads the height "%s" as %s', (text, heightCm) => {
        expect(
            evaluateForm(applyText(TYPED_FORM, 'height', text)).changes,
        ).toMatchObject({ heightCm })
    })

    it.each([
        ['no wall', applyText(EMPTY_FORM, 'offset', '100')],
        ['no distance', selectSurface(EMPTY_FORM, SOUTH_WALL_ID)],
        ['a malformed height', applyText(TYPED_FORM, 'height', 'high')],
        ['a height above the ceiling', applyText(TYPED_FORM, 'height', '251')],
        ['a note of 501 characters', { ...TYPED_FORM, note: 'x'.repeat(501) }],
    ])('returns no changes for a form with %s', (_problem, form) => {
        expect(evaluateForm(form).changes).toBeNull()
    })

    it.each<PointTemplate>([
        { wallIndex: 0, offsetCm: 166.125, heightCm: 142.375 },
        { wallIndex: 3, offsetCm: 80.25, positionSource: 'camera' },
        { xCm: 120.25, yCm: 99.75, note: 'Pipe' },
    ])('changes nothing in the unedited point %j', (template) => {
        const [point] = buildRoom({ id: 'room', points: [template] }).points

        const {
            xCm,
            yCm,
            heightCm,
            wallLabel,
            wallStartCornerId,
            positionSource,
            note,
        } = point
        expect(
            evaluateForm(createPointForm(point, CONTEXT), 'in').changes,
        ).toEqual({
            xCm,
            yCm,
            heightCm,
            wallLabel,
            wallStartCornerId,
            positionSource,
            note,
        })
    })
})
