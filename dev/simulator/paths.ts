/** A position on the wall. `xCm` increases to the right and `yCm` upwards. */
export interface WallPosition {
    xCm: number
    yCm: number
}

/** The sensor's position as a function of the time since the first sample. */
export type Path = (timeMs: number) => WallPosition

/** `yCm` defaults to 0. */
export type Waypoint = readonly [timeMs: number, xCm: number, yCm?: number]

/** Returns a path that interpolates `waypoints` linearly, and rests before the first and after the last. */
export function createWaypointPath(waypoints: readonly Waypoint[]): Path {
    return (timeMs) => {
        const nextIndex = waypoints.findIndex(([endMs]) => endMs > timeMs)
        if (nextIndex <= 0) {
            const restIndex = nextIndex === 0 ? 0 : waypoints.length - 1
            const [, xCm, yCm = 0] = waypoints[restIndex]
            return { xCm, yCm }
        }
        const [startMs, startXCm, startYCm = 0] = waypoints[nextIndex - 1]
        const [endMs, endXCm, endYCm = 0] = waypoints[nextIndex]
        const progress = (timeMs - startMs) / (endMs - startMs)
        return {
            xCm: startXCm + (endXCm - startXCm) * progress,
            yCm: startYCm + (endYCm - startYCm) * progress,
        }
    }
}

/** Returns a path that restarts `path` every `periodMs`. */
export function repeatPath(path: Path, periodMs: number): Path {
    return (timeMs) => path(timeMs % periodMs)
}
