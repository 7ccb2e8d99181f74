import { useRouter } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'
import { LegalDocument } from './LegalDocument'

const SECTIONS = [
    { key: 'storage', icon: 'cellphone' },
    { key: 'sensors', icon: 'camera-outline' },
    { key: 'sharing', icon: 'share-variant-outline' },
    { key: 'deletion', icon: 'delete-outline' },
    { key: 'backup', icon: 'cloud-off-outline' },
] as const

export function PrivacyScreen(): ReactNode {
    const { t } = useTranslation()
    const router = useRouter()

    return (
        <LegalDocument
            title={t('settings.privacy')}
            icon="shield-lock-outline"
            headline={t('legal.privacy.headline')}
            summary={t('legal.privacy.summary')}
            sections={SECTIONS.map(({ key, icon }) => ({
                icon,
                title: t(`legal.privacy.${key}.title`),
                body: t(`legal.privacy.${key}.body`),
            }))}
        >
            <ActionButton
                variant="tonal"
                icon="backup-restore"
                label={t('settings.backup')}
                onPress={() => {
                    router.navigate('/backup')
                }}
            />
        </LegalDocument>
    )
}
