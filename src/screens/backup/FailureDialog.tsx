import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppDialog } from '../../components/AppDialog'

interface Props {
    readonly operation: 'create' | 'restore'
    readonly message: string
    readonly onDismiss: () => void
}

export function FailureDialog({
    operation,
    message,
    onDismiss,
}: Props): ReactNode {
    const { t } = useTranslation()
    return (
        <AppDialog
            title={t(`backup.errors.${operation}`)}
            description={t('backup.errors.unchanged')}
            error={message}
            dismissLabel={t('common.close')}
            onDismiss={onDismiss}
        />
    )
}
