import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native'
import { Text } from 'react-native-paper'
import { ChoiceChips } from '../../components/ChoiceChips'
import { FigureRow } from '../../components/FigureRow'
import { PointBadge } from '../../components/PointBadge'
import { PoweredLineLabel } from '../../components/PoweredLineLabel'
import { SecondaryText } from '../../components/SecondaryText'
import type { Corner, ScanPoint } from '../../domain/room'
import { getBand } from '../../domain/signal/strength'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { useFormatters } from '../../hooks/useFormatters'
import { useAppTheme } from '../../theme/theme'
import { DismissibleSheet } from './DismissibleSheet'
import { PointActions } from './PointActions'
import { PointPhoto } from './PointPhoto'
import { usePointDescription } from './usePointDescription'
import type { PointSelection } from './usePointSelection'

interface Props extends Pick<ViewProps, 'onLayout'> {
    readonly point: ScanPoint
    readonly corners: readonly Corner[]
    readonly selection: PointSelection
}

export function PointSheet({
    point,
    corners,
    selection,
    onLayout,
}: Props): ReactNode {
    const { t } = useTranslation()
    const { signalText } = useAppTheme()
    const { formatLength, formatMicrotesla, formatRelativeDateTime } =
        useFormatters()
    const { surfaceName, position } = usePointDescription(point, corners)
    const formatPointName = ({ pointNumber }: ScanPoint): string =>
        t('map.point.name', { pointNumber })

    const heading = `${formatPointName(point)}, ${surfaceName}, ${position}`

    useAnnouncement(heading)

    const header = (
        <View
            accessible
            role="heading"
            aria-label={heading}
            style={[styles.row, styles.fill]}
        >
            <PointBadge value={point.pointNumber} reading={point} />
            <View style={styles.fill}>
                <Text variant="titleMedium">{surfaceName}</Text>
                <SecondaryText>{position}</SecondaryText>
            </View>
        </View>
    )
    const figures = [
        {
            label: t('map.point.strength'),
            value: String(point.strength),
            color: signalText[getBand(point.strength)],
        },
        { label: t('map.point.mode'), value: t(`scan.modes.${point.mode}`) },
        {
            label: t('map.point.height'),
            value: point.heightCm === null ? '–' : formatLength(point.heightCm),
        },
    ]

    return (
        <DismissibleSheet
            header={header}
            onDismiss={selection.clearSelection}
            onLayout={onLayout}
        >
            <ScrollView
                alwaysBounceVertical={false}
                style={styles.scrollView}
                contentContainerStyle={styles.content}
            >
                {selection.overlappingPoints.length > 1 && (
                    <ChoiceChips
                        label={t('map.point.overlapping')}
                        options={selection.overlappingPoints.map((other) => ({
                            value: other.id,
                            label: formatPointName(other),
                            icon: other.pulsing ? 'flash' : undefined,
                        }))}
                        value={point.id}
                        onChange={selection.selectPoint}
                    />
                )}
                {point.pulsing && <PoweredLineLabel />}
                <FigureRow figures={figures} />
                <View style={styles.row}>
                    <PointPhoto point={point} />
                    <View style={[styles.fill, styles.details]}>
                        {point.note !== '' && (
                            <Text variant="bodyMedium">{point.note}</Text>
                        )}
                        <SecondaryText variant="bodySmall">
                            {t('map.point.savedAt', {
                                time: formatRelativeDateTime(point.createdAt),
                                field: formatMicrotesla(point.deltaUt),
                            })}
                        </SecondaryText>
                    </View>
                </View>
            </ScrollView>
            <PointActions point={point} />
        </DismissibleSheet>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
    // The chips scroll to the sheet's edges.
    scrollView: { marginHorizontal: -16 },
    content: { gap: 8, paddingHorizontal: 16 },
    details: { gap: 4 },
})
