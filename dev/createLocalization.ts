import type { Units } from '../src/domain/settings'
import { createFormatters } from '../src/i18n/formatters'
import { createI18n, type Language } from '../src/i18n/i18n'
import type { Localization } from '../src/report/localization'

/** Creates the real translations and formatters for tests and benchmarks that run without React. */
export function createLocalization(
    language: Language = 'en',
    units: Units = 'cm',
    languageTag = 'en-GB',
): Localization {
    const { t } = createI18n(language)
    const formatters = createFormatters({ t, language, languageTag, units })
    return { t, formatters, units }
}
