import { subDays } from 'date-fns/subDays'
import type { RoomDetail } from '../../src/domain/room'
import { buildRoom, type PointTemplate } from './buildRoom'
import { createRectangle } from './outlines'

const POWERED_LINE: PointTemplate = {
    strength: 41,
    deltaUt: 1.3,
    mode: 'wire',
    pulsing: true,
}

const KITCHEN_SPOT: PointTemplate = {
    wallIndex: 1,
    positionSource: 'camera',
    snapshotUri: 'kitchen-east.jpg',
}

function getPastTimestamp(dayCount: number): string {
    return subDays(new Date(), dayCount).toISOString()
}

function createLivingRoom(): RoomDetail {
    return buildRoom({
        id: 'living-room',
        name: 'Living room',
        notes: 'The TV bracket goes on the north wall.',
        ceilingHeightCm: 250,
        updatedAt: getPastTimestamp(0),
        outline: [
            [0, 0],
            [465, 0],
            [465, 290],
            [300, 290],
            [300, 480],
            [0, 480],
        ],
        points: [
            {
                wallIndex: 0,
                offsetCm: 105,
                heightCm: 141,
                strength: 78,
                deltaUt: 20.4,
            },
            {
                wallIndex: 0,
                offsetCm: 166,
                heightCm: 142,
                strength: 86,
                deltaUt: 22.4,
                note: 'Screw behind the TV bracket, top left hole.',
            },
            {
                wallIndex: 0,
                offsetCm: 227,
                heightCm: 146,
                strength: 71,
                deltaUt: 18.7,
            },
            {
                ...POWERED_LINE,
                wallIndex: 0,
                offsetCm: 381,
                heightCm: 70,
                note: 'Above the socket, with the kettle on.',
            },
            {
                wallIndex: 5,
                offsetCm: 114,
                heightCm: 95,
                strength: 34,
                deltaUt: 9.4,
                positionSource: 'camera',
                snapshotUri: 'living-room-west.jpg',
                screenX: 0.2375,
                screenY: 0.57,
            },
            { xCm: 198, yCm: 256, strength: 14, deltaUt: 4.4 },
        ],
    })
}

function createStudy(): RoomDetail {
    return buildRoom({
        id: 'study',
        name: 'Study',
        notes: 'Drywall on timber',
        ceilingHeightCm: 250,
        updatedAt: getPastTimestamp(9),
        points: [
            { wallIndex: 0, offsetCm: 91, heightCm: 142 },
            { wallIndex: 0, offsetCm: 151, heightCm: 141 },
            { wallIndex: 0, offsetCm: 211, heightCm: 147 },
            { ...POWERED_LINE, wallIndex: 0, offsetCm: 318, heightCm: 35 },
            {
                wallIndex: 0,
                offsetCm: 151,
                heightCm: 85,
                strength: 52,
                deltaUt: 13.9,
            },
            { wallIndex: 3, offsetCm: 120, positionSource: 'tapped' },
        ],
    })
}

/** Returns the sample rooms, the most recently updated first. */
export function createDemoRooms(): RoomDetail[] {
    return [
        createLivingRoom(),
        buildRoom({
            id: 'kitchen',
            name: 'Kitchen',
            ceilingHeightCm: 240,
            updatedAt: getPastTimestamp(1),
            outline: createRectangle(420, 270),
            points: [
                { ...KITCHEN_SPOT, offsetCm: 81, screenX: 0.3, screenY: 0.35 },
                {
                    ...KITCHEN_SPOT,
                    offsetCm: 216,
                    screenX: 0.8,
                    screenY: 0.62,
                    strength: 38,
                    deltaUt: 10.4,
                },
            ],
        }),
        buildRoom({
            id: 'hallway',
            name: 'Hallway',
            isApproximate: true,
            updatedAt: getPastTimestamp(4),
            outline: createRectangle(140, 490),
            points: [{ wallIndex: 1, offsetCm: 180, positionSource: 'tapped' }],
        }),
        buildRoom({
            id: 'attic-bedroom',
            name: 'Attic bedroom',
            updatedAt: getPastTimestamp(6),
            outline: [
                [100, 0],
                [360, 0],
                [360, 360],
                [0, 360],
                [0, 100],
            ],
        }),
        createStudy(),
    ]
}
