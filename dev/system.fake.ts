import { createNanoEvents } from 'nanoevents'
import type { DeviceLocale, SystemService } from '../src/services/system'
import { createControl, type Control } from './control'

const LOCALES = {
    'en-GB': { languageCode: 'en', regionCode: 'GB', units: 'cm' },
    'en-US': { languageCode: 'en', regionCode: 'US', units: 'in' },
    'de-DE': { languageCode: 'de', regionCode: 'DE', units: 'cm' },
    'fr-FR': { languageCode: 'fr', regionCode: 'FR', units: 'cm' },
} satisfies Record<string, Omit<DeviceLocale, 'languageTag'>>

export interface FakeSystem extends SystemService {
    controls: { locale: Control<keyof typeof LOCALES> }
    /** Every opened URL. The system settings are recorded as `app-settings:`. */
    openedUrls: string[]
    pressBackButton: () => void
}

export function createFakeSystem(): FakeSystem {
    const locale = createControl(['en-GB', 'en-US', 'de-DE', 'fr-FR'])
    const openedUrls: string[] = []
    const emitter = createNanoEvents<{ back: () => void }>()
    let idCount = 0

    function openUrl(url: string): Promise<void> {
        openedUrls.push(url)
        return Promise.resolve()
    }

    return {
        controls: { locale },
        openedUrls,
        createId: () => {
            idCount += 1
            return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`
        },
        getLocale: () => ({
            ...LOCALES[locale.getValue()],
            languageTag: locale.getValue(),
        }),
        openSettings: () => openUrl('app-settings:'),
        openUrl,
        interceptBackButton: (listener) => emitter.on('back', listener),
        pressBackButton: () => {
            emitter.emit('back')
        },
    }
}
