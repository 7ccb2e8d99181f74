import { describe, expect, it, jest } from '@jest/globals'
import { AppState } from 'react-native'
import { createAppStateService } from './appState'

describe('app state service', () => {
    it.each([
        ['background', 'background'],
        ['inactive', 'inactive'],
        ['unknown', 'active'],
    ] as const)(
        'reports the native state %s as %s',
        (nativeState, expectedState) => {
            const addEventListener = jest.spyOn(AppState, 'addEventListener')
            const listener = jest.fn()
            createAppStateService().subscribe(listener)

            addEventListener.mock.lastCall?.[1](nativeState)

            expect(listener).toHaveBeenCalledWith(expectedState)
        },
    )
})
