import {
    MAX_CEILING_HEIGHT_CM,
    MIN_CEILING_HEIGHT_CM,
} from '../../domain/ceilingHeight'
import {
    MAX_WALL_LENGTH_CM,
    MIN_CORNER_COUNT,
    MIN_WALL_LENGTH_CM,
} from '../../domain/geometry/validateCorners'
import {
    MAX_CORNER_COUNT,
    MAX_ROOM_NAME_LENGTH,
    MAX_ROOM_NOTES_LENGTH,
} from '../../domain/room'
import { useFormatters } from '../../hooks/useFormatters'

/** Returns the interpolation values of the messages that name a limit. */
export function useLimitValues(): Record<string, string | number> {
    const { formatLength } = useFormatters()
    return {
        maxNameLength: MAX_ROOM_NAME_LENGTH,
        maxNotesLength: MAX_ROOM_NOTES_LENGTH,
        minCornerCount: MIN_CORNER_COUNT,
        maxCornerCount: MAX_CORNER_COUNT,
        minWallLength: formatLength(MIN_WALL_LENGTH_CM),
        maxWallLength: formatLength(MAX_WALL_LENGTH_CM),
        minCeilingHeight: formatLength(MIN_CEILING_HEIGHT_CM),
        maxCeilingHeight: formatLength(MAX_CEILING_HEIGHT_CM),
    }
}
