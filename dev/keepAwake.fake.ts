import type { KeepAwakeService } from '../src/services/keepAwake'

interface FakeKeepAwake extends KeepAwakeService {
    getLockCount(): number
}

export function createFakeKeepAwake(): FakeKeepAwake {
    let lockCount = 0

    return {
        acquireLock: () => {
            lockCount += 1
            return () => {
                lockCount -= 1
            }
        },
        getLockCount: () => lockCount,
    }
}
