import { range } from 'd3-array'

export type Coordinates = [xCm: number, yCm: number]

/** Its first wall is the north wall. */
export function createRectangle(
    widthCm: number,
    depthCm: number,
): Coordinates[] {
    return [
        [0, 0],
        [widthCm, 0],
        [widthCm, depthCm],
        [0, depthCm],
    ]
}

export function createRegularPolygon(
    cornerCount: number,
    radiusCm: number,
): Coordinates[] {
    return range(cornerCount).map((index) => {
        const angleRad = (2 * Math.PI * index) / cornerCount
        return [radiusCm * Math.cos(angleRad), radiusCm * Math.sin(angleRad)]
    })
}
