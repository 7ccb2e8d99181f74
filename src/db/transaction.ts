import type { DatabaseConnection } from '../services/database'

export type DatabaseTask<Result> = (
    connection: DatabaseConnection,
) => Promise<Result>

/** Commits all of the statements of `task` or none. The caller must have exclusive use of `connection`. */
export async function runTransaction<Result>(
    connection: DatabaseConnection,
    task: DatabaseTask<Result>,
): Promise<Result> {
    try {
        await connection.executeScript('BEGIN')
        const result = await task(connection)
        await connection.executeScript('COMMIT')
        return result
    } catch (error) {
        // SQLite rolls back by itself after some errors, such as a full disk. ROLLBACK then fails.
        await connection.executeScript('ROLLBACK').catch(() => undefined)
        throw error
    }
}
