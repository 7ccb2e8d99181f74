import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'
import { StatusMessage } from '../../components/StatusMessage'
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
                data={points}
                renderItem={({ item }) => (
                    <PointRow
                        point={item}
                        corners={corners}
                        isSelected={item === selectedPoint}
                        onSelect={selectPoint}
                    />
                )}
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
