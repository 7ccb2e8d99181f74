import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { FeatureRow } from '../../components/FeatureRow'
import { FigureRow } from '../../components/FigureRow'
import { Panel } from '../../components/Panel'
import { useServices } from '../../context/ServicesContext'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useExclusiveAction } from '../../hooks/useExclusiveAction'
import { useFormatters } from '../../hooks/useFormatters'
import { useStorageErrorMessage } from '../../hooks/useStorageErrorMessage'
import type { SharedFile } from '../../services/sharing'
import {
    useCreateBackupMutation,
    useGetStorageTotalsQuery,
} from '../../store/roomsApi'
import { FailureDialog } from './FailureDialog'
import { ProgressDialog } from './ProgressDialog'
import { useProgressTask } from './useProgressTask'

export function CreateBackupPanel(): ReactNode {
    const { t } = useTranslation()
    const { sharing } = useServices()
    const { formatNumber } = useFormatters()
    const showSnackbar = useSnackbar()
    const getErrorMessage = useStorageErrorMessage()
    const { data: totals } = useGetStorageTotalsQuery(undefined)
    const [createBackup] = useCreateBackupMutation()
    const { isRunning, runExclusively } = useExclusiveAction()
    const { task, runTask } = useProgressTask()
    const [isSaving, setIsSaving] = useState(false)
    const [errorMessage, setErrorMessage] = useState<string | null>(null)
    const isEmpty = totals?.roomCount === 0

    function formatCount(count: number | undefined): string {
        return count === undefined ? '–' : formatNumber(count, 0)
    }

    async function saveFile(file: SharedFile): Promise<void> {
        setIsSaving(true)
        const result = await sharing.saveFile(file).finally(() => {
            setIsSaving(false)
        })
        if (result === 'saved') {
            showSnackbar(t('backup.create.saved'))
        }
    }

    function exportBackup(
        exportFile: (file: SharedFile) => Promise<void>,
    ): void {
        runExclusively(async () => {
            const result = await runTask('creating', createBackup)
            if (!result.error) {
                await exportFile(result.data).catch(() => {
                    setErrorMessage(t('backup.errors.export'))
                })
            } else if (result.error.code === 'cancelled') {
                showSnackbar(t('backup.create.cancelled'))
            } else {
                setErrorMessage(getErrorMessage(result.error))
            }
        })
    }

    return (
        <Panel style={styles.panel}>
            <FeatureRow
                icon="archive-arrow-up-outline"
                title={t('backup.create.title')}
                description={t(
                    isEmpty
                        ? 'backup.create.empty'
                        : 'backup.create.description',
                )}
            />
            <FigureRow
                figures={[
                    {
                        label: t('backup.totals.rooms'),
                        value: formatCount(totals?.roomCount),
                    },
                    {
                        label: t('backup.totals.points'),
                        value: formatCount(totals?.pointCount),
                    },
                    {
                        label: t('backup.totals.photos'),
                        value: formatCount(totals?.snapshotCount),
                    },
                ]}
            />
            <View style={styles.buttons}>
                <ActionButton
                    variant="tonal"
                    icon="tray-arrow-down"
                    label={t('common.save')}
                    accessibilityHint={t('backup.create.saveHint')}
                    isBusy={isSaving}
                    isDisabled={isEmpty || (isRunning && !isSaving)}
                    onPress={() => {
                        exportBackup(saveFile)
                    }}
                    style={styles.button}
                />
                <ActionButton
                    icon="share-variant-outline"
                    label={t('common.share')}
                    accessibilityHint={t('backup.create.shareHint')}
                    isDisabled={isEmpty || isRunning}
                    onPress={() => {
                        exportBackup((file) => sharing.shareFile(file))
                    }}
                    style={styles.button}
                />
            </View>
            {task && <ProgressDialog task={task} />}
            {errorMessage !== null && (
                <FailureDialog
                    operation="create"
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
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
    button: { flexGrow: 1, minWidth: '45%' },
})
