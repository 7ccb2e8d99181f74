import { useTranslation } from 'react-i18next'
import type { Localization } from '../report/localization'
import { useAppSelector } from '../store/hooks'
import { useFormatters } from './useFormatters'

/** Returns the language and units in which exported files are written. */
export function useLocalization(): Localization {
    const { t } = useTranslation()
    const formatters = useFormatters()
    const units = useAppSelector((state) => state.settings.units)
    return { t, formatters, units }
}
