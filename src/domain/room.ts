import type { ScanMode } from './settings'

// Stored rooms and backups rely on these limits, so none may ever decrease.
export const MAX_ROOM_NAME_LENGTH = 60
export const MAX_ROOM_NOTES_LENGTH = 2000
export const MAX_POINT_NOTE_LENGTH = 500
export const MAX_CORNER_COUNT = 100
export const MAX_POINT_COUNT = 1000

// These three limits keep every backup under MAX_BACKUP_BYTES.
export const MAX_ROOM_COUNT = 300
export const MAX_SNAPSHOT_COUNT = 1000
export const MAX_SNAPSHOT_BYTES = 2_500_000

/** A position on the floor plan. `xCm` increases to the east and `yCm` to the south. */
export interface PlanPosition {
    xCm: number
    yCm: number
}

export interface Room {
    id: string
    name: string
    notes: string
    ceilingHeightCm: number | null
    /** True if the wall lengths come from step counts. */
    isApproximate: boolean
    createdAt: string
    updatedAt: string
}

export interface Corner extends PlanPosition {
    id: string
    roomId: string
    index: number
}

/** The measurement that a scan point stores, captured when the user taps. */
export interface CapturedReading {
    strength: number
    deltaUt: number
    mode: ScanMode
    pulsing: boolean
}

export interface ScanPoint extends PlanPosition, CapturedReading {
    id: string
    roomId: string
    /** Starts at 1 in each room and is never reused, so that a printed report stays valid. */
    pointNumber: number
    heightCm: number | null
    /** A language-neutral label such as `north` or `east-2`; null for a point on the floor. */
    wallLabel: string | null
    /** The corner at which the point's wall starts; null for a point on the floor. */
    wallStartCornerId: string | null
    positionSource: 'typed' | 'tapped' | 'camera'
    note: string
    /** A file name relative to the snapshot directory. */
    snapshotUri: string | null
    screenX: number | null
    screenY: number | null
    createdAt: string
}

/** A room with its corners in `index` order and its points in `pointNumber` order. */
export interface RoomDetail {
    room: Room
    corners: Corner[]
    points: ScanPoint[]
}

/** Everything that is stored about a room. */
export interface StoredRoom extends RoomDetail {
    /** The highest `pointNumber` that was ever assigned, including to deleted points. */
    lastPointNumber: number
}

export type ThumbnailPoint = Pick<
    ScanPoint,
    'id' | 'roomId' | 'pointNumber' | 'xCm' | 'yCm' | 'strength' | 'pulsing'
>

/** A row of the room list. */
export interface RoomSummary {
    room: Room
    corners: Corner[]
    pointCount: number
    /** A bounded selection of the room's points, which prefers pulsing and strong ones. */
    thumbnailPoints: ThumbnailPoint[]
}

/** A point before it is stored. Storing the same `id` twice adds one point. */
export type NewScanPoint = Omit<
    ScanPoint,
    | 'roomId'
    | 'pointNumber'
    | 'snapshotUri'
    | 'screenX'
    | 'screenY'
    | 'createdAt'
>

/** A new point with its position on a photo, as fractions of the photo's width and height. */
export interface NewCameraSpot extends NewScanPoint {
    screenX: number
    screenY: number
}

/** The fields of a point that can change after it is stored. */
export type PointChanges = Partial<
    Pick<
        ScanPoint,
        | 'xCm'
        | 'yCm'
        | 'heightCm'
        | 'wallLabel'
        | 'wallStartCornerId'
        | 'positionSource'
        | 'note'
    >
>

/** Only a `typed` position is a measurement. */
export function isPositionApproximate(point: ScanPoint): boolean {
    return point.positionSource !== 'typed'
}

/** Returns the distinct `snapshotUri` values of `points`. */
export function listSnapshotNames(points: readonly ScanPoint[]): string[] {
    return [...new Set(points.flatMap((point) => point.snapshotUri ?? []))]
}

/** Replaces each `snapshotUri` with its value in `newNames`, or with null if it has none. */
export function replaceSnapshotNames(
    storedRoom: StoredRoom,
    newNames: ReadonlyMap<string | null, string>,
): StoredRoom {
    return {
        ...storedRoom,
        points: storedRoom.points.map((point) => ({
            ...point,
            snapshotUri: newNames.get(point.snapshotUri) ?? null,
        })),
    }
}
