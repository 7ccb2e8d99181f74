import { useLocalSearchParams, useRouter } from 'expo-router'
import { useRef, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'
import {
    DiscardChangesGuard,
    type DiscardChangesGuardHandle,
} from '../../components/DiscardChangesGuard'
import { RoomLoader } from '../../components/RoomLoader'
import { Screen } from '../../components/Screen'
import { StatusMessage } from '../../components/StatusMessage'
import { useSnackbar } from '../../context/SnackbarProvider'
import type { RoomDetail, ScanPoint } from '../../domain/room'
import { useFormatters } from '../../hooks/useFormatters'
import { useNavigateBack } from '../../hooks/useNavigateBack'
import { useUpdatePointMutation } from '../../store/roomsApi'
import { PointEditor } from './PointEditor'
import { createPointForm, hasFormChanged } from './pointForm'
import type { SavePoint } from './usePointSubmission'

export function EditPointScreen(): ReactNode {
    const { t } = useTranslation()
    const router = useRouter()
    const { roomId, pointId } = useLocalSearchParams<{
        roomId: string
        pointId: string
    }>()

    function renderRoom(detail: RoomDetail): ReactNode {
        const point = detail.points.find(({ id }) => id === pointId)
        if (point) {
            return <EditPointForm detail={detail} point={point} />
        }
        return (
            <Screen>
                <StatusMessage
                    icon="map-marker-question-outline"
                    title={t('savePoint.pointNotFound.title')}
                    description={t('map.notFound.description')}
                >
                    <ActionButton
                        label={t('savePoint.pointNotFound.action')}
                        onPress={() => {
                            router.dismissTo(`/room/${roomId}`)
                        }}
                    />
                </StatusMessage>
            </Screen>
        )
    }

    return <RoomLoader roomId={roomId}>{renderRoom}</RoomLoader>
}

interface EditPointFormProps {
    readonly detail: RoomDetail
    readonly point: ScanPoint
}

function EditPointForm({ detail, point }: EditPointFormProps): ReactNode {
    const { t } = useTranslation()
    const { formatLengthValue } = useFormatters()
    const showSnackbar = useSnackbar()
    const navigateBack = useNavigateBack()
    const [updatePoint] = useUpdatePointMutation()
    const guardRef = useRef<DiscardChangesGuardHandle>(null)
    const initialForm = createPointForm(point, {
        corners: detail.corners,
        formatLengthValue,
    })
    const [form, setForm] = useState(initialForm)
    const { roomId, pointNumber } = point

    const savePoint: SavePoint = async (changes) => {
        await updatePoint({ roomId, pointId: point.id, changes }).unwrap()
        showSnackbar(t('savePoint.updated', { pointNumber }))
        guardRef.current?.allowRemoval()
        navigateBack()
    }

    return (
        <Screen
            isEdgeToEdge
            navigation="close"
            title={t('savePoint.editTitle', { pointNumber })}
        >
            <PointEditor
                detail={{
                    ...detail,
                    points: detail.points.filter((other) => other !== point),
                }}
                reading={point}
                markerText={String(pointNumber)}
                form={form}
                onChange={setForm}
                onSave={savePoint}
            />
            <DiscardChangesGuard
                ref={guardRef}
                hasChanges={hasFormChanged(initialForm, form)}
            />
        </Screen>
    )
}
