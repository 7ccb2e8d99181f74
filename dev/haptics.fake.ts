import type { HapticPattern, HapticsService } from '../src/services/haptics'
import { createControl, type Control } from './control'

export interface FakeHaptics extends HapticsService {
    readonly controls: { hapticPlayback: Control<'works' | 'fails'> }
    /** The vibrations that played, with the `Date.now()` of each request. */
    readonly vibrations: { pattern: HapticPattern; requestedAtMs: number }[]
}

export function createFakeHaptics(): FakeHaptics {
    const hapticPlayback = createControl(['works', 'fails'])
    const vibrations: FakeHaptics['vibrations'] = []

    return {
        controls: { hapticPlayback },
        vibrations,
        vibrate: (pattern) => {
            if (hapticPlayback.getValue() === 'fails') {
                return Promise.reject(
                    new Error('hapticPlayback is set to fails'),
                )
            }
            vibrations.push({ pattern, requestedAtMs: Date.now() })
            return Promise.resolve()
        },
    }
}
