import { useRouter } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'
import { useAppDispatch } from '../../store/hooks'
import { updateSettings } from '../../store/settingsSlice'

interface Props {
    readonly roomId: string
    readonly variant?: 'filled' | 'tonal'
}

/** Opens Scan, and preselects the room for the points that are saved there. */
export function ScanRoomButton({ roomId, variant }: Props): ReactNode {
    const { t } = useTranslation()
    const router = useRouter()
    const dispatch = useAppDispatch()

    function openScan(): void {
        dispatch(updateSettings({ lastRoomId: roomId }))
        router.dismissTo('/')
    }

    return (
        <ActionButton
            variant={variant}
            icon="radar"
            label={t('map.scanRoom')}
            onPress={openScan}
        />
    )
}
