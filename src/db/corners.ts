import type { Corner } from '../domain/room'
import type { DatabaseConnection } from '../services/database'
import { insertRows } from './insertRows'

const COLUMNS = ['id', 'roomId', 'index', 'xCm', 'yCm'] as const

export function selectCorners(
    connection: DatabaseConnection,
    roomId: string,
): Promise<Corner[]> {
    return connection.selectRows(
        'SELECT * FROM corners WHERE roomId = ? ORDER BY "index"',
        [roomId],
    )
}

export function selectAllCorners(
    connection: DatabaseConnection,
): Promise<Corner[]> {
    return connection.selectRows(
        'SELECT * FROM corners ORDER BY roomId, "index"',
    )
}

export function insertCorners(
    connection: DatabaseConnection,
    corners: Corner[],
): Promise<void> {
    return insertRows(connection, 'corners', COLUMNS, corners)
}
