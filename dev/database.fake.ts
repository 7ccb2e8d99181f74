import initSqlJs, { type Database } from 'sql.js'
import type { DatabaseConnection, SqlValue } from '../src/services/database'
import {
    addDatabaseControls,
    type ControlledDatabase,
} from './databaseControls'

function createConnection(loading: Promise<Database>): DatabaseConnection {
    async function runSql(sql: string, parameters?: SqlValue[]): Promise<void> {
        const database = await loading
        database.run(sql, parameters)
    }

    return {
        executeScript: runSql,
        runStatement: runSql,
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
            loading ??= initSqlJs().then(
                (sqlJs) => new sqlJs.Database(fileBytes),
            )
            const connection = createConnection(loading)
            // ROLLBACK fails unless the previous connection left a transaction open.
            await connection.executeScript('ROLLBACK').catch(() => undefined)
            return connection
        },
    })
}
