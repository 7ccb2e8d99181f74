/** Three adjacent blocks of 20 ms bins. A screw makes the centre block differ from the other two. */
export interface WindowShape {
    beforeLength: number
    centerLength: number
    afterLength: number
    /** The contrast that a hand causes by twisting the phone against the wall. */
    twistStdUt: number
}

/** From a fast pass over a screw's head to a slow pass beside it. `afterLength` sets the delay. */
export const WINDOW_SHAPES: readonly WindowShape[] = [
    {
        beforeLength: 15,
        centerLength: 5,
        afterLength: 10,
        twistStdUt: 0.28,
    },
    {
        beforeLength: 28,
        centerLength: 9,
        afterLength: 16,
        twistStdUt: 0.4,
    },
    {
        beforeLength: 30,
        centerLength: 20,
        afterLength: 20,
        twistStdUt: 0.62,
    },
]

export function getWindowLength({
    beforeLength,
    centerLength,
    afterLength,
}: WindowShape): number {
    return beforeLength + centerLength + afterLength
}
