import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'
import { PointBadge } from '../../components/PointBadge'
import { SecondaryText } from '../../components/SecondaryText'
import type { Corner, ScanPoint } from '../../domain/room'
import { getBand } from '../../domain/signal/strength'
import { useFormatters } from '../../hooks/useFormatters'
import { useAppTheme } from '../../theme/theme'
import { usePointDescription } from './usePointDescription'

interface Props {
    readonly point: ScanPoint
    readonly corners: readonly Corner[]
    readonly isSelected: boolean
    readonly onSelect: (pointId: string) => void
}

export function PointRow({
    point,
    corners,
    isSelected,
    onSelect,
}: Props): ReactNode {
    const { t } = useTranslation()
    const { colors, signalText } = useAppTheme()
    const { formatLength } = useFormatters()
    const { surfaceName, position } = usePointDescription(point, corners)
    const { pointNumber, strength, heightCm, pulsing, note } = point
    const band = getBand(strength)
    const height =
        heightCm === null
            ? ''
            : t('map.point.heightValue', { height: formatLength(heightCm) })
    const labelParts = [
        t('map.point.name', { pointNumber }),
        surfaceName,
        position,
        height,
        `${t('map.point.strength')} ${strength}`,
        pulsing ? t('scan.poweredLine') : '',
        note,
    ]

    return (
        <TouchableRipple
            role="button"
            aria-label={labelParts.filter(Boolean).join(', ')}
            aria-selected={isSelected}
            onPress={() => {
                onSelect(point.id)
            }}
            style={[
                styles.item,
                {
                    backgroundColor: isSelected
                        ? colors.secondaryContainer
                        : colors.surfaceContainerLow,
                },
            ]}
        >
            <View style={styles.row}>
                <PointBadge value={pointNumber} reading={point} />
                <View style={styles.text}>
                    <Text variant="titleMedium">
                        {[surfaceName, height].filter(Boolean).join(' · ')}
                    </Text>
                    <SecondaryText>{position}</SecondaryText>
                    {pulsing && (
                        <Text
                            variant="titleSmall"
                            style={{ color: signalText.wire }}
                        >
                            {t('scan.poweredLine')}
                        </Text>
                    )}
                    {note !== '' && (
                        <SecondaryText variant="bodySmall" numberOfLines={1}>
                            {note}
                        </SecondaryText>
                    )}
                </View>
                <View style={styles.strength}>
                    <Text variant="titleMedium">{strength}</Text>
                    <SecondaryText
                        variant="bodySmall"
                        maxFontSizeMultiplier={1.2}
                    >
                        {t(`scan.bands.${band}`)}
                    </SecondaryText>
                </View>
            </View>
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    item: { marginBottom: 2 },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: 16,
        paddingVertical: 12,
    },
    text: { flex: 1, paddingLeft: 16, paddingRight: 8 },
    strength: { alignItems: 'flex-end' },
})
