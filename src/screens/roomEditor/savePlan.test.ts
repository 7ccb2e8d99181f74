import { describe, expect, it } from '@jest/globals'
import { buildRoom } from '../../../dev/demo/buildRoom'
import { computeWalls } from '../../domain/geometry/walls'
import type { RoomDetail } from '../../domain/room'
import { createFormatters } from '../../i18n/formatters'
import { createI18n } from '../../i18n/i18n'
import { evaluateDraft } from './evaluateDraft'
import { createRoomDraft, type RoomDraft } from './roomDraft'
import { createSavePlan } from './savePlan'

const INCH_FORMATTERS = createFormatters({
    t: createI18n('en').t,
    language: 'en',
    languageTag: 'en-US',
    units: 'in',
})

function editInInches(
    original: RoomDetail,
    editDraft: (draft: RoomDraft) => RoomDraft,
) {
    const initialDraft = createRoomDraft(
        original,
        INCH_FORMATTERS,
        () => 'closing-wall',
    )
    const draft = editDraft(initialDraft)
    const evaluation = evaluateDraft(draft, 'in')
    return createSavePlan({ original, initialDraft, draft, evaluation }).request
}

function moveFirstWallToEast(draft: RoomDraft): RoomDraft {
    return { ...draft, outline: { ...draft.outline, firstWallBearingDeg: 90 } }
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

        const request = editInInches(original, (draft) => ({
            ...draft,
            name: 'Attic',
        }))

        expect(request).toMatchObject({
            room: { ceilingHeightCm: 250 },
            corners: original.corners,
            changedPoints: [],
        })
    })

    it('does not round the lengths of unedited walls', () => {
        const { corners } = editInInches(
            buildRoom({ id: 'room' }),
            moveFirstWallToEast,
        )

        expect(computeWalls(corners).map((wall) => wall.lengthCm)).toEqual([
            400, 300, 400, 300,
        ])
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

        const { changedPoints } = editInInches(original, moveFirstWallToEast)

        expect(changedPoints).toMatchObject([
            { wallLabel: 'east', xCm: 0, yCm: 166, positionSource: 'typed' },
        ])
    })
})
