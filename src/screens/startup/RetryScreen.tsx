import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { RetryMessage } from '../../components/RetryMessage'
import { Screen } from '../../components/Screen'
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
            <RetryMessage
                icon={ICONS[cause]}
                title={t(`startup.${cause}.title`)}
                description={t(`startup.${cause}.description`)}
                isRetrying={isRunning}
                onRetry={() => {
                    runExclusively(onRetry)
                }}
            />
        </Screen>
    )
}
