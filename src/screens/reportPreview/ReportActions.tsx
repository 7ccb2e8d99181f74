import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { BottomPanel } from '../../components/BottomPanel'
import { usePremiumGate } from '../../context/PremiumProvider'
import { useServices } from '../../context/ServicesContext'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useExclusiveAction } from '../../hooks/useExclusiveAction'
import type { SharedFile } from '../../services/sharing'

interface Props {
    /** Null disables the buttons. */
    readonly file: SharedFile | null
}

export function ReportActions({ file }: Props): ReactNode {
    const { t } = useTranslation()
    const { sharing } = useServices()
    const showSnackbar = useSnackbar()
    const { isPremium, runPremiumAction } = usePremiumGate()
    // Android rejects a share request while another is open.
    const { isRunning, runExclusively } = useExclusiveAction()
    const isDisabled = file === null || isRunning

    function startExport(
        exportFile: (file: SharedFile) => Promise<void>,
        errorMessage: string,
    ): void {
        if (file === null) {
            return
        }
        const showFailure = (): void => {
            showSnackbar(errorMessage)
        }
        runPremiumAction(() => {
            runExclusively(() => exportFile(file).catch(showFailure))
        })
    }

    async function saveReport(report: SharedFile): Promise<void> {
        const result = await sharing.saveFile(report)
        if (result === 'saved') {
            showSnackbar(t('report.preview.saved'))
        }
    }

    return (
        <BottomPanel style={styles.panel}>
            <ActionButton
                label={t('common.save')}
                variant="tonal"
                icon="tray-arrow-down"
                isLocked={!isPremium}
                isDisabled={isDisabled}
                onPress={() => {
                    startExport(saveReport, t('report.preview.saveFailed'))
                }}
                style={styles.button}
            />
            <ActionButton
                label={t('common.share')}
                icon="share-variant-outline"
                isLocked={!isPremium}
                isDisabled={isDisabled}
                onPress={() => {
                    startExport(
                        (report) => sharing.shareFile(report),
                        t('report.preview.shareFailed'),
                    )
                }}
                style={styles.button}
            />
        </BottomPanel>
    )
}

const styles = StyleSheet.create({
    panel: { flexDirection: 'row', borderRadius: 0 },
    button: { flex: 1 },
})
