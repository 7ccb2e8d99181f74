import type { TFunction } from 'i18next'
import type { Units } from '../domain/settings'
import type { Formatters } from '../i18n/formatters'

/** The user's language and units. */
export interface Localization {
    t: TFunction
    formatters: Formatters
    units: Units
}
