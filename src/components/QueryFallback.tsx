import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { LoadingIndicator } from './LoadingIndicator'
import { RetryMessage } from './RetryMessage'

interface Props {
    readonly query: { isError: boolean; refetch: () => unknown }
}

/** Replaces the result of a room query with a spinner, or with its failure and Retry. */
export function QueryFallback({ query }: Props): ReactNode {
    const { t } = useTranslation()

    if (!query.isError) {
        return <LoadingIndicator />
    }

    return (
        <RetryMessage
            icon="database-alert-outline"
            title={t('rooms.loadFailed.title')}
            description={t('rooms.loadFailed.description')}
            onRetry={query.refetch}
        />
    )
}
