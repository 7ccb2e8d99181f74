import { useRouter } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { DeleteRoomDialog } from '../../components/DeleteRoomDialog'
import { IconAction } from '../../components/IconAction'
import { usePremiumGate } from '../../context/PremiumProvider'
import type { RoomDetail } from '../../domain/room'
import { OverflowMenu } from './OverflowMenu'
import { useCsvExport } from './useCsvExport'

/** Above this text size, a labelled export button would displace the room's name. */
const MAX_BUTTON_FONT_SCALE = 1.15

interface Props {
    readonly detail: RoomDetail
}

/** The header's "Export PDF" button and menu. */
export function RoomActions({ detail }: Props): ReactNode {
    const { t } = useTranslation()
    const router = useRouter()
    const { fontScale } = useWindowDimensions()
    const exportCsv = useCsvExport()
    const { isPremium, openPremiumRoute } = usePremiumGate()
    const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false)

    const exportProps = {
        label: t('map.exportPdf'),
        onPress: () => {
            openPremiumRoute(`/room/${detail.room.id}/report`)
        },
    }

    return (
        <>
            {fontScale > MAX_BUTTON_FONT_SCALE ? (
                <IconAction
                    icon={isPremium ? 'file-pdf-box' : 'file-lock-outline'}
                    {...exportProps}
                />
            ) : (
                <ActionButton
                    variant="tonal"
                    isLocked={!isPremium}
                    {...exportProps}
                />
            )}
            <OverflowMenu
                label={t('map.menu.open')}
                items={[
                    {
                        title: t('map.menu.editRoom'),
                        icon: isPremium ? 'pencil-outline' : 'lock-outline',
                        onPress: () => {
                            openPremiumRoute(`/room/${detail.room.id}/edit`)
                        },
                    },
                    {
                        title: t('map.menu.exportCsv'),
                        icon: isPremium
                            ? 'file-delimited-outline'
                            : 'lock-outline',
                        onPress: () => {
                            exportCsv(detail)
                        },
                    },
                    {
                        title: t('map.menu.deleteRoom'),
                        icon: 'trash-can-outline',
                        onPress: () => {
                            setIsDeleteDialogOpen(true)
                        },
                    },
                ]}
            />
            {isDeleteDialogOpen && (
                <DeleteRoomDialog
                    room={detail.room}
                    onDeleted={() => {
                        router.dismissTo('/rooms')
                    }}
                    onClose={() => {
                        setIsDeleteDialogOpen(false)
                    }}
                />
            )}
        </>
    )
}
