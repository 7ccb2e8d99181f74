import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { DeleteDialog } from '../../components/DeleteDialog'
import { usePremiumGate } from '../../context/PremiumProvider'
import { useSnackbar } from '../../context/SnackbarProvider'
import type { ScanPoint } from '../../domain/room'
import { useDeletePointMutation } from '../../store/roomsApi'

interface Props {
    readonly point: ScanPoint
}

export function PointActions({
    point: { id: pointId, roomId, pointNumber },
}: Props): ReactNode {
    const { t } = useTranslation()
    const showSnackbar = useSnackbar()
    const { isPremium, openPremiumRoute } = usePremiumGate()
    const [deletePoint] = useDeletePointMutation()
    const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false)

    function openEditor(): void {
        openPremiumRoute(`/room/${roomId}/point/${pointId}`)
    }

    async function handleDelete(): Promise<void> {
        await deletePoint({ roomId, pointId }).unwrap()
        showSnackbar(t('map.point.deleted', { pointNumber }))
    }

    return (
        <View style={styles.actions}>
            <ActionButton
                variant="destructive"
                icon="trash-can-outline"
                label={t('common.delete')}
                onPress={() => {
                    setIsDeleteDialogOpen(true)
                }}
            />
            <ActionButton
                icon="pencil-outline"
                isLocked={!isPremium}
                label={t('map.point.edit')}
                accessibilityHint={t('map.point.editHint')}
                onPress={openEditor}
                style={styles.editButton}
            />
            {isDeleteDialogOpen && (
                <DeleteDialog
                    title={t('map.point.deleteTitle', { pointNumber })}
                    description={t('map.point.deleteDescription')}
                    confirmLabel={t('map.point.deleteConfirm')}
                    onDelete={handleDelete}
                    onClose={() => {
                        setIsDeleteDialogOpen(false)
                    }}
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', gap: 8 },
    editButton: { flex: 1 },
})
