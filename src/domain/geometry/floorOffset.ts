import type { PlanPosition } from '../room'
import { computeBoundingBox } from './plan'

/** Returns the distances of `position` from the westernmost and the northernmost of `corners`. */
export function computeFloorOffset(
    corners: readonly PlanPosition[],
    position: PlanPosition,
): { fromWestCm: number; fromNorthCm: number } {
    const { minXCm, minYCm } = computeBoundingBox(corners)
    return {
        fromWestCm: position.xCm - minXCm,
        fromNorthCm: position.yCm - minYCm,
    }
}
