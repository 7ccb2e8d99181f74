import { format } from 'date-fns/format'
import { unparse } from 'papaparse'
import { computeFloorOffset } from '../domain/geometry/floorOffset'
import { findWallOffset } from '../domain/geometry/pointLocation'
import { computeWalls } from '../domain/geometry/walls'
import type { RoomDetail, ScanPoint } from '../domain/room'
import { getBand } from '../domain/signal/strength'
import { CM_PER_INCH } from '../domain/units/length'
import type { Localization } from './localization'

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff'
/** Papa Parse's default pattern misses text that has leading spaces or more than one line. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/

type Column = [title: string, getValue: (point: ScanPoint) => string | number]

/** Returns a column of decimal numbers, since a spreadsheet reads `1/2` as a date. */
function createLengthColumn(
    title: string,
    getLengthCm: (point: ScanPoint) => number | null,
    { formatters: { formatNumber, lengthUnit }, units }: Localization,
): Column {
    return [
        `${title} (${lengthUnit})`,
        (point) => {
            const lengthCm = getLengthCm(point)
            if (lengthCm === null) {
                return ''
            }
            return units === 'cm'
                ? formatNumber(lengthCm, 1)
                : formatNumber(lengthCm / CM_PER_INCH, 2)
        },
    ]
}

function createColumns(
    { corners }: RoomDetail,
    localization: Localization,
): Column[] {
    const { t, formatters } = localization
    const walls = computeWalls(corners)
    return [
        [t('report.columns.number'), (point) => point.pointNumber],
        [
            t('report.columns.wall'),
            (point) => formatters.formatWallLabel(point.wallLabel),
        ],
        createLengthColumn(
            t('report.columns.offset'),
            (point) => findWallOffset(walls, point)?.offsetCm ?? null,
            localization,
        ),
        createLengthColumn(
            t('report.columns.height'),
            (point) => point.heightCm,
            localization,
        ),
        createLengthColumn(
            t('report.csv.planX'),
            (point) => computeFloorOffset(corners, point).fromWestCm,
            localization,
        ),
        createLengthColumn(
            t('report.csv.planY'),
            (point) => computeFloorOffset(corners, point).fromNorthCm,
            localization,
        ),
        [
            t('report.csv.position'),
            (point) => t(`report.csv.positions.${point.positionSource}`),
        ],
        [t('report.columns.strength'), (point) => point.strength],
        [
            t('report.csv.band'),
            (point) => t(`scan.bands.${getBand(point.strength)}`),
        ],
        [
            `${t('report.columns.change')} (µT)`,
            (point) => formatters.formatNumber(point.deltaUt, 1),
        ],
        [t('report.columns.mode'), (point) => t(`scan.modes.${point.mode}`)],
        // "No" would claim that there is no line, so the cell stays empty.
        [
            t('report.poweredLine'),
            (point) => (point.pulsing ? t('report.csv.yes') : ''),
        ],
        [t('report.csv.note'), (point) => point.note],
        [
            t('report.columns.time'),
            (point) => format(point.createdAt, 'yyyy-MM-dd HH:mm:ss'),
        ],
    ]
}

/** Builds a CSV file of a room's points. A language with a decimal comma gets semicolons, as Excel expects. */
export function buildPointsCsv(
    detail: RoomDetail,
    localization: Localization,
): string {
    const columns = createColumns(detail, localization)
    const rows = [
        columns.map(([title]) => title),
        ...detail.points.map((point) =>
            columns.map(([, getValue]) => getValue(point)),
        ),
    ]
    const hasDecimalComma = localization.t('measure.decimalSeparator') === ','
    return (
        BYTE_ORDER_MARK +
        unparse(rows, {
            delimiter: hasDecimalComma ? ';' : ',',
            escapeFormulae: FORMULA_PATTERN,
        })
    )
}
