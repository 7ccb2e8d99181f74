import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from './ActionButton'
import { LoadingIndicator } from './LoadingIndicator'
import { Screen } from './Screen'
import { StatusMessage } from './StatusMessage'

interface Props {
    readonly query: { isError: boolean; refetch: () => unknown }
}

/** The screen for a room query that has no data: a spinner, or its failure with Retry. */
export function QueryFallbackScreen({ query }: Props): ReactNode {
    const { t } = useTranslation()
    return (
        <Screen>
            {query.isError ? (
                <StatusMessage
                    icon="database-alert-outline"
                    tone="error"
                    title={t('rooms.loadFailed.title')}
                    description={t('rooms.loadFailed.description')}
                >
                    <ActionButton
                        label={t('common.retry')}
                        onPress={query.refetch}
                    />
                </StatusMessage>
            ) : (
                <LoadingIndicator />
            )}
        </Screen>
    )
}
