import type { ScanMode } from './settings'

export const MAX_ROOM_NAME_LENGTH = 60
export const MAX_ROOM_NOTES_LENGTH = 2000
export const MAX_POINT_NOTE_LENGTH = 500
export const MAX_CORNER_COUNT = 100
export const MAX_POINT_COUNT = 1000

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
    /** Only a `typed` position is a measurement. The others are displayed as approximate. */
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
