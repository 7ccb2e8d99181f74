import { describe, expect, it } from '@jest/globals'
import { createLocalization } from '../../dev/createLocalization'
import { buildRoom, type RoomTemplate } from '../../dev/demo/buildRoom'
import { extractReportText } from '../test/reportText'
import { getPaperSize } from './paper'
import { buildReportHtml } from './reportHtml'

const WALL_POINT = { wallIndex: 0, offsetCm: 166.5, heightCm: 142 }
const PHOTO_POINT = {
    ...WALL_POINT,
    snapshotUri: 'photo.jpg',
    screenX: 0.25,
    screenY: 0.5,
}

function buildHtml(
    template: Partial<RoomTemplate>,
    options?: Partial<Parameters<typeof buildReportHtml>[1]>,
) {
    return buildReportHtml(buildRoom({ id: 'room', ...template }), {
        date: new Date(2027, 0, 8),
        paperSize: getPaperSize('GB'),
        photos: [],
        localization: createLocalization(),
        ...options,
    })
}

function buildText(...parameters: Parameters<typeof buildHtml>) {
    return extractReportText(buildHtml(...parameters))
}

describe('title and notes', () => {
    it('gives the date, the area and the point count', () => {
        expect(buildText({ points: [WALL_POINT] })).toContain(
            'Wall scan report · 8 Jan 2027 · 12.0 m² · 1 point',
        )
    })

    it.each([
        ['name', { name: '<script>' }],
        ['notes', { notes: '<script>' }],
        ['point note', { points: [{ note: '<script>' }] }],
    ])('escapes the %s', (_field, template) => {
        const html = buildHtml(template)

        expect(html).toContain('&lt;script&gt;')
        expect(html).not.toContain('<script>')
    })

    it('says that an unmarked area is not known to be free', () => {
        expect(buildText({})).toContain(
            'An unmarked area is not known to be free',
        )
    })
})

describe('plan', () => {
    it('labels a wall with its length', () => {
        expect(buildText({})).toContain('East · 300 cm')
    })

    it('marks the lengths of a walked room as approximate', () => {
        expect(buildText({ isApproximate: true })).toContain('East · ≈ 300 cm')
    })

    it('lists a wall that is too short for a label', () => {
        const text = buildText({
            outline: [
                [0, 0],
                [4000, 0],
                [4000, 12.5],
                [0, 1000],
            ],
        })

        expect(text).toContain('Not labelled in the plan – East: 12.5 cm')
    })
})

describe('table', () => {
    it('lists a point under its stored number', () => {
        const createdAt = new Date(2027, 0, 8, 9, 32).toISOString()

        expect(
            buildText({
                points: [{ ...WALL_POINT, pointNumber: 7, createdAt }],
            }),
        ).toContain(
            '7 North 166.5 cm 142 cm 72 Strong 18.9 µT Metal 8 Jan 2027, 09:32',
        )
    })

    it.each(['tapped', 'camera'] as const)(
        'marks a %s position as approximate',
        (positionSource) => {
            expect(
                buildText({ points: [{ ...WALL_POINT, positionSource }] }),
            ).toContain('1 North ≈ 167 cm ≈ 142 cm')
        },
    )

    it('states the assumption behind a camera position', () => {
        expect(
            buildText({
                points: [{ ...WALL_POINT, positionSource: 'camera' }],
            }),
        ).toContain('It is wrong unless the photo spans the whole wall.')
    })

    it('gives a floor point no distance from a corner', () => {
        expect(buildText({ points: [{}] })).toContain('1 Floor – – 72')
    })

    it('puts the warning of a pulsing point before its note', () => {
        expect(
            buildText({ points: [{ pulsing: true, note: 'Socket' }] }),
        ).toContain('Possible powered line (estimate) Socket')
    })

    it('uses the language and the units of the user', () => {
        const localization = createLocalization('de', 'in')

        expect(buildText({ points: [WALL_POINT] }, { localization })).toContain(
            '1 Nord 65 9/16 Zoll 55 7/8 Zoll 72 Stark 18,9 µT',
        )
    })
})

describe('elevations', () => {
    it('shows only the walls that have points', () => {
        const text = buildText({ points: [WALL_POINT, { wallIndex: 3 }] })

        expect(text.match(/(North|East|South|West) wall/g)).toEqual([
            'North wall',
            'West wall',
        ])
    })

    it('labels the height of a point', () => {
        expect(buildText({ points: [WALL_POINT] })).toMatch(/North wall.* 142 /)
    })

    it('prefers the height of a pulsing point where labels overlap', () => {
        const linePoint = {
            wallIndex: 0,
            offsetCm: 50,
            heightCm: 144,
            pulsing: true,
        }

        const text = buildText({ points: [WALL_POINT, linePoint] })

        expect(text.split('North wall')[1].match(/≈?14[24]/g)).toEqual(['≈144'])
    })

    it('includes the stud estimate', () => {
        expect(buildText({ points: [WALL_POINT, WALL_POINT] })).toContain(
            'Possible stud Estimate from 2 points, at 166.5 cm.',
        )
    })
})

describe('photos', () => {
    const image = { uri: 'data:image/jpeg;base64,', width: 800, height: 400 }
    const photos = [{ snapshotUri: 'photo.jpg', image }]

    it('draws a spot at its fraction of the scaled photo', () => {
        expect(buildHtml({ points: [PHOTO_POINT] }, { photos })).toMatch(
            /<svg width="316" height="158">.*scale\(0.75\).*translate\(105.33 105.33\)/s,
        )
    })

    it('marks the position of a spot whose marker is merged', () => {
        const points = [
            PHOTO_POINT,
            { ...PHOTO_POINT, screenX: 0.29, strength: 30 },
        ]

        expect(buildHtml({ points }, { photos })).toContain(
            'translate(122.19 105.33)',
        )
    })
})
