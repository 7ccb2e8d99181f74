import { openDatabaseAsync } from 'expo-sqlite'
import type { DatabaseService } from '../database'

const DATABASE_NAME = 'wallgauss.db'

export function createDatabaseService(): DatabaseService {
    return {
        openConnection: async () => {
            const database = await openDatabaseAsync(DATABASE_NAME)
            return {
                executeScript: (sql) => database.execAsync(sql),
                runStatement: async (sql, parameters = []) => {
                    await database.runAsync(sql, parameters)
                },
                selectRows: (sql, parameters = []) =>
                    database.getAllAsync(sql, parameters),
                close: () => database.closeAsync(),
            }
        },
    }
}
