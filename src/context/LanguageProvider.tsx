import type { ReactNode } from 'react'
import { I18nextProvider } from 'react-i18next'
import type { Settings } from '../domain/settings'
import { createI18n, resolveLanguage } from '../i18n/i18n'
import { useServices } from './ServicesContext'

interface Props {
    readonly setting: Settings['language']
    readonly children: ReactNode
}

export function LanguageProvider({ setting, children }: Props): ReactNode {
    const { system } = useServices()
    const language = resolveLanguage(setting, system.getLocale().languageCode)
    return (
        <I18nextProvider i18n={createI18n(language)}>
            {children}
        </I18nextProvider>
    )
}
