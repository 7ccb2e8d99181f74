/** Three adjacent blocks of 20 ms bins. A screw makes the centre block differ from the other two. */
export interface WindowShape {
    beforeLength: number
    centerLength: number
    afterLength: number
    /** The contrast that the building's field and the sensor's slow drift cause on each axis. */
    driftStdUt: number
    /** The contrast that a hand causes by twisting the phone against the wall. */
    twistStdUt: number
}

/** From a fast pass over a screw's head to a slow pass beside it. `afterLength` sets the delay. */
export const WINDOW_SHAPES: readonly WindowShape[] = [
    {
        beforeLength: 15,
        centerLength: 5,
        afterLength: 10,
        driftStdUt: 0.08,
        twistStdUt: 0.28,
    },
    {
        beforeLength: 28,
        centerLength: 9,
        afterLength: 16,
        driftStdUt: 0.09,
        twistStdUt: 0.4,
    },
    {
        beforeLength: 30,
        centerLength: 20,
        afterLength: 20,
        driftStdUt: 0.1,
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
