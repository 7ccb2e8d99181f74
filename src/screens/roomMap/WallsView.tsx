import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ChoiceChips } from '../../components/ChoiceChips'
import { listWallPoints } from '../../domain/geometry/pointLocation'
import { computeWalls, type Wall } from '../../domain/geometry/walls'
import type { RoomDetail, ScanPoint } from '../../domain/room'
import { useFormatters } from '../../hooks/useFormatters'
import { DisclaimerFooter } from './DisclaimerFooter'
import type { MapViewProps } from './mapViewProps'
import { WallDetail } from './WallDetail'

function groupPointsByWall({
    corners,
    points,
}: RoomDetail): { wall: Wall; wallPoints: ScanPoint[] }[] {
    return computeWalls(corners).map((wall) => ({
        wall,
        wallPoints: listWallPoints(wall, points),
    }))
}

/** Shows the selected point's wall, else the wall that the user chose, else the first wall with points. */
export function WallsView({
    detail,
    selection,
    sheetHeight,
}: MapViewProps): ReactNode {
    const { t } = useTranslation()
    const { formatWallLabel, formatWallName } = useFormatters()
    const [wallId, setWallId] = useState<string>()
    const selectedPointWallId = selection.selectedPoint?.wallStartCornerId
    if (selectedPointWallId && selectedPointWallId !== wallId) {
        setWallId(selectedPointWallId)
    }

    const groups = groupPointsByWall(detail)
    const group =
        groups.find(({ wall }) => wall.start.id === wallId) ??
        groups.find(({ wallPoints }) => wallPoints.length > 0) ??
        groups[0]
    const options = groups.map(({ wall, wallPoints: { length: count } }) => ({
        value: wall.start.id,
        label:
            count > 0
                ? `${formatWallLabel(wall.label)} · ${count}`
                : formatWallLabel(wall.label),
        accessibilityLabel: `${formatWallName(wall.label)}, ${t('rooms.pointCount', { count })}`,
    }))

    function selectWall(startCornerId: string): void {
        selection.clearSelection()
        setWallId(startCornerId)
    }

    return (
        <>
            <View style={styles.chips}>
                <ChoiceChips
                    label={t('map.walls.choose')}
                    options={options}
                    value={group.wall.start.id}
                    onChange={selectWall}
                />
            </View>
            <WallDetail
                {...group}
                detail={detail}
                selection={selection}
                sheetHeight={sheetHeight}
            />
            <DisclaimerFooter />
        </>
    )
}

const styles = StyleSheet.create({
    chips: { paddingHorizontal: 16, paddingTop: 4 },
})
