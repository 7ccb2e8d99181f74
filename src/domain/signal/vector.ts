export interface Vector3 {
    x: number
    y: number
    z: number
}

export const ZERO_VECTOR: Readonly<Vector3> = { x: 0, y: 0, z: 0 }

export function addVectors(a: Vector3, b: Vector3): Vector3 {
    return { x: a.x + b.x, y: a.y + b.y, z: a.z + b.z }
}

export function subtractVectors(a: Vector3, b: Vector3): Vector3 {
    return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z }
}

export function scaleVector(vector: Vector3, factor: number): Vector3 {
    return { x: vector.x * factor, y: vector.y * factor, z: vector.z * factor }
}

export function computeDotProduct(a: Vector3, b: Vector3): number {
    return a.x * b.x + a.y * b.y + a.z * b.z
}

export function computeCrossProduct(a: Vector3, b: Vector3): Vector3 {
    return {
        x: a.y * b.z - a.z * b.y,
        y: a.z * b.x - a.x * b.z,
        z: a.x * b.y - a.y * b.x,
    }
}

export function computeMagnitude(vector: Vector3): number {
    return Math.sqrt(computeDotProduct(vector, vector))
}

/** Returns `start` at a `fraction` of 0 and `end` at a `fraction` of 1. */
export function interpolateVectors(
    start: Vector3,
    end: Vector3,
    fraction: number,
): Vector3 {
    return addVectors(start, scaleVector(subtractVectors(end, start), fraction))
}

export function computeDistance(a: Vector3, b: Vector3): number {
    return computeMagnitude(subtractVectors(a, b))
}
