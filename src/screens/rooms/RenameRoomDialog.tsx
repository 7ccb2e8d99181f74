import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppDialog } from '../../components/AppDialog'
import { TextField } from '../../components/TextField'
import { usePremiumGate } from '../../context/PremiumProvider'
import { MAX_ROOM_NAME_LENGTH, type Room } from '../../domain/room'
import { validateRoomName } from '../../domain/roomName'
import { useStorageErrorMessage } from '../../hooks/useStorageErrorMessage'
import { useRenameRoomMutation } from '../../store/roomsApi'
import { useAppTheme } from '../../theme/theme'

interface Props {
    readonly room: Room
    readonly onClose: () => void
}

export function RenameRoomDialog({ room, onClose }: Props): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const { runPremiumAction } = usePremiumGate()
    const getErrorMessage = useStorageErrorMessage()
    const [renameRoom, { isLoading, error }] = useRenameRoomMutation()
    const [name, setName] = useState(room.name)
    const [hasSubmitted, setHasSubmitted] = useState(false)
    const nameError = validateRoomName(name)

    async function saveName(): Promise<void> {
        const result = await renameRoom({ roomId: room.id, name })
        if (!result.error) {
            onClose()
        }
    }

    function submitName(): void {
        setHasSubmitted(true)
        if (nameError === null) {
            runPremiumAction(() => void saveName())
        }
    }

    return (
        <AppDialog
            title={t('rooms.rename.title')}
            error={error && getErrorMessage(error)}
            confirm={{
                label: t('common.save'),
                isBusy: isLoading,
                onPress: submitName,
            }}
            onDismiss={onClose}
        >
            <TextField
                autoFocus
                selectTextOnFocus
                label={t('editor.name')}
                value={name}
                onChangeText={setName}
                onSubmitEditing={submitName}
                error={
                    hasSubmitted && nameError !== null
                        ? t(`editor.nameErrors.${nameError}`, {
                              maxNameLength: MAX_ROOM_NAME_LENGTH,
                          })
                        : undefined
                }
                backgroundColor={colors.surfaceContainerHigh}
            />
        </AppDialog>
    )
}
