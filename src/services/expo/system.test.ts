import { describe, expect, it, jest } from '@jest/globals'
import { getLocales, type Locale } from 'expo-localization'
import { BackHandler, Platform } from 'react-native'
import { createSystemService } from './system'

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }))

describe('system service', () => {
    it.each([
        ['us', 'in'],
        ['uk', 'cm'],
        ['metric', 'cm'],
        [null, 'cm'],
    ])(
        'maps the measurement system %s to %s',
        (measurementSystem, expectedUnits) => {
            jest.mocked(getLocales).mockReturnValue([
                { measurementSystem } as Locale,
            ])

            expect(createSystemService().getLocale().units).toBe(expectedUnits)
        },
    )

    it('listens to the back button on Android only', () => {
        const addEventListener = jest.spyOn(BackHandler, 'addEventListener')

        createSystemService().interceptBackButton(jest.fn())

        expect(addEventListener).toHaveBeenCalledTimes(
            Platform.OS === 'android' ? 1 : 0,
        )
    })
})
