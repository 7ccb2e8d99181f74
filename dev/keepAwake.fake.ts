import type { KeepAwakeService } from '../src/services/keepAwake'
import { createControl, type Control } from './control'

interface FakeKeepAwake extends KeepAwakeService {
    /** `throws` makes a scanning screen fail, which shows the error boundary. */
    readonly controls: { wakeLock: Control<'ok' | 'throws'> }
    getLockCount(): number
}

export function createFakeKeepAwake(): FakeKeepAwake {
    const wakeLock = createControl(['ok', 'throws'])
    let lockCount = 0

    return {
        controls: { wakeLock },
        acquireLock: () => {
            if (wakeLock.getValue() === 'throws') {
                throw new Error('wakeLock is set to throws')
            }
            lockCount += 1
            return () => {
                lockCount -= 1
            }
        },
        getLockCount: () => lockCount,
    }
}
