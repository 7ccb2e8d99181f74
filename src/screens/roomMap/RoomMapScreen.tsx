import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { RoomLoader } from '../../components/RoomLoader'
import { Screen } from '../../components/Screen'
import { SegmentedControl } from '../../components/SegmentedControl'
import type { RoomDetail } from '../../domain/room'
import { useLayoutSize } from '../../hooks/useLayoutSize'
import { PlanView } from './PlanView'
import { PointSheet } from './PointSheet'
import { PointsView } from './PointsView'
import { RoomActions } from './RoomActions'
import { usePointSelection } from './usePointSelection'
import { WallsView } from './WallsView'

const VIEW_NAMES = ['plan', 'walls', 'points'] as const
const VIEWS = { plan: PlanView, walls: WallsView, points: PointsView }

export function RoomMapScreen(): ReactNode {
    const { roomId } = useLocalSearchParams<{ roomId: string }>()
    return (
        <RoomLoader roomId={roomId}>
            {(detail) => <RoomMap detail={detail} />}
        </RoomLoader>
    )
}

interface RoomMapProps {
    readonly detail: RoomDetail
}

function RoomMap({ detail }: RoomMapProps): ReactNode {
    const { t } = useTranslation()
    const [viewName, setViewName] = useState<keyof typeof VIEWS>('plan')
    const selection = usePointSelection(detail.points)
    const { height: sheetHeight, onLayout: onSheetLayout } = useLayoutSize()
    const { selectedPoint } = selection
    const ActiveView = VIEWS[viewName]

    return (
        <Screen
            isEdgeToEdge
            title={detail.room.name}
            actions={<RoomActions detail={detail} />}
        >
            <SegmentedControl
                label={t('map.view')}
                options={VIEW_NAMES.map((value) => ({
                    value,
                    label: t(`map.views.${value}`),
                }))}
                value={viewName}
                onChange={setViewName}
                style={styles.viewControl}
            />
            <View style={styles.content}>
                <ActiveView
                    detail={detail}
                    selection={selection}
                    sheetHeight={selectedPoint ? sheetHeight : 0}
                />
                {selectedPoint && (
                    <PointSheet
                        point={selectedPoint}
                        corners={detail.corners}
                        selection={selection}
                        onLayout={onSheetLayout}
                    />
                )}
            </View>
        </Screen>
    )
}

const styles = StyleSheet.create({
    viewControl: { marginHorizontal: 16, marginTop: 4 },
    content: { flex: 1, overflow: 'hidden' },
})
