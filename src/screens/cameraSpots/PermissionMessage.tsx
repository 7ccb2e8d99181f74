import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'
import { OpenSettingsButton } from '../../components/OpenSettingsButton'
import { StatusMessage } from '../../components/StatusMessage'
import type { CameraPermission } from '../../services/camera'

interface Props {
    readonly permission: Exclude<CameraPermission, 'granted'>
    readonly onRequest: () => void
}

export function PermissionMessage({ permission, onRequest }: Props): ReactNode {
    const { t } = useTranslation()

    if (permission === 'undetermined') {
        return (
            <StatusMessage
                icon="camera-outline"
                title={t('camera.permission.undetermined.title')}
                description={t('camera.permission.undetermined.description')}
            >
                <ActionButton
                    label={t('camera.permission.undetermined.action')}
                    onPress={onRequest}
                />
            </StatusMessage>
        )
    }
    return (
        <StatusMessage
            icon="camera-off-outline"
            title={t('camera.permission.denied.title')}
            description={t('camera.permission.denied.description')}
        >
            <OpenSettingsButton />
            {permission === 'denied' && (
                <ActionButton
                    variant="text"
                    label={t('camera.permission.denied.action')}
                    onPress={onRequest}
                />
            )}
        </StatusMessage>
    )
}
