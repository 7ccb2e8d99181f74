import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useSnackbar } from '../context/SnackbarProvider'
import type { Room } from '../domain/room'
import { useDeleteRoomMutation } from '../store/roomsApi'
import { DeleteDialog } from './DeleteDialog'

interface Props {
    readonly room: Room
    readonly onDeleted?: () => void
    readonly onClose: () => void
}

export function DeleteRoomDialog({
    room,
    onDeleted,
    onClose,
}: Props): ReactNode {
    const { t } = useTranslation()
    const showSnackbar = useSnackbar()
    const [deleteRoom] = useDeleteRoomMutation()

    async function handleDelete(): Promise<void> {
        await deleteRoom(room.id).unwrap()
        showSnackbar(t('rooms.delete.done', { name: room.name }))
        onDeleted?.()
    }

    return (
        <DeleteDialog
            title={t('rooms.delete.title', { name: room.name })}
            description={t('rooms.delete.description')}
            onDelete={handleDelete}
            onClose={onClose}
        />
    )
}
