import { describe, expect, it } from '@jest/globals'
import { createLocalization } from '../../dev/createLocalization'
import { buildRoom, type PointTemplate } from '../../dev/demo/buildRoom'
import { estimateStuds } from '../domain/geometry/studs'
import { computeWalls } from '../domain/geometry/walls'
import { describeStudEstimate } from './studFindings'

const STUD_POINTS = [{ offsetCm: 91 }, { offsetCm: 151 }, { offsetCm: 211 }]
const LINE_POINT = { offsetCm: 318, heightCm: 35, pulsing: true }

function describeNorthWall(
    templates: PointTemplate[],
    localization = createLocalization(),
) {
    const { corners, points } = buildRoom({
        id: 'room',
        points: templates.map((template) => ({ wallIndex: 0, ...template })),
    })
    const estimate = estimateStuds(computeWalls(corners)[0], points)
    return describeStudEstimate(estimate, localization).map(
        ({ title, description }) =>
            `${title}: ${description}`.replaceAll('\u00a0', ' '),
    )
}

describe('describeStudEstimate', () => {
    it('returns nothing for a single point', () => {
        expect(describeNorthWall([{ offsetCm: 91 }])).toEqual([])
    })

    it('gives the spacing and the positions to scan next', () => {
        expect(describeNorthWall(STUD_POINTS)).toEqual([
            'Possible studs every 60 cm: Estimate from 3 points, at 91 cm, 151 cm and 211 cm. Scan at ≈ 31 cm and ≈ 271 cm to check.',
        ])
    })

    it('describes one column in the singular', () => {
        expect(describeNorthWall([{ offsetCm: 90 }, { offsetCm: 92 }])).toEqual(
            ['Possible stud: Estimate from 2 points, at 91 cm.'],
        )
    })

    it('uses the language and the units of the user', () => {
        const points = [
            { offsetCm: 10 },
            { offsetCm: 50.6 },
            { offsetCm: 91.2 },
        ]

        const [finding] = describeNorthWall(
            points,
            createLocalization('de', 'in'),
        )

        expect(finding).toContain('Mögliche Ständer alle 16 Zoll')
    })

    it('warns where a line may cross the studs', () => {
        expect(describeNorthWall([...STUD_POINTS, LINE_POINT])[1]).toBe(
            'Possible powered line at point 4: Estimate, at 318 cm. It may cross the possible studs ≈ 35 cm above the floor.',
        )
    })

    it('warns where a line may run along a stud', () => {
        const points = [...STUD_POINTS, { ...LINE_POINT, offsetCm: 160 }]

        expect(describeNorthWall(points)[1]).toContain(
            'It may run along the possible stud at 151 cm.',
        )
    })

    it('warns of every height if the point has none', () => {
        expect(
            describeNorthWall([{ ...LINE_POINT, heightCm: null }])[0],
        ).toContain('at any height')
    })

    it('marks a tapped position as approximate', () => {
        expect(
            describeNorthWall([{ ...LINE_POINT, positionSource: 'tapped' }])[0],
        ).toContain('at ≈ 318 cm')
    })
})
