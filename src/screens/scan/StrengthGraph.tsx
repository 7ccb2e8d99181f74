import { LinearGradient } from 'expo-linear-gradient'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { SecondaryText } from '../../components/SecondaryText'
import { GRAPH_INSET, SignalGraph } from '../../components/SignalGraph'
import {
    MAX_STRENGTH,
    MEDIUM_BAND,
    type Band,
} from '../../domain/signal/strength'
import { useLayoutSize } from '../../hooks/useLayoutSize'
import type { ScanSharedValues } from '../../hooks/useScanSharedValues'
import { useAppTheme } from '../../theme/theme'
import { BAND_RANGES } from './bandRanges'

const AXIS_WIDTH = 28
const COLOR_BAND_WIDTH = 4
const DOT_SIZE = 14
/** Each band keeps its own colour, except within 2 points of a threshold. */
const COLOR_BAND_LOCATIONS = [
    (MEDIUM_BAND.min - 2) / MAX_STRENGTH,
    (MEDIUM_BAND.min + 2) / MAX_STRENGTH,
    (MEDIUM_BAND.max - 2) / MAX_STRENGTH,
    (MEDIUM_BAND.max + 2) / MAX_STRENGTH,
] as const

interface Props extends Pick<ScanSharedValues, 'level' | 'trace'> {
    /** Null when there is no live reading. */
    readonly band: Band | null
}

/** The strength over the last 10 s. Its axis is the colour band, on which a dot marks the live value. */
export function StrengthGraph({ level, trace, band }: Props): ReactNode {
    const { t } = useTranslation()
    const { colors, signal } = useAppTheme()
    const { height, onLayout } = useLayoutSize()
    const dotStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: (-height * level.get()) / MAX_STRENGTH }],
    }))
    const colorStops = BAND_RANGES.flatMap((range) =>
        [range.min, range.max].map((strength) => ({
            offset: strength / MAX_STRENGTH,
            color: signal[range.band],
        })),
    )

    return (
        <View style={styles.container}>
            <View testID="graph-plot" onLayout={onLayout} style={styles.plot}>
                {[MEDIUM_BAND.min, MEDIUM_BAND.max].map((threshold) => (
                    <View
                        key={threshold}
                        aria-hidden
                        style={[styles.threshold, { bottom: `${threshold}%` }]}
                    >
                        <View
                            style={[
                                styles.gridLine,
                                { backgroundColor: colors.outlineVariant },
                            ]}
                        />
                        <SecondaryText
                            variant="labelSmall"
                            allowFontScaling={false}
                            style={styles.thresholdLabel}
                        >
                            {threshold}
                        </SecondaryText>
                    </View>
                ))}
                <SignalGraph
                    trace={trace}
                    minRange={MAX_STRENGTH}
                    colorStops={colorStops}
                    style={styles.graph}
                />
                <LinearGradient
                    colors={[
                        signal.low,
                        signal.medium,
                        signal.medium,
                        signal.strong,
                    ]}
                    locations={COLOR_BAND_LOCATIONS}
                    start={[0, 1]}
                    end={[0, 0]}
                    style={styles.colorBand}
                />
                {band && (
                    <Animated.View
                        testID="graph-dot"
                        style={[
                            styles.dot,
                            {
                                backgroundColor: signal[band],
                                borderColor: colors.surfaceContainer,
                            },
                            dotStyle,
                        ]}
                    />
                )}
            </View>
            <View aria-hidden style={styles.timeAxis}>
                {[t('scan.graphStart'), t('scan.graphEnd')].map((label) => (
                    <SecondaryText
                        key={label}
                        variant="labelSmall"
                        maxFontSizeMultiplier={1.3}
                    >
                        {label}
                    </SecondaryText>
                ))}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        gap: 4,
        paddingLeft: 8,
        paddingRight: 4,
        paddingTop: 8,
    },
    plot: { flexGrow: 1, minHeight: 28 },
    threshold: {
        position: 'absolute',
        width: '100%',
        height: 16,
        marginBottom: -8,
        flexDirection: 'row',
        alignItems: 'center',
    },
    gridLine: { flex: 1, height: 1, opacity: 0.5 },
    thresholdLabel: { width: AXIS_WIDTH, textAlign: 'right' },
    graph: {
        position: 'absolute',
        top: -GRAPH_INSET,
        bottom: -GRAPH_INSET,
        left: 0,
        right: AXIS_WIDTH,
    },
    colorBand: {
        position: 'absolute',
        right: AXIS_WIDTH - COLOR_BAND_WIDTH / 2,
        width: COLOR_BAND_WIDTH,
        height: '100%',
        borderRadius: COLOR_BAND_WIDTH / 2,
    },
    dot: {
        position: 'absolute',
        right: AXIS_WIDTH - DOT_SIZE / 2,
        bottom: -DOT_SIZE / 2,
        width: DOT_SIZE,
        height: DOT_SIZE,
        borderRadius: DOT_SIZE / 2,
        borderWidth: 2,
    },
    timeAxis: {
        flexDirection: 'row',
        justifyContent: 'space-between',
        paddingRight: AXIS_WIDTH + 8,
    },
})
