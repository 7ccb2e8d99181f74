import { useEffect, useRef, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'
import { FeatureRow } from '../../components/FeatureRow'
import { Panel } from '../../components/Panel'
import { SecondaryText } from '../../components/SecondaryText'
import {
    computeElevationLayout,
    type ElevationLayout,
} from '../../domain/geometry/elevationLayout'
import {
    findMarkerByPointId,
    TOUCH_RADIUS,
} from '../../domain/geometry/markerLayout'
import { estimateStuds, type StudEstimate } from '../../domain/geometry/studs'
import type { Wall } from '../../domain/geometry/walls'
import type { RoomDetail, ScanPoint } from '../../domain/room'
import { useFormatters } from '../../hooks/useFormatters'
import { useLayoutSize } from '../../hooks/useLayoutSize'
import { describeStudEstimate } from '../../report/studFindings'
import { ElevationLegend } from './ElevationLegend'
import type { MapViewProps } from './mapViewProps'
import { WallElevation } from './WallElevation'

const MAX_FRAME_HEIGHT = 230
const CARD_ICONS = {
    studs: { icon: 'view-column-outline', tone: 'primary' },
    poweredLine: { icon: 'flash', tone: 'wire' },
    hint: { icon: 'information-outline', tone: 'neutral' },
} as const

interface WallFindings {
    estimate: StudEstimate
    cards: {
        kind: keyof typeof CARD_ICONS
        title: string
        description: string
    }[]
}

function useWallFindings(
    wall: Wall,
    wallPoints: readonly ScanPoint[],
): WallFindings {
    const { t } = useTranslation()
    const formatters = useFormatters()
    const estimate = estimateStuds(wall, wallPoints)
    const findings = describeStudEstimate(estimate, { t, formatters })
    if (estimate.studs.length > 0) {
        return { estimate, cards: findings }
    }

    const hint =
        wallPoints.length > 0
            ? { title: t('studs.hintTitle'), description: t('studs.hint') }
            : {
                  title: t('map.walls.emptyTitle'),
                  description: t('map.walls.emptyDescription'),
              }
    return { estimate, cards: [...findings, { kind: 'hint', ...hint }] }
}

function useElevationLayout(
    detail: RoomDetail,
    wall: Wall,
    estimate: StudEstimate,
    width: number,
): ElevationLayout {
    const { formatLengthValue } = useFormatters()
    return computeElevationLayout(detail, {
        wall,
        estimate,
        width,
        maxFrameHeight: MAX_FRAME_HEIGHT,
        formatLengthValue,
    })
}

interface Props extends MapViewProps {
    readonly wall: Wall
    readonly wallPoints: readonly ScanPoint[]
}

/** One wall's elevation, followed by what its points suggest. */
export function WallDetail({
    detail,
    selection,
    sheetHeight,
    wall,
    wallPoints,
}: Props): ReactNode {
    const { t } = useTranslation()
    const { formatLength, formatWallName } = useFormatters()
    const { width, onLayout } = useLayoutSize()
    const { estimate, cards } = useWallFindings(wall, wallPoints)
    const layout = useElevationLayout(detail, wall, estimate, width)
    const { height: listHeight, onLayout: onListLayout } = useLayoutSize()
    const listRef = useRef<FlatList<WallFindings['cards'][number]>>(null)
    const selectedY = findMarkerByPointId(
        layout.markers,
        selection.selectedPoint?.id,
    )?.y

    // Scrolls the selected marker above the sheet.
    useEffect(() => {
        if (selectedY !== undefined && listHeight > 0) {
            const offset = selectedY + TOUCH_RADIUS + sheetHeight - listHeight
            listRef.current?.scrollToOffset({ offset: Math.max(offset, 0) })
        }
    }, [selectedY, listHeight, sheetHeight])

    const wallName = formatWallName(wall.label)
    const { ceilingHeightCm } = detail.room
    const length = formatLength(wall.lengthCm, detail.room)
    const size =
        ceilingHeightCm === null
            ? length
            : `${length} × ${formatLength(ceilingHeightCm)}`

    const header = (
        <>
            <SecondaryText isCentered variant="bodySmall">
                {t('map.walls.caption', { wallName, size })}
            </SecondaryText>
            <View
                accessible
                role="img"
                aria-label={t('map.walls.label', {
                    wallName,
                    pointCount: t('rooms.pointCount', {
                        count: wallPoints.length,
                    }),
                })}
                onLayout={onLayout}
                style={styles.elevation}
            >
                {width > 0 && (
                    <WallElevation
                        layout={layout}
                        width={width}
                        selection={selection}
                    />
                )}
            </View>
            <ElevationLegend estimate={estimate} />
        </>
    )

    return (
        <FlatList
            ref={listRef}
            onLayout={onListLayout}
            data={cards}
            keyExtractor={({ title }) => title}
            ListHeaderComponent={header}
            renderItem={({ item: { kind, title, description } }) => (
                <Panel>
                    <FeatureRow
                        {...CARD_ICONS[kind]}
                        title={title}
                        description={description}
                    />
                </Panel>
            )}
            contentContainerStyle={[
                styles.content,
                { paddingBottom: sheetHeight },
            ]}
        />
    )
}

const styles = StyleSheet.create({
    content: { gap: 12, paddingHorizontal: 16, paddingTop: 4 },
    // The layout has its own padding for markers on the wall's edges.
    elevation: { marginHorizontal: -8, marginTop: -12 },
})
