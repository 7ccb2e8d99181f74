import type { SerializedError } from '@reduxjs/toolkit'
import { useRouter } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { FeatureRow } from '../../components/FeatureRow'
import { Panel } from '../../components/Panel'
import { SecondaryText } from '../../components/SecondaryText'
import { useServices } from '../../context/ServicesContext'
import { useSnackbar } from '../../context/SnackbarProvider'
import { MAX_BACKUP_BYTES } from '../../domain/backup'
import { isRoomRestored, type RestorePlan } from '../../domain/restorePlan'
import { useExclusiveAction } from '../../hooks/useExclusiveAction'
import { useStorageErrorMessage } from '../../hooks/useStorageErrorMessage'
import { ignoreCleanupFailure } from '../../operations/snapshots'
import {
    useGetStorageTotalsQuery,
    usePlanRestoreMutation,
    useRestoreBackupMutation,
} from '../../store/roomsApi'
import { FailureDialog } from './FailureDialog'
import { ProgressDialog } from './ProgressDialog'
import { RestorePlanDialog } from './RestorePlanDialog'
import { useProgressTask } from './useProgressTask'

interface PendingRestore {
    uri: string
    plan: RestorePlan
}

export function RestorePanel(): ReactNode {
    const { t } = useTranslation()
    const router = useRouter()
    const { files, sharing } = useServices()
    const showSnackbar = useSnackbar()
    const getErrorMessage = useStorageErrorMessage()
    const { data: totals } = useGetStorageTotalsQuery(undefined)
    const [planRestore] = usePlanRestoreMutation()
    const [restoreBackup] = useRestoreBackupMutation()
    const { isRunning, runExclusively } = useExclusiveAction()
    const { task, runTask } = useProgressTask()
    const [pending, setPending] = useState<PendingRestore | null>(null)
    const [errorMessage, setErrorMessage] = useState<string | null>(null)

    /** Ends the flow and deletes the temporary copy of the picked file. */
    function closeBackup(uri: string, error?: SerializedError): void {
        setPending(null)
        void ignoreCleanupFailure(files.deleteFile(uri))
        if (error?.code === 'cancelled') {
            showSnackbar(getErrorMessage(error))
        } else if (error) {
            setErrorMessage(getErrorMessage(error))
        }
    }

    async function chooseBackup(): Promise<void> {
        const uri = await sharing.pickZipFile().catch(() => {
            setErrorMessage(t('backup.errors.pick'))
            return null
        })
        if (uri === null) {
            return
        }
        const result = await runTask('checking', (options) =>
            planRestore({ ...options, uri }),
        )
        if (result.error) {
            closeBackup(uri, result.error)
        } else {
            setPending({ uri, plan: result.data })
        }
    }

    async function confirmRestore(uri: string): Promise<void> {
        setPending(null)
        const result = await runTask('restoring', (options) =>
            restoreBackup({ ...options, uri }),
        )
        closeBackup(uri, result.error)
        if (result.data) {
            const count = result.data.rooms.filter(isRoomRestored).length
            showSnackbar(t('backup.restore.restored', { count }), {
                label: t('backup.restore.viewRooms'),
                onPress: () => {
                    router.dismissTo('/rooms')
                },
            })
        }
    }

    return (
        <Panel style={styles.panel}>
            <FeatureRow
                icon="backup-restore"
                title={t('backup.restore.title')}
                description={t('backup.restore.description')}
            />
            <View style={styles.action}>
                <ActionButton
                    variant={totals?.roomCount === 0 ? 'filled' : 'tonal'}
                    icon="folder-open-outline"
                    label={t('backup.restore.choose')}
                    isBusy={isRunning}
                    onPress={() => {
                        runExclusively(chooseBackup)
                    }}
                />
                <SecondaryText isCentered variant="bodySmall">
                    {t('backup.restore.sizeLimit', {
                        gigabytes: MAX_BACKUP_BYTES / 1e9,
                    })}
                </SecondaryText>
            </View>
            {task && <ProgressDialog task={task} />}
            {pending && (
                <RestorePlanDialog
                    plan={pending.plan}
                    onConfirm={() => {
                        runExclusively(() => confirmRestore(pending.uri))
                    }}
                    onDismiss={() => {
                        closeBackup(pending.uri)
                    }}
                />
            )}
            {errorMessage !== null && (
                <FailureDialog
                    operation="restore"
                    message={errorMessage}
                    onDismiss={() => {
                        setErrorMessage(null)
                    }}
                />
            )}
        </Panel>
    )
}

const styles = StyleSheet.create({
    panel: { gap: 16 },
    action: { gap: 8 },
})
