/**
 * The stored form of a room, which saving, backing up and restoring all enforce. A stricter rule
 * here would reject existing rooms and backups, so rules for new input belong elsewhere.
 */
import { z } from 'zod'
import { computeDistanceCm } from './geometry/plan'
import {
    MAX_CORNER_COUNT,
    MAX_POINT_COUNT,
    MAX_POINT_NOTE_LENGTH,
    MAX_ROOM_NAME_LENGTH,
    MAX_ROOM_NOTES_LENGTH,
    type PlanPosition,
    type ScanPoint,
    type StoredRoom,
} from './room'
import { fractionSchema, scanModeSchema } from './settings'

// These bounds are far wider than the editor's. They only exclude rooms that cannot be drawn.
const MIN_STORED_WALL_LENGTH_CM = 1
const MAX_STORED_LENGTH_CM = 1_000_000

const coordinateSchema = z
    .number()
    .min(-MAX_STORED_LENGTH_CM)
    .max(MAX_STORED_LENGTH_CM)
const identifierSchema = z.string().regex(/^[\w.:-]{1,64}$/)

/** The format of `Date.toISOString`, whose lexical order is chronological. */
export const timestampSchema = z.iso.datetime({ precision: 3 })

// expo-sqlite truncates text at a NUL character on iOS.
const textSchema = z
    .string()
    .refine((text) => !text.includes('\0'), 'Text must not contain NUL')

export const roomNameSchema = textSchema.trim().min(1).max(MAX_ROOM_NAME_LENGTH)

const roomSchema = z.object({
    id: identifierSchema,
    name: roomNameSchema,
    notes: textSchema.max(MAX_ROOM_NOTES_LENGTH),
    ceilingHeightCm: coordinateSchema.positive().nullable(),
    isApproximate: z.boolean(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
})

const cornerSchema = z.object({
    id: identifierSchema,
    roomId: identifierSchema,
    index: z.int(),
    xCm: coordinateSchema,
    yCm: coordinateSchema,
})

export const scanPointSchema: z.ZodType<ScanPoint> = z.object({
    id: identifierSchema,
    roomId: identifierSchema,
    pointNumber: z.int32().positive(),
    xCm: coordinateSchema,
    yCm: coordinateSchema,
    heightCm: coordinateSchema.nonnegative().nullable(),
    wallLabel: identifierSchema.nullable(),
    wallStartCornerId: identifierSchema.nullable(),
    positionSource: z.enum(['typed', 'tapped', 'camera']),
    strength: z.int().min(0).max(100),
    deltaUt: z.number(),
    mode: scanModeSchema,
    pulsing: z.boolean(),
    note: textSchema.max(MAX_POINT_NOTE_LENGTH),
    snapshotUri: identifierSchema.nullable(),
    screenX: fractionSchema.nullable(),
    screenY: fractionSchema.nullable(),
    createdAt: timestampSchema,
})

function hasDrawableWalls(corners: PlanPosition[]): boolean {
    return corners.every(
        (corner, index) =>
            computeDistanceCm(corner, corners[(index + 1) % corners.length]) >=
            MIN_STORED_WALL_LENGTH_CM,
    )
}

function hasUniqueIds(rows: { id: string }[]): boolean {
    return new Set(rows.map((row) => row.id)).size === rows.length
}

function hasConsistentCorners({ room, corners }: StoredRoom): boolean {
    return (
        hasUniqueIds(corners) &&
        corners.every(
            (corner, index) =>
                corner.roomId === room.id && corner.index === index,
        )
    )
}

function hasConsistentPoints({ room, corners, points }: StoredRoom): boolean {
    const cornerIds = new Set([null, ...corners.map((corner) => corner.id)])
    return (
        hasUniqueIds(points) &&
        points.every(
            (point) =>
                point.roomId === room.id &&
                cornerIds.has(point.wallStartCornerId),
        )
    )
}

function hasIncreasingPointNumbers({
    points,
    lastPointNumber,
}: StoredRoom): boolean {
    return points.every(
        (point, index) =>
            point.pointNumber <
            (points.at(index + 1)?.pointNumber ?? lastPointNumber + 1),
    )
}

export const storedRoomSchema: z.ZodType<StoredRoom> = z
    .object({
        room: roomSchema,
        corners: z
            .array(cornerSchema)
            .min(3)
            .max(MAX_CORNER_COUNT)
            .refine(
                hasDrawableWalls,
                `Each wall must be >= ${MIN_STORED_WALL_LENGTH_CM} cm long`,
            ),
        points: z.array(scanPointSchema).max(MAX_POINT_COUNT),
        lastPointNumber: z.int32().nonnegative(),
    })
    .refine(
        hasConsistentCorners,
        'corners must have unique ids, the id of the room and consecutive indices',
    )
    .refine(
        hasConsistentPoints,
        'points must have unique ids, and refer to the room and its corners',
    )
    .refine(
        hasIncreasingPointNumbers,
        'pointNumber must increase and be <= lastPointNumber',
    )
