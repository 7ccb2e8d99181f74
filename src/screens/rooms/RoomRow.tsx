import { useRef, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Swipeable, {
    SwipeDirection,
    type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable'
import { Icon, List, Text } from 'react-native-paper'
import { RoomThumbnail } from '../../components/RoomThumbnail'
import type { Room, RoomSummary } from '../../domain/room'
import { useFormatters } from '../../hooks/useFormatters'
import { useAppTheme } from '../../theme/theme'

export type RoomAction = 'open' | 'rename' | 'delete'

interface Props {
    readonly summary: RoomSummary
    readonly onAction: (action: RoomAction, room: Room) => void
}

/** A room in the list. A swipe to the right renames it and a swipe to the left deletes it. */
export function RoomRow({ summary, onAction }: Props): ReactNode {
    const { t } = useTranslation()
    const { colors, fonts } = useAppTheme()
    const { formatRelativeDate } = useFormatters()
    const rowRef = useRef<SwipeableMethods>(null)
    // A swipe with a mouse also ends in a press, which must not open the room.
    const isSwipingRef = useRef(false)
    const { room } = summary
    const description = t('rooms.summary', {
        points: t('rooms.pointCount', { count: summary.pointCount }),
        date: formatRelativeDate(room.updatedAt),
    })

    return (
        <Swipeable
            ref={rowRef}
            overshootLeft={false}
            overshootRight={false}
            renderLeftActions={() => (
                <SwipeHint
                    icon="pencil-outline"
                    label={t('rooms.rename.action')}
                    color={colors.onPrimary}
                    backgroundColor={colors.primary}
                />
            )}
            renderRightActions={() => (
                <SwipeHint
                    icon="trash-can-outline"
                    label={t('common.delete')}
                    color={colors.onError}
                    backgroundColor={colors.error}
                />
            )}
            onSwipeableOpenStartDrag={() => {
                isSwipingRef.current = true
            }}
            onSwipeableClose={() => {
                isSwipingRef.current = false
            }}
            onSwipeableWillOpen={(direction) => {
                rowRef.current?.close()
                onAction(
                    direction === SwipeDirection.RIGHT ? 'rename' : 'delete',
                    room,
                )
            }}
        >
            <List.Item
                role="button"
                aria-label={`${room.name}, ${description}`}
                accessibilityActions={[
                    { name: 'rename', label: t('rooms.rename.action') },
                    { name: 'delete', label: t('common.delete') },
                ]}
                onAccessibilityAction={({ nativeEvent }) => {
                    onAction(nativeEvent.actionName as RoomAction, room)
                }}
                onPress={() => {
                    if (!isSwipingRef.current) {
                        onAction('open', room)
                    }
                }}
                title={room.name}
                titleNumberOfLines={2}
                titleStyle={fonts.titleMedium}
                description={description}
                descriptionStyle={fonts.bodyMedium}
                left={() => (
                    <RoomThumbnail
                        corners={summary.corners}
                        points={summary.thumbnailPoints}
                        size={64}
                    />
                )}
                right={({ color }) => (
                    <Icon source="chevron-right" size={22} color={color} />
                )}
                style={[
                    styles.row,
                    { backgroundColor: colors.surfaceContainerLow },
                ]}
                containerStyle={styles.content}
                contentStyle={styles.text}
            />
        </Swipeable>
    )
}

interface SwipeHintProps {
    readonly icon: string
    readonly label: string
    readonly color: string
    readonly backgroundColor: string
}

function SwipeHint({
    icon,
    label,
    color,
    backgroundColor,
}: SwipeHintProps): ReactNode {
    return (
        <View aria-hidden style={[styles.hint, { backgroundColor }]}>
            <Icon source={icon} size={24} color={color} />
            <Text variant="labelMedium" style={{ color }}>
                {label}
            </Text>
        </View>
    )
}

const styles = StyleSheet.create({
    row: { paddingLeft: 16, paddingRight: 16, paddingVertical: 6 },
    content: { alignItems: 'center' },
    text: { flex: 1 },
    hint: {
        minWidth: 88,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        paddingHorizontal: 12,
    },
})
