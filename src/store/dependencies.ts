import type { RoomStorage } from '../operations/openRoomStorage'
import type { Services } from '../services/services'

/** The extra argument of thunks and RTK Query endpoints. */
export interface StoreDependencies {
    services: Services
    storage: RoomStorage
}
