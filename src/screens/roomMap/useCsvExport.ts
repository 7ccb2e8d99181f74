import { usePremiumGate } from '../../context/PremiumProvider'
import { useServices } from '../../context/ServicesContext'
import { useSnackbar } from '../../context/SnackbarProvider'
import type { RoomDetail } from '../../domain/room'
import { useExclusiveAction } from '../../hooks/useExclusiveAction'
import { useLocalization } from '../../hooks/useLocalization'
import { createExportFileName } from '../../report/fileName'
import { buildPointsCsv } from '../../report/pointsCsv'

/** Returns a premium action that opens the share sheet with a room's points as a CSV file. */
export function useCsvExport(): (detail: RoomDetail) => void {
    const { files, sharing } = useServices()
    const localization = useLocalization()
    const showSnackbar = useSnackbar()
    const { runPremiumAction } = usePremiumGate()
    const { runExclusively } = useExclusiveAction()

    async function shareCsv(detail: RoomDetail): Promise<void> {
        const fileName = createExportFileName(
            detail.room.name,
            new Date(),
            'csv',
        )
        const csv = buildPointsCsv(detail, localization)
        const uri = await files.writeFile('temporary', fileName, csv)
        await sharing.shareFile({ uri, fileName, mimeType: 'text/csv' })
    }

    function showFailure(): void {
        showSnackbar(localization.t('report.csv.failed'))
    }

    return (detail) => {
        runPremiumAction(() => {
            runExclusively(() => shareCsv(detail).catch(showFailure))
        })
    }
}
