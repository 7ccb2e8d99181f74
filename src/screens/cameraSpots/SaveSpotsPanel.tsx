import { useRouter } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { BottomPanel } from '../../components/BottomPanel'
import { Disclaimer } from '../../components/Disclaimer'
import { FeatureRow } from '../../components/FeatureRow'
import { NEW_ROOM_HREF } from '../../components/RoomPicker'
import type { RoomSummary } from '../../domain/room'
import { useRoomSelection } from '../../hooks/useRoomSelection'
import { RetakeButton } from './RetakeButton'
import { SaveSpotsForm } from './SaveSpotsForm'
import type { SpotDraft } from './useSpotDraft'

interface Props {
    readonly draft: SpotDraft
    readonly rooms: RoomSummary[]
}

export function SaveSpotsPanel({ draft, rooms }: Props): ReactNode {
    const { t } = useTranslation()
    const router = useRouter()
    const { selectedRoom } = useRoomSelection(rooms)

    return (
        <BottomPanel>
            {selectedRoom ? (
                <SaveSpotsForm
                    draft={draft}
                    rooms={rooms}
                    selectedRoom={selectedRoom}
                />
            ) : (
                <>
                    <FeatureRow
                        icon="floor-plan"
                        title={t('rooms.empty.title')}
                        description={t('camera.noRoomsDescription')}
                    />
                    <View style={styles.actions}>
                        <ActionButton
                            style={styles.newRoom}
                            icon="plus"
                            label={t('rooms.newRoom')}
                            onPress={() => {
                                router.navigate(NEW_ROOM_HREF)
                            }}
                        />
                        {draft.snapshot && <RetakeButton draft={draft} />}
                    </View>
                </>
            )}
            <Disclaimer />
        </BottomPanel>
    )
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', gap: 8 },
    newRoom: { flex: 1 },
})
