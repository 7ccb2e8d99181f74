import { format } from 'date-fns/format'
import {
    MAX_ROOM_NAME_LENGTH,
    type RoomDetail,
    type ScanPoint,
    type StoredRoom,
} from './room'

const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/

/**
 * `update` replaces a stored room with a version that includes all of it. `keepBoth` stores the
 * older of two conflicting versions as a copy. No action loses stored data.
 */
export type RestoreAction =
    'add' | 'update' | 'keepBoth' | 'skipOlder' | 'skipUnchanged'

export interface PlannedRoom {
    id: string
    name: string
    action: RestoreAction
}

/** The effect of restoring a backup. */
export interface RestorePlan {
    backupCreatedAt: string
    rooms: PlannedRoom[]
}

function hasEqualFields<Row extends object>(
    row: Row,
    other: Row | undefined,
    ignoredKeys: (keyof Row)[] = [],
): boolean {
    return (Object.keys(row) as (keyof Row)[]).every(
        (key) => ignoredKeys.includes(key) || row[key] === other?.[key],
    )
}

/** A restore renames snapshots, and a point's photo never changes, so only its presence counts. */
function includesPoint(
    superset: ScanPoint | undefined,
    point: ScanPoint,
): boolean {
    return (
        hasEqualFields(point, superset, ['snapshotUri']) &&
        (point.snapshotUri === null || superset?.snapshotUri !== null)
    )
}

/** Returns true if `superset` has the notes, the outline and every point of `subset` unchanged. */
function includesRoom(superset: RoomDetail, subset: RoomDetail): boolean {
    const pointsById = new Map(
        superset.points.map((point) => [point.id, point]),
    )
    return (
        hasEqualFields(subset.room, superset.room, ['name', 'updatedAt']) &&
        subset.corners.length === superset.corners.length &&
        subset.corners.every((corner, index) =>
            hasEqualFields(corner, superset.corners[index]),
        ) &&
        subset.points.every((point) =>
            includesPoint(pointsById.get(point.id), point),
        )
    )
}

export function isOlderVersion(detail: RoomDetail, other: RoomDetail): boolean {
    return detail.room.updatedAt < other.room.updatedAt
}

/**
 * Compares a room from a backup with the stored room that has its id. The clocks of two phones can
 * disagree, so a later `updatedAt` alone never justifies overwriting.
 */
export function chooseRestoreAction(
    backupRoom: RoomDetail,
    storedRoom: RoomDetail,
): RestoreAction {
    if (isOlderVersion(backupRoom, storedRoom)) {
        return 'skipOlder'
    }
    if (
        backupRoom.room.updatedAt === storedRoom.room.updatedAt &&
        includesRoom(storedRoom, backupRoom)
    ) {
        return 'skipUnchanged'
    }
    return includesRoom(backupRoom, storedRoom) ? 'update' : 'keepBoth'
}

/**
 * Returns the ids of the points that another phone added to `backupRoom`. Unlike those of deleted
 * points, their numbers are unassigned in `storedRoom` or belong to other points.
 */
export function listForeignPointIds(
    backupRoom: RoomDetail,
    storedRoom: StoredRoom,
): string[] {
    const idsByNumber = new Map(
        storedRoom.points.map((point) => [point.pointNumber, point.id]),
    )
    return backupRoom.points
        .filter(({ id, pointNumber }) =>
            idsByNumber.has(pointNumber)
                ? idsByNumber.get(pointNumber) !== id
                : pointNumber > storedRoom.lastPointNumber,
        )
        .map((point) => point.id)
}

/** Returns `storedRoom` under `roomId`, with the date of its last change appended to its name. */
export function createDatedCopy(
    storedRoom: StoredRoom,
    roomId: string,
): StoredRoom {
    const { room, corners, points } = storedRoom
    const suffix = ` (${format(room.updatedAt, 'yyyy-MM-dd')})`
    const baseName = room.name
        .slice(0, MAX_ROOM_NAME_LENGTH - suffix.length)
        .replace(TRAILING_HIGH_SURROGATE, '')
    return {
        ...storedRoom,
        room: { ...room, id: roomId, name: baseName + suffix },
        corners: corners.map((corner) => ({ ...corner, roomId })),
        points: points.map((point) => ({ ...point, roomId })),
    }
}

export function isRoomRestored({ action }: PlannedRoom): boolean {
    return action !== 'skipOlder' && action !== 'skipUnchanged'
}
