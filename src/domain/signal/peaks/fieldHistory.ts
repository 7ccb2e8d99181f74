import {
    addVectors,
    scaleVector,
    subtractVectors,
    type Vector3,
    ZERO_VECTOR,
} from '../vector'

/** A ring buffer of field vectors that returns the mean of any recent range in constant time. */
export interface FieldHistory {
    addField(field: Vector3): void
    /** Returns the number of vectors added so far, which is also the next one's index. */
    getLength(): number
    /** `endIndex` is exclusive. `startIndex` must be >= `getLength()` - `capacity`. */
    computeMean(startIndex: number, endIndex: number): Vector3
}

export function createFieldHistory(capacity: number): FieldHistory {
    const slotCount = capacity + 1
    const prefixSums = new Array<Vector3>(slotCount).fill(ZERO_VECTOR)
    let length = 0

    return {
        addField: (field) => {
            const sum = addVectors(prefixSums[length % slotCount], field)
            length += 1
            prefixSums[length % slotCount] = sum
        },
        getLength: () => length,
        computeMean: (startIndex, endIndex) =>
            scaleVector(
                subtractVectors(
                    prefixSums[endIndex % slotCount],
                    prefixSums[startIndex % slotCount],
                ),
                1 / (endIndex - startIndex),
            ),
    }
}
