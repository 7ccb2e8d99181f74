import { describe, expect, it, jest } from '@jest/globals'
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite'
import { createDatabaseService } from './database'

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }))

async function openConnection() {
    const nativeDatabase = { runAsync: jest.fn(), getAllAsync: jest.fn() }
    jest.mocked(openDatabaseAsync).mockResolvedValue(
        nativeDatabase as unknown as SQLiteDatabase,
    )
    return {
        nativeDatabase,
        connection: await createDatabaseService().openConnection(),
    }
}

describe('createDatabaseService', () => {
    it('opens the file that earlier releases wrote', async () => {
        await openConnection()
        expect(openDatabaseAsync).toHaveBeenCalledWith('wallgauss.db')
    })

    it('binds the parameters of a statement', async () => {
        const { connection, nativeDatabase } = await openConnection()
        await connection.runStatement('DELETE FROM rooms WHERE id = ?', [
            'study',
        ])
        expect(nativeDatabase.runAsync).toHaveBeenCalledWith(
            'DELETE FROM rooms WHERE id = ?',
            ['study'],
        )
    })

    it('binds an empty array to a query without parameters', async () => {
        const { connection, nativeDatabase } = await openConnection()
        await connection.selectRows('PRAGMA user_version')
        expect(nativeDatabase.getAllAsync).toHaveBeenCalledWith(
            'PRAGMA user_version',
            [],
        )
    })
})
