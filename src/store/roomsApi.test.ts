import { beforeAll, describe, expect, it, jest } from '@jest/globals'
import { configureStore } from '@reduxjs/toolkit'
import { buildRoom } from '../../dev/demo/buildRoom'
import { getRoom, listRooms } from '../operations/rooms'
import { createNewPoint, openTestStorage } from '../test/storageHarness'
import { roomsApi } from './roomsApi'

const { endpoints, util } = roomsApi
const roomId = 'study'
const pointId = 'study-point-1'
const STUDY = buildRoom({ id: roomId, points: [{}] })

async function createStore() {
    const storage = await openTestStorage([STUDY])
    const { dispatch } = configureStore({
        reducer: { [roomsApi.reducerPath]: roomsApi.reducer },
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({
                thunk: { extraArgument: { storage } },
            }).concat(roomsApi.middleware),
    })
    return { dispatch, storage }
}

type Dispatch = Awaited<ReturnType<typeof createStore>>['dispatch']

async function readCachedQueries(dispatch: Dispatch) {
    await Promise.all(dispatch(util.getRunningQueriesThunk()))
    return [
        await dispatch(endpoints.listRooms.initiate(undefined)).unwrap(),
        await dispatch(endpoints.getRoom.initiate(roomId)).unwrap(),
    ]
}

beforeAll(() => {
    // RTK Query's timers would outlive the tests.
    jest.useFakeTimers()
})

describe('roomsApi', () => {
    it.each<[string, (dispatch: Dispatch) => { unwrap(): Promise<unknown> }]>([
        [
            'saveRoom',
            (dispatch) => dispatch(endpoints.saveRoom.initiate(STUDY)),
        ],
        [
            'renameRoom',
            (dispatch) =>
                dispatch(
                    endpoints.renameRoom.initiate({ roomId, name: 'Office' }),
                ),
        ],
        [
            'deleteRoom',
            (dispatch) => dispatch(endpoints.deleteRoom.initiate(roomId)),
        ],
        [
            'addPoint',
            (dispatch) =>
                dispatch(
                    endpoints.addPoint.initiate({
                        roomId,
                        point: createNewPoint(),
                    }),
                ),
        ],
        [
            'updatePoint',
            (dispatch) =>
                dispatch(
                    endpoints.updatePoint.initiate({
                        roomId,
                        pointId,
                        changes: { xCm: 1 },
                    }),
                ),
        ],
        [
            'deletePoint',
            (dispatch) =>
                dispatch(endpoints.deletePoint.initiate({ roomId, pointId })),
        ],
        [
            'deleteAllData',
            (dispatch) => dispatch(endpoints.deleteAllData.initiate(undefined)),
        ],
    ])(
        'refreshes the cached list and room after %s',
        async (_name, startMutation) => {
            const { dispatch, storage } = await createStore()
            await readCachedQueries(dispatch)
            await startMutation(dispatch).unwrap()
            expect(await readCachedQueries(dispatch)).toEqual([
                await listRooms(storage),
                await getRoom(storage, roomId),
            ])
        },
    )

    it('reports a failed write as ioFailure', async () => {
        const { dispatch, storage } = await createStore()
        storage.services.database.controls.databaseWrite.setValue('fails')
        const { error } = await dispatch(endpoints.deleteRoom.initiate(roomId))
        expect(error).toMatchObject({ code: 'ioFailure' })
    })
})
