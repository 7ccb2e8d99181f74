import { useEffect, useState } from 'react'
import { openRoomStorage } from '../operations/openRoomStorage'
import type { Services } from '../services/services'
import { createAppStore, type AppStore } from '../store/store'
import { DEFAULT_PALETTES, type Palettes } from '../theme/palettes'

interface StartupResult {
    palettes: Palettes
    /** Null if the stored data could not be opened. */
    store: AppStore | null
}

interface Startup {
    /** Null until the first attempt has finished. */
    result: StartupResult | null
    retry: () => Promise<void>
}

async function openStore(services: Services): Promise<AppStore> {
    return createAppStore({
        services,
        storage: await openRoomStorage(services),
    })
}

/** Loads what the first screen needs. The app is usable without its fonts and the system palettes. */
async function loadResources(services: Services): Promise<StartupResult> {
    const [store, palettes] = await Promise.allSettled([
        openStore(services),
        services.appearance.loadSystemPalettes(),
        services.appearance.loadFonts(),
    ])
    return {
        store: getValue(store),
        palettes: getValue(palettes) ?? DEFAULT_PALETTES,
    }
}

function getValue<Value>(result: PromiseSettledResult<Value>): Value | null {
    return result.status === 'fulfilled' ? result.value : null
}

/** Opens the stored data, and then hides the splash screen. */
export function useStartup(services: Services): Startup {
    const [result, setResult] = useState<StartupResult | null>(null)

    useEffect(() => {
        void loadResources(services).then(setResult)
    }, [services])

    useEffect(() => {
        if (result !== null) {
            services.appearance.hideSplashScreen()
        }
    }, [services, result])

    return { result, retry: () => loadResources(services).then(setResult) }
}
