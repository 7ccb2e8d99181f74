import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useExclusiveAction } from '../hooks/useExclusiveAction'
import { AppDialog } from './AppDialog'

interface Props {
    readonly title: string
    readonly description: string
    readonly confirmLabel?: string
    /** Performs the deletion. If it rejects, the dialog stays open and shows an error. */
    readonly onDelete: () => Promise<unknown>
    /** Called on cancellation and after a successful deletion. */
    readonly onClose: () => void
}

export function DeleteDialog({
    title,
    description,
    confirmLabel,
    onDelete,
    onClose,
}: Props): ReactNode {
    const { t } = useTranslation()
    const { isRunning, runExclusively } = useExclusiveAction()
    const [hasFailed, setHasFailed] = useState(false)

    function confirmDeletion(): void {
        runExclusively(() =>
            onDelete().then(onClose, () => {
                setHasFailed(true)
            }),
        )
    }

    return (
        <AppDialog
            title={title}
            description={description}
            error={hasFailed ? t('common.deleteFailed') : undefined}
            confirm={{
                label: confirmLabel ?? t('common.delete'),
                isDestructive: true,
                isBusy: isRunning,
                onPress: confirmDeletion,
            }}
            onDismiss={onClose}
        />
    )
}
