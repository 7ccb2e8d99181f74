import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'
import { Screen } from '../../components/Screen'
import { StatusMessage } from '../../components/StatusMessage'
import { useServices } from '../../context/ServicesContext'
import { useNavigateBack } from '../../hooks/useNavigateBack'
import { useOpenUrl } from '../../hooks/useOpenUrl'
import { useSubscriptionSummary } from '../../hooks/useSubscriptionSummary'

/** The Paywall for a user who already has premium. It offers no second purchase. */
export function ActiveSubscription(): ReactNode {
    const { t } = useTranslation()
    const { billing } = useServices()
    const { title, description } = useSubscriptionSummary()
    const navigateBack = useNavigateBack()
    const openUrl = useOpenUrl()

    return (
        <Screen navigation="close">
            <StatusMessage
                icon="star-four-points"
                tone="primary"
                title={t('premium.alreadyPremium')}
                description={`${title}\n${description}`}
            >
                <ActionButton
                    label={t('premium.done')}
                    onPress={navigateBack}
                />
                <ActionButton
                    variant="text"
                    icon="open-in-new"
                    label={t('premium.manageSubscription')}
                    onPress={() => {
                        openUrl(billing.managementUrl)
                    }}
                />
            </StatusMessage>
        </Screen>
    )
}
