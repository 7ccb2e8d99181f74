import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react'
import type { RestorePlan } from '../domain/restorePlan'
import type { RoomDetail, RoomSummary, ScanPoint } from '../domain/room'
import { toStorageFailure, type StorageFailure } from '../domain/storageError'
import {
    createBackup,
    getStorageTotals,
    type StorageTotals,
} from '../operations/backup/createBackup'
import type { ProgressOptions } from '../operations/backup/progress'
import {
    planRestore,
    restoreBackup,
    type RestoreRequest,
} from '../operations/backup/restoreBackup'
import type { RoomStorage } from '../operations/openRoomStorage'
import {
    addPoint,
    deletePoint,
    saveCameraSpots,
    updatePoint,
} from '../operations/points'
import {
    deleteAllData,
    deleteRoom,
    getRoom,
    listRooms,
    renameRoom,
    saveRoom,
} from '../operations/rooms'
import type { SharedFile } from '../services/sharing'
import type { StoreDependencies } from './dependencies'

type StorageQuery = (storage: RoomStorage) => Promise<unknown>
type Operation<Request> = (
    storage: RoomStorage,
    request: Request,
) => Promise<unknown>
type OperationRequest<Type> =
    Type extends Operation<infer Request> ? Request : never
type Tag = 'RoomList' | { type: 'Room'; id: string }

const runStorageQuery: BaseQueryFn<
    StorageQuery,
    unknown,
    StorageFailure
> = async (query, { extra }) => {
    try {
        // RTK Query treats undefined data as a malformed result.
        return {
            data: (await query((extra as StoreDependencies).storage)) ?? null,
        }
    } catch (error) {
        return { error: toStorageFailure(error) }
    }
}

function createQuery<Request>(
    operation: Operation<Request>,
): (request: Request) => StorageQuery {
    return (request) => (storage) => operation(storage, request)
}

function getRoomTags(roomId: string): Tag[] {
    return ['RoomList', { type: 'Room', id: roomId }]
}

function getRequestTags(
    _result: unknown,
    _error: unknown,
    request: { roomId: string },
): Tag[] {
    return getRoomTags(request.roomId)
}

/** Cached access to the stored rooms. A mutation refreshes the queries that it affects. */
export const roomsApi = createApi({
    reducerPath: 'roomsApi',
    baseQuery: runStorageQuery,
    tagTypes: ['RoomList', 'Room'],
    endpoints: (build) => ({
        listRooms: build.query<RoomSummary[], undefined>({
            query: createQuery(listRooms),
            providesTags: ['RoomList'],
        }),
        getRoom: build.query<RoomDetail | null, string>({
            query: createQuery(getRoom),
            providesTags: (_result, _error, id) => [{ type: 'Room', id }],
        }),
        saveRoom: build.mutation<RoomDetail, OperationRequest<typeof saveRoom>>(
            {
                query: createQuery(saveRoom),
                invalidatesTags: (_result, _error, { room }) =>
                    getRoomTags(room.id),
            },
        ),
        renameRoom: build.mutation<null, OperationRequest<typeof renameRoom>>({
            query: createQuery(renameRoom),
            invalidatesTags: getRequestTags,
        }),
        deleteRoom: build.mutation<null, string>({
            query: createQuery(deleteRoom),
            invalidatesTags: (_result, _error, roomId) => getRoomTags(roomId),
        }),
        addPoint: build.mutation<ScanPoint, OperationRequest<typeof addPoint>>({
            query: createQuery(addPoint),
            invalidatesTags: getRequestTags,
        }),
        saveCameraSpots: build.mutation<
            ScanPoint[],
            OperationRequest<typeof saveCameraSpots>
        >({
            query: createQuery(saveCameraSpots),
            invalidatesTags: getRequestTags,
        }),
        updatePoint: build.mutation<
            ScanPoint,
            OperationRequest<typeof updatePoint>
        >({
            query: createQuery(updatePoint),
            invalidatesTags: getRequestTags,
        }),
        deletePoint: build.mutation<null, OperationRequest<typeof deletePoint>>(
            {
                query: createQuery(deletePoint),
                invalidatesTags: getRequestTags,
            },
        ),
        deleteAllData: build.mutation<null, undefined>({
            query: createQuery(deleteAllData),
            invalidatesTags: ['RoomList', 'Room'],
        }),
        getStorageTotals: build.query<StorageTotals, undefined>({
            query: createQuery(getStorageTotals),
            providesTags: ['RoomList'],
        }),
        createBackup: build.mutation<SharedFile, ProgressOptions>({
            query: createQuery(createBackup),
        }),
        planRestore: build.mutation<RestorePlan, RestoreRequest>({
            query: createQuery(planRestore),
        }),
        restoreBackup: build.mutation<RestorePlan, RestoreRequest>({
            query: createQuery(restoreBackup),
            invalidatesTags: ['RoomList', 'Room'],
        }),
    }),
})

export const {
    useListRoomsQuery,
    useGetRoomQuery,
    useSaveRoomMutation,
    useRenameRoomMutation,
    useDeleteRoomMutation,
    useAddPointMutation,
    useSaveCameraSpotsMutation,
    useUpdatePointMutation,
    useDeletePointMutation,
    useGetStorageTotalsQuery,
    useCreateBackupMutation,
    usePlanRestoreMutation,
    useRestoreBackupMutation,
} = roomsApi
