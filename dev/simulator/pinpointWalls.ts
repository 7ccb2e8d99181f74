import { createWaypointPath } from './paths'
import { createScrew } from './sources'
import type { WallOptions } from './wallSimulator'

const FAINT_SCREWS = [
    createScrew({ xCm: 12, depthCm: 2, amplitudeUt: 2.4 }),
    createScrew({ xCm: 36, depthCm: 2, amplitudeUt: 3.2 }),
]

const SWEEP_WAYPOINTS = [
    [2500, 0],
    [6500, 44],
    [7000, 44],
] as const

/** Rests for 2.5 s, passes two faint screws, and stops 8 cm after the second at 6.5 s. */
export const FAINT_SCREW_PASS = {
    sources: FAINT_SCREWS,
    path: createWaypointPath(SWEEP_WAYPOINTS),
} satisfies Partial<WallOptions>

/** Continues `FAINT_SCREW_PASS` by moving back slowly, and rests on the second screw from 9.5 s. */
export const FAINT_SCREW_RETURN = {
    sources: FAINT_SCREWS,
    path: createWaypointPath([...SWEEP_WAYPOINTS, [9500, 36]]),
} satisfies Partial<WallOptions>

/** Passes 3 cm below a screw, moves back on a line 1.5 cm higher, and rests below it from 9.5 s. */
export const CLOSER_RETURN = {
    sources: [createScrew({ xCm: 36, yCm: 3, depthCm: 2, amplitudeUt: 4 })],
    path: createWaypointPath([...SWEEP_WAYPOINTS, [9500, 36, 1.5]]),
} satisfies Partial<WallOptions>
