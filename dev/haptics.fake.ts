import type { HapticPattern, HapticsService } from '../src/services/haptics'
import { createControl, type Control } from './control'
import { applyFault } from './faults'

export interface FakeHaptics extends HapticsService {
    readonly controls: { hapticPlayback: Control<'ok' | 'fails'> }
    /** The vibrations that played, with the `Date.now()` of each request. */
    readonly vibrations: { pattern: HapticPattern; requestedAtMs: number }[]
}

export function createFakeHaptics(): FakeHaptics {
    const hapticPlayback = createControl(['ok', 'fails'])
    const vibrations: FakeHaptics['vibrations'] = []

    return {
        controls: { hapticPlayback },
        vibrations,
        vibrate: async (pattern) => {
            await applyFault(hapticPlayback)
            vibrations.push({ pattern, requestedAtMs: Date.now() })
        },
    }
}
