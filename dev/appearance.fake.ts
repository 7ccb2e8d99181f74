import type { AppearanceService } from '../src/services/appearance'

export interface FakeAppearance extends AppearanceService {
    isSplashScreenVisible: () => boolean
}

export function createFakeAppearance(): FakeAppearance {
    let isSplashScreenVisible = true
    return {
        isSplashScreenVisible: () => isSplashScreenVisible,
        loadFonts: () => Promise.resolve(),
        loadSystemPalettes: () => Promise.resolve(null),
        setWindowColor: () => Promise.resolve(),
        hideSplashScreen: () => {
            isSplashScreenVisible = false
        },
    }
}
