import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useServices } from '../context/ServicesContext'
import { useSnackbar } from '../context/SnackbarProvider'
import { ActionButton } from './ActionButton'

/** Opens the app's page in the system settings, where a denied permission can be granted. */
export function OpenSettingsButton(): ReactNode {
    const { t } = useTranslation()
    const { system } = useServices()
    const showSnackbar = useSnackbar()

    function openSettings(): void {
        system.openSettings().catch(() => {
            showSnackbar(t('common.openSettingsFailed'))
        })
    }

    return (
        <ActionButton
            icon="cog-outline"
            label={t('common.openSettings')}
            onPress={openSettings}
        />
    )
}
