import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { BottomPanel } from '../../components/BottomPanel'
import { Disclaimer } from '../../components/Disclaimer'
import { RoomPlan } from '../../components/RoomPlan'
import { useLayoutSize } from '../../hooks/useLayoutSize'
import type { MapViewProps } from './mapViewProps'
import { RoomOverview } from './RoomOverview'

export function PlanView({
    detail,
    selection,
    sheetHeight,
}: MapViewProps): ReactNode {
    const { height: panelHeight, onLayout } = useLayoutSize()
    const hasSelection = selection.selectedPoint !== undefined

    return (
        <>
            <RoomPlan
                detail={detail}
                selectedPoint={selection.selectedPoint}
                coveredHeight={Math.max(sheetHeight - panelHeight, 0)}
                onTap={({ marker }) => {
                    selection.selectMarker(marker)
                }}
            />
            {/* The panel keeps its space behind the sheet, so that a selection does not resize the plan. */}
            <BottomPanel
                aria-hidden={hasSelection}
                onLayout={onLayout}
                style={[styles.panel, hasSelection && styles.hidden]}
            >
                <RoomOverview detail={detail} />
                <Disclaimer />
            </BottomPanel>
        </>
    )
}

const styles = StyleSheet.create({
    panel: { maxHeight: '46%' },
    hidden: { opacity: 0, pointerEvents: 'none' },
})
