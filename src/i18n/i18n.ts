import { createInstance, type i18n } from 'i18next'
import type { Settings } from '../domain/settings'
import { de } from './locales/de'
import { en } from './locales/en'

export type Language = Exclude<Settings['language'], 'auto'>

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof en }
    }
}

/** Returns the language to display. `auto` follows the device, and falls back to English. */
export function resolveLanguage(
    setting: Settings['language'],
    deviceLanguageCode: string | null,
): Language {
    if (setting !== 'auto') {
        return setting
    }
    return deviceLanguageCode === 'de' ? 'de' : 'en'
}

/** Creates an i18next instance. It is ready on return, because the resources are bundled. */
export function createI18n(language: Language): i18n {
    const instance = createInstance()
    void instance.init({
        lng: language,
        resources: { en: { translation: en }, de: { translation: de } },
        // React Native renders text literally, and the report escapes its own HTML.
        interpolation: { escapeValue: false },
    })
    return instance
}
