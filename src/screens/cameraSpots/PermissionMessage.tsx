import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'
import { StatusMessage } from '../../components/StatusMessage'
import { useServices } from '../../context/ServicesContext'

interface Props {
    readonly permission: 'undetermined' | 'denied'
    readonly onRequest: () => void
}

export function PermissionMessage({ permission, onRequest }: Props): ReactNode {
    const { t } = useTranslation()
    const { system } = useServices()
    const isDenied = permission === 'denied'

    return (
        <StatusMessage
            icon={isDenied ? 'camera-off-outline' : 'camera-outline'}
            title={t(`camera.permission.${permission}.title`)}
            description={t(`camera.permission.${permission}.description`)}
        >
            {isDenied ? (
                <ActionButton
                    icon="cog-outline"
                    label={t('common.openSettings')}
                    onPress={() => void system.openSettings()}
                />
            ) : (
                <ActionButton
                    label={t('camera.permission.undetermined.action')}
                    onPress={onRequest}
                />
            )}
        </StatusMessage>
    )
}
