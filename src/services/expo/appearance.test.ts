import { describe, expect, it, jest } from '@jest/globals'
import { loadAsync } from 'expo-font'
import { preventAutoHideAsync } from 'expo-splash-screen'
import { Platform } from 'react-native'
import { createAppearanceService } from './appearance'

jest.mock('expo-font', () => ({ loadAsync: jest.fn() }))
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn() }))
jest.mock('@expo/ui/jetpack-compose', () => ({
    isDynamicColorAvailable: true,
    getMaterialColors: (options: object) => options,
}))

describe('appearance service', () => {
    it('keeps the splash screen visible', () => {
        createAppearanceService()

        expect(preventAutoHideAsync).toHaveBeenCalled()
    })

    it('loads the text and icon fonts under the names that the theme and Paper use', async () => {
        await createAppearanceService().loadFonts()

        expect(Object.keys(jest.mocked(loadAsync).mock.calls[0][0])).toEqual([
            'Inter_400Regular',
            'Inter_500Medium',
            'Inter_600SemiBold',
            'MaterialDesignIcons',
        ])
    })

    it('returns Material You palettes on Android only', async () => {
        const expectedPalettes = Platform.select({
            android: { light: { scheme: 'light' }, dark: { scheme: 'dark' } },
            ios: null,
        })

        expect(await createAppearanceService().loadSystemPalettes()).toEqual(
            expectedPalettes,
        )
    })
})
