import { useRouter } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { DeleteRoomDialog } from '../../components/DeleteRoomDialog'
import { InlineMessage } from '../../components/InlineMessage'
import { usePremiumGate } from '../../context/PremiumProvider'
import type { Room, RoomSummary } from '../../domain/room'
import { RenameRoomDialog } from './RenameRoomDialog'
import { RoomRow, type RoomAction } from './RoomRow'

interface Props {
    readonly summaries: RoomSummary[]
}

export function RoomList({ summaries }: Props): ReactNode {
    const { t } = useTranslation()
    const router = useRouter()
    const { isPremium, runPremiumAction } = usePremiumGate()
    const [dialog, setDialog] = useState<{
        action: RoomAction
        room: Room
    } | null>(null)

    function startRoomAction(action: RoomAction, room: Room): void {
        if (action === 'open') {
            router.navigate(`/room/${room.id}`)
        } else if (action === 'rename') {
            runPremiumAction(() => {
                setDialog({ action, room })
            })
        } else {
            setDialog({ action, room })
        }
    }

    function closeDialog(): void {
        setDialog(null)
    }

    return (
        <>
            <FlatList
                data={summaries}
                keyExtractor={({ room }) => room.id}
                renderItem={({ item }) => (
                    <RoomRow summary={item} onAction={startRoomAction} />
                )}
                windowSize={7}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                contentContainerStyle={styles.content}
                ListHeaderComponent={
                    isPremium ? undefined : (
                        <View style={styles.banner}>
                            <InlineMessage
                                tone="info"
                                icon="lock-outline"
                                text={t('rooms.readOnly')}
                            />
                            <ActionButton
                                variant="text"
                                label={t('premium.locked.action')}
                                onPress={() => {
                                    router.navigate('/paywall')
                                }}
                            />
                        </View>
                    )
                }
            />
            {dialog?.action === 'rename' && (
                <RenameRoomDialog room={dialog.room} onClose={closeDialog} />
            )}
            {dialog?.action === 'delete' && (
                <DeleteRoomDialog room={dialog.room} onClose={closeDialog} />
            )}
        </>
    )
}

const styles = StyleSheet.create({
    // The bottom padding lets the last row scroll above the floating button.
    content: { gap: 2, paddingBottom: 88 },
    banner: { paddingHorizontal: 16, paddingBottom: 4, gap: 4 },
})
