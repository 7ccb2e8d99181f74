import type { DatabaseService, SqlValue } from '../src/services/database'
import { applyFault, createFaultControl, type FaultControl } from './faults'

export interface ControlledDatabase extends DatabaseService {
    controls: Record<
        'databaseOpen' | 'databaseRead' | 'databaseWrite',
        FaultControl
    >
}

/**
 * Adds failure injection to `database`. `databaseRead` and `databaseWrite` affect no statement
 * that runs at start-up, so only `databaseOpen` keeps the app from starting.
 */
export function addDatabaseControls(
    database: DatabaseService,
): ControlledDatabase {
    const controls = {
        databaseOpen: createFaultControl(),
        databaseRead: createFaultControl(),
        databaseWrite: createFaultControl(),
    }

    return {
        controls,
        openConnection: async () => {
            await applyFault(controls.databaseOpen)
            const connection = await database.openConnection()
            return {
                ...connection,
                runStatement: async (sql, parameters) => {
                    await applyFault(controls.databaseWrite)
                    await connection.runStatement(sql, parameters)
                },
                selectRows: async <Row>(
                    sql: string,
                    parameters?: SqlValue[],
                ) => {
                    if (sql.includes('FROM rooms')) {
                        await applyFault(controls.databaseRead)
                    }
                    return connection.selectRows<Row>(sql, parameters)
                },
            }
        },
    }
}
