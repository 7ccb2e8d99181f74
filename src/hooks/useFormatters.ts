import { useTranslation } from 'react-i18next'
import { useServices } from '../context/ServicesContext'
import { createFormatters, type Formatters } from '../i18n/formatters'
import { useAppSelector } from '../store/hooks'

/** Returns the formatters for the current language and units. */
export function useFormatters(): Formatters {
    const { t, i18n } = useTranslation()
    const { system } = useServices()
    const units = useAppSelector((state) => state.settings.units)

    return createFormatters({
        t,
        language: i18n.language,
        languageTag: system.getLocale().languageTag,
        units,
    })
}
