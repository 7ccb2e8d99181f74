import { useRouter } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import {
    FlatList,
    Keyboard,
    StyleSheet,
    View,
    type StyleProp,
    type ViewStyle,
} from 'react-native'
import { Icon, Text, TouchableRipple } from 'react-native-paper'
import type { RoomSummary } from '../domain/room'
import { useRoomSelection } from '../hooks/useRoomSelection'
import { useAppDispatch } from '../store/hooks'
import { updateSettings } from '../store/settingsSlice'
import { useAppTheme } from '../theme/theme'
import { ActionButton } from './ActionButton'
import { AppModal } from './AppModal'
import { BottomPanel } from './BottomPanel'
import { DropdownButton } from './DropdownButton'
import { RoomThumbnail } from './RoomThumbnail'
import { SecondaryText } from './SecondaryText'

/** The Room Editor selects the room that it creates and then returns to the picker's screen. */
export const NEW_ROOM_HREF = '/room/new?origin=picker'

interface Props {
    readonly rooms: readonly RoomSummary[]
    readonly isInitiallyOpen?: boolean
    readonly style?: StyleProp<ViewStyle>
}

/** A button with the selected room, which opens the list of rooms. `useRoomSelection` reads the choice. */
export function RoomPicker({
    rooms,
    isInitiallyOpen = false,
    style,
}: Props): ReactNode {
    const { t } = useTranslation()
    const router = useRouter()
    const dispatch = useAppDispatch()
    const { selectedRoom } = useRoomSelection(rooms)
    const [isOpen, setIsOpen] = useState(isInitiallyOpen)
    const roomName = selectedRoom?.room.name ?? t('rooms.empty.title')

    function closeList(): void {
        setIsOpen(false)
    }

    function selectRoom(roomId: string): void {
        closeList()
        dispatch(updateSettings({ lastRoomId: roomId }))
    }

    function createRoom(): void {
        closeList()
        router.navigate(NEW_ROOM_HREF)
    }

    return (
        <>
            <DropdownButton
                leading={<Icon source="floor-plan" size={22} />}
                title={roomName}
                accessibilityLabel={t('savePoint.picker.open', { roomName })}
                onPress={() => {
                    Keyboard.dismiss()
                    setIsOpen(true)
                }}
                style={style}
            />
            {isOpen && (
                <AppModal
                    onDismiss={closeList}
                    style={styles.modal}
                    contentContainerStyle={styles.sheet}
                >
                    <BottomPanel style={styles.panel}>
                        <Text
                            role="heading"
                            variant="titleLarge"
                            style={styles.title}
                        >
                            {t('savePoint.picker.title')}
                        </Text>
                        <FlatList
                            role="radiogroup"
                            data={rooms}
                            keyExtractor={({ room }) => room.id}
                            renderItem={({ item }) => (
                                <RoomOption
                                    summary={item}
                                    isSelected={item === selectedRoom}
                                    onSelect={selectRoom}
                                />
                            )}
                        />
                        <ActionButton
                            variant="tonal"
                            icon="plus"
                            label={t('rooms.newRoom')}
                            onPress={createRoom}
                        />
                    </BottomPanel>
                </AppModal>
            )}
        </>
    )
}

interface RoomOptionProps {
    readonly summary: RoomSummary
    readonly isSelected: boolean
    readonly onSelect: (roomId: string) => void
}

function RoomOption({
    summary,
    isSelected,
    onSelect,
}: RoomOptionProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    return (
        <TouchableRipple
            borderless
            role="radio"
            aria-label={summary.room.name}
            aria-checked={isSelected}
            onPress={() => {
                onSelect(summary.room.id)
            }}
            style={[
                styles.option,
                isSelected && { backgroundColor: colors.secondaryContainer },
            ]}
        >
            <View style={styles.optionContent}>
                <RoomThumbnail
                    corners={summary.corners}
                    points={summary.thumbnailPoints}
                    size={48}
                />
                <View style={styles.optionText}>
                    <Text variant="titleMedium" numberOfLines={2}>
                        {summary.room.name}
                    </Text>
                    <SecondaryText>
                        {t('rooms.pointCount', { count: summary.pointCount })}
                    </SecondaryText>
                </View>
                {isSelected && (
                    <Icon
                        source="check"
                        size={24}
                        color={colors.onSecondaryContainer}
                    />
                )}
            </View>
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    modal: { justifyContent: 'flex-end', marginBottom: 0 },
    sheet: {
        width: '100%',
        maxWidth: 600,
        maxHeight: '85%',
        alignSelf: 'center',
        borderRadius: 28,
    },
    panel: { flexShrink: 1 },
    title: { paddingHorizontal: 8, paddingTop: 4 },
    option: { borderRadius: 16 },
    optionContent: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 16,
        padding: 8,
        paddingRight: 16,
    },
    optionText: { flex: 1 },
})
