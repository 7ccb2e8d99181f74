import {
    impactAsync,
    ImpactFeedbackStyle,
    notificationAsync,
    NotificationFeedbackType,
} from 'expo-haptics'
import type { HapticPattern, HapticsService } from '../haptics'

const VIBRATIONS: Record<HapticPattern, () => Promise<void>> = {
    // Medium is Android's shortest impact (43 ms), so it disturbs the magnetometer least.
    pulse: () => impactAsync(ImpactFeedbackStyle.Medium),
    peak: () => notificationAsync(NotificationFeedbackType.Success),
    warning: () => notificationAsync(NotificationFeedbackType.Warning),
    fault: () => notificationAsync(NotificationFeedbackType.Error),
}

export function createHapticsService(): HapticsService {
    return { vibrate: (pattern) => VIBRATIONS[pattern]() }
}
