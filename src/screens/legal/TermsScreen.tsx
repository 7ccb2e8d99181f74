import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { LegalDocument } from './LegalDocument'

const SECTIONS = [
    { key: 'purpose', icon: 'magnet' },
    { key: 'responsibility', icon: 'alert-outline' },
    { key: 'subscription', icon: 'star-four-points-outline' },
    { key: 'cancellation', icon: 'calendar-remove-outline' },
    { key: 'liability', icon: 'scale-balance' },
] as const

export function TermsScreen(): ReactNode {
    const { t } = useTranslation()

    return (
        <LegalDocument
            title={t('settings.terms')}
            icon="file-document-outline"
            headline={t('legal.terms.headline')}
            summary={t('legal.terms.summary')}
            sections={SECTIONS.map(({ key, icon }) => ({
                icon,
                title: t(`legal.terms.${key}.title`),
                body: t(`legal.terms.${key}.body`),
            }))}
        />
    )
}
