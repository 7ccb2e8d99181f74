import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { FeatureRow } from '../../components/FeatureRow'
import { FigureRow } from '../../components/FigureRow'
import { InlineMessage } from '../../components/InlineMessage'
import { SecondaryText } from '../../components/SecondaryText'
import { computeAreaCm2 } from '../../domain/geometry/plan'
import type { RoomDetail } from '../../domain/room'
import { useFormatters } from '../../hooks/useFormatters'
import { useIsPremium } from '../../store/entitlementHooks'
import { ScanRoomButton } from './ScanRoomButton'

interface Props {
    readonly detail: RoomDetail
}

/** The room's figures and notes, and what the user can do next. */
export function RoomOverview({
    detail: { room, corners, points },
}: Props): ReactNode {
    const { t } = useTranslation()
    const { formatArea, formatLength } = useFormatters()
    const isPremium = useIsPremium()
    const hasPoints = points.length > 0

    return (
        <>
            <ScrollView
                alwaysBounceVertical={false}
                contentContainerStyle={styles.content}
            >
                {!isPremium && (
                    <InlineMessage
                        tone="info"
                        icon="lock-outline"
                        text={t('map.readOnly')}
                    />
                )}
                {hasPoints ? (
                    <FigureRow
                        figures={[
                            {
                                label: t('map.summary.area'),
                                value: formatArea(
                                    computeAreaCm2(corners),
                                    room,
                                ),
                            },
                            {
                                label: t('map.summary.ceiling'),
                                value:
                                    room.ceilingHeightCm === null
                                        ? '–'
                                        : formatLength(room.ceilingHeightCm),
                            },
                            {
                                label: t('map.views.points'),
                                value: String(points.length),
                            },
                        ]}
                    />
                ) : (
                    <FeatureRow
                        icon="map-marker-plus-outline"
                        title={t('map.noPoints.title')}
                        description={t('map.noPoints.description')}
                    />
                )}
                {room.isApproximate && (
                    <SecondaryText isCentered>
                        {t('map.summary.approximate')}
                    </SecondaryText>
                )}
                {room.notes !== '' && (
                    <SecondaryText isCentered>{room.notes}</SecondaryText>
                )}
            </ScrollView>
            {isPremium && (
                <ScanRoomButton
                    roomId={room.id}
                    variant={hasPoints ? 'tonal' : 'filled'}
                />
            )}
        </>
    )
}

const styles = StyleSheet.create({
    content: { gap: 8 },
})
