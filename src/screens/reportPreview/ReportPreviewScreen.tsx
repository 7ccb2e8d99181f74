import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { LoadingIndicator } from '../../components/LoadingIndicator'
import { RetryMessage } from '../../components/RetryMessage'
import { RoomLoader } from '../../components/RoomLoader'
import { Screen } from '../../components/Screen'
import { usePremiumGate } from '../../context/PremiumProvider'
import type { RoomDetail } from '../../domain/room'
import { ReportActions } from './ReportActions'
import { ReportPages } from './ReportPages'
import { useReportFile } from './useReportFile'

interface Props {
    readonly detail: RoomDetail
}

function ReportPreview({ detail }: Props): ReactNode {
    const { t } = useTranslation()
    const { runPremiumAction } = usePremiumGate()
    const { file, hasFailed, retryCreation } = useReportFile(detail)

    if (hasFailed) {
        return (
            <Screen title={t('report.preview.title')}>
                <RetryMessage
                    icon="file-alert-outline"
                    title={t('report.preview.failedTitle')}
                    description={t('report.preview.failedDescription')}
                    onRetry={() => {
                        runPremiumAction(retryCreation)
                    }}
                />
            </Screen>
        )
    }

    return (
        <Screen isEdgeToEdge title={t('report.preview.title')}>
            {file ? (
                <ReportPages uri={file.uri} />
            ) : (
                <LoadingIndicator label={t('report.preview.creating')} />
            )}
            <ReportActions file={file} />
        </Screen>
    )
}

export function ReportPreviewScreen(): ReactNode {
    const { roomId } = useLocalSearchParams<{ roomId: string }>()
    return (
        <RoomLoader roomId={roomId}>
            {(detail) => <ReportPreview key={detail.room.id} detail={detail} />}
        </RoomLoader>
    )
}
