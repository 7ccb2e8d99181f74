import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import type { KeepAwakeService } from '../keepAwake'

export function createKeepAwakeService(): KeepAwakeService {
    let lockCount = 0

    return {
        acquireLock: () => {
            lockCount += 1
            const tag = `lock-${lockCount}`
            // Android rejects both calls when there is no activity, and so no screen to keep on.
            activateKeepAwakeAsync(tag).catch(() => undefined)
            return () => {
                deactivateKeepAwake(tag).catch(() => undefined)
            }
        },
    }
}
