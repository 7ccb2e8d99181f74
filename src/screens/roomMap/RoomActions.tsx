import { useRouter } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Menu } from 'react-native-paper'
import { ActionButton } from '../../components/ActionButton'
import { DeleteRoomDialog } from '../../components/DeleteRoomDialog'
import { IconAction } from '../../components/IconAction'
import { usePremiumGate } from '../../context/PremiumProvider'
import type { RoomDetail } from '../../domain/room'
import { useCsvExport } from '../../hooks/useCsvExport'

interface Props {
    readonly detail: RoomDetail
}

/** The header's "Export PDF" button and menu. */
export function RoomActions({ detail }: Props): ReactNode {
    const { t } = useTranslation()
    const router = useRouter()
    const exportCsv = useCsvExport()
    const { isPremium, runPremiumAction } = usePremiumGate()
    const [overlay, setOverlay] = useState<'menu' | 'deleteDialog' | null>(null)

    function closeOverlay(): void {
        setOverlay(null)
    }

    function openPremiumRoute(segment: 'report' | 'edit'): void {
        closeOverlay()
        runPremiumAction(() => {
            router.navigate(`/room/${detail.room.id}/${segment}`)
        })
    }

    return (
        <>
            <ActionButton
                variant="tonal"
                isLocked={!isPremium}
                label={t('map.exportPdf')}
                onPress={() => {
                    openPremiumRoute('report')
                }}
                style={styles.exportButton}
            />
            <Menu
                visible={overlay === 'menu'}
                onDismiss={closeOverlay}
                overlayAccessibilityLabel={t('common.close')}
                anchorPosition="bottom"
                anchor={
                    <IconAction
                        icon="dots-vertical"
                        label={t('map.menu.open')}
                        onPress={() => {
                            setOverlay('menu')
                        }}
                    />
                }
            >
                <Menu.Item
                    leadingIcon={isPremium ? 'pencil-outline' : 'lock-outline'}
                    title={t('map.menu.editRoom')}
                    onPress={() => {
                        openPremiumRoute('edit')
                    }}
                />
                <Menu.Item
                    leadingIcon={
                        isPremium ? 'file-delimited-outline' : 'lock-outline'
                    }
                    title={t('map.menu.exportCsv')}
                    onPress={() => {
                        closeOverlay()
                        exportCsv(detail)
                    }}
                />
                <Menu.Item
                    leadingIcon="trash-can-outline"
                    title={t('map.menu.deleteRoom')}
                    onPress={() => {
                        setOverlay('deleteDialog')
                    }}
                />
            </Menu>
            {overlay === 'deleteDialog' && (
                <DeleteRoomDialog
                    room={detail.room}
                    onDeleted={() => {
                        router.dismissTo('/rooms')
                    }}
                    onClose={closeOverlay}
                />
            )}
        </>
    )
}

const styles = StyleSheet.create({
    exportButton: { maxWidth: '40%' },
})
