import { describe, expect, it } from '@jest/globals'
import { buildRoom } from '../../../dev/demo/buildRoom'
import { computeWalls } from '../../domain/geometry/walls'
import type { RoomDetail } from '../../domain/room'
import { CM_PER_INCH } from '../../domain/units/length'
import { createFormatters } from '../../i18n/formatters'
import { createI18n } from '../../i18n/i18n'
import { evaluateDraft } from './evaluateDraft'
import { reduceDraft, type DraftAction } from './reduceDraft'
import { createRoomDraft } from './roomDraft'
import { createSavePlan } from './savePlan'

const INCH_FORMATTERS = createFormatters({
    t: createI18n('en').t,
    language: 'en',
    languageTag: 'en-US',
    units: 'in',
})

function editInInches(original: RoomDetail, action: DraftAction) {
    const initialDraft = createRoomDraft(
        original,
        INCH_FORMATTERS,
        () => 'closing-wall',
    )
    const { draft } = reduceDraft(
        { draft: initialDraft, previousDraft: initialDraft },
        action,
    )
    const evaluation = evaluateDraft(draft, 'in')
    return createSavePlan({ original, initialDraft, draft, evaluation }).request
}

describe('createSavePlan', () => {
    it('changes no stored dimension when only the name is edited', () => {
        const original = buildRoom({
            id: 'room',
            ceilingHeightCm: 250,
            outline: [
                [17, 5],
                [400.33, 0],
                [123, 300],
            ],
            points: [{ wallIndex: 1, offsetCm: 166 }],
        })

        const request = editInInches(original, {
            type: 'setFields',
            fields: { name: 'Attic' },
        })

        expect(request).toMatchObject({
            room: { ceilingHeightCm: 250 },
            corners: original.corners,
            changedPoints: [],
        })
    })

    it('does not round the lengths of unedited walls', () => {
        const { corners } = editInInches(buildRoom({ id: 'room' }), {
            type: 'rotateOutline',
        })

        expect(computeWalls(corners).map((wall) => wall.lengthCm)).toEqual([
            400, 300, 400, 300,
        ])
    })

    it('stores the displayed length of an estimate that the user confirms', () => {
        const original = buildRoom({ id: 'room', isApproximate: true })

        const { corners } = editInInches(original, { type: 'markMeasured' })

        expect(computeWalls(corners)[1].lengthCm).toBeCloseTo(118 * CM_PER_INCH)
    })

    it('retains the wall and offset of a point in an anticlockwise room', () => {
        const original = buildRoom({
            id: 'room',
            outline: [
                [0, 0],
                [0, 300],
                [400, 300],
                [400, 0],
            ],
            points: [{ wallIndex: 3, offsetCm: 166 }],
        })

        const { changedPoints } = editInInches(original, {
            type: 'rotateOutline',
        })

        expect(changedPoints).toMatchObject([
            { wallLabel: 'east', xCm: 0, yCm: 166, positionSource: 'typed' },
        ])
    })
})
