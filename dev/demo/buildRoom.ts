import { createWallLocation } from '../../src/domain/geometry/pointLocation'
import { computeWalls } from '../../src/domain/geometry/walls'
import type { Room, RoomDetail, ScanPoint } from '../../src/domain/room'
import { createRectangle, type Coordinates } from './outlines'

const DEFAULT_TIMESTAMP = '2026-12-01T09:00:00.000Z'

export interface PointTemplate extends Partial<ScanPoint> {
    /** Without it, the point is on the floor at `xCm`, `yCm`. */
    wallIndex?: number
    offsetCm?: number
}

export interface RoomTemplate extends Partial<Room> {
    id: string
    outline?: Coordinates[]
    points?: PointTemplate[]
}

/** Completes `template` with defaults. The default outline is 400 x 300 cm, and its wall 0 is north. */
export function buildRoom(template: RoomTemplate): RoomDetail {
    const {
        outline = createRectangle(400, 300),
        points = [],
        updatedAt = DEFAULT_TIMESTAMP,
        ...fields
    } = template
    const roomId = fields.id
    const corners = outline.map(([xCm, yCm], index) => ({
        id: `${roomId}-corner-${index}`,
        roomId,
        index,
        xCm,
        yCm,
    }))
    const walls = computeWalls(corners)

    return {
        room: {
            name: 'Room',
            notes: '',
            ceilingHeightCm: null,
            isApproximate: false,
            createdAt: updatedAt,
            updatedAt,
            ...fields,
        },
        corners,
        points: points.map(
            ({ wallIndex, offsetCm = 0, ...pointFields }, index) => ({
                id: `${roomId}-point-${index + 1}`,
                roomId,
                pointNumber: index + 1,
                xCm: 100,
                yCm: 100,
                heightCm: null,
                wallLabel: null,
                wallStartCornerId: null,
                positionSource: wallIndex === undefined ? 'tapped' : 'typed',
                strength: 72,
                deltaUt: 18.9,
                mode: 'metal',
                pulsing: false,
                note: '',
                snapshotUri: null,
                screenX: null,
                screenY: null,
                createdAt: updatedAt,
                ...(wallIndex !== undefined &&
                    createWallLocation(walls[wallIndex], offsetCm)),
                ...pointFields,
            }),
        ),
    }
}
