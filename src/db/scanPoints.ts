import type { ScanPoint, ThumbnailPoint } from '../domain/room'
import type { DatabaseConnection } from '../services/database'
import { insertRows } from './insertRows'

const MAX_THUMBNAIL_POINT_COUNT = 20

const EDITABLE_COLUMNS = [
    'xCm',
    'yCm',
    'heightCm',
    'wallLabel',
    'wallStartCornerId',
    'positionSource',
    'note',
] as const

const COLUMNS = [
    ...EDITABLE_COLUMNS,
    'id',
    'roomId',
    'pointNumber',
    'strength',
    'deltaUt',
    'mode',
    'pulsing',
    'snapshotUri',
    'screenX',
    'screenY',
    'createdAt',
] as const

type Row<Point> = Omit<Point, 'pulsing'> & { pulsing: number }

export interface PointKey {
    roomId: string
    pointId: string
}

function parseRow<Point>(
    row: Row<Point>,
): Omit<Point, 'pulsing'> & { pulsing: boolean } {
    return { ...row, pulsing: row.pulsing === 1 }
}

export async function selectScanPoints(
    connection: DatabaseConnection,
    roomId: string,
): Promise<ScanPoint[]> {
    const rows = await connection.selectRows<Row<ScanPoint>>(
        'SELECT * FROM scanPoints WHERE roomId = ? ORDER BY pointNumber',
        [roomId],
    )
    return rows.map(parseRow)
}

export async function selectScanPoint(
    connection: DatabaseConnection,
    { roomId, pointId }: PointKey,
): Promise<ScanPoint | null> {
    const rows = await connection.selectRows<Row<ScanPoint>>(
        'SELECT * FROM scanPoints WHERE roomId = ? AND id = ?',
        [roomId, pointId],
    )
    return rows.map(parseRow).at(0) ?? null
}

/** Returns at most `MAX_THUMBNAIL_POINT_COUNT` points of each room. */
export async function selectThumbnailPoints(
    connection: DatabaseConnection,
): Promise<ThumbnailPoint[]> {
    const rows = await connection.selectRows<Row<ThumbnailPoint>>(
        `SELECT point.id, roomId, pointNumber, xCm, yCm, strength, pulsing
        FROM rooms JOIN scanPoints AS point ON point.rowid IN (
            SELECT rowid FROM scanPoints WHERE roomId = rooms.id
            ORDER BY pulsing DESC, strength DESC LIMIT ?
        )
        ORDER BY pointNumber`,
        [MAX_THUMBNAIL_POINT_COUNT],
    )
    return rows.map(parseRow)
}

export async function countScanPoints(
    connection: DatabaseConnection,
    roomId: string,
): Promise<number> {
    const [{ count }] = await connection.selectRows<{ count: number }>(
        'SELECT COUNT(*) AS count FROM scanPoints WHERE roomId = ?',
        [roomId],
    )
    return count
}

/** Returns true if each of `pointIds` is the id of a point in some room. */
export async function hasAllScanPoints(
    connection: DatabaseConnection,
    pointIds: string[],
): Promise<boolean> {
    const rows = await connection.selectRows(
        `SELECT DISTINCT id FROM scanPoints WHERE id IN (${pointIds.map(() => '?').join()})`,
        pointIds,
    )
    return rows.length === pointIds.length
}

/** A room without points has no entry in the result. */
export async function countScanPointsByRoomId(
    connection: DatabaseConnection,
): Promise<Map<string, number>> {
    const rows = await connection.selectRows<{ roomId: string; count: number }>(
        'SELECT roomId, COUNT(*) AS count FROM scanPoints GROUP BY roomId',
    )
    return new Map(rows.map((row) => [row.roomId, row.count]))
}

/** Returns the distinct `snapshotUri` values of all points. */
export async function selectSnapshotNames(
    connection: DatabaseConnection,
): Promise<string[]> {
    const rows = await connection.selectRows<{ snapshotUri: string }>(
        'SELECT DISTINCT snapshotUri FROM scanPoints WHERE snapshotUri IS NOT NULL',
    )
    return rows.map((row) => row.snapshotUri)
}

export function insertScanPoints(
    connection: DatabaseConnection,
    points: ScanPoint[],
): Promise<void> {
    return insertRows(connection, 'scanPoints', COLUMNS, points)
}

export function updateScanPoint(
    connection: DatabaseConnection,
    point: ScanPoint,
): Promise<void> {
    const assignments = EDITABLE_COLUMNS.map((column) => `${column} = ?`).join()
    return connection.runStatement(
        `UPDATE scanPoints SET ${assignments} WHERE roomId = ? AND id = ?`,
        [
            ...EDITABLE_COLUMNS.map((column) => point[column]),
            point.roomId,
            point.id,
        ],
    )
}

export function deleteScanPoint(
    connection: DatabaseConnection,
    { roomId, pointId }: PointKey,
): Promise<void> {
    return connection.runStatement(
        'DELETE FROM scanPoints WHERE roomId = ? AND id = ?',
        [roomId, pointId],
    )
}
