import type { DatabaseConnection, DatabaseService } from '../services/database'
import { migrateDatabase, MIGRATIONS } from './migrations'

/** Returns a connection to the database at the current schema version. */
export async function openDatabase(
    database: DatabaseService,
): Promise<DatabaseConnection> {
    const connection = await database.openConnection()
    try {
        // Both pragmas default to OFF and apply to one connection only.
        await connection.executeScript(
            'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON',
        )
        await migrateDatabase(connection, MIGRATIONS)
        return connection
    } catch (error) {
        await connection.close()
        throw error
    }
}
