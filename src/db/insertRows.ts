import type { DatabaseConnection, SqlValue } from '../services/database'

/**
 * Inserts `rows` with one statement, because each statement costs three native calls. SQLite binds
 * at most 32,766 values, which is enough for the points of one room. Booleans become 0 or 1.
 */
export async function insertRows<Column extends string>(
    connection: DatabaseConnection,
    table: string,
    columns: readonly Column[],
    rows: Record<NoInfer<Column>, SqlValue | boolean>[],
): Promise<void> {
    if (rows.length === 0) {
        return
    }
    const columnList = columns.map((column) => `"${column}"`).join()
    const placeholders = `(${columns.map(() => '?').join()})`
    const values = rows.flatMap((row) =>
        columns.map((column): SqlValue | boolean => row[column]),
    )
    await connection.runStatement(
        `INSERT INTO ${table} (${columnList}) VALUES ${rows.map(() => placeholders).join()}`,
        values.map((value) =>
            typeof value === 'boolean' ? Number(value) : value,
        ),
    )
}
