import initSqlJs, { type Database } from 'sql.js'
import type { DatabaseConnection, SqlValue } from '../src/services/database'
import {
    addDatabaseControls,
    type ControlledDatabase,
} from './databaseControls'

function createConnection(loading: Promise<Database>): DatabaseConnection {
    return {
        executeScript: async (sql) => {
            const database = await loading
            database.run(sql)
        },
        runStatement: async (sql, parameters = []) => {
            const database = await loading
            database.run(sql, parameters)
        },
        selectRows: async <Row>(sql: string, parameters?: SqlValue[]) => {
            const statement = (await loading).prepare(sql, parameters)
            const rows: Row[] = []
            while (statement.step()) {
                rows.push(statement.getAsObject() as Row)
            }
            statement.free()
            return rows
        },
        close: () => Promise.resolve(),
    }
}

/**
 * Creates an in-memory SQLite database for Node, empty or from the bytes of a database file.
 * Opening it again acts as a restart: committed rows remain, and an open transaction is lost.
 */
export function createFakeDatabase(fileBytes?: Uint8Array): ControlledDatabase {
    let loading: Promise<Database> | undefined

    return addDatabaseControls({
        openConnection: async () => {
            if (loading) {
                // export() closes and reopens the underlying connection.
                const database = await loading
                database.export()
            }
            loading ??= initSqlJs().then(
                (sqlJs) => new sqlJs.Database(fileBytes),
            )
            return createConnection(loading)
        },
    })
}
