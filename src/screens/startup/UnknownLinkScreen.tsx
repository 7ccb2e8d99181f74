import { useRouter } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'
import { Screen } from '../../components/Screen'
import { StatusMessage } from '../../components/StatusMessage'

export function UnknownLinkScreen(): ReactNode {
    const { t } = useTranslation()
    const router = useRouter()

    return (
        <Screen header={null}>
            <StatusMessage
                icon="link-variant-off"
                title={t('startup.unknownLink.title')}
                description={t('startup.unknownLink.description')}
            >
                <ActionButton
                    icon="radar"
                    label={t('common.goToScan')}
                    onPress={() => {
                        router.dismissTo('/')
                    }}
                />
            </StatusMessage>
        </Screen>
    )
}
