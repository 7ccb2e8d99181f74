import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'
import { Screen } from '../../components/Screen'
import { StatusMessage } from '../../components/StatusMessage'
import { useExclusiveAction } from '../../hooks/useExclusiveAction'

const ICONS = {
    storageError: 'database-alert-outline',
    unexpectedError: 'alert-circle-outline',
}

interface Props {
    readonly cause: keyof typeof ICONS
    readonly onRetry: () => Promise<void>
}

export function RetryScreen({ cause, onRetry }: Props): ReactNode {
    const { t } = useTranslation()
    const { isRunning, runExclusively } = useExclusiveAction()

    return (
        <Screen header={null}>
            <StatusMessage
                icon={ICONS[cause]}
                tone="error"
                title={t(`startup.${cause}.title`)}
                description={t(`startup.${cause}.description`)}
            >
                <ActionButton
                    icon="refresh"
                    label={t('common.retry')}
                    isBusy={isRunning}
                    onPress={() => {
                        runExclusively(onRetry)
                    }}
                />
            </StatusMessage>
        </Screen>
    )
}
