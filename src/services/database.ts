export type SqlValue = string | number | null

export interface DatabaseConnection {
    /** Runs one or more statements that have no parameters. */
    executeScript(sql: string): Promise<void>
    runStatement(sql: string, parameters?: SqlValue[]): Promise<void>
    selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>
    close(): Promise<void>
}

/** The app's SQLite database. */
export interface DatabaseService {
    /** Opens the database, and creates an empty one if none exists. */
    openConnection(): Promise<DatabaseConnection>
}
