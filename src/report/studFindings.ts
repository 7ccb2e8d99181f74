import { sum } from 'd3-array'
import type { TFunction } from 'i18next'
import type { CautionZone, StudEstimate } from '../domain/geometry/studs'
import { isPositionApproximate } from '../domain/room'
import type { Localization } from './localization'

type TextLocalization = Pick<Localization, 't' | 'formatters'>

export interface StudFinding {
    kind: 'studs' | 'poweredLine'
    /** Unique among the findings of one wall. */
    title: string
    description: string
}

/** Returns `a, b and c`. Hermes has no `Intl.ListFormat`. */
function formatList(items: string[], t: TFunction): string {
    if (items.length === 1) {
        return items[0]
    }
    return t('studs.list', {
        leadingItems: items.slice(0, -1).join(', '),
        lastItem: items[items.length - 1],
    })
}

function describeStuds(
    { studs, spacingCm, nextScanOffsetsCm }: StudEstimate,
    { t, formatters: { formatLength } }: TextLocalization,
): StudFinding {
    const sentences: string[] = [
        t('studs.positions', {
            pointCount: sum(studs, (stud) => stud.pointCount),
            offsets: formatList(
                studs.map((stud) => formatLength(stud.offsetCm)),
                t,
            ),
        }),
    ]
    if (nextScanOffsetsCm.length > 0) {
        const offsets = nextScanOffsetsCm.map((offsetCm) =>
            formatLength(offsetCm, { isApproximate: true }),
        )
        sentences.push(t('studs.scanNext', { offsets: formatList(offsets, t) }))
    }
    return {
        kind: 'studs',
        title:
            spacingCm === null
                ? t('studs.columnTitle', { count: studs.length })
                : t('studs.spacingTitle', { spacing: formatLength(spacingCm) }),
        description: sentences.join(' '),
    }
}

function describeHorizontalRoute(
    heightCm: number | null,
    studCount: number,
    { t, formatters }: TextLocalization,
): string {
    if (heightCm === null) {
        return t('studs.lineWithoutHeight')
    }
    if (studCount === 0) {
        return t('studs.lineRoute')
    }
    return t('studs.lineCrossing', {
        count: studCount,
        height: formatters.formatLength(heightCm, { isApproximate: true }),
    })
}

function describeCautionZone(
    { point, offsetCm, overlappedStuds }: CautionZone,
    studCount: number,
    localization: TextLocalization,
): StudFinding {
    const { t, formatters } = localization
    const isApproximate = isPositionApproximate(point)
    const sentences: string[] = [
        t('studs.linePosition', {
            offset: formatters.formatLength(offsetCm, { isApproximate }),
        }),
        describeHorizontalRoute(point.heightCm, studCount, localization),
    ]
    if (overlappedStuds.length > 0) {
        const offsets = overlappedStuds.map((stud) =>
            formatters.formatLength(stud.offsetCm),
        )
        sentences.push(
            t('studs.lineAlongStud', {
                count: offsets.length,
                offsets: formatList(offsets, t),
            }),
        )
    }
    return {
        kind: 'poweredLine',
        title: t('studs.lineTitle', { pointNumber: point.pointNumber }),
        description: sentences.join(' '),
    }
}

/** Returns the translated findings of one wall: its possible studs, then each possible powered line. */
export function describeStudEstimate(
    estimate: StudEstimate,
    localization: TextLocalization,
): StudFinding[] {
    const studCount = estimate.studs.length
    const lineFindings = estimate.cautionZones.map((zone) =>
        describeCautionZone(zone, studCount, localization),
    )
    return studCount === 0
        ? lineFindings
        : [describeStuds(estimate, localization), ...lineFindings]
}
