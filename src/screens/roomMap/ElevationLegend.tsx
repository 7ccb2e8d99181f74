import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { SecondaryText } from '../../components/SecondaryText'
import type { StudEstimate } from '../../domain/geometry/studs'
import { useElevationStyles } from './useElevationStyles'

const ENTRIES = [
    { symbol: 'stud', estimateKey: 'studs', path: 'M5,0H11V16H5Z' },
    { symbol: 'scanNext', estimateKey: 'nextScanOffsetsCm', path: 'M8,2V16' },
    {
        symbol: 'cautionBand',
        estimateKey: 'cautionZones',
        path: 'M0,0H16V16H0Z',
    },
] as const

interface Props {
    readonly estimate: StudEstimate
}

/** Explains the symbols that occur in `estimate`. */
export function ElevationLegend({ estimate }: Props): ReactNode {
    const { t } = useTranslation()
    const pathStyles = useElevationStyles()
    return (
        <View aria-hidden style={styles.legend}>
            {ENTRIES.filter(
                ({ estimateKey }) => estimate[estimateKey].length > 0,
            ).map(({ symbol, path }) => (
                <View key={symbol} style={styles.entry}>
                    <Svg width={16} height={16}>
                        <Path d={path} {...pathStyles[symbol]} />
                    </Svg>
                    <SecondaryText variant="bodySmall">
                        {t(`studs.legend.${symbol}`)}
                    </SecondaryText>
                </View>
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    legend: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        columnGap: 12,
    },
    entry: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 8 },
})
