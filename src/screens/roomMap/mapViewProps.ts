import type { RoomDetail } from '../../domain/room'
import type { PointSelection } from './usePointSelection'

/** The props of the Plan, Walls and Points views. */
export interface MapViewProps {
    readonly detail: RoomDetail
    readonly selection: PointSelection
    /** The height at the bottom of the view that the point's sheet covers. */
    readonly sheetHeight: number
}
