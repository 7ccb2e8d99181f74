import { assertWithinLimit } from '../domain/storageError'
import type { DatabaseConnection } from '../services/database'
import { runTransaction } from './transaction'

/** The script at index `n` migrates schema version `n` to `n + 1`. Never edit a released script. */
export const MIGRATIONS = [
    `CREATE TABLE rooms (
        id TEXT NOT NULL PRIMARY KEY,
        name TEXT NOT NULL,
        notes TEXT NOT NULL,
        ceilingHeightCm REAL,
        isApproximate INTEGER NOT NULL,
        lastPointNumber INTEGER NOT NULL,
        createdAt TEXT NOT NULL,
        updatedAt TEXT NOT NULL
    ) STRICT;

    CREATE TABLE corners (
        id TEXT NOT NULL,
        roomId TEXT NOT NULL REFERENCES rooms (id) ON DELETE CASCADE,
        "index" INTEGER NOT NULL,
        xCm REAL NOT NULL,
        yCm REAL NOT NULL,
        PRIMARY KEY (roomId, id),
        UNIQUE (roomId, "index")
    ) STRICT;

    CREATE TABLE scanPoints (
        id TEXT NOT NULL,
        roomId TEXT NOT NULL REFERENCES rooms (id) ON DELETE CASCADE,
        pointNumber INTEGER NOT NULL,
        xCm REAL NOT NULL,
        yCm REAL NOT NULL,
        heightCm REAL,
        wallLabel TEXT,
        wallStartCornerId TEXT,
        positionSource TEXT NOT NULL,
        strength INTEGER NOT NULL,
        deltaUt REAL NOT NULL,
        mode TEXT NOT NULL,
        pulsing INTEGER NOT NULL,
        note TEXT NOT NULL,
        snapshotUri TEXT,
        screenX REAL,
        screenY REAL,
        createdAt TEXT NOT NULL,
        PRIMARY KEY (roomId, id),
        UNIQUE (roomId, pointNumber),
        FOREIGN KEY (roomId, wallStartCornerId) REFERENCES corners (roomId, id)
    ) STRICT;

    CREATE INDEX scanPointsBySnapshot ON scanPoints (snapshotUri)
        WHERE snapshotUri IS NOT NULL;`,
]

/** Applies each pending migration in its own transaction. Rejects a schema from a later release. */
export async function migrateDatabase(
    connection: DatabaseConnection,
    migrations: string[],
): Promise<void> {
    const [{ user_version: storedVersion }] = await connection.selectRows<{
        user_version: number
    }>('PRAGMA user_version')
    assertWithinLimit('newerDatabase', storedVersion, migrations.length)

    for (let version = storedVersion; version < migrations.length; version++) {
        await runTransaction(connection, async () => {
            await connection.executeScript(migrations[version])
            await connection.executeScript(
                `PRAGMA user_version = ${version + 1}`,
            )
        })
    }
}
