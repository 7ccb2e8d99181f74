import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from './ActionButton'
import { StatusMessage } from './StatusMessage'

interface Props {
    readonly icon: string
    readonly title: string
    readonly description: string
    readonly isRetrying?: boolean
    readonly onRetry: () => void
}

/** Fills its parent with a failure and a Retry button. */
export function RetryMessage({
    isRetrying,
    onRetry,
    ...messageProps
}: Props): ReactNode {
    const { t } = useTranslation()
    return (
        <StatusMessage tone="error" {...messageProps}>
            <ActionButton
                icon="refresh"
                label={t('common.retry')}
                isBusy={isRetrying}
                onPress={onRetry}
            />
        </StatusMessage>
    )
}
