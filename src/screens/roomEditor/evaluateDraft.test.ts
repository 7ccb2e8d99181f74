import { describe, expect, it } from '@jest/globals'
import { evaluateDraft } from './evaluateDraft'
import type { RoomDraft } from './roomDraft'

const RECTANGLE_LENGTHS = ['400', '300', '400', '300']

function createDraft(
    lengths = RECTANGLE_LENGTHS,
    angles = lengths.map(() => '90'),
): RoomDraft {
    return {
        id: 'room',
        closingWallId: 'closing-wall',
        name: 'Study',
        notes: '',
        ceilingHeight: { text: '' },
        isApproximate: false,
        outline: {
            firstWallBearingDeg: 0,
            walls: lengths.map((text, index) => ({
                id: `wall-${index}`,
                length: { text },
                angle: { text: angles[index] },
            })),
        },
    }
}

function getFieldErrors(draft: RoomDraft) {
    return Object.fromEntries(evaluateDraft(draft, 'cm').fieldErrors)
}

describe('evaluateDraft', () => {
    it.each([
        [['400', '300', '400', '300'], 'closed'],
        [['4 m', '3,00m', '157 1/2"', '9’ 10”'], 'closed'],
        [['400', '300', '450', '300'], 'open'],
        [['400', '300', '400', ''], 'incomplete'],
        [['400', '300', '200', '500'], 'wallsCross'],
        [['4000', '4000'], 'wallLength'],
        [['400'], 'tooFewCorners'],
    ])('classifies the lengths %j as %s', (lengths, expected) => {
        expect(evaluateDraft(createDraft(lengths), 'cm').status).toBe(expected)
    })

    it('classifies exterior angles as anticlockwise', () => {
        const draft = createDraft(RECTANGLE_LENGTHS, [
            '270',
            '270',
            '270',
            '270',
        ])

        expect(evaluateDraft(draft, 'cm').status).toBe('anticlockwise')
    })

    it('reads a bare length in the selected units', () => {
        expect(evaluateDraft(createDraft(), 'in').walls[0].lengthCm).toBe(1016)
    })

    it.each([
        {
            changes: { name: '  ' },
            expected: { name: 'editor.nameErrors.empty' },
        },
        {
            changes: { name: 'x'.repeat(61) },
            expected: { name: 'editor.nameErrors.tooLong' },
        },
        {
            changes: { notes: 'x'.repeat(2001) },
            expected: { notes: 'editor.limits.notes' },
        },
        {
            changes: { ceilingHeight: { text: '2.5' } },
            expected: { ceilingHeight: 'editor.limits.ceilingHeight' },
        },
    ])('reports $expected', ({ changes, expected }) => {
        expect(getFieldErrors({ ...createDraft(), ...changes })).toEqual(
            expected,
        )
    })

    it.each(['9', '5001'])('rejects a wall of %s cm', (text) => {
        expect(getFieldErrors(createDraft(['400', text]))).toEqual({
            'length:wall-1': 'editor.limits.wallLength',
        })
    })

    it('validates every angle except the last', () => {
        expect(getFieldErrors(createDraft(['400', '300'], ['', '']))).toEqual({
            'angle:wall-0': 'editor.angleErrors.empty',
        })
    })
})
