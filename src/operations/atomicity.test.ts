import { beforeAll, describe, expect, it, jest } from '@jest/globals'
import { buildRoom } from '../../dev/demo/buildRoom'
import { migrateDatabase, MIGRATIONS } from '../db/migrations'
import { createFaultInjector, type FaultKind } from '../test/storageFaults'
import {
    createBackupBytes,
    createNewPoint,
    createNewSpot,
    openTestStorage,
    PHOTO_BYTES,
    readStoredData,
    writeTemporaryFile,
} from '../test/storageHarness'
import { restoreBackup } from './backup/restoreBackup'
import {
    openRoomStorage,
    type RoomStorage,
    type StorageServices,
} from './openRoomStorage'
import { addPoint, deletePoint, saveCameraSpots, updatePoint } from './points'
import { deleteAllData, deleteRoom, renameRoom, saveRoom } from './rooms'

interface OperationContext {
    storage: RoomStorage
    services: StorageServices
    photoUri: string
    backupUri: string
}

type Operation = (context: OperationContext) => Promise<unknown>

const roomId = 'study'
const pointId = 'study-point-1'
const STUDY = buildRoom({
    id: roomId,
    points: [
        { wallIndex: 0, snapshotUri: 'north.jpg' },
        { wallIndex: 1, snapshotUri: 'east.jpg' },
    ],
})
const BACKUP_ROOMS = [
    buildRoom({
        id: roomId,
        updatedAt: '2027-01-01T00:00:00.000Z',
        points: [{ snapshotUri: 'north.jpg' }],
    }),
    buildRoom({ id: 'kitchen', points: [{ snapshotUri: 'south.jpg' }] }),
]

const OPERATIONS: Record<string, Operation> = {
    'creating a room': ({ storage }) =>
        saveRoom(storage, buildRoom({ id: 'hall' })),
    'editing a room': ({ storage }) =>
        saveRoom(storage, {
            ...STUDY,
            changedPoints: [{ id: 'study-point-2', yCm: 40 }],
            removedPointIds: [pointId],
        }),
    'renaming a room': ({ storage }) =>
        renameRoom(storage, { roomId, name: 'Office' }),
    'deleting a room': ({ storage }) => deleteRoom(storage, roomId),
    'adding a point': ({ storage }) =>
        addPoint(storage, { roomId, point: createNewPoint() }),
    'editing a point': ({ storage }) =>
        updatePoint(storage, { roomId, pointId, changes: { note: 'Screw' } }),
    'deleting a point': ({ storage }) =>
        deletePoint(storage, { roomId, pointId }),
    'saving camera spots': ({ storage, photoUri }) =>
        saveCameraSpots(storage, {
            roomId,
            photoUri,
            spots: ['spot-1', 'spot-2'].map(createNewSpot),
        }),
    'restoring a backup': ({ storage, backupUri }) =>
        restoreBackup(storage, { uri: backupUri }),
}

let backupBytes: Uint8Array

beforeAll(async () => {
    backupBytes = await createBackupBytes(BACKUP_ROOMS, Uint8Array.of(1, 2, 3))
    // A fixed clock makes the timestamps of separate runs equal.
    jest.useFakeTimers({ now: Date.parse('2027-02-01T00:00:00.000Z') })
})

async function runWithFault(
    operation: Operation,
    kind: FaultKind,
    stepIndex: number,
) {
    const seeded = await openTestStorage([STUDY])
    const { services, scheduleFault, hasInjectedFault } = createFaultInjector(
        seeded.services,
        kind,
    )
    // Sequential ids make the data of separate runs equal.
    let idCount = 0
    const storage = await openRoomStorage({
        ...services,
        system: { createId: () => `id-${idCount++}` },
    })
    const photoUri = await writeTemporaryFile(storage, PHOTO_BYTES)
    const backupUri = await writeTemporaryFile(storage, backupBytes)

    scheduleFault(stepIndex)
    const [{ status }] = await Promise.allSettled([
        operation({ storage, services, photoUri, backupUri }),
    ])
    return { status, hasFault: hasInjectedFault(), services: seeded.services }
}

/** Runs `operation` once for each of its SQL statements and file operations, with a fault there. */
async function runWithFaultAtEachStep(operation: Operation, kind: FaultKind) {
    const runs = []
    let run = await runWithFault(operation, kind, 0)
    while (run.hasFault) {
        runs.push(run)
        run = await runWithFault(operation, kind, runs.length)
    }
    expect(runs.length).toBeGreaterThan(3)
    return runs
}

async function readAfterRestart({ services }: { services: StorageServices }) {
    return readStoredData(await openRoomStorage(services))
}

async function readInitialData() {
    return readStoredData(await openTestStorage([STUDY]))
}

describe.each<FaultKind>(['error', 'crash'])(
    'with an injected %s at each step',
    (kind) => {
        it.each(Object.entries(OPERATIONS))(
            '%s is complete if it resolves and has no effect if it rejects',
            async (_name, operation) => {
                const expected = {
                    rejected: await readInitialData(),
                    fulfilled: await readAfterRestart(
                        await runWithFault(operation, kind, Infinity),
                    ),
                }
                expect(expected.fulfilled).not.toEqual(expected.rejected)
                for (const run of await runWithFaultAtEachStep(
                    operation,
                    kind,
                )) {
                    expect(await readAfterRestart(run)).toEqual(
                        expected[run.status],
                    )
                }
            },
        )

        it('deleting all data deletes everything or nothing', async () => {
            const expected = [
                await readInitialData(),
                { rooms: [], snapshotFileCount: 0 },
            ]
            const operation: Operation = ({ storage }) => deleteAllData(storage)
            for (const run of await runWithFaultAtEachStep(operation, kind)) {
                expect(expected).toContainEqual(await readAfterRestart(run))
            }
        })

        it('opening the storage loses nothing', async () => {
            const expected = await readInitialData()
            const operation: Operation = ({ services }) =>
                openRoomStorage(services)
            for (const run of await runWithFaultAtEachStep(operation, kind)) {
                expect(await readAfterRestart(run)).toEqual(expected)
            }
        })

        it('a migration that is retried after a restart applies exactly once', async () => {
            const migrations = [
                ...MIGRATIONS,
                'UPDATE corners SET xCm = 10 * xCm; ALTER TABLE corners ADD zCm REAL',
            ]
            const runMigrations = async ({
                services,
            }: {
                services: StorageServices
            }) => {
                const connection = await services.database.openConnection()
                await migrateDatabase(connection, migrations)
                return connection
            }
            for (const run of await runWithFaultAtEachStep(
                runMigrations,
                kind,
            )) {
                const connection = await runMigrations(run)
                expect(
                    await connection.selectRows(
                        'SELECT xCm, zCm FROM corners WHERE "index" = 1',
                    ),
                ).toEqual([{ xCm: 4000, zCm: null }])
            }
        })
    },
)
