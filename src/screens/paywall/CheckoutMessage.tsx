import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { IconAction } from '../../components/IconAction'
import { InlineMessage } from '../../components/InlineMessage'
import { useServices } from '../../context/ServicesContext'
import { useOpenUrl } from '../../hooks/useOpenUrl'
import type { MessageKey } from './useCheckout'

const ERROR_KEYS: MessageKey[] = ['unreachable', 'refused', 'notActivated']

interface Props {
    readonly messageKey: MessageKey
}

/** Explains why a purchase or a restore granted no premium. */
export function CheckoutMessage({ messageKey }: Props): ReactNode {
    const { t } = useTranslation()
    const { billing } = useServices()
    const openUrl = useOpenUrl()

    return (
        <InlineMessage
            text={t(`premium.messages.${messageKey}`)}
            tone={ERROR_KEYS.includes(messageKey) ? 'error' : 'info'}
            icon={messageKey === 'pending' ? 'clock-outline' : undefined}
        >
            {messageKey === 'suspended' && (
                <IconAction
                    icon="open-in-new"
                    label={t('premium.manageSubscription')}
                    onPress={() => {
                        openUrl(billing.managementUrl)
                    }}
                />
            )}
        </InlineMessage>
    )
}
