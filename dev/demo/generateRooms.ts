import { range } from 'd3-array'
import { randomInt, randomLcg } from 'd3-random'
import type { RoomDetail } from '../../src/domain/room'
import { buildRoom, type PointTemplate } from './buildRoom'
import { createRectangle } from './outlines'

const WIDTH_CM = 600
const DEPTH_CM = 400

export interface DatasetSize {
    roomCount: number
    /** The number of points in each room. */
    pointCount: number
    /** The number of photos in each room, one for each of its first points. */
    photoCount?: number
}

/** Generates rectangular rooms with points on their walls. The same size gives the same rooms. */
export function generateRooms({
    roomCount,
    pointCount,
    photoCount = 0,
}: DatasetSize): RoomDetail[] {
    const createRandomInt = randomInt.source(randomLcg(0.5))

    function generatePoint(roomId: string, index: number): PointTemplate {
        const wallLengthCm = index % 2 === 0 ? WIDTH_CM : DEPTH_CM
        const offsetCm = createRandomInt(wallLengthCm)()
        const strength = createRandomInt(20, 101)()
        const pulsing = index % 10 === 9
        return {
            wallIndex: index % 4,
            offsetCm,
            heightCm: createRandomInt(20, 230)(),
            strength,
            deltaUt: strength / 4,
            mode: pulsing ? 'wire' : 'metal',
            pulsing,
            note: index % 3 === 0 ? `Screw ${index + 1} behind the shelf` : '',
            ...(index < photoCount && {
                positionSource: 'camera',
                snapshotUri: `${roomId}-photo-${index + 1}.jpg`,
                screenX: offsetCm / wallLengthCm,
                screenY: 0.5,
            }),
        }
    }

    return range(1, roomCount + 1).map((roomNumber) => {
        const id = `room-${roomNumber}`
        return buildRoom({
            id,
            name: `Room ${roomNumber}`,
            ceilingHeightCm: 250,
            outline: createRectangle(WIDTH_CM, DEPTH_CM),
            points: range(pointCount).map((index) => generatePoint(id, index)),
        })
    })
}
