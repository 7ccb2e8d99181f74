import { describe, expect, it, jest } from '@jest/globals'
import {
    impactAsync,
    ImpactFeedbackStyle,
    notificationAsync,
    NotificationFeedbackType,
} from 'expo-haptics'
import { createHapticsService } from './haptics'

jest.mock('expo-haptics')

describe('vibrate', () => {
    it('plays a pulse as a medium impact', async () => {
        await createHapticsService().vibrate('pulse')

        expect(impactAsync).toHaveBeenLastCalledWith(ImpactFeedbackStyle.Medium)
    })

    it.each([
        ['peak', NotificationFeedbackType.Success],
        ['warning', NotificationFeedbackType.Warning],
        ['fault', NotificationFeedbackType.Error],
    ] as const)(
        'plays the %s cue as the %s notification',
        async (cue, expectedType) => {
            await createHapticsService().vibrate(cue)

            expect(notificationAsync).toHaveBeenLastCalledWith(expectedType)
        },
    )
})
