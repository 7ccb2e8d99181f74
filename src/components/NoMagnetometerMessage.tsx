import { useRouter } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from './ActionButton'
import { StatusMessage } from './StatusMessage'

export function NoMagnetometerMessage(): ReactNode {
    const { t } = useTranslation()
    const router = useRouter()

    return (
        <StatusMessage
            icon="compass-off-outline"
            title={t('scan.noMagnetometer.title')}
            description={t('scan.noMagnetometer.description')}
        >
            <ActionButton
                variant="tonal"
                label={t('scan.noMagnetometer.viewRooms')}
                onPress={() => {
                    if (router.canDismiss()) {
                        router.dismissAll()
                    }
                    router.navigate('/rooms')
                }}
            />
        </StatusMessage>
    )
}
