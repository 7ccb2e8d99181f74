import { useEffect, useRef, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'
import { StatusMessage } from '../../components/StatusMessage'
import type { ScanPoint } from '../../domain/room'
import { DisclaimerFooter } from './DisclaimerFooter'
import type { MapViewProps } from './mapViewProps'
import { PointRow } from './PointRow'
import { ScanRoomButton } from './ScanRoomButton'

export function PointsView({
    detail: { room, corners, points },
    selection: { selectedPoint, selectPoint },
    sheetHeight,
}: MapViewProps): ReactNode {
    const { t } = useTranslation()
    const listRef = useRef<FlatList<ScanPoint>>(null)
    const selectedIndex = points.findIndex(({ id }) => id === selectedPoint?.id)

    // Scrolls the selected row above the sheet.
    useEffect(() => {
        if (selectedIndex >= 0 && sheetHeight > 0) {
            listRef.current?.scrollToIndex({
                index: selectedIndex,
                viewPosition: 1,
                viewOffset: -sheetHeight,
            })
        }
    }, [selectedIndex, sheetHeight])

    if (points.length === 0) {
        return (
            <StatusMessage
                icon="map-marker-plus-outline"
                title={t('map.noPoints.title')}
                description={t('map.noPoints.description')}
            >
                <ScanRoomButton roomId={room.id} />
            </StatusMessage>
        )
    }
    return (
        <>
            <FlatList
                ref={listRef}
                data={points}
                renderItem={({ item }) => (
                    <PointRow
                        point={item}
                        corners={corners}
                        isSelected={item === selectedPoint}
                        onSelect={selectPoint}
                    />
                )}
                onScrollToIndexFailed={({ index, averageItemLength }) => {
                    listRef.current?.scrollToOffset({
                        offset: index * averageItemLength,
                    })
                }}
                style={styles.list}
                contentContainerStyle={{ paddingBottom: sheetHeight }}
            />
            <DisclaimerFooter />
        </>
    )
}

const styles = StyleSheet.create({
    list: { marginTop: 12 },
})
