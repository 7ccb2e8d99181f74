/** A position on the wall. `xCm` increases to the right and `yCm` upwards. */
export interface WallPosition {
    xCm: number
    yCm: number
}

/** The sensor's position as a function of the time since the first sample. */
export type Path = (timeMs: number) => WallPosition

type Waypoint = readonly [timeMs: number, xCm: number]

/** Returns a path along `yCm` = 0 that interpolates `waypoints` linearly and ends at rest on the last. */
export function createWaypointPath(waypoints: readonly Waypoint[]): Path {
    return (timeMs) => {
        const nextIndex = waypoints.findIndex(([endMs]) => endMs > timeMs)
        if (nextIndex === 0) return { xCm: waypoints[0][1], yCm: 0 }
        if (nextIndex === -1) {
            return { xCm: waypoints[waypoints.length - 1][1], yCm: 0 }
        }
        const [startMs, startCm] = waypoints[nextIndex - 1]
        const [endMs, endCm] = waypoints[nextIndex]
        const progress = (timeMs - startMs) / (endMs - startMs)
        return { xCm: startCm + (endCm - startCm) * progress, yCm: 0 }
    }
}

/** Returns a path that restarts `path` every `periodMs`. */
export function repeatPath(path: Path, periodMs: number): Path {
    return (timeMs) => path(timeMs % periodMs)
}
