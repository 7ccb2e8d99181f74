import type { Palettes } from '../theme/palettes'

export interface AppearanceService {
    loadFonts: () => Promise<void>
    /** Returns the Material You palettes, or null where the system has none. */
    loadSystemPalettes: () => Promise<Palettes | null>
    /** Sets the colour of the window, which is visible during transitions. */
    setWindowColor: (color: string) => Promise<void>
    hideSplashScreen: () => void
}
