import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'
import { LoadingIndicator } from '../../components/LoadingIndicator'
import { RoomLoader } from '../../components/RoomLoader'
import { Screen } from '../../components/Screen'
import { StatusMessage } from '../../components/StatusMessage'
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

    return (
        <Screen title={t('report.preview.title')} isEdgeToEdge={!hasFailed}>
            {file && <ReportPages uri={file.uri} />}
            {!file && !hasFailed && (
                <LoadingIndicator label={t('report.preview.creating')} />
            )}
            {hasFailed && (
                <StatusMessage
                    icon="file-alert-outline"
                    tone="error"
                    title={t('report.preview.failedTitle')}
                    description={t('report.preview.failedDescription')}
                >
                    <ActionButton
                        label={t('common.retry')}
                        icon="refresh"
                        onPress={() => {
                            runPremiumAction(retryCreation)
                        }}
                    />
                </StatusMessage>
            )}
            {!hasFailed && <ReportActions file={file} />}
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
